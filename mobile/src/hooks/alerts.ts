import type { Alert, RecallFeedState } from '@scanner/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useShopper } from './appServices';
import { useFromRows, useRows } from './rows';

/** Newest first. */
export function useAlerts(): Alert[] | null {
  const rows = useRows(useShopper().alerts);
  return useMemo(
    () => rows && [...rows.values()].sort((one, other) => (one.createdAt < other.createdAt ? 1 : -1)),
    [rows],
  );
}

export function useUnreadAlertCount(): number {
  return useFromRows(
    useShopper().alerts,
    (rows) => [...(rows?.values() ?? [])].filter((alert) => !alert.read).length,
  );
}

export const useRecallFeed = (): RecallFeedState => useStore(useShopper().activeRecalls.index);
