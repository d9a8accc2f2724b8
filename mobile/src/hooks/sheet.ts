import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueries, useQuery } from '@tanstack/react-query';

import { NetworkError } from '../services/api/errors';
import type { LoadState } from '../types/loading';
import type { SheetRecalls } from '../types/recall';
import type { Routes } from '../types/routes';
import type { SavedSheet } from '../types/sheet';
import { afterNextFrame } from '../utils/tasks';
import { useIsOnline, useShopper } from './appServices';
import { loadStateOf } from './loadState';
import { useSheetRecalls } from './recallState';

/** The system sends no event when a weak signal recovers, so an unanswered request is retried at this interval. */
export const SHEET_RETRY_MS = 3000;

interface SheetState {
  sheet: SavedSheet | null;
  recalls: SheetRecalls;
  /** The refresh failed, so this is the phone's copy. */
  isStale: boolean;
  waiting: LoadState;
}

/** The phone's copy, with no request: null when it has none, undefined until it has been read. */
export function useLocalSheet(barcode: string | undefined): SavedSheet | null | undefined {
  const { sheets } = useShopper();
  // No query rather than a disabled one, which would still slow every row.
  const barcodes = barcode === undefined ? [] : [barcode];
  return useQueries({ queries: barcodes.map(sheets.localQuery) })[0]?.data;
}

export const useSavedSheet = (barcode: string | undefined): SavedSheet | null =>
  useLocalSheet(barcode) ?? null;

/** Reads the phone's copy first, so that a saved sheet is drawn whole in its first frame. */
export function useOpenSheet({ isOverSheet = false } = {}): (
  barcode: string,
  pack?: Omit<Routes['Product'], 'barcode'>,
) => void {
  const { sheets, queryClient } = useShopper();
  const navigation = useNavigation();
  // From a sheet, `navigate` would replace its product, and Back would skip it.
  const open = (params: Routes['Product']): void =>
    isOverSheet
      ? navigation.dispatch(StackActions.push('Product', params))
      : navigation.navigate('Product', params);
  return (barcode, pack) => {
    const local = sheets.localQuery(barcode);
    void queryClient.prefetchQuery(local).then(() => {
      // With no copy to draw, the request leaves first. With one, it would only delay the first frame.
      const readyToFetch = queryClient.getQueryData(local.queryKey) ? afterNextFrame() : Promise.resolve();
      const queryFn = (): Promise<SavedSheet> => readyToFetch.then(() => sheets.fetch(barcode));
      void queryClient.prefetchQuery({ ...sheets.refreshQuery(barcode), queryFn });
      open({ barcode, ...pack });
    });
  };
}

/** The phone's copy at once, then the server's. */
export function useSheet(barcode: string): SheetState {
  const { sheets, queryClient } = useShopper();
  const isOnline = useIsOnline();
  const query = sheets.refreshQuery(barcode);
  const local = useSavedSheet(barcode);
  const refresh = useQuery({
    ...query,
    refetchInterval: ({ state }) => isOnline && state.error instanceof NetworkError && SHEET_RETRY_MS,
  });

  // With equal dates the phone's copy wins: it also holds the score of a rating given since.
  const sheet = refresh.data && refresh.data.savedAt > (local?.savedAt ?? 0) ? refresh.data : local;
  const isRetrying = refresh.isPending && refresh.errorUpdateCount > 0;
  return {
    sheet,
    recalls: useSheetRecalls(barcode, sheet),
    isStale: (refresh.isError || isRetrying) && refresh.errorUpdatedAt >= (sheet?.savedAt ?? 0),
    waiting: {
      // Only "Try again" brings the spinner back. Automatic retries would make the screen blink.
      state: isRetrying ? 'offline' : loadStateOf(refresh).state,
      retry: () => void queryClient.resetQueries({ queryKey: query.queryKey }),
    },
  };
}
