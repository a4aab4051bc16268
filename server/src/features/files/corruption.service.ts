import fs from 'node:fs/promises';
import type { FileItem, Page, PageQuery } from '@homestow/contract';
import { z } from 'zod';
import { createPage, decodeCursor } from '../../database/keyset-page';
import { getTimestamp } from '../../database/timestamp';
import type { ServerContext } from '../../server-context';
import { moveFileDurably } from '../../storage/durable-file';
import { serializeFileItem, type FileItemRow } from './file-item.model';
import { ORIGINAL_COLUMNS, type OriginalRow } from './originals';
import type { StagedFile } from './staged-file';

/** Owns `file_items.corruptedAt`. */
export class CorruptionService {
  constructor(private readonly context: ServerContext) {}

  countCorruptedFiles(): Promise<number> {
    return this.context.database.selectNumber(
      'SELECT COUNT(*) FROM file_items WHERE corruptedAt IS NOT NULL AND trashedAt IS NULL',
    );
  }

  listCorruptedOriginals(): Promise<OriginalRow[]> {
    return this.context.database.selectRows(
      `SELECT ${ORIGINAL_COLUMNS} FROM file_items WHERE corruptedAt IS NOT NULL`,
    );
  }

  async listCorruptedFiles(userId: string, { cursor, limit }: PageQuery): Promise<Page<FileItem>> {
    const rows = await this.context.database.selectRows<FileItemRow>(
      `SELECT * FROM file_items WHERE ownerId = $userId AND id > $lastId
       AND corruptedAt IS NOT NULL AND trashedAt IS NULL ORDER BY id LIMIT $rowCount`,
      { userId, lastId: cursor ? decodeCursor(cursor, z.string()) : '', rowCount: limit + 1 },
    );
    return createPage(rows.map(serializeFileItem), limit, file => file.id);
  }

  /** Does nothing for a file that was purged, or repaired, since `original` was read. */
  async markCorrupted(original: OriginalRow): Promise<void> {
    if (original.corruptedAt !== null) {
      return;
    }
    const { database, events, logger } = this.context;
    const rowCount = await database.commitStatement(
      'UPDATE file_items SET corruptedAt = $corruptedAt WHERE id = $id',
      { id: original.id, corruptedAt: getTimestamp() },
    );
    if (rowCount > 0) {
      logger.warn({ fileItemId: original.id }, 'original is corrupted');
      await events.emit('filesChanged', { userId: original.ownerId });
    }
  }

  /** Records that the original is intact again, and discards what its corruption may have altered. */
  async markRepaired({ id, ownerId }: OriginalRow): Promise<void> {
    const { database, dataDirectory, events, logger } = this.context;
    await fs.rm(dataDirectory.getThumbnailPath(id), { force: true });
    await fs.rm(dataDirectory.getRenditionDirectory(id), { force: true, recursive: true });
    const rowCount = await database.commitStatement(
      `UPDATE file_items SET corruptedAt = NULL, hasLocation = NULL,
       mediaStatus = IIF(mediaStatus = 'none', 'none', 'pending') WHERE id = $id`,
      { id },
    );
    if (rowCount === 0) {
      // The file was purged during its repair, which must not bring its bytes back.
      await fs.rm(dataDirectory.getOriginalPath(id), { force: true });
      return;
    }
    logger.info({ fileItemId: id }, 'original is repaired');
    await events.emit('filesChanged', { userId: ownerId });
  }

  /** Repairs only the uploader's files: repairing another user's would reveal the upload. */
  async repairFromStagedFile({ id, ownerId, contentHash }: StagedFile): Promise<void> {
    const { database, dataDirectory } = this.context;
    const originals = await database.selectRows<OriginalRow>(
      `SELECT ${ORIGINAL_COLUMNS} FROM file_items
       WHERE ownerId = $ownerId AND contentHash = $contentHash AND corruptedAt IS NOT NULL`,
      { ownerId, contentHash },
    );
    for (const original of originals) {
      // Originals are immutable, so a hard link serves as a copy that needs no disk space.
      const temporaryPath = dataDirectory.createTemporaryPath();
      await fs.link(dataDirectory.getUploadPath(id), temporaryPath);
      await moveFileDurably(temporaryPath, dataDirectory.getOriginalPath(original.id));
      await this.markRepaired(original);
    }
  }
}
