import { DAY_MS, HOUR_MS, type ReplicaFailure, type ReplicaStatus } from '@homestow/contract';
import { OperatorError } from '@homestow/runtime';
import type { Configuration } from '../../configuration';
import { getTimestamp } from '../../database/timestamp';
import type { ServerContext } from '../../server-context';
import { isDiskFullError } from '../../storage/disk-space';
import { runWithLock } from '../../storage/file-lock';
import type { CorruptionService } from '../files/corruption.service';
import { ReplicaDirectory, ReplicaError, type ReplicaIdentity } from './replica-directory';
import { ReplicaSync, type SyncResult } from './replica-sync';

const NIGHTLY_SYNC_PATTERN = '0 3 * * *';
const RETRY_PATTERN = '30 * * * *';
/** A night was missed, also across a change of daylight saving time. */
const RETRY_AGE_MS = 25 * HOUR_MS;
const OVERDUE_AGE_MS = 3 * DAY_MS;

interface ReplicaStateRow {
  syncedAt: string | null;
  failure: ReplicaFailure | null;
}

export function getConfiguredReplica({ replicaDirectory }: Configuration): ReplicaDirectory {
  if (!replicaDirectory) {
    throw new OperatorError('HOMESTOW_REPLICA_DIRECTORY is not set.');
  }
  return new ReplicaDirectory(replicaDirectory);
}

function classifyFailure(error: unknown): ReplicaFailure {
  if (error instanceof ReplicaError) {
    return error.failure;
  }
  return isDiskFullError(error) ? 'disk_full' : 'failed';
}

/** Schedules the replica sync and records its outcome. */
export class ReplicaService {
  constructor(
    private readonly context: ServerContext,
    private readonly deviceCode: string,
    private readonly corruptionService: CorruptionService,
  ) {}

  start(): void {
    const { configuration, tasks } = this.context;
    if (configuration.replicaDirectory) {
      tasks.scheduleTask('sync replica', NIGHTLY_SYNC_PATTERN, () => this.syncReplica());
      tasks.scheduleTask('sync replica', RETRY_PATTERN, () => this.retryMissedSync());
      tasks.startTask('sync replica', () => this.retryMissedSync());
    }
  }

  /** Reads only the database, so that a status request does not wake the replica's disk. */
  async getStatus(): Promise<ReplicaStatus> {
    if (!this.context.configuration.replicaDirectory) {
      return { state: 'not_configured', lastSyncedAt: null };
    }
    const { syncedAt, failure } = await this.readState();
    if (!syncedAt) {
      return { state: failure ?? 'not_initialized', lastSyncedAt: null };
    }
    const isOverdue = syncedAt < getTimestamp(-OVERDUE_AGE_MS);
    return { state: failure ?? (isOverdue ? 'overdue' : 'ok'), lastSyncedAt: syncedAt };
  }

  /** Returns null unless a replica of this drive is connected. */
  async findConnectedReplica(): Promise<ReplicaDirectory | null> {
    const identity = await this.getIdentity();
    try {
      const replica = getConfiguredReplica(this.context.configuration);
      await replica.assertIdentity(identity);
      return replica;
    } catch {
      return null;
    }
  }

  /** Only the CLI calls this: an empty directory may be the mount point of an unplugged disk. */
  async initializeIfEmpty(): Promise<boolean> {
    const replica = getConfiguredReplica(this.context.configuration);
    return replica.initializeIfEmpty(await this.getIdentity());
  }

  async syncReplica(onProgress?: (copiedCount: number) => void): Promise<SyncResult> {
    const { configuration, dataDirectory, logger, tasks } = this.context;
    const replica = getConfiguredReplica(configuration);
    const sync = new ReplicaSync(this.context, this.corruptionService, replica, onProgress);
    return runWithLock(dataDirectory, 'replica', async () => {
      try {
        const result = await sync.runSync(await this.getIdentity());
        await this.writeState({ syncedAt: result.syncedAt, failure: null });
        logger.info(result, 'replica synced');
        return result;
      } catch (error) {
        if (!tasks.shutdownSignal.aborted) {
          const failure = classifyFailure(error);
          await this.writeState({ ...(await this.readState()), failure });
          logger.warn({ failure }, 'replica sync failed');
        }
        throw error;
      }
    });
  }

  /** Covers a drive that is switched off at night, and a disk that was connected again. */
  private async retryMissedSync(): Promise<void> {
    const { syncedAt, failure } = await this.readState();
    if (failure || (syncedAt && syncedAt < getTimestamp(-RETRY_AGE_MS))) {
      await this.syncReplica();
    }
  }

  private async getIdentity(): Promise<ReplicaIdentity> {
    const device = await this.context.database.selectRow<{ claimedAt: string }>(
      'SELECT claimedAt FROM devices',
    );
    return { deviceCode: this.deviceCode, claimedAt: device?.claimedAt ?? null };
  }

  /** The state of another HOMESTOW_REPLICA_DIRECTORY says nothing about the current one. */
  private async readState(): Promise<ReplicaStateRow> {
    const { configuration, database } = this.context;
    const state = await database.selectRow<ReplicaStateRow>(
      'SELECT syncedAt, failure FROM replica_state WHERE replicaDirectory = $replicaDirectory',
      { replicaDirectory: configuration.replicaDirectory },
    );
    return state ?? { syncedAt: null, failure: null };
  }

  private async writeState({ syncedAt, failure }: ReplicaStateRow): Promise<void> {
    const { configuration, database } = this.context;
    await database.commitStatement(
      `UPDATE replica_state
       SET replicaDirectory = $replicaDirectory, syncedAt = $syncedAt, failure = $failure`,
      { replicaDirectory: configuration.replicaDirectory, syncedAt, failure },
    );
  }
}
