import fs from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '@homestow/runtime';
import type { Database } from '../../database/database';
import { openDatabase } from '../../database/open-database';
import { getTimestamp } from '../../database/timestamp';
import { replaceFileVerified } from '../../storage/copy-file';
import type { DataDirectory } from '../../storage/data-directory';
import { listContentNames } from '../../storage/directory-content';
import { subtractReserve } from '../../storage/disk-reserve';
import type { DiskSpaceReader } from '../../storage/disk-space';
import { syncPath } from '../../storage/durable-file';
import { runWithLock } from '../../storage/file-lock';
import { getFileSize, statIfExists } from '../../storage/file-system';
import { forEachConcurrently } from '../../storage/for-each-concurrently';
import { isFileIntact } from '../../storage/hash-file';
import { readDeviceCode } from '../device/device-key';
import { iterateOriginals } from '../files/originals';
import type { ReplicaDirectory } from './replica-directory';
import { listSnapshots, type Snapshot } from './snapshot';

export interface RestoreOptions {
  replica: ReplicaDirectory;
  dataDirectory: DataDirectory;
  diskSpaceReader: DiskSpaceReader;
  /** Defaults to the newest intact snapshot. */
  serialNumber?: number;
  onProgress?(fileCount: number): void;
}

export interface RestoreResult {
  deviceCode: string;
  snapshot: Snapshot;
  /** Newer snapshots that do not match their checksum. */
  corruptedSnapshots: Snapshot[];
}

/** Accepts the lock file and the empty subdirectories that a refused start-up leaves. */
async function assertEmptyDataDirectory(dataDirectory: DataDirectory): Promise<void> {
  const { rootDirectory, originalsDirectory, uploadsDirectory } = dataDirectory;
  for (const name of await listContentNames(rootDirectory)) {
    const entryPath = path.join(rootDirectory, name);
    const isEmptySubdirectory =
      [originalsDirectory, uploadsDirectory].includes(entryPath) &&
      (await listContentNames(entryPath)).length === 0;
    if (!isEmptySubdirectory && entryPath !== dataDirectory.getLockPath('server')) {
      throw new OperatorError(
        `HOMESTOW_DATA_DIRECTORY ${rootDirectory} is not empty: it contains ${name}. ` +
          'Stop the server and move the directory away, or choose another one.',
      );
    }
  }
}

async function selectSnapshot({ replica, serialNumber }: RestoreOptions): Promise<RestoreResult> {
  const { deviceCode } = await replica.readIdentity();
  const snapshots = await listSnapshots(replica);
  const candidates = snapshots.filter(
    snapshot => serialNumber === undefined || snapshot.serialNumber === serialNumber,
  );
  for (const [index, snapshot] of candidates.entries()) {
    if (await isFileIntact(snapshot.filePath, snapshot.contentHash)) {
      return { deviceCode, snapshot, corruptedSnapshots: candidates.slice(0, index) };
    }
  }
  const description = serialNumber === undefined ? 'snapshot' : `snapshot ${serialNumber}`;
  const lines = snapshots.map(snapshot => `\n  ${snapshot.serialNumber}  ${snapshot.createdAt}`);
  throw new OperatorError(
    `${replica.rootDirectory} has no intact ${description}. Snapshots: ${lines.join('') || 'none'}`,
  );
}

async function restoreDatabaseFile(
  dataDirectory: DataDirectory,
  { filePath, contentHash }: Snapshot,
): Promise<void> {
  const { databasePath } = dataDirectory;
  // SQLite would apply the log of an interrupted restore to the new file.
  await fs.rm(`${databasePath}-wal`, { force: true });
  const request = { sourcePath: filePath, targetPath: databasePath, contentHash };
  if (!(await replaceFileVerified(request, dataDirectory.createTemporaryPath()))) {
    throw new OperatorError(`Cannot read the snapshot ${filePath}.`);
  }
}

