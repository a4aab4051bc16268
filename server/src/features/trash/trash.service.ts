import { MAX_DIRECTORY_DEPTH, type Page, type PageQuery, type TrashItem } from '@homestow/contract';
import { z } from 'zod';
import { createPage, decodeCursor } from '../../database/keyset-page';
import { getTimestamp } from '../../database/timestamp';
import type { Transaction } from '../../database/transaction';
import type { ServerContext } from '../../server-context';
import { serializeFileItem, type FileItemRow } from '../files/file-item.model';
import type { FileTreeRepository, TreeItem } from '../files/file-tree.repository';
import { groupByParentId } from '../files/group-by-parent';
import type { FilePurgeService } from './file-purge.service';
import { runBatches } from './run-batches';
import type { TrashQueue } from './trash-queue';
import { getExpiryTime, TrashRetention } from './trash-retention';

const cursorSchema = z.object({ trashedAt: z.string(), id: z.string() });

type TrashRootRow = FileItemRow & { trashedAt: string };

function serializeTrashItem(row: TrashRootRow, clockJumpedAt: string): TrashItem {
  const expiresAt = getExpiryTime(row.trashedAt, clockJumpedAt);
  return { ...serializeFileItem(row), trashedAt: row.trashedAt, expiresAt };
}

/** Each request is all or none for the items that it names. `TrashQueue` does their subtrees. */
export class TrashService {
  private readonly retention: TrashRetention;

  constructor(
    private readonly context: ServerContext,
    private readonly treeRepository: FileTreeRepository,
    private readonly trashQueue: TrashQueue,
    private readonly filePurgeService: FilePurgeService,
  ) {
    this.retention = new TrashRetention(context.database);
  }

  start(): void {
    this.context.tasks.startTask('maintain trash', () => this.maintainTrash());
    this.context.tasks.scheduleTask('maintain trash', '@hourly', () => this.maintainTrash());
  }

  /** Purges the expired items, and completes the work that a crash or an error interrupted. */
  async maintainTrash(): Promise<void> {
    await this.retention.queueExpirations();
    for (const ownerId of await this.trashQueue.listOwnersWithPendingWork()) {
      await this.completePendingWork(ownerId);
    }
  }

  async listTrash(ownerId: string, query: PageQuery): Promise<Page<TrashItem>> {
    const cursor = query.cursor ? decodeCursor(query.cursor, cursorSchema) : undefined;
    const rows = await this.context.database.selectRows<TrashRootRow>(
      `SELECT * FROM file_items WHERE ownerId = $ownerId AND trashRootId = id
       ${cursor ? 'AND (trashedAt, id) < ($trashedAt, $id)' : ''}
       ORDER BY trashedAt DESC, id DESC LIMIT $rowCount`,
      { ownerId, rowCount: query.limit + 1, ...cursor },
    );
    const page = createPage(rows, query.limit, ({ trashedAt, id }) => ({ trashedAt, id }));
    const clockJumpedAt = await this.retention.getClockJumpTime();
    return { ...page, items: page.items.map(row => serializeTrashItem(row, clockJumpedAt)) };
  }

  trashItems(ownerId: string, fileItemIds: string[]): Promise<void> {
    return this.changeTrash(ownerId, async transaction => {
      await this.treeRepository.getItems(ownerId, fileItemIds, 'active', transaction);
      await this.context.database.executeStatement(
        `UPDATE file_items SET trashRootId = id, trashedAt = $trashedAt
         WHERE id IN (SELECT value FROM json_each($fileItemIds))`,
        { fileItemIds, trashedAt: getTimestamp() },
        transaction,
      );
    });
  }

  /** An item returns to its directory, or to the root if that directory cannot take it. */
  restoreItems(ownerId: string, fileItemIds: string[]): Promise<void> {
    const { treeRepository } = this;
    return this.changeTrash(ownerId, async transaction => {
      let items = await treeRepository.getItems(ownerId, fileItemIds, 'trashRoot', transaction);
      let previousCount;
      // One pass can restore the directory to which an item of the next pass returns.
      do {
        previousCount = items.length;
        items = await this.restoreToParents(ownerId, items, transaction);
      } while (items.length < previousCount);
      await treeRepository.attachItems({ ownerId, parentId: null }, items, transaction);
    });
  }

  purgeItems(ownerId: string, fileItemIds: string[]): Promise<void> {
    return this.changeTrash(ownerId, async transaction => {
      await this.treeRepository.getItems(ownerId, fileItemIds, 'trashRoot', transaction);
      await this.context.database.executeStatement(
        'DELETE FROM file_items WHERE id IN (SELECT value FROM json_each($fileItemIds))',
        { fileItemIds },
        transaction,
      );
    });
  }

  emptyTrash(ownerId: string): Promise<void> {
    return this.changeTrash(ownerId, transaction =>
      this.context.database.executeStatement(
        `INSERT OR REPLACE INTO pending_expirations
         SELECT ownerId, trashedAt FROM file_items WHERE ownerId = $ownerId AND trashRootId = id
         ORDER BY trashedAt DESC LIMIT 1`,
        { ownerId },
        transaction,
      ),
    );
  }

  /** Returns the items whose directory is deleted, or is now too deep for them. */
  private async restoreToParents(
    ownerId: string,
    items: TreeItem[],
    transaction: Transaction,
  ): Promise<TreeItem[]> {
    const remainingItems: TreeItem[] = [];
    for (const [parentId, siblings] of groupByParentId(items)) {
      const path = await this.treeRepository.findPath(parentId, transaction);
      const levelCount = await this.treeRepository.countLevels(ownerId, siblings, transaction);
      if (path && path.length + levelCount <= MAX_DIRECTORY_DEPTH) {
        await this.treeRepository.attachItems({ ownerId, parentId }, siblings, transaction);
      } else {
        remainingItems.push(...siblings);
      }
    }
    return remainingItems;
  }

  /** The work on a very large subtree continues after the response. */
  private async changeTrash(
    ownerId: string,
    operation: (transaction: Transaction) => Promise<unknown>,
  ): Promise<void> {
    await this.context.database.runTransaction(operation);
    await this.context.tasks.waitUntilDeadline('update trash', this.completePendingWork(ownerId));
  }

  private async completePendingWork(ownerId: string): Promise<void> {
    await runBatches(this.context, transaction => this.trashQueue.runStep(ownerId, transaction));
    await this.context.events.emit('filesChanged', { userId: ownerId });
    await this.filePurgeService.deletePendingData(ownerId);
  }
}
