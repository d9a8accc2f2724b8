import { parisDay } from '@scanner/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../database/database';
import { recallFeed } from './tables';

export type FeedRecord = typeof recallFeed.$inferSelect;

/** `isRecallActive`, for a query. */
export function isActive(endDate: SQLWrapper, now: Date): SQL<boolean> {
  return sql`(${endDate} is null or ${endDate} >= ${parisDay(now)}::date)`;
}

/** Whether a row of `recall_barcodes` names this barcode, or the weighed item that it is a pack of. */
export function namesBarcode(recalledCode: SQLWrapper, barcode: SQLWrapper): SQL<boolean> {
  return sql`${recalledCode} = any(array[${barcode}, left(${barcode}, 8)])`;
}

/** `barcode` must name its table. */
export function hasActiveRecall(barcode: SQLWrapper, now: Date): SQL<boolean> {
  return sql`exists (
    select from recall_barcodes recalled join recalls notices on notices.id = recalled.recall_id
    where ${namesBarcode(sql`recalled.barcode`, barcode)} and ${isActive(sql`notices.end_date`, now)})`;
}

/** Undefined until a feed or a file has been tried. */
export async function readFeedRecord(db: Db): Promise<FeedRecord | undefined> {
  return (await db.select().from(recallFeed))[0];
}

export async function updateFeedRecord(db: Db, changes: Partial<FeedRecord>): Promise<void> {
  await db.insert(recallFeed).values(changes).onConflictDoUpdate({ target: recallFeed.id, set: changes });
}
