import type { User } from '@homestow/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import type { TableModel } from '../../database/transaction';

export interface UserRow extends Omit<User, 'hasInitialPassword'> {
  passwordHash: string;
  hasInitialPassword: 0 | 1;
  /** Set when the owner removes the user. The row remains until the user's data is deleted. */
  removedAt: string | null;
}

export function defineUserModel(sequelize: Sequelize): TableModel<UserRow> {
  return sequelize.define(
    'User',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      deviceId: DataTypes.TEXT,
      username: DataTypes.TEXT,
      passwordHash: DataTypes.TEXT,
      hasInitialPassword: DataTypes.INTEGER,
      role: DataTypes.TEXT,
      quotaBytes: DataTypes.INTEGER,
      usedBytes: DataTypes.INTEGER,
      createdAt: DataTypes.TEXT,
      removedAt: DataTypes.TEXT,
    },
    { tableName: 'users' },
  );
}

export function serializeUser(row: UserRow): User {
  const { id, deviceId, username, role, quotaBytes, usedBytes, createdAt } = row;
  const hasInitialPassword = row.hasInitialPassword === 1;
  return { id, deviceId, username, role, quotaBytes, usedBytes, hasInitialPassword, createdAt };
}
