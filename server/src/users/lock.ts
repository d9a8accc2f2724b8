import { eq } from 'drizzle-orm';

import type { Db } from '../database/database';
import { unauthorized } from '../http/httpError';
import { users } from './tables';

export type UserRow = typeof users.$inferSelect;

/**
 * Holds the shopper's row until the transaction ends, so that their writes run one at a time on any number
 * of processes. Locks are always taken in one order, which rules out deadlocks: the shopper, then scores by
 * barcode, then latest scans by barcode.
 */
export async function lockShopper(tx: Db, userId: string): Promise<UserRow> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw unauthorized();
  return user;
}

export function withShopperLocked<Result>(
  db: Db,
  userId: string,
  work: (tx: Db, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => work(tx, await lockShopper(tx, userId)));
}
