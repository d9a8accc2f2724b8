import { api, type ScanEvent, type ProductSummary } from '@scanner/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { request } from '../services/api/request';
import { SCANS_PER_SCREEN } from '../services/shopper/history';
import { isSameData, type Rows } from '../services/storage/collection';
import type { LoadState } from '../types/loading';
import { groupByDay, type HistorySlot, newestFirst } from '../utils/groupByDay';
import { filterByProduct } from '../utils/savedProductSearch';
import { afterNextFrame, inBackground } from '../utils/tasks';
import { useShopper } from './appServices';
import { loadStateOf } from './loadState';
import { useToday } from './today';

const PAGE_SIZE = 100;

/** With the scans that still wait to be sent. It never falls. */
export const useScanCount = (): number =>
  useStore(useShopper().history.stats.value, (stats) => stats.scanCount);

export const useHasScanned = (): boolean =>
  useStore(useShopper().history.stats.value, (stats) => stats.scanCount > 0);

/** Reads the count without subscribing. */
export function useScanCountGetter(): () => number {
  const { value } = useShopper().history.stats;
  return () => value.getState().scanCount;
}

export function useDeleteScans(): (which: ScanEvent | 'all') => void {
  const { history } = useShopper();
  return (which) => inBackground(which === 'all' ? history.clear() : history.forget(which));
}

/** The newest scans first, then all of them. Unsubscribes while hidden, so that a scan does not re-render it. */
function useScans(isShown: boolean): { rows: Rows<ScanEvent> | null; isLoaded: boolean } {
  const { history, sheets } = useShopper();
  // A store is drawn at once, where a state would first let a frame with no rows through.
  const [peeked] = useState(() => createStore<Rows<ScanEvent> | null>(() => null));
  const newest = useStore(peeked);
  const all = useStore(
    useMemo(() => (isShown ? history.rows : createStore(history.rows.getState)), [history, isShown]),
  );

  const isLoaded = all !== null;

  // Again when it comes into view: the tab can be drawn ahead of time, before the latest scans.
  useLayoutEffect(() => {
    async function peek(): Promise<void> {
      const scans = await history.peekNewest();
      await sheets.summaries.peek([...scans.values()].map((scan) => scan.barcode));
      peeked.setState((known) => (known && isSameData([...known], [...scans]) ? known : scans), true);
    }
    if (!isLoaded) inBackground(peek());
  }, [history, sheets, peeked, isShown, isLoaded]);
  // "Delete my data" replaces the history.
  useLayoutEffect(() => () => peeked.setState(null, true), [history, peeked]);

  useEffect(() => {
    if (!newest || !isShown) return;
    const loadAll = (): void => inBackground(Promise.all([history.load(), sheets.summaries.load()]));
    if (newest.size < SCANS_PER_SCREEN) return loadAll();
    // Reading thousands blocks the thread, so it starts once the first rows have been drawn.
    inBackground(afterNextFrame().then(loadAll));
  }, [history, sheets, newest, isShown]);

  return { rows: all ?? (newest && newest.size >= SCANS_PER_SCREEN ? newest : null), isLoaded };
}

/** Those that match `typed`, newest first, under a heading for each of the phone's days. */
export function useHistoryPages(
  isShown: boolean,
  typed: string,
): { slots: HistorySlot[] | null; showMore: () => void } {
  const { history, sheets, sheetCache } = useShopper();
  const { rows, isLoaded } = useScans(isShown);
  const [count, setCount] = useState(PAGE_SIZE);
  const scans = useMemo(() => rows && newestFirst(rows.values()), [rows]);
  const summaries = useStore(sheets.summaries.rows, (all) => (typed === '' ? null : all));
  const today = useToday();
  const slots = useMemo(
    () => scans && groupByDay(filterByProduct(scans, typed, summaries).slice(0, count), new Date(today)),
    [scans, typed, summaries, count, today],
  );

  useEffect(() => {
    if (isLoaded && scans) inBackground(history.saveNewestIds(scans));
  }, [history, isLoaded, scans]);

  // Rows that hold only a barcode get their product.
  useEffect(() => {
    if (isLoaded && isShown) inBackground(sheetCache.prefetchSheets());
  }, [isLoaded, isShown, sheetCache]);

  // A product that was unknown may have reached the catalogue since.
  useQuery({
    queryKey: ['unknownInHistory', count],
    async queryFn() {
      const known = await sheets.summaries.load();
      const shown = new Set(scans?.slice(0, count).map((scan) => scan.barcode));
      await sheets.fetchMany(
        [...shown].filter((code) => known.has(code) && known.get(code)?.product?.status !== 'verified'),
      );
      return null;
    },
    enabled: isLoaded && isShown,
  });

  return { slots, showMore: () => count < (scans?.length ?? 0) && setCount(count + PAGE_SIZE) };
}

/** Refreshed each time that it comes into view. */
export function useLatestProducts(isShown: boolean): {
  products: ProductSummary[] | undefined;
  waiting: LoadState;
} {
  const query = useQuery({
    queryKey: ['latest'],
    queryFn: async () => (await request(api.getLatest, {})).items,
    enabled: isShown,
  });
  return { products: query.data, waiting: loadStateOf(query) };
}
