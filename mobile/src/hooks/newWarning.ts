import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `announce` once for each new, non-empty `warningKey`. A covered screen waits until it is in view. */
export function useOnNewWarning(warningKey: string, announce: () => void): void {
  const isFocused = useIsFocused();
  const announced = useRef('');
  const onNew = useEffectEvent(announce);
  useEffect(() => {
    if (!isFocused || warningKey === announced.current) return;
    announced.current = warningKey;
    if (warningKey !== '') onNew();
  }, [isFocused, warningKey]);
}
