import { useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

/** A browser has no native driver. */
export const DRIVER = { useNativeDriver: Platform.OS !== 'web' };

/** React Native has this hook, but react-native-web does not. */
export const useAnimatedValue = (initial: number): Animated.Value =>
  useState(() => new Animated.Value(initial))[0];

/** Starts an animation unless the system asks for less motion, and returns what stops it. */
export function startUnlessMotionIsReduced(
  animation: Animated.CompositeAnimation,
  skip?: () => void,
): () => void {
  let isStopped = false;
  void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
    if (isStopped) return;
    if (isReduced) skip?.();
    else animation.start();
  });
  return () => {
    isStopped = true;
    animation.stop();
  };
}
