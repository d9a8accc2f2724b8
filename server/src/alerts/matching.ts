import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { isActive, namesBarcode } from '../recalls/queries';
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

/** `scope` joins the watched barcodes `w` to the recalled codes `b` of the notices `r`. */
function raiseAlerts(db: Db, now: Date, scope: SQL): Promise<void> {
  // The lock skips a shopper who is being deleted, and the order keeps two matchers from deadlocking.
  return announce(
    db,
    sql`
      insert into alerts (user_id, recall_id, barcode, created_at)
      select u.id, pair.recall_id, pair.barcode, ${now.toISOString()}::timestamptz
      from (
        select distinct w.user_id, b.recall_id, w.barcode
        from recalls r
        join recall_barcodes b on b.recall_id = r.id
        join ${WATCHED} w on ${scope}
        where ${isActive(sql`r.end_date`, now)}) pair
      join users u on u.id = pair.user_id
      order by 1, 2, 3
      for key share of u
      on conflict do nothing`,
  );
}

/** Call it after the scan or the list write has committed, on replays too. */
export function raiseAlertsFor(db: Db, now: Date, userId: string, barcodes: string[]): Promise<void> {
  const isNamed = namesBarcode(sql`b.barcode`, sql`w.barcode`);
  return raiseAlerts(
    db,
    now,
    sql`w.user_id = ${userId} and w.barcode = any(${arrayOf(barcodes)}) and ${isNamed}`,
  );
}

/** Call it after new or changed notices have committed. */
export async function raiseAlertsForNewNotices(db: Db, now: Date): Promise<void> {
  // Two equality joins: with `namesBarcode`, PostgreSQL would probe the index once for every scan ever made.
  await raiseAlerts(db, now, sql`r.awaits_matching and b.barcode = w.barcode`);
  await raiseAlerts(
    db,
    now,
    sql`r.awaits_matching and length(b.barcode) = 8 and b.barcode = left(w.barcode, 8)`,
  );
  await db.execute(sql`update recalls set awaits_matching = false where awaits_matching`);
}

export interface RevisedProduct {
  recallId: string;
  /** As in `recall_barcodes`. */
  code: string;
}

/** Alerts again about the products whose own lots or risk have changed, even if the alert was settled. */
export function renewAlerts(db: Db, now: Date, products: RevisedProduct[]): Promise<void> {
  return announce(
    db,
    sql`
      update alerts set read = false, outcome = null, edition = edition + 1, created_at = ${now.toISOString()}
      from jsonb_to_recordset(${JSON.stringify(products)}::text::jsonb) revised ("recallId" text, code text)
      where alerts.recall_id = revised."recallId" and ${namesBarcode(sql`revised.code`, sql`alerts.barcode`)}`,
  );
}

/** Removes the alerts about products that these notices no longer name. */
export async function dropWithdrawnAlerts(db: Db, recallIds: SQL): Promise<void> {
  await db.execute(sql`
    delete from alerts where recall_id in (${recallIds}) and not exists (
      select from recall_barcodes b
      where b.recall_id = alerts.recall_id and ${namesBarcode(sql`b.barcode`, sql`alerts.barcode`)})`);
}

/** Removes the alerts of those barcodes that are now in neither history nor lists. */
export async function dropUnwatchedAlerts(db: Db, userId: string, barcodes: string[]): Promise<void> {
  await db.execute(sql`
    delete from alerts
    where user_id = ${userId} and barcode = any(${arrayOf(barcodes)})
      and not exists (select from ${WATCHED} w where w.user_id = ${userId} and w.barcode = alerts.barcode)`);
}
