import { createHash, type Hash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../http/api-error';
import type { DataDirectory } from '../../storage/data-directory';
import { isDiskFullError } from '../../storage/disk-space';
import { syncPath } from '../../storage/durable-file';
import { getFileSize, statIfExists, STREAM_BUFFER_BYTES } from '../../storage/file-system';
import { hashFile } from '../../storage/hash-file';
import type { UploadRow } from './upload.model';

const MAX_CACHED_HASHES = 1_000;

/** The bytes of unfinished uploads. The caller serializes the operations on one upload. */
export class PartialFileStore {
  /** The running hash of each whole partial file. It spares the commit a second read. */
  private readonly runningHashes = new LRUCache<string, Hash>({ max: MAX_CACHED_HASHES });

  constructor(private readonly dataDirectory: DataDirectory) {}

  getSize(uploadId: string): Promise<number> {
    return getFileSize(this.dataDirectory.getUploadPath(uploadId));
  }

  /** Returns 0 if no byte was written. */
  async getLastWriteTimeMs(uploadId: string): Promise<number> {
    return (await statIfExists(this.dataDirectory.getUploadPath(uploadId)))?.mtimeMs ?? 0;
  }

  /**
   * Appends `body` to the file, whose size must be `offset`. If the connection breaks, the bytes
   * that arrived are kept and the call resolves.
   */
  async appendBytes(upload: UploadRow, offset: number, body: Readable): Promise<void> {
    // Earlier chunks reach the disk during the transfer, which shortens the fsync of the commit.
    const [syncResult, writeResult] = await Promise.allSettled([
      offset > 0 && syncPath(this.dataDirectory.getUploadPath(upload.id)),
      this.writeBody(upload, offset, body),
    ]);
    if (syncResult.status === 'rejected') {
      // The kernel may have dropped the dirty pages, and would not report that to a later fsync.
      await this.removeFile(upload.id);
      throw syncResult.reason;
    }
    if (writeResult.status === 'rejected') {
      throw writeResult.reason;
    }
  }

  private async writeBody(upload: UploadRow, offset: number, body: Readable): Promise<void> {
    const hash = offset === 0 ? createHash('sha256') : this.runningHashes.get(upload.id);
    this.runningHashes.delete(upload.id);
    let endOffset = offset;

    async function* readBody(): AsyncGenerator<Buffer> {
      try {
        // The request must stay open after an early exit, or no error response could be sent.
        for await (const buffer of body.iterator({ destroyOnReturn: false })) {
          endOffset += buffer.length;
          if (endOffset > upload.sizeBytes) {
            return;
          }
          hash?.update(buffer);
          yield buffer;
        }
      } catch (error) {
        if (!body.readableAborted) {
          throw error;
        }
      }
    }

    const filePath = this.dataDirectory.getUploadPath(upload.id);
    try {
      await pipeline(
        readBody,
        createWriteStream(filePath, { flags: 'a', highWaterMark: STREAM_BUFFER_BYTES }),
      );
    } catch (error) {
      // The database needs the space that the partial chunk took.
      if (isDiskFullError(error) && (await this.getSize(upload.id)) > offset) {
        await this.truncateFile(upload.id, offset);
      }
      throw error;
    }
    if (endOffset > upload.sizeBytes) {
      await this.truncateFile(upload.id, offset);
      throw new ApiError('invalid_input', `body: extends past sizeBytes ${upload.sizeBytes}`, {
        field: 'body',
      });
    }
    this.runningHashes.set(upload.id, hash);
  }

  async truncateFile(uploadId: string, sizeBytes: number): Promise<void> {
    this.runningHashes.delete(uploadId);
    await fs.truncate(this.dataDirectory.getUploadPath(uploadId), sizeBytes);
  }

  async computeHash(uploadId: string): Promise<string> {
    const runningHash = this.runningHashes.get(uploadId);
    return (
      runningHash?.copy().digest('hex') ?? hashFile(this.dataDirectory.getUploadPath(uploadId))
    );
  }

  async removeFile(uploadId: string): Promise<void> {
    this.runningHashes.delete(uploadId);
    await fs.rm(this.dataDirectory.getUploadPath(uploadId), { force: true });
  }

  /** Undoes the rename of a commit that a crash interrupted before its transaction. */
  async reclaimOriginal(uploadId: string): Promise<void> {
    const originalPath = this.dataDirectory.getOriginalPath(uploadId);
    if (await statIfExists(originalPath)) {
      await fs.rename(originalPath, this.dataDirectory.getUploadPath(uploadId));
    }
  }
}
