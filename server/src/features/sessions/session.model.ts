import type { SessionSummary } from '@homestow/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import type { TableModel } from '../../database/transaction';

export interface SessionRow {
  id: string;
  userId: string;
  clientModel: string | null;
  accessTokenHash: string;
  refreshTokenHash: string;
  /** The lifetimes of both tokens count from this time. */
  refreshedAt: string;
  createdAt: string;
}

export function defineSessionModel(sequelize: Sequelize): TableModel<SessionRow> {
  return sequelize.define(
    'Session',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.TEXT,
      clientModel: DataTypes.TEXT,
      accessTokenHash: DataTypes.TEXT,
      refreshTokenHash: DataTypes.TEXT,
      refreshedAt: DataTypes.TEXT,
      createdAt: DataTypes.TEXT,
    },
    { tableName: 'sessions' },
  );
}

export function summarizeSession(row: SessionRow, currentSessionId: string): SessionSummary {
  const { id, clientModel, refreshedAt: lastActiveAt, createdAt } = row;
  return { id, clientModel, isCurrent: id === currentSessionId, lastActiveAt, createdAt };
}
