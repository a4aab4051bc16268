import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { hasErrorCode } from '../../storage/file-system';
import { isFileIntact } from '../../storage/hash-file';
import { getExportName, getPortableName } from './archive-name';

/** The errors with which drivers of exFAT, NTFS and SMB reject a character in a name. */
const INVALID_NAME_CODES = ['EINVAL', 'EILSEQ', 'ENOENT'];

/** One directory of an export. It never replaces an entry and never follows a symbolic link. */
export class OutputDirectory {
  /** Two long names can have the same truncation, and must not resolve to one entry. */
  private readonly usedPaths = new Set<string>();

  constructor(readonly directory: string) {}

  createTemporaryPath(): string {
    return path.join(this.directory, `.homestow-${randomUUID()}.tmp`);
  }

  /** Tells whether an earlier run has written this file. */
  async hasFile(name: string, contentHash: string): Promise<boolean> {
    for (const baseName of new Set([name, getPortableName(name)])) {
      for (const filePath of this.iterateUnusedPaths(baseName)) {
        const stats = await fs.lstat(filePath).catch(() => null);
        if (!stats) {
          break;
        }
        if (stats.isFile() && (await isFileIntact(filePath, contentHash))) {
          this.usedPaths.add(filePath);
          return true;
        }
      }
    }
    return false;
  }

  /** Gives the file at `temporaryPath` its final name, and returns that path. */
  async addFile(name: string, temporaryPath: string): Promise<string> {
    // rename() replaces its target and exFAT has no link(), so an empty file takes the name first.
    const filePath = await this.createEntry(name, entryPath =>
      fs.writeFile(entryPath, '', { flag: 'wx' }),
    );
    await fs.rename(temporaryPath, filePath);
    return filePath;
  }

  /** Creates a subdirectory, or merges into an existing one, and returns its path. */
  addDirectory(name: string): Promise<string> {
    return this.createEntry(name, async entryPath => {
      if (!(await fs.lstat(entryPath).catch(() => null))?.isDirectory()) {
        await fs.mkdir(entryPath, { mode: 0o700 });
      }
    });
  }

  private async createEntry(
    name: string,
    createAtPath: (entryPath: string) => Promise<void>,
  ): Promise<string> {
    const unusedPaths = this.iterateUnusedPaths(name);
    for (;;) {
      const entryPath = unusedPaths.next().value;
      try {
        await createAtPath(entryPath);
        this.usedPaths.add(entryPath);
        return entryPath;
      } catch (error) {
        const isNameInvalid = INVALID_NAME_CODES.some(code => hasErrorCode(error, code));
        if (isNameInvalid && getPortableName(name) !== name) {
          return this.createEntry(getPortableName(name), createAtPath);
        }
        if (!hasErrorCode(error, 'EEXIST')) {
          throw error;
        }
      }
    }
  }

  private *iterateUnusedPaths(name: string): Generator<string, never> {
    for (let copyNumber = 0; ; copyNumber++) {
      const entryPath = path.join(this.directory, getExportName(name, copyNumber));
      if (!this.usedPaths.has(entryPath)) {
        yield entryPath;
      }
    }
  }
}
