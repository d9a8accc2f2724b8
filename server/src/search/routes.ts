import { setTimeout as sleep } from 'node:timers/promises';

import { api, type ProductPreview, type ReplyOf, SEARCH_LIMITS, toBarcodeKey } from '@scanner/domain';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { z } from 'zod';

import type { Db } from '../database/database';
import type { Dependencies } from '../dependencies';
import { pageOf, readCursor } from '../http/cursor';
import { HttpError } from '../http/httpError';
import { consumeRateLimit, type HourlyLimit, networkOf, windowKey } from '../http/rateLimit';
import { route } from '../http/route';
import { presentPreview } from '../products/present';
import { productRecord } from '../products/queries';
import { indexQueuedBatch, PRODUCTS_PER_BATCH } from './indexing';
import { prepareSearch } from './search';

export const SEARCHES: HourlyLimit = { what: 'searches', perHour: SEARCH_LIMITS.perHour };

/** A write for each search would cost as much as the search. */
export const SEARCHES_PER_COUNT = 20;
/** The pool's other connections stay free for sheets. */
const SEARCHES_AT_ONCE = 3;
const MOST_WAITING = 500;
const LONGEST_CATCH_UP_MS = 2000;

const offsetCursor = z.int().min(0).lt(SEARCH_LIMITS.results);

/** Takes a network's searches from its hourly limit several at a time. */
function createSearchCounter({ database, clock }: Dependencies): (network: string) => Promise<void> {
  const unused = new LRUCache<string, number>({ max: 10_000 });
  return async (network) => {
    const key = windowKey(SEARCHES, network);
    const isPaid = (unused.get(key) ?? 0) > 0;
    if (!isPaid) await consumeRateLimit(database.db, clock(), SEARCHES, network, SEARCHES_PER_COUNT);
    unused.set(key, (unused.get(key) ?? 0) + (isPaid ? 0 : SEARCHES_PER_COUNT) - 1);
  };
}

/** An edit is found by the very next search. The backlog of an import is left to the background job. */
function prepareCatchUp(db: Db): () => Promise<void> {
  const backlog = db
    .select({ count: sql<number>`count(*)::int` })
    .from(sql`(select from search_queue order by id limit ${sql.raw(String(PRODUCTS_PER_BATCH))}) queued`)
    .prepare('search_backlog');
  // Shared, so that waiting searches do not each hold a connection.
  let indexing: Promise<unknown> | null = null;

  return async () => {
    const [{ count } = { count: 0 }] = await backlog.execute();
    if (count === 0 || count === PRODUCTS_PER_BATCH) return;
    indexing ??= indexQueuedBatch(db).finally(() => (indexing = null));
    await Promise.race([indexing, sleep(LONGEST_CATCH_UP_MS, undefined, { ref: false })]);
  };
}

function preparePreviews(db: Db): (barcodes: string[]) => Promise<ProductPreview[]> {
  const read = db
    .select({ record: productRecord(sql`asked.barcode`) })
    .from(sql`unnest((select string_to_array(${sql.placeholder('barcodes')}, ','))) asked (barcode)`)
    .prepare('search_previews');
  return async (barcodes) =>
    (await read.execute({ barcodes: barcodes.join() })).flatMap(({ record }) =>
      record ? presentPreview(record) : [],
    );
}

export function searchRoutes(app: FastifyInstance): void {
  const { db } = app.deps.database;
  const [catchUp, search, readPreviews] = [prepareCatchUp(db), prepareSearch(db), preparePreviews(db)];

  async function findPage(query: string, start: number): Promise<ReplyOf<typeof api.searchProducts>> {
    await catchUp();
    const { pageSize, results } = SEARCH_LIMITS;
    const barcode = toBarcodeKey(query);
    const found = barcode ? [barcode] : await search(query, start + pageSize);
    const { items, next } = pageOf(found.slice(start, results), pageSize, () => start + pageSize);
    return { items: await readPreviews(items), next };
  }

  const countSearch = createSearchCounter(app.deps);
  const inTurn = pLimit(SEARCHES_AT_ONCE);

  route(app, api.searchProducts, async ({ query, request }) => {
    const start = readCursor(query.cursor, offsetCursor) ?? 0;
    await countSearch(networkOf(request));
    if (inTurn.pendingCount >= MOST_WAITING)
      throw new HttpError(429, 'limit_reached', 'Too many searches are waiting. Try again.', {
        retryAfter: 1,
      });
    return inTurn(() => findPage(query.q, start));
  });
}
