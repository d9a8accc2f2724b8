import { type ApplicationFields, foldText, type RequestedRule, type ReviewItemOf } from '@scanner/domain';
import { and, eq, sql } from 'drizzle-orm';

import { looseKey } from '../catalogue/cleaning/text';
import { type Db, rowsOf } from '../database/database';
import { HttpError } from '../http/httpError';
import { listMakers } from '../makers/administration';
import { lockLinks, relinkProducts } from '../makers/linking';
import { linkFrom } from '../makers/storeLinks';
import { makerBrands, makerPrefixes, makers, representatives } from '../makers/tables';
import { type Submission, submissions } from './tables';

type Application = Submission<'application'>['content'];

/** One waits for each address: a later one replaces it, under a new id. */
export function saveApplication(db: Db, now: Date, content: Application): Promise<void> {
  return db.transaction(async (tx) => {
    await tx
      .delete(submissions)
      .where(
        and(eq(submissions.kind, 'application'), sql`${submissions.content} ->> 'email' = ${content.email}`),
      );
    await tx.insert(submissions).values({ kind: 'application', content, submittedAt: now });
  });
}

/** What each brand and prefix would take, from one pass over the catalogue. */
export function requestedRules(db: Db, { brands, prefixes }: ApplicationFields): Promise<RequestedRule[]> {
  const asked = [
    ...brands.map((value) => ({ value, brand: looseKey(value) })),
    ...prefixes.map((value) => ({ value, prefix: value })),
  ];
  return rowsOf(
    db,
    sql`with asked as (
        select * from jsonb_to_recordset(${JSON.stringify(asked)}::text::jsonb) as asked (value text, brand text, prefix text)),
      matching as materialized (
        select barcode, maker_id, product_facts(p) -> 'brandKeys' as brands from products p
        where product_facts(p) -> 'brandKeys' ?| array(select brand from asked where brand is not null)
          or barcode like any (array(select '_' || prefix || '%' from asked where prefix is not null)))
      select a.value, taken.count as "productCount",
        (select coalesce(json_agg(m.name order by m.name), '[]') from makers m
          where m.id = any (taken.makers)
            or m.id in (select maker_id from maker_brands where brand_key = a.brand)
            or m.id in (select maker_id from maker_prefixes x
              where starts_with(x.prefix, a.prefix) or starts_with(a.prefix, x.prefix))) as "heldBy"
      from asked a, lateral (
        select count(*)::int as count, array_agg(distinct maker_id) as makers
        from matching where brands ? a.brand or barcode like '_' || a.prefix || '%') taken`,
  );
}

export async function makerOfSameName(
  db: Db,
  name: string,
): Promise<ReviewItemOf<'application'>['sameName']> {
  const [maker] = await listMakers(db, foldText(name));
  if (!maker) return null;
  return { ...maker, emails: maker.representatives.flatMap(({ email, revoked }) => (revoked ? [] : email)) };
}

const conflict = (cause: string): HttpError =>
  new HttpError(409, 'claim_conflict', `${cause} Nothing was changed.`);

/** Only adds: an enrolled maker of the same name keeps its store, and no brand or prefix changes hands. */
export async function enrolApplicant(
  tx: Db,
  { name, email, language, storeUrl, brands, prefixes }: Application,
): Promise<void> {
  await lockLinks(tx);
  const [{ id: makerId }] = (await tx
    .insert(makers)
    .values({ name, nameKey: foldText(name), storeUrl: linkFrom(storeUrl) })
    .onConflictDoUpdate({
      target: makers.nameKey,
      set: {
        storeUrl: sql`coalesce(${makers.storeUrl}, case when not ${makers.storeUrlSetByMaker} then excluded.store_url end)`,
      },
    })
    .returning()) as [typeof makers.$inferSelect];

  const [known] = await tx.select().from(representatives).where(eq(representatives.email, email));
  if (known?.revokedAt) throw conflict(`${email} is revoked until "maker restore ${email}".`);
  if (known && known.makerId !== makerId) throw conflict(`${email} represents another maker.`);
  if (!known) await tx.insert(representatives).values({ email, makerId, language: language ?? undefined });

  const rules = [
    ...brands.map((value) => ({
      value,
      table: makerBrands,
      target: makerBrands.brandKey,
      row: { brandKey: looseKey(value), makerId },
    })),
    ...prefixes.map((value) => ({
      value,
      table: makerPrefixes,
      target: makerPrefixes.prefix,
      row: { prefix: value, makerId },
    })),
  ];
  for (const { value, table, target, row } of rules) {
    const [held] = await tx
      .insert(table)
      .values(row)
      .onConflictDoUpdate({ target, set: { makerId }, setWhere: eq(table.makerId, makerId) })
      .returning();
    if (!held) throw conflict(`"${value}" belongs to another maker.`);
  }
  await relinkProducts(tx);
}
