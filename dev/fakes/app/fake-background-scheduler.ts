import type {
  BackgroundScheduler,
  BackgroundTask,
} from '../../../app/src/domain/adapters/background-scheduler';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  isRefreshEnabled = true;
  private task?: BackgroundTask;

  /** Wakes the app once. Aborting `signal` ends the task's time budget. */
  async runTask(signal = new AbortController().signal): Promise<void> {
    if (this.isRefreshEnabled) {
      await this.task?.(signal);
    }
  }

  registerTask(task: BackgroundTask): void {
    this.task = task;
  }

  async isAvailable(): Promise<boolean> {
    return this.isRefreshEnabled;
  }
}
