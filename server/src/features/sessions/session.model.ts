import { DataTypes, type Sequelize } from 'sequelize';
import type { TableModel } from '../../database/database';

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
