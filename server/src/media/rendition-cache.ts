import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../http/api-error';
import type { ServerContext } from '../server-context';
import type { DiskReserve } from '../storage/disk-reserve';
import { syncPath } from '../storage/durable-file';
import { getFileSize, hasErrorCode, statIfExists } from '../storage/file-system';
import { CacheEviction, recordAccess } from './cache-eviction';
import type { JobPriority, MediaQueue } from './media-queue';

/** The one rendition that is never evicted. */
export const THUMBNAIL_NAME = 'small.jpg';

export interface RenditionJob {
  fileItemId: string;
  /** The file name of the rendition, unique for the file item. Never a user's text. */
  name: string;
  /** The free space that `writeOutput` needs. */
  estimatedBytes: number;
  queue: MediaQueue;
  priority: JobPriority;
  /** `outputPath` is temporary and has no extension. */
  writeOutput(outputPath: string): Promise<void>;
}

/** Stores what is derived from originals. Every entry can be deleted and rendered again. */
export class RenditionCache {
  private readonly temporaryDirectory: string;
  private readonly eviction: CacheEviction;

  constructor(
    private readonly context: ServerContext,
    private readonly diskReserve: DiskReserve,
  ) {
    const { renditionsDirectory } = context.dataDirectory;
    this.temporaryDirectory = path.join(path.dirname(renditionsDirectory), 'temporary');
    this.eviction = new CacheEviction(renditionsDirectory, context.configuration.cacheLimitBytes);
  }

  /** Returns the path of the rendition, or undefined if it is not cached. */
  async findRendition(fileItemId: string, name: string): Promise<string | undefined> {
    const renditionPath = this.getRenditionPath(fileItemId, name);
    const stats = await statIfExists(renditionPath);
    // A thumbnail is not fsynced, so a power failure can leave it empty.
    if (!stats?.size) {
      return undefined;
    }
    if (name !== THUMBNAIL_NAME) {
      await recordAccess(renditionPath, stats);
    }
    return renditionPath;
  }

  /** Returns undefined if the small thumbnail is not cached, or is empty. */
  async readThumbnail(fileItemId: string): Promise<Buffer | undefined> {
    try {
      const bytes = await fs.readFile(this.getRenditionPath(fileItemId, THUMBNAIL_NAME));
      return bytes.length > 0 ? bytes : undefined;
    } catch (error) {
      if (hasErrorCode(error, 'ENOENT')) {
        return undefined;
      }
      throw error;
    }
  }

  /** Returns the path of the rendition, after running `job` if it is not cached. */
  async ensureRendition(job: RenditionJob): Promise<string> {
    const { fileItemId, name, queue, priority } = job;
    return (
      (await this.findRendition(fileItemId, name)) ??
      queue.runJob(`${fileItemId}/${name}`, priority, () => this.writeRendition(job))
    );
  }

  /** Deletes the least recently used renditions until `byteCount` bytes are free, or none is left. */
  evictBytes(byteCount: number): Promise<void> {
    return this.eviction.evictBytes(byteCount);
  }

  /** The directory is on the cache's file system, and is deleted when `operation` settles. */
  runInTemporaryDirectory<Result>(
    operation: (directory: string) => Promise<Result>,
  ): Promise<Result> {
    return this.runWithTemporaryPath(async directory => {
      await fs.mkdir(directory);
      return operation(directory);
    });
  }

  /** Deletes what the jobs of a crashed server left behind. */
  async deleteTemporaryFiles(): Promise<void> {
    await fs.rm(this.temporaryDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  private getRenditionPath(fileItemId: string, name: string): string {
    const { dataDirectory } = this.context;
    return name === THUMBNAIL_NAME
      ? dataDirectory.getThumbnailPath(fileItemId)
      : path.join(dataDirectory.getRenditionDirectory(fileItemId), name);
  }

  private async runWithTemporaryPath<Result>(
    operation: (temporaryPath: string) => Promise<Result>,
  ): Promise<Result> {
    const temporaryPath = path.join(this.temporaryDirectory, randomUUID());
    await fs.mkdir(this.temporaryDirectory, { recursive: true });
    try {
      return await operation(temporaryPath);
    } finally {
      await fs.rm(temporaryPath, { recursive: true, force: true, maxRetries: 3 });
    }
  }

  private async writeRendition(job: RenditionJob): Promise<string> {
    const renditionPath = this.getRenditionPath(job.fileItemId, job.name);
    const isEvictable = job.name !== THUMBNAIL_NAME;
    await this.ensureFreeSpace(job.estimatedBytes);
    await this.runWithTemporaryPath(async outputPath => {
      await job.writeOutput(outputPath);
      if (isEvictable) {
        await syncPath(outputPath);
      }
      await fs.mkdir(path.dirname(renditionPath), { recursive: true });
      await fs.rename(outputPath, renditionPath);
    });
    await this.discardIfPurged(job.fileItemId, renditionPath);
    if (isEvictable) {
      this.context.tasks.startTask('limit rendition cache', async () =>
        this.eviction.registerFile(renditionPath, await getFileSize(renditionPath)),
      );
    }
    return renditionPath;
  }

  private async ensureFreeSpace(sizeBytes: number): Promise<void> {
    const availableBytes = await this.diskReserve.getAvailableBytes(sizeBytes);
    if (sizeBytes > availableBytes) {
      await this.evictBytes(sizeBytes - availableBytes);
      await this.diskReserve.assertBytesAvailable(sizeBytes);
    }
  }

  /** A purge that ran during the job could not delete its output, which shows the file's content. */
  private async discardIfPurged(fileItemId: string, renditionPath: string): Promise<void> {
    const { database, dataDirectory } = this.context;
    const sql = 'SELECT 1 FROM file_items WHERE id = $fileItemId';
    if (!(await database.selectRow(sql, { fileItemId }))) {
      await fs.rm(renditionPath, { force: true });
      await fs.rm(dataDirectory.getRenditionDirectory(fileItemId), {
        recursive: true,
        force: true,
      });
      throw new ApiError('not_found', `fileItemId ${fileItemId} does not exist`);
    }
  }
}
