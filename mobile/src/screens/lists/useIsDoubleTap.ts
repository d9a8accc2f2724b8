import { useCallback, useRef } from 'react';

const DOUBLE_TAP_MS = 500;

/** Detects the second tap of a double tap. After a tap that moves the rows, a quick tap on any row counts as one. */
export function useIsDoubleTap(): (rowKey: string, movesRows: boolean) => boolean {
  const lastTap = useRef<{ at: number; rowKey?: string }>({ at: -Infinity });
  return useCallback((rowKey, movesRows) => {
    const { at, rowKey: tapped = rowKey } = lastTap.current;
    if (!movesRows && tapped === rowKey && performance.now() - at < DOUBLE_TAP_MS) return true;
    lastTap.current = { at: performance.now(), rowKey: movesRows ? undefined : rowKey };
    return false;
  }, []);
}
