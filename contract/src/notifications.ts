import { z } from 'zod';
import { idSchema, MAX_IDS_PER_REQUEST, pageQuerySchema, SECOND_MS } from './common';

export const NOTIFICATION_TYPES = [
  'circle_post',
  'circle_comment',
  'circle_join',
  'backup_failed',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export interface Notification {
  id: string;
  userId: string;
  type: NotificationType;
  /** The post's id for a post or a comment, the circle's for a join, the asset's for a backup. */
  refId: string;
  read: boolean;
  createdAt: string;
  /** These three are null for `backup_failed`. */
  circleId: string | null;
  circleName: string | null;
  actorUsername: string | null;
  /** Set for a post or a comment. */
  postId: string | null;
}

export const listNotificationsQuerySchema = pageQuerySchema.extend({
  unreadOnly: z.stringbool().default(false),
});
export type ListNotificationsQuery = z.output<typeof listNotificationsQuerySchema>;

export const readNotificationsSchema = z.object({
  notificationIds: z.array(idSchema).max(MAX_IDS_PER_REQUEST),
});

/**
 * A message of the /events WebSocket. `files_changed` (refId: the user) and `circle_changed` (refId:
 * the circle) only invalidate cached lists. Every other type has the id of its Notification.
 */
export interface LiveEvent {
  id: string;
  type: NotificationType | 'files_changed' | 'circle_changed';
  refId: string;
  createdAt: string;
}

export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

/** React Native does not report ping and pong frames, so the app's heartbeat is a text message. */
export const HEARTBEAT_REQUEST = 'ping';
export const HEARTBEAT_RESPONSE = 'pong';

export const pushTokenSchema = z
  .string()
  .regex(/^[!-~]{1,4096}$/, 'must have 1 to 4096 printable ASCII characters');

export const registerPushTokenSchema = z.object({ pushToken: pushTokenSchema });

/** All that a push message carries. It passes through third parties, so it has no name or text. */
export const pushPayloadSchema = z.object({
  type: z.enum(NOTIFICATION_TYPES),
  notificationId: idSchema,
  circleId: idSchema.optional(),
  postId: idSchema.optional(),
});
export type PushPayload = z.output<typeof pushPayloadSchema>;

export function createPushPayload({
  id,
  type,
  circleId,
  postId,
}: Pick<Notification, 'id' | 'type' | 'circleId' | 'postId'>): PushPayload {
  return { type, notificationId: id, ...(circleId && { circleId }), ...(postId && { postId }) };
}
