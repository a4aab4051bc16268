import Realm from 'realm';
import type { BackupRecordStore } from '../../../domain/adapters/backup-record-store';
import { isFinished, type BackupRecord } from '../../../domain/backup-record';

const TYPE_NAME = 'BackupRecord';

/** The record is one JSON property, because each property read is a call into native code. */
interface BackupRecordRow {
  key: string;
  accountKey: string;
  isFinished: boolean;
  json: string;
}

type ManagedRow = Realm.Object<BackupRecordRow> & BackupRecordRow;

export const BACKUP_RECORD_SCHEMA: Realm.ObjectSchema = {
  name: TYPE_NAME,
  primaryKey: 'key',
  properties: {
    key: 'string',
    accountKey: 'string',
    isFinished: { type: 'bool', indexed: true },
    json: 'string',
  },
};

function getRowKey(accountKey: string, localAssetId: string): string {
  return `${accountKey}/${localAssetId}`;
}

export class RealmBackupRecordStore implements BackupRecordStore {
  constructor(private readonly realm: Realm) {}

  findRecord(accountKey: string, localAssetId: string): BackupRecord | undefined {
    const row = this.findRow(accountKey, localAssetId);
    return row ? JSON.parse(row.json) : undefined;
  }

  listUnfinishedRecords(accountKey: string, limit: number): BackupRecord[] {
    return this.filterUnfinishedRows(accountKey)
      .slice(0, limit)
      .map(row => JSON.parse(row.json));
  }

  saveRecords(accountKey: string, records: BackupRecord[]): void {
    this.realm.write(() => {
      for (const record of records) {
        const row: BackupRecordRow = {
          key: getRowKey(accountKey, record.localAssetId),
          accountKey,
          isFinished: isFinished(record),
          json: JSON.stringify(record),
        };
        this.realm.create<BackupRecordRow>(TYPE_NAME, row, Realm.UpdateMode.Modified);
      }
    });
  }

  deleteRecords(accountKey: string, localAssetIds: string[]): void {
    const rows = localAssetIds.flatMap(id => this.findRow(accountKey, id) ?? []);
    this.realm.write(() => this.realm.delete(rows));
  }

  deleteUnfinishedRecords(accountKey: string): void {
    this.realm.write(() => this.realm.delete(this.filterUnfinishedRows(accountKey)));
  }

  private findRow(accountKey: string, localAssetId: string): ManagedRow | null {
    const key = getRowKey(accountKey, localAssetId);
    return this.realm.objectForPrimaryKey<BackupRecordRow>(TYPE_NAME, key);
  }

  private filterUnfinishedRows(accountKey: string): Realm.Results<ManagedRow> {
    return this.realm
      .objects<BackupRecordRow>(TYPE_NAME)
      .filtered('isFinished == false AND accountKey == $0', accountKey);
  }
}
