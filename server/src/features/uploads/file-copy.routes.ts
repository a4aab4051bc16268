import { copyFileSchema } from '@homestow/contract';
import type { Router } from 'express';
import type { FileCopyService } from './file-copy.service';

export function addFileCopyRoutes(router: Router, fileCopyService: FileCopyService): void {
  router.post('/files/:id/copy', async (request, response) => {
    const { parentId } = copyFileSchema.parse(request.body);
    const copy = await fileCopyService.copyFile(request.user.id, request.params.id, parentId);
    response.status(copy ? 201 : 202).json(copy);
  });
}
