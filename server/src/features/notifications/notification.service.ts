import { randomUUID } from 'node:crypto';
import {
  createPushPayload,
  DAY_MS,
  type ListNotificationsQuery,
  type Notification,
  type NotificationType,
  type Page,
  type PushPayload,
} from '@homestow/contract';
import { createSequencePage, decodeSequenceCursor } from '../../database/sequence-page';
import { getTimestamp } from '../../database/timestamp';
import type { Transaction } from '../../database/transaction';
import type { ServerContext } from '../../server-context';
import type { EventHub } from './event-hub';
import type { PushService } from './push.service';

const READ_NOTIFICATION_RETENTION_MS = 30 * DAY_MS;

export interface NewNotification {
  type: NotificationType;
  refId: string;
  actorId?: string;
  circleId?: string;
  postId?: string;
  commentId?: string;
}

type NotificationRow = Omit<Notification, 'read'> & { sequence: number; isRead: 0 | 1 };

interface Recipient {
  notificationId: string;
  userId: string;
}

export class NotificationService {
  constructor(
    private readonly context: ServerContext,
    private readonly eventHub: EventHub,
    private readonly pushService: PushService,
  ) {}

  start(): void {
    this.context.tasks.scheduleTask('delete old notifications', '40 4 * * *', () =>
      this.deleteOldNotifications(),
    );
  }

  /** Stores one notification for each user, and delivers them when `transaction` has committed. */
  async createNotifications(
    userIds: string[],
    notification: NewNotification,
    transaction: Transaction,
  ): Promise<void> {
    const recipients = userIds.map(userId => ({ notificationId: randomUUID(), userId }));
    const createdAt = getTimestamp();
    const defaults = { actorId: null, circleId: null, postId: null, commentId: null };
    await this.context.database.executeStatement(
      `INSERT INTO notifications
         (id, userId, type, refId, actorId, circleId, postId, commentId, isRead, createdAt)
       SELECT value ->> 'notificationId', value ->> 'userId', $type, $refId, $actorId, $circleId,
         $postId, $commentId, 0, $createdAt
       FROM json_each($recipients)`,
      { ...defaults, ...notification, recipients, createdAt },
      transaction,
    );
    transaction.afterCommit(() => this.deliverNotifications(recipients, notification, createdAt));
  }

  /** Raises `backup_failed`, unless the user has an unread one. */
  async notifyBackupFailed(userId: string, localAssetId: string): Promise<void> {
    const { database } = this.context;
    await database.runTransaction(async transaction => {
      const unreadCount = await database.selectNumber(
        `SELECT COUNT(*) FROM notifications
         WHERE userId = $userId AND isRead = 0 AND type = 'backup_failed'`,
        { userId },
        transaction,
      );
      if (unreadCount === 0) {
        const notification = { type: 'backup_failed', refId: localAssetId } as const;
        await this.createNotifications([userId], notification, transaction);
      }
    });
  }

  /** Newest first. */
  async listNotifications(
    userId: string,
    { unreadOnly, cursor, limit }: ListNotificationsQuery,
  ): Promise<Page<Notification>> {
    const rows = await this.context.database.selectRows<NotificationRow>(
      `SELECT sequence, notifications.id, userId, type, refId, isRead, notifications.createdAt,
         circleId, postId, circles.name AS circleName, users.username AS actorUsername
       FROM notifications
       LEFT JOIN circles ON circles.id = circleId LEFT JOIN users ON users.id = actorId
       WHERE userId = $userId AND sequence < $sequence ${unreadOnly ? 'AND isRead = 0' : ''}
       ORDER BY sequence DESC LIMIT $rowCount`,
      {
        userId,
        sequence: decodeSequenceCursor(cursor) ?? Number.MAX_SAFE_INTEGER,
        rowCount: limit + 1,
      },
    );
    const page = createSequencePage(rows, limit);
    const items = page.items.map(({ isRead, ...fields }) => ({ ...fields, read: isRead === 1 }));
    return { ...page, items };
  }

  /** Ignores an id that is not one of the user's notifications. */
  async markRead(userId: string, notificationIds: string[]): Promise<void> {
    const { database } = this.context;
    const condition = `userId = $userId AND isRead = 0
      AND id IN (SELECT value FROM json_each($notificationIds))`;
    const parameters = { userId, notificationIds };
    const circles = await database.selectRows<{ circleId: string }>(
      `SELECT DISTINCT circleId FROM notifications WHERE ${condition} AND circleId IS NOT NULL`,
      parameters,
    );
    await database.commitStatement(
      `UPDATE notifications SET isRead = 1 WHERE ${condition}`,
      parameters,
    );
    circles.forEach(({ circleId }) =>
      this.eventHub.sendChange([userId], 'circle_changed', circleId),
    );
  }

  /** Clears the circle's unread count on all of the user's phones. */
  async markCircleRead(userId: string, circleId: string): Promise<void> {
    const changedRowCount = await this.context.database.commitStatement(
      `UPDATE notifications SET isRead = 1
       WHERE circleId = $circleId AND userId = $userId AND isRead = 0`,
      { userId, circleId },
    );
    if (changedRowCount > 0) {
      this.eventHub.sendChange([userId], 'circle_changed', circleId);
    }
  }

  async deleteOldNotifications(): Promise<void> {
    await this.context.database.commitStatement(
      'DELETE FROM notifications WHERE isRead = 1 AND createdAt < $cutoff',
      { cutoff: getTimestamp(-READ_NOTIFICATION_RETENTION_MS) },
    );
  }

  private deliverNotifications(
    recipients: Recipient[],
    { type, refId, circleId, postId }: NewNotification,
    createdAt: string,
  ): void {
    const references = { circleId: circleId ?? null, postId: postId ?? null };
    const payloadsByUserId = new Map<string, PushPayload>();
    for (const { notificationId: id, userId } of recipients) {
      this.eventHub.sendEvent(userId, { id, type, refId, createdAt });
      payloadsByUserId.set(userId, createPushPayload({ id, type, ...references }));
    }
    this.context.tasks.startTask('find push targets', () =>
      this.pushService.sendPayloads(payloadsByUserId),
    );
  }
}
