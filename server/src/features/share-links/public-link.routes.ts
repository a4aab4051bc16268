import { previewPageParametersSchema, thumbnailQuerySchema } from '@homestow/contract';
import type { Logger } from '@homestow/runtime';
import type { Request, Router } from 'express';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import { createErrorHandler } from '../../http/error-handler';
import { limitRequestRate } from '../../http/rate-limit';
import { sendFile } from '../../http/send-file';
import type { MediaServices } from '../../media-services';
import type { RemoteAccessService } from '../remote-access/remote-access.service';
import { getLinkOrigin } from './link-origin';
import { PageRenderer } from './page-renderer';
import type { ShareLinkServices } from './share-link-services';

/** Each thumbnail of a page is a request. */
const REQUESTS_PER_MINUTE = 3_000;

/** Chat apps fetch a link to draw its preview card. */
const PREVIEW_CRAWLER_PATTERN = /bot[/-]|TelegramBot|facebookexternalhit|^WhatsApp|UriPreview/i;

const galleryQuerySchema = z.object({ page: z.coerce.number().int().min(1).optional() });

/** Every URL by which the pages refer to each other has a `page` parameter or a longer path. */
function isNewVisit(request: Request): boolean {
  return (
    request.method === 'GET' &&
    request.query.page === undefined &&
    !PREVIEW_CRAWLER_PATTERN.test(request.get('User-Agent') ?? '')
  );
}

export function addPublicLinkRoutes(
  router: Router,
  { access, archive, content, page }: ShareLinkServices,
  { documentPreview, thumbnail }: MediaServices,
  remoteAccessService: RemoteAccessService,
  logger: Logger,
): void {
  const renderer = new PageRenderer();

  router.use('/s', (_request, response, next) => {
    response.setHeader('X-Robots-Tag', 'noindex, nofollow');
    next();
  });
  router.use('/s', limitRequestRate(REQUESTS_PER_MINUTE));

  router.get('/s/:token', async (request, response) => {
    const link = await access.getActiveLink(request.params.token);
    const startPage = await page.getStartPage(
      link,
      galleryQuerySchema.parse(request.query).page ?? 1,
    );
    if (isNewVisit(request)) {
      await access.countView(link);
    }
    renderer.sendPage(response, startPage, getLinkOrigin(request, remoteAccessService));
  });

  router.get('/s/:token/zip', async (request, response) => {
    const link = await access.getActiveLink(request.params.token);
    response.attachment(`Homestow ${link.createdAt.slice(0, 'YYYY-MM-DD'.length)}.zip`);
    if (request.method === 'HEAD') {
      response.end();
    } else {
      await archive.writeArchive(link, response);
    }
  });

  router.get('/s/:token/files/:id', async (request, response) => {
    const linkedFile = await access.getLinkedFile(request.params.token, request.params.id);
    const filePage = await page.getFilePage(linkedFile);
    renderer.sendPage(response, filePage, getLinkOrigin(request, remoteAccessService));
  });

  router.get('/s/:token/files/:id/download', async (request, response) => {
    const linkedFile = await access.getLinkedFile(request.params.token, request.params.id);
    await sendFile(response, await content.getDownload(linkedFile));
  });

  // The original and the rendition have separate URLs, so that a player's ranges never mix them.
  router.get('/s/:token/files/:id/transcoded', async (request, response) => {
    const { file } = await access.getLinkedFile(request.params.token, request.params.id);
    await sendFile(response, await content.getTranscodedVideo(file));
  });

  router.get('/s/:token/files/:id/thumbnail', async (request, response) => {
    const { file } = await access.getLinkedFile(request.params.token, request.params.id);
    const filePath = await thumbnail.getImagePath(
      file,
      thumbnailQuerySchema.parse(request.query).size,
    );
    await sendFile(response, { filePath, mimeType: 'image/jpeg' });
  });

  router.get('/s/:token/files/:id/image', async (request, response) => {
    const { file } = await access.getLinkedFile(request.params.token, request.params.id);
    const filePath = await thumbnail.getImagePath(file, 'screen');
    await sendFile(response, { filePath, mimeType: 'image/jpeg' });
  });

  router.get('/s/:token/files/:id/pages/:pageNumber', async (request, response) => {
    const { file } = await access.getLinkedFile(request.params.token, request.params.id);
    const { pageNumber } = previewPageParametersSchema.parse(request.params);
    const filePath = await documentPreview.getPagePath(file, pageNumber);
    await sendFile(response, { filePath, mimeType: 'image/jpeg' });
  });

  router.use('/s', () => {
    throw new ApiError('not_found', 'no route of a link matches this request');
  });
  router.use(
    '/s',
    createErrorHandler(logger, (response, { error }) =>
      renderer.sendErrorPage(response, error.code),
    ),
  );
}
