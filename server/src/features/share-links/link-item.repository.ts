import type { Database } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import type { FileItemRow } from '../files/file-item.model';

/** The files of links, in the order in which they were shared. It performs no access checks. */
export class LinkItemRepository {
  constructor(private readonly database: Database) {}

  async insertItems(
    shareLinkId: string,
    fileItemIds: string[],
    transaction: Transaction,
  ): Promise<void> {
    await this.database.executeStatement(
      `INSERT INTO share_link_items (shareLinkId, itemIndex, fileItemId)
       SELECT $shareLinkId, key, value FROM json_each($fileItemIds)`,
      { shareLinkId, fileItemIds },
      transaction,
    );
  }

  listFiles(shareLinkId: string, offset: number, limit: number): Promise<FileItemRow[]> {
    return this.database.selectRows(
      `SELECT file_items.* FROM (
         SELECT itemIndex, fileItemId FROM share_link_items WHERE shareLinkId = $shareLinkId
         ORDER BY itemIndex LIMIT $limit OFFSET $offset
       ) CROSS JOIN file_items ON id = fileItemId ORDER BY itemIndex`,
      { shareLinkId, offset, limit },
    );
  }

  findFile(shareLinkId: string, fileItemId: string): Promise<FileItemRow | undefined> {
    return this.database.selectRow(
      `SELECT file_items.* FROM share_link_items CROSS JOIN file_items ON id = fileItemId
       WHERE shareLinkId = $shareLinkId AND fileItemId = $fileItemId`,
      { shareLinkId, fileItemId },
    );
  }

  /** Returns the `offset` at which `listFiles` yields the file. */
  getFileOffset(shareLinkId: string, fileItemId: string): Promise<number> {
    return this.database.selectNumber(
      `SELECT COUNT(*) FROM share_link_items WHERE shareLinkId = $shareLinkId AND itemIndex < (
         SELECT itemIndex FROM share_link_items
         WHERE shareLinkId = $shareLinkId AND fileItemId = $fileItemId
       )`,
      { shareLinkId, fileItemId },
    );
  }
}
