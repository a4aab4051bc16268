import type { Router } from 'express';
import type { UserService } from './user.service';

export function addUserRoutes(router: Router, userService: UserService): void {
  router.get('/me', async (request, response) => {
    response.json(await userService.getUser(request.user.id));
  });

  router.get('/me/usage', async (request, response) => {
    response.json(await userService.getStorageUsage(request.user.id));
  });
}
