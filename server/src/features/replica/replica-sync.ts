import fs from 'node:fs/promises';
import type { Database } from '../../database/database';
import { getTimestamp } from '../../database/timestamp';
import type { ServerContext } from '../../server-context';
import { statIfExists } from '../../storage/file-system';
import { forEachConcurrently } from '../../storage/for-each-concurrently';
import { readDeviceCode } from '../device/device-key';
import type { CorruptionService } from '../files/corruption.service';
import { iterateOriginals } from '../files/originals';
import { pruneReplica, selectUnreferencedIds } from './prune-replica';
import { ReplicaError, type ReplicaDirectory, type ReplicaIdentity } from './replica-directory';
import { assertDatabaseIntegrity, publishSnapshot, runWithDatabase } from './snapshot';

export interface SyncResult {
  syncedAt: string;
  copiedCount: number;
  /** Originals that are corrupted on the drive and absent from the replica. */
  corruptedCount: number;
  prunedCount: number;
}

/** One run of the sync. The caller holds the replica lock. */
export class ReplicaSync {
  constructor(
    private readonly context: ServerContext,
    private readonly corruptionService: CorruptionService,
    private readonly replica: ReplicaDirectory,
    private readonly onProgress?: (copiedCount: number) => void,
  ) {}

  /** Data precedes its reference: the snapshot is taken first, but published last. */
  async runSync(identity: ReplicaIdentity): Promise<SyncResult> {
    const { replica } = this;
    await this.assertNoPendingRollback();
    await replica.prepareSync(identity);
    await this.copyDeviceKey(identity.deviceCode);

    const syncedAt = getTimestamp();
    const temporaryPath = replica.createTemporaryPath();
    // On its own connection, so that the copy does not delay the reads of requests.
    await runWithDatabase(this.context.dataDirectory.databasePath, database =>
      database.writeConnection.query('VACUUM INTO $temporaryPath', { bind: { temporaryPath } }),
    );
    const counts = await runWithDatabase(temporaryPath, async snapshotDatabase => {
      const copyCounts = await this.copyOriginals(snapshotDatabase);
      await assertDatabaseIntegrity(snapshotDatabase);
      return copyCounts;
    });
    await publishSnapshot(replica, temporaryPath, syncedAt);

    return { syncedAt, ...counts, prunedCount: await pruneReplica(replica, this.context.logger) };
  }

  /** A spare copy of an old snapshot has the drive's identity, but lacks its newer files. */
  private async assertNoPendingRollback(): Promise<void> {
    const { rootDirectory, rollbackMarkerPath } = this.context.dataDirectory;
    if (await statIfExists(rollbackMarkerPath)) {
      throw new ReplicaError(
        'failed',
        `${rootDirectory} was restored with --snapshot and may lack newer files. Nothing was ` +
          'written. To make it the newest snapshot, run sync-replica --roll-back.',
      );
    }
  }

  private async copyDeviceKey(deviceCode: string): Promise<void> {
    const { deviceKeyPath } = this.context.dataDirectory;
    if ((await readDeviceCode(this.replica.deviceKeyPath)) === deviceCode) {
      return;
    }
    if ((await readDeviceCode(deviceKeyPath)) !== deviceCode) {
      throw new ReplicaError('failed', `${deviceKeyPath} is not the key of device ${deviceCode}.`);
    }
    const pem = await fs.readFile(deviceKeyPath, 'utf8');
    await this.replica.writeFile(this.replica.deviceKeyPath, pem);
  }

  private async copyOriginals(
    snapshotDatabase: Database,
  ): Promise<Pick<SyncResult, 'copiedCount' | 'corruptedCount'>> {
    const { database, dataDirectory, tasks } = this.context;
    const signal = tasks.shutdownSignal;
    const failedIds: string[] = [];
    let copiedCount = 0;
    await forEachConcurrently(iterateOriginals(snapshotDatabase), async original => {
      signal.throwIfAborted();
      const storedCopy = await statIfExists(this.replica.getOriginalPath(original.id));
      if (storedCopy?.size === original.sizeBytes) {
        return;
      }
      const sourcePath = dataDirectory.getOriginalPath(original.id);
      if (await this.replica.storeOriginal(original, sourcePath, signal)) {
        copiedCount++;
        this.onProgress?.(copiedCount);
      } else {
        failedIds.push(original.id);
        await this.corruptionService.markCorrupted(original);
      }
    });

    // The snapshot must not reference a file that was purged before its bytes were copied.
    const purgedIds = await selectUnreferencedIds(database, failedIds);
    await snapshotDatabase.commitStatement(
      'DELETE FROM file_items WHERE id IN (SELECT value FROM json_each($purgedIds))',
      { purgedIds },
    );
    return { copiedCount, corruptedCount: failedIds.length - purgedIds.length };
  }
}
