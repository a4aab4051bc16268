import { getTimestamp } from '../../database/timestamp';
import type { Transaction } from '../../database/transaction';
import type { ServerContext } from '../../server-context';
import { CHANGE_EVENT_INTERVAL_MS, type EventHub } from '../notifications/event-hub';
import { KeyedThrottle } from '../notifications/keyed-throttle';
import type { NewNotification, NotificationService } from '../notifications/notification.service';
import type { CircleRepository } from './circle.repository';

type CircleActivity = NewNotification & { circleId: string; actorId: string };

/** Tells a circle's members what happened in it. Nothing is sent before the commit. */
export class CircleEventService {
  /** The newest `post_items.removedAt` that the members were told about. */
  private lastRemovedAt = getTimestamp();

  constructor(
    private readonly context: ServerContext,
    private readonly circleRepository: CircleRepository,
    private readonly eventHub: EventHub,
    private readonly notificationService: NotificationService,
  ) {}

  start(): void {
    const { events, tasks } = this.context;
    const throttle = new KeyedThrottle(CHANGE_EVENT_INTERVAL_MS, () =>
      tasks.startTask('publish removed post items', () => this.publishRemovedItems()),
    );
    events.on('filesChanged', ({ userId }) => throttle.scheduleCall(userId));
  }

  /** Notifies every member but the actor, and moves the circle to the top of their lists. */
  async publishActivity(activity: CircleActivity, transaction: Transaction): Promise<void> {
    const { circleRepository, eventHub } = this;
    const { circleId, actorId } = activity;
    await circleRepository.updateCircle(circleId, { lastActivityAt: getTimestamp() }, transaction);
    const memberIds = await circleRepository.listMemberIds(circleId, transaction);
    const recipientIds = memberIds.filter(memberId => memberId !== actorId);
    await this.notificationService.createNotifications(recipientIds, activity, transaction);
    transaction.afterCommit(() => eventHub.sendChange([actorId], 'circle_changed', circleId));
  }

  /** Makes the current members refetch. To reach a departing member, call it before the delete. */
  async publishChange(circleId: string, transaction: Transaction): Promise<void> {
    const memberIds = await this.circleRepository.listMemberIds(circleId, transaction);
    transaction.afterCommit(() => this.eventHub.sendChange(memberIds, 'circle_changed', circleId));
  }

  /** A trigger removes a deleted file from its posts, so no service knows which circles changed. */
  private async publishRemovedItems(): Promise<void> {
    const changes = await this.context.database.selectRows<{ circleId: string; removedAt: string }>(
      `SELECT circleId, MAX(removedAt) AS removedAt
       FROM post_items CROSS JOIN posts ON posts.id = postId
       WHERE removedAt > $lastRemovedAt GROUP BY circleId ORDER BY 2`,
      { lastRemovedAt: this.lastRemovedAt },
    );
    for (const { circleId, removedAt } of changes) {
      this.lastRemovedAt = removedAt;
      const memberIds = await this.circleRepository.listMemberIds(circleId);
      this.eventHub.sendChange(memberIds, 'circle_changed', circleId);
    }
  }
}
