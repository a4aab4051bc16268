import { countPending, isBackupActive } from '../../../domain/backup-state';
import { reportUnexpectedError } from '../../../domain/crash-report';
import type { BackupContext } from './backup-context';
import { CoalescingTask } from './coalescing-task';
import { LibraryScanner } from './library-scanner';
import { TransferRun } from './transfer-run';

/** Runs one scan and one transfer at a time, side by side. */
export class BackupRunner {
  private readonly scanner: LibraryScanner;
  private readonly transferTask: CoalescingTask;
  /** The signal of the background task that is running. */
  private backgroundSignal: AbortSignal | null = null;
  private isObserved = false;
  private isStopped = false;

  constructor(private readonly context: BackupContext) {
    this.scanner = new LibraryScanner(context, () => this.requestTransfer());
    this.transferTask = new CoalescingTask(
      signal =>
        this.runTransfer(signal).catch(error => {
          reportUnexpectedError(context.adapters.crashReporter, error);
          context.store.setState({ pauseReason: 'unexpected' });
        }),
      isTransferring => context.store.setState({ isTransferring }),
    );
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.scanner.task.abort();
    this.transferTask.abort();
    await Promise.all([this.scanner.task.waitUntilIdle(), this.transferTask.waitUntilIdle()]);
  }

  setObserved(isObserved: boolean): void {
    const state = this.context.store.getState();
    this.isObserved = isObserved;
    if (isObserved && !isBackupActive(state) && state.scanStatus !== 'current') {
      this.requestScan();
    } else if (isObserved && state.pauseReason) {
      this.requestTransfer();
    }
  }

  invalidateScan(): void {
    this.scanner.invalidateScan();
  }

  /** The scan requests a transfer as soon as it finds work, and again when it ends. */
  requestScan(): void {
    this.scanner.invalidateScan();
    if (this.isStopped) {
      return;
    }
    if (this.isObserved || isBackupActive(this.context.store.getState())) {
      this.scanner.task.request();
    } else {
      void this.scanner.checkPermission();
    }
  }

  rebuildQueue(): void {
    this.scanner.task.abort();
    this.transferTask.abort();
    this.requestScan();
    this.context.queue.clear();
  }

  /** In the background, a transfer starts only within a background task. */
  requestTransfer(): void {
    const { adapters, store } = this.context;
    const mayRun =
      adapters.appLifecycle.isForeground() ||
      store.getState().isTransferring ||
      this.backgroundSignal?.aborted === false;
    if (mayRun && !this.isStopped) {
      this.transferTask.request();
    }
  }

  requestManualTransfer(): void {
    this.context.store.setState({ isManualRun: true });
    this.requestTransfer();
  }

  /** Stops the file in transit at once. The next run resumes it from its offset, if it may. */
  restartTransfer(): void {
    this.transferTask.abort();
    this.requestTransfer();
  }

  async runInBackground(signal: AbortSignal): Promise<void> {
    const { adapters, store } = this.context;
    const { isTransferring: wasTransferring, settings } = store.getState();
    if (!settings.enabled) {
      return;
    }
    // A transfer that began earlier runs in the foreground service, which has no deadline.
    const abortTransfer = (): void => {
      if (!wasTransferring && !adapters.appLifecycle.isForeground()) {
        this.transferTask.abort();
      }
    };
    this.backgroundSignal = signal;
    signal.addEventListener('abort', abortTransfer);
    try {
      await this.scanner.scanNewestAssets(signal);
      await this.transferBacklog(signal);
      // Before the first success, a complete scan may never have listed the older assets.
      if (settings.lastRunAt) {
        await this.finishRun();
      }
    } finally {
      await this.transferTask.waitUntilIdle();
      signal.removeEventListener('abort', abortTransfer);
      this.backgroundSignal = null;
    }
  }

  private async transferBacklog(signal: AbortSignal): Promise<void> {
    const { queue, store } = this.context;
    do {
      this.requestTransfer();
      await this.transferTask.waitUntilIdle();
    } while (queue.loadUnfinishedRecords() > 0 && !signal.aborted && !store.getState().pauseReason);
  }

  private async runTransfer(signal: AbortSignal): Promise<void> {
    const { progressStore, store } = this.context;
    if (!isBackupActive(store.getState()) || store.getState().permission === 'denied') {
      store.setState({ pauseReason: null });
      return;
    }
    const isAfterScan = store.getState().scanStatus === 'current';
    const pauseReason = await new TransferRun(this.context, signal).execute();
    progressStore.setState(null);
    if (signal.aborted) {
      return;
    }
    store.setState({ pauseReason });
    if (isAfterScan && store.getState().scanStatus === 'current') {
      await this.finishRun();
    }
  }

  private async finishRun(): Promise<void> {
    const { store, updateSettings } = this.context;
    const { counts, pauseReason, permission } = store.getState();
    if (countPending(counts) > 0 || pauseReason || permission === 'denied') {
      return;
    }
    store.setState({ isManualRun: false });
    if (counts.failed === 0) {
      await updateSettings({ lastRunAt: new Date().toISOString() });
    }
  }
}
