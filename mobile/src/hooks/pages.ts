import { keepPreviousData, type QueryClient, useInfiniteQuery } from '@tanstack/react-query';

import type { LoadState } from '../types/loading';
import { loadStateOf } from './loadState';

export interface Pages<Item> {
  items: Item[] | undefined;
  /** Why `items` is absent, incomplete or out of date. */
  waiting: LoadState | null;
  error: unknown;
  loadMore: () => void;
}

/** A list that the server sends page by page, and that is kept only while it is shown. */
export function usePages<Item>(
  queryKey: unknown[],
  fetchPage: (cursor: string | undefined) => Promise<{ items: Item[]; next: string | null }>,
  queryClient?: QueryClient,
): Pages<Item> {
  const query = useInfiniteQuery(
    {
      queryKey,
      queryFn: ({ pageParam }) => fetchPage(pageParam),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: ({ next }) => next,
      placeholderData: keepPreviousData,
      gcTime: 0,
    },
    queryClient,
  );
  const { data, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage } = query;
  return {
    items: data?.pages.flatMap(({ items }) => items),
    waiting: !data || error || isFetchingNextPage ? loadStateOf(query) : null,
    error,
    loadMore: () => void (hasNextPage && !isFetching && !error && fetchNextPage()),
  };
}
