import { Semaphore } from 'async-mutex';
import { AssetError, type AssetFile } from '../../../domain/adapters/photo-library';
import { applyFailure, type BackupRecord } from '../../../domain/backup-record';
import type { BackupContext } from './backup-context';
import type { TransferGuard } from './transfer-guard';

type FileOperation<Result> = (file: AssetFile) => Promise<Result>;

/** One asset is hashed while another is uploaded. */
const MAX_OPEN_FILES = 2;

/** Opens assets for one transfer run. On iOS each open asset is a temporary copy. */
export class AssetReader {
  private readonly openFileSemaphore = new Semaphore(MAX_OPEN_FILES);

  constructor(
    private readonly context: BackupContext,
    private readonly guard: TransferGuard,
  ) {}

  /** The file exists only until `operation` settles. */
  async readAsset<Result>(record: BackupRecord, operation: FileOperation<Result>): Promise<Result> {
    const runOperation = async (): Promise<Result> => {
      const file = await this.openAsset(record);
      return operation(file).finally(file.release);
    };
    try {
      return await this.openFileSemaphore.runExclusive(runOperation);
    } catch (error) {
      if (error instanceof AssetError && error.reason === 'phone_storage_full') {
        // The phone may have space for one copy, so wait until no other exists.
        return this.openFileSemaphore.runExclusive(runOperation, MAX_OPEN_FILES);
      }
      throw error;
    }
  }

  private async openAsset(record: BackupRecord): Promise<AssetFile> {
    const { adapters, queue } = this.context;
    await this.guard.assertNetworkAllowed();
    const openFile = (): Promise<AssetFile> =>
      adapters.photoLibrary.openAsset(record, this.guard.signal);
    if (!record.isVideo) {
      return openFile();
    }
    // An export that hangs until the app is terminated must not block the next launch too.
    const recoveryRecord = applyFailure(record, 'export_timeout', Date.now());
    return queue.runWithRecoveryRecord(recoveryRecord, openFile);
  }
}
