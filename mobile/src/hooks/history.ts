import { api, type ScanEvent, type ProductSummary } from '@scanner/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { request } from '../services/api/request';
import { SCANS_PER_SCREEN } from '../services/shopper/history';
import type { Rows } from '../services/storage/collection';
import type { LoadState } from '../types/loading';
import { groupByDay, type HistorySlot, newestFirst } from '../utils/groupByDay';
import { filterByProduct } from '../utils/savedProductSearch';
import { inBackground } from '../utils/tasks';
import { useShopper } from './appServices';
import { loadStateOf } from './loadState';
import { useToday } from './today';

const PAGE_SIZE = 100;

/** With the scans that still wait to be sent. It never falls. */
export const useScanCount = (): number =>
  useStore(useShopper().history.stats.value, (stats) => stats.scanCount);

export const useHasScanned = (): boolean =>
  useStore(useShopper().history.stats.value, (stats) => stats.scanCount > 0);

export function useDeleteScans(): (which: ScanEvent | 'all') => void {
  const { history } = useShopper();
  return (which) => inBackground(which === 'all' ? history.clear() : history.forget(which));
}

/** The newest scans first, then all of them. Unsubscribes while hidden, so that a scan does not re-render it. */
function useScans(isShown: boolean): { rows: Rows<ScanEvent> | null; isLoaded: boolean } {
  const { history, sheets } = useShopper();
  const [newest, setNewest] = useState<Rows<ScanEvent> | null>(null);
  const all = useStore(
    useMemo(() => (isShown ? history.rows : createStore(history.rows.getState)), [history, isShown]),
  );

  useLayoutEffect(() => {
    async function peek(): Promise<void> {
      const scans = await history.peekNewest();
      await sheets.summaries.peek([...scans.values()].map((scan) => scan.barcode));
      setNewest(scans);
    }
    inBackground(peek());
    return () => setNewest(null);
  }, [history, sheets]);

  useEffect(() => {
    if (!newest) return;
    const loadAll = (): void => inBackground(Promise.all([history.load(), sheets.summaries.load()]));
    if (newest.size < SCANS_PER_SCREEN) return loadAll();
    // Reading thousands blocks the thread, so it starts once the first rows have been drawn.
    const frame = requestAnimationFrame(() => setTimeout(loadAll));
    return () => cancelAnimationFrame(frame);
  }, [history, sheets, newest]);

  return { rows: all ?? (newest && newest.size >= SCANS_PER_SCREEN ? newest : null), isLoaded: all !== null };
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
