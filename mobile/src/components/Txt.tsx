import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { type Theme, type Tone, TYPE, useStyles } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centered?: boolean;
}

export function Txt({ variant = 'body', tone = 'text', centered, style, ...text }: Props): ReactElement {
  const toneStyles = useStyles(makeToneStyles);
  return (
    <Text
      {...text}
      style={[styles[variant], styles.fitting, toneStyles[tone], centered && styles.centered, style]}
    />
  );
}

function makeToneStyles({ colors }: Theme): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries<string>({ ...colors }).map(([tone, color]) => [tone, { color }])),
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  fitting: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
