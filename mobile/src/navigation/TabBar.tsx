import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { DRIVER, startUnlessMotionIsReduced, useAnimatedValue } from '../components/animation';
import { BlurBackground } from '../components/BlurBackground';
import { TAB_BAR_HEIGHT, useBottomMargin } from '../components/bottomClearance';
import { useUnreadCounts } from '../hooks/inbox';
import { useLatestCallback } from '../hooks/latestCallback';
import { RADIUS, type Theme, useStyles, translucent } from '../theme';
import { TabButton, type TabRoute } from './TabButton';

const INSET = 4;
const SPRING = { damping: 22, stiffness: 260, mass: 1, ...DRIVER };
/** Below this width the longest label needs a smaller type. */
const NARROW_SLOT = 66;

type Props = Pick<BottomTabBarProps, 'state' | 'navigation'>;

export const TabBar = memo(function TabBar({ state, navigation }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  const bottom = useBottomMargin();
  const { recalls, messages } = useUnreadCounts();
  const [slot, setSlot] = useState(0);
  const { index: activeIndex, routes } = state;
  const position = useAnimatedValue(activeIndex);
  useEffect(() => {
    const spring = Animated.spring(position, { toValue: activeIndex, ...SPRING });
    return startUnlessMotionIsReduced(spring, () => position.setValue(activeIndex));
  }, [position, activeIndex]);
  const open = useLatestCallback(({ name, params }: TabRoute) => navigation.navigate(name, params));
  const slide = { transform: [{ translateX: Animated.multiply(position, slot) }] };

  return (
    <View style={[styles.dock, { bottom }]}>
      <BlurBackground style={styles.bar}>
        <View
          role="tablist"
          style={styles.tabs}
          onLayout={({ nativeEvent }) =>
            nativeEvent.layout.width && setSlot(nativeEvent.layout.width / routes.length)
          }
        >
          {slot > 0 && <Animated.View aria-hidden style={[styles.capsule, { width: slot }, slide]} />}
          {routes.map((route, index) => (
            <TabButton
              key={route.key}
              route={route}
              isActive={index === activeIndex}
              isNarrow={slot < NARROW_SLOT}
              unreadCount={route.name === 'Inbox' ? recalls + messages : 0}
              onOpen={open}
            />
          ))}
        </View>
      </BlurBackground>
    </View>
  );
});

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    dock: { position: 'absolute', left: 12, right: 12, alignItems: 'center', pointerEvents: 'box-none' },
    bar: { width: '100%', maxWidth: 480, height: TAB_BAR_HEIGHT, padding: INSET },
    tabs: { flex: 1, flexDirection: 'row' },
    capsule: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderRadius: RADIUS.bar,
      borderWidth: 1,
      borderColor: colors.good,
      backgroundColor: translucent(colors.good),
    },
  });
}
