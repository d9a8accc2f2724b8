import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { DRIVER, startUnlessMotionIsReduced, useAnimatedValue } from '../components/animation';
import { BlurBackground } from '../components/BlurBackground';
import { TAB_BAR_HEIGHT, useBottomMargin } from '../components/bottomClearance';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { Txt } from '../components/Txt';
import { useUnreadCounts } from '../hooks/inbox';
import { RADIUS, type Theme, useStyles, translucent } from '../theme';
import type { TabRoutes } from '../types/routes';

const ICONS = {
  Scan: 'scan',
  Lists: 'basket',
  History: 'time',
  Inbox: 'notifications',
  Settings: 'settings',
} as const;
const INSET = 4;
const SPRING = { damping: 22, stiffness: 260, mass: 1, ...DRIVER };
/** Below this width the longest label needs a smaller type. */
const NARROW_SLOT = 66;

type Props = Pick<BottomTabBarProps, 'state' | 'navigation'>;

export const TabBar = memo(function TabBar({ state, navigation }: Props): ReactElement {
  const { t } = useTranslation();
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
          {routes.map((route, index) => {
            const name = route.name as keyof TabRoutes;
            const isActive = index === activeIndex;
            const count = name === 'Inbox' ? recalls + messages : 0;
            const tone = isActive ? 'good' : 'muted';
            return (
              <Touchable
                key={route.key}
                role="tab"
                label={count > 0 ? `${t(`tabs.${name}`)}, ${t('tabs.unread', { count })}` : t(`tabs.${name}`)}
                aria-selected={isActive}
                onPress={() => navigation.navigate(name, route.params)}
                style={styles.tab}
              >
                <Icon name={isActive ? ICONS[name] : `${ICONS[name]}-outline`} tone={tone} />
                <Txt
                  variant="barLabel"
                  tone={tone}
                  style={slot < NARROW_SLOT && styles.narrowLabel}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.2}
                >
                  {t(`tabs.${name}`)}
                </Txt>
                {count > 0 && (
                  <View style={styles.badge}>
                    <Txt variant="barLabel" tone="onFill" allowFontScaling={false}>
                      {count > 99 ? '99+' : count}
                    </Txt>
                  </View>
                )}
              </Touchable>
            );
          })}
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
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
    narrowLabel: { fontSize: 10.5 },
    badge: {
      position: 'absolute',
      top: 2,
      left: '54%',
      minWidth: 18,
      height: 18,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 4,
      borderRadius: 9,
      backgroundColor: colors.action,
    },
  });
}
