import type { Database } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { FileItemRow } from './file-item.model';
import type { FileTreeRepository } from './file-tree.repository';

/** Resolves what a user selected for sharing into the files that it contains at this moment. */
export class FileSelectionService {
  constructor(
    private readonly database: Database,
    private readonly treeRepository: FileTreeRepository,
  ) {}

  /**
   * Returns each file once: the selected ones in their order, then those under the selected
   * directories by name. Every id must be the owner's. Call it in the transaction that stores the
   * share, so that a concurrent delete cannot miss that share.
   */
  async expandSelection(
    ownerId: string,
    fileItemIds: string[],
    maxFileCount: number,
    transaction: Transaction,
  ): Promise<FileItemRow[]> {
    const items = await this.treeRepository.getItems(ownerId, fileItemIds, 'active', transaction);
    const directoryIds = items.filter(item => item.isFolder).map(item => item.id);
    const fileIds = new Set([
      ...items.filter(item => !item.isFolder).map(item => item.id),
      ...(await this.listDescendantFileIds(ownerId, directoryIds, maxFileCount + 1, transaction)),
    ]);

    const details = { field: 'fileItemIds' };
    if (fileIds.size > maxFileCount) {
      const message = `fileItemIds: must contain at most ${maxFileCount} files`;
      throw new ApiError('selection_too_large', message, details);
    }
    if (fileIds.size === 0 && directoryIds.length > 0) {
      throw new ApiError(
        'selection_empty',
        'fileItemIds: the directories contain no file',
        details,
      );
    }
    return this.database.selectRows(
      `SELECT item.* FROM json_each($fileIds) CROSS JOIN file_items AS item ON item.id = value`,
      { fileIds: [...fileIds] },
      transaction,
    );
  }

  /** Stops after `rowCount` files, so that a huge directory is rejected quickly. */
  private async listDescendantFileIds(
    ownerId: string,
    directoryIds: string[],
    rowCount: number,
    transaction: Transaction,
  ): Promise<string[]> {
    if (directoryIds.length === 0) {
      return [];
    }
    const rows = await this.database.selectRows<{ id: string }>(
      `WITH RECURSIVE directories (id) AS (
         SELECT value FROM json_each($directoryIds)
         UNION
         SELECT child.id FROM directories CROSS JOIN file_items AS child
         WHERE ownerId = $ownerId AND parentId = directories.id AND isFolder = 1
         AND trashedAt IS NULL
       ), files AS MATERIALIZED (
         SELECT child.id, sortKey FROM directories CROSS JOIN file_items AS child
         WHERE ownerId = $ownerId AND parentId = directories.id AND isFolder = 0
         AND trashedAt IS NULL LIMIT $rowCount
       )
       SELECT id FROM files ORDER BY sortKey`,
      { ownerId, directoryIds, rowCount },
      transaction,
    );
    return rows.map(row => row.id);
  }
}
