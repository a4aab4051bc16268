import fs from 'node:fs/promises';
import path from 'node:path';
import type { ServerContext } from '../../server-context';
import type { DiskReserve } from '../../storage/disk-reserve';
import { isDiskFullError } from '../../storage/disk-space';
import { copyFileVerified } from '../../storage/copy-file';
import { syncPath } from '../../storage/durable-file';
import { describeError, getFileSize, isOnSameFileSystem } from '../../storage/file-system';
import { hashFile } from '../../storage/hash-file';
import type { FileItemRow } from '../files/file-item.model';
import { groupByParentId } from '../files/group-by-parent';
import { resolveArchiveDirectory } from './archive-directory';
import type { ArchiveObserver } from './archive-observer';
import { OutputDirectory } from './output-directory';

type ExportItem = Pick<
  FileItemRow,
  'id' | 'parentId' | 'name' | 'sizeBytes' | 'contentHash' | 'modifiedAt'
>;

interface ExportRun {
  itemsByParentId: Map<string | null, ExportItem[]>;
  /** An export to the drive's own disk must leave its reserve free. */
  isOnDataDisk: boolean;
  observer: ArchiveObserver;
}

async function setModificationTime(entryPath: string, { modifiedAt }: ExportItem): Promise<void> {
  await fs.utimes(entryPath, new Date(), new Date(modifiedAt));
}

/** Writes a user's files, except those in Trash, under their own names and dates. */
export class ExportService {
  constructor(
    private readonly context: ServerContext,
    private readonly diskReserve: DiskReserve,
  ) {}

  async exportFiles(
    ownerId: string,
    outputDirectory: string,
    observer: ArchiveObserver,
  ): Promise<void> {
    const { configuration, database } = this.context;
    const realDirectory = await resolveArchiveDirectory(outputDirectory, configuration);
    await fs.mkdir(realDirectory, { recursive: true, mode: 0o700 });

    // One query, so that a move during the export neither omits nor repeats a file.
    const items = await database.selectRows<ExportItem>(
      `SELECT id, parentId, name, sizeBytes, contentHash, modifiedAt FROM file_items
       WHERE ownerId = $ownerId AND trashedAt IS NULL ORDER BY sequence`,
      { ownerId },
    );
    const itemsByParentId = groupByParentId(items);
    observer.onStart(items.reduce((sum, item) => sum + item.sizeBytes, 0));

    const isOnDataDisk = await isOnSameFileSystem(realDirectory, configuration.dataDirectory);
    await this.exportChildren({ itemsByParentId, isOnDataDisk, observer }, null, realDirectory);
  }

  private async exportChildren(
    run: ExportRun,
    parentId: string | null,
    directory: string,
  ): Promise<void> {
    const signal = this.context.tasks.shutdownSignal;
    const output = new OutputDirectory(directory);
    for (const item of run.itemsByParentId.get(parentId) ?? []) {
      signal.throwIfAborted();
      try {
        const entryPath =
          item.contentHash === null
            ? await this.exportDirectory(run, item, output)
            : await this.exportFile(run, item, item.contentHash, output);
        if (entryPath && path.basename(entryPath) !== item.name) {
          run.observer.onNotice(entryPath, `renamed from ${item.name}`);
        }
      } catch (error) {
        if (signal.aborted || isDiskFullError(error)) {
          throw error;
        }
        run.observer.onFailure(`${directory}${path.sep}${item.name}`, describeError(error));
      }
    }
    await syncPath(directory);
  }

  private async exportDirectory(
    run: ExportRun,
    item: ExportItem,
    output: OutputDirectory,
  ): Promise<string> {
    const directory = await output.addDirectory(item.name);
    await this.exportChildren(run, item.id, directory);
    await setModificationTime(directory, item);
    return directory;
  }

  /** Returns the path of the new file, or null if an earlier run has written it. */
  private async exportFile(
    { isOnDataDisk, observer }: ExportRun,
    item: ExportItem,
    contentHash: string,
    output: OutputDirectory,
  ): Promise<string | null> {
    if (await output.hasFile(item.name, contentHash)) {
      observer.onFile(item.sizeBytes, false);
      return null;
    }
    if (isOnDataDisk) {
      await this.diskReserve.assertBytesAvailable(item.sizeBytes);
    }
    const sourcePath = this.context.dataDirectory.getOriginalPath(item.id);
    const targetPath = output.createTemporaryPath();
    const signal = this.context.tasks.shutdownSignal;
    try {
      if (!(await copyFileVerified({ sourcePath, targetPath, contentHash, signal }))) {
        throw new Error(await this.keepCorruptedCopy(item, targetPath, output));
      }
      await setModificationTime(targetPath, item);
      await syncPath(targetPath);
      const filePath = await output.addFile(item.name, targetPath);
      observer.onFile(item.sizeBytes, true);
      return filePath;
    } finally {
      await fs.rm(targetPath, { force: true });
    }
  }

  /** Most of a corrupted photo is often still visible. Returns the message for the operator. */
  private async keepCorruptedCopy(
    item: ExportItem,
    temporaryPath: string,
    output: OutputDirectory,
  ): Promise<string> {
    if ((await getFileSize(temporaryPath)) === 0) {
      return 'the original is missing or unreadable';
    }
    const name = `${item.name}.corrupted`;
    if (!(await output.hasFile(name, await hashFile(temporaryPath)))) {
      await output.addFile(name, temporaryPath);
    }
    return `the original is corrupted; its bytes are in ${name}`;
  }
}
