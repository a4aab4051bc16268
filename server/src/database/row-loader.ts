import { Mutex } from 'async-mutex';
import DataLoader from 'dataloader';

export type RowLoader<Row> = DataLoader<string, Row | undefined>;

/**
 * Combines the lookups that arrive during one statement, such as those of a grid's thumbnails, into
 * the next. It keeps no result, so a lookup sees every commit that precedes it.
 */
export function createRowLoader<Row>(
  selectRows: (keys: readonly string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): RowLoader<Row> {
  const mutex = new Mutex();
  return new DataLoader(
    async keys => {
      const rows = await mutex.runExclusive(() => selectRows([...new Set(keys)]));
      const rowsByKey = new Map(rows.map(row => [getKey(row), row]));
      return keys.map(key => rowsByKey.get(key));
    },
    { cache: false, batchScheduleFn: dispatch => mutex.waitForUnlock().then(dispatch) },
  );
}
