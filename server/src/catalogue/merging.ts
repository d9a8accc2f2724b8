import { NUTRIENTS } from '@scanner/domain';
import { type SQL, sql } from 'drizzle-orm';

import { type Db, limitLockWaits, rowsOf } from '../database/database';
import { lockLinks, MAKER_RULES, makerOf, relinkProducts } from '../makers/linking';
import { authorsOf, type Editor } from '../products/writing';

export interface Changes {
  added: number;
  updated: number;
}

/** How the staged row `s` is written to the product `p`. */
interface MergePlan {
  changesProduct: SQL;
  assignments: SQL;
  newColumns: SQL;
  newValues: SQL;
}

// A spreadsheet has no date of its own, so its facts are dated by the import that last changed them.
const DATED = sql`s.facts || jsonb_build_object('updatedOn', current_date)`;

export const NUTRIENT_KEYS = sql.raw(`'{${NUTRIENTS.join()}}'::text[]`);

// An older export only fills the gaps of a newer one. A newer table replaces the old one whole.
const MERGED_OPEN = sql`case
  when not s.is_open then p.open_facts
  when s.facts ->> 'updatedOn' < p.open_facts ->> 'updatedOn' then s.facts || p.open_facts
  when s.facts ?| ${NUTRIENT_KEYS} then (coalesce(p.open_facts, '{}') - ${NUTRIENT_KEYS}) || s.facts
  else coalesce(p.open_facts, '{}') || s.facts end`;

const MERGED_SUPPLIED = sql`case
  when s.is_open or p.supplied_facts || s.facts = p.supplied_facts then p.supplied_facts
  else coalesce(p.supplied_facts, '{}') || ${DATED} end`;

const OPERATOR_PLAN: MergePlan = {
  // Most rows of a later export are as stored, which is quicker to see than the outcome of their merge.
  changesProduct: sql`(not s.is_open or s.facts is distinct from p.open_facts)
    and (${MERGED_OPEN}, ${MERGED_SUPPLIED}) is distinct from (p.open_facts, p.supplied_facts)`,
  assignments: sql`open_facts = ${MERGED_OPEN}, supplied_facts = ${MERGED_SUPPLIED},
    maker_id = ${makerOf(sql`p.barcode`, sql`p.console_facts`, MERGED_SUPPLIED, MERGED_OPEN)}`,
  newColumns: sql`open_facts, supplied_facts`,
  newValues: sql`case when is_open then facts end, case when not is_open then ${DATED} end`,
};

const makerPlan = (editor: Editor): MergePlan => ({
  changesProduct: sql`coalesce(p.console_facts, '{}') || s.facts is distinct from p.console_facts`,
  assignments: sql`console_facts = coalesce(p.console_facts, '{}') || ${DATED},
    console_authors = coalesce(p.console_authors, '{}') || ${authorsOf(DATED, editor)}`,
  newColumns: sql`console_facts, console_authors`,
  newValues: sql`${DATED}, ${authorsOf(DATED, editor)}`,
});

const planOf = (editor?: Editor): MergePlan => (editor ? makerPlan(editor) : OPERATOR_PLAN);

async function countWritten(tx: Db, write: SQL): Promise<number> {
  const [row] = await rowsOf<{ count: number }>(
    tx,
    sql`with ${MAKER_RULES}, written as (${write} returning 1) select count(*)::int as count from written`,
  );
  return row?.count ?? 0;
}

async function enrolNamedMakers(tx: Db): Promise<boolean> {
  const enrolled = await rowsOf(
    tx,
    sql`insert into makers (name, name_key)
      select distinct on (2) facts ->> 'makerName', facts ->> 'makerKey'
      from staged_products where enrols_maker order by 2, line
      on conflict do nothing returning id`,
  );
  return enrolled.length > 0;
}

/** Changes the catalogue in one transaction. With an editor, the rows go to the console's layer. */
export function mergeStaged(db: Db, editor?: Editor): Promise<Changes> {
  const { changesProduct, assignments, newColumns, newValues } = planOf(editor);
  return db.transaction(async (tx) => {
    if (editor) await limitLockWaits(tx);
    await lockLinks(tx);
    const hasNewMakers = await enrolNamedMakers(tx);
    const updated = await countWritten(
      tx,
      sql`update products p set ${assignments}
        from staged_products s where p.barcode = s.barcode and ${changesProduct}`,
    );
    // No `not exists` on products: an empty catalogue would be rescanned, as it grows, for every row.
    const added = await countWritten(
      tx,
      sql`insert into products (barcode, ${newColumns}, maker_id)
        select barcode, ${newValues}, ${makerOf(sql`s.barcode`, sql`s.facts`)} from staged_products s
        where barcode not in (select barcode from removed_products) on conflict do nothing`,
    );
    // Products of earlier files may name the new makers too.
    if (hasNewMakers) await relinkProducts(tx);
    return { added, updated };
  });
}

/** What `mergeStaged` would do. */
export async function previewMerge(db: Db, editor?: Editor): Promise<Changes> {
  const [changes] = await rowsOf<Changes>(
    db,
    sql`select count(*) filter (where p.barcode is null)::int as added,
        count(*) filter (where p.barcode is not null and ${planOf(editor).changesProduct})::int as updated
      from staged_products s left join products p on p.barcode = s.barcode`,
  );
  return changes as Changes;
}
