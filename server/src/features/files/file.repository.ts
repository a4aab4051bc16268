import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import type { Database, TableModel } from '../../database/database';
import { getTimestamp } from '../../database/timestamp';
import { defineFileItemModel, type FileItemRow } from './file-item.model';
import { appendCopyNumber, getNameColumns, getNameKey } from './file-name';

const NAME_CANDIDATES_PER_QUERY = 100;

type FileLocation = Pick<FileItemRow, 'ownerId' | 'parentId' | 'name'>;
type NewFileItem = FileLocation & Pick<FileItemRow, 'id' | 'mimeType'> & Partial<FileItemRow>;

/** The queries on `file_items` that several services need. It performs no access checks. */
export class FileRepository {
  private readonly fileItemModel: TableModel<FileItemRow>;

  constructor(private readonly database: Database) {
    this.fileItemModel = defineFileItemModel(database.sequelize);
  }

  /** Also finds an item that is in Trash. */
  findById(fileItemId: string, transaction?: Transaction): Promise<FileItemRow | undefined> {
    return this.database.selectRow(
      'SELECT * FROM file_items WHERE id = $fileItemId',
      { fileItemId },
      transaction,
    );
  }

  findByName(
    { ownerId, parentId, name }: FileLocation,
    transaction?: Transaction,
  ): Promise<FileItemRow | undefined> {
    return this.database.selectRow(
      `SELECT * FROM file_items WHERE ownerId = $ownerId AND IFNULL(parentId, '') = $parentKey
       AND nameKey = $nameKey AND trashedAt IS NULL`,
      { ownerId, parentKey: parentId ?? '', nameKey: getNameKey(name) },
      transaction,
    );
  }

  findByContentHash(
    ownerId: string,
    contentHash: string,
    transaction?: Transaction,
  ): Promise<FileItemRow | undefined> {
    return this.database.selectRow(
      `SELECT * FROM file_items WHERE ownerId = $ownerId AND contentHash = $contentHash
       AND trashedAt IS NULL AND corruptedAt IS NULL LIMIT 1`,
      { ownerId, contentHash },
      transaction,
    );
  }

  /** Returns `location.name`, or the same with the lowest " (n)" that the directory lacks. */
  async findAvailableName(location: FileLocation, transaction: Transaction): Promise<string> {
    const { ownerId, parentId, name } = location;
    if (!(await this.findByName(location, transaction))) {
      return name;
    }
    for (let firstNumber = 1; ; firstNumber += NAME_CANDIDATES_PER_QUERY) {
      const nameKeys = Array.from({ length: NAME_CANDIDATES_PER_QUERY }, (_, index) =>
        getNameKey(appendCopyNumber(name, firstNumber + index)),
      );
      const available = await this.database.selectRow<{ key: number }>(
        `SELECT key FROM json_each($nameKeys) WHERE NOT EXISTS (
           SELECT 1 FROM file_items WHERE ownerId = $ownerId AND IFNULL(parentId, '') = $parentKey
           AND nameKey = value AND trashedAt IS NULL
         ) LIMIT 1`,
        { nameKeys, ownerId, parentKey: parentId ?? '' },
        transaction,
      );
      if (available) {
        return appendCopyNumber(name, firstNumber + available.key);
      }
    }
  }

  /** Resolves a name clash by appending " (n)". */
  async insertFileItem(fileItem: NewFileItem, transaction: Transaction): Promise<FileItemRow> {
    const row: FileItemRow = {
      isFolder: 0,
      sizeBytes: 0,
      category: 'other',
      contentHash: null,
      mediaStatus: 'none',
      width: null,
      height: null,
      durationSeconds: null,
      hasLocation: null,
      takenAt: null,
      takenAtLocal: null,
      modifiedAt: getTimestamp(),
      trashedAt: null,
      corruptedAt: null,
      ...fileItem,
      ...getNameColumns(await this.findAvailableName(fileItem, transaction)),
    };
    await this.fileItemModel.create(row, { transaction });
    return row;
  }

  insertDirectory(location: FileLocation, transaction: Transaction): Promise<FileItemRow> {
    return this.insertFileItem(
      { ...location, id: randomUUID(), isFolder: 1, mimeType: 'inode/directory' },
      transaction,
    );
  }

  async updateFileItem(
    fileItemId: string,
    values: Partial<FileItemRow>,
    transaction: Transaction,
  ): Promise<void> {
    await this.fileItemModel.update(values, { where: { id: fileItemId }, transaction });
  }
}
