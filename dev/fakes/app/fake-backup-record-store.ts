import type { BackupRecordStore } from '../../../app/src/domain/adapters/backup-record-store';
import { isFinished, type BackupRecord } from '../../../app/src/domain/backup-record';

export class FakeBackupRecordStore implements BackupRecordStore {
  recordsByAccount: Record<string, Map<string, BackupRecord>> = {};

  listRecords(accountKey: string): BackupRecord[] {
    return [...this.getRecords(accountKey).values()];
  }

  findRecord(accountKey: string, localAssetId: string): BackupRecord | undefined {
    return this.getRecords(accountKey).get(localAssetId);
  }

  listUnfinishedRecords(accountKey: string, limit: number): BackupRecord[] {
    return this.listRecords(accountKey)
      .filter(record => !isFinished(record))
      .slice(0, limit);
  }

  saveRecords(accountKey: string, records: BackupRecord[]): void {
    records.forEach(record => this.getRecords(accountKey).set(record.localAssetId, { ...record }));
  }

  deleteRecords(accountKey: string, localAssetIds: string[]): void {
    localAssetIds.forEach(localAssetId => this.getRecords(accountKey).delete(localAssetId));
  }

  deleteUnfinishedRecords(accountKey: string): void {
    for (const { localAssetId } of this.listUnfinishedRecords(accountKey, Infinity)) {
      this.getRecords(accountKey).delete(localAssetId);
    }
  }

  private getRecords(accountKey: string): Map<string, BackupRecord> {
    this.recordsByAccount[accountKey] ??= new Map();
    return this.recordsByAccount[accountKey];
  }
}
