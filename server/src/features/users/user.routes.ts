import { Router } from 'express';
import type { UserService } from './user.service';

export function createUserRouter(userService: UserService): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await userService.getUser(request.user.id));
  });

  return router;
}
