import type { BackupRecordStore } from '../../../app/src/domain/adapters/backup-record-store';
import type { BackupRecord, BackupRecordStatus } from '../../../app/src/domain/backup-record';

export class FakeBackupRecordStore implements BackupRecordStore {
  private readonly recordsByAccount: Record<string, Map<string, BackupRecord>> = {};

  findRecords(accountKey: string, localAssetIds: string[]): BackupRecord[] {
    return localAssetIds.flatMap(id => this.getRecords(accountKey).get(id) ?? []);
  }

  listRecords(accountKey: string, status: BackupRecordStatus, limit: number): BackupRecord[] {
    return [...this.getRecords(accountKey).values()]
      .filter(record => record.status === status)
      .sort((first, second) => second.takenAtMs - first.takenAtMs)
      .slice(0, limit);
  }

  countRecords(accountKey: string, status: BackupRecordStatus): number {
    return this.listRecords(accountKey, status, Infinity).length;
  }

  saveRecords(accountKey: string, records: BackupRecord[]): void {
    records.forEach(record => this.getRecords(accountKey).set(record.localAssetId, { ...record }));
  }

  private getRecords(accountKey: string): Map<string, BackupRecord> {
    this.recordsByAccount[accountKey] ??= new Map();
    return this.recordsByAccount[accountKey];
  }
}
