import { randomUUID } from 'node:crypto';
import type { User } from '@homestow/contract';
import type { Transaction } from 'sequelize';
import type { TableModel } from '../../database/database';
import { getTimestamp } from '../../database/timestamp';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { defineUserModel, serializeUser, type UserRow } from './user.model';

type NewUser = Pick<UserRow, 'deviceId' | 'username' | 'passwordHash' | 'role' | 'quotaBytes'>;

export class UserService {
  private readonly userModel: TableModel<UserRow>;

  constructor(private readonly context: ServerContext) {
    this.userModel = defineUserModel(context.database.sequelize);
  }

  async getUser(userId: string, transaction?: Transaction): Promise<User> {
    const row = await this.context.database.selectRow<UserRow>(
      'SELECT * FROM users WHERE id = $userId',
      { userId },
      transaction,
    );
    if (!row) {
      throw new ApiError('not_found', `userId ${userId} does not exist`);
    }
    return serializeUser(row);
  }

  async insertUser(newUser: NewUser, transaction: Transaction): Promise<User> {
    const row = { ...newUser, id: randomUUID(), usedBytes: 0, createdAt: getTimestamp() };
    await this.userModel.create(row, { transaction });
    return serializeUser(row);
  }
}
