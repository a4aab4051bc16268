import { MAX_PAGE_SIZE, type Page } from '@homestow/contract';

export type PageReader<Item> = (cursor: string | null, limit: number) => Promise<Page<Item>>;

/** Joins the pages of a list, until the list ends or `maxCount` items are read. */
export async function readPages<Item>(
  readPage: PageReader<Item>,
  maxCount = Infinity,
): Promise<Page<Item>> {
  const list: Page<Item> = { items: [], nextCursor: null };
  do {
    const limit = Math.min(MAX_PAGE_SIZE, maxCount - list.items.length);
    const page = await readPage(list.nextCursor, limit);
    list.items.push(...page.items);
    list.nextCursor = page.nextCursor;
  } while (list.nextCursor && list.items.length < maxCount);
  return list;
}
