import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** Renders its children one frame late, so that the content above them is drawn sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue && children;
}
