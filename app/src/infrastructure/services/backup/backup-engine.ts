import { createStore } from 'zustand/vanilla';
import { StoredValue } from '../../../data/stored-value';
import { QUEUED_FIELDS, type BackupRecord } from '../../../domain/backup-record';
import {
  INITIAL_BACKUP_STATE,
  type BackupScope,
  type BackupSettings,
  type UploadProgress,
} from '../../../domain/backup-state';
import type { BackupContext, BackupDependencies } from './backup-context';
import { BackupNotifier } from './backup-notifier';
import { BackupQueue } from './backup-queue';
import { BackupRunner } from './backup-runner';
import { BackupTriggers } from './backup-triggers';
import { ForegroundServiceController } from './foreground-service-controller';
import { TargetDirectory } from './target-directory';

/** Copies the phone's photo library to the drive. It does not depend on React. */
export class BackupEngine {
  readonly store = createStore(() => INITIAL_BACKUP_STATE);
  /** Separate from `store`, because it changes several times a second. */
  readonly progressStore = createStore<UploadProgress | null>(() => null);
  readonly notifier: BackupNotifier;
  readonly targetDirectory: TargetDirectory;
  private readonly storedSettings: StoredValue<BackupSettings>;
  private readonly queue: BackupQueue;
  private readonly runner: BackupRunner;
  private readonly triggers: BackupTriggers;
  private readonly foregroundService: ForegroundServiceController;

  constructor(private readonly dependencies: BackupDependencies) {
    const { accountKey, adapters } = dependencies;
    this.storedSettings = new StoredValue(adapters.settingsStorage, `${accountKey}/backupSettings`);
    this.queue = new BackupQueue(accountKey, adapters.backupRecordStore, counts =>
      this.store.setState({ counts }),
    );
    const context: BackupContext = {
      ...dependencies,
      queue: this.queue,
      store: this.store,
      progressStore: this.progressStore,
      updateSettings: changes => this.updateSettings(changes),
      onRecordFailed: record => this.notifier.reportFailure(record),
    };
    this.notifier = new BackupNotifier(context);
    this.targetDirectory = new TargetDirectory(context);
    this.runner = new BackupRunner(context);
    this.triggers = new BackupTriggers(context, this.runner);
    this.foregroundService = new ForegroundServiceController(context);
  }

  async start(): Promise<void> {
    const storedSettings = await this.storedSettings.read();
    this.store.setState({ settings: { ...INITIAL_BACKUP_STATE.settings, ...storedSettings } });
    this.notifier.start();
    this.foregroundService.start();
    this.triggers.start();
  }

  async stop(): Promise<void> {
    this.triggers.stop();
    await this.runner.stop();
    await this.foregroundService.stop();
    await this.notifier.stop();
  }

  /** Turning it off also ends a manual backup. */
  async setEnabled(enabled: boolean): Promise<void> {
    const settingsWrite = this.updateSettings({ enabled });
    if (!enabled) {
      this.store.setState({ isManualRun: false });
      this.runner.restartTransfer();
    }
    await Promise.all([settingsWrite, enabled && this.requestPermissionsAndScan()]);
  }

  setWifiOnly(wifiOnly: boolean): Promise<void> {
    const settingsWrite = this.updateSettings({ wifiOnly });
    this.runner.restartTransfer();
    return settingsWrite;
  }

  /** An asset outside the new scope is not uploaded, even if it is queued or in transit. */
  setScope(scope: Partial<BackupScope>): Promise<void> {
    this.runner.rebuildQueue();
    return this.updateSettings(scope);
  }

  /** "Back up now": scans, checks the stored hashes, and retries everything that failed. */
  async runManualBackup(): Promise<void> {
    this.store.setState({ isManualRun: true });
    this.requeueRecords(this.listFailedRecords());
    await Promise.all([this.updateSettings({ verifiedAtMs: 0 }), this.requestPermissionsAndScan()]);
  }

  /** Scans afterwards, which stores the user's answer. */
  async requestPhotoPermission(): Promise<void> {
    const { photoLibrary } = this.dependencies.adapters;
    try {
      // With limited access, Android answers every request by opening its photo picker.
      if ((await photoLibrary.getPermission()) === 'denied') {
        await photoLibrary.requestPermission();
      }
    } finally {
      this.runner.requestScan();
    }
  }

  /** Backs up the newest assets, and part of the backlog, until `signal` aborts. */
  runBackgroundBackup(signal: AbortSignal): Promise<void> {
    return this.runner.runInBackground(signal);
  }

  /** Keeps the counts current while backup is off, until the returned function is called. */
  observeLibrary(): () => void {
    this.runner.setObserved(true);
    return () => this.runner.setObserved(false);
  }

  /** Includes the records that wait for a retry. */
  listFailedRecords(): BackupRecord[] {
    return [...this.queue.iterateRecords('failed', 'retrying')];
  }

  retryRecords(records: BackupRecord[]): void {
    this.requeueRecords(records);
    this.runner.requestManualTransfer();
  }

  /** Uploads the assets whose files the user deleted from the drive. */
  backUpDeletedAssets(): void {
    const records = [...this.queue.iterateRecords('deleted')];
    this.queue.updateRecords(
      records.map(record => ({ ...record, ...QUEUED_FIELDS, ignoresTombstone: true })),
    );
    this.runner.requestManualTransfer();
  }

  /** A record that has used its retries gets one more attempt. */
  private requeueRecords(records: BackupRecord[]): void {
    this.queue.updateRecords(
      records.map(record => ({ ...record, status: 'queued', error: null, retryAtMs: 0 })),
    );
  }

  private async requestPermissionsAndScan(): Promise<void> {
    this.runner.invalidateScan();
    await this.requestPhotoPermission();
    await this.dependencies.adapters.localNotifier.requestPermission();
  }

  private async updateSettings(changes: Partial<BackupSettings>): Promise<void> {
    const settings = { ...this.store.getState().settings, ...changes };
    this.store.setState({ settings });
    await this.storedSettings.write(settings);
  }
}
