import { copyFileSchema } from '@homestow/contract';
import { Router } from 'express';
import type { FileCopyService } from './file-copy.service';

export function createFileCopyRouter(fileCopyService: FileCopyService): Router {
  const router = Router();

  router.post('/files/:id/copy', async (request, response) => {
    const { parentId } = copyFileSchema.parse(request.body);
    const copy = await fileCopyService.copyFile(request.user.id, request.params.id, parentId);
    if (copy) {
      response.status(201).json(copy);
    } else {
      response.status(202).end();
    }
  });

  return router;
}
