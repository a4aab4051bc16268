import { bytesToHex } from '@noble/curves/utils.js';
import { createStore } from 'zustand/vanilla';
import type { DeviceConnection } from '../../data/device-connection';
import { StoredValue } from '../../data/stored-value';
import type { AppAdapters } from '../../domain/adapters/app-adapters';
import { reportUnexpectedError } from '../../domain/crash-report';
import type { PickedFile } from '../../domain/adapters/file-picker';
import { ConnectionError, isApiError } from '../../domain/errors';
import {
  createUploadFailure,
  isRetryableUpload,
  UNREADABLE_FAILURE,
  type UploadEntry,
} from '../../domain/upload-entry';
import type { UploadEngine } from './upload-engine';

/** Consecutive attempts that may break without progress although the drive is reachable. */
const MAX_STALLED_ATTEMPTS = 3;

interface UploadProgress {
  /** The entry that is being sent. */
  entryId: string | null;
  sentBytes: number;
}

/** Sends picked files one at a time. The queue is stored, so it continues after an app restart. */
export class UploadQueue {
  readonly store = createStore<{ entries: UploadEntry[] }>(() => ({ entries: [] }));
  /** Separate from `store`, so that progress renders only the components that show it. */
  readonly progressStore = createStore<UploadProgress>(() => ({ entryId: null, sentBytes: 0 }));
  private readonly storedEntries: StoredValue<UploadEntry[]>;
  private activeUpload?: { entryId: string; controller: AbortController };
  private unsubscribeFromConnection?: () => void;
  private isStopped = false;

  constructor(
    accountKey: string,
    private readonly adapters: AppAdapters,
    private readonly connection: DeviceConnection,
    private readonly uploadEngine: UploadEngine,
  ) {
    this.storedEntries = new StoredValue(adapters.settingsStorage, `${accountKey}/uploads`);
  }

  async start(): Promise<void> {
    const entries = ((await this.storedEntries.read()) ?? []).map((entry): UploadEntry =>
      entry.status === 'copying'
        ? { ...entry, status: 'failed', failure: UNREADABLE_FAILURE }
        : entry,
    );
    this.store.setState({ entries });
    this.unsubscribeFromConnection = this.connection.store.subscribe(() => this.startNextUpload());
    this.startNextUpload();
  }

  /** The stored queue stays as it is. */
  stop(): void {
    this.isStopped = true;
    this.unsubscribeFromConnection?.();
    this.activeUpload?.controller.abort();
  }

  /** Opens the system's picker. Resolves once every picked file is in the stored queue. */
  async pickAndUpload(parentId: string | null): Promise<void> {
    const files = await this.adapters.filePicker.pickFiles();
    if (this.isStopped) {
      // The session ended while the picker was open.
      return;
    }
    const additions = files.map(file => ({ file, entry: this.createEntry(file, parentId) }));
    await this.setEntries([
      ...this.getEntries().filter(entry => entry.status !== 'done'),
      ...additions.map(({ entry }) => entry),
    ]);
    for (const { file, entry } of additions) {
      if (this.findEntry(entry.id)) {
        await this.copyPickedFile(file, entry.id);
      }
    }
  }

  async retryUploads(entries: UploadEntry[]): Promise<void> {
    const entryIds = entries.filter(isRetryableUpload).map(entry => entry.id);
    await this.updateEntries(entryIds, { status: 'queued', failure: undefined });
  }

  /** Cancels the unfinished ones among `entries`, and releases their space on the drive. */
  async removeUploads(entries: UploadEntry[]): Promise<void> {
    await this.removeLocalData(entries);
    for (const { uploadId, status } of entries) {
      if (uploadId && status !== 'done') {
        await this.uploadEngine.cancelUpload(uploadId);
      }
    }
  }

  async removeLocalData(entries = this.getEntries()): Promise<void> {
    const entryIds = new Set(entries.map(entry => entry.id));
    if (this.activeUpload && entryIds.has(this.activeUpload.entryId)) {
      this.activeUpload.controller.abort();
    }
    await this.setEntries(this.getEntries().filter(entry => !entryIds.has(entry.id)));
    for (const entryId of entryIds) {
      await this.adapters.filePicker.removeCopy(entryId);
    }
  }

  private createEntry(file: PickedFile, parentId: string | null): UploadEntry {
    const id = bytesToHex(this.adapters.randomSource.generateBytes(16));
    const { name, mimeType, sizeBytes } = file;
    return { id, name, mimeType, sizeBytes: sizeBytes ?? 0, parentId, status: 'copying' };
  }

