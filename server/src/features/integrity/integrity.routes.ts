import { pageQuerySchema } from '@homestow/contract';
import type { Router } from 'express';
import type { CorruptionService } from '../files/corruption.service';

export function addIntegrityRoutes(router: Router, corruptionService: CorruptionService): void {
  router.get('/corrupted-files', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await corruptionService.listCorruptedFiles(request.user.id, query));
  });
}
