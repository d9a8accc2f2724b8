import { useEffect } from 'react';

import { useTheme } from '../theme';

/** Gives the app's theme to what the browser draws: its bar, its scroll bars and the page's edges. */
export function SystemBars(): null {
  const { scheme, colors } = useTheme();
  useEffect(() => {
    Object.assign(document.body.style, { background: colors.ground, colorScheme: scheme });
    document.querySelector('meta[name=theme-color]')?.setAttribute('content', colors.ground);
  }, [scheme, colors]);
  return null;
}
