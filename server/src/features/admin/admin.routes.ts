import { createUserSchema, pageQuerySchema, updateUserSchema } from '@homestow/contract';
import type { Router } from 'express';
import { requireOwner } from '../sessions/authentication';
import type { UserService } from '../users/user.service';
import type { UserRemovalService } from './user-removal.service';

export function addAdminRoutes(
  router: Router,
  userService: UserService,
  userRemovalService: UserRemovalService,
): void {
  router.get('/users', requireOwner, async (request, response) => {
    response.json(await userService.listUsers(pageQuerySchema.parse(request.query)));
  });

  router.post('/users', requireOwner, async (request, response) => {
    const newMember = createUserSchema.parse(request.body);
    const { deviceId } = await userService.getUser(request.user.id);
    response.status(201).json(await userService.createMember(deviceId, newMember));
  });

  router.patch('/users/:id', requireOwner, async (request, response) => {
    const { quotaBytes } = updateUserSchema.parse(request.body);
    response.json(await userService.updateQuota(request.params.id, quotaBytes));
  });

  router.delete('/users/:id', requireOwner, async (request, response) => {
    await userRemovalService.removeUser(request.params.id);
    response.sendStatus(204);
  });
}
