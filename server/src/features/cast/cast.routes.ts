import { showOnCastTargetSchema } from '@homestow/contract';
import { Router, type Request } from 'express';
import { ApiError } from '../../http/api-error';
import { isLocalRequest } from '../../http/listener';
import { limitRequestRate } from '../../http/rate-limit';
import { sendFile } from '../../http/send-file';
import type { CastService } from './cast.service';
import { DLNA_IMAGE_HEADERS } from './dlna/image-metadata';

export function createPublicCastRouter(castService: CastService): Router {
  const router = Router();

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

  return router;
}

export function createCastRouter(castService: CastService): Router {
  const router = Router();

  router.get('/cast/targets', async (_request, response) => {
    response.json(await castService.listTargets());
  });

  router.post('/cast/show', async (request, response) => {
    const { targetId, fileItemId } = showOnCastTargetSchema.parse(request.body);
    await castService.showPhoto(request.user, targetId, fileItemId);
    response.sendStatus(204);
  });

  return router;
}
