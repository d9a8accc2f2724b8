import { eq, isNotNull, or, sql } from 'drizzle-orm';

import { type Problem, ProblemCounter } from '../catalogue/problemCounter';
import type { Database, Db } from '../database/database';
import { listMakers, type MakerListing } from './administration';
import { type MakerEntry, readMakerFile } from './enrolmentFile';
import { lockLinks, relinkProducts } from './linking';
import { findNearBrands, type NearBrand } from './suggestions';
import { makerBrands, makerPrefixes, makers, representatives } from './tables';

export interface MakerReport {
  /** The makers of the file, as they now stand. */
  makers: MakerListing[];
  skipped: Problem[];
  leftOut: Problem[];
  unusedColumns: string[];
  nearBrands: NearBrand[];
}

type SavedEntry = MakerEntry & { makerId: string };

async function saveMaker(tx: Db, entry: MakerEntry, leftOut: ProblemCounter): Promise<SavedEntry> {
  const { name, nameKey, storeUrl } = entry;
  const [saved] = (await tx
    .insert(makers)
    .values({ name, nameKey, storeUrl })
    .onConflictDoUpdate({
      target: makers.nameKey,
      set: {
        name,
        storeUrl: sql`case when ${makers.storeUrlSetByMaker} then ${makers.storeUrl}
          else coalesce(excluded.store_url, ${makers.storeUrl}) end`,
      },
    })
    .returning()) as [typeof makers.$inferSelect];
  if (storeUrl && saved.storeUrl !== storeUrl) {
    leftOut.add('store_url: the maker has set its own, which stays', entry.line);
  }
  return { ...entry, makerId: saved.id };
}

/** A list in the file replaces the maker's own. Nothing is taken from another maker. */
async function saveClaims(
  tx: Db,
  entries: SavedEntry[],
  list: 'brands' | 'prefixes',
  leftOut: ProblemCounter,
): Promise<void> {
  const table = list === 'brands' ? makerBrands : makerPrefixes;
  const replaced = entries.filter((entry) => entry[list]).map(({ makerId }) => makerId);
  await tx.delete(table).where(sql`${table.makerId} = any(${sql.param(replaced)}::uuid[])`);

  for (const { makerId, [list]: values = [] } of entries) {
    for (const [value, line] of values) {
      const claim = list === 'brands' ? { brandKey: value, makerId } : { prefix: value, makerId };
      const won = await tx.insert(table).values(claim).onConflictDoNothing().returning();
      if (won.length === 0) leftOut.add(`${list}: belongs to another maker`, line);
    }
  }
}

/** Only a revoked address can move to another maker, and it stays revoked. */
async function saveRepresentatives(
  tx: Db,
  { makerId, emails }: SavedEntry,
  leftOut: ProblemCounter,
): Promise<void> {
  for (const [email, line] of emails ?? []) {
    const [saved] = await tx
      .insert(representatives)
      .values({ email, makerId })
      .onConflictDoUpdate({
        target: representatives.email,
        set: { makerId },
        setWhere: or(eq(representatives.makerId, makerId), isNotNull(representatives.revokedAt)),
      })
      .returning();
    if (!saved) leftOut.add('emails: represents another maker until "maker revoke EMAIL"', line);
    else if (saved.revokedAt) leftOut.add('emails: revoked until "maker restore EMAIL"', line);
  }
}

/** Enrols the makers of a spreadsheet and links the whole catalogue again, in one transaction. */
export async function importMakers({ db }: Database, file: string): Promise<MakerReport> {
  const [skipped, leftOut] = [new ProblemCounter(), new ProblemCounter()];
  const { entries, unusedColumns } = await readMakerFile(file, skipped, leftOut);

  const makerIds = await db.transaction(async (tx) => {
    await lockLinks(tx);
    const saved: SavedEntry[] = [];
    for (const entry of entries) saved.push(await saveMaker(tx, entry, leftOut));
    for (const entry of saved) await saveRepresentatives(tx, entry, leftOut);
    await saveClaims(tx, saved, 'brands', leftOut);
    await saveClaims(tx, saved, 'prefixes', leftOut);
    await relinkProducts(tx);
    return new Set(saved.map(({ makerId }) => makerId));
  });

  return {
    makers: (await listMakers(db)).filter(({ id }) => makerIds.has(id)),
    skipped: skipped.problems,
    leftOut: leftOut.problems,
    unusedColumns,
    nearBrands: await findNearBrands(db, [...makerIds]),
  };
}
