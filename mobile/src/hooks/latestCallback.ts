import { useCallback, useLayoutEffect, useRef } from 'react';

/** A stable function that calls the latest callback, for a library that keeps the first one that it is given. */
export function useLatestCallback<Input>(callback: (input: Input) => void): (input: Input) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((input) => latest.current(input), []);
}
