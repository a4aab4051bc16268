import { FILE_CATEGORIES, type FileItem, type ListFilesQuery, type Page } from '@homestow/contract';
import { z } from 'zod';
import type { BindParameters, Database } from '../../database/database';
import { createPage, decodeCursor } from '../../database/keyset-page';
import type { FileAccessService } from './file-access.service';
import { LISTED_COLUMNS, serializeFileItem, type ListedFileRow } from './file-item.model';
import { createMatchExpression, parseSearchTerms } from './search-query';

const SORT_COLUMNS = { name: 'sortKey', date: 'modifiedAt', size: 'sizeBytes' } as const;

/** Above this, filtering the rows in sort order fills a page sooner than sorting the matches. */
const MAX_SORTED_MATCHES = 2_000;

const cursorSchema = z.object({
  isFolder: z.literal([0, 1]),
  sortValue: z.union([z.string(), z.number()]),
  id: z.string(),
});
type Cursor = z.output<typeof cursorSchema>;

type ListedRow = ListedFileRow & { sequence: number; sortKey: string };

const COLUMNS = [...LISTED_COLUMNS, 'sequence', 'sortKey'] as const;

/** The directories or the files of one list. */
interface GroupQuery extends Omit<ListFilesQuery, 'cursor' | 'search'> {
  ownerId: string;
  isFolder: 0 | 1;
  terms: string[];
  cursor?: Cursor;
}

interface Filter {
  conditions: string[];
  parameters: BindParameters;
}

function createFilter(group: GroupQuery): Filter {
  const { ownerId, isFolder, parentId, category, terms, sortBy, limit } = group;
  const conditions = ['ownerId = $ownerId', 'isFolder = $isFolder', 'trashedAt IS NULL'];
  const parameters: BindParameters = { ownerId, isFolder, rowCount: limit + 1 };
  const isWholeSpace = !parentId && (category !== undefined || terms.length > 0);
  if (!isWholeSpace) {
    conditions.push('parentId IS $parentId');
    parameters.parentId = parentId ?? null;
  }
  if (category) {
    // A category within a directory is indexed only by date. For another order, the unary plus
    // makes SQLite read the directory's sorted index.
    conditions.push(`${isWholeSpace || sortBy === 'date' ? '' : '+'}category = $category`);
    parameters.category = category;
  }
  terms.forEach((term, index) => {
    conditions.push(`instr(searchKey, $term${index})`);
    parameters[`term${index}`] = term;
  });
  return { conditions, parameters };
}

export class FileListService {
  constructor(
    private readonly database: Database,
    private readonly fileAccessService: FileAccessService,
  ) {}

  /** Directories precede files in either sort order, so each group is its own index range. */
  async listFiles(ownerId: string, query: ListFilesQuery): Promise<Page<FileItem>> {
    await this.fileAccessService.assertOwnedDirectory(ownerId, query.parentId ?? null);
    const cursor = query.cursor ? decodeCursor(query.cursor, cursorSchema) : undefined;
    const terms = parseSearchTerms(query.search ?? '');
    if (query.search && terms.length === 0) {
      return { items: [], nextCursor: null };
    }
    const isIndexOrder = terms.length > 0 && !query.sortBy && !query.parentId;
    const selectGroup = (isFolder: 0 | 1): Promise<ListedRow[]> => {
      const groupCursor = cursor?.isFolder === isFolder ? cursor : undefined;
      const group = { ...query, ownerId, isFolder, terms, cursor: groupCursor };
      return isIndexOrder ? this.selectNewestMatches(group) : this.selectSortedRows(group);
    };

    const [directories, files] = await Promise.all([
      !query.category && cursor?.isFolder !== 0 ? selectGroup(1) : [],
      selectGroup(0),
    ]);

    const page = createPage([...directories, ...files], query.limit, row => ({
      isFolder: row.isFolder,
      sortValue: isIndexOrder ? row.sequence : row[SORT_COLUMNS[query.sortBy ?? 'name']],
      id: row.id,
    }));
    return { ...page, items: page.items.map(serializeFileItem) };
  }

  /** Reads only one page of the name index, however many names match. */
  private selectNewestMatches(group: GroupQuery): Promise<ListedRow[]> {
    const filter = createFilter(group);
    if (group.cursor) {
      filter.conditions.push('file_name_index.rowid < $sortValue');
      filter.parameters.sortValue = group.cursor.sortValue;
    }
    return this.selectMatches(group, filter, 'file_name_index.rowid DESC');
  }

  private async selectSortedRows(group: GroupQuery): Promise<ListedRow[]> {
    const { sortBy = 'name', sortOrder, cursor, terms } = group;
    const sortColumn = SORT_COLUMNS[sortBy];
    const order = `${sortColumn} ${sortOrder}, id ${sortOrder}`;
    const { conditions, parameters } = createFilter(group);
    if (cursor) {
      conditions.push(`(${sortColumn}, id) ${sortOrder === 'asc' ? '>' : '<'} ($sortValue, $id)`);
      parameters.sortValue = cursor.sortValue;
      parameters.id = cursor.id;
    }
    if (terms.length > 0 && (await this.hasFewMatches(group))) {
      return this.selectMatches(group, { conditions, parameters }, order);
    }
    const select = `SELECT * FROM file_items WHERE ${conditions.join(' AND ')}`;
    // No sorted index spans the whole space, so SQLite merges those of the categories.
    const selects =
      terms.length > 0 && !group.parentId && !group.category
        ? FILE_CATEGORIES.map(category => `${select} AND category = '${category}'`)
        : [select];
    return this.database.selectColumns<ListedRow>(
      COLUMNS,
      `${selects.join(' UNION ALL ')} ORDER BY ${order} LIMIT $rowCount`,
      parameters,
    );
  }

  private selectMatches(group: GroupQuery, filter: Filter, order: string): Promise<ListedRow[]> {
    return this.database.selectColumns<ListedRow>(
      COLUMNS,
      `SELECT file_items.* FROM file_name_index($expression)
       CROSS JOIN file_items ON sequence = file_name_index.rowid
       WHERE ${filter.conditions.join(' AND ')} ORDER BY ${order} LIMIT $rowCount`,
      { ...filter.parameters, expression: createMatchExpression(group.terms, group) },
    );
  }

  private async hasFewMatches(group: GroupQuery): Promise<boolean> {
    const excessMatch = await this.database.selectRow(
      `SELECT rowid FROM file_name_index($expression) LIMIT 1 OFFSET ${MAX_SORTED_MATCHES}`,
      { expression: createMatchExpression(group.terms, group) },
    );
    return !excessMatch;
  }
}
