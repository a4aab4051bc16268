import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/database';
import { getTimestamp } from '../../database/timestamp';
import type { TableModel, Transaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import { generateRandomText } from '../../random-text';
import {
  defineCircleMemberModel,
  defineCircleModel,
  type CircleMemberRow,
  type CircleRow,
} from './circle.model';
import type { PostRow } from './post.model';

/** Crockford's base32, which has no characters that look alike. Eight of them hold 40 bits. */
const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const INVITE_CODE_LENGTH = 8;

function generateInviteCode(): string {
  return generateRandomText(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
}

/** Circles and their memberships. To a user who is not a member, a circle does not exist. */
export class CircleRepository {
  private readonly circleModel: TableModel<CircleRow>;
  private readonly memberModel: TableModel<CircleMemberRow>;

  constructor(private readonly database: Database) {
    this.circleModel = defineCircleModel(database.writeConnection);
    this.memberModel = defineCircleMemberModel(database.writeConnection);
  }

  async getVisibleCircle(
    userId: string,
    circleId: string,
    transaction?: Transaction,
  ): Promise<CircleRow> {
    const circle = await this.database.selectRow<CircleRow>(
      `SELECT circles.* FROM circle_members JOIN circles ON circles.id = circleId
       WHERE circleId = $circleId AND userId = $userId`,
      { userId, circleId },
      transaction,
    );
    if (!circle) {
      throw new ApiError('not_found', `circleId ${circleId} does not exist`);
    }
    return circle;
  }

  async getVisiblePost(
    userId: string,
    postId: string,
    transaction?: Transaction,
  ): Promise<PostRow> {
    const post = await this.database.selectRow<PostRow>(
      `SELECT posts.* FROM posts JOIN circle_members USING (circleId)
       WHERE posts.id = $postId AND userId = $userId`,
      { userId, postId },
      transaction,
    );
    if (!post) {
      throw new ApiError('not_found', `postId ${postId} does not exist`);
    }
    return post;
  }

  findByInviteCode(inviteCode: string, transaction: Transaction): Promise<CircleRow | undefined> {
    return this.database.selectRow(
      'SELECT * FROM circles WHERE inviteCode = $inviteCode',
      { inviteCode },
      transaction,
    );
  }

  listJoinedCircles(userId: string, transaction: Transaction): Promise<CircleRow[]> {
    return this.database.selectRows(
      `SELECT circles.* FROM circle_members JOIN circles ON circles.id = circleId
       WHERE userId = $userId`,
      { userId },
      transaction,
    );
  }

  /** Oldest member first. */
  async listMemberIds(circleId: string, transaction?: Transaction): Promise<string[]> {
    const rows = await this.database.selectRows<{ userId: string }>(
      'SELECT userId FROM circle_members WHERE circleId = $circleId ORDER BY sequence',
      { circleId },
      transaction,
    );
    return rows.map(row => row.userId);
  }

  async insertCircle(creatorId: string, name: string, transaction: Transaction): Promise<string> {
    const id = randomUUID();
    const createdAt = getTimestamp();
    const inviteCode = generateInviteCode();
    await transaction.insertRow(this.circleModel, {
      id,
      name,
      creatorId,
      inviteCode,
      lastActivityAt: createdAt,
      createdAt,
    });
    await this.insertMember(id, creatorId, transaction);
    return id;
  }

  async updateCircle(
    circleId: string,
    values: Partial<CircleRow>,
    transaction: Transaction,
  ): Promise<void> {
    await transaction.updateRows(this.circleModel, { id: circleId }, values);
  }

  replaceInviteCode(circleId: string, transaction: Transaction): Promise<void> {
    return this.updateCircle(circleId, { inviteCode: generateInviteCode() }, transaction);
  }

  /** Foreign keys delete its members, posts, comments and notifications. */
  async deleteCircle(circleId: string, transaction: Transaction): Promise<void> {
    await transaction.deleteRows(this.circleModel, { id: circleId });
  }

  async insertMember(circleId: string, userId: string, transaction: Transaction): Promise<void> {
    await transaction.insertRow(this.memberModel, { circleId, userId, joinedAt: getTimestamp() });
  }

  /** A trigger removes the items of the member's posts. */
  async deleteMember(circleId: string, userId: string, transaction: Transaction): Promise<void> {
    await transaction.deleteRows(this.memberModel, { circleId, userId });
  }
}
