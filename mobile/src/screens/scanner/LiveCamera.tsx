import { useNavigation } from '@react-navigation/native';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLatestCallback } from '../../hooks/latestCallback';
import { useToast } from '../../hooks/toast';
import type { ScanFilter } from '../../utils/scanFilter';

const RETAIL_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a'] };

export interface LiveCameraProps {
  filter: ScanFilter;
  isPaused: boolean;
  isTorchOn: boolean;
  onScan: (barcode: string) => void;
  onFailure: () => void;
  onStop: () => void;
}

/** The camera is on for exactly as long as this is mounted. */
export function LiveCamera({
  filter,
  isPaused,
  isTorchOn,
  onScan,
  onFailure,
  onStop,
}: LiveCameraProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const stop = useLatestCallback<void>(() => {
    filter.pause(Date.now());
    onStop();
  });
  useEffect(() => stop, [stop]);

  const onRead = useLatestCallback(({ data }: { data: string }) => {
    // A read can arrive after the one that opened a sheet, before this has been unmounted.
    if (isPaused || !navigation.isFocused()) return filter.pause(Date.now());
    const verdict = filter.read(data, Date.now());
    if (verdict.kind === 'accepted') onScan(verdict.barcode);
    if (verdict.kind === 'unreadable') toast({ text: t('scanner.unreadable') });
  });

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <CameraView
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={RETAIL_CODES}
        enableTorch={isTorchOn}
        onCameraReady={() => filter.resume(Date.now())}
        onBarcodeScanned={onRead}
        onMountError={onFailure}
      />
    </View>
  );
}
