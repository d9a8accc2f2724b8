import { parisDay } from '@scanner/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../database/database';
import { recallFeed } from './tables';

export type FeedRecord = typeof recallFeed.$inferSelect;

/** `isRecallActive`, for a query. */
export function isActive(endDate: SQLWrapper, now: Date): SQL<boolean> {
  return sql`(${endDate} is null or ${endDate} >= ${parisDay(now)}::date)`;
}

/** Undefined until a feed or a file has been tried. */
export async function readFeedRecord(db: Db): Promise<FeedRecord | undefined> {
  return (await db.select().from(recallFeed))[0];
}

export async function updateFeedRecord(db: Db, changes: Partial<FeedRecord>): Promise<void> {
  await db.insert(recallFeed).values(changes).onConflictDoUpdate({ target: recallFeed.id, set: changes });
}
