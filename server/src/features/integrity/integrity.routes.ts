import { pageQuerySchema } from '@homestow/contract';
import { Router } from 'express';
import type { CorruptionService } from '../files/corruption.service';

export function createIntegrityRouter(corruptionService: CorruptionService): Router {
  const router = Router();

  router.get('/corrupted-files', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await corruptionService.listCorruptedFiles(request.user.id, query));
  });

  return router;
}
