import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

/** In a browser, a hidden tab only lies behind the open one, and the Tab key would reach its controls. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const isOpen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <View style={[styles.fill, !isOpen && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { visibility: 'hidden' } as ViewStyle });
