import { DAY_MS, MINUTE_MS } from '@homestow/contract';
import type { BackgroundTasks } from '../background-tasks';
import { getTimestamp } from '../database/timestamp';

export const EVERY_MINUTE = '* * * * *';

/** A job that failed transiently is repeated after 1, 4, 16, … minutes, and at least daily. */
export function getRetryTime(previousFailureCount: number): string {
  return getTimestamp(Math.min(MINUTE_MS * 4 ** previousFailureCount, DAY_MS));
}

/** Drains a queue that is stored in the database, as one background task at a time. */
export class JobLoop {
  private isRunning = false;
  private isRunRequested = false;

  /** `runStep` returns false when it finds the queue empty. */
  constructor(
    private readonly tasks: BackgroundTasks,
    private readonly taskName: string,
    private readonly runStep: () => Promise<boolean>,
  ) {}

  requestRun(): void {
    this.isRunRequested = true;
    if (!this.isRunning) {
      this.tasks.startTask(this.taskName, signal => this.drainQueue(signal));
    }
  }

  private async drainQueue(signal: AbortSignal): Promise<void> {
    this.isRunning = true;
    try {
      while (this.isRunRequested && !signal.aborted) {
        this.isRunRequested = false;
        if (await this.runStep()) {
          this.isRunRequested = true;
        }
      }
    } finally {
      this.isRunning = false;
    }
  }
}
