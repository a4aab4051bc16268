import { randomUUID } from 'node:crypto';
import {
  USAGE_CATEGORIES,
  type CreateUserRequest,
  type Page,
  type PageQuery,
  type StorageUsage,
  type User,
} from '@homestow/contract';
import { z } from 'zod';
import { createPage, decodeCursor } from '../../database/keyset-page';
import { getTimestamp } from '../../database/timestamp';
import type { TableModel, Transaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { hashPassword } from './password';
import { defineUserModel, serializeUser, type UserRow } from './user.model';

type NewUser = Pick<UserRow, 'deviceId' | 'username' | 'passwordHash' | 'role' | 'quotaBytes'>;
type PasswordColumns = Pick<UserRow, 'passwordHash' | 'hasInitialPassword'>;

/** Unless a function says otherwise, it treats a removed user as one that does not exist. */
export class UserService {
  private readonly userModel: TableModel<UserRow>;

  constructor(private readonly context: ServerContext) {
    this.userModel = defineUserModel(context.database.writeConnection);
  }

  async getUser(userId: string, transaction?: Transaction): Promise<User> {
    const row = await this.context.database.selectRow<UserRow>(
      'SELECT * FROM users WHERE id = $userId AND removedAt IS NULL',
      { userId: userId.toLowerCase() },
      transaction,
    );
    if (!row) {
      throw new ApiError('not_found', `userId ${userId} does not exist`);
    }
    return serializeUser(row);
  }

  findByUsername(username: string, transaction?: Transaction): Promise<UserRow | undefined> {
    return this.context.database.selectRow<UserRow>(
      'SELECT * FROM users WHERE username = $username AND removedAt IS NULL',
      { username },
      transaction,
    );
  }

  /** Lists users in order of creation, so the owner is first. */
  async listUsers({ cursor, limit }: PageQuery): Promise<Page<User>> {
    const rows = await this.context.database.selectRows<UserRow>(
      `SELECT * FROM users WHERE removedAt IS NULL AND createdAt || id > $sortKey
       ORDER BY createdAt, id LIMIT $rowCount`,
      { sortKey: cursor ? decodeCursor(cursor, z.string()) : '', rowCount: limit + 1 },
    );
    return createPage(rows.map(serializeUser), limit, user => user.createdAt + user.id);
  }

  /** Reads counters that triggers maintain, so its cost does not depend on the number of files. */
  async getStorageUsage(userId: string): Promise<StorageUsage> {
    const { usedBytes, quotaBytes } = await this.getUser(userId);
    const rows = await this.context.database.selectRows<StorageUsage['categories'][number]>(
      'SELECT category, usedBytes FROM category_usage WHERE userId = $userId AND usedBytes > 0',
      { userId },
    );
    const categories = USAGE_CATEGORIES.flatMap(name => rows.filter(row => row.category === name));
    return { usedBytes, quotaBytes, categories };
  }

  async createMember(
    deviceId: string,
    { username, password, quotaBytes }: CreateUserRequest,
  ): Promise<User> {
    const passwordHash = await hashPassword(password);
    return this.context.database.runTransaction(transaction =>
      this.insertUser(
        { deviceId, username, passwordHash, role: 'member', quotaBytes },
        transaction,
      ),
    );
  }

  async insertUser(newUser: NewUser, transaction: Transaction): Promise<User> {
    if (await this.findByUsername(newUser.username, transaction)) {
      throw new ApiError('username_taken', `username ${newUser.username} already exists`);
    }
    const row: UserRow = {
      ...newUser,
      id: randomUUID(),
      // The owner chooses the first password of every member.
      hasInitialPassword: newUser.role === 'member' ? 1 : 0,
      usedBytes: 0,
      createdAt: getTimestamp(),
      removedAt: null,
    };
    await transaction.insertRow(this.userModel, row);
    return serializeUser(row);
  }

  /** A quota below `usedBytes` deletes nothing; it only stops further uploads. */
  updateQuota(userId: string, quotaBytes: number | null): Promise<User> {
    return this.context.database.runTransaction(async transaction => {
      const user = await this.getUser(userId, transaction);
      await transaction.updateRows(this.userModel, { id: user.id }, { quotaBytes });
      return { ...user, quotaBytes };
    });
  }

  async updatePassword(
    userId: string,
    columns: PasswordColumns,
    transaction: Transaction,
  ): Promise<void> {
    await transaction.updateRows(this.userModel, { id: userId }, columns);
  }

  /** Releases the username at once, by replacing it with the id, which is no valid username. */
  async markRemoved(userId: string, transaction: Transaction): Promise<void> {
    await transaction.updateRows(
      this.userModel,
      { id: userId },
      { removedAt: getTimestamp(), username: userId },
    );
  }

  async listRemovedUserIds(): Promise<string[]> {
    const rows = await this.context.database.selectRows<{ id: string }>(
      'SELECT id FROM users WHERE removedAt IS NOT NULL ORDER BY removedAt',
    );
    return rows.map(row => row.id);
  }

  /** A foreign key rejects this while the user still has a file or an upload. */
  async deleteRemovedUser(userId: string): Promise<void> {
    await this.context.database.runTransaction(transaction =>
      transaction.deleteRows(this.userModel, { id: userId }),
    );
  }
}
