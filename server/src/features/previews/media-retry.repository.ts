import type { Database } from '../../database/database';
import { getTimestamp } from '../../database/timestamp';
import type { Transaction } from '../../database/transaction';
import { getRetryTime } from '../../media/job-loop';

/** Schedules the next attempt for each file whose `mediaStatus` is `deferred`. */
export class MediaRetryRepository {
  constructor(private readonly database: Database) {}

  async scheduleRetry(
    fileItemId: string,
    awaitsFfmpeg: boolean,
    transaction: Transaction,
  ): Promise<void> {
    const failureCount = await this.database.selectNumber(
      'SELECT failureCount FROM media_retries WHERE fileItemId = $fileItemId',
      { fileItemId },
      transaction,
    );
    // The SELECT yields no row for a file that was purged during its job.
    await this.database.executeStatement(
      `INSERT OR REPLACE INTO media_retries
       SELECT id, $failureCount + 1, $retryAt FROM file_items WHERE id = $fileItemId`,
      { fileItemId, failureCount, retryAt: awaitsFfmpeg ? null : getRetryTime(failureCount) },
      transaction,
    );
  }

  async deleteRetries(fileItemIds: string[], transaction: Transaction): Promise<void> {
    await this.database.executeStatement(
      'DELETE FROM media_retries WHERE fileItemId IN (SELECT value FROM json_each($fileItemIds))',
      { fileItemIds },
      transaction,
    );
  }

  /** Makes the files whose retry is due `pending`. Writes nothing if none is due. */
  async requeueDueFiles(isFfmpegInstalled: boolean): Promise<void> {
    const rows = await this.database.selectRows<{ fileItemId: string }>(
      `SELECT fileItemId FROM media_retries
       WHERE retryAt <= $now OR (retryAt IS NULL AND $isFfmpegInstalled)`,
      { now: getTimestamp(), isFfmpegInstalled: Number(isFfmpegInstalled) },
    );
    if (rows.length === 0) {
      return;
    }
    await this.database.commitStatement(
      `UPDATE file_items SET mediaStatus = 'pending'
       WHERE id IN (SELECT value FROM json_each($fileItemIds)) AND mediaStatus = 'deferred'`,
      { fileItemIds: rows.map(row => row.fileItemId) },
    );
  }
}
