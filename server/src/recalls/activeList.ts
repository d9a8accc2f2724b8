import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { type ActiveRecalls, parisDay } from '@scanner/domain';
import { sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';
import { type FeedRecord, isActive, readFeedRecord } from './queries';

/** The reply of `GET /recalls/active`, ready to send. */
export interface ActiveList {
  etag: string;
  json: Buffer;
  gzipped: Buffer;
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
        where ${isActive(sql`r.end_date`, now)}
        group by b.barcode) recalled`,
  )) as [Pick<ActiveRecalls, 'barcodes' | 'lastDays'>];

  const list: ActiveRecalls = {
    recallsCheckedAt: feed?.checkedAt?.toISOString() ?? null,
    recallsAreSamples: feed?.samples ?? false,
    ...recalled,
  };
  const json = Buffer.from(JSON.stringify(list));
  const etag = `"${createHash('sha256').update(json).digest('base64url')}"`;
  return { etag, json, gzipped: await promisify(gzip)(json) };
}

/** Every phone asks for the same list, so it is built once for each state of the feed and each day in Paris. */
export function cacheActiveList(db: Db): (now: Date) => Promise<ActiveList> {
  let cached: { key: string; list: Promise<ActiveList> } | undefined;

  return async (now) => {
    const feed = await readFeedRecord(db);
    const key = JSON.stringify([parisDay(now), feed]);
    if (cached?.key !== key) {
      cached = { key, list: buildList(db, now, feed) };
      cached.list.catch(() => (cached = undefined));
    }
    return cached.list;
  };
}
