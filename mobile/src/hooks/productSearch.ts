import { type ProductPreview, productSummary, SEARCH_LIMITS, searchTerms } from '@scanner/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { searchCatalogue } from '../services/catalogueSearch';
import type { LoadState } from '../types/loading';
import { newestFirst } from '../utils/groupByDay';
import { findSavedProducts } from '../utils/savedProductSearch';
import { inBackground } from '../utils/tasks';
import { useAppServices, useShopper } from './appServices';
import { loadStateOf } from './loadState';
import { useRows } from './rows';

export interface ProductSearch {
  /** Barcodes, closest first. With nothing typed: the latest scans, then what is on the lists. */
  onPhone: string[];
  /** The catalogue's other matches. */
  catalogue: ProductPreview[];
  status: 'idle' | 'done' | LoadState['state'];
  loadMore: () => void;
  retry: () => void;
}

function useSavedMatches(typed: string): string[] {
  const { lists, history, sheets } = useShopper();
  const [scans, entries, summaries] = [useRows(history), useRows(lists), useRows(sheets.summaries)];
  const scanned = useMemo(() => newestFirst(scans?.values() ?? []).map(({ barcode }) => barcode), [scans]);
  const isLoaded = entries !== null && summaries !== null;

  // Read once for each text: a result that is added or opened joins the phone's products, and its row must not move.
  return useMemo(() => {
    if (!isLoaded) return [];
    const listed = [...lists.current().values()].flatMap(({ barcode }) => barcode ?? []);
    return findSavedProducts(typed, [...scanned, ...listed], sheets.summaries.rows.getState() ?? new Map());
  }, [typed, isLoaded, scanned, lists, sheets]);
}

/** What the phone holds, at once, then what the catalogue adds to it. */
export function useProductSearch(typed: string): ProductSearch {
  const { offlineCatalogue } = useAppServices();
  const onPhone = useSavedMatches(typed);
  const q = typed
    .slice(0, SEARCH_LIMITS.length)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  const hasWords = searchTerms(q).length > 0;

  const pages = useInfiniteQuery({
    queryKey: ['search', q],
    enabled: hasWords,
    gcTime: 0,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor, signal }) => searchCatalogue(offlineCatalogue, { q, cursor }, signal),
    getNextPageParam: ({ next }) => next,
  });

  const catalogue = useMemo(() => {
    const shown = new Set(onPhone);
    const found = pages.data?.pages.flatMap(({ items }) => items) ?? [];
    return found.filter(({ barcode }) => !shown.has(barcode) && shown.add(barcode));
  }, [onPhone, pages.data]);

  const settled = pages.isError ? loadStateOf(pages).state : 'done';
  const status = pages.isFetching ? 'loading' : settled;
  return {
    onPhone,
    catalogue,
    status: hasWords ? status : 'idle',
    loadMore: () => void (status === 'done' && pages.hasNextPage && pages.fetchNextPage()),
    retry: () => void (pages.data ? pages.fetchNextPage() : pages.refetch()),
  };
}

/** For a result that goes on a list, whose row then has a name before its sheet is fetched. */
export function useKeepSummary(): (product: ProductPreview) => void {
  const { sheets } = useShopper();
  return (product) => inBackground(sheets.mergeSummaries([productSummary.parse(product)]));
}
