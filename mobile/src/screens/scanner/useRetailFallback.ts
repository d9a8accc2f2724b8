import { invitationTokenOf } from '@scanner/domain';
import { useEffect, useRef, useState } from 'react';

import type { CameraRead } from '../../types/camera';
import { isRetailType, readScannedCode } from '../../utils/packCode';

/** How long a code that the app cannot use must be the only one reported. */
const BLOCKED_MS = 1000;
/** Enough for the camera to restart, focus and read. */
export const RETAIL_ONLY_MS = 4000;

interface RetailFallback {
  isRetailOnly: boolean;
  noteRead: (read: CameraRead) => void;
}

/**
 * Android reports only the first code of a frame, so an advertising or factory code can hide the barcode beside it.
 * When one stays in view, the camera looks for retail barcodes alone for a while.
 */
export function useRetailFallback(isCameraOn: boolean): RetailFallback {
  const [isRetailOnly, setRetailOnly] = useState(false);
  const blocked = useRef<{ since: number; lastAt: number }>(null);
  if (isRetailOnly && !isCameraOn) setRetailOnly(false);

  useEffect(() => {
    if (!isRetailOnly) return;
    const timer = setTimeout(() => setRetailOnly(false), RETAIL_ONLY_MS);
    return () => clearTimeout(timer);
  }, [isRetailOnly]);

  function noteRead({ text, type }: CameraRead): void {
    if (isRetailType(type) || readScannedCode(text, type) || invitationTokenOf(text)) {
      blocked.current = null;
      return;
    }
    const now = Date.now();
    const since = blocked.current && now - blocked.current.lastAt < BLOCKED_MS ? blocked.current.since : now;
    blocked.current = { since, lastAt: now };
    if (now - since >= BLOCKED_MS) setRetailOnly(true);
  }

  return { isRetailOnly, noteRead };
}
