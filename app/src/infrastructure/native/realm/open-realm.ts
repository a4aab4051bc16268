import Realm from 'realm';
import { BACKUP_RECORD_SCHEMA } from './realm-backup-record-store';
import { CACHE_ENTRY_SCHEMA } from './realm-cache-storage';

export function openRealm(): Realm {
  return new Realm({
    path: 'homestow.realm',
    schema: [BACKUP_RECORD_SCHEMA, CACHE_ENTRY_SCHEMA],
    schemaVersion: 1,
    // The file holds file names, and asset ids that are valid only on this phone.
    excludeFromIcloudBackup: true,
  });
}
