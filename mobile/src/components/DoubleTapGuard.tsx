import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const DOUBLE_TAP_MS = 300;

/** How many times the screen has changed in the last moment. */
const recentChanges = createStore(() => 0);

/** Call when a tap replaces what is under the finger. */
export function ignoreSecondTap(): void {
  recentChanges.setState((count) => count + 1);
}

/** Covers its parent for a moment, so that the second tap of a double tap presses nothing new. */
export function DoubleTapGuard(): ReactElement | null {
  const count = useStore(recentChanges);
  useEffect(() => {
    if (count === 0) return;
    const timer = setTimeout(() => recentChanges.setState(0), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [count]);
  return count > 0 ? (
    <View collapsable={false} onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
  ) : null;
}
