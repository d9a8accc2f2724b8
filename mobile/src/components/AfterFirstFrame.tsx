import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** Holds back what can wait a frame, so that what the shopper came for is drawn sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue && children;
}
