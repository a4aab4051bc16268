import { pageQuerySchema, trashRequestSchema } from '@homestow/contract';
import type { Router } from 'express';
import type { TrashService } from './trash.service';

export function addTrashRoutes(router: Router, trashService: TrashService): void {
  router.delete('/files/:id', async (request, response) => {
    await trashService.trashItems(request.user.id, [request.params.id]);
    response.sendStatus(204);
  });

  router.get('/trash', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await trashService.listTrash(request.user.id, query));
  });

  router.post('/trash', async (request, response) => {
    const { fileItemIds } = trashRequestSchema.parse(request.body);
    await trashService.trashItems(request.user.id, fileItemIds);
    response.sendStatus(204);
  });

  router.post('/trash/restore', async (request, response) => {
    const { fileItemIds } = trashRequestSchema.parse(request.body);
    await trashService.restoreItems(request.user.id, fileItemIds);
    response.sendStatus(204);
  });

  router.post('/trash/purge', async (request, response) => {
    const { fileItemIds } = trashRequestSchema.parse(request.body);
    await trashService.purgeItems(request.user.id, fileItemIds);
    response.sendStatus(204);
  });

  router.delete('/trash', async (request, response) => {
    await trashService.emptyTrash(request.user.id);
    response.sendStatus(204);
  });
}
