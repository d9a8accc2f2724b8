import { LIMITS, type Product } from '@scanner/domain';
import { and, desc, gte, isNull, lt, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { presentProduct } from '../products/present';
import { productRecord } from '../products/queries';
import { DAY_MS, addMilliseconds } from '../time';
import { latestScans, scans } from './tables';

export const LATEST_COUNTRY = 'FR';

export const latestSince = (now: Date): Date => addMilliseconds(now, -LIMITS.latestDays * DAY_MS);

export async function noteLatestScan(tx: Db, barcode: string, scannedAt: Date): Promise<void> {
  await tx
    .insert(latestScans)
    .values({ barcode, scannedAt })
    .onConflictDoUpdate({
      target: latestScans.barcode,
      set: { scannedAt },
      setWhere: lt(latestScans.scannedAt, scannedAt),
    });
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
  const isKnown = sql`(select true from products where products.barcode = ${latestScans.barcode})`;
  const latest = db
    .select()
    .from(latestScans)
    .where(and(gte(latestScans.scannedAt, latestSince(now)), isKnown))
    .orderBy(desc(latestScans.scannedAt))
    .limit(LIMITS.latestProducts)
    .as('latest');
  const rows = await db
    .select({ record: productRecord(sql`latest.barcode`) })
    .from(latest)
    .orderBy(desc(latest.scannedAt));
  return rows.flatMap(({ record }) => (record ? presentProduct(record) : []));
}
