import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsInFront } from '../../hooks/appServices';
import { useLatestCallback } from '../../hooks/latestCallback';
import { useToast } from '../../hooks/toast';
import type { CameraFeedProps, CameraRead } from '../../types/camera';
import type { PackCode } from '../../utils/packCode';
import { createScanFilter } from '../../utils/scanFilter';
import { distanceFromViewfinder } from '../../utils/viewfinder';
import { CameraFeed } from './CameraFeed';
import { Viewfinder } from './Viewfinder';

interface Props extends Pick<CameraFeedProps, 'isTorchOn' | 'zoom' | 'onFailure'> {
  isAllowed: boolean;
  isPaused: boolean;
  onScan: (code: PackCode) => void;
  /** The pack that was just scanned also has a GS1 code. */
  onScanCompleted: (code: PackCode) => void;
  onStop: () => void;
}

/** Runs the camera only while its screen is in front, and turns what it reads into scans. */
export function CameraBackdrop({
  isAllowed,
  isPaused,
  onScan,
  onScanCompleted,
  onStop,
  ...feed
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const screen = useWindowDimensions();
  const isFocused = useIsFocused();
  const isOn = useIsInFront() && isFocused && isAllowed;
  // Deferred, so that stopping the line does not delay a scan's sheet.
  const isSweeping = useDeferredValue(isOn && !isPaused);
  // It outlives the camera, so that a code still in view on return is not scanned again.
  const [filter] = useState(createScanFilter);

  const stop = useLatestCallback<void>(() => {
    filter.pause(Date.now());
    onStop();
  });
  useEffect(() => (isOn ? stop : undefined), [isOn, stop]);

  // A frame can arrive after the one that opened a sheet, before the camera has stopped.
  const pauseOrResume = useLatestCallback((warmUpMs: number) =>
    isPaused || !navigation.isFocused() ? filter.pause(Date.now()) : filter.resume(Date.now(), warmUpMs),
  );

  const read = useLatestCallback(({ corners, ...code }: CameraRead) => {
    const result = filter.read({ ...code, distance: distanceFromViewfinder(corners, screen) }, Date.now());
    if (result.kind === 'accepted') onScan(result.code);
    if (result.kind === 'completed') onScanCompleted(result.code);
    if (result.kind === 'invitation') navigation.navigate('JoinHousehold', { token: result.token });
    if (result.kind === 'unreadable') toast({ text: t('scanner.unreadable') });
  });

  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {isOn && <StatusBar style="light" />}
        {isAllowed && <CameraFeed {...feed} isOn={isOn} onReady={pauseOrResume} onRead={read} />}
      </View>
      <Viewfinder isSweeping={isSweeping} />
    </>
  );
}
