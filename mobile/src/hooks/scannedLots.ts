import { useEffect } from 'react';
import { useStore } from 'zustand';

import { inBackground } from '../utils/tasks';
import { useShopper } from './appServices';

const NONE: string[] = [];

/** The lots of this product's packs in History, newest first. */
export function useScannedLots(barcode: string): string[] {
  const { scannedLots } = useShopper();
  useEffect(() => inBackground(scannedLots.load()), [scannedLots]);
  return useStore(scannedLots.value, (all) => all[barcode] ?? NONE);
}
