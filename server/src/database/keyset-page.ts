import type { Page } from '@homestow/contract';
import type { z } from 'zod';
import { ApiError } from '../http/api-error';

/** Decodes the sort key that `createPage` stored in `cursor`. */
export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', 'cursor: must be a nextCursor of the same list', {
      field: 'cursor',
    });
  }
}

/** Builds a page from the result of a query for `limit + 1` rows. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}
