import { useEffect } from 'react';
import { useStore } from 'zustand';

import { haptics, prepareBeep, soundBeep } from '../services/device/beeps';
import type { CameraAccess } from '../services/device/camera';
import type { PackCode } from '../utils/packCode';
import { afterNextFrame, inBackground } from '../utils/tasks';
import { useAppServices, usePreferences, useShopper } from './appServices';

export type { CameraAccess };
export { soundBeep };
export { openSystemSettings } from '../services/device/systemSettings';

export const useCameraAccess = (): CameraAccess => useStore(useAppServices().camera.access);

export const useAskForCamera = (): (() => Promise<void>) => useAppServices().camera.ask;

export const useLastBarcode = (): string | null =>
  useStore(useShopper().history.stats.value, (stats) => stats.lastBarcode);

interface ScanRecorder {
  /** The beep comes before any lookup. */
  recordScan: (code: PackCode) => void;
  recordLot: (code: PackCode) => void;
}

export function useScanRecorder(): ScanRecorder {
  const { beep } = usePreferences();
  const { history, scannedLots } = useShopper();
  useEffect(() => void prepareBeep(beep), [beep]);
  const recordLot = (code: PackCode): void => inBackground(scannedLots.add(code));

  function recordScan(code: PackCode): void {
    soundBeep(beep);
    haptics.scan();
    // Storage does one thing at a time, so writing the scan now would hold up the read of its sheet.
    inBackground(afterNextFrame().then(() => history.record(code.barcode)));
    recordLot(code);
  }

  return { recordScan, recordLot };
}
