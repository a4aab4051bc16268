import type { IncomingMessage } from 'node:http';
import { MAX_JSON_BYTES } from '@homestow/contract';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAdminRouter } from './features/admin/admin.routes';
import { createDeviceStatusRouter } from './features/admin/device-status.routes';
import { createBackupRouter } from './features/backup/backup.routes';
import { createCastRouter, createPublicCastRouter } from './features/cast/cast.routes';
import { createCircleRouter } from './features/circles/circle.routes';
import { createPostRouter } from './features/circles/post.routes';
import { createPublicDeviceRouter } from './features/device/device.routes';
import { createFileTreeRouter } from './features/files/file-tree.routes';
import { createFileRouter } from './features/files/file.routes';
import { createNotificationRouter } from './features/notifications/notification.routes';
import { createPhotoRouter } from './features/photos/photo.routes';
import { createIntegrityRouter } from './features/integrity/integrity.routes';
import {
  createPlaybackRouter,
  createPublicPlaybackRouter,
} from './features/playback/playback.routes';
import { createPreviewRouter } from './features/previews/preview.routes';
import { requireSession } from './features/sessions/authentication';
import { createPublicSessionRouter, createSessionRouter } from './features/sessions/session.routes';
import { createPasswordRouter, createPublicSignInRouter } from './features/sign-in/sign-in.routes';
import { createPublicLinkRouter } from './features/share-links/public-link.routes';
import { createShareLinkRouter } from './features/share-links/share-link.routes';
import { createTrashRouter } from './features/trash/trash.routes';
import { createFileCopyRouter } from './features/uploads/file-copy.routes';
import { createUploadRouter } from './features/uploads/upload.routes';
import { createUserRouter } from './features/users/user.routes';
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

  app.use(createPublicDeviceRouter(services.device));
  app.use(createPublicSignInRouter(services.captcha, services.signIn));
  app.use(createPublicSessionRouter(services.session));
  app.use(createPublicPlaybackRouter(media.playback));
  app.use(createPublicCastRouter(media.cast));
  app.use(
    createPublicLinkRouter(services.shareLinks, media, services.remoteAccess, context.logger),
  );

  app.use(requireSession(services.session));

  app.use(createPreviewRouter(services.fileAccess, media.thumbnail, media.documentPreview));
  app.use(createPlaybackRouter(media.playback));
  app.use(createCastRouter(media.cast));
  app.use(createFileRouter(services.fileList, services.fileAccess, context.dataDirectory));
  app.use(createFileTreeRouter(services.fileTree));
  app.use(createFileCopyRouter(services.fileCopy));
  app.use(createTrashRouter(services.trash));
  app.use(createPhotoRouter(services.photo));
  app.use(createIntegrityRouter(services.corruption));
  app.use(createUploadRouter(services.upload));
  app.use(createBackupRouter(services.backup));
  app.use(createCircleRouter(services.circles.list, services.circles.circle));
  app.use(createPostRouter(services.circles.feed, services.circles.post, services.circles.comment));
  app.use(createShareLinkRouter(services.shareLinks.link, services.remoteAccess));
  app.use(createNotificationRouter(services.notification, services.push));
  app.use(createSessionRouter(services.session));
  app.use(createUserRouter(services.user));
  app.use(createPasswordRouter(services.password));
  app.use(createDeviceStatusRouter(services.deviceStatus));
  app.use(createAdminRouter(services.user, services.userRemoval));

  app.use(request => {
    throw new ApiError('not_found', `no route matches this ${request.method} request`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
