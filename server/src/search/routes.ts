import { setTimeout as sleep } from 'node:timers/promises';

import { api, type ProductPreview, type ReplyOf, SEARCH_LIMITS, toBarcodeKey } from '@scanner/domain';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Db } from '../database/database';
import { pageOf, readCursor } from '../http/cursor';
import { HttpError } from '../http/httpError';
import { consumeRateLimit, type HourlyLimit, networkOf } from '../http/rateLimit';
import { route } from '../http/route';
import { presentPreview } from '../products/present';
import { productRecord } from '../products/queries';
import { indexQueuedBatch, PRODUCTS_PER_BATCH } from './indexing';
import { prepareSearch } from './search';

export const SEARCHES: HourlyLimit = { what: 'searches', perHour: SEARCH_LIMITS.perHour };

const LONGEST_CATCH_UP_MS = 2000;

const offsetCursor = z.int().min(0).lt(SEARCH_LIMITS.results);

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
  const { database, clock } = app.deps;
  const { db } = database;
  const [catchUp, search, readPreviews] = [prepareCatchUp(db), prepareSearch(db), preparePreviews(db)];

  async function findPage(query: string, start: number): Promise<ReplyOf<typeof api.searchProducts>> {
    await catchUp();
    const { pageSize, results } = SEARCH_LIMITS;
    const barcode = toBarcodeKey(query);
    const found = barcode ? [barcode] : await search(query, start + pageSize);
    const { items, next } = pageOf(found.slice(start, results), pageSize, () => start + pageSize);
    return { items: await readPreviews(items), next };
  }

  /** Counting is a write, which takes as long as a search. Only the networks last refused wait for it before theirs. */
  const refused = new Set<string>();

  route(app, api.searchProducts, async ({ query, request }) => {
    const start = readCursor(query.cursor, offsetCursor) ?? 0;
    const network = networkOf(request);
    const counting = consumeRateLimit(db, clock(), SEARCHES, network);
    counting.then(
      () => refused.delete(network),
      (error: unknown) => error instanceof HttpError && refused.add(network),
    );
    if (refused.has(network)) await counting;
    const [page] = await Promise.all([findPage(query.q, start), counting]);
    return page;
  });
}
