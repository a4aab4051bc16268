import { showOnCastTargetSchema } from '@homestow/contract';
import type { Request, Router } from 'express';
import { ApiError } from '../../http/api-error';
import { isLocalRequest } from '../../http/listener';
import { limitRequestRate } from '../../http/rate-limit';
import { sendFile } from '../../http/send-file';
import type { CastService } from './cast.service';
import { DLNA_IMAGE_HEADERS } from './dlna/image-metadata';

export function addPublicCastRoutes(router: Router, castService: CastService): void {
  router.get(
    '/cast/photos/:token.jpg',
    limitRequestRate(600),
    async (request: Request<{ token: string }>, response) => {
      if (!isLocalRequest(request)) {
        throw new ApiError('not_found', 'photos for a TV are served only on the local listener');
      }
      const filePath = await castService.getPhotoPath(request.params.token);
      await sendFile(response.set(DLNA_IMAGE_HEADERS), { filePath, mimeType: 'image/jpeg' });
    },
  );
}

export function addCastRoutes(router: Router, castService: CastService): void {
  router.get('/cast/targets', async (_request, response) => {
    response.json(await castService.listTargets());
  });

  router.post('/cast/show', async (request, response) => {
    const { targetId, fileItemId } = showOnCastTargetSchema.parse(request.body);
    await castService.showPhoto(request.user, targetId, fileItemId);
    response.sendStatus(204);
  });
}
