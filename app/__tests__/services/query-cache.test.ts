import { InfiniteQueryObserver } from '@tanstack/react-query';
import { FakeStorage } from '../../../dev/fakes/app/fake-storage';
import { QueryCache } from '../../src/data/query-cache';
import { appendNextPage } from '../../src/presentation/hooks/usePagedQuery';

const RESPONSE_TIME_MS = 1_500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Loads the first page of a list. Each page is the `version` that the device had at its request. */
async function openSlowList() {
  const device = { version: 1 };
  const queryCache = new QueryCache('account', new FakeStorage(), '1.0.0', jest.fn());
  const observer = new InfiniteQueryObserver(queryCache.queryClient, {
    queryKey: ['files', 'list'],
    queryFn: () => new Promise(resolve => setTimeout(resolve, RESPONSE_TIME_MS, device.version)),
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length,
  });
  observer.subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(2 * RESPONSE_TIME_MS);
  return { device, queryCache, getQuery: () => observer.getCurrentResult() };
}

it('updates a slow list while changes keep arriving', async () => {
  const { device, queryCache, getQuery } = await openSlowList();

  device.version = 2;
  setInterval(() => queryCache.scheduleInvalidation('files'), 100);
  await jest.advanceTimersByTimeAsync(4 * RESPONSE_TIME_MS);

  expect(getQuery().data.pages).toEqual([2]);
});

it('finishes a running refetch before it appends a page', async () => {
  const { device, queryCache, getQuery } = await openSlowList();
  device.version = 2;
  queryCache.invalidateTopic('files');

  appendNextPage(getQuery());
  await jest.advanceTimersByTimeAsync(4 * RESPONSE_TIME_MS);

  expect(getQuery().data.pages).toEqual([2, 2]);
});

it.each([
  ['1.0.0', 'stored'],
  ['1.1.0', 'fetched'],
])('gives app version %s the %s response after version 1.0.0', async (appVersion, expectedData) => {
  const storage = new FakeStorage();
  async function fetchAsVersion(version, data) {
    const { queryClient } = new QueryCache('account', storage, version, jest.fn());
    const result = queryClient.fetchQuery({ queryKey: ['account', 'me'], queryFn: () => data });
    await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);
    return result;
  }
  await fetchAsVersion('1.0.0', 'stored');

  expect(await fetchAsVersion(appVersion, 'fetched')).toBe(expectedData);
});
