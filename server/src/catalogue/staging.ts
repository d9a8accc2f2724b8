import { type SQL, sql } from 'drizzle-orm';

import { type Db, rowsOf, type Session } from '../database/database';
import { lockLinks, MAKER_RULES, makerOf, relinkProducts } from '../makers/linking';
import type { CleanBatch } from './cleaning/batch';
import { MAX_PLACES, type Problem } from './problemCounter';

export interface Merge {
  added: number;
  updated: number;
  unchanged: number;
  repeated: Problem;
}

/** The database takes in one batch while the next is being read. */
async function copyAll(session: Session, batches: AsyncIterable<CleanBatch>): Promise<number> {
  let total = 0;
  let copying = Promise.resolve();
  try {
    for await (const { staged, count } of batches) {
      total += count;
      await copying;
      copying = session.copyInto('staged_products', staged);
      // Its failure is thrown where it is next awaited.
      copying.catch(() => undefined);
    }
  } finally {
    await copying;
  }
  return total;
}

/** Keeps one row a barcode: the most recently edited, else the last. */
async function dropRepeats(db: Db): Promise<Problem> {
  const [dropped] = await rowsOf<Omit<Problem, 'cause'>>(
    db,
    sql`with ranked as (
        select line, row_number() over (
          partition by barcode order by facts ->> 'updatedOn' desc, line desc) as rank
        from staged_products
        where barcode in (select barcode from staged_products group by barcode having count(*) > 1)),
      dropped as (
        delete from staged_products where line in (select line from ranked where rank > 1) returning line)
      select count(*)::int as count, coalesce((array_agg(line order by line))[1:${MAX_PLACES}], '{}') as places
      from dropped`,
  );
  return { cause: 'same barcode as another row, which was used instead', count: 0, places: [], ...dropped };
}

// A spreadsheet has no date of its own, so its facts are dated by the import that last changed them.
const TODAY = sql`jsonb_build_object('updatedOn', current_date)`;

// An older export only fills the gaps of a newer one.
const MERGED_OPEN = sql`case
  when not s.is_open then p.open_facts
  when s.facts ->> 'updatedOn' < p.open_facts ->> 'updatedOn' then s.facts || p.open_facts
  else coalesce(p.open_facts, '{}') || s.facts end`;

const MERGED_SUPPLIED = sql`case
  when s.is_open or p.supplied_facts || s.facts = p.supplied_facts then p.supplied_facts
  else coalesce(p.supplied_facts, '{}') || s.facts || ${TODAY} end`;

async function countOf(db: Db, write: SQL): Promise<number> {
  const [row] = await rowsOf<{ count: number }>(
    db,
    sql`with ${MAKER_RULES}, written as (${write} returning 1) select count(*)::int as count from written`,
  );
  return row?.count ?? 0;
}

async function enrolNamedMakers(db: Db): Promise<boolean> {
  const enrolled = await rowsOf(
    db,
    sql`insert into makers (name, name_key)
      select distinct on (2) facts ->> 'makerName', facts ->> 'makerKey'
      from staged_products where enrols_maker order by 2, line
      on conflict do nothing returning id`,
  );
  return enrolled.length > 0;
}

/** No `not exists` here: on an empty catalogue it would rescan the growing table for every row. */
function addProducts(db: Db): Promise<number> {
  return countOf(
    db,
    sql`insert into products (barcode, open_facts, supplied_facts, maker_id)
      select barcode, case when is_open then facts end, case when not is_open then facts || ${TODAY} end,
        ${makerOf(sql`s.barcode`, sql`s.facts`)}
      from staged_products s on conflict do nothing`,
  );
}

async function merge(db: Db): Promise<{ added: number; updated: number }> {
  await lockLinks(db);
  const hasNewMakers = await enrolNamedMakers(db);
  // Most rows of a later export are as stored, which is quicker to see than the outcome of their merge.
  const updated = await countOf(
    db,
    sql`update products p
      set open_facts = ${MERGED_OPEN}, supplied_facts = ${MERGED_SUPPLIED}, source = 'provider',
        maker_id = ${makerOf(sql`p.barcode`, sql`p.console_facts`, MERGED_SUPPLIED, MERGED_OPEN)}
      from staged_products s
      where p.barcode = s.barcode
        and (not s.is_open or s.facts is distinct from p.open_facts)
        and (${MERGED_OPEN}, ${MERGED_SUPPLIED}) is distinct from (p.open_facts, p.supplied_facts)`,
  );
  const added = await addProducts(db);
  // Products of earlier files may name the new makers too.
  if (hasNewMakers) await relinkProducts(db);
  return { added, updated };
}

/** Reads every row into a temporary table, then changes the catalogue in one transaction. */
export async function mergeProducts(session: Session, batches: AsyncIterable<CleanBatch>): Promise<Merge> {
  const { db } = session;
  await db.execute(
    sql`create temporary table staged_products (
      line int, barcode text, is_open boolean, enrols_maker boolean, facts jsonb)`,
  );
  try {
    const count = await copyAll(session, batches);
    // With stale statistics on either table, the merge can be planned as a quadratic loop.
    await db.execute(sql`analyze staged_products (line, barcode, enrols_maker), products (barcode)`);
    const repeated = await dropRepeats(db);
    const { added, updated } = await db.transaction(merge);
    return { added, updated, unchanged: count - repeated.count - added - updated, repeated };
  } finally {
    await db.execute(sql`drop table staged_products`);
  }
}
