import type { FileItem, Page, PhotoMonth } from '@homestow/contract';
import type { QueryKey } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api-client';
import type { QueryCache } from '../../data/query-cache';
import { readPages } from '../../data/read-pages';
import { listDays, type PhotoDay } from '../../domain/roll-layout';
import type { Direction, FileSource } from './file-sequence';

export const DAY_PAGE_SIZE = 100;

/** The unit in which the roll loads photos: at most `DAY_PAGE_SIZE` of one day. */
export interface DayPage {
  date: string;
  pageIndex: number;
}

function listDayPages({ date, count }: PhotoDay): DayPage[] {
  const length = Math.ceil(count / DAY_PAGE_SIZE);
  return Array.from({ length }, (_value, pageIndex) => ({ date, pageIndex }));
}

/** Returns the page after or before `page` in the order of the roll. */
function findAdjacentPage(
  months: PhotoMonth[],
  page: DayPage,
  direction: Direction,
): DayPage | undefined {
  const monthIndex = months.findIndex(({ month }) => page.date.startsWith(month));
  const pages = months
    .slice(Math.max(0, monthIndex - 1), monthIndex + 2)
    .flatMap(listDays)
    .flatMap(listDayPages);
  const index = pages.findIndex(
    ({ date, pageIndex }) => date === page.date && pageIndex === page.pageIndex,
  );
  return index === -1 ? undefined : pages[index + direction];
}

export class PhotoService {
  constructor(
    private readonly apiClient: ApiClient,
    private readonly queryCache: QueryCache,
  ) {}

  async listMonths(): Promise<PhotoMonth[]> {
    const { items } = await readPages<PhotoMonth>((cursor, limit) =>
      this.apiClient.get('/photos/months', { cursor, limit }),
    );
    return items;
  }

  /** Returns one photo for each earlier year that has photos on the month and day of `date`. */
  async listMemoryCovers(date: string): Promise<FileItem[]> {
    const query = { date, coversOnly: 'true' };
    return (await this.apiClient.get<Page<FileItem>>('/photos/memories', query)).items;
  }

  getDayPageQuery({ date, pageIndex }: DayPage): {
    queryKey: QueryKey;
    queryFn(): Promise<FileItem[]>;
  } {
    const query = { date, offset: pageIndex * DAY_PAGE_SIZE, limit: DAY_PAGE_SIZE };
    return {
      queryKey: ['files', 'photos', date, pageIndex],
      queryFn: async () => (await this.apiClient.get<Page<FileItem>>('/photos', query)).items,
    };
  }

  async listDayPhotos(day: PhotoDay): Promise<FileItem[]> {
    const files: FileItem[] = [];
    for (const page of listDayPages(day)) {
      files.push(...(await this.loadDayPage(page)));
    }
    return files;
  }

  /** Returns the whole roll as a source that starts with `firstPage`, which is loaded. */
  createRollSource(months: PhotoMonth[], firstPage: DayPage): FileSource {
    const createLoader = (direction: Direction): FileSource['loadNext'] => {
      let loadedPage = firstPage;
      return async () => {
        const page = findAdjacentPage(months, loadedPage, direction);
        if (!page) {
          return null;
        }
        const pageFiles = await this.loadDayPage(page);
        loadedPage = page;
        return pageFiles;
      };
    };
    const files = this.getCachedDayPage(firstPage) ?? [];
    return { files, loadPrevious: createLoader(-1), loadNext: createLoader(1) };
  }

  /** Returns the photos of `date` as a source that starts with `cover`, the newest of them. */
  createDaySource(date: string, cover: FileItem): FileSource {
    let pageIndex = 0;
    let hasNextPage = true;
    return {
      files: [cover],
      loadNext: async () => {
        if (!hasNextPage) {
          return null;
        }
        const files = await this.loadDayPage({ date, pageIndex });
        pageIndex++;
        hasNextPage = files.length === DAY_PAGE_SIZE;
        return files;
      },
    };
  }

  /** Prefers the drive's answer, and uses the cached page while the drive is unreachable. */
  private loadDayPage(page: DayPage): Promise<FileItem[]> {
    return this.queryCache.queryClient
      .fetchQuery(this.getDayPageQuery(page))
      .catch(error => this.getCachedDayPage(page) ?? Promise.reject(error));
  }

  private getCachedDayPage(page: DayPage): FileItem[] | undefined {
    return this.queryCache.queryClient.getQueryData(this.getDayPageQuery(page).queryKey);
  }
}
