import { useStore } from 'zustand';

import { useShopper } from './appServices';

export { type PhotoSource, pickPhoto } from '../services/device/photoPicker';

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
