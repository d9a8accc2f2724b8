import { LIMITS, type Product } from '@scanner/domain';
import { and, desc, gte, isNull, lt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';
import { presentProduct } from '../products/present';
import { productRecord } from '../products/queries';
import { DAY_MS, addMilliseconds } from '../time';
import { latestScans, scans } from './tables';

export const LATEST_COUNTRY = 'FR';
const PLACES_PER_SHOPPER = 5;

const isKnown = (barcode: SQLWrapper): SQL =>
  sql`((select true from products where products.barcode = ${barcode}) is true)`;

export const latestSince = (now: Date): Date => addMilliseconds(now, -LIMITS.latestDays * DAY_MS);

/** Resolves with the barcodes that lost their place. Codes that are not shown go first, then the oldest. */
async function capShopperEntries(tx: Db, now: Date, userId: string): Promise<string[]> {
  const isRecent = sql`
    user_id = ${userId} and barcode is not null and feeds_latest and scanned_at >= ${latestSince(now).toISOString()}`;
  const dropped = await rowsOf<{ barcode: string }>(
    tx,
    sql`
      update scans set feeds_latest = false
      where ${isRecent} and barcode in (
        select barcode from scans recent where ${isRecent} group by barcode
        order by ${isKnown(sql`recent.barcode`)} desc, max(scanned_at) desc offset ${PLACES_PER_SHOPPER})
      returning barcode`,
  );
  return dropped.map((scan) => scan.barcode);
}

/** Needs the shopper's lock. */
export async function addToLatest(
  tx: Db,
  now: Date,
  { userId, barcode, scannedAt }: { userId: string; barcode: string; scannedAt: Date },
): Promise<void> {
  const dropped = await capShopperEntries(tx, now, userId);
  // The dropped ones are written too, only so that one statement takes all the locks in barcode order.
  await tx
    .insert(latestScans)
    .values([...new Set([barcode, ...dropped])].sort().map((code) => ({ barcode: code, scannedAt })))
    .onConflictDoUpdate({
      target: latestScans.barcode,
      set: { scannedAt },
      setWhere: lt(latestScans.scannedAt, scannedAt),
    });
  await rewindLatestScans(tx, dropped);
}

/** After scans of these codes were erased, each goes back to its last remaining scan, or away. */
export async function rewindLatestScans(tx: Db, barcodes: string[]): Promise<void> {
  if (barcodes.length === 0) return;
  const isAffected = sql`${latestScans.barcode} = any(string_to_array(${barcodes.join()}, ','))`;
  const lastScan = sql`(
    select max(${scans.scannedAt}) from ${scans}
    where ${scans.barcode} = ${latestScans.barcode} and ${scans.feedsLatest})`;

  await tx.select().from(latestScans).where(isAffected).orderBy(latestScans.barcode).for('update');
  await tx.delete(latestScans).where(and(isAffected, isNull(lastScan)));
  await tx
    .update(latestScans)
    .set({ scannedAt: lastScan })
    .where(and(isAffected, lt(lastScan, latestScans.scannedAt)));
}

/** The catalogue is read now, so that one approved or imported after its scan appears. */
export async function latestProducts(db: Db, now: Date): Promise<Product[]> {
  const latest = db
    .select()
    .from(latestScans)
    .where(and(gte(latestScans.scannedAt, latestSince(now)), isKnown(latestScans.barcode)))
    .orderBy(desc(latestScans.scannedAt))
    .limit(LIMITS.latestProducts)
    .as('latest');
  const rows = await db
    .select({ record: productRecord(sql`latest.barcode`) })
    .from(latest)
    .orderBy(desc(latest.scannedAt));
  return rows.flatMap(({ record }) => (record ? presentProduct(record) : []));
}
