import { Mutex } from 'async-mutex';
import type { Sequelize } from 'sequelize';

interface PendingWrite {
  operation(): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Runs write operations one at a time on one connection. Those that arrive during a commit share
 * the next one and its fsync (group commit). Each has a savepoint, so it fails without the others.
 * `sequelize.transaction()` would open a new connection, and parse the schema, for every commit.
 */
export class WriteQueue {
  private readonly mutex = new Mutex();
  private readonly pendingWrites: PendingWrite[] = [];

  constructor(private readonly connection: Sequelize) {}

  /** Resolves once the changes of `operation` are on disk. */
  runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.pendingWrites.push({ operation, resolve, reject });
      if (this.pendingWrites.length === 1) {
        void this.mutex.runExclusive(() => this.commitWrites(this.pendingWrites.splice(0)));
      }
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  /** Never rejects. A write that has already been rejected ignores its second settlement. */
  private async commitWrites(writes: PendingWrite[]): Promise<void> {
    try {
      await this.connection.query('BEGIN IMMEDIATE');
      const results: unknown[] = [];
      for (const write of writes) {
        results.push(await (writes.length === 1 ? write.operation() : this.runInSavepoint(write)));
      }
      await this.connection.query('COMMIT');
      writes.forEach((write, index) => write.resolve(results[index]));
    } catch (error) {
      // This fails if SQLite has already rolled back, as it may after a full disk or an I/O error.
      await this.connection.query('ROLLBACK').catch(() => undefined);
      writes.forEach(write => write.reject(error));
    }
  }

  /** Rejects only if the whole transaction is lost, which also removes the savepoint. */
  private async runInSavepoint(write: PendingWrite): Promise<unknown> {
    let result: unknown;
    await this.connection.query('SAVEPOINT operation');
    try {
      result = await write.operation();
    } catch (error) {
      await this.connection.query('ROLLBACK TO operation').catch(() => Promise.reject(error));
      write.reject(error);
    }
    await this.connection.query('RELEASE operation');
    return result;
  }
}
