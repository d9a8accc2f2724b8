import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
const MARGIN = 12;

/** The moment at which `KeyboardAvoidingView` moves, so that nothing jumps after it. */
const MOMENT = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Zero when it is closed. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(() => Keyboard.metrics?.()?.height ?? 0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${MOMENT}Show`, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(`keyboard${MOMENT}Hide`, () => setHeight(0)),
      // A screen that opens while the keyboard is closing has missed the event above.
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/** The distance between a floating bar and the bottom edge. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MARGIN);
}

/** The room to leave for the home bar and, inside a tab, the floating tab bar. An open keyboard covers both. */
export function useBottomClearance(): number {
  const margin = useBottomMargin();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  if (useKeyboardHeight() > 0) return MARGIN;
  return isInTab ? margin + TAB_BAR_HEIGHT + MARGIN : margin;
}
