import { DataTypes, type Sequelize } from 'sequelize';
import type { TableModel } from '../../database/transaction';

export interface ShareLinkRow {
  id: string;
  ownerId: string;
  /** Stored as it is, because the owner can copy the link again. */
  token: string;
  includeLocation: 0 | 1;
  itemCount: number;
  viewCount: number;
  revokedAt: string | null;
  createdAt: string;
}

export function defineShareLinkModel(sequelize: Sequelize): TableModel<ShareLinkRow> {
  return sequelize.define(
    'ShareLink',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      ownerId: DataTypes.TEXT,
      token: DataTypes.TEXT,
      includeLocation: DataTypes.INTEGER,
      itemCount: DataTypes.INTEGER,
      viewCount: DataTypes.INTEGER,
      revokedAt: DataTypes.TEXT,
      createdAt: DataTypes.TEXT,
    },
    { tableName: 'share_links' },
  );
}

export function getLinkPath({ token }: ShareLinkRow): string {
  return `/s/${token}`;
}
