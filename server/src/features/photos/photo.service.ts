import type {
  FileItem,
  ListMemoriesQuery,
  ListPhotosQuery,
  Page,
  PageQuery,
  PhotoMonth,
} from '@homestow/contract';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { createPage, decodeCursor } from '../../database/keyset-page';
import { LISTED_COLUMNS, serializeFileItem, type ListedFileRow } from '../files/file-item.model';

/** Sorts after every character of a timestamp, so `prefix + PREFIX_END` bounds a prefix range. */
const PREFIX_END = '~';

const sortKeySchema = z.object({ takenAtLocal: z.string(), id: z.string() });

interface PhotoRange {
  /** A prefix of `takenAtLocal`: a month, a date, or empty for all time. */
  period: string;
  cursor: string | undefined;
  offset: number;
  rowCount: number;
}

/** Lists a user's photos and videos by the camera's wall clock, newest first. */
export class PhotoService {
  constructor(private readonly database: Database) {}

  async listPhotos(userId: string, query: ListPhotosQuery): Promise<Page<FileItem>> {
    const { month, date, cursor, offset, limit } = query;
    const rows = await this.selectPhotos(userId, {
      period: date ?? month ?? '',
      cursor,
      offset: cursor ? 0 : offset,
      rowCount: limit + 1,
    });
    const page = createPage(rows, limit, ({ takenAtLocal, id }) => ({ takenAtLocal, id }));
    return { ...page, items: page.items.map(row => serializeFileItem(row)) };
  }

  async listMonths(userId: string, { cursor, limit }: PageQuery): Promise<Page<PhotoMonth>> {
    const endMonth = cursor ? decodeCursor(cursor, z.string()) : PREFIX_END;
    const rows = await this.database.selectRows<{
      month: string;
      count: number;
      dayCounts: string;
    }>(
      `SELECT month, count, dayCounts FROM photo_months
       WHERE ownerId = $userId AND month < $endMonth ORDER BY month DESC LIMIT $rowCount`,
      { userId, endMonth, rowCount: limit + 1 },
    );
    const months = rows.map(row => ({ ...row, dayCounts: JSON.parse(row.dayCounts) }));
    return createPage(months, limit, ({ month }) => month);
  }

  /** Lists the items of the same month and day as `date` in earlier years. */
  async listMemories(userId: string, query: ListMemoriesQuery): Promise<Page<FileItem>> {
    const { date, coversOnly, cursor, limit } = query;
    const rows: ListedFileRow[] = [];
    for (const period of await this.selectMemoryDates(userId, date)) {
      if (rows.length <= limit) {
        const rowCount = coversOnly ? 1 : limit + 1 - rows.length;
        rows.push(...(await this.selectPhotos(userId, { period, cursor, offset: 0, rowCount })));
      }
    }
    const page = createPage(rows, limit, ({ takenAtLocal, id }) => ({
      // A bare date sorts before every time of its day, so the next page skips the rest of it.
      takenAtLocal: coversOnly ? takenAtLocal?.slice(0, 10) : takenAtLocal,
      id,
    }));
    return { ...page, items: page.items.map(row => serializeFileItem(row)) };
  }

  private async selectMemoryDates(userId: string, date: string): Promise<string[]> {
    const day = date.slice(8);
    const rows = await this.database.selectRows<{ month: string }>(
      `SELECT month FROM photo_months
       WHERE ownerId = $userId AND month < $year AND substr(month, 6) = $monthOfYear
         AND dayCounts ->> $dayIndex > 0
       ORDER BY month DESC`,
      { userId, year: date.slice(0, 4), monthOfYear: date.slice(5, 7), dayIndex: Number(day) - 1 },
    );
    return rows.map(({ month }) => `${month}-${day}`);
  }

  private selectPhotos(userId: string, range: PhotoRange): Promise<ListedFileRow[]> {
    const { period, cursor, offset, rowCount } = range;
    // SQLite seeks an index by one upper bound only, so the lower of the two is selected here.
    const periodEnd = { takenAtLocal: period + PREFIX_END, id: '' };
    const cursorKey = cursor ? decodeCursor(cursor, sortKeySchema) : periodEnd;
    const endKey = cursorKey.takenAtLocal < periodEnd.takenAtLocal ? cursorKey : periodEnd;
    return this.database.selectColumns<ListedFileRow>(
      LISTED_COLUMNS,
      `SELECT * FROM file_items INDEXED BY file_items_by_capture_time
       WHERE ownerId = $userId AND trashedAt IS NULL AND category IN ('photo', 'video')
         AND takenAtLocal >= $period AND (takenAtLocal, id) < ($takenAtLocal, $id)
       ORDER BY takenAtLocal DESC, id DESC LIMIT $rowCount OFFSET $offset`,
      { userId, period, ...endKey, rowCount, offset },
    );
  }
}
