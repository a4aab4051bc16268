import type { FileItem, HashCheckResult } from '@homestow/contract';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../../../data/api-client';
import { StoredValue } from '../../../data/stored-value';
import type { AppAdapters } from '../../../domain/adapters/app-adapters';
import type { BackupRecord } from '../../../domain/backup-record';
import { getFailureReason, type FailureReason } from '../../../domain/errors';
import { formatTimeWithOffset } from '../../../domain/local-time';
import type { UploadEngine } from '../upload-engine';

const SCAN_PAGE_SIZE = 200;
const PAUSE_REASONS: FailureReason[] = ['unreachable', 'quota_exceeded', 'disk_full'];

interface BackupSettings {
  enabled: boolean;
  lastRunAt: string | null;
}

export interface BackupState {
  settings: BackupSettings;
  isRunning: boolean;
  pauseReason: FailureReason | 'permission_denied' | 'waiting_for_wifi' | null;
  queuedCount: number;
  failedCount: number;
}

/** Copies the phone's photo library to the drive. It does not depend on React. */
export class BackupEngine {
  readonly store = createStore<BackupState>(() => ({
    settings: { enabled: false, lastRunAt: null },
    isRunning: false,
    pauseReason: null,
    queuedCount: 0,
    failedCount: 0,
  }));
  private readonly storedSettings: StoredValue<BackupSettings>;
  private readonly runMutex = new Mutex();
  private readonly abortController = new AbortController();

  constructor(
    private readonly accountKey: string,
    private readonly adapters: AppAdapters,
    private readonly apiClient: ApiClient,
    private readonly uploadEngine: UploadEngine,
  ) {
    this.storedSettings = new StoredValue(adapters.settingsStorage, `${accountKey}/backupSettings`);
  }

  async start(): Promise<void> {
    const settings = await this.storedSettings.read();
    if (settings) {
      this.store.setState({ settings });
    }
    if (settings?.enabled) {
      void this.runBackup();
    }
  }

  async stop(): Promise<void> {
    this.abortController.abort();
    await this.runMutex.waitForUnlock();
  }

  async setEnabled(enabled: boolean): Promise<void> {
    await this.updateSettings({ enabled });
    if (enabled) {
      await this.runManualBackup();
    }
  }

  async runManualBackup(): Promise<void> {
    await this.adapters.photoLibrary.requestPermission();
    await this.runBackup();
  }

  private runBackup(): Promise<void> {
    return this.runMutex.runExclusive(async () => {
      this.store.setState({ isRunning: true, pauseReason: null });
      const pauseReason = await this.scanAndUpload().catch(getFailureReason);
      this.store.setState({ isRunning: false, pauseReason });
    });
  }

  private async scanAndUpload(): Promise<BackupState['pauseReason']> {
    const { backupRecordStore, networkMonitor, phoneInfo, photoLibrary } = this.adapters;
    if ((await photoLibrary.getPermission()) === 'denied') {
      return 'permission_denied';
    }
    await this.queueNewAssets();
    let directory: FileItem | undefined;
    for (const record of backupRecordStore.listRecords(this.accountKey, 'queued', Infinity)) {
      if ((await networkMonitor.getNetworkType()) !== 'wifi') {
        return 'waiting_for_wifi';
      }
      directory ??= await this.apiClient.post<FileItem>('/backup/directory', {
        name: phoneInfo.model,
      });
      this.saveRecords([await this.processRecord(record, directory.id)]);
    }
    if (this.store.getState().failedCount === 0) {
      await this.updateSettings({ lastRunAt: new Date().toISOString() });
    }
    return null;
  }

  private async queueNewAssets(): Promise<void> {
    const { backupRecordStore, photoLibrary } = this.adapters;
    let cursor: string | null = null;
    do {
      const page = await photoLibrary.listAssets(cursor, SCAN_PAGE_SIZE);
      const records = backupRecordStore.findRecords(
        this.accountKey,
        page.items.map(asset => asset.id),
      );
      const storedIds = new Set(
        records.filter(record => record.fileItemId).map(record => record.localAssetId),
      );
      this.saveRecords(
        page.items
          .filter(asset => !storedIds.has(asset.id))
          .map(({ id, ...asset }) => ({
            ...asset,
            localAssetId: id,
            contentHash: null,
            fileItemId: null,
            status: 'queued',
            attempts: 0,
            error: null,
          })),
      );
      cursor = page.nextCursor;
    } while (cursor);
  }

  private async processRecord(record: BackupRecord, parentId: string): Promise<BackupRecord> {
    try {
      return await this.uploadRecord(record, parentId);
    } catch (error) {
      if (this.abortController.signal.aborted || PAUSE_REASONS.includes(getFailureReason(error))) {
        throw error;
      }
      return { ...record, status: 'failed', error: getFailureReason(error) };
    }
  }

  private async uploadRecord(record: BackupRecord, parentId: string): Promise<BackupRecord> {
    const { fileTransfer, photoLibrary } = this.adapters;
    const { fileUri, release } = await photoLibrary.openAsset({
      ...record,
      id: record.localAssetId,
    });
    try {
      const contentHash = await fileTransfer.hashFile(fileUri);
      const { existingFiles } = await this.apiClient.post<HashCheckResult>('/backup/hash-check', {
        contentHashes: [contentHash],
      });
      if (existingFiles[0]) {
        return { ...record, ...existingFiles[0], status: 'skipped' };
      }
      const file = await this.uploadEngine.uploadFile({
        fileUri,
        request: {
          parentId,
          name: record.name,
          sizeBytes: await fileTransfer.getFileSize(fileUri),
          contentHash,
          takenAt: formatTimeWithOffset(record.takenAtMs),
          skipDuplicate: true,
        },
        signal: this.abortController.signal,
        onProgress: () => undefined,
      });
      return { ...record, contentHash, fileItemId: file.id, status: 'done' };
    } finally {
      await release();
    }
  }

  private saveRecords(records: BackupRecord[]): void {
    const { backupRecordStore } = this.adapters;
    backupRecordStore.saveRecords(this.accountKey, records);
    this.store.setState({
      queuedCount: backupRecordStore.countRecords(this.accountKey, 'queued'),
      failedCount: backupRecordStore.countRecords(this.accountKey, 'failed'),
    });
  }

  private async updateSettings(changes: Partial<BackupSettings>): Promise<void> {
    const settings = { ...this.store.getState().settings, ...changes };
    this.store.setState({ settings });
    await this.storedSettings.write(settings);
  }
}
