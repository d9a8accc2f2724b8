import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type Tone, useTheme } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: its parent must have the accessibility label. */
export function Icon({ name, size = 22, tone = 'text' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[tone]} />;
}
