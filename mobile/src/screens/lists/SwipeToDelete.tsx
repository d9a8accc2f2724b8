import { type ReactElement, type ReactNode, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';
import { RADIUS, type Theme, useStyles } from '../../theme';

/** Far more than a scroll needs to begin, so a slanted scroll is never taken for a swipe. */
const STARTS_AFTER = 36;
const DELETES_AFTER = 110;
/** A flick counts as far as it would have gone in this time. */
const FLICK_SECONDS = 0.05;

interface Props {
  onDelete: () => Promise<void>;
  children: ReactNode;
}

/** The library's Swipeable mounts two gestures and several animated views a row, which slows opening and scrolling. */
export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  const [hasBin, setHasBin] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const slideBack = (): void => offset.set(withTiming(0));
  function slideAway(): void {
    offset.set(withTiming(-Dimensions.get('window').width));
    onDelete().catch(slideBack);
  }

  const pan = Gesture.Pan()
    .activeOffsetX(-STARTS_AFTER)
    .onStart(() => scheduleOnRN(setHasBin, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const isFarEnough = translationX + velocityX * FLICK_SECONDS < -DELETES_AFTER;
      scheduleOnRN(isCompleted && isFarEnough ? slideAway : slideBack);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.track}>
        {hasBin && (
          <View style={styles.bin}>
            <Icon name="trash" tone="onRecall" />
          </View>
        )}
        <Animated.View style={slide}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: { overflow: 'hidden' },
    bin: {
      ...StyleSheet.absoluteFill,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingRight: 24,
      borderRadius: RADIUS.row,
      backgroundColor: colors.recall,
    },
  });
}
