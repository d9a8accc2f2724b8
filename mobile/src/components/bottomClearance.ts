import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
const MARGIN = 12;

function watchKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** The distance between a floating bar and the bottom edge. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MARGIN);
}

/** The room to leave for the home bar and, inside a tab, the floating tab bar. An open keyboard covers both. */
export function useBottomClearance(): number {
  const margin = useBottomMargin();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  if (useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible())) return MARGIN;
  return isInTab ? margin + TAB_BAR_HEIGHT + MARGIN : margin;
}
