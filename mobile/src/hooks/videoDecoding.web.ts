import { type RefObject, useEffect } from 'react';

import { decodeVideo } from '../services/device/decoder.web';
import type { CameraFeedProps } from '../types/camera';
import { useLatestCallback } from './latestCallback';

/** Decodes the video inside `container` while the camera is on. */
export function useVideoDecoding(
  container: RefObject<HTMLElement | null>,
  { isOn, onReady, onRead }: Pick<CameraFeedProps, 'isOn' | 'onReady' | 'onRead'>,
): void {
  const ready = useLatestCallback(onReady);
  const read = useLatestCallback(onRead);
  useEffect(() => {
    const video = container.current?.querySelector('video');
    if (isOn && video) return decodeVideo(video, { onReady: ready, onRead: read });
  }, [container, isOn, ready, read]);
}
