import { type SQL, sql } from 'drizzle-orm';

import { type Db, rowsOf, type Session } from '../database/database';
import { MAKER_RULES, makerOf } from '../makers/linking';
import type { ProductFacts } from '../products/facts';
import { NUTRIENT_KEYS } from './merging';
import { MAX_PLACES, type Problem } from './problemCounter';

/** How many of the file's products have each of these. */
export interface Coverage {
  products: number;
  brand: number;
  ingredients: number;
  nutrition: number;
  grade: number;
  /** Stored, from this import or an earlier one. */
  photo: number;
}

export interface HeldRow {
  barcode: string;
  facts: ProductFacts;
}

/** The database takes in one batch while the next is being read. */
async function copyAll(session: Session, batches: AsyncIterable<Uint8Array>): Promise<void> {
  let copying = Promise.resolve();
  try {
    for await (const rows of batches) {
      await copying;
      copying = session.copyInto('staged_products', rows);
      // Its failure is thrown where it is next awaited.
      copying.catch(() => undefined);
    }
  } finally {
    await copying;
  }
}

/** Reads every row into the temporary table `staged_products`, which lasts as long as `work`. */
export async function withStagedRows<Result>(
  session: Session,
  batches: AsyncIterable<Uint8Array>,
  work: () => Promise<Result>,
): Promise<Result> {
  const { db } = session;
  await db.execute(
    sql`create temporary table staged_products (
      line int, barcode text, is_open boolean, enrols_maker boolean, facts jsonb)`,
  );
  try {
    await copyAll(session, batches);
    // With stale statistics on either table, the merge can be planned as a quadratic loop.
    await db.execute(sql`analyze staged_products (line, barcode, enrols_maker), products (barcode)`);
    return await work();
  } finally {
    await db.execute(sql`drop table staged_products`);
  }
}

async function dropRows(db: Db, cause: string, condition: SQL): Promise<Problem[]> {
  return rowsOf<Problem>(
    db,
    sql`with dropped as (delete from staged_products where ${condition} returning line)
      select ${cause}::text as cause, count(*)::int as count, (array_agg(line order by line))[1:${MAX_PLACES}] as places
      from dropped having count(*) > 0`,
  );
}

/** Keeps one row a barcode: the most recently edited, else the last. */
export function dropRepeats(db: Db): Promise<Problem[]> {
  return dropRows(
    db,
    'same barcode as another row, which was used instead',
    sql`line in (
      select line from (
        select line, row_number() over (
          partition by barcode order by facts ->> 'updatedOn' desc nulls last, line desc) as rank
        from staged_products
        where barcode in (select barcode from staged_products group by barcode having count(*) > 1)) ranked
      where rank > 1)`,
  );
}

export function dropRemoved(db: Db): Promise<Problem[]> {
  return dropRows(
    db,
    'removed from the catalogue by the operator',
    sql`exists (select from removed_products) and barcode in (select barcode from removed_products)`,
  );
}

/** Takes out the rows whose product is neither this maker's nor under one of their prefixes. */
export function holdOthersRows(db: Db, makerId: string): Promise<HeldRow[]> {
  return rowsOf<HeldRow>(
    db,
    sql`with ${MAKER_RULES} delete from staged_products s
      where coalesce(
        (select maker_id from products p where p.barcode = s.barcode),
        ${makerOf(sql`s.barcode`, sql`'{}'::jsonb`)}) is distinct from ${makerId}
      returning barcode, facts`,
  );
}

export async function measureCoverage(db: Db): Promise<Coverage> {
  const [coverage] = await rowsOf<Coverage>(
    db,
    sql`select count(*)::int as products,
        count(*) filter (where facts ? 'brand')::int as brand,
        count(*) filter (where facts ? 'ingredients')::int as ingredients,
        count(*) filter (where facts ?| ${NUTRIENT_KEYS})::int as nutrition,
        count(*) filter (where facts ->> 'nutriScore' <> 'notApplicable')::int as grade,
        count(photos.barcode)::int as photo
      from staged_products s left join photos on photos.barcode = s.barcode`,
  );
  return coverage as Coverage;
}
