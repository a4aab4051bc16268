import type { FileItem, ListFilesQuery, Page } from '@homestow/contract';
import { z } from 'zod';
import type { BindParameters, Database } from '../../database/database';
import { createPage, decodeCursor } from '../../database/keyset-page';
import type { FileAccessService } from './file-access.service';
import { serializeFileItem, type FileItemRow } from './file-item.model';

const SORT_COLUMNS = { name: 'sortKey', date: 'modifiedAt', size: 'sizeBytes' } as const;

const cursorSchema = z.object({
  isFolder: z.literal([0, 1]),
  sortValue: z.union([z.string(), z.number()]),
  id: z.string(),
});
type Cursor = z.output<typeof cursorSchema>;

export class FileListService {
  constructor(
    private readonly database: Database,
    private readonly fileAccessService: FileAccessService,
  ) {}

  /** Directories precede files in either sort order, so each group is its own index range. */
  async listFiles(userId: string, query: ListFilesQuery): Promise<Page<FileItem>> {
    await this.fileAccessService.assertOwnedDirectory(userId, query.parentId ?? null);
    const cursor = query.cursor ? decodeCursor(query.cursor, cursorSchema) : undefined;
    const includesDirectories = !query.category && cursor?.isFolder !== 0;

    const directories = includesDirectories ? await this.selectGroup(userId, query, 1, cursor) : [];
    const files = await this.selectGroup(userId, query, 0, cursor);

    const page = createPage([...directories, ...files], query.limit, row => ({
      isFolder: row.isFolder,
      sortValue: row[SORT_COLUMNS[query.sortBy]],
      id: row.id,
    }));
    return { ...page, items: page.items.map(serializeFileItem) };
  }

  private selectGroup(
    userId: string,
    { parentId, category, sortBy, sortOrder, limit }: ListFilesQuery,
    isFolder: 0 | 1,
    cursor: Cursor | undefined,
  ): Promise<FileItemRow[]> {
    const sortColumn = SORT_COLUMNS[sortBy];
    const conditions = ['ownerId = $userId', 'isFolder = $isFolder', 'trashedAt IS NULL'];
    const parameters: BindParameters = { userId, isFolder, rowCount: limit + 1 };
    if (parentId || !category) {
      conditions.push('parentId IS $parentId');
      parameters.parentId = parentId ?? null;
    }
    if (category) {
      conditions.push('category = $category');
      parameters.category = category;
    }
    if (cursor?.isFolder === isFolder) {
      conditions.push(`(${sortColumn}, id) ${sortOrder === 'asc' ? '>' : '<'} ($sortValue, $id)`);
      parameters.sortValue = cursor.sortValue;
      parameters.id = cursor.id;
    }
    return this.database.selectRows(
      `SELECT * FROM file_items WHERE ${conditions.join(' AND ')}
       ORDER BY ${sortColumn} ${sortOrder}, id ${sortOrder} LIMIT $rowCount`,
      parameters,
    );
  }
}
