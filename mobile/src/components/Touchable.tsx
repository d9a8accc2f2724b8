import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '../theme';
import { pressOnSpace } from './spaceKey';

/** iOS has no trait for a tab, and would read it as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. No control can be made without it. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, a thumb-sized target and a pressed state. */
export function Touchable({ label, role = 'button', style, disabled, ...pressable }: Props): ReactElement {
  return (
    <Pressable
      {...pressOnSpace}
      {...pressable}
      role={role === 'tab' ? TAB_ROLE : role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
