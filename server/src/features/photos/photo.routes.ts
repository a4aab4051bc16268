import {
  listMemoriesQuerySchema,
  listPhotosQuerySchema,
  pageQuerySchema,
} from '@homestow/contract';
import type { Router } from 'express';
import type { PhotoService } from './photo.service';

export function addPhotoRoutes(router: Router, photoService: PhotoService): void {
  router.get('/photos', async (request, response) => {
    const query = listPhotosQuerySchema.parse(request.query);
    response.json(await photoService.listPhotos(request.user.id, query));
  });

  router.get('/photos/months', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await photoService.listMonths(request.user.id, query));
  });

  router.get('/photos/memories', async (request, response) => {
    const query = listMemoriesQuerySchema.parse(request.query);
    response.json(await photoService.listMemories(request.user.id, query));
  });
}
