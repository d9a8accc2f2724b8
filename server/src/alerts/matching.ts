import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { isActive } from '../recalls/queries';
import { publishing } from '../socket/events';

// A scan and a recall can arrive together, each unseen by the other's transaction. Both sides therefore
// match after they have committed: whichever comes second finds the pair.

/** A barcode is watched while it is in a shopper's history or on one of their lists. */
const WATCHED = sql`(select user_id, barcode from scans union all select user_id, barcode from list_items)`;

const arrayOf = (values: string[]): SQL => sql`${sql.param(values)}::text[]`;

/** Runs a statement on alerts, and sends `alert.new` for each row that it touches. */
async function announce(db: Db, statement: SQL): Promise<void> {
  const frame = sql`json_build_object('type', 'alert.new', 'id', id, 'recallId', recall_id, 'barcode', barcode)`;
  await db.execute(sql`
    with touched as (${statement} returning id, user_id, recall_id, barcode)
    select count(${publishing(sql`user_id`, frame)}) from touched`);
}

function raiseAlerts(db: Db, now: Date, scope: SQL): Promise<void> {
  // The lock skips a shopper who is being deleted, and the order keeps two matchers from deadlocking.
  return announce(
    db,
    sql`
      insert into alerts (user_id, recall_id, barcode, created_at)
      select u.id, pair.recall_id, pair.barcode, ${now.toISOString()}::timestamptz
      from (
        select distinct w.user_id, b.recall_id, b.barcode
        from recalls r
        join recall_barcodes b on b.recall_id = r.id
        join ${WATCHED} w on w.barcode = b.barcode
        where ${scope} and ${isActive(sql`r.end_date`, now)}) pair
      join users u on u.id = pair.user_id
      order by 1, 2, 3
      for key share of u
      on conflict do nothing`,
  );
}

/** Call it after the scan or the list write has committed, on replays too. */
export function raiseAlertsFor(db: Db, now: Date, userId: string, barcodes: string[]): Promise<void> {
  return raiseAlerts(db, now, sql`w.user_id = ${userId} and b.barcode = any(${arrayOf(barcodes)})`);
}

/** Call it after new or changed notices have committed. */
export async function raiseAlertsForNewNotices(db: Db, now: Date): Promise<void> {
  await raiseAlerts(db, now, sql`r.awaits_matching`);
  await db.execute(sql`update recalls set awaits_matching = false where awaits_matching`);
}

/** A revised notice alerts again, except about the products that it no longer names. */
export async function renewAlerts(db: Db, now: Date, recallIds: string[]): Promise<void> {
  const isRevised = sql`alerts.recall_id = any(${arrayOf(recallIds)})`;
  await db.execute(sql`
    delete from alerts where ${isRevised} and not exists (
      select from recall_barcodes b where b.barcode = alerts.barcode and b.recall_id = alerts.recall_id)`);
  await announce(
    db,
    sql`update alerts set read = false, edition = edition + 1, created_at = ${now.toISOString()} where ${isRevised}`,
  );
}

/** Removes the alerts of those barcodes that are now in neither history nor lists. */
export async function dropUnwatchedAlerts(db: Db, userId: string, barcodes: string[]): Promise<void> {
  await db.execute(sql`
    delete from alerts
    where user_id = ${userId} and barcode = any(${arrayOf(barcodes)})
      and not exists (select from ${WATCHED} w where w.user_id = ${userId} and w.barcode = alerts.barcode)`);
}
