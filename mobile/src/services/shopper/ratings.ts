import { api, type Criteria, criteria as criteriaSchema } from '@scanner/domain';

import type { Change } from '../../types/change';
import { inBackground } from '../../utils/tasks';
import { createSyncedCollection, type SyncedCollection } from '../sync/syncedCollection';
import type { ShopperContext } from './context';
import type { Sheets } from './sheets';

/** The shopper's own ratings, by barcode. */
export interface Ratings extends SyncedCollection<Criteria> {
  save: (barcode: string, criteria: Criteria) => Promise<void>;
  withdraw: (barcode: string) => Promise<void>;
  everything: () => Change[];
}

export function createRatings({ storage, outbox, call }: ShopperContext, sheets: Sheets): Ratings {
  const synced = createSyncedCollection<Criteria>(storage, outbox, {
    folder: 'ratings',
    schema: criteriaSchema,
    effects: {
      'rating.put': ({ barcode, criteria }) => [[barcode, criteria]],
      'rating.delete': ({ barcode }) => [[barcode, undefined]],
    },
    fetch: async () =>
      new Map((await call(api.getRatings, {})).items.map((own) => [own.barcode, own.criteria])),
  });

  // Their own lane, because ratings are rate-limited.
  const lane = (): string => 'ratings';
  outbox.route('rating.put', {
    lane,
    async send({ barcode, criteria }, revision) {
      const score = await call(api.putRating, { params: { barcode }, body: { criteria, revision } });
      inBackground(sheets.setScore(barcode, score));
    },
  });
  outbox.route('rating.delete', {
    lane,
    async send({ barcode }, revision) {
      const score = await call(api.deleteRating, { params: { barcode }, query: { revision } });
      inBackground(sheets.setScore(barcode, score));
    },
  });

  return {
    ...synced,
    save: (barcode, criteria) => outbox.add(() => [{ kind: 'rating.put', barcode, criteria }]),
    withdraw: (barcode) => outbox.add(() => [{ kind: 'rating.delete', barcode }]),
    everything: () =>
      [...synced.current()].map(([barcode, criteria]) => ({ kind: 'rating.put', barcode, criteria })),
  };
}
