import type { Database } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { FileItemRow } from './file-item.model';
import type { FileRepository } from './file.repository';

/**
 * The one place that decides who may read or change a file item. An item that the user may not
 * see, or that is in Trash, raises the same error as one that does not exist.
 */
export class FileAccessService {
  constructor(
    private readonly database: Database,
    private readonly fileRepository: FileRepository,
  ) {}

  /** Grants changing, posting and linking a file or a directory. */
  async getOwnedItem(
    userId: string,
    fileItemId: string,
    transaction?: Transaction,
  ): Promise<FileItemRow> {
    const row = await this.fileRepository.findById(fileItemId, transaction);
    if (!row || row.ownerId !== userId || row.trashedAt !== null) {
      throw new ApiError('not_found', `fileItemId ${fileItemId} does not exist`);
    }
    return row;
  }

  /** Grants listing a directory and adding to it. A null `parentId` is the user's root. */
  async assertOwnedDirectory(
    userId: string,
    parentId: string | null,
    transaction?: Transaction,
  ): Promise<void> {
    if (parentId !== null && !(await this.getOwnedItem(userId, parentId, transaction)).isFolder) {
      throw new ApiError('invalid_input', `parentId: ${parentId} is not a directory`, {
        field: 'parentId',
      });
    }
  }

  /**
   * Grants reading and copying a file's content and its renditions: to its owner, and to the
   * members of a circle to which it is posted.
   */
  async getReadableFile(userId: string, fileItemId: string): Promise<FileItemRow> {
    const row = await this.fileRepository.findById(fileItemId);
    if (!row || row.trashedAt !== null || !(await this.isReader(userId, row))) {
      throw new ApiError('not_found', `fileItemId ${fileItemId} does not exist`);
    }
    if (row.isFolder) {
      throw new ApiError('not_found', `fileItemId ${fileItemId} is a directory and has no content`);
    }
    return row;
  }

  private async isReader(userId: string, row: FileItemRow): Promise<boolean> {
    if (row.ownerId === userId) {
      return true;
    }
    const share = await this.database.selectRow(
      `SELECT 1 FROM post_items CROSS JOIN posts ON posts.id = postId
       CROSS JOIN circle_members USING (circleId)
       WHERE fileItemId = $fileItemId AND removedAt IS NULL AND userId = $userId LIMIT 1`,
      { userId, fileItemId: row.id },
    );
    return share !== undefined;
  }
}
