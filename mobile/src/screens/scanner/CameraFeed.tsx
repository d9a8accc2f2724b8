import { useIsFocused } from '@react-navigation/native';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactElement, useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useLatestCallback } from '../../hooks/latestCallback';
import type { CameraFeedProps } from '../../types/camera';
import { GS1_TYPES, RETAIL_TYPES } from '../../utils/packCode';
import { useRetailFallback } from './useRetailFallback';

const CODES: BarcodeSettings = { barcodeTypes: [...RETAIL_TYPES, ...GS1_TYPES] };
const RETAIL_CODES: BarcodeSettings = { barcodeTypes: [...RETAIL_TYPES] };
/** Each mount leaks native observers. Only iOS can stop a camera that stays mounted. */
const STAYS_MOUNTED = Platform.OS === 'ios';
/** iOS says that the camera is ready once only, so a restart is given this long. */
const RESTART_MS = 600;

/** The picture, and every code that the phone decodes in it. */
export function CameraFeed({
  isOn,
  isTorchOn,
  zoom,
  onReady,
  onRead,
  onFailure,
}: CameraFeedProps): ReactElement | null {
  const isFocused = useIsFocused();
  const { isRetailOnly, noteRead } = useRetailFallback(isOn);
  const ready = useLatestCallback((warmUpMs: number) => isOn && onReady(warmUpMs));
  useEffect(() => {
    if (STAYS_MOUNTED) ready(RESTART_MS);
  }, [isOn, ready]);

  if (!isOn && !STAYS_MOUNTED) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      // iOS stops it in the background by itself, and restarts it on return even if `active` turned false meanwhile.
      active={isFocused}
      barcodeScannerSettings={isRetailOnly ? RETAIL_CODES : CODES}
      // Android applies new barcode types only when it rebinds the camera, which a change of `mirror` forces.
      // The back camera's picture is not mirrored by it.
      mirror={isRetailOnly}
      enableTorch={isTorchOn}
      zoom={zoom}
      onCameraReady={() => ready(0)}
      onBarcodeScanned={({ raw, data, type, cornerPoints = [] }) => {
        ready(0);
        // Android's `data` is meant for display, and can lose the separator after a lot.
        const read = { text: raw ?? data, type, corners: cornerPoints };
        if (Platform.OS === 'android') noteRead(read);
        onRead(read);
      }}
      onMountError={onFailure}
    />
  );
}
