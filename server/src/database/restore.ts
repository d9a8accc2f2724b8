import { gt, type SQL, sql } from 'drizzle-orm';

import { threads } from '../chat/tables';
import type { Database } from './database';
import { databaseOrigin } from './tables';

const LEAST_JUMP = 100_000;
const JUMPS_COUNT_FROM = Date.UTC(2026, 0, 1);

/** A dump keeps neither object ids nor the transaction that wrote a row, so a restored copy no longer matches. */
const fingerprint = (transactionId: string): SQL<string> => sql`concat_ws(' ',
  (select oid from pg_database where datname = current_database()),
  'database_origin'::regclass::oid, ${sql.raw(transactionId)})`;

/**
 * Makes a restored database safe to serve, and resolves with whether it was one. A dump is recognised. A copy
 * of the files is not, and needs `force`.
 */
export function recoverFromRestore(database: Database, now: Date, { force = false } = {}): Promise<boolean> {
  return database.withSession(async ({ db }) => {
    const wasRestored = await db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('restore'))`);
      const [origin] = await tx
        .select({ matches: sql<boolean>`${databaseOrigin.fingerprint} = ${fingerprint('xmin')}` })
        .from(databaseOrigin);
      if (origin?.matches && !force) return false;

      const stamp = { fingerprint: fingerprint('pg_current_xact_id()::xid') };
      await tx
        .insert(databaseOrigin)
        .values(stamp)
        .onConflictDoUpdate({ target: databaseOrigin.id, set: stamp });
      if (!origin && !force) return false;

      // Phones hold messages newer than the copy, and would ignore a new one under a number that they have.
      // Going by the clock gives higher numbers even when the same copy is restored twice.
      const seconds = Math.floor((now.getTime() - JUMPS_COUNT_FROM) / 1000);
      await tx
        .update(threads)
        .set({ lastSeq: sql`greatest(${threads.lastSeq} + ${LEAST_JUMP}, ${seconds})` })
        .where(gt(threads.lastSeq, 0));
      return true;
    });
    // A dump holds no statistics for the planner.
    if (wasRestored) await db.execute(sql`analyze`);
    return wasRestored;
  });
}
