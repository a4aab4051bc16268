import { thumbnailQuerySchema } from '@homestow/contract';
import { Router, type Request, type Response } from 'express';
import { sendFile } from '../../http/send-file';
import type { FileAccessService } from '../files/file-access.service';
import type { ImageSize, ThumbnailService } from './thumbnail.service';

export function createPreviewRouter(
  fileAccessService: FileAccessService,
  thumbnailService: ThumbnailService,
): Router {
  const router = Router();

  async function sendImage(
    request: Request<{ id: string }>,
    response: Response,
    size: ImageSize,
  ): Promise<void> {
    const file = await fileAccessService.getReadableFile(request.user.id, request.params.id);
    const filePath = await thumbnailService.getImagePath(file, size);
    await sendFile(response, { filePath, mimeType: 'image/jpeg' });
  }

  router.get('/files/:id/thumbnail', (request, response) =>
    sendImage(request, response, thumbnailQuerySchema.parse(request.query).size),
  );

  router.get('/files/:id/image', (request, response) => sendImage(request, response, 'screen'));

  return router;
}
