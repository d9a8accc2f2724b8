import { setImmediate as nextTurn } from 'node:timers/promises';

import { OFFLINE_PARTS, OFFLINE_PRODUCTS, partOf, toOfflineLine } from '@scanner/domain';
import { sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';
import type { Dependencies } from '../dependencies';
import { presentProduct } from '../products/present';
import { productRecord } from '../products/queries';
import { searchQueue, searchState } from '../search/tables';
import { DAY_MS, HOUR_MS } from '../time';
import { storePart } from './parts';
import { offlineBuilds } from './tables';

const LOCK = sql`hashtext('offline catalogue')`;

/** The search index's revision, if a build is due: daily, and after a change, at most hourly at the full size. */
async function dueRevision(db: Db, now: Date): Promise<number | null> {
  const [index] = await db.select().from(searchState);
  const [last] = await db.select().from(offlineBuilds);
  if (!index) return null;
  if (last) {
    const wait =
      last.searchRevision === index.revision ? DAY_MS : (HOUR_MS * last.products) / OFFLINE_PRODUCTS;
    if (Math.abs(now.getTime() - last.builtAt.getTime()) < wait) return null;
  }
  // Half an import would choose the wrong products, and phones would download them.
  const queued = await db.select().from(searchQueue).orderBy(searchQueue.id).limit(1);
  return queued.length === 0 ? index.revision : null;
}

/** For each part, its barcodes with their tier. Tiers double in size, so that a few more scans change no line. */
async function chooseProducts(db: Db): Promise<Map<string, number>[]> {
  const [best] = await rowsOf<{ barcodes: string | null }>(
    db,
    sql`select string_agg(barcode, ',' order by rank desc, barcode) as barcodes
      from (select barcode, rank from search_entries order by rank desc, barcode limit ${OFFLINE_PRODUCTS}) best`,
  );
  const parts = Array.from({ length: OFFLINE_PARTS }, () => new Map<string, number>());
  for (const [place, barcode] of (best?.barcodes?.split(',') ?? []).entries())
    parts[partOf(barcode)]?.set(barcode, Math.floor(Math.log2(place + 1)));
  return parts;
}

async function linesOf(db: Db, tiers: Map<string, number>): Promise<string[]> {
  if (tiers.size === 0) return [];
  const rows = await db
    .select({ record: productRecord(sql`asked.barcode`) })
    .from(sql`unnest(string_to_array(${[...tiers.keys()].join()}, ',')) asked (barcode)`);
  const lines: string[] = [];
  for (const { record } of rows) {
    if (record) lines.push(toOfflineLine(presentProduct(record), tiers.get(record.barcode) ?? 0));
    // Reading a part's ingredients in one go would hold up every request.
    await nextTurn();
  }
  return lines;
}

/** One process builds at a time, and the others go on. Each part is whole by itself, so a stop halfway harms nothing. */
export async function buildOfflineCatalogueIfDue(
  { database, clock, log }: Dependencies,
  signal?: AbortSignal,
): Promise<void> {
  if ((await dueRevision(database.db, clock())) === null) return;

  async function build(db: Db): Promise<void> {
    const builtAt = clock();
    const searchRevision = await dueRevision(db, builtAt);
    if (searchRevision === null) return;

    let products = 0;
    for (const [part, tiers] of (await chooseProducts(db)).entries()) {
      if (signal?.aborted) return;
      await storePart(db, part, await linesOf(db, tiers));
      products += tiers.size;
    }
    const done = { builtAt, products, searchRevision };
    await db.insert(offlineBuilds).values(done).onConflictDoUpdate({ target: offlineBuilds.id, set: done });
    log('offline_catalogue_built', { products });
  }

  await database.withSession(async ({ db }) => {
    const [lock] = await rowsOf<{ taken: boolean }>(db, sql`select pg_try_advisory_lock(${LOCK}) as taken`);
    if (lock?.taken) await build(db).finally(() => db.execute(sql`select pg_advisory_unlock(${LOCK})`));
  });
}
