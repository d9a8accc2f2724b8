import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { Txt } from '../components/Txt';
import { type Theme, useStyles } from '../theme';
import type { TabRoutes } from '../types/routes';

const ICONS = {
  Scan: 'scan',
  Lists: 'basket',
  History: 'time',
  Inbox: 'notifications',
  Settings: 'settings',
} as const;

export type TabRoute = BottomTabBarProps['state']['routes'][number];

interface Props {
  route: TabRoute;
  isActive: boolean;
  isNarrow: boolean;
  unreadCount: number;
  onOpen: (route: TabRoute) => void;
}

export const TabButton = memo(function TabButton({
  route,
  isActive,
  isNarrow,
  unreadCount: count,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const name = route.name as keyof TabRoutes;
  const title = t(`tabs.${name}`);
  const tone = isActive ? 'good' : 'muted';

  return (
    <Touchable
      role="tab"
      label={count > 0 ? `${title}, ${t('tabs.unread', { count })}` : title}
      aria-selected={isActive}
      onPress={() => onOpen(route)}
      style={styles.tab}
    >
      <Icon name={isActive ? ICONS[name] : `${ICONS[name]}-outline`} tone={tone} />
      <Txt
        variant="barLabel"
        tone={tone}
        style={isNarrow && styles.narrowLabel}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {title}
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
});

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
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
