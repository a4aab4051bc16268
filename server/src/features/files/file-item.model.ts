import type { FileItem } from '@homestow/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import type { TableModel } from '../../database/transaction';
import { hasThumbnail, isPreviewable, type MediaStatus } from '../../media/media-status';

export interface FileItemRow extends Omit<FileItem, 'isFolder' | 'thumbnailUrl' | 'previewable'> {
  /** See `getNameColumns`. */
  nameKey: string;
  searchKey: string;
  sortKey: string;
  isFolder: 0 | 1;
  mediaStatus: MediaStatus;
  /** Null until the metadata is read. */
  hasLocation: 0 | 1 | null;
  trashedAt: string | null;
  /** In Trash: the id of the item that the user deleted, which is this one or an ancestor. */
  trashRootId: string | null;
  /** Set while the original is missing or does not match `contentHash`. */
  corruptedAt: string | null;
}

/** The columns that `serializeFileItem` reads. */
export const LISTED_COLUMNS = [
  'id',
  'ownerId',
  'parentId',
  'name',
  'isFolder',
  'sizeBytes',
  'mimeType',
  'category',
  'contentHash',
  'mediaStatus',
  'width',
  'height',
  'durationSeconds',
  'takenAt',
  'takenAtLocal',
  'modifiedAt',
] as const;

export type ListedFileRow = Pick<FileItemRow, (typeof LISTED_COLUMNS)[number]>;

export function defineFileItemModel(sequelize: Sequelize): TableModel<FileItemRow> {
  return sequelize.define(
    'FileItem',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      ownerId: DataTypes.TEXT,
      parentId: DataTypes.TEXT,
      name: DataTypes.TEXT,
      nameKey: DataTypes.TEXT,
      searchKey: DataTypes.TEXT,
      sortKey: DataTypes.TEXT,
      isFolder: DataTypes.INTEGER,
      sizeBytes: DataTypes.INTEGER,
      mimeType: DataTypes.TEXT,
      category: DataTypes.TEXT,
      contentHash: DataTypes.TEXT,
      mediaStatus: DataTypes.TEXT,
      width: DataTypes.INTEGER,
      height: DataTypes.INTEGER,
      durationSeconds: DataTypes.REAL,
      hasLocation: DataTypes.INTEGER,
      takenAt: DataTypes.TEXT,
      takenAtLocal: DataTypes.TEXT,
      modifiedAt: DataTypes.TEXT,
      trashedAt: DataTypes.TEXT,
      trashRootId: DataTypes.TEXT,
      corruptedAt: DataTypes.TEXT,
    },
    { tableName: 'file_items' },
  );
}

export function serializeFileItem(row: ListedFileRow): FileItem {
  return {
    id: row.id,
    ownerId: row.ownerId,
    parentId: row.parentId,
    name: row.name,
    isFolder: row.isFolder === 1,
    sizeBytes: row.sizeBytes,
    mimeType: row.mimeType,
    category: row.category,
    contentHash: row.contentHash,
    width: row.width,
    height: row.height,
    durationSeconds: row.durationSeconds,
    takenAt: row.takenAt,
    takenAtLocal: row.takenAtLocal,
    modifiedAt: row.modifiedAt,
    thumbnailUrl: hasThumbnail(row) ? `/files/${row.id}/thumbnail` : null,
    previewable: isPreviewable(row),
  };
}
