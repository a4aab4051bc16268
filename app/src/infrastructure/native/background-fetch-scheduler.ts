import { SECOND_MS } from '@homestow/contract';
import BackgroundFetch from 'react-native-background-fetch';
import type {
  BackgroundScheduler,
  BackgroundTask,
} from '../../domain/adapters/background-scheduler';
import { acquireBackgroundTimers } from './background-timers';

const FETCH_INTERVAL_MINUTES = 15;
/** Both systems allow about 30 seconds. */
const ABORT_DELAY_MS = 22 * SECOND_MS;
const FINISH_DELAY_MS = 26 * SECOND_MS;

export class BackgroundFetchScheduler implements BackgroundScheduler {
  /** The function that aborts each running task and clears its timers, by task id. */
  private readonly cleanupFunctions = new Map<string, () => void>();

  registerTask(task: BackgroundTask): void {
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? this.finishTask(taskId) : this.runTask(taskId, task),
    );
    const configuration = {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    };
    // `configure` rejects while Background App Refresh is off, which `isAvailable` reports.
    BackgroundFetch.configure(
      configuration,
      taskId => this.runTask(taskId, task),
      taskId => this.finishTask(taskId),
    ).catch(() => undefined);
  }

  async isAvailable(): Promise<boolean> {
    return (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE;
  }

  private async runTask(taskId: string, task: BackgroundTask): Promise<void> {
    // A fetch that starts while the previous one is running replaces it.
    this.cleanupFunctions.get(taskId)?.();
    const releaseTimers = acquireBackgroundTimers();
    const abortController = new AbortController();
    const abortTimer = setTimeout(() => abortController.abort(), ABORT_DELAY_MS);
    const finishTimer = setTimeout(() => this.finishTask(taskId), FINISH_DELAY_MS);
    const cleanUp = (): void => {
      clearTimeout(abortTimer);
      clearTimeout(finishTimer);
      abortController.abort();
      releaseTimers();
    };
    this.cleanupFunctions.set(taskId, cleanUp);
    // The next fetch repeats the work of a task that failed or was aborted.
    await task(abortController.signal).catch(() => undefined);
    // Every fetch has the same id, so a task that ends late must not finish its successor.
    if (this.cleanupFunctions.get(taskId) === cleanUp) {
      this.finishTask(taskId);
    }
  }

  private finishTask(taskId: string): void {
    this.cleanupFunctions.get(taskId)?.();
    this.cleanupFunctions.delete(taskId);
    BackgroundFetch.finish(taskId);
  }
}
