import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@homestow/contract';
import { isBackupActive, type BackupState } from '../../../domain/backup-state';
import type { BackupContext } from './backup-context';
import type { BackupRunner } from './backup-runner';

/** iOS reports a library change several times for one photo. */
const LIBRARY_CHANGE_DELAY_MS = 500;
/** Bounds the request rate when the drive answers a probe but every request fails. */
const RECONNECT_DELAY_MS = SECOND_MS;
/** Nothing reports that space has been freed, on the drive or on the phone. */
const PAUSED_INTERVAL_MS = 5 * MINUTE_MS;
const IDLE_INTERVAL_MS = HOUR_MS;

type TimerName = 'libraryChange' | 'reconnect' | 'nextRun';

/** Starts the runner on launch, foreground, library change, network change and retry times. */
export class BackupTriggers {
  private readonly timers = new Map<TimerName, ReturnType<typeof setTimeout>>();
  private readonly unsubscribeFunctions: (() => void)[] = [];
  private isSubscribedToLibrary = false;

  constructor(
    private readonly context: BackupContext,
    private readonly runner: BackupRunner,
  ) {}

  start(): void {
    const { adapters, connection, store } = this.context;
    this.unsubscribeFunctions.push(
      adapters.appLifecycle.subscribe(() => this.scanInForeground()),
      adapters.networkMonitor.subscribe(() => this.runner.restartTransfer()),
      connection.store.subscribe(() => this.resumeIfReconnected()),
      store.subscribe((state, previousState) => this.handleStateChange(state, previousState)),
    );
    this.scanInForeground();
  }

  stop(): void {
    this.unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
    this.timers.forEach(timer => clearTimeout(timer));
  }

  private scanInForeground(): void {
    if (this.context.adapters.appLifecycle.isForeground()) {
      this.runner.requestScan();
    }
  }

  private resumeIfReconnected(): void {
    const { connection, store } = this.context;
    if (store.getState().pauseReason === 'unreachable' && connection.store.getState().baseUrl) {
      this.setTimer('reconnect', RECONNECT_DELAY_MS, () => this.runner.requestTransfer());
    }
  }

  private handleStateChange(state: BackupState, previousState: BackupState): void {
    // Before the user has answered, observing the library makes iOS ask for permission.
    if (state.permission && state.permission !== 'denied' && !this.isSubscribedToLibrary) {
      this.subscribeToLibrary();
    }
    if (previousState.isTransferring && !state.isTransferring && isBackupActive(state)) {
      this.resumeIfReconnected();
      this.setTimer('nextRun', this.getNextRunDelayMs(state), () => this.scanInForeground());
    }
  }

  private subscribeToLibrary(): void {
    this.isSubscribedToLibrary = true;
    this.unsubscribeFunctions.push(
      this.context.adapters.photoLibrary.subscribe(() => {
        this.runner.invalidateScan();
        if (!this.timers.has('libraryChange')) {
          this.setTimer('libraryChange', LIBRARY_CHANGE_DELAY_MS, () => this.scanInForeground());
        }
      }),
    );
  }

  private getNextRunDelayMs({ pauseReason, scanStatus }: BackupState): number {
    if (pauseReason || scanStatus !== 'current') {
      return PAUSED_INTERVAL_MS;
    }
    let delayMs = IDLE_INTERVAL_MS;
    for (const { retryAtMs } of this.context.queue.iterateRecords('retrying')) {
      delayMs = Math.min(delayMs, retryAtMs - Date.now());
    }
    return Math.max(delayMs, 0);
  }

  private setTimer(name: TimerName, delayMs: number, callback: () => void): void {
    clearTimeout(this.timers.get(name));
    const timer = setTimeout(() => {
      this.timers.delete(name);
      callback();
    }, delayMs);
    this.timers.set(name, timer);
  }
}
