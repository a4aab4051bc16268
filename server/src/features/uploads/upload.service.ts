import type { Readable } from 'node:stream';
import type { CreateUploadRequest, Upload } from '@homestow/contract';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { FileCommitService } from '../files/file-commit.service';
import { serializeFileItem, type FileItemRow } from '../files/file-item.model';
import type { FileRepository } from '../files/file.repository';
import type { QuotaService } from '../quota/quota.service';
import { KeyedMutex } from './keyed-mutex';
import { PartialFileStore } from './partial-file-store';
import type { UploadReservationService } from './upload-reservation.service';
import type { UploadRow } from './upload.model';

function describeUnfinishedUpload({ id, sizeBytes }: UploadRow, offset: number): Upload {
  return { id, offset, sizeBytes, fileItem: null };
}

function describeCommittedUpload(id: string, file: FileItemRow): Upload {
  const { sizeBytes } = file;
  return { id, offset: sizeBytes, sizeBytes, fileItem: serializeFileItem(file) };
}

/** The resumable upload protocol. */
export class UploadService {
  private readonly partialFiles: PartialFileStore;
  private readonly uploadMutex = new KeyedMutex();
  /** The request that is sending bytes, by upload id. */
  private readonly activeChunks = new Map<string, { offset: number; body: Readable }>();

  constructor(
    private readonly context: ServerContext,
    private readonly reservationService: UploadReservationService,
    private readonly fileRepository: FileRepository,
    private readonly fileCommitService: FileCommitService,
    private readonly quotaService: QuotaService,
  ) {
    this.partialFiles = new PartialFileStore(context.dataDirectory);
  }

  /** Must finish before a listener accepts requests. */
  async start(): Promise<void> {
    for (const upload of await this.reservationService.listUnfinishedUploads()) {
      // A running import may be between its rename and its transaction.
      if (!upload.isImport) {
        await this.partialFiles.reclaimOriginal(upload.id);
      }
    }
  }

  async createUpload(
    userId: string,
    request: CreateUploadRequest,
  ): Promise<{ upload: Upload; isNew: boolean }> {
    const duplicate =
      request.skipDuplicate &&
      (await this.fileRepository.findByContentHash(userId, request.contentHash));
    if (duplicate) {
      return { upload: describeCommittedUpload(duplicate.id, duplicate), isNew: false };
    }
    const { row, isNew } = await this.reservationService.reserveUpload(userId, request);
    const upload = isNew ? describeUnfinishedUpload(row, 0) : await this.getUpload(userId, row.id);
    return { upload, isNew };
  }

  /** Waits for a running commit, and repeats one that a restart interrupted. */
  async getUpload(userId: string, uploadId: string): Promise<Upload> {
    const row = await this.reservationService.getOwnedUpload(userId, uploadId);
    const activeChunk = this.activeChunks.get(row.id);
    if (activeChunk) {
      return describeUnfinishedUpload(row, activeChunk.offset);
    }
    const commit = this.uploadMutex.runExclusive(row.id, async () =>
      this.commitIfComplete(await this.reservationService.getOwnedUpload(userId, uploadId)),
    );
    return this.waitForCommit(row, commit);
  }

  async writeChunk(
    userId: string,
    uploadId: string,
    offset: number,
    body: Readable,
  ): Promise<Upload> {
    if (this.uploadMutex.isLocked(uploadId)) {
      // Only the owner may abort, or wait for, the request that holds the lock.
      await this.reservationService.getOwnedUpload(userId, uploadId);
      this.abortActiveChunk(uploadId);
    }
    const releaseLock = await this.uploadMutex.acquireLock(uploadId);
    let row: UploadRow;
    try {
      row = await this.reservationService.getOwnedUpload(userId, uploadId);
      await this.appendChunk(row, offset, body);
    } catch (error) {
      releaseLock();
      throw error;
    }
    return this.waitForCommit(row, this.commitIfComplete(row).finally(releaseLock));
  }

  async cancelUpload(userId: string, uploadId: string): Promise<void> {
    const row = await this.reservationService.getOwnedUpload(userId, uploadId);
    await this.discardUpload(row.id);
  }

  /** Deletes an upload with its uncommitted bytes. It performs no access check. */
  async discardUpload(uploadId: string): Promise<void> {
    this.abortActiveChunk(uploadId);
    await this.uploadMutex.runExclusive(uploadId, async () => {
      if (!(await this.fileRepository.findById(uploadId))) {
        await this.partialFiles.reclaimOriginal(uploadId);
      }
      await this.partialFiles.removeFile(uploadId);
      await this.reservationService.deleteUpload(uploadId);
    });
  }

  /** A client that sends a second request has abandoned the first, which may never end. */
  private abortActiveChunk(uploadId: string): void {
    this.activeChunks.get(uploadId)?.body.destroy();
    this.activeChunks.delete(uploadId);
  }

  private async appendChunk(row: UploadRow, offset: number, body: Readable): Promise<void> {
    if (row.fileItemId) {
      return;
    }
    const storedOffset = await this.partialFiles.getSize(row.id);
    if (offset !== storedOffset) {
      // The last chunk is repeated before its commit: the commit that follows answers it.
      if (storedOffset === row.sizeBytes) {
        return;
      }
      throw new ApiError('offset_mismatch', `offset ${offset} is not the next, ${storedOffset}`, {
        offset: storedOffset,
      });
    }
    this.activeChunks.set(row.id, { offset, body });
    try {
      await this.quotaService.ensureReservedBytesFit(row.sizeBytes - offset);
      await this.partialFiles.appendBytes(row, offset, body);
      if (!this.activeChunks.has(row.id)) {
        // abortActiveChunk() ran: the retry sends this chunk again from its first byte.
        await this.partialFiles.truncateFile(row.id, offset);
      }
    } finally {
      this.activeChunks.delete(row.id);
    }
  }

  /** A slow commit continues in the background. */
  private async waitForCommit(row: UploadRow, commit: Promise<Upload>): Promise<Upload> {
    const upload = await this.context.tasks.waitUntilDeadline('commit upload', commit);
    const offset = this.activeChunks.get(row.id)?.offset ?? row.sizeBytes;
    return upload ?? describeUnfinishedUpload(row, offset);
  }

  /** `row` must have been read with the upload's lock held. */
  private async commitIfComplete(row: UploadRow): Promise<Upload> {
    if (row.fileItemId) {
      const file = await this.fileRepository.findById(row.fileItemId);
      if (!file) {
        throw new ApiError('not_found', `the file of uploadId ${row.id} was deleted`);
      }
      return describeCommittedUpload(row.id, file);
    }
    const offset = await this.partialFiles.getSize(row.id);
    // An empty file is complete once its PUT has created it.
    const hasFile = offset > 0 || (await this.partialFiles.getLastWriteTimeMs(row.id)) > 0;
    if (offset < row.sizeBytes || !hasFile) {
      return describeUnfinishedUpload(row, offset);
    }
    const actualHash = await this.partialFiles.computeHash(row.id);
    if (actualHash !== row.contentHash) {
      await this.partialFiles.removeFile(row.id);
      await this.reservationService.deleteUpload(row.id);
      throw new ApiError(
        'hash_mismatch',
        `the received bytes have the SHA-256 ${actualHash}; contentHash is ${row.contentHash}`,
      );
    }
    const file = await this.fileCommitService.commitFile(row, (storedFile, transaction) =>
      this.reservationService.markCommitted(row.id, storedFile.id, transaction),
    );
    return describeCommittedUpload(row.id, file);
  }
}
