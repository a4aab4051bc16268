import { formatCaptureTime, getDeviceCaptureTime } from '../../media/capture-time';
import type { ServerContext } from '../../server-context';
import { copyFileVerified } from '../../storage/copy-file';
import { describeError, getFileSize } from '../../storage/file-system';
import { hashFile } from '../../storage/hash-file';
import type { FileAccessService } from '../files/file-access.service';
import type { FileCommitService } from '../files/file-commit.service';
import type { FileItemRow } from '../files/file-item.model';
import type { FileRepository } from '../files/file.repository';
import type { UploadReservationService } from '../uploads/upload-reservation.service';
import type { UploadService } from '../uploads/upload.service';
import { iterateNumberedNames } from './archive-name';
import type { InputEntry } from './input-tree';

/** The directory on the drive that receives the entries of one input directory. */
export interface ImportTarget {
  ownerId: string;
  parentId: string | null;
  /** The name keys of all those entries, which a numbered name must avoid. */
  entryKeys: ReadonlySet<string>;
}

/** A fault of one input file. The import continues with the next. */
export class InputFileError extends Error {}

/** Stored times sort as text, which needs a year of four digits. */
function getModificationTime({ stats }: InputEntry): Date {
  const year = stats.mtime.getUTCFullYear();
  return year >= 0 && year <= 9999 ? stats.mtime : new Date();
}

/** Stores one file or directory, unless an earlier run has stored it. */
export class EntryImporter {
  constructor(
    private readonly context: ServerContext,
    private readonly fileRepository: FileRepository,
    private readonly fileAccessService: FileAccessService,
    private readonly fileCommitService: FileCommitService,
    private readonly reservationService: UploadReservationService,
    private readonly uploadService: UploadService,
  ) {}

  /** Merges into an existing directory of the same name. Returns the directory's id. */
  async importDirectory(entry: InputEntry, target: ImportTarget): Promise<string> {
    const { name, existingRow } = await this.resolveName(entry, target, row => row.isFolder === 1);
    if (existingRow) {
      return existingRow.id;
    }
    const { ownerId, parentId } = target;
    return this.context.database.runTransaction(async transaction => {
      await this.fileAccessService.assertOwnedDirectory(ownerId, parentId, transaction);
      const { id } = await this.fileRepository.insertDirectory(
        { ownerId, parentId, name },
        transaction,
      );
      const modifiedAt = getModificationTime(entry).toISOString();
      await this.fileRepository.updateFileItem(id, { modifiedAt }, transaction);
      return id;
    });
  }

  /** Returns false if the file is already stored. Compares content, never only size and date. */
  async importFile(entry: InputEntry, target: ImportTarget): Promise<boolean> {
    const { dataDirectory, tasks } = this.context;
    const signal = tasks.shutdownSignal;
    const contentHash = await hashFile(entry.entryPath, signal).catch((error: unknown) => {
      signal.throwIfAborted();
      throw new InputFileError(describeError(error));
    });
    const { name, existingRow } = await this.resolveName(
      entry,
      target,
      row => row.contentHash === contentHash,
    );
    if (existingRow?.corruptedAt === null) {
      return false;
    }

    const modificationTime = getModificationTime(entry);
    const { row: upload } = await this.reservationService.reserveUpload(
      target.ownerId,
      {
        parentId: target.parentId,
        name,
        sizeBytes: entry.stats.size,
        contentHash,
        takenAt: formatCaptureTime(getDeviceCaptureTime(modificationTime)),
      },
      { isImport: true },
    );
    try {
      const targetPath = dataDirectory.getUploadPath(upload.id);
      const request = { sourcePath: entry.entryPath, targetPath, contentHash, signal };
      if (
        !(await copyFileVerified(request)) ||
        (await getFileSize(targetPath)) !== upload.sizeBytes
      ) {
        throw new InputFileError('the file changed, or became unreadable, during the import');
      }
      await this.fileCommitService.commitFile(
        { ...upload, modifiedAt: modificationTime.toISOString() },
        (file, transaction) =>
          this.reservationService.markCommitted(upload.id, file.id, transaction),
      );
      return true;
    } catch (error) {
      await this.uploadService.discardUpload(upload.id);
      throw error;
    }
  }

  /** Finds the first of `name`, `name (1)` and so on that is unused or holds a matching item. */
  private async resolveName(
    entry: InputEntry,
    { ownerId, parentId, entryKeys }: ImportTarget,
    isMatch: (row: FileItemRow) => boolean,
  ): Promise<{ name: string; existingRow?: FileItemRow }> {
    const numberedNames = iterateNumberedNames(entry.name, entryKeys);
    for (let name = entry.name; ; name = numberedNames.next().value) {
      const existingRow = await this.fileRepository.findByName({ ownerId, parentId, name });
      if (!existingRow || isMatch(existingRow)) {
        return { name, existingRow };
      }
    }
  }
}
