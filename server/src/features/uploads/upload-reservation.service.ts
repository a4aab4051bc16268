import { randomUUID } from 'node:crypto';
import type { CreateUploadRequest } from '@homestow/contract';
import type { Database } from '../../database/database';
import { getTimestamp } from '../../database/timestamp';
import type { TableModel, Transaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { FileAccessService } from '../files/file-access.service';
import { getNameKey } from '../files/file-name';
import type { QuotaService } from '../quota/quota.service';
import { defineUploadModel, type UploadRow } from './upload.model';

interface Reservation {
  row: UploadRow;
  isNew: boolean;
}

/** Owns the rows of the `uploads` table. */
export class UploadReservationService {
  private readonly uploadModel: TableModel<UploadRow>;

  constructor(
    private readonly database: Database,
    private readonly fileAccessService: FileAccessService,
    private readonly quotaService: QuotaService,
  ) {
    this.uploadModel = defineUploadModel(database.writeConnection);
  }

  /** A repeated request returns the unfinished upload of the first one. */
  async reserveUpload(
    ownerId: string,
    request: CreateUploadRequest,
    options: { isImport?: boolean } = {},
  ): Promise<Reservation> {
    const { parentId, name, sizeBytes, contentHash } = request;
    const isImport = options.isImport ? 1 : 0;
    const identity = { ownerId, parentId, name, sizeBytes, contentHash, isImport } as const;
    // No transaction: `parentId` and `isRepair` can become stale during the transfer in any case,
    // so `FileCommitService` checks both again.
    await this.fileAccessService.assertOwnedDirectory(ownerId, parentId);
    const isRepair = await this.isRepairRequest(ownerId, request);
    const insertReservation = async (transaction: Transaction): Promise<Reservation> => {
      const existingRow = await this.database.selectRow<UploadRow>(
        `SELECT * FROM uploads WHERE ownerId = $ownerId AND contentHash = $contentHash
         AND sizeBytes = $sizeBytes AND parentId IS $parentId AND name = $name
         AND isImport = $isImport AND fileItemId IS NULL`,
        identity,
        transaction,
      );
      if (existingRow) {
        return { row: existingRow, isNew: false };
      }
      await this.quotaService.assertSpaceAvailable(ownerId, { sizeBytes, isRepair }, transaction);
      const row: UploadRow = {
        ...identity,
        id: randomUUID(),
        declaredMimeType: request.mimeType ?? null,
        declaredTakenAt: request.takenAt ?? null,
        skipDuplicate: request.skipDuplicate || isRepair ? 1 : 0,
        fileItemId: null,
        createdAt: getTimestamp(),
      };
      await transaction.insertRow(this.uploadModel, row);
      return { row, isNew: true };
    };
    return this.quotaService.retryAfterEviction(() =>
      this.database.runTransaction(insertReservation),
    );
  }

  async getOwnedUpload(ownerId: string, uploadId: string): Promise<UploadRow> {
    const row = await this.database.selectRow<UploadRow>(
      'SELECT * FROM uploads WHERE id = $uploadId AND ownerId = $ownerId',
      { uploadId, ownerId },
    );
    if (!row) {
      throw new ApiError('not_found', `uploadId ${uploadId} does not exist`);
    }
    return row;
  }

  listUnfinishedUploads(): Promise<UploadRow[]> {
    return this.database.selectRows('SELECT * FROM uploads WHERE fileItemId IS NULL');
  }

  async markCommitted(id: string, fileItemId: string, transaction: Transaction): Promise<void> {
    const rowCount = await this.database.executeStatement(
      'UPDATE uploads SET fileItemId = $fileItemId WHERE id = $id',
      { id, fileItemId },
      transaction,
    );
    // The removal of the user has withdrawn the reservation.
    if (rowCount === 0) {
      throw new ApiError('not_found', `uploadId ${id} does not exist`);
    }
  }

  async deleteUpload(id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      transaction.deleteRows(this.uploadModel, { id }),
    );
  }

  async deleteOwnerUploads(ownerId: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      transaction.deleteRows(this.uploadModel, { ownerId }),
    );
  }

  /** A committed row exists only to answer a repeated last chunk. */
  async deleteCommittedUploads(createdBefore: string): Promise<void> {
    await this.database.commitStatement(
      'DELETE FROM uploads WHERE fileItemId IS NOT NULL AND createdAt < $createdBefore',
      { createdBefore },
    );
  }

  /** A backup of a corrupted file's content, or an upload to its location, adds no file. */
  private async isRepairRequest(
    ownerId: string,
    { parentId, name, sizeBytes, contentHash, skipDuplicate }: CreateUploadRequest,
  ): Promise<boolean> {
    const corruptedFiles = await this.database.selectRows<{
      parentId: string | null;
      nameKey: string;
    }>(
      `SELECT parentId, nameKey FROM file_items WHERE ownerId = $ownerId
       AND contentHash = $contentHash AND sizeBytes = $sizeBytes
       AND corruptedAt IS NOT NULL AND trashedAt IS NULL`,
      { ownerId, contentHash, sizeBytes },
    );
    return corruptedFiles.some(
      file => skipDuplicate || (file.parentId === parentId && file.nameKey === getNameKey(name)),
    );
  }
}
