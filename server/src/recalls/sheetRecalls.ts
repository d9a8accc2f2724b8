import { type NamedProduct, parisDay, type RecallCheck } from '@scanner/domain';
import { desc, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../database/database';
import { createFeedCache } from './feedCache';
import { loadPossibleMatcher, type PossibleMatcher, stillWarns } from './possibleMatches';
import { presentRecall } from './present';
import { namesBarcode } from './queries';
import { type RecallNotice, recalls } from './tables';

export interface RecallColumns {
  notices: RecallNotice[] | null;
  feed: { checkedAt: string | null; samples: boolean; generation: string } | null;
}

/** What a sheet's query selects beside the product, for `createRecallChecker`. `barcode` must name its table. */
export function recallColumns(barcode: SQLWrapper): {
  [Name in keyof RecallColumns]: SQL<RecallColumns[Name]>;
} {
  return {
    notices: sql`(
      select json_agg(r.notice order by r.start_date desc, r.id desc) from recalls r
      where r.id in (select b.recall_id from recall_barcodes b where ${namesBarcode(sql`b.barcode`, barcode)}))`,
    feed: sql`(
      select json_build_object(
        'checkedAt', to_char(checked_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
        'samples', samples, 'generation', generation)
      from recall_feed)`,
  };
}

export type RecallChecker = (
  row: RecallColumns & { barcode: string },
  product: NamedProduct | null,
  now: Date,
) => Promise<RecallCheck>;

export function createRecallChecker(db: Db): RecallChecker {
  const cache = createFeedCache<PossibleMatcher>(2);

  async function possibleNotices(
    product: NamedProduct,
    generation: string,
    now: Date,
  ): Promise<RecallNotice[]> {
    const matches = await cache(generation, () => loadPossibleMatcher(db));
    const ids = matches(product).map(({ id }) => id);
    if (ids.length === 0) return [];
    const rows = await db
      .select({ notice: recalls.notice })
      .from(recalls)
      .where(inArray(recalls.id, ids))
      .orderBy(desc(recalls.startDate), desc(recalls.id));
    return rows.map((row) => row.notice).filter((notice) => stillWarns(notice, parisDay(now)));
  }

  return async ({ barcode, notices, feed }, product, now) => {
    const possible = product && feed ? await possibleNotices(product, feed.generation, now) : [];
    return {
      recalls: (notices ?? []).map((notice) => presentRecall(notice, now, barcode)),
      possibleRecalls: possible.map((notice) => presentRecall(notice, now)),
      recallsCheckedAt: feed?.checkedAt ?? null,
      recallsAreSamples: feed?.samples ?? false,
    };
  };
}
