import { SECOND_MS } from '@homestow/contract';
import { MutationCache, QueryCache as QueryStore, QueryClient } from '@tanstack/react-query';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';
import type { CacheStorage } from '../domain/adapters/key-value-storage';

/** The first element of every query key. A change invalidates all queries of its topic. */
export type QueryTopic =
  'account' | 'circles' | 'device' | 'files' | 'phone' | 'previews' | 'shareLinks';

const INVALIDATION_INTERVAL_MS = SECOND_MS;
const MAX_PERSISTED_PAGES = 10;

/** Truncates a paged list, which is otherwise serialized whole for each page that it gains. */
function serializeQuery(query: PersistedQuery): string {
  const { data } = query.state;
  if (!(data instanceof Object && 'pages' in data && 'pageParams' in data)) {
    return JSON.stringify(query);
  }
  const { pages, pageParams } = data as Record<'pages' | 'pageParams', unknown[]>;
  const firstPages = {
    pages: pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
  return JSON.stringify({ ...query, state: { ...query.state, data: firstPages } });
}

/** One account's server state. Each query is persisted, so that lists open offline. */
export class QueryCache {
  readonly queryClient: QueryClient;
  private readonly invalidationTimers = new Map<QueryTopic, ReturnType<typeof setTimeout>>();
  private isStopped = false;

  constructor(
    private readonly accountKey: string,
    private readonly storage: CacheStorage,
    appVersion: string,
    onError: (error: unknown) => void,
  ) {
    const persister = experimental_createQueryPersister({
      prefix: accountKey,
      maxAge: Infinity,
      // Another version of the app can expect other fields in a stored response.
      buster: appVersion,
      // Each typed term is its own query, so stored searches would grow without bound.
      filters: { predicate: query => query.queryKey[1] !== 'search' },
      serialize: serializeQuery,
      storage: {
        getItem: key => storage.getItem(key),
        removeItem: key => storage.removeItem(key),
        // A response that arrives after sign-out must not be stored.
        setItem: (key, value) => (this.isStopped ? undefined : storage.setItem(key, value)),
      },
    });
    // DeviceConnection detects an unreachable drive, and its recovery refetches every query.
    this.queryClient = new QueryClient({
      queryCache: new QueryStore({ onError }),
      mutationCache: new MutationCache({ onError }),
      defaultOptions: {
        queries: { persister: persister.persisterFn, networkMode: 'always', retry: false },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    });
  }

  /** Refetches the visible queries of `topic`, and resolves when they have settled. */
  invalidateTopic(topic: QueryTopic): Promise<void> {
    return this.queryClient.invalidateQueries({ queryKey: [topic] });
  }

  /** Invalidates `topic` at most once a second, for changes that arrive in bursts. */
  scheduleInvalidation(topic: QueryTopic): void {
    if (this.isStopped || this.invalidationTimers.has(topic)) {
      return;
    }
    const timer = setTimeout(() => {
      this.invalidationTimers.delete(topic);
      if (this.queryClient.isFetching({ queryKey: [topic] }) > 0) {
        // An invalidation discards a running fetch, so a slow one would never finish in a burst.
        this.scheduleInvalidation(topic);
      } else {
        void this.invalidateTopic(topic);
      }
    }, INVALIDATION_INTERVAL_MS);
    this.invalidationTimers.set(topic, timer);
  }

  stop(): void {
    this.isStopped = true;
    this.invalidationTimers.forEach(timer => clearTimeout(timer));
    this.queryClient.clear();
  }

  deletePersistedQueries(): Promise<void> {
    return this.storage.removeItemsByPrefix(this.accountKey);
  }
}
