import { createDirectorySchema, moveFilesSchema, updateFileSchema } from '@homestow/contract';
import type { Router } from 'express';
import type { FileTreeService } from './file-tree.service';

export function addFileTreeRoutes(router: Router, fileTreeService: FileTreeService): void {
  router.post('/files', async (request, response) => {
    const directory = createDirectorySchema.parse(request.body);
    response.status(201).json(await fileTreeService.createDirectory(request.user.id, directory));
  });

  router.patch('/files', async (request, response) => {
    await fileTreeService.moveItems(request.user.id, moveFilesSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.get('/files/:id', async (request, response) => {
    response.json(await fileTreeService.getFileDetails(request.user.id, request.params.id));
  });

  router.patch('/files/:id', async (request, response) => {
    const changes = updateFileSchema.parse(request.body);
    response.json(await fileTreeService.updateItem(request.user.id, request.params.id, changes));
  });
}
