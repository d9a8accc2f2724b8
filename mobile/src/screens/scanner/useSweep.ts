import { useEffect } from 'react';
import { Animated, Easing, type ViewStyle } from 'react-native';

import { DRIVER, startUnlessMotionIsReduced, useAnimatedValue } from '../../components/animation';
import { SWEEP } from '../../utils/viewfinder';

const TIMING = {
  toValue: 1,
  duration: SWEEP.periodMs,
  easing: Easing.linear,
  isInteraction: false,
  ...DRIVER,
};
/** One turn of a sine, which starts and ends in the middle. */
const STEPS = Array.from({ length: 33 }, (_, step) => step / 32);
const PATH = {
  inputRange: STEPS,
  outputRange: STEPS.map((step) => SWEEP.travel * Math.sin(2 * Math.PI * step)),
};

/** The style that moves the viewfinder's line up and down. */
export function useSweep(isSweeping: boolean): Animated.WithAnimatedObject<ViewStyle> {
  const progress = useAnimatedValue(0);
  useEffect(() => {
    if (!isSweeping) return;
    // Each turn of a native loop starts from the value at which the last loop was stopped.
    progress.setValue(0);
    return startUnlessMotionIsReduced(Animated.loop(Animated.timing(progress, TIMING)));
  }, [isSweeping, progress]);
  return { transform: [{ translateY: progress.interpolate(PATH) }] };
}
