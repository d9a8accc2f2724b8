import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type Tone, TYPE, useTheme } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centered?: boolean;
}

export function Txt({ variant = 'body', tone = 'text', centered, style, ...text }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...text}
      style={[TYPE[variant], styles.fitting, { color: colors[tone] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  fitting: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
