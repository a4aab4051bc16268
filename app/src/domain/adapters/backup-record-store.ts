import type { BackupRecord } from '../backup-record';

/** The persistent backup queue. `accountKey` separates the records of each drive and user. */
export interface BackupRecordStore {
  findRecord(accountKey: string, localAssetId: string): BackupRecord | undefined;
  /** Lists records that are queued, uploading or failed, in no particular order. */
  listUnfinishedRecords(accountKey: string, limit: number): BackupRecord[];
  saveRecords(accountKey: string, records: BackupRecord[]): void;
  deleteRecords(accountKey: string, localAssetIds: string[]): void;
  deleteUnfinishedRecords(accountKey: string): void;
}
