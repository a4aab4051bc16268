import type { Database } from '../../database/database';

const BATCH_SIZE = 500;

/** The columns of a file item that describe its bytes on disk. */
export interface OriginalRow {
  sequence: number;
  id: string;
  ownerId: string;
  sizeBytes: number;
  contentHash: string;
  corruptedAt: string | null;
}

export const ORIGINAL_COLUMNS = 'sequence, id, ownerId, sizeBytes, contentHash, corruptedAt';

/** Yields every original that `database` references, Trash included, in order of `sequence`. */
export async function* iterateOriginals(
  database: Database,
  afterSequence = 0,
): AsyncGenerator<OriginalRow> {
  let lastSequence: number | undefined = afterSequence;
  while (lastSequence !== undefined) {
    const rows: OriginalRow[] = await database.selectRows(
      `SELECT ${ORIGINAL_COLUMNS} FROM file_items
       WHERE sequence > $lastSequence AND isFolder = 0 ORDER BY sequence LIMIT $rowCount`,
      { lastSequence, rowCount: BATCH_SIZE },
    );
    yield* rows;
    lastSequence = rows.at(-1)?.sequence;
  }
}

/** Returns `<username>: <path>` of each corrupted file, for the operator's terminal. */
export async function listCorruptedPaths(database: Database): Promise<string[]> {
  const rows = await database.selectRows<{ username: string; path: string; isTrashed: number }>(
    `WITH RECURSIVE paths (id, ownerId, isTrashed, parentId, path, depth) AS (
       SELECT id, ownerId, trashedAt IS NOT NULL, parentId, name, 0
       FROM file_items WHERE corruptedAt IS NOT NULL
       UNION ALL
       SELECT paths.id, paths.ownerId, isTrashed, parent.parentId, parent.name || '/' || path,
         paths.depth + 1
       FROM paths JOIN file_items AS parent ON parent.id = paths.parentId
     )
     SELECT username, path, isTrashed, MAX(depth) FROM paths JOIN users ON users.id = ownerId
     GROUP BY paths.id ORDER BY username, path`,
  );
  return rows.map(row => `${row.username}: ${row.path}${row.isTrashed ? ' (in Trash)' : ''}`);
}
