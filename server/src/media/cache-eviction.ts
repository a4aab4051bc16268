import fs from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@homestow/contract';
import { Mutex } from 'async-mutex';
import { hasErrorCode, statIfExists } from '../storage/file-system';

/** Eviction scans the directory, so each one frees enough space for many more writes. */
const FILL_RATIO_AFTER_EVICTION = 0.8;
const ACCESS_TIME_RESOLUTION_MS = HOUR_MS;

interface CachedFile {
  filePath: string;
  sizeBytes: number;
  accessTimeMs: number;
}

/** A purge may delete a directory at any time during a scan. */
async function listEntryPaths(directory: string): Promise<string[]> {
  try {
    return (await fs.readdir(directory)).map(name => path.join(directory, name));
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) {
      return [];
    }
    throw error;
  }
}

async function listCachedFiles(directory: string, files: CachedFile[] = []): Promise<CachedFile[]> {
  for (const entryPath of await listEntryPaths(directory)) {
    const stats = await statIfExists(entryPath);
    if (stats?.isDirectory()) {
      await listCachedFiles(entryPath, files);
    } else if (stats) {
      files.push({ filePath: entryPath, sizeBytes: stats.size, accessTimeMs: stats.atimeMs });
    }
  }
  return files;
}

function sumSizes(files: CachedFile[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

/** Records a use in the file's atime, which a disk mounted with `noatime` does not do itself. */
export async function recordAccess(
  filePath: string,
  times: { atime: Date; mtime: Date },
): Promise<void> {
  if (Date.now() - times.atime.getTime() > ACCESS_TIME_RESOLUTION_MS) {
    // A failure affects only the order of eviction, and must not fail the read.
    await fs.utimes(filePath, new Date(), times.mtime).catch(() => undefined);
  }
}

/** Keeps a directory under a size limit by deleting its least recently used files. */
export class CacheEviction {
  private readonly mutex = new Mutex();
  /** Unknown until the first scan. An upper bound afterwards, because purges are not counted. */
  private totalBytes?: number;

  constructor(
    private readonly directory: string,
    private readonly limitBytes: number,
  ) {}

  /** Counts a new file, and evicts other files if the directory now exceeds the limit. */
  registerFile(newFilePath: string, sizeBytes: number): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.totalBytes !== undefined && this.totalBytes + sizeBytes <= this.limitBytes) {
        this.totalBytes += sizeBytes;
        return;
      }
      const files = await listCachedFiles(this.directory);
      this.totalBytes = sumSizes(files);
      if (this.totalBytes > this.limitBytes) {
        const excessBytes = this.totalBytes - this.limitBytes * FILL_RATIO_AFTER_EVICTION;
        const otherFiles = files.filter(file => file.filePath !== newFilePath);
        this.totalBytes -= await deleteOldestFiles(otherFiles, excessBytes);
      }
    });
  }

  evictBytes(byteCount: number): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const files = await listCachedFiles(this.directory);
      this.totalBytes = sumSizes(files) - (await deleteOldestFiles(files, byteCount));
    });
  }
}

/** Returns the number of deleted bytes: at least `byteCount`, unless `files` have fewer. */
async function deleteOldestFiles(files: CachedFile[], byteCount: number): Promise<number> {
  let deletedBytes = 0;
  for (const file of files.toSorted((first, second) => first.accessTimeMs - second.accessTimeMs)) {
    if (deletedBytes >= byteCount) {
      break;
    }
    await fs.rm(file.filePath, { force: true });
    // rmdir() fails, as intended, while the directory holds other renditions.
    await fs.rmdir(path.dirname(file.filePath)).catch(() => undefined);
    deletedBytes += file.sizeBytes;
  }
  return deletedBytes;
}
