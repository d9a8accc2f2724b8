import { createHash } from 'node:crypto';

import { type ActiveRecalls, parisDay } from '@scanner/domain';
import { sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';
import { createFeedCache } from './feedCache';
import { type PreparedJson, prepareJson } from './preparedJson';
import { presentFeedState } from './present';
import { type FeedRecord, isActive, readFeedRecord } from './queries';

/** The reply of `GET /recalls/active`, ready to send. */
export interface ActiveList extends PreparedJson {
  etag: string;
}

async function buildList(db: Db, now: Date, feed: FeedRecord | undefined): Promise<ActiveList> {
  const [recalled] = (await rowsOf(
    db,
    sql`
      select coalesce(json_agg(barcode order by barcode), '[]') as barcodes,
        coalesce(json_object_agg(barcode, last_day order by barcode) filter (where all_end), '{}') as "lastDays"
      from (
        select b.barcode, max(r.end_date) as last_day, every(r.end_date is not null) as all_end
        from recall_barcodes b join recalls r on r.id = b.recall_id
        where length(b.barcode) = 14 and ${isActive(sql`r.end_date`, now)}
        group by b.barcode) recalled`,
  )) as [Pick<ActiveRecalls, 'barcodes' | 'lastDays'>];

  const list: ActiveRecalls = {
    ...presentFeedState(feed),
    ...recalled,
  };
  // A check that finds nothing new keeps the ETag, except the day's first: callers warn when the time is a day old.
  const content = JSON.stringify({ ...list, recallsCheckedAt: feed?.checkedAt && parisDay(feed.checkedAt) });
  const etag = `"${createHash('sha256').update(content).digest('base64url')}"`;
  return { etag, ...(await prepareJson(list)) };
}

/** Every phone asks for the same list, so it is built once for each state of the feed and each day in Paris. */
export function cacheActiveList(db: Db): (now: Date) => Promise<ActiveList> {
  const cache = createFeedCache<ActiveList>(2);
  return async (now) => {
    const feed = await readFeedRecord(db);
    return cache(JSON.stringify([parisDay(now), feed]), () => buildList(db, now, feed));
  };
}
