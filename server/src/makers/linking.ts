import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/database';

/** A GS1 company prefix has 4 to 12 digits. */
export const PREFIX_LENGTHS = [12, 11, 10, 9, 8, 7, 6, 5, 4];

/**
 * A `with` entry for any statement that uses `makerOf`. Each rule is one JSON map, built once and then
 * searched in memory, which beats a join a rule when a million rows ask.
 */
export const MAKER_RULES = sql`rules as materialized (select
  (select jsonb_object_agg(name_key, id) from makers) as names,
  (select jsonb_object_agg(prefix, maker_id) from maker_prefixes) as prefixes,
  (select jsonb_object_agg(brand_key, maker_id) from maker_brands) as brands)`;

/**
 * The maker named in the product's own row, else the one with its longest prefix, else the one with its
 * brand. `sources` are its facts, the higher-ranking first.
 */
export function makerOf(barcode: SQL, ...sources: SQL[]): SQL {
  const fact = (read: SQL): SQL =>
    sql`coalesce(${sql.join(
      sources.map((source) => sql`(${source}) ${read}`),
      sql`, `,
    )})`;
  // The key's first digit is padding, or the indicator of an outer case.
  const byPrefix = PREFIX_LENGTHS.map(
    (length) => sql`(select prefixes from rules) ->> substr(${barcode}, 2, ${sql.raw(String(length))})`,
  );
  return sql`coalesce(
    (select names from rules) ->> ${fact(sql`->> 'makerKey'`)},
    ${sql.join(byPrefix, sql`, `)},
    (select (select brands from rules) ->> brand
      from jsonb_array_elements_text(${fact(sql`-> 'brandKeys'`)}) brand
      where (select brands from rules) ? brand limit 1))::uuid`;
}

/** Imports take turns, so that none links products by rules that another is changing. */
export async function lockLinks(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('maker links'))`);
}

/** Applies the rules to the whole catalogue, or to one product. */
export async function relinkProducts(db: Db, barcode?: string): Promise<void> {
  const maker = makerOf(sql`p.barcode`, sql`p.console_facts`, sql`p.supplied_facts`, sql`p.open_facts`);
  await db.execute(
    sql`with ${MAKER_RULES} update products p set maker_id = ${maker}
      where p.maker_id is distinct from ${maker}
      ${barcode === undefined ? sql`` : sql`and p.barcode = ${barcode}`}`,
  );
}
