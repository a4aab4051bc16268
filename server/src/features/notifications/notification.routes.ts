import {
  listNotificationsQuerySchema,
  readNotificationsSchema,
  registerPushTokenSchema,
} from '@homestow/contract';
import type { Router } from 'express';
import type { NotificationService } from './notification.service';
import type { PushService } from './push.service';

export function addNotificationRoutes(
  router: Router,
  notificationService: NotificationService,
  pushService: PushService,
): void {
  router.get('/notifications', async (request, response) => {
    const query = listNotificationsQuerySchema.parse(request.query);
    response.json(await notificationService.listNotifications(request.user.id, query));
  });

  router.post('/notifications/read', async (request, response) => {
    const { notificationIds } = readNotificationsSchema.parse(request.body);
    await notificationService.markRead(request.user.id, notificationIds);
    response.sendStatus(204);
  });

  router.put('/me/push-token', async (request, response) => {
    const { pushToken } = registerPushTokenSchema.parse(request.body);
    await pushService.registerToken(request.user.sessionId, pushToken);
    response.sendStatus(204);
  });
}
