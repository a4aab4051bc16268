import { setMaxListeners } from 'node:events';
import { SECOND_MS } from '@homestow/contract';
import type { Logger } from '@homestow/runtime';
import { Cron } from 'croner';

type Task = (signal: AbortSignal) => Promise<unknown>;

/** Half of the app's timeout for a call. */
const RESPONSE_DEADLINE_MS = 5 * SECOND_MS;

/** Runs work that outlives a request, logs its failures, and lets shutdown wait for it. */
export class BackgroundTasks {
  private readonly abortController = new AbortController();
  private readonly runningTasks = new Set<Promise<unknown>>();
  private readonly schedules: Cron[] = [];
  readonly shutdownSignal = this.abortController.signal;

  constructor(private readonly logger: Logger) {
    setMaxListeners(Infinity, this.shutdownSignal);
  }

  /** Starts `task` now. Its signal aborts at shutdown; a long task checks it between steps. */
  startTask(taskName: string, task: Task): void {
    void this.runTask(taskName, task);
  }

  /** Runs `task` by `cronPattern`, in the drive's time zone. Runs of one task never overlap. */
  scheduleTask(taskName: string, cronPattern: string, task: Task): void {
    this.schedules.push(
      new Cron(cronPattern, { protect: true }, () => this.runTask(taskName, task)),
    );
  }

  /**
   * Waits for `operation` for as long as a request can. Returns undefined at the deadline; the
   * operation then continues as a background task, and the route answers 202.
   */
  async waitUntilDeadline<Result>(
    taskName: string,
    operation: Promise<Result>,
  ): Promise<Result | undefined> {
    let timer: NodeJS.Timeout | undefined;
    const deadline = new Promise<undefined>(resolve => {
      timer = setTimeout(() => {
        this.startTask(taskName, () => operation);
        resolve(undefined);
      }, RESPONSE_DEADLINE_MS);
    });
    try {
      return await Promise.race([operation, deadline]);
    } finally {
      clearTimeout(timer);
    }
  }

  async stop(): Promise<void> {
    this.schedules.forEach(schedule => schedule.stop());
    this.abortController.abort();
    await Promise.all(this.runningTasks);
  }

  private async runTask(taskName: string, task: Task): Promise<void> {
    const signal = this.shutdownSignal;
    if (signal.aborted) {
      return;
    }
    const completion = task(signal).catch((error: unknown) => {
      if (!signal.aborted) {
        this.logger.error({ taskName, error }, 'background task failed');
      }
    });
    this.runningTasks.add(completion);
    await completion;
    this.runningTasks.delete(completion);
  }
}
