import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/database';
import { createRowLoader } from '../../database/row-loader';
import { getTimestamp } from '../../database/timestamp';
import type { TableModel, Transaction } from '../../database/transaction';
import { defineFileItemModel, type FileItemRow } from './file-item.model';
import { getNameColumns, getNameKey } from './file-name';
import { NameAllocator } from './name-allocator';

type FileLocation = Pick<FileItemRow, 'ownerId' | 'parentId' | 'name'>;
type NewFileItem = FileLocation & Pick<FileItemRow, 'id' | 'mimeType'> & Partial<FileItemRow>;

/** The queries on `file_items` that several services need. It performs no access checks. */
export class FileRepository {
  private readonly fileItemModel: TableModel<FileItemRow>;
  private readonly rowLoader = createRowLoader(
    fileItemIds => this.selectByIds(fileItemIds),
    row => row.id,
  );

  constructor(private readonly database: Database) {
    this.fileItemModel = defineFileItemModel(database.writeConnection);
  }

  /** Also finds an item that is in Trash. */
  async findById(fileItemId: string, transaction?: Transaction): Promise<FileItemRow | undefined> {
    if (!transaction) {
      return this.rowLoader.load(fileItemId);
    }
    const [row] = await this.selectByIds([fileItemId], transaction);
    return row;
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

  /** Resolves a name clash by appending " (n)". */
  async insertFileItem(fileItem: NewFileItem, transaction: Transaction): Promise<FileItemRow> {
    const nameAllocator = new NameAllocator(this.database, fileItem, transaction);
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
      trashRootId: null,
      corruptedAt: null,
      ...fileItem,
      ...getNameColumns(await nameAllocator.allocateName(fileItem)),
    };
    await transaction.insertRow(this.fileItemModel, row);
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
    await transaction.updateRows(this.fileItemModel, { id: fileItemId }, values);
  }

  private selectByIds(
    fileItemIds: readonly string[],
    transaction?: Transaction,
  ): Promise<FileItemRow[]> {
    return this.database.selectRows(
      `SELECT item.* FROM json_each($fileItemIds) CROSS JOIN file_items AS item ON item.id = value`,
      { fileItemIds },
      transaction,
    );
  }
}
