import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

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
      style={[
        TYPE[variant],
        { color: colors[tone], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
