import { id, LIMITS, parisDay, type ScanEvent } from '@scanner/domain';
import { and, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { type Db, rowsOf } from '../database/database';
import { pageOf, readCursor } from '../http/cursor';
import { countHeldVotes, isEstablished } from '../ratings/votes';
import { type UserRow, withShopperLocked } from '../users/lock';
import { users } from '../users/tables';
import { LATEST_COUNTRY, addToLatest, rewindLatestScans } from './latest';
import { scans } from './tables';

const position = z.tuple([z.iso.datetime(), id]);

const historyOf = (userId: string): SQL => sql`${eq(scans.userId, userId)} and ${isNotNull(scans.barcode)}`;

function toRow(userId: string, scan: ScanEvent, now: Date): typeof scans.$inferInsert {
  const phoneTime = Date.parse(scan.scannedAt);
  const aheadMs = Math.max(0, phoneTime - now.getTime());
  return { ...scan, userId, scannedAt: new Date(phoneTime - aheadMs), aheadMs };
}

async function isRepeat(tx: Db, userId: string, scan: ScanEvent): Promise<boolean> {
  const phoneTime = sql`extract(epoch from ${scans.scannedAt}) * 1000 + ${scans.aheadMs}`;
  const isClose = sql`abs(${phoneTime} - ${Date.parse(scan.scannedAt)}) <= ${LIMITS.repeatScanMs}`;
  return (
    (await tx.$count(scans, and(eq(scans.barcode, scan.barcode), eq(scans.userId, userId), isClose))) > 0
  );
}

/** Goes by the day of arrival, because a scan's own date is whatever its sender says. */
async function countScanDay(tx: Db, now: Date, user: UserRow): Promise<void> {
  const progress = { scanDays: user.scanDays + 1, lastScanDay: parisDay(now) };
  if (isEstablished(user) || user.lastScanDay === progress.lastScanDay) return;
  await tx.update(users).set(progress).where(eq(users.id, user.id));
  if (isEstablished(progress)) await countHeldVotes(tx, user.id);
}

async function setScanCount(tx: Db, userId: string, scanCount: number): Promise<number> {
  await tx.update(users).set({ scanCount }).where(eq(users.id, userId));
  return scanCount;
}

/** Resolves with the shopper's scan count. */
export function countScan(db: Db, now: Date, userId: string, scan: ScanEvent): Promise<number> {
  return withShopperLocked(db, userId, async (tx, user) => {
    const { scanCount } = user;
    const counts = !(await isRepeat(tx, userId, scan));
    const [added] = await tx
      .insert(scans)
      .values({
        ...toRow(userId, scan, now),
        barcode: counts ? scan.barcode : null,
        feedsLatest: counts && scan.country === LATEST_COUNTRY,
      })
      .onConflictDoNothing()
      .returning();
    if (!added || !counts) return scanCount;
    await countScanDay(tx, now, user);
    if (added.feedsLatest) await addToLatest(tx, now, { ...added, barcode: scan.barcode });
    return setScanCount(tx, userId, scanCount + 1);
  });
}

/** Resolves with the shopper's scan count. */
export function restoreHistory(
  db: Db,
  now: Date,
  userId: string,
  { items, scanCount }: { items: ScanEvent[]; scanCount: number },
): Promise<number> {
  return withShopperLocked(db, userId, async (tx, user) => {
    const rows = items.map((scan) => toRow(userId, scan, now));
    if (rows.length > 0) await tx.insert(scans).values(rows).onConflictDoNothing();
    return setScanCount(tx, userId, Math.max(user.scanCount, scanCount));
  });
}

/** Blanks the shopper's scans that match `which`, and resolves with their barcodes. Needs the shopper's lock. */
export async function eraseScans(tx: Db, userId: string, which?: SQL): Promise<string[]> {
  const erased = await rowsOf<{ barcode: string }>(
    tx,
    sql`
      with chosen as (select id, barcode from scans where ${and(historyOf(userId), which)}),
      blanked as (
        update scans set barcode = null, feeds_latest = false
        where user_id = ${userId} and id in (select id from chosen))
      select distinct barcode from chosen`,
  );
  const barcodes = erased.map((scan) => scan.barcode);
  await rewindLatestScans(tx, barcodes);
  return barcodes;
}

export async function readHistory(
  db: Db,
  userId: string,
  cursor: string | undefined,
): Promise<{ items: ScanEvent[]; next: string | null }> {
  const last = readCursor(cursor, position);
  const isOlder = last ? sql`(${scans.scannedAt}, ${scans.id}) < (${last[0]}, ${last[1]})` : undefined;
  const rows = await db
    .select({
      id: scans.id,
      barcode: sql<string>`${scans.barcode}`,
      scannedAt: scans.scannedAt,
      country: scans.country,
    })
    .from(scans)
    .where(and(historyOf(userId), isOlder))
    .orderBy(desc(scans.scannedAt), desc(scans.id))
    .limit(LIMITS.scansPerPage + 1);
  const events = rows.map((row) => ({ ...row, scannedAt: row.scannedAt.toISOString() }));
  return pageOf(events, LIMITS.scansPerPage, (scan) => [scan.scannedAt, scan.id]);
}
