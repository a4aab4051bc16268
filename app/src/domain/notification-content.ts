import { createPushPayload, type Notification, type PushPayload } from '@homestow/contract';
import type { LocalNotification, NotificationTarget } from './adapters/local-notifier';
import type { Translate } from './translate';

export function getNotificationTarget({ circleId, postId }: PushPayload): NotificationTarget {
  return circleId ? { screen: 'circle', circleId, postId } : { screen: 'backup' };
}

export function createLocalNotification(
  notification: Notification,
  translate: Translate,
): LocalNotification {
  const { id, type, circleName, actorUsername } = notification;
  const target = getNotificationTarget(createPushPayload(notification));
  return {
    id,
    title: translate(`notifications.${type}.title`, { circleName }),
    body: translate(`notifications.${type}.body`, { actorUsername }),
    channelName: translate(`notifications.channels.${target.screen}`),
    target,
  };
}
