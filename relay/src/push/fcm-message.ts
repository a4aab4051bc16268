import type { NotificationType } from '@homestow/contract';
import type { PushRequest } from '@homestow/runtime';

const ALERT_TEXTS: Record<NotificationType, string> = {
  circle_post: 'Something new was shared in one of your circles.',
  circle_comment: 'There is a new comment in one of your circles.',
  circle_join: 'Someone joined one of your circles.',
  backup_failed: 'Some photos could not be backed up.',
};

/**
 * Android receives only data: the app wakes, asks its drive for the names and shows them. iOS does
 * not reliably wake an app for data alone, so it also receives a generic alert.
 */
export function createFcmMessage({ pushToken, payload }: PushRequest): object {
  return {
    token: pushToken,
    data: payload,
    android: { priority: 'high' },
    apns: {
      headers: { 'apns-push-type': 'alert', 'apns-priority': '10' },
      payload: {
        aps: {
          alert: { body: ALERT_TEXTS[payload.type] },
          sound: 'default',
          'content-available': 1,
        },
      },
    },
  };
}
