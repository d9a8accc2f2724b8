import { useStore } from 'zustand';

import { haptics, soundBeep } from '../services/device/beeps';
import type { CameraAccess } from '../services/device/camera';
import { inBackground } from '../utils/tasks';
import { usePhone, useShopper } from './phone';

export { openSystemSettings } from '../services/device/systemSettings';

export const useCameraAccess = (): CameraAccess => useStore(usePhone().camera.access);

/** The beep comes before any lookup. */
export function useRecordScan(): (barcode: string) => void {
  const { preferences } = usePhone();
  const { history } = useShopper();
  return (barcode) => {
    soundBeep(preferences.getState().beep);
    haptics.scan();
    inBackground(history.record(barcode));
  };
}
