import { useCallback, useEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

import type { ListSlot } from '../../utils/arrangeList';

/** Long enough for a second tap on the same spot. */
export const AFTER_TOUCH_MS = 600;
/** A touch whose row is unmounted never reports its end. */
const LONGEST_TOUCH_MS = 10_000;

interface SteadySlots {
  slots: ListSlot[] | null;
  touchProps: ViewProps;
  /** For the shopper's own removal, which must show at once. */
  release: () => void;
}

/** Keeps the rows where they are while a finger is on the list, whatever another phone adds or removes. */
export function useSteadySlots(latest: ListSlot[] | null): SteadySlots {
  const [shown, setShown] = useState(latest);
  const [isHeld, setHeld] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  if (!isHeld && shown !== latest) setShown(latest);
  useEffect(() => () => clearTimeout(timer.current), []);

  const release = useCallback(() => setHeld(false), []);
  function releaseAfter(ms: number): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(release, ms);
  }
  function onDown(): void {
    setHeld(true);
    releaseAfter(LONGEST_TOUCH_MS);
  }
  const onUp = (): void => releaseAfter(AFTER_TOUCH_MS);

  return {
    slots: shown,
    release,
    touchProps: {
      onTouchStart: onDown,
      onTouchEnd: onUp,
      onTouchCancel: onUp,
      onPointerDown: onDown,
      onPointerUp: onUp,
    },
  };
}
