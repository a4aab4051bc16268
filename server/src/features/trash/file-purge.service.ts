import fs from 'node:fs/promises';
import path from 'node:path';
import type { ServerContext } from '../../server-context';
import { syncPath } from '../../storage/durable-file';
import { statIfExists } from '../../storage/file-system';
import { runBatches } from './run-batches';
import type { TrashQueue } from './trash-queue';

const DELETIONS_PER_BATCH = 1_000;

/**
 * Removes files from the disk. Deleting a row adds its id to `pending_deletions` in the same
 * transaction, so a crash leaves neither a row without data nor data that nothing will remove.
 */
export class FilePurgeService {
  constructor(
    private readonly context: ServerContext,
    private readonly trashQueue: TrashQueue,
  ) {}

  /** Deletes every file item of the user, with its data. Throws at shutdown; safe to repeat. */
  async purgeUserFiles(userId: string): Promise<void> {
    await runBatches(this.context, transaction =>
      this.trashQueue.deleteOwnerRows(userId, transaction),
    );
    await this.deletePendingData(userId);
  }

  async deletePendingData(ownerId: string): Promise<void> {
    const { database } = this.context;
    for (;;) {
      const rows = await database.selectRows<{ fileItemId: string }>(
        'SELECT fileItemId FROM pending_deletions WHERE ownerId = $ownerId LIMIT $rowCount',
        { ownerId, rowCount: DELETIONS_PER_BATCH },
      );
      if (rows.length === 0) {
        return;
      }
      const fileItemIds = rows.map(row => row.fileItemId);
      await this.deleteData(fileItemIds);
      await database.commitStatement(
        `DELETE FROM pending_deletions
         WHERE ownerId = $ownerId AND fileItemId IN (SELECT value FROM json_each($fileItemIds))`,
        { ownerId, fileItemIds },
      );
    }
  }

  /** One call at a time, because database queries share the thread pool with the file system. */
  private async deleteData(fileItemIds: string[]): Promise<void> {
    const { dataDirectory, tasks } = this.context;
    const changedDirectories = new Set<string>();
    for (const id of fileItemIds) {
      tasks.shutdownSignal.throwIfAborted();
      const originalPath = dataDirectory.getOriginalPath(id);
      await fs.rm(originalPath, { force: true });
      await fs.rm(dataDirectory.getThumbnailPath(id), { force: true });
      await fs.rm(dataDirectory.getRenditionDirectory(id), { force: true, recursive: true });
      changedDirectories.add(path.dirname(originalPath));
    }
    // unlink() is durable only after fsync of the parent directory.
    for (const directory of changedDirectories) {
      if (await statIfExists(directory)) {
        await syncPath(directory);
      }
    }
  }
}
