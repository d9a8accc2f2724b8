import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useScanCountGetter } from '../hooks/history';
import { useLatestCallback } from '../hooks/latestCallback';
import { useListSizeGetter } from '../hooks/lists';
import { PRELOAD_DELAY_MS } from './deferred';

/** Decided once, just after the start, and only if no screen covers the tabs: the drawing would hold up a sheet. */
function useIsPreloaded(delayMs: number, countRows: () => number): boolean {
  const navigation = useNavigation();
  const [isPreloaded, setPreloaded] = useState(false);
  const decide = useLatestCallback<void>(() => setPreloaded(navigation.isFocused() && countRows() > 0));
  useEffect(() => {
    const timer = setTimeout(decide, delayMs);
    return () => clearTimeout(timer);
  }, [decide, delayMs]);
  return isPreloaded;
}

/** The tabs of rows to draw before they are opened. They take turns, so that a scan waits for one at most. */
export function usePreloadedTabs(): Record<'Lists' | 'History', boolean> {
  return {
    Lists: useIsPreloaded(PRELOAD_DELAY_MS, useListSizeGetter('repurchase')),
    History: useIsPreloaded(2 * PRELOAD_DELAY_MS, useScanCountGetter()),
  };
}
