import type { Stats } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { describeError } from '../../storage/file-system';
import type { ArchiveObserver } from './archive-observer';

export interface InputEntry {
  /** Bytes, because a name in an old archive need not be UTF-8. */
  entryPath: Buffer;
  name: string;
  stats: Stats;
}

/** Reads the directories of an import. It never follows a symbolic link. */
export class InputTree {
  /** `excludedDirectories` hold the files of all users, and may be inside the input directory. */
  constructor(
    private readonly excludedDirectories: string[],
    private readonly signal: AbortSignal,
  ) {}

  /** Returns the regular files and subdirectories in a stable order, and reports other entries. */
  async listEntries(directory: Buffer, observer?: ArchiveObserver): Promise<InputEntry[]> {
    const names = await fs.readdir(directory, { encoding: 'buffer' }).catch((error: unknown) => {
      observer?.onFailure(String(directory), describeError(error));
      return [];
    });
    const entries: InputEntry[] = [];
    for (const name of names.sort(Buffer.compare)) {
      this.signal.throwIfAborted();
      const entryPath = Buffer.concat([directory, Buffer.from(path.sep), name]);
      try {
        const stats = await fs.lstat(entryPath);
        const reason = this.getExclusionReason(String(entryPath), stats);
        if (reason) {
          observer?.onNotice(String(entryPath), `skipped: ${reason}`);
        } else {
          entries.push({ entryPath, name: String(name), stats });
        }
      } catch (error) {
        observer?.onFailure(String(entryPath), describeError(error));
      }
    }
    return entries;
  }

  async measureDirectory(directory: Buffer): Promise<number> {
    let totalBytes = 0;
    for (const { entryPath, stats } of await this.listEntries(directory)) {
      totalBytes += stats.isDirectory() ? await this.measureDirectory(entryPath) : stats.size;
    }
    return totalBytes;
  }

  private getExclusionReason(entryPath: string, stats: Stats): string | null {
    if (stats.isSymbolicLink()) {
      return 'symbolic link';
    }
    if (this.excludedDirectories.includes(path.normalize(entryPath))) {
      return "the drive's own directory";
    }
    return stats.isFile() || stats.isDirectory() ? null : 'not a regular file';
  }
}
