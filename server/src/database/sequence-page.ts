import type { Page } from '@homestow/contract';
import { z } from 'zod';
import { createPage, decodeCursor } from './keyset-page';

/** Returns the `sequence` of the previous page's last row; undefined for the first page. */
export function decodeSequenceCursor(cursor: string | undefined): number | undefined {
  return cursor ? decodeCursor(cursor, z.int()) : undefined;
}

/** Builds a page of a list that is ordered by `sequence`, and removes that column from its items. */
export function createSequencePage<Row extends { sequence: number }>(
  rows: Row[],
  limit: number,
): Page<Omit<Row, 'sequence'>> {
  const page = createPage(rows, limit, row => row.sequence);
  return { ...page, items: page.items.map(({ sequence: _sequence, ...item }) => item) };
}
