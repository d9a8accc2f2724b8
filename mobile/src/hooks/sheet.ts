import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { Unreachable } from '../services/api/failures';
import { savedSheetKey } from '../services/shopper/sheets';
import { photoFiles } from '../services/storage/photoFiles';
import type { Waiting } from '../types/loading';
import type { SavedSheet } from '../types/sheet';
import { useShopper } from './phone';

export { openInBrowser } from '../services/device/browser';

interface SheetState {
  sheet: SavedSheet | null;
  photoUri: string | null;
  /** By the phone's own list, which needs no signal. */
  isRecalled: boolean;
  isStale: boolean;
  waiting: Waiting;
}

/** The phone's copy at once, refreshed behind the screen. */
export function useSheet(barcode: string): SheetState {
  const { sheets, activeRecalls, queryClient } = useShopper();
  const saved = useQuery(
    { queryKey: savedSheetKey(barcode), queryFn: () => sheets.read(barcode), staleTime: Infinity },
    queryClient,
  );
  const { error, refetch } = useQuery(sheets.refreshQuery(barcode), queryClient);
  const photoUrl = saved.data?.product?.photoUrl;
  const failure = error instanceof Unreachable ? 'offline' : 'failed';
  return {
    sheet: saved.data ?? null,
    photoUri: photoUrl ? photoFiles.uriOf(photoUrl) : null,
    isRecalled: useStore(activeRecalls.index, (index) => index.isRecalled(barcode)),
    isStale: error !== null,
    waiting: { state: error ? failure : 'loading', retry: () => void refetch() },
  };
}
