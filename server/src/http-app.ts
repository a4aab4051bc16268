import type { IncomingMessage } from 'node:http';
import { MAX_JSON_BYTES } from '@homestow/contract';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { addAdminRoutes } from './features/admin/admin.routes';
import { addDeviceStatusRoutes } from './features/admin/device-status.routes';
import { addBackupRoutes } from './features/backup/backup.routes';
import { addCastRoutes, addPublicCastRoutes } from './features/cast/cast.routes';
import { addCircleRoutes } from './features/circles/circle.routes';
import { addPostRoutes } from './features/circles/post.routes';
import { addPublicDeviceRoutes } from './features/device/device.routes';
import { addFileTreeRoutes } from './features/files/file-tree.routes';
import { addFileRoutes } from './features/files/file.routes';
import { addNotificationRoutes } from './features/notifications/notification.routes';
import { addPhotoRoutes } from './features/photos/photo.routes';
import { addIntegrityRoutes } from './features/integrity/integrity.routes';
import { addPlaybackRoutes, addPublicPlaybackRoutes } from './features/playback/playback.routes';
import { addPreviewRoutes } from './features/previews/preview.routes';
import { requireSession } from './features/sessions/authentication';
import { addPublicSessionRoutes, addSessionRoutes } from './features/sessions/session.routes';
import { addPasswordRoutes, addPublicSignInRoutes } from './features/sign-in/sign-in.routes';
import { addPublicLinkRoutes } from './features/share-links/public-link.routes';
import { addShareLinkRoutes } from './features/share-links/share-link.routes';
import { addTrashRoutes } from './features/trash/trash.routes';
import { addFileCopyRoutes } from './features/uploads/file-copy.routes';
import { addUploadRoutes } from './features/uploads/upload.routes';
import { addUserRoutes } from './features/users/user.routes';
import { ApiError } from './http/api-error';
import { createErrorHandler } from './http/error-handler';
import { guardLocalListener } from './http/listener';
import { createRequestLogger } from './http/request-logger';
import type { ServerContext } from './server-context';
import type { Services } from './services';

/**
 * A web page cannot send `application/json` to another origin without a CORS preflight, which this
 * server never grants. The body of an upload is raw bytes, whatever its type.
 */
function hasJsonBody({ headers, method, url = '' }: IncomingMessage): boolean {
  const isUploadBody = method === 'PUT' && url.startsWith('/uploads/');
  return !isUploadBody && /^application\/json\s*(;|$)/i.test(headers['content-type'] ?? '');
}

export function createHttpApp(context: ServerContext, services: Services): Express {
  const { media } = services;
  const app = express();
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(services.requestActivity.trackRequest);
  app.use(helmet());
  // The phone's HTTP cache outlives a sign-out. The app has its own caches, for each user.
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(guardLocalListener);
  app.use(express.json({ limit: MAX_JSON_BYTES, type: hasJsonBody }));

  // The features share one router. Express waits a turn of the event loop after every nested router
  // that does not match, which during a backup takes longer than most requests.
  const { router } = app;
  addPublicDeviceRoutes(router, services.device);
  addPublicSignInRoutes(router, services.captcha, services.signIn);
  addPublicSessionRoutes(router, services.session);
  addPublicPlaybackRoutes(router, media.playback);
  addPublicCastRoutes(router, media.cast);
  addPublicLinkRoutes(router, services.shareLinks, media, services.remoteAccess, context.logger);

  router.use(requireSession(services.session));

  addPreviewRoutes(router, services.fileAccess, media.thumbnail, media.documentPreview);
  addPlaybackRoutes(router, media.playback);
  addCastRoutes(router, media.cast);
  addFileRoutes(router, services.fileList, services.fileAccess, context.dataDirectory);
  addFileTreeRoutes(router, services.fileTree);
  addFileCopyRoutes(router, services.fileCopy);
  addTrashRoutes(router, services.trash);
  addPhotoRoutes(router, services.photo);
  addIntegrityRoutes(router, services.corruption);
  addUploadRoutes(router, services.upload);
  addBackupRoutes(router, services.backup);
  addCircleRoutes(router, services.circles.list, services.circles.circle);
  addPostRoutes(router, services.circles.feed, services.circles.post, services.circles.comment);
  addShareLinkRoutes(router, services.shareLinks.link, services.remoteAccess);
  addNotificationRoutes(router, services.notification, services.push);
  addSessionRoutes(router, services.session);
  addUserRoutes(router, services.user);
  addPasswordRoutes(router, services.password);
  addDeviceStatusRoutes(router, services.deviceStatus);
  addAdminRoutes(router, services.user, services.userRemoval);

  app.use(request => {
    throw new ApiError('not_found', `no route matches this ${request.method} request`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
