import { type Alert, alert, type AlertOutcome, api, MOST_ALERTS_PER_PAGE } from '@scanner/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LoadState } from '../../types/loading';
import { backoffMs, inBackground } from '../../utils/tasks';
import { ignoreNotFound, NetworkError } from '../api/errors';
import type { Rows } from '../storage/collection';
import { createSyncedCollection, type SyncedCollection } from '../sync/syncedCollection';
import type { ShopperContext } from './context';

export interface Alerts extends SyncedCollection<Alert> {
  /** How the last request for the alerts ended. Until one is answered, an empty list proves nothing. */
  status: StoreApi<LoadState['state'] | 'answered'>;
  /** Refreshes, and tries again after each failure until `stopRetrying`. */
  refreshWithRetries: () => void;
  stopRetrying: () => void;
  /** Marks what the shopper has just read: one recall, for one product or for all. */
  markRead: (recallId: string, barcode?: string) => Promise<void>;
  /** Null reopens the alert. */
  settle: (alert: Alert, outcome: AlertOutcome | null) => Promise<void>;
}

export function alertsAbout(alerts: Rows<Alert>, recallId: string, barcode?: string): Alert[] {
  return [...alerts.values()].filter(
    (item) => item.recallId === recallId && item.barcode === (barcode ?? item.barcode),
  );
}

export function createAlerts({ storage, outbox, call }: ShopperContext): Alerts {
  async function fetchAll(cursor?: string): Promise<Alert[]> {
    const { items, next } = await call(api.getAlerts, { query: { limit: MOST_ALERTS_PER_PAGE, cursor } });
    return next ? [...items, ...(await fetchAll(next))] : items;
  }

  const synced = createSyncedCollection(storage, outbox, {
    folder: 'alerts',
    schema: alert,
    effects: {
      'alert.read': ({ id, edition }, alerts) => {
        const known = alerts.get(id);
        return known?.edition === edition && !known.read ? [[id, { ...known, read: true }]] : [];
      },
      'alert.settle': ({ id, edition, outcome }, alerts) => {
        const known = alerts.get(id);
        return known?.edition === edition ? [[id, { ...known, read: true, outcome }]] : [];
      },
    },
    fetch: async () => new Map((await fetchAll()).map((item) => [item.id, item])),
  });

  outbox.route('alert.read', {
    // A 404 means that the alert is gone, so there is nothing to mark as read.
    send: ({ id, edition }) => ignoreNotFound(call(api.readAlert, { params: { id }, body: { edition } })),
  });
  outbox.route('alert.settle', {
    send: ({ id, edition, outcome }, revision) =>
      call(api.settleAlert, { params: { id }, body: { edition, outcome, revision } }),
  });

  const status: Alerts['status'] = createStore(() => 'loading');
  async function refresh(): Promise<void> {
    try {
      await synced.refresh();
      status.setState('answered', true);
    } catch (error) {
      status.setState(error instanceof NetworkError ? 'offline' : 'failed', true);
      throw error;
    }
  }

  let retries: { timer?: ReturnType<typeof setTimeout> } | null = null;
  function stopRetrying(): void {
    clearTimeout(retries?.timer);
    retries = null;
  }
  function refreshWithRetries(failures = 0): void {
    stopRetrying();
    const attempt: typeof retries = (retries = {});
    inBackground(
      refresh().catch((error: unknown) => {
        if (retries === attempt)
          attempt.timer = setTimeout(() => refreshWithRetries(failures + 1), backoffMs(failures + 1));
        throw error;
      }),
    );
  }

  return {
    ...synced,
    status,
    refresh,
    refreshWithRetries,
    stopRetrying,
    async markRead(recallId, barcode) {
      await synced.load();
      await outbox.add(() =>
        alertsAbout(synced.current(), recallId, barcode)
          .filter((item) => !item.read)
          .map(({ id, edition }) => ({ kind: 'alert.read', id, edition })),
      );
    },
    settle: ({ id, edition }, outcome) => outbox.add(() => [{ kind: 'alert.settle', id, edition, outcome }]),
  };
}
