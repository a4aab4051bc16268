import type { FileItem } from '@homestow/contract';
import { finishRecord, type HashedRecord } from '../../../domain/backup-record';
import { reportUnexpectedError } from '../../../domain/crash-report';
import { ConnectionError, isApiError } from '../../../domain/errors';
import { formatTimeWithOffset } from '../../../domain/local-time';
import type { AssetReader } from './asset-reader';
import type { BackupContext } from './backup-context';
import { TargetDirectory } from './target-directory';
import { getErrorReason, type TransferGuard } from './transfer-guard';

/** The drive answers, but the transfer of one file keeps failing without progress. */
class StalledUploadError extends Error {
  override readonly name = 'StalledUploadError';
}

/** Uploads the records of one transfer run. */
export class RecordUploader {
  private readonly targetDirectory: TargetDirectory;
  /** The drive had no space for this size, so a larger video is not exported in vain. */
  private rejectedSizeBytes = Infinity;

  constructor(
    private readonly context: BackupContext,
    private readonly guard: TransferGuard,
    private readonly assetReader: AssetReader,
  ) {
    this.targetDirectory = new TargetDirectory(context);
  }

  async uploadBatch(records: HashedRecord[]): Promise<void> {
    for (const record of records) {
      const isTooLarge = record.isVideo && record.sizeBytes >= this.rejectedSizeBytes;
      const isCurrent = this.context.queue.findCurrentRecord(record) !== undefined;
      if (isCurrent && !isTooLarge && !this.guard.signal.aborted) {
        await this.uploadRecord(record);
      }
    }
  }

  private async uploadRecord(record: HashedRecord): Promise<void> {
    const { progressStore, queue } = this.context;
    queue.updateRecords([{ ...record, status: 'uploading', error: null }]);
    progressStore.setState({ record, sentBytes: 0 });
    try {
      const file = await this.assetReader.readAsset(record, ({ fileUri }) =>
        this.uploadWithResume(record, fileUri),
      );
      queue.updateRecords([finishRecord(record, 'done', file.id)]);
    } catch (error) {
      queue.updateRecords([{ ...record, status: 'queued' }]);
      if (isApiError(error, 'quota_exceeded', 'disk_full')) {
        this.rejectedSizeBytes = record.sizeBytes;
      }
      if (error instanceof StalledUploadError) {
        await this.guard.countFailure(record, getErrorReason(error.cause));
      } else {
        reportUnexpectedError(this.context.adapters.crashReporter, error);
        await this.guard.handleRecordError(record, getErrorReason(error));
      }
    }
  }

  /** Resumes at once after a lost response or a deleted directory, as long as that makes progress. */
  private async uploadWithResume(record: HashedRecord, fileUri: string): Promise<FileItem> {
    let previousSentBytes = -1;
    for (;;) {
      try {
        return await this.uploadFile(record, fileUri);
      } catch (error) {
        if (isApiError(error, 'not_found')) {
          await this.targetDirectory.ensureDirectory();
        } else if (!(error instanceof ConnectionError && (await this.guard.probeDevice()))) {
          throw error;
        }
        await this.guard.assertNetworkAllowed();
        const sentBytes = this.context.progressStore.getState()?.sentBytes ?? 0;
        if (sentBytes <= previousSentBytes) {
          throw new StalledUploadError(`sentBytes remains ${sentBytes}`, { cause: error });
        }
        previousSentBytes = sentBytes;
      }
    }
  }

  private async uploadFile(record: HashedRecord, fileUri: string): Promise<FileItem> {
    const { progressStore, uploadEngine } = this.context;
    const { name, sizeBytes, contentHash } = record;
    const parentId = await this.targetDirectory.getDirectoryId();
    const takenAt = formatTimeWithOffset(record.takenAtMs);
    return uploadEngine.uploadFile({
      fileUri,
      request: { parentId, name, sizeBytes, contentHash, takenAt, skipDuplicate: true },
      signal: this.guard.signal,
      onProgress: sentBytes => progressStore.setState({ record, sentBytes }),
    });
  }
}
