import type { BackupRecord, BackupRecordStatus } from '../backup-record';

/** The persistent backup queue. `accountKey` separates the records of each drive and user. */
export interface BackupRecordStore {
  findRecords(accountKey: string, localAssetIds: string[]): BackupRecord[];
  /** Lists the records of the newest assets first. */
  listRecords(accountKey: string, status: BackupRecordStatus, limit: number): BackupRecord[];
  countRecords(accountKey: string, status: BackupRecordStatus): number;
  saveRecords(accountKey: string, records: BackupRecord[]): void;
}
