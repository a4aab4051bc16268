import type { FileItem, HashCheckResult } from '@homestow/contract';
import type { Transaction } from '../../database/transaction';
import type { ServerContext } from '../../server-context';
import { serializeFileItem, type FileItemRow } from '../files/file-item.model';
import { appendCopyNumber } from '../files/file-name';
import type { FileRepository } from '../files/file.repository';
import type { NotificationService } from '../notifications/notification.service';

interface HashRow {
  contentHash: string;
  fileItemId: string | null;
  isDeleted: 0 | 1;
}

export class BackupService {
  constructor(
    private readonly context: ServerContext,
    private readonly fileRepository: FileRepository,
    private readonly notificationService: NotificationService,
  ) {}

  /** Reads only the caller's files: a drive-wide answer would reveal those of other users. */
  async checkHashes(userId: string, contentHashes: string[]): Promise<HashCheckResult> {
    // One statement reads one snapshot, so a concurrent deletion cannot put a hash in both lists.
    const rows = await this.context.database.selectColumns<HashRow>(
      ['contentHash', 'fileItemId', 'isDeleted'],
      `SELECT value AS contentHash,
         (SELECT id FROM file_items WHERE ownerId = $userId AND contentHash = value
           AND trashedAt IS NULL AND corruptedAt IS NULL) AS fileItemId,
         (SELECT NOT EXISTS (
           SELECT 1 FROM file_items
           WHERE ownerId = $userId AND contentHash = value AND trashedAt IS NULL
         ) FROM backup_tombstones WHERE ownerId = $userId AND contentHash = value) IS 1 AS isDeleted
       FROM json_each($contentHashes)`,
      { userId, contentHashes: [...new Set(contentHashes)] },
    );
    return {
      existingFiles: rows.flatMap(({ contentHash, fileItemId }) =>
        fileItemId ? { contentHash, fileItemId } : [],
      ),
      deletedContentHashes: rows.filter(row => row.isDeleted).map(row => row.contentHash),
    };
  }

  reportFailure(userId: string, localAssetId: string): Promise<void> {
    return this.notificationService.notifyBackupFailed(userId, localAssetId);
  }

  async ensureBackupDirectory(userId: string, name: string): Promise<FileItem> {
    const directory = await this.context.database.runTransaction(transaction =>
      this.findOrInsertDirectory(userId, name, transaction),
    );
    await this.context.events.emit('filesChanged', { userId });
    return serializeFileItem(directory);
  }

  /** If a file has the name, every call resolves to the same "name (n)". */
  private async findOrInsertDirectory(
    ownerId: string,
    name: string,
    transaction: Transaction,
  ): Promise<FileItemRow> {
    for (let copyNumber = 0; ; copyNumber++) {
      const location = { ownerId, parentId: null, name: appendCopyNumber(name, copyNumber) };
      const existingRow = await this.fileRepository.findByName(location, transaction);
      if (!existingRow) {
        return this.fileRepository.insertDirectory(location, transaction);
      }
      if (existingRow.isFolder) {
        return existingRow;
      }
    }
  }
}
