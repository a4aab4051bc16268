/** Runs one operation at a time. All requests that arrive during a run cause one more run. */
export class CoalescingTask {
  private runningLoop: Promise<void> | null = null;
  private abortController = new AbortController();
  private isRequested = false;

  /** `operation` must not reject. */
  constructor(
    private readonly operation: (signal: AbortSignal) => Promise<void>,
    private readonly onRunningChange?: (isRunning: boolean) => void,
  ) {}

  request(): void {
    this.isRequested = true;
    if (!this.runningLoop) {
      this.runningLoop = Promise.resolve().then(() => this.runWhileRequested());
      this.onRunningChange?.(true);
    }
  }

  /** Aborts the current run and discards the requested one. */
  abort(): void {
    this.isRequested = false;
    this.abortController.abort();
  }

  async waitUntilIdle(): Promise<void> {
    await this.runningLoop;
  }

  private async runWhileRequested(): Promise<void> {
    try {
      while (this.isRequested) {
        this.isRequested = false;
        this.abortController = new AbortController();
        await this.operation(this.abortController.signal);
      }
    } finally {
      this.runningLoop = null;
      this.onRunningChange?.(false);
    }
  }
}
