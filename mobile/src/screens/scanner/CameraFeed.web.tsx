import { CameraView } from 'expo-camera';
import { type ReactElement, useDeferredValue, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useVideoDecoding } from '../../hooks/videoDecoding.web';
import type { CameraFeedProps } from '../../types/camera';

/** expo-camera shows the picture only: in a browser it reports codes at the wrong place on the screen. */
export function CameraFeed({ isTorchOn, onFailure, ...decoding }: CameraFeedProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  useVideoDecoding(container, decoding);
  // Stopping the camera takes long enough to delay the scan's sheet.
  const wasOn = useDeferredValue(decoding.isOn);
  return (
    <div ref={container}>
      {(decoding.isOn || wasOn) && (
        <CameraView style={StyleSheet.absoluteFill} enableTorch={isTorchOn} onMountError={onFailure} />
      )}
    </div>
  );
}
