import type { User } from '@homestow/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import type { TableModel } from '../../database/database';

export interface UserRow extends User {
  passwordHash: string;
}

export function defineUserModel(sequelize: Sequelize): TableModel<UserRow> {
  return sequelize.define(
    'User',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      deviceId: DataTypes.TEXT,
      username: DataTypes.TEXT,
      passwordHash: DataTypes.TEXT,
      role: DataTypes.TEXT,
      quotaBytes: DataTypes.INTEGER,
      usedBytes: DataTypes.INTEGER,
      createdAt: DataTypes.TEXT,
    },
    { tableName: 'users' },
  );
}

export function serializeUser(row: UserRow): User {
  const { id, deviceId, username, role, quotaBytes, usedBytes, createdAt } = row;
  return { id, deviceId, username, role, quotaBytes, usedBytes, createdAt };
}
