import { DAY_MS, TRASH_RETENTION_DAYS } from '@homestow/contract';
import type { Database } from '../../database/database';
import { getTimestamp } from '../../database/timestamp';

const RETENTION_MS = TRASH_RETENTION_DAYS * DAY_MS;
/** A longer interval between two checks, in either direction, counts as a jump of the clock. */
const MAX_CHECK_INTERVAL_DAYS = 2 * TRASH_RETENTION_DAYS;

export function getExpiryTime(trashedAt: string, clockJumpedAt: string): string {
  const startedAt = trashedAt > clockJumpedAt ? trashedAt : clockJumpedAt;
  return new Date(Date.parse(startedAt) + RETENTION_MS).toISOString();
}

/**
 * Decides when the items in Trash expire. After a jump of the clock their age is unknown, so the
 * retention period of every item starts again.
 */
export class TrashRetention {
  constructor(private readonly database: Database) {}

  /** Returns an empty string, which precedes every time, if the clock has never jumped. */
  async getClockJumpTime(): Promise<string> {
    const row = await this.database.selectRow<{ jumpedAt: string }>('SELECT * FROM trash_clock');
    return row?.jumpedAt ?? '';
  }

  /** Adds the owners of expired items to `pending_expirations`. */
  queueExpirations(): Promise<void> {
    const { database } = this;
    return database.runTransaction(async transaction => {
      // In this order, a jump between the two readings of the clock purges nothing early.
      const cutoff = getTimestamp(-RETENTION_MS);
      await database.executeStatement(
        `UPDATE trash_clock SET checkedAt = $now,
           jumpedAt = IIF(ABS(julianday($now) - julianday(checkedAt)) > $maxDays, $now, jumpedAt)`,
        { now: getTimestamp(), maxDays: MAX_CHECK_INTERVAL_DAYS },
        transaction,
      );
      await database.executeStatement(
        `INSERT OR IGNORE INTO pending_expirations SELECT id, $cutoff FROM trash_clock, users
         WHERE jumpedAt <= $cutoff AND EXISTS (
           SELECT 1 FROM file_items AS item
           WHERE ownerId = users.id AND trashRootId = item.id AND trashedAt <= $cutoff
         )`,
        { cutoff },
        transaction,
      );
    });
  }
}
