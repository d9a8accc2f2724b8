import type { UserSettings } from '@scanner/domain';
import { createContext, use } from 'react';

import { type Palette, PALETTES } from './palettes';

export * from './metrics';
export * from './palettes';

type Scheme = keyof typeof PALETTES;
type Hand = UserSettings['handedness'];

export interface Theme {
  scheme: Scheme;
  hand: Hand;
  colors: Palette;
  /** The flex direction that puts a row's last child on the side of the chosen hand. */
  handedRow: 'row' | 'row-reverse';
}

const themes = new Map<string, Theme>();

/** The same object for the same choices, so that styles are made once for each. */
export function themeFor(scheme: Scheme, hand: Hand): Theme {
  const theme = themes.get(scheme + hand) ?? {
    scheme,
    hand,
    colors: PALETTES[scheme],
    handedRow: hand === 'right' ? 'row' : 'row-reverse',
  };
  themes.set(scheme + hand, theme);
  return theme;
}

export const ThemeContext = createContext(themeFor('dark', 'right'));

export const useTheme = (): Theme => use(ThemeContext);

const madeStyles = new Map<Theme, WeakMap<object, unknown>>();

function stylesFor<Styles>(theme: Theme, makeStyles: (theme: Theme) => Styles): Styles {
  const made = madeStyles.get(theme) ?? new WeakMap<object, unknown>();
  madeStyles.set(theme, made);
  if (!made.has(makeStyles)) made.set(makeStyles, makeStyles(theme));
  return made.get(makeStyles) as Styles;
}

export function useStyles<Styles>(makeStyles: (theme: Theme) => Styles): Styles {
  return stylesFor(useTheme(), makeStyles);
}
