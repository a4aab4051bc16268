import type { Database } from '../../database/database';
import { getTimestamp } from '../../database/timestamp';
import type { Transaction } from '../../database/transaction';
import { getRetryTime } from '../../media/job-loop';

export interface TranscodeJobRow {
  fileItemId: string;
  /** `skipped`: the original needs no rendition, or is undecodable. A finished job has no row. */
  status: 'pending' | 'skipped';
  /** Higher values run first. */
  priority: number;
  /** 1: the rendition is made even if the original plays everywhere. */
  isRequired: 0 | 1;
  failureCount: number;
}

export class TranscodeJobRepository {
  constructor(private readonly database: Database) {}

  findJob(fileItemId: string): Promise<TranscodeJobRow | undefined> {
    return this.database.selectRow('SELECT * FROM transcode_jobs WHERE fileItemId = $fileItemId', {
      fileItemId,
    });
  }

  /** The job of a file in Trash waits until the file is restored or purged. */
  findNextJob(): Promise<TranscodeJobRow | undefined> {
    return this.database.selectRow(
      `SELECT * FROM transcode_jobs WHERE status = 'pending' AND (retryAt IS NULL OR retryAt <= $now)
       AND EXISTS (
         SELECT 1 FROM file_items WHERE id = fileItemId AND trashedAt IS NULL AND corruptedAt IS NULL
       ) ORDER BY priority DESC, sequence LIMIT 1`,
      { now: getTimestamp() },
    );
  }

  /** Ignores the ids of files that are not videos. An existing job keeps the higher priority. */
  async insertJobs(
    fileItemIds: readonly string[],
    priority: number,
    transaction: Transaction,
  ): Promise<void> {
    await this.database.executeStatement(
      `INSERT INTO transcode_jobs (fileItemId, status, priority)
       SELECT value, 'pending', $priority FROM json_each($fileItemIds)
       WHERE (SELECT category FROM file_items WHERE file_items.id = value) = 'video'
       ON CONFLICT (fileItemId) DO UPDATE SET priority = MAX(priority, excluded.priority)`,
      { fileItemIds, priority },
      transaction,
    );
  }

  /** Also repeats a job that was skipped. */
  async requireJob({ fileItemId }: TranscodeJobRow): Promise<void> {
    await this.database.commitStatement(
      `UPDATE transcode_jobs SET isRequired = 1, status = 'pending' WHERE fileItemId = $fileItemId`,
      { fileItemId },
    );
  }

  async deleteJob({ fileItemId }: TranscodeJobRow): Promise<void> {
    await this.database.commitStatement(
      'DELETE FROM transcode_jobs WHERE fileItemId = $fileItemId',
      { fileItemId },
    );
  }

  /** A job that became required while it ran stays pending. */
  async skipJob({ fileItemId, isRequired }: TranscodeJobRow): Promise<void> {
    await this.database.commitStatement(
      `UPDATE transcode_jobs SET status = 'skipped'
       WHERE fileItemId = $fileItemId AND isRequired = $isRequired`,
      { fileItemId, isRequired },
    );
  }

  async deferJob({ fileItemId, failureCount }: TranscodeJobRow): Promise<void> {
    await this.database.commitStatement(
      `UPDATE transcode_jobs SET failureCount = failureCount + 1, retryAt = $retryAt
       WHERE fileItemId = $fileItemId`,
      { fileItemId, retryAt: getRetryTime(failureCount) },
    );
  }
}