  private async copyPickedFile(file: PickedFile, entryId: string): Promise<void> {
    const { filePicker, fileTransfer } = this.adapters;
    try {
      await file.keepCopy(entryId);
      const sizeBytes = await fileTransfer.getFileSize(filePicker.getCopyUri(entryId));
      await this.updateEntries([entryId], { status: 'queued', sizeBytes });
    } catch (error) {
      reportUnexpectedError(this.adapters.crashReporter, error);
      await this.updateEntries([entryId], { status: 'failed', failure: UNREADABLE_FAILURE });
    }
    const wasCancelled = !this.findEntry(entryId);
    if (wasCancelled) {
      await filePicker.removeCopy(entryId);
    }
  }

  private startNextUpload(): void {
    const entry = this.getEntries().find(({ status }) => status === 'queued');
    if (!entry || this.activeUpload || this.isStopped || !this.isConnected()) {
      return;
    }
    const controller = new AbortController();
    this.activeUpload = { entryId: entry.id, controller };
    this.progressStore.setState({ entryId: entry.id, sentBytes: 0 });
    void this.uploadWithRetries(entry.id, controller.signal).finally(() => {
      this.activeUpload = undefined;
      this.startNextUpload();
    });
  }

  /** Leaves the entry queued if the drive becomes unreachable. */
  private async uploadWithRetries(entryId: string, signal: AbortSignal): Promise<void> {
    let maxSentBytes = 0;
    let stalledAttemptCount = 0;
    while (!signal.aborted && this.isConnected()) {
      try {
        return await this.uploadEntry(entryId, signal);
      } catch (error) {
        if (error instanceof ConnectionError) {
          await this.connection.reconnect();
        }
        const { sentBytes } = this.progressStore.getState();
        stalledAttemptCount = sentBytes > maxSentBytes ? 0 : stalledAttemptCount + 1;
        maxSentBytes = Math.max(maxSentBytes, sentBytes);
        const isTransient =
          error instanceof ConnectionError &&
          (stalledAttemptCount < MAX_STALLED_ATTEMPTS || !this.isConnected());
        if (!isTransient && !signal.aborted) {
          reportUnexpectedError(this.adapters.crashReporter, error);
          const failure = createUploadFailure(error);
          return this.updateEntries([entryId], { status: 'failed', failure });
        }
      }
    }
  }

  private async uploadEntry(entryId: string, signal: AbortSignal): Promise<void> {
    const { filePicker, fileTransfer } = this.adapters;
    const entry = this.findEntry(entryId);
    if (!entry) {
      return;
    }
    const { name, mimeType, sizeBytes, parentId } = entry;
    const fileUri = filePicker.getCopyUri(entryId);
    const contentHash = entry.contentHash ?? (await fileTransfer.hashFile(fileUri));
    await this.updateEntries([entryId], { contentHash });
    try {
      await this.uploadEngine.uploadFile({
        fileUri,
        request: { name, mimeType, sizeBytes, parentId, contentHash },
        uploadId: entry.uploadId,
        signal,
        onReserved: uploadId =>
          this.findEntry(entryId)
            ? this.updateEntries([entryId], { uploadId })
            : this.uploadEngine.cancelUpload(uploadId),
        onProgress: sentBytes => this.progressStore.setState({ sentBytes }),
      });
    } catch (error) {
      // Like the drive, send a file whose directory was deleted to the root.
      if (isApiError(error, 'not_found') && parentId !== null) {
        return this.updateEntries([entryId], { parentId: null });
      }
      throw error;
    }
    await this.updateEntries([entryId], { status: 'done' });
    await filePicker.removeCopy(entryId);
  }

  private isConnected(): boolean {
    return this.connection.store.getState().baseUrl !== null;
  }

  private getEntries(): UploadEntry[] {
    return this.store.getState().entries;
  }

  private findEntry(entryId: string): UploadEntry | undefined {
    return this.getEntries().find(entry => entry.id === entryId);
  }

  private updateEntries(entryIds: string[], changes: Partial<UploadEntry>): Promise<void> {
    return this.setEntries(
      this.getEntries().map(entry =>
        entryIds.includes(entry.id) ? { ...entry, ...changes } : entry,
      ),
    );
  }

  private async setEntries(entries: UploadEntry[]): Promise<void> {
    this.store.setState({ entries });
    this.startNextUpload();
    await this.storedEntries.write(entries.filter(entry => entry.status !== 'done'));
  }
}
