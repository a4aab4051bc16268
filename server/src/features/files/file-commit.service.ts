import fs from 'node:fs/promises';
import { getTimestamp } from '../../database/timestamp';
import type { Transaction } from '../../database/transaction';
import { getDeviceCaptureTime, parseCaptureTime } from '../../media/capture-time';
import { getInitialMediaStatus } from '../../media/media-status';
import type { ServerContext } from '../../server-context';
import { moveFileDurably } from '../../storage/durable-file';
import type { CorruptionService } from './corruption.service';
import type { FileItemRow } from './file-item.model';
import { FileTreeRepository } from './file-tree.repository';
import type { FileRepository } from './file.repository';
import { getCategory, resolveMimeType } from './mime-type';
import type { StagedFile } from './staged-file';

/** `modifiedAt` defaults to the time of the commit. */
type DatedFile = StagedFile & { modifiedAt?: string };
type TransactionCallback = (row: FileItemRow, transaction: Transaction) => Promise<unknown>;

/** The one path by which bytes become an original. */
export class FileCommitService {
  private readonly treeRepository: FileTreeRepository;

  constructor(
    private readonly context: ServerContext,
    private readonly fileRepository: FileRepository,
    private readonly corruptionService: CorruptionService,
  ) {
    this.treeRepository = new FileTreeRepository(context.database);
  }

  /**
   * Makes the bytes durable, then commits the row that refers to them. `beforeCommit` runs in the
   * same transaction. The caller has verified the size and the hash of the staged file, which is
   * consumed whether or not the commit succeeds.
   */
  async commitFile(file: DatedFile, beforeCommit: TransactionCallback): Promise<FileItemRow> {
    const { database, dataDirectory, events } = this.context;
    const stagedPath = dataDirectory.getUploadPath(file.id);
    let row: FileItemRow | undefined;
    try {
      await this.corruptionService.repairFromStagedFile(file);
      const mimeType = await resolveMimeType(stagedPath, file.name, file.declaredMimeType);
      await moveFileDurably(stagedPath, dataDirectory.getOriginalPath(file.id));
      row = await database.runTransaction(async transaction => {
        const storedRow = await this.findOrInsertRow(file, mimeType, transaction);
        await beforeCommit(storedRow, transaction);
        return storedRow;
      });
    } finally {
      if (row?.id !== file.id) {
        await this.discardUnreferencedBytes(file.id);
      }
    }
    await events.emit('filesChanged', { userId: file.ownerId });
    return row;
  }

  private async findOrInsertRow(
    file: DatedFile,
    mimeType: string,
    transaction: Transaction,
  ): Promise<FileItemRow> {
    const { id, ownerId, name, sizeBytes, contentHash } = file;
    const duplicate =
      file.skipDuplicate &&
      (await this.fileRepository.findByContentHash(ownerId, contentHash, transaction));
    if (duplicate) {
      return duplicate;
    }
    // A directory that was deleted during the transfer must not take the new file with it.
    const parentPath = await this.treeRepository.findPath(file.parentId, transaction);
    const parentId = parentPath ? file.parentId : null;

    const category = getCategory(mimeType);
    // The media job replaces this time with the camera's, if the file records one.
    const captureTime =
      category === 'photo' || category === 'video'
        ? (parseCaptureTime(file.declaredTakenAt ?? '') ?? getDeviceCaptureTime(new Date()))
        : undefined;
    const mediaStatus = getInitialMediaStatus(category);
    return this.fileRepository.insertFileItem(
      {
        id,
        ownerId,
        parentId,
        name,
        sizeBytes,
        contentHash,
        mimeType,
        category,
        mediaStatus,
        modifiedAt: file.modifiedAt ?? getTimestamp(),
        ...captureTime,
      },
      transaction,
    );
  }

  private async discardUnreferencedBytes(fileItemId: string): Promise<void> {
    const { dataDirectory } = this.context;
    // After a failed fsync the kernel may drop the dirty pages, so the bytes cannot be reused.
    await fs.rm(dataDirectory.getUploadPath(fileItemId), { force: true });
    // COMMIT can report an error although the transaction is stored.
    if (!(await this.fileRepository.findById(fileItemId))) {
      await fs.rm(dataDirectory.getOriginalPath(fileItemId), { force: true });
    }
  }
}
