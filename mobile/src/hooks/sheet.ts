import { useNavigation } from '@react-navigation/native';
import { isRecallActive, type Recall, type RecallFeedState } from '@scanner/domain';
import { type FetchQueryOptions, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { savedSheetKey, type Sheets } from '../services/shopper/sheets';
import type { LoadState } from '../types/loading';
import type { SavedSheet } from '../types/sheet';
import { useShopper } from './appServices';
import { loadStateOf } from './loadState';

export interface SheetRecalls {
  active: Recall[];
  past: Recall[];
  /** The phone's list names this barcode, and the sheet does not say why yet. */
  isAwaitingDetails: boolean;
  feed: RecallFeedState;
}

interface SheetState {
  sheet: SavedSheet | null;
  recalls: SheetRecalls;
  /** The refresh failed, so this is the phone's copy. */
  isStale: boolean;
  waiting: LoadState;
}

function savedSheetQuery(sheets: Sheets, barcode: string): FetchQueryOptions<SavedSheet | null> {
  return { queryKey: savedSheetKey(barcode), queryFn: () => sheets.read(barcode), staleTime: Infinity };
}

/** The phone's copy, with no request. */
export function useSavedSheet(barcode: string | undefined): SavedSheet | null {
  const query = savedSheetQuery(useShopper().sheets, barcode ?? '');
  return useQuery({ ...query, enabled: barcode !== undefined }).data ?? null;
}

/** Reads the phone's copy first, so that a saved sheet is drawn whole in its first frame. */
export function useOpenSheet(): (barcode: string) => void {
  const { sheets, queryClient } = useShopper();
  const navigation = useNavigation();
  return (barcode) => {
    // The request leaves before the screen is drawn, not after.
    void queryClient.prefetchQuery(sheets.refreshQuery(barcode));
    void queryClient
      .prefetchQuery(savedSheetQuery(sheets, barcode))
      .then(() => navigation.navigate('Product', { barcode }));
  };
}

/** The phone's copy at once, refreshed behind the screen. */
export function useSheet(barcode: string): SheetState {
  const { sheets, activeRecalls } = useShopper();
  const sheet = useSavedSheet(barcode);
  const refresh = useQuery(sheets.refreshQuery(barcode));
  const index = useStore(activeRecalls.index);

  // A saved copy's own `active` is as old as the copy.
  const active = sheet?.recalls.filter((recall) => isRecallActive(recall.endDate, new Date())) ?? [];
  const recalls = {
    active,
    past: sheet?.recalls.filter((recall) => !active.includes(recall)) ?? [],
    isAwaitingDetails: active.length === 0 && index.isRecalled(barcode),
    feed: sheet && (sheet.recallsCheckedAt ?? '') >= (index.recallsCheckedAt ?? '') ? sheet : index,
  };
  return {
    sheet,
    recalls,
    isStale: refresh.isError && refresh.errorUpdatedAt >= (sheet?.savedAt ?? 0),
    waiting: loadStateOf(refresh),
  };
}
