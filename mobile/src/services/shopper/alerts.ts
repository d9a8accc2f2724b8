import { type Alert, alert, api } from '@scanner/domain';

import { ignoreNotFound } from '../api/errors';
import { createSyncedCollection, type SyncedCollection } from '../sync/syncedCollection';
import type { ShopperContext } from './context';

export interface Alerts extends SyncedCollection<Alert> {
  /** Marks what the shopper has just read: one recall, for one product or for all. */
  markRead: (recallId: string, barcode?: string) => Promise<void>;
}

export function createAlerts({ storage, outbox, call }: ShopperContext): Alerts {
  const synced = createSyncedCollection(storage, outbox, {
    folder: 'alerts',
    schema: alert,
    effects: {
      'alert.read': ({ id, edition }, alerts) => {
        const known = alerts.get(id);
        return known?.edition === edition && !known.read ? [[id, { ...known, read: true }]] : [];
      },
    },
    fetch: async () => new Map((await call(api.getAlerts, {})).items.map((item) => [item.id, item])),
  });

  outbox.route('alert.read', {
    // An alert that the server no longer has needs no reading.
    send: ({ id, edition }) => ignoreNotFound(call(api.readAlert, { params: { id }, body: { edition } })),
  });

  return {
    ...synced,
    async markRead(recallId, barcode) {
      await synced.load();
      await outbox.add(() =>
        [...synced.current().values()]
          .filter(
            (item) => !item.read && item.recallId === recallId && item.barcode === (barcode ?? item.barcode),
          )
          .map(({ id, edition }) => ({ kind: 'alert.read', id, edition })),
      );
    },
  };
}
