import type { ReactNode } from 'react';

/** A phone takes a hidden tab's views off the screen by itself. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
