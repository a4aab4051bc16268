import { DataTypes, type Sequelize } from 'sequelize';
import type { TableModel } from '../../database/transaction';
import type { StagedFile } from '../files/staged-file';

/** The offset is the size of the upload's file, so a chunk needs no database write. */
export interface UploadRow extends StagedFile {
  /** Null until the upload is committed. While null, the row reserves `sizeBytes`. */
  fileItemId: string | null;
  /** 1: the row belongs to `import-files`, which is another process. */
  isImport: 0 | 1;
  createdAt: string;
}

export function defineUploadModel(sequelize: Sequelize): TableModel<UploadRow> {
  return sequelize.define(
    'Upload',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      ownerId: DataTypes.TEXT,
      parentId: DataTypes.TEXT,
      name: DataTypes.TEXT,
      sizeBytes: DataTypes.INTEGER,
      contentHash: DataTypes.TEXT,
      declaredMimeType: DataTypes.TEXT,
      declaredTakenAt: DataTypes.TEXT,
      skipDuplicate: DataTypes.INTEGER,
      fileItemId: DataTypes.TEXT,
      isImport: DataTypes.INTEGER,
      createdAt: DataTypes.TEXT,
    },
    { tableName: 'uploads' },
  );
}
