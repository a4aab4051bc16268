import type { Circle } from '@homestow/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import type { TableModel } from '../../database/transaction';

export type CircleRow = Omit<Circle, 'memberIds' | 'members' | 'unreadCount' | 'latestPost'>;

export interface CircleMemberRow {
  circleId: string;
  userId: string;
  joinedAt: string;
}

export function defineCircleModel(sequelize: Sequelize): TableModel<CircleRow> {
  return sequelize.define(
    'Circle',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      name: DataTypes.TEXT,
      creatorId: DataTypes.TEXT,
      inviteCode: DataTypes.TEXT,
      lastActivityAt: DataTypes.TEXT,
      createdAt: DataTypes.TEXT,
    },
    { tableName: 'circles' },
  );
}

export function defineCircleMemberModel(sequelize: Sequelize): TableModel<CircleMemberRow> {
  return sequelize.define(
    'CircleMember',
    {
      circleId: { type: DataTypes.TEXT, primaryKey: true },
      userId: { type: DataTypes.TEXT, primaryKey: true },
      joinedAt: DataTypes.TEXT,
    },
    { tableName: 'circle_members' },
  );
}
