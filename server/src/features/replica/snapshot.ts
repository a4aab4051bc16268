import fs from 'node:fs/promises';
import path from 'node:path';
import { Database } from '../../database/database';
import { listContentNames } from '../../storage/directory-content';
import { moveFileDurably, syncPath } from '../../storage/durable-file';
import { hashFile } from '../../storage/hash-file';
import { ReplicaError, type ReplicaDirectory } from './replica-directory';

/** `<serialNumber>_<createdAt>_<contentHash>.sqlite`. exFAT allows no colon in a name. */
const SNAPSHOT_NAME_PATTERN = /^(\d+)_([\d-]+T\d\d)-(\d\d)-([\d.]+Z)_([0-9a-f]{64})\.sqlite$/;

export interface Snapshot {
  /** Orders the snapshots. The clock cannot, since many drives have no battery for it. */
  serialNumber: number;
  createdAt: string;
  /** SQLite's integrity check does not detect a flipped bit in a value; this does. */
  contentHash: string;
  filePath: string;
}

/** Opens a snapshot, or any other database file, for the duration of `operation`. */
export async function runWithDatabase<Result>(
  databasePath: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = new Database(databasePath, { mustExist: true });
  await database.connect();
  try {
    return await operation(database);
  } finally {
    await database.close();
  }
}

/** Lists the replica's snapshots, newest first. */
export async function listSnapshots({ snapshotsDirectory }: ReplicaDirectory): Promise<Snapshot[]> {
  const snapshots = (await listContentNames(snapshotsDirectory)).flatMap(name => {
    const [, serialNumber, dateAndHour, minute, second, contentHash] =
      SNAPSHOT_NAME_PATTERN.exec(name) ?? [];
    if (!contentHash) {
      return [];
    }
    return {
      serialNumber: Number(serialNumber),
      createdAt: `${dateAndHour}:${minute}:${second}`,
      contentHash,
      filePath: path.join(snapshotsDirectory, name),
    };
  });
  return snapshots.sort((first, second) => second.serialNumber - first.serialNumber);
}

export async function assertDatabaseIntegrity(snapshotDatabase: Database): Promise<void> {
  const row = await snapshotDatabase.selectRow<{ result: string }>(
    'SELECT integrity_check AS result FROM pragma_integrity_check LIMIT 1',
  );
  if (row?.result !== 'ok') {
    throw new ReplicaError('failed', `The snapshot failed its integrity check: ${row?.result}`);
  }
}

/** Makes the database at `temporaryPath` the newest snapshot. */
export async function publishSnapshot(
  replica: ReplicaDirectory,
  temporaryPath: string,
  createdAt: string,
): Promise<void> {
  const [newestSnapshot] = await listSnapshots(replica);
  const nameParts = [
    String((newestSnapshot?.serialNumber ?? 0) + 1).padStart(6, '0'),
    createdAt.replaceAll(':', '-'),
    await hashFile(temporaryPath),
  ];
  const snapshotPath = path.join(replica.snapshotsDirectory, `${nameParts.join('_')}.sqlite`);
  await moveFileDurably(temporaryPath, snapshotPath);
}

export async function deleteSnapshot({ filePath }: Snapshot): Promise<void> {
  await fs.rm(filePath);
  // A reference is removed before its data: the deletion must be durable before any pruning.
  await syncPath(path.dirname(filePath));
}
