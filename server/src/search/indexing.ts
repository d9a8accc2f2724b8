import { gt, type SQL, sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';
import { latestScans } from '../scans/tables';
import { entryWords, type IndexedFacts, isWholeName, quoted, rankOf } from './entries';
import { searchState } from './tables';
import { vocabularyRowsOf } from './vocabulary';

export const PRODUCTS_PER_BATCH = 5000;
/** Fewer, because each has many scans to count while edits wait for the lock. */
const SCANNED_PER_BATCH = 100;

/** Sent as one text, which both drivers pass on unchanged. No value holds a comma. */
const textArray = (values: string[]): SQL => sql`string_to_array(${values.join()}, ',')`;

async function takeQueued(tx: Db, count: number): Promise<string[]> {
  const taken = await rowsOf<{ barcode: string }>(
    tx,
    sql`delete from search_queue
      where id = any(array(select id from search_queue order by id limit ${count})) returning barcode`,
  );
  return taken.map(({ barcode }) => barcode);
}

/** `offset 0` keeps PostgreSQL to one lookup a barcode, whatever its statistics say after an import. */
function readFacts(tx: Db, barcodes: string[]): Promise<IndexedFacts[]> {
  return rowsOf(
    tx,
    sql`select p.barcode, coalesce(f.name, '') as name, coalesce(f.brand, '') as brand,
        concat_ws(' ', (select name from makers where id = p.maker_id), f."makerName") as "makerName",
        coalesce(f.format, '') as format, f.countries, p.is_open as "isOpenData",
        coalesce(f.popularity, 0) + (
          select count(distinct user_id)::int from scans s where s.barcode = p.barcode and s.country = 'FR') as scans,
        num_nonnulls(p.photo_digest, f.brand, f.format, f.ingredients, f.fat, f."nutriScore") as completeness
      from unnest(${textArray(barcodes)}) asked (barcode),
        lateral (
          select barcode, maker_id, photo_digest, open_facts is not null as is_open, product_facts(products) as facts
          from products where barcode = asked.barcode offset 0) p,
        jsonb_to_record(p.facts) f (name text, brand text, "makerName" text, format text, countries jsonb,
          popularity float8, ingredients text, fat jsonb, "nutriScore" text)`,
  );
}

function addTo(counts: Map<string, number>, key: string, change: number): void {
  counts.set(key, (counts.get(key) ?? 0) + change);
}

async function countWords(tx: Db, added: string[], removed: string[]): Promise<void> {
  const [byWord, changes] = [new Map<string, number>(), new Map<string, number>()];
  for (const word of added) addTo(byWord, word, 1);
  for (const word of removed) addTo(byWord, word, -1);
  for (const [word, change] of byWord)
    if (!isWholeName(word)) for (const row of vocabularyRowsOf(word)) addTo(changes, row, change);
  const words = [...changes.keys()].filter((word) => changes.get(word) !== 0);
  const counts = words.map((word) => String(changes.get(word)));

  const unused = await rowsOf<{ word: string }>(
    tx,
    sql`with counted as (
        insert into search_words select * from unnest(${textArray(words)}, ${textArray(counts)}::int[])
        on conflict (word) do update set products = search_words.products + excluded.products returning *)
      select word from counted where products = 0`,
  );
  if (unused.length > 0)
    await tx.execute(
      sql`delete from search_words where word = any(${textArray(unused.map(({ word }) => word))})`,
    );
}

const INDEX_LOCK = sql`hashtext('search index')`;

/** Processes take turns, so that the latest facts always win. With `skipIfLocked`, null stands for a skip. */
function withIndexLock<Result>(
  db: Db,
  work: (tx: Db) => Promise<Result>,
  skipIfLocked = false,
): Promise<Result | null> {
  return db.transaction(async (tx) => {
    const take = skipIfLocked
      ? sql`pg_try_advisory_xact_lock(${INDEX_LOCK})`
      : sql`pg_advisory_xact_lock(${INDEX_LOCK}) is not null`;
    const [lock] = await rowsOf<{ taken: boolean }>(
      tx,
      sql`select ${take} as taken, set_config('jit', 'off', true)`,
    );
    return lock?.taken ? work(tx) : null;
  });
}

async function indexProducts(tx: Db, barcodes: string[]): Promise<void> {
  const removed = await rowsOf<{ words: string[] }>(
    tx,
    sql`delete from search_entries where barcode = any((select ${textArray(barcodes)})::text[])
        returning tsvector_to_array(words) as words`,
  );
  const added = (await readFacts(tx, barcodes)).map((facts) => ({ facts, words: entryWords(facts) }));
  const entries = added.map(({ facts, words }) => ({
    barcode: facts.barcode,
    rank: rankOf(facts),
    name: facts.name,
    words: words.map(quoted).join(' '),
  }));
  await tx.execute(
    sql`insert into search_entries
        select * from json_populate_recordset(null::search_entries, ${JSON.stringify(entries)}::text::json)`,
  );
  await countWords(
    tx,
    added.flatMap(({ words }) => words),
    removed.flatMap(({ words }) => words),
  );
  await tx
    .insert(searchState)
    .values({ revision: 1 })
    .onConflictDoUpdate({ target: searchState.id, set: { revision: sql`${searchState.revision} + 1` } });
}

export interface IndexingOptions {
  batchSize?: number;
  /** Leaves the queue to another process that is indexing, such as an import. */
  skipIfLocked?: boolean;
  signal?: AbortSignal;
}

/** Indexes one batch of the queue, and resolves with its size. */
export async function indexQueuedBatch(
  db: Db,
  { batchSize = PRODUCTS_PER_BATCH, skipIfLocked }: IndexingOptions = {},
): Promise<number> {
  async function indexBatch(tx: Db): Promise<number> {
    const queued = await takeQueued(tx, batchSize);
    if (queued.length > 0) await indexProducts(tx, [...new Set(queued)]);
    return queued.length;
  }
  return (await withIndexLock(db, indexBatch, skipIfLocked)) ?? 0;
}

/** Indexes all that has changed, and resolves with how much that was. What a stop leaves stays queued. */
export async function updateSearchIndex(db: Db, options: IndexingOptions = {}): Promise<number> {
  const { batchSize = PRODUCTS_PER_BATCH, signal } = options;
  let total = 0;
  let count;
  do total += count = await indexQueuedBatch(db, options);
  while (count === batchSize && !signal?.aborted);

  // Until autovacuum came by, searches would read the table for each entry that they pass in the index.
  if (total >= PRODUCTS_PER_BATCH && !signal?.aborted)
    await db.execute(sql`vacuum (analyze, truncate false) search_entries, search_words, search_queue`);
  return total;
}

/** Scans change a product's rank without changing the product. */
export async function rankScannedSince(db: Db, since: Date, signal?: AbortSignal): Promise<void> {
  const scanned = await db.select().from(latestScans).where(gt(latestScans.scannedAt, since));
  const barcodes = scanned.map(({ barcode }) => barcode);
  while (barcodes.length > 0 && !signal?.aborted)
    await withIndexLock(db, (tx) => indexProducts(tx, barcodes.splice(-SCANNED_PER_BATCH)));
}
