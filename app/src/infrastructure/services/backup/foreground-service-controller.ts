import { SECOND_MS } from '@homestow/contract';
import { Mutex } from 'async-mutex';
import type { ProgressNotification } from '../../../domain/adapters/foreground-service';
import type { BackupContext } from './backup-context';

/** Fewer photos than this are uploaded before Android freezes a process in the background. */
const LONG_BACKUP_ASSET_COUNT = 5;
/** Android drops notification updates that arrive more often than a few times a second. */
const UPDATE_INTERVAL_MS = SECOND_MS;

/** Holds the foreground service, with its progress notification, while a long backup uploads. */
export class ForegroundServiceController {
  /** Keeps the native calls in order. */
  private readonly mutex = new Mutex();
  private readonly unsubscribeFunctions: (() => void)[] = [];
  /** The longest queue since the service started; 0 while it is not running. */
  private totalCount = 0;
  private updatedAtMs = 0;

  constructor(private readonly context: BackupContext) {}

  start(): void {
    const { progressStore, store } = this.context;
    this.unsubscribeFunctions.push(
      progressStore.subscribe(progress => progress && this.handleProgress(progress.record.isVideo)),
      store.subscribe(state => !state.isTransferring && this.stopService()),
    );
  }

  async stop(): Promise<void> {
    this.unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
    this.stopService();
    await this.mutex.waitForUnlock();
  }

  private handleProgress(isVideo: boolean): void {
    const { appLifecycle, foregroundService } = this.context.adapters;
    const remainingCount = Math.max(this.context.store.getState().counts.queued, 1);
    if (this.totalCount === 0) {
      if ((isVideo || remainingCount >= LONG_BACKUP_ASSET_COUNT) && appLifecycle.isForeground()) {
        const notification = this.advanceNotification(remainingCount);
        this.callService(() => foregroundService.start(notification));
      }
    } else if (Date.now() - this.updatedAtMs >= UPDATE_INTERVAL_MS) {
      const notification = this.advanceNotification(remainingCount);
      this.callService(() => foregroundService.update(notification));
    }
  }

  private stopService(): void {
    if (this.totalCount > 0) {
      this.totalCount = 0;
      this.callService(() => this.context.adapters.foregroundService.stop());
    }
  }

  private advanceNotification(remainingCount: number): ProgressNotification {
    const { translate } = this.context.adapters;
    this.totalCount = Math.max(this.totalCount, remainingCount);
    this.updatedAtMs = Date.now();
    return {
      channelName: translate('backup.progressNotification.channelName'),
      title: translate('backup.progressNotification.title'),
      body: translate('backup.progressNotification.body', { count: remainingCount }),
      completedCount: this.totalCount - remainingCount,
      totalCount: this.totalCount,
    };
  }

  /** If Android refuses the service, the backup continues for as long as the app stays open. */
  private callService(operation: () => Promise<void>): void {
    this.mutex.runExclusive(operation).catch(() => undefined);
  }
}
