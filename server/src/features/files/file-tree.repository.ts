import type { FileAncestor } from '@homestow/contract';
import type { Database } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { FileItemRow } from './file-item.model';
import { getNameColumns } from './file-name';
import { NameAllocator, type DirectoryLocation, type NamedItem } from './name-allocator';

export type TreeItem = Pick<FileItemRow, 'id' | 'parentId' | 'name' | 'isFolder'>;

const STATE_CONDITIONS = { active: 'trashedAt IS NULL', trashRoot: 'trashRootId = item.id' };

/** Reads and changes the positions of file items in the directory tree. */
export class FileTreeRepository {
  constructor(private readonly database: Database) {}

  /** Returns the items in the order of `fileItemIds`. Each must be the owner's and in `state`. */
  async getItems(
    ownerId: string,
    fileItemIds: string[],
    state: keyof typeof STATE_CONDITIONS,
    transaction: Transaction,
  ): Promise<TreeItem[]> {
    const items = await this.database.selectRows<TreeItem>(
      `SELECT item.id, parentId, name, isFolder
       FROM json_each($fileItemIds) CROSS JOIN file_items AS item ON item.id = value
       WHERE ownerId = $ownerId AND ${STATE_CONDITIONS[state]}`,
      { ownerId, fileItemIds: [...new Set(fileItemIds)] },
      transaction,
    );
    const foundIds = new Set(items.map(item => item.id));
    const missingId = fileItemIds.find(id => !foundIds.has(id));
    if (missingId) {
      throw new ApiError('not_found', `fileItemId ${missingId} does not exist`);
    }
    return items;
  }

  /**
   * Returns the directories from the top level down to `directoryId`, or undefined if one of them
   * was deleted. Unlike a descendant's `trashedAt`, this is exact between the batches of a delete.
   */
  async findPath(
    directoryId: string | null,
    transaction?: Transaction,
  ): Promise<FileAncestor[] | undefined> {
    if (directoryId === null) {
      return [];
    }
    const rows = await this.database.selectRows<Omit<TreeItem, 'isFolder'>>(
      `WITH RECURSIVE path (id, parentId, name, distance) AS (
         SELECT NULL, $directoryId, NULL, 0
         UNION ALL
         SELECT item.id, item.parentId, item.name, distance + 1
         FROM path JOIN file_items AS item ON item.id = path.parentId
         WHERE item.trashRootId IS NOT item.id
       )
       SELECT id, parentId, name FROM path WHERE distance > 0 ORDER BY distance DESC`,
      { directoryId },
      transaction,
    );
    return rows[0]?.parentId === null ? rows.map(({ id, name }) => ({ id, name })) : undefined;
  }

  /** Returns the number of directory levels in the deepest of the subtrees; 0 for files. */
  async countLevels(ownerId: string, items: TreeItem[], transaction: Transaction): Promise<number> {
    const directoryIds = items.filter(item => item.isFolder).map(item => item.id);
    // Active children and children that are in Trash with their parent have separate indexes.
    return this.database.selectNumber(
      `WITH RECURSIVE directories (id, level) AS (
         SELECT value, 1 FROM json_each($directoryIds)
         UNION ALL
         SELECT child.id, level + 1 FROM directories CROSS JOIN file_items AS child
         WHERE ownerId = $ownerId AND parentId = directories.id AND isFolder = 1
         AND trashedAt IS NULL
         UNION ALL
         SELECT child.id, level + 1 FROM directories CROSS JOIN file_items AS child
         WHERE parentId = directories.id AND isFolder = 1 AND trashRootId != child.id
       )
       SELECT MAX(level) FROM directories`,
      { ownerId, directoryIds },
      transaction,
    );
  }

  /**
   * Makes `items` active children of `directory` under their `name`, with " (n)" on a clash.
   * Renaming, moving and restoring are all this one operation.
   */
  async attachItems(
    directory: DirectoryLocation,
    items: NamedItem[],
    transaction: Transaction,
  ): Promise<void> {
    const nameAllocator = new NameAllocator(this.database, directory, transaction);
    await nameAllocator.prefetchNames(items);
    const changes = [];
    for (const item of items) {
      changes.push({ id: item.id, ...getNameColumns(await nameAllocator.allocateName(item)) });
    }
    await this.database.executeStatement(
      `UPDATE file_items SET parentId = $parentId, trashedAt = NULL, trashRootId = NULL,
         name = value ->> 'name', nameKey = value ->> 'nameKey',
         sortKey = value ->> 'sortKey', searchKey = value ->> 'searchKey'
       FROM json_each($changes) WHERE file_items.id = value ->> 'id'`,
      { parentId: directory.parentId, changes },
      transaction,
    );
  }
}
