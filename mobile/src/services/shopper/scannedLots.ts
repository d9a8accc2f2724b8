import { z } from 'zod';

import type { PackCode } from '../../utils/packCode';
import type { KeyValueStore } from '../storage/keyValueStore';
import { createSavedValue, type SavedValue } from '../storage/savedValue';

const LOTS_PER_PRODUCT = 20;
const lotsByBarcode = z.record(z.string(), z.array(z.string()));

/** The lots of scanned packs, newest first, to compare with later recalls. They never leave the phone. */
export interface ScannedLots extends Omit<SavedValue<z.infer<typeof lotsByBarcode>>, 'update'> {
  add: (code: PackCode) => Promise<void>;
  /** Forgets the lots of products that are no longer in History. */
  keepOnly: (barcodes: ReadonlySet<string>) => Promise<void>;
}

export function createScannedLots(storage: KeyValueStore): ScannedLots {
  const { update, ...saved } = createSavedValue(storage, 'lots', lotsByBarcode, {});
  return {
    ...saved,
    async add({ barcode, lot }) {
      if (lot === undefined) return;
      await update((all) => ({
        ...all,
        [barcode]: [...new Set([lot, ...(all[barcode] ?? [])])].slice(0, LOTS_PER_PRODUCT),
      }));
    },
    keepOnly: (barcodes) =>
      update((all) => {
        const kept = Object.entries(all).filter(([barcode]) => barcodes.has(barcode));
        return kept.length === Object.keys(all).length ? all : Object.fromEntries(kept);
      }),
  };
}
