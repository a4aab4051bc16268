import fs, { type FileHandle } from 'node:fs/promises';
import { type FileItem, type Upload } from '@homestow/contract';
import { formatCaptureTime } from '../../media/capture-time';
import type { ServerContext } from '../../server-context';
import { hasErrorCode, STREAM_BUFFER_BYTES } from '../../storage/file-system';
import type { FileAccessService } from '../files/file-access.service';
import type { FileItemRow } from '../files/file-item.model';
import { createCorruptionError, getIntactOriginalPath } from '../files/intact-original';
import { KeyedMutex } from './keyed-mutex';
import type { UploadService } from './upload.service';

/** A copy is an upload from the drive's own disk, with the same quota, hash and fsync rules. */
export class FileCopyService {
  /** Two concurrent copies of the same content would write to the same unfinished upload. */
  private readonly copyMutex = new KeyedMutex();

  constructor(
    private readonly context: ServerContext,
    private readonly fileAccessService: FileAccessService,
    private readonly uploadService: UploadService,
  ) {}

  /** Returns null if the copy outlasts the request and continues in the background. */
  async copyFile(
    userId: string,
    fileItemId: string,
    parentId: string | null,
  ): Promise<FileItem | null> {
    const source = await this.fileAccessService.getReadableFile(userId, fileItemId);
    const copy = this.copyMutex.runExclusive(`${userId}:${source.contentHash}`, () =>
      this.uploadOriginal(userId, source, parentId),
    );
    return (await this.context.tasks.waitUntilDeadline('copy file', copy)) ?? null;
  }

  private async uploadOriginal(
    userId: string,
    source: FileItemRow,
    parentId: string | null,
  ): Promise<FileItem | null> {
    const { takenAt, takenAtLocal } = source;
    const handle = await fs.open(await getIntactOriginalPath(this.context.dataDirectory, source));
    try {
      const { upload } = await this.uploadService.createUpload(userId, {
        parentId,
        name: source.name,
        sizeBytes: source.sizeBytes,
        contentHash: source.contentHash ?? '',
        mimeType: source.mimeType,
        takenAt: takenAt && takenAtLocal && formatCaptureTime({ takenAt, takenAtLocal }),
      });
      return await this.sendOriginal(userId, upload, handle);
    } catch (error) {
      throw hasErrorCode(error, 'hash_mismatch') ? createCorruptionError(source.id) : error;
    } finally {
      await handle.close();
    }
  }

  /** No client knows the upload's id, so a failure must release its reservation here. */
  private async sendOriginal(
    userId: string,
    { id, offset, sizeBytes }: Upload,
    handle: FileHandle,
  ): Promise<FileItem | null> {
    try {
      const body = handle.createReadStream({ start: offset, highWaterMark: STREAM_BUFFER_BYTES });
      const result = await this.uploadService.writeChunk(userId, id, offset, body);
      if (result.offset < sizeBytes) {
        throw new Error(`the source of uploadId ${id} is unreadable from offset ${result.offset}`);
      }
      return result.fileItem;
    } catch (error) {
      await this.uploadService.discardUpload(id);
      throw error;
    }
  }
}
