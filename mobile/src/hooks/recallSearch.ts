import { api, type Recall, type RecallScope } from '@scanner/domain';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { request } from '../services/api/request';
import type { LoadState } from '../types/loading';
import { loadStateOf } from './loadState';

interface RecallSearch {
  /** Undefined until a first answer. */
  recalls: Recall[] | undefined;
  /** Null when nothing is awaited. */
  waiting: LoadState | null;
  loadMore: () => void;
}

export function useRecallSearch(typed: string, scope: RecallScope): RecallSearch {
  const q = typed.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
  const query = useInfiniteQuery({
    queryKey: ['recallSearch', q, scope],
    queryFn: ({ pageParam }) => request(api.getRecalls, { query: { q, scope, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    recalls: query.data?.pages.flatMap((page) => page.items),
    waiting: query.isPending || query.isError || query.isFetchingNextPage ? loadStateOf(query) : null,
    loadMore: () => void (query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()),
  };
}
