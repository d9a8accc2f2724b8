import { useEffect } from 'react';
import { useStore } from 'zustand';

import { haptics, prepareBeep, soundBeep } from '../services/device/beeps';
import type { CameraAccess } from '../services/device/camera';
import { inBackground } from '../utils/tasks';
import { useAppServices, usePreferences, useShopper } from './appServices';

export type { CameraAccess };
export { soundBeep };
export { openSystemSettings } from '../services/device/systemSettings';

export const useCameraAccess = (): CameraAccess => useStore(useAppServices().camera.access);

export const useLastBarcode = (): string | null =>
  useStore(useShopper().history.stats.value, (stats) => stats.lastBarcode);

/** The beep comes before any lookup. */
export function useRecordScan(): (barcode: string) => void {
  const { beep } = usePreferences();
  const { history } = useShopper();
  useEffect(() => void prepareBeep(beep), [beep]);

  return (barcode) => {
    soundBeep(beep);
    haptics.scan();
    inBackground(history.record(barcode));
  };
}
