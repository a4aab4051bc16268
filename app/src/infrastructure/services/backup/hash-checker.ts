import { DAY_MS, SECOND_MS, type HashCheckResult } from '@homestow/contract';
import { AssetError } from '../../../domain/adapters/photo-library';
import { sanitizeFileName } from '../../../domain/backup-name';
import {
  applyHashCheck,
  isFinished,
  isHashed,
  type BackupRecord,
  type HashedRecord,
} from '../../../domain/backup-record';
import { reportUnexpectedError } from '../../../domain/crash-report';
import { rejectOnAbort } from '../../../domain/reject-on-abort';
import type { AssetReader } from './asset-reader';
import type { BackupContext } from './backup-context';
import type { TransferGuard } from './transfer-guard';

const MAX_BATCH_SIZE = 25;
/** Ends a batch of slow assets early, so that the uploader does not wait for it. */
const MAX_BATCH_DURATION_MS = 2 * SECOND_MS;
/** The answer is applied in one synchronous step, which must fit in a frame. */
const VERIFICATION_BATCH_SIZE = 500;

/** Hashes assets, and asks the drive which of them it needs. */
export class HashChecker {
  constructor(
    private readonly context: BackupContext,
    private readonly guard: TransferGuard,
    private readonly assetReader: AssetReader,
  ) {}

  /** Takes one batch from `records` and returns those to upload, or null if `records` is empty. */
  async prepareBatch(records: Iterable<BackupRecord>): Promise<HashedRecord[] | null> {
    const deadlineMs = Date.now() + MAX_BATCH_DURATION_MS;
    const batch: BackupRecord[] = [];
    for (const record of records) {
      batch.push(isHashed(record) ? record : await this.hashRecord(record));
      if (batch.length === MAX_BATCH_SIZE || Date.now() >= deadlineMs) {
        break;
      }
    }
    const checkedRecords = await this.checkRecords(batch.filter(isHashed));
    return batch.length > 0 ? checkedRecords.filter(record => !isFinished(record)) : null;
  }

  /** Only a complete scan loads every record. */
  isVerificationDue(): boolean {
    const { scanStatus, settings } = this.context.store.getState();
    return scanStatus === 'current' && Math.abs(Date.now() - settings.verifiedAtMs) >= DAY_MS;
  }

  /** Checks the hashes of all finished records again, and queues the content that the drive lost. */
  async verifyFinishedRecords(): Promise<void> {
    const { queue, updateSettings } = this.context;
    const batch: BackupRecord[] = [];
    for (const record of queue.iterateRecords('deleted', 'stored')) {
      batch.push(record);
      if (batch.length === VERIFICATION_BATCH_SIZE) {
        await this.checkRecords(batch.splice(0).filter(isHashed));
      }
    }
    await this.checkRecords(batch.filter(isHashed));
    await updateSettings({ verifiedAtMs: Date.now() });
  }

  /** Resolves to `record`, without a hash, if the asset cannot be read. */
  private async hashRecord(record: BackupRecord): Promise<BackupRecord> {
    const { adapters, queue } = this.context;
    const { fileTransfer } = adapters;
    try {
      const hashedRecord = await this.assetReader.readAsset(record, async ({ fileUri, name }) => ({
        ...record,
        name: sanitizeFileName(name, String(record.takenAtMs)),
        contentHash: await rejectOnAbort(fileTransfer.hashFile(fileUri), this.guard.signal),
        sizeBytes: await fileTransfer.getFileSize(fileUri),
      }));
      queue.updateRecords([hashedRecord]);
      return hashedRecord;
    } catch (error) {
      reportUnexpectedError(this.context.adapters.crashReporter, error);
      const reason = error instanceof AssetError ? error.reason : 'asset_unreadable';
      await this.guard.handleRecordError(record, reason);
      return record;
    }
  }

  private async checkRecords(records: HashedRecord[]): Promise<HashedRecord[]> {
    const { apiClient, queue } = this.context;
    if (records.length === 0) {
      return [];
    }
    await this.guard.assertNetworkAllowed();
    // It is not sent as idempotent, which would repeat it on cellular after a network change.
    const result = await apiClient.post<HashCheckResult>('/backup/hash-check', {
      contentHashes: records.map(record => record.contentHash),
    });
    const fileItemIds = new Map<string, string | null>();
    result.existingFiles.forEach(file => fileItemIds.set(file.contentHash, file.fileItemId));
    result.deletedContentHashes.forEach(contentHash => fileItemIds.set(contentHash, null));
    const checkedRecords = records.map(record =>
      applyHashCheck(record, fileItemIds.get(record.contentHash)),
    );
    queue.updateRecords(checkedRecords.filter((record, index) => record !== records[index]));
    return checkedRecords;
  }
}
