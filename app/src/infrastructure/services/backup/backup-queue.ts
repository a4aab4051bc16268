import type { BackupRecordStore } from '../../../domain/adapters/backup-record-store';
import type { PhotoAsset } from '../../../domain/adapters/photo-library';
import {
  createRecord,
  isFinished,
  type BackupRecord,
  type BackupRecordGroup,
} from '../../../domain/backup-record';
import type { BackupCounts } from '../../../domain/backup-state';
import { RecordIndex } from './record-index';

const UNFINISHED_RECORD_LIMIT = 250;

/**
 * The records of the assets that scans have listed. Every change is written to the record store.
 * The store also keeps the finished records of other assets, which then need no second hash when
 * their album is included again.
 */
export class BackupQueue {
  private index = new RecordIndex();

  constructor(
    private readonly accountKey: string,
    private readonly recordStore: BackupRecordStore,
    private readonly onChange: (counts: BackupCounts) => void,
  ) {}

  startScan(): void {
    this.index.startScan();
  }

  /** Queues the assets that are new or edited, and returns their number. */
  addAssets(assets: PhotoAsset[]): number {
    const loadedRecords: BackupRecord[] = [];
    const newRecords: BackupRecord[] = [];
    for (const asset of assets) {
      this.index.markListed(asset.localAssetId);
      if (this.findCurrentRecord(asset)) {
        continue;
      }
      const storedRecord = this.recordStore.findRecord(this.accountKey, asset.localAssetId);
      if (storedRecord?.modifiedAtMs === asset.modifiedAtMs) {
        loadedRecords.push(storedRecord);
      } else {
        newRecords.push(createRecord(asset));
      }
    }
    this.saveRecords(newRecords);
    this.indexRecords(loadedRecords);
    return newRecords.length;
  }

  /** Removes the assets that the scan did not list. Call it only after a complete scan. */
  finishScan(): void {
    this.removeRecords([...this.listUnloadedRecords(), ...this.index.listUnlistedRecords()]);
  }

  /** Loads part of an earlier process's backlog without a scan. Returns the number of records. */
  loadUnfinishedRecords(): number {
    // Records that failed stay unfinished, and must not hide the records after them.
    const { failed, retrying } = this.index.getCounts();
    const records = this.listUnloadedRecords(UNFINISHED_RECORD_LIMIT + failed + retrying);
    this.indexRecords(records);
    return records.length;
  }

  iterateRecords(...groups: BackupRecordGroup[]): Iterable<BackupRecord> {
    return this.index.iterateRecords(groups);
  }

  /** Returns undefined if the asset was edited, or left the queue, since `asset` was read. */
  findCurrentRecord(asset: PhotoAsset): BackupRecord | undefined {
    const record = this.index.get(asset.localAssetId);
    return record?.modifiedAtMs === asset.modifiedAtMs ? record : undefined;
  }

  /** Ignores outdated records, so that the upload of one version never finishes the next. */
  updateRecords(records: BackupRecord[]): void {
    this.saveRecords(records.filter(record => this.findCurrentRecord(record)));
  }

  /** If the process is terminated during `operation`, the next one finds `recoveryRecord`. */
  async runWithRecoveryRecord<Result>(
    recoveryRecord: BackupRecord,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    this.recordStore.saveRecords(this.accountKey, [recoveryRecord]);
    try {
      return await operation();
    } finally {
      const record = this.index.get(recoveryRecord.localAssetId);
      if (record) {
        this.recordStore.saveRecords(this.accountKey, [record]);
      } else {
        this.recordStore.deleteRecords(this.accountKey, [recoveryRecord.localAssetId]);
      }
    }
  }

  removeRecords(records: BackupRecord[]): void {
    records.forEach(record => this.index.delete(record.localAssetId));
    this.recordStore.deleteRecords(
      this.accountKey,
      records.filter(record => !isFinished(record)).map(record => record.localAssetId),
    );
    this.onChange(this.index.getCounts());
  }

  /** Empties the queue, so that nothing is uploaded until a scan lists it again. */
  clear(): void {
    this.index = new RecordIndex();
    this.recordStore.deleteUnfinishedRecords(this.accountKey);
    this.onChange(this.index.getCounts());
  }

  private listUnloadedRecords(limit = UNFINISHED_RECORD_LIMIT): BackupRecord[] {
    return this.recordStore
      .listUnfinishedRecords(this.accountKey, limit)
      .filter(record => !this.index.get(record.localAssetId));
  }

  private saveRecords(records: BackupRecord[]): void {
    if (records.length > 0) {
      this.recordStore.saveRecords(this.accountKey, records);
      this.indexRecords(records);
    }
  }

  private indexRecords(records: BackupRecord[]): void {
    if (records.length > 0) {
      records.forEach(record => this.index.set(record));
      this.onChange(this.index.getCounts());
    }
  }
}
