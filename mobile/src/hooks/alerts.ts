import type { Alert } from '@scanner/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { alertsAbout } from '../services/shopper/alerts';
import type { LoadState } from '../types/loading';
import { isRedMark } from '../utils/recallMarks';
import { inBackground } from '../utils/tasks';
import { useIsOnline, useShopper } from './appServices';
import { useRecallIndex } from './recallState';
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

/** Why the phone cannot tell yet whether there are alerts, or null once the server has answered. */
export function useAlertsLoadState(): LoadState | null {
  const { alerts } = useShopper();
  const status = useStore(alerts.status);
  const isOnline = useIsOnline();
  if (status === 'answered') return null;
  return { state: isOnline ? status : 'offline', retry: () => inBackground(alerts.refresh()) };
}

/** The shopper has settled an alert for every active notice that names this barcode. */
export function useAreAlertsSettled(barcode: string): boolean {
  const notices = useRecallIndex()
    .noticesOf(barcode)
    .filter(({ mark }) => isRedMark(mark));
  return useFromRows(useShopper().alerts, (rows) => {
    if (!rows || notices.length === 0) return false;
    return notices.every(({ id }) => alertsAbout(rows, id, barcode)[0]?.outcome);
  });
}
