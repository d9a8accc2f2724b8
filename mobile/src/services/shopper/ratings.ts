import { api, type Criteria, criteria as criteriaSchema, type ProductScore } from '@scanner/domain';

import { inBackground } from '../../utils/tasks';
import { createSyncedCollection, resendDifferences, type SyncedCollection } from '../sync/syncedCollection';
import type { ShopperContext } from './context';
import type { Sheets } from './sheets';

/** The shopper's own ratings, by barcode. */
export interface Ratings extends SyncedCollection<Criteria> {
  save: (barcode: string, criteria: Criteria) => Promise<void>;
  withdraw: (barcode: string) => Promise<void>;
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
    resend: resendDifferences({
      put: (criteria, barcode) => ({ kind: 'rating.put', barcode, criteria }),
      remove: (_, barcode) => ({ kind: 'rating.delete', barcode }),
    }),
  });

  // Stated, so that criteria that have fallen under three votes leave the saved sheet.
  const showScore = (barcode: string, score: ProductScore): void =>
    inBackground(sheets.setScore(barcode, { criterionScores: undefined, ...score }));

  // Their own lane, because ratings are rate-limited.
  const lane = (): string => 'ratings';
  const subject = ({ barcode }: { barcode: string }): string => `ratings/${barcode}`;
  outbox.route('rating.put', {
    lane,
    subject,
    action: 'replace',
    async send({ barcode, criteria }, revision) {
      const score = await call(api.putRating, { params: { barcode }, body: { criteria, revision } });
      showScore(barcode, score);
    },
  });
  outbox.route('rating.delete', {
    lane,
    subject,
    action: 'delete',
    async send({ barcode }, revision) {
      const score = await call(api.deleteRating, { params: { barcode }, query: { revision } });
      showScore(barcode, score);
    },
  });

  return {
    ...synced,
    save: (barcode, criteria) => outbox.add(() => [{ kind: 'rating.put', barcode, criteria }]),
    withdraw: (barcode) => outbox.add(() => [{ kind: 'rating.delete', barcode }]),
  };
}
