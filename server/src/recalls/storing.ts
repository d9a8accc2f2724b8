import { randomBytes } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { raiseAlertsForNewNotices } from '../alerts/matching';
import type { Db, Session } from '../database/database';
import { type AppliedCounts, applyChangedNotices, findChangedNotices } from './applying';
import { stageInChild } from './feed/inChild';
import { type FeedCounts, STAGED_COLUMNS } from './feed/staging';
import { judgeRead, type ReadCounts, type ReadFault } from './readQuality';

export type RecallCounts = FeedCounts & AppliedCounts;

export interface StoredRead {
  counts: RecallCounts;
  /** With a fault, the read added what it had and took nothing away. */
  fault: ReadFault | null;
}

export interface StoreOptions {
  signal: AbortSignal;
  judge?: (counts: ReadCounts) => ReadFault | null;
}

/** One writer at a time. The lock is taken after the download, so one that hangs holds up no other import. */
function writeRecalls<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('recalls'))`);
    return work(tx);
  });
}

/** Reads every record, judges the read, then stores the new and changed notices in one transaction. */
export async function storeNotices(
  session: Session,
  now: Date,
  location: string,
  { signal, judge = judgeRead }: StoreOptions,
): Promise<StoredRead> {
  // The embedded database has one session, which two reads can share.
  const name = `feed_notices_${randomBytes(4).toString('hex')}`;
  const table = sql.identifier(name);
  await session.db.execute(sql`
    create temporary table ${table} (
      place serial, id text, version integer, products text, search_words tsvector, notice jsonb, digest text)`);
  try {
    const staged = await stageInChild(location, signal, (rows) =>
      session.copyInto(`${name} (${STAGED_COLUMNS})`, rows),
    );
    return await writeRecalls(session.db, async (tx) => {
      const fault = judge({ ...staged, withdrawnBarcodes: await findChangedNotices(tx, now, table) });
      return { fault, counts: { ...staged, ...(await applyChangedNotices(tx, now, fault === null)) } };
    });
  } finally {
    await session.db.execute(sql`drop table ${table}`);
  }
}

/** Call it once `storeNotices` has committed. */
export function alertAboutNewNotices(db: Db, now: Date): Promise<void> {
  return writeRecalls(db, (tx) => raiseAlertsForNewNotices(tx, now));
}
