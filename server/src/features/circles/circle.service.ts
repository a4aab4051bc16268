import { MAX_CIRCLE_MEMBERS, type Circle } from '@homestow/contract';
import type { Transaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { NotificationService } from '../notifications/notification.service';
import type { CircleEventService } from './circle-event.service';
import type { CircleListService } from './circle-list.service';
import type { CircleRow } from './circle.model';
import type { CircleRepository } from './circle.repository';

type CircleOperation = (circle: CircleRow, transaction: Transaction) => Promise<void>;

function assertCreator(circle: CircleRow, userId: string): void {
  if (circle.creatorId !== userId) {
    throw new ApiError('forbidden', `userId ${userId} is not the creator of circleId ${circle.id}`);
  }
}

/** Changes circles and their memberships. Each check runs in the transaction that it guards. */
export class CircleService {
  constructor(
    private readonly context: ServerContext,
    private readonly circleRepository: CircleRepository,
    private readonly circleListService: CircleListService,
    private readonly circleEventService: CircleEventService,
    private readonly notificationService: NotificationService,
  ) {
    context.events.on('userRemoving', ({ userId }) => this.deleteUserData(userId));
  }

  async createCircle(userId: string, name: string): Promise<Circle> {
    const circleId = await this.context.database.runTransaction(async transaction => {
      const id = await this.circleRepository.insertCircle(userId, name, transaction);
      await this.circleEventService.publishChange(id, transaction);
      return id;
    });
    return this.circleListService.getCircle(userId, circleId);
  }

  /** Joining a second time changes nothing. */
  async joinCircle(userId: string, inviteCode: string): Promise<Circle> {
    const { id } = await this.context.database.runTransaction(async transaction => {
      const circle = await this.circleRepository.findByInviteCode(inviteCode, transaction);
      if (!circle) {
        throw new ApiError('not_found', 'no circle has this inviteCode');
      }
      await this.addMember(circle.id, userId, transaction);
      return circle;
    });
    return this.circleListService.getCircle(userId, id);
  }

  async regenerateInviteCode(userId: string, circleId: string): Promise<Circle> {
    await this.changeCircle(userId, circleId, async (circle, transaction) => {
      assertCreator(circle, userId);
      await this.circleRepository.replaceInviteCode(circle.id, transaction);
    });
    return this.circleListService.getCircle(userId, circleId);
  }

  /** With the caller's own id as `memberId`, the caller leaves. */
  removeMember(userId: string, circleId: string, memberId: string): Promise<void> {
    return this.changeCircle(userId, circleId, async (circle, transaction) => {
      if (memberId !== userId) {
        assertCreator(circle, userId);
        // The removed member knows the current code.
        await this.circleRepository.replaceInviteCode(circle.id, transaction);
      }
      await this.endMembership(circle, memberId, transaction);
    });
  }

  deleteCircle(userId: string, circleId: string): Promise<void> {
    return this.changeCircle(userId, circleId, async (circle, transaction) => {
      assertCreator(circle, userId);
      await this.circleRepository.deleteCircle(circle.id, transaction);
    });
  }

  async markCircleRead(userId: string, circleId: string): Promise<void> {
    await this.circleRepository.getVisibleCircle(userId, circleId);
    await this.notificationService.markCircleRead(userId, circleId);
  }

  private changeCircle(
    userId: string,
    circleId: string,
    operation: CircleOperation,
  ): Promise<void> {
    return this.context.database.runTransaction(async transaction => {
      const circle = await this.circleRepository.getVisibleCircle(userId, circleId, transaction);
      await this.circleEventService.publishChange(circle.id, transaction);
      await operation(circle, transaction);
    });
  }

  private async addMember(
    circleId: string,
    userId: string,
    transaction: Transaction,
  ): Promise<void> {
    const memberIds = await this.circleRepository.listMemberIds(circleId, transaction);
    if (memberIds.includes(userId)) {
      return;
    }
    if (memberIds.length >= MAX_CIRCLE_MEMBERS) {
      throw new ApiError(
        'member_limit_exceeded',
        `circleId ${circleId} has ${memberIds.length} members; the limit is ${MAX_CIRCLE_MEMBERS}`,
      );
    }
    await this.circleRepository.insertMember(circleId, userId, transaction);
    await this.circleEventService.publishActivity(
      { type: 'circle_join', refId: circleId, circleId, actorId: userId },
      transaction,
    );
  }

  private async endMembership(
    circle: CircleRow,
    memberId: string,
    transaction: Transaction,
  ): Promise<void> {
    const { circleRepository } = this;
    const memberIds = await circleRepository.listMemberIds(circle.id, transaction);
    if (!memberIds.includes(memberId)) {
      throw new ApiError('not_found', `userId ${memberId} is not in circleId ${circle.id}`);
    }
    const oldestRemainingId = memberIds.find(id => id !== memberId);
    if (!oldestRemainingId) {
      await circleRepository.deleteCircle(circle.id, transaction);
      return;
    }
    await circleRepository.deleteMember(circle.id, memberId, transaction);
    if (circle.creatorId === memberId) {
      await circleRepository.updateCircle(circle.id, { creatorId: oldestRemainingId }, transaction);
    }
  }

  /** A removed user leaves every circle, and their posts and comments are deleted. */
  private deleteUserData(userId: string): Promise<void> {
    const { database } = this.context;
    return database.runTransaction(async transaction => {
      for (const circle of await this.circleRepository.listJoinedCircles(userId, transaction)) {
        await this.circleEventService.publishChange(circle.id, transaction);
        await this.endMembership(circle, userId, transaction);
      }
      for (const tableName of ['comments', 'posts']) {
        const sql = `DELETE FROM ${tableName} WHERE authorId = $userId`;
        await database.executeStatement(sql, { userId }, transaction);
      }
    });
  }
}
