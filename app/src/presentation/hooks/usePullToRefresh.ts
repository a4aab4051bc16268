import { useMutation } from '@tanstack/react-query';

/** Returns the props of a `RefreshControl`. Background refetches do not show its spinner. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const { isPending, mutate } = useMutation({ mutationFn: () => refetch() });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
