import fs from 'node:fs/promises';
import { DAY_MS } from '@homestow/contract';
import { getTimestamp } from '../../database/timestamp';
import type { ServerContext } from '../../server-context';
import { tryAcquireLock } from '../../storage/file-lock';
import { statIfExists } from '../../storage/file-system';
import type { UploadReservationService } from './upload-reservation.service';
import type { UploadRow } from './upload.model';
import type { UploadService } from './upload.service';

/** An upload that receives no bytes for this long is deleted. */
const UPLOAD_EXPIRY_MS = 3 * DAY_MS;

/** Releases the disk space and the quota of uploads that will never finish. */
export class UploadCleanupService {
  constructor(
    private readonly context: ServerContext,
    private readonly reservationService: UploadReservationService,
    private readonly uploadService: UploadService,
  ) {}

  start(): void {
    const { events, tasks } = this.context;
    events.on('userRemoving', async ({ userId }) => {
      await this.discardUploads(upload => upload.ownerId === userId);
      await this.reservationService.deleteOwnerUploads(userId);
    });
    tasks.startTask('expire uploads', () => this.expireUploads());
    tasks.scheduleTask('expire uploads', '@hourly', () => this.expireUploads());
  }

  /** Discards what a killed import left. The caller holds the import lock. */
  discardImportUploads(): Promise<void> {
    return this.discardUploads(upload => upload.isImport === 1);
  }

  private async expireUploads(): Promise<void> {
    const { dataDirectory } = this.context;
    const cutoff = getTimestamp(-UPLOAD_EXPIRY_MS);
    const uploads = await this.reservationService.listUnfinishedUploads();
    const activeIds = new Set(
      uploads.filter(upload => upload.isImport || upload.createdAt >= cutoff).map(({ id }) => id),
    );
    // A file without a row is the temporary file of an interrupted repair or restore.
    const fileNames = await fs.readdir(dataDirectory.uploadsDirectory);
    for (const id of new Set([...uploads.map(upload => upload.id), ...fileNames])) {
      const lastWriteTimeMs = (await statIfExists(dataDirectory.getUploadPath(id)))?.ctimeMs ?? 0;
      if (!activeIds.has(id) && lastWriteTimeMs < Date.parse(cutoff)) {
        await this.uploadService.discardUpload(id);
      }
    }
    await this.reservationService.deleteCommittedUploads(cutoff);

    const importLock =
      uploads.some(upload => upload.isImport) && (await tryAcquireLock(dataDirectory, 'import'));
    if (importLock) {
      await this.discardImportUploads().finally(importLock.release);
    }
  }

  private async discardUploads(isDiscarded: (upload: UploadRow) => boolean): Promise<void> {
    const uploads = await this.reservationService.listUnfinishedUploads();
    for (const upload of uploads.filter(isDiscarded)) {
      await this.uploadService.discardUpload(upload.id);
    }
  }
}