async function assertOriginalsFit(
  { dataDirectory, diskSpaceReader }: RestoreOptions,
  database: Database,
): Promise<void> {
  let requiredBytes = 0;
  for await (const { id, sizeBytes } of iterateOriginals(database)) {
    requiredBytes += sizeBytes - (await getFileSize(dataDirectory.getOriginalPath(id)));
  }
  const { rootDirectory } = dataDirectory;
  const usableBytes = subtractReserve(await diskSpaceReader.readDiskSpace(rootDirectory));
  if (requiredBytes > usableBytes) {
    throw new OperatorError(
      `The originals need ${requiredBytes} bytes; ${rootDirectory} has ${usableBytes} available.`,
    );
  }
}

/** Returns the ids of the originals of which the replica has no intact copy. */
async function restoreOriginals(
  { replica, dataDirectory, onProgress }: RestoreOptions,
  database: Database,
): Promise<string[]> {
  const corruptedIds: string[] = [];
  let fileCount = 0;
  await forEachConcurrently(iterateOriginals(database), async ({ id, contentHash }) => {
    const targetPath = dataDirectory.getOriginalPath(id);
    const request = { sourcePath: replica.getOriginalPath(id), targetPath, contentHash };
    const isRestored =
      (await isFileIntact(targetPath, contentHash)) ||
      (await replaceFileVerified(request, dataDirectory.createTemporaryPath()));
    if (!isRestored) {
      // Throws if the cause is that the disk was unplugged.
      await replica.readIdentity();
      corruptedIds.push(id);
    }
    onProgress?.(++fileCount);
  });
  return corruptedIds;
}

async function restoreContent(options: RestoreOptions, snapshot: Snapshot): Promise<void> {
  const { replica, dataDirectory } = options;
  await restoreDatabaseFile(dataDirectory, snapshot);
  const database = await openDatabase(dataDirectory.databasePath);
  try {
    await assertOriginalsFit(options, database);
    const corruptedIds = await restoreOriginals(options, database);
    await database.runTransaction(async transaction => {
      // The snapshot holds sessions that were revoked after it was taken.
      await database.executeStatement('DELETE FROM sessions', {}, transaction);
      await database.executeStatement('DELETE FROM uploads', {}, transaction);
      await database.executeStatement(
        'UPDATE file_items SET corruptedAt = NULL WHERE corruptedAt IS NOT NULL',
        {},
        transaction,
      );
      await database.executeStatement(
        `UPDATE file_items SET corruptedAt = $corruptedAt
         WHERE id IN (SELECT value FROM json_each($corruptedIds))`,
        { corruptedAt: getTimestamp(), corruptedIds },
        transaction,
      );
      await database.executeStatement(
        `UPDATE replica_state
         SET replicaDirectory = $replicaDirectory, syncedAt = $syncedAt, failure = NULL`,
        { replicaDirectory: replica.rootDirectory, syncedAt: snapshot.createdAt },
        transaction,
      );
    });
  } finally {
    await database.close();
  }
}

/** Rebuilds an empty data directory, or continues an interrupted restore. Only reads the replica. */
export async function restoreReplica(options: RestoreOptions): Promise<RestoreResult> {
  const { replica, dataDirectory } = options;
  const { rootDirectory, restoreMarkerPath, deviceKeyPath } = dataDirectory;
  const result = await selectSnapshot(options);
  if ((await readDeviceCode(replica.deviceKeyPath)) !== result.deviceCode) {
    throw new OperatorError(`${replica.deviceKeyPath} is not the key of ${result.deviceCode}.`);
  }
  if (!(await statIfExists(restoreMarkerPath))) {
    await assertEmptyDataDirectory(dataDirectory);
  }

  await dataDirectory.createDirectories();
  await runWithLock(dataDirectory, 'server', async () => {
    await fs.writeFile(restoreMarkerPath, '');
    if (options.serialNumber !== undefined) {
      await fs.writeFile(dataDirectory.rollbackMarkerPath, '');
    }
    await syncPath(rootDirectory);
    const pem = await fs.readFile(replica.deviceKeyPath);
    await fs.writeFile(deviceKeyPath, pem, { mode: 0o600, flush: true });
    await restoreContent(options, result.snapshot);
    await fs.rm(restoreMarkerPath);
    await syncPath(rootDirectory);
  });
  return result;
}
