import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { RefreshControl } from 'react-native';
import { appendNextPage, type PagedQuery } from '../hooks/usePagedQuery';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { QueryPlaceholder } from './QueryPlaceholder';
import { ScrollContent } from './ScrollContent';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  emptyContent: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list with paging, pull to refresh, and its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyContent,
  ...listProps
}: PagedListProps<Item>): React.JSX.Element {
  const refreshProps = usePullToRefresh(query.refetch);
  const { data: items, error, isFetching, hasNextPage, fetchNextPage } = query;

  if (!items || items.length === 0) {
    return (
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        {items ? emptyContent : <QueryPlaceholder query={query} />}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      keyboardShouldPersistTaps="handled"
      // By default FlashList keeps its first visible item in place, which hides new items above it.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
      onEndReached={() => hasNextPage && appendNextPage(query)}
      onEndReachedThreshold={1}
      ListFooterComponent={
        hasNextPage ? (
          <QueryPlaceholder query={{ error, isFetching, refetch: fetchNextPage }} />
        ) : null
      }
      {...refreshProps}
      {...listProps}
    />
  );
}
