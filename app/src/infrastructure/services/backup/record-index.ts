import {
  getRecordGroup,
  type BackupRecord,
  type BackupRecordGroup,
} from '../../../domain/backup-record';
import type { BackupCounts } from '../../../domain/backup-state';

type RecordsById = Map<string, BackupRecord>;

/** Records in memory, by id and by group. No operation depends on the number of records. */
export class RecordIndex {
  private readonly records: RecordsById = new Map();
  private readonly groups: Record<BackupRecordGroup, RecordsById> = {
    queued: new Map(),
    retrying: new Map(),
    failed: new Map(),
    stored: new Map(),
    deleted: new Map(),
  };
  /** Queued records that are newer than `groups.queued`, so that a new photo skips a backlog. */
  private readonly priorityRecords: RecordsById = new Map();

  get(localAssetId: string): BackupRecord | undefined {
    return this.records.get(localAssetId);
  }

  /** A record that stays in its group keeps its position. */
  set(record: BackupRecord): void {
    const targetRecords = this.selectTargetRecords(record);
    if (!targetRecords.has(record.localAssetId)) {
      this.delete(record.localAssetId);
    }
    targetRecords.set(record.localAssetId, record);
    this.records.set(record.localAssetId, record);
  }

  delete(localAssetId: string): void {
    const record = this.records.get(localAssetId);
    if (record) {
      this.records.delete(localAssetId);
      this.groups[getRecordGroup(record)].delete(localAssetId);
      this.priorityRecords.delete(localAssetId);
    }
  }

  /** Yields the records of each group in the order in which they entered it. */
  *iterateRecords(groups: BackupRecordGroup[]): Generator<BackupRecord> {
    for (const group of groups) {
      if (group === 'queued') {
        yield* this.priorityRecords.values();
      }
      yield* this.groups[group].values();
    }
  }

  getCounts(): BackupCounts {
    const { queued, retrying, failed, stored, deleted } = this.groups;
    return {
      queued: queued.size + this.priorityRecords.size,
      retrying: retrying.size,
      failed: failed.size,
      stored: stored.size,
      deleted: deleted.size,
    };
  }

  private selectTargetRecords(record: BackupRecord): RecordsById {
    const group = getRecordGroup(record);
    const groupRecords = this.groups[group];
    if (group !== 'queued' || groupRecords.has(record.localAssetId)) {
      return groupRecords;
    }
    const headTakenAtMs = groupRecords.values().next().value?.takenAtMs ?? Infinity;
    const hasPriority =
      this.priorityRecords.has(record.localAssetId) || record.takenAtMs > headTakenAtMs;
    return hasPriority ? this.priorityRecords : groupRecords;
  }
}
