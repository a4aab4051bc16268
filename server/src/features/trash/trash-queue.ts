import type { BindParameters, Database } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import type { FileTreeRepository } from '../files/file-tree.repository';
import type { NamedItem } from '../files/name-allocator';
import { BATCH_ROW_COUNT } from './run-batches';

interface Propagation {
  directoryId: string;
  ownerId: string;
  trashRootId: string | null;
  trashedAt: string | null;
}

/**
 * The durable work that follows a change to Trash. A request changes only the items that it names,
 * the trash roots. Triggers queue their subtrees in the same transaction, and each step here reads
 * the current rows, so a crash or another request between two steps does no harm.
 */
export class TrashQueue {
  constructor(
    private readonly database: Database,
    private readonly treeRepository: FileTreeRepository,
  ) {}

  async listOwnersWithPendingWork(): Promise<string[]> {
    const rows = await this.database.selectRows<{ ownerId: string }>(
      `SELECT ownerId FROM pending_propagations UNION SELECT ownerId FROM pending_expirations
       UNION SELECT ownerId FROM pending_purges UNION SELECT ownerId FROM pending_deletions`,
    );
    return rows.map(row => row.ownerId);
  }

  /**
   * A `BatchStep`. Propagation comes first: until it ends, a restored item can still carry the
   * `trashRootId` by which a purge selects its rows.
   */
  async runStep(ownerId: string, transaction: Transaction): Promise<number | null> {
    return (
      (await this.runJob<Propagation>('pending_propagations', ownerId, transaction, job =>
        this.propagateState(job, transaction),
      )) ??
      (await this.runJob<{ cutoff: string }>('pending_expirations', ownerId, transaction, job =>
        this.deleteRows(
          'ownerId = $ownerId AND trashRootId = id AND trashedAt <= $cutoff',
          { ownerId, cutoff: job.cutoff },
          transaction,
        ),
      )) ??
      (await this.runJob<{ trashRootId: string }>('pending_purges', ownerId, transaction, job =>
        this.deleteRows('trashRootId = $rootId', { rootId: job.trashRootId }, transaction),
      ))
    );
  }

  /** Advances the owner's oldest job in `tableName`, and removes it once a step is not full. */
  private async runJob<Job extends object>(
    tableName: string,
    ownerId: string,
    transaction: Transaction,
    changeRows: (job: Job) => Promise<number>,
  ): Promise<number | null> {
    const job = await this.database.selectRow<Job & { jobId: number }>(
      `SELECT rowid AS jobId, * FROM ${tableName} WHERE ownerId = $ownerId ORDER BY rowid LIMIT 1`,
      { ownerId },
      transaction,
    );
    if (!job) {
      return null;
    }
    const rowCount = await changeRows(job);
    if (rowCount < BATCH_ROW_COUNT) {
      await this.database.executeStatement(
        `DELETE FROM ${tableName} WHERE rowid = $jobId`,
        { jobId: job.jobId },
        transaction,
      );
    }
    return rowCount;
  }

  /** A child that the user deleted separately is a trash root, and keeps its own state. */
  private async propagateState(job: Propagation, transaction: Transaction): Promise<number> {
    const { ownerId, directoryId: parentId, trashRootId, trashedAt } = job;
    const children = await this.database.selectRows<NamedItem>(
      `SELECT id, name FROM file_items
       WHERE $trashRootId IS NOT NULL AND ownerId = $ownerId AND parentId = $parentId
       AND trashedAt IS NULL
       UNION ALL
       SELECT id, name FROM file_items
       WHERE parentId = $parentId AND trashRootId != id AND trashRootId IS NOT $trashRootId
       LIMIT ${BATCH_ROW_COUNT}`,
      { ownerId, parentId, trashRootId },
      transaction,
    );
    if (trashRootId === null) {
      await this.treeRepository.attachItems({ ownerId, parentId }, children, transaction);
    } else {
      await this.database.executeStatement(
        `UPDATE file_items SET trashRootId = $trashRootId, trashedAt = $trashedAt
         WHERE id IN (SELECT value FROM json_each($childIds))`,
        { trashRootId, trashedAt, childIds: children.map(child => child.id) },
        transaction,
      );
    }
    return children.length;
  }

  private deleteRows(
    condition: string,
    parameters: BindParameters,
    transaction: Transaction,
  ): Promise<number> {
    return this.database.executeStatement(
      `DELETE FROM file_items WHERE sequence IN (
         SELECT sequence FROM file_items WHERE ${condition} LIMIT ${BATCH_ROW_COUNT}
       )`,
      parameters,
      transaction,
    );
  }

  /** A `BatchStep` that deletes the owner's rows, in Trash or not. */
  async deleteOwnerRows(ownerId: string, transaction: Transaction): Promise<number | null> {
    return (await this.deleteRows('ownerId = $ownerId', { ownerId }, transaction)) || null;
  }
}
