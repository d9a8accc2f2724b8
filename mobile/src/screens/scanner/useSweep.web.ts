import { StyleSheet, type ViewStyle } from 'react-native';

import { SWEEP } from '../../utils/viewfinder';

const styles = StyleSheet.create({
  sweep: {
    animationKeyframes: [
      {
        from: { transform: `translateY(${-SWEEP.travel}px)` },
        to: { transform: `translateY(${SWEEP.travel}px)` },
      },
    ],
    animationDuration: `${SWEEP.periodMs / 2}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  } as ViewStyle,
});

/** A CSS animation: in a browser, `Animated` would render each frame on the thread that decodes the camera. */
export function useSweep(isSweeping: boolean): ViewStyle {
  return isSweeping && !matchMedia('(prefers-reduced-motion: reduce)').matches ? styles.sweep : {};
}
