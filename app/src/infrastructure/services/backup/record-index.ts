import {
  getRecordGroup,
  type BackupRecord,
  type BackupRecordGroup,
} from '../../../domain/backup-record';
import type { BackupCounts } from '../../../domain/backup-state';

type RecordsById = Map<string, BackupRecord>;

interface Entry {
  record: BackupRecord;
  /** The last scan that listed the asset. */
  scanNumber: number;
}

/** Records in memory, by id and by group. Only `listUnlistedRecords` reads all of them. */
export class RecordIndex {
  private scanNumber = 0;
  private readonly entries = new Map<string, Entry>();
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
    return this.entries.get(localAssetId)?.record;
  }

  /** A record that stays in its group keeps its position. A new record counts as listed. */
  set(record: BackupRecord): void {
    const targetRecords = this.selectTargetRecords(record);
    const entry = this.entries.get(record.localAssetId);
    if (entry && !targetRecords.has(record.localAssetId)) {
      this.removeFromGroup(entry.record);
    }
    targetRecords.set(record.localAssetId, record);
    const scanNumber = entry?.scanNumber ?? this.scanNumber;
    this.entries.set(record.localAssetId, { record, scanNumber });
  }

  delete(localAssetId: string): void {
    const record = this.get(localAssetId);
    if (record) {
      this.entries.delete(localAssetId);
      this.removeFromGroup(record);
    }
  }

  startScan(): void {
    this.scanNumber++;
  }

  markListed(localAssetId: string): void {
    const entry = this.entries.get(localAssetId);
    if (entry) {
      entry.scanNumber = this.scanNumber;
    }
  }

  /** Returns the records that have not been listed since `startScan`. */
  listUnlistedRecords(): BackupRecord[] {
    return [...this.entries.values()]
      .filter(entry => entry.scanNumber !== this.scanNumber)
      .map(entry => entry.record);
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

  private removeFromGroup(record: BackupRecord): void {
    this.groups[getRecordGroup(record)].delete(record.localAssetId);
    this.priorityRecords.delete(record.localAssetId);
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
