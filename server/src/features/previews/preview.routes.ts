import {
  previewPageParametersSchema,
  thumbnailQuerySchema,
  type PendingPreview,
} from '@homestow/contract';
import type { Request, Response, Router } from 'express';
import { sendFile } from '../../http/send-file';
import type { FileAccessService } from '../files/file-access.service';
import type { DocumentPreviewService } from './document-preview.service';
import type { ImageSize, ThumbnailService } from './thumbnail.service';

export function addPreviewRoutes(
  router: Router,
  fileAccessService: FileAccessService,
  thumbnailService: ThumbnailService,
  documentPreviewService: DocumentPreviewService,
): void {
  async function sendImage(
    request: Request<{ id: string }>,
    response: Response,
    size: ImageSize,
  ): Promise<void> {
    const file = await fileAccessService.getReadableFile(request.user.id, request.params.id);
    const filePath = await thumbnailService.getImagePath(file, size);
    await sendFile(response, { filePath, mimeType: 'image/jpeg' });
  }

  router.get('/files/:id/thumbnail', async (request, response) => {
    const { size } = thumbnailQuerySchema.parse(request.query);
    if (size === 'small') {
      const file = await fileAccessService.getReadableFile(request.user.id, request.params.id);
      const jpegBytes = await thumbnailService.readSmallThumbnail(file);
      response.type('image/jpeg').send(jpegBytes);
    } else {
      await sendImage(request, response, size);
    }
  });

  router.get('/files/:id/image', (request, response) => sendImage(request, response, 'screen'));

  router.get('/files/:id/preview', async (request, response) => {
    const file = await fileAccessService.getReadableFile(request.user.id, request.params.id);
    const preview = await documentPreviewService.pollPreview(
      file,
      `/files/${file.id}/preview/pages`,
    );
    if (preview) {
      response.json(preview);
    } else {
      response.status(202).json({ status: 'rendering' } satisfies PendingPreview);
    }
  });

  router.get('/files/:id/preview/pages/:pageNumber', async (request, response) => {
    const file = await fileAccessService.getReadableFile(request.user.id, request.params.id);
    const { pageNumber } = previewPageParametersSchema.parse(request.params);
    const filePath = await documentPreviewService.getPagePath(file, pageNumber);
    await sendFile(response, { filePath, mimeType: 'image/jpeg' });
  });
}
