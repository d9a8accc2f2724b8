import { useStore } from 'zustand';

import type { Submissions } from '../services/shopper/submissions';
import { useShopper } from './appServices';

export { type PhotoSource, pickPhoto } from '../services/device/photoPicker';

export const useSubmissions = (): Submissions => useShopper().submissions;

/** The name under which this barcode waits to be sent, if it does. */
export function useQueuedName(barcode: string): string | undefined {
  return useStore(
    useShopper().outbox.waiting,
    (entries) =>
      entries.flatMap(({ change }) =>
        change.kind === 'product.submit' && change.barcode === barcode ? change.name : [],
      )[0],
  );
}
