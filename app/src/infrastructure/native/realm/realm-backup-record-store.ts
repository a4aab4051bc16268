import Realm from 'realm';
import type { BackupRecordStore } from '../../../domain/adapters/backup-record-store';
import type { BackupRecord, BackupRecordStatus } from '../../../domain/backup-record';

const TYPE_NAME = 'BackupRecord';

export const BACKUP_RECORD_SCHEMA: Realm.ObjectSchema = {
  name: TYPE_NAME,
  primaryKey: 'key',
  properties: {
    key: 'string',
    accountKey: 'string',
    localAssetId: 'string',
    name: 'string',
    isVideo: 'bool',
    takenAtMs: 'double',
    contentHash: 'string?',
    fileItemId: 'string?',
    status: { type: 'string', indexed: true },
    attempts: 'int',
    error: 'string?',
  },
};

/** A Realm object is a live view, whose fields change with every write. */
function copyRecord(record: BackupRecord): BackupRecord {
  const {
    localAssetId,
    name,
    isVideo,
    takenAtMs,
    contentHash,
    fileItemId,
    status,
    attempts,
    error,
  } = record;
  return {
    localAssetId,
    name,
    isVideo,
    takenAtMs,
    contentHash,
    fileItemId,
    status,
    attempts,
    error,
  };
}

export class RealmBackupRecordStore implements BackupRecordStore {
  constructor(private readonly realm: Realm) {}

  findRecords(accountKey: string, localAssetIds: string[]): BackupRecord[] {
    return localAssetIds.flatMap(id => {
      const record = this.realm.objectForPrimaryKey<BackupRecord>(TYPE_NAME, `${accountKey}/${id}`);
      return record ? copyRecord(record) : [];
    });
  }

  listRecords(accountKey: string, status: BackupRecordStatus, limit: number): BackupRecord[] {
    return this.filterRecords(accountKey, status)
      .sorted('takenAtMs', true)
      .slice(0, limit)
      .map(copyRecord);
  }

  countRecords(accountKey: string, status: BackupRecordStatus): number {
    return this.filterRecords(accountKey, status).length;
  }

  saveRecords(accountKey: string, records: BackupRecord[]): void {
    this.realm.write(() => {
      for (const record of records) {
        const key = `${accountKey}/${record.localAssetId}`;
        this.realm.create(TYPE_NAME, { ...record, key, accountKey }, Realm.UpdateMode.Modified);
      }
    });
  }

  private filterRecords(
    accountKey: string,
    status: BackupRecordStatus,
  ): Realm.Results<Realm.Object<BackupRecord> & BackupRecord> {
    return this.realm
      .objects<BackupRecord>(TYPE_NAME)
      .filtered('status == $0 AND accountKey == $1', status, accountKey);
  }
}
