import { LOCKOUT_DURATION_MS, MINUTE_MS } from '@homestow/contract';
import { Mutex } from 'async-mutex';
import type { Database } from '../../database/database';
import { getTimestamp } from '../../database/timestamp';
import type { Transaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';

const MAX_FAILED_ATTEMPTS = 5;
const FAILURE_WINDOW_MS = 15 * MINUTE_MS;

/** Limits password guesses for each username, whether or not that user exists. */
export class LockoutService {
  private readonly attemptMutex = new Mutex();

  constructor(private readonly database: Database) {}

  /**
   * Runs `attempt` unless `username` is locked, and counts a null result as a failure. Attempts run
   * one at a time: each sees all earlier failures, and Argon2 occupies one thread at most.
   */
  runAttempt<Result>(
    username: string,
    attempt: () => Promise<Result | null>,
  ): Promise<Result | null> {
    return this.attemptMutex.runExclusive(async () => {
      await this.assertNotLocked(username);
      const result = await attempt();
      if (result === null) {
        await this.recordFailure(username);
      }
      return result;
    });
  }

  /** Ignores failures that were recorded while the clock ran far ahead. */
  async assertNotLocked(username: string): Promise<void> {
    const failures = await this.database.selectRows<{ failedAt: string }>(
      `SELECT failedAt FROM sign_in_failures WHERE username = $username AND failedAt < $latestTime
       ORDER BY failedAt DESC LIMIT ${MAX_FAILED_ATTEMPTS}`,
      { username, latestTime: getTimestamp(FAILURE_WINDOW_MS) },
    );
    const failureTimesMs = failures.map(failure => Date.parse(failure.failedAt));
    const lastFailureMs = Math.max(...failureTimesMs);
    const isLocked =
      failures.length === MAX_FAILED_ATTEMPTS &&
      lastFailureMs - Math.min(...failureTimesMs) < FAILURE_WINDOW_MS &&
      lastFailureMs + LOCKOUT_DURATION_MS > Date.now();
    if (isLocked) {
      const retryAt = new Date(lastFailureMs + LOCKOUT_DURATION_MS).toISOString();
      throw new ApiError(
        'account_locked',
        `username has ${MAX_FAILED_ATTEMPTS} failed attempts and is locked until ${retryAt}`,
        { retryAt },
      );
    }
  }

  async clearFailures(username: string, transaction: Transaction): Promise<void> {
    await this.database.executeStatement(
      'DELETE FROM sign_in_failures WHERE username = $username',
      { username },
      transaction,
    );
  }

  /** Also deletes the failures that are too old to be part of any lockout. */
  private recordFailure(username: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      await this.database.executeStatement(
        'DELETE FROM sign_in_failures WHERE failedAt < $cutoff',
        { cutoff: getTimestamp(-FAILURE_WINDOW_MS - LOCKOUT_DURATION_MS) },
        transaction,
      );
      await this.database.executeStatement(
        'INSERT INTO sign_in_failures (username, failedAt) VALUES ($username, $failedAt)',
        { username, failedAt: getTimestamp() },
        transaction,
      );
    });
  }
}
