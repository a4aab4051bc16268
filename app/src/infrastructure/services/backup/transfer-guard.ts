import type { NetworkType } from '../../../domain/adapters/network-monitor';
import { AssetError } from '../../../domain/adapters/photo-library';
import {
  applyFailure,
  type BackupErrorReason,
  type BackupRecord,
} from '../../../domain/backup-record';
import type { PauseReason } from '../../../domain/backup-state';
import { reportUnexpectedError } from '../../../domain/crash-report';
import { getFailureReason, throwIfCancelled } from '../../../domain/errors';
import { rejectOnAbort } from '../../../domain/reject-on-abort';
import type { BackupContext } from './backup-context';

/** No record can be uploaded while one of these holds. */
const PAUSE_REASONS: BackupErrorReason[] = ['unreachable', 'unauthenticated', 'rate_limited'];
/** A video that meets one of these waits while other records continue. A photo pauses the run. */
const RESOURCE_REASONS: BackupErrorReason[] = [
  'quota_exceeded',
  'disk_full',
  'phone_storage_full',
  'export_blocked',
];

function getNetworkPauseReason(networkType: NetworkType, wifiOnly: boolean): PauseReason | null {
  if (wifiOnly && networkType !== 'wifi') {
    return 'waiting_for_wifi';
  }
  return networkType === 'none' ? 'phone_offline' : null;
}

export function getErrorReason(error: unknown): BackupErrorReason {
  return error instanceof AssetError ? error.reason : getFailureReason(error);
}

/** Decides for one transfer run which errors pause it and which cost a record an attempt. */
export class TransferGuard {
  /** Why records remain queued when the run ends. */
  pauseReason: PauseReason | null = null;
  private readonly abortController = new AbortController();
  /** Aborts when the run is cancelled or paused. */
  readonly signal = this.abortController.signal;

  constructor(
    private readonly context: BackupContext,
    runSignal: AbortSignal,
  ) {
    runSignal.addEventListener('abort', () => this.abortController.abort());
  }

  pause(reason: PauseReason): void {
    if (!this.signal.aborted) {
      this.pauseReason = reason;
      this.abortController.abort();
    }
  }

  pauseForError(error: unknown): void {
    reportUnexpectedError(this.context.adapters.crashReporter, error);
    this.pause(getErrorReason(error));
  }

  /** Call this before each step that can use the network, which includes opening an asset. */
  async assertNetworkAllowed(): Promise<void> {
    const { adapters, store } = this.context;
    const networkType = await adapters.networkMonitor.getNetworkType();
    const reason = getNetworkPauseReason(networkType, store.getState().settings.wifiOnly);
    if (reason) {
      this.pause(reason);
    }
    throwIfCancelled(this.signal);
  }

  async probeDevice(): Promise<boolean> {
    const { connection } = this.context;
    await rejectOnAbort(connection.reconnect(), this.signal);
    return connection.store.getState().baseUrl !== null;
  }

  async handleRecordError(record: BackupRecord, reason: BackupErrorReason): Promise<void> {
    const { adapters, queue } = this.context;
    if (this.signal.aborted) {
      return;
    }
    if (RESOURCE_REASONS.includes(reason) && record.isVideo) {
      this.pauseReason = reason;
    } else if (RESOURCE_REASONS.includes(reason) || PAUSE_REASONS.includes(reason)) {
      this.pause(reason);
    } else if (reason === 'asset_missing' && !adapters.appLifecycle.isForeground()) {
      // In the foreground a complete scan removes a deleted asset before its first retry.
      queue.removeRecords([record]);
    } else {
      await this.countFailure(record, reason);
    }
  }

  async countFailure(record: BackupRecord, reason: BackupErrorReason): Promise<void> {
    const updatedRecord = applyFailure(record, reason, Date.now());
    this.context.queue.updateRecords([updatedRecord]);
    if (updatedRecord.status === 'failed') {
      await this.context.onRecordFailed(updatedRecord);
    }
  }
}
