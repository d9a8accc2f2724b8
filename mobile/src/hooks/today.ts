import { useEffect, useState } from 'react';

import { useIsInFront } from './appServices';

const startOfToday = (): number => new Date().setHours(0, 0, 0, 0);

/** The start of the phone's day. It follows midnight, and a return to the app, whose timers were paused. */
export function useToday(): number {
  const isInFront = useIsInFront();
  const [midnights, setMidnights] = useState(0);
  useEffect(() => {
    const timer = setTimeout(
      () => setMidnights(midnights + 1),
      new Date().setHours(24, 0, 0, 0) - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [isInFront, midnights]);
  return startOfToday();
}
