import { eq } from 'drizzle-orm';

import type { Db } from '../database/database';
import { unauthorized } from '../http/refusal';
import { users } from './tables';

export type UserRow = typeof users.$inferSelect;

/**
 * A transaction that holds the shopper's row, so that their writes run one at a time on any number of
 * processes. Locks are always taken in one order, which rules out deadlocks: the shopper, then scores by
 * barcode, then latest scans by barcode.
 */
export function withShopperLocked<Result>(
  db: Db,
  userId: string,
  work: (tx: Db, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!user) throw unauthorized();
    return work(tx, user);
  });
}
