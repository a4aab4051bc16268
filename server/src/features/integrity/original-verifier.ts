import type { ServerContext } from '../../server-context';
import { replaceFileVerified } from '../../storage/copy-file';
import type { DiskReserve } from '../../storage/disk-reserve';
import { statIfExists } from '../../storage/file-system';
import { isFileIntact } from '../../storage/hash-file';
import type { CorruptionService } from '../files/corruption.service';
import type { OriginalRow } from '../files/originals';
import type { ReplicaDirectory } from '../replica/replica-directory';

export type VerificationOutcome = 'intact' | 'repaired' | 'replicaRepaired' | 'corrupted';

/** Hashes both copies of one original, and repairs either from the other. */
export class OriginalVerifier {
  constructor(
    private readonly context: ServerContext,
    private readonly corruptionService: CorruptionService,
    private readonly diskReserve: DiskReserve,
  ) {}

  async verifyOriginal(
    original: OriginalRow,
    replica: ReplicaDirectory | null,
  ): Promise<VerificationOutcome> {
    const { dataDirectory, tasks } = this.context;
    const originalPath = dataDirectory.getOriginalPath(original.id);
    const isIntact = await isFileIntact(originalPath, original.contentHash, tasks.shutdownSignal);
    const isCopyReplaced = replica !== null && (await this.tryRepair(original, replica, isIntact));

    if (!isIntact && !isCopyReplaced) {
      await this.corruptionService.markCorrupted(original);
      return 'corrupted';
    }
    if (!isIntact || original.corruptedAt !== null) {
      await this.corruptionService.markRepaired(original);
      return 'repaired';
    }
    return isCopyReplaced ? 'replicaRepaired' : 'intact';
  }

  /** A full or unplugged disk must not end the verification of the other files. */
  private async tryRepair(
    original: OriginalRow,
    replica: ReplicaDirectory,
    isOriginalIntact: boolean,
  ): Promise<boolean> {
    try {
      return isOriginalIntact
        ? await this.repairReplicaCopy(original, replica)
        : await this.repairOriginal(original, replica);
    } catch (error) {
      this.context.tasks.shutdownSignal.throwIfAborted();
      this.context.logger.error({ error, fileItemId: original.id }, 'repair failed');
      return false;
    }
  }

  private async repairOriginal(original: OriginalRow, replica: ReplicaDirectory): Promise<boolean> {
    const { dataDirectory, tasks } = this.context;
    await this.diskReserve.assertBytesAvailable(original.sizeBytes);
    return replaceFileVerified(
      {
        sourcePath: replica.getOriginalPath(original.id),
        targetPath: dataDirectory.getOriginalPath(original.id),
        contentHash: original.contentHash,
        signal: tasks.shutdownSignal,
      },
      dataDirectory.createTemporaryPath(),
    );
  }

  /** A copy that the replica lacks is left to the next sync. */
  private async repairReplicaCopy(
    original: OriginalRow,
    replica: ReplicaDirectory,
  ): Promise<boolean> {
    const { dataDirectory, tasks } = this.context;
    const signal = tasks.shutdownSignal;
    const copyPath = replica.getOriginalPath(original.id);
    const isCopyCorrupted =
      (await statIfExists(copyPath)) !== null &&
      !(await isFileIntact(copyPath, original.contentHash, signal));
    return (
      isCopyCorrupted &&
      replica.storeOriginal(original, dataDirectory.getOriginalPath(original.id), signal)
    );
  }
}
