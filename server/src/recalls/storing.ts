import { randomUUID } from 'node:crypto';

import { parisDay } from '@scanner/domain';
import { type SQL, sql } from 'drizzle-orm';

import { renewAlerts } from '../alerts/matching';
import { type Db, rowsOf, type Session } from '../database/database';
import { stageInChild } from './feed/inChild';
import type { FeedCounts } from './feed/staging';
import { updateFeedRecord } from './queries';

interface Applied {
  added: number;
  updated: number;
}

export type RecallCounts = FeedCounts & Applied;

/** What shoppers must hear about again when it changes. Compared with `@>`, its order does not count. */
const substanceOf = (notice: SQL): SQL =>
  sql`jsonb_build_object('barcodes', ${notice} -> 'barcodes', 'lots', ${notice} -> 'lots', 'risk', ${notice} -> 'risk')`;

async function apply(db: Db, now: Date): Promise<Applied> {
  const [before, after] = [substanceOf(sql`stored.notice`), substanceOf(sql`dated.notice`)];
  await db.execute(sql`
    create temporary table changed_notices on commit drop as
    select latest.id, latest.version, dated.notice, stored.id is null as is_new,
      not (${before} @> ${after} and ${after} @> ${before}) and stored.id is not null as is_revised
    from (
      select distinct on (id) * from feed_notices
      order by id, version desc, notice ->> 'startDate' desc nulls last, place desc) latest
    left join recalls stored on stored.id = latest.id
    cross join lateral (
      select jsonb_set(latest.notice, '{startDate}', to_jsonb(
        coalesce(latest.notice ->> 'startDate', stored.notice ->> 'startDate', ${parisDay(now)}))) as notice) dated
    where stored.id is null or (
      (latest.version, dated.notice ->> 'startDate') >= (stored.version, stored.notice ->> 'startDate')
      and (latest.version, dated.notice) <> (stored.version, stored.notice))`);

  const [{ revised, ...applied }] = (await rowsOf(
    db,
    sql`
      select count(*) filter (where is_new)::int as added, count(*) filter (where not is_new)::int as updated,
        coalesce(json_agg(id) filter (where is_revised), '[]') as revised
      from changed_notices`,
  )) as [Applied & { revised: string[] }];
  if (applied.added + applied.updated === 0) return applied;

  await db.execute(sql`
    insert into recalls (id, version, end_date, notice, awaits_matching)
    select id, version, (notice ->> 'endDate')::date, notice, true from changed_notices
    on conflict (id) do update set
      version = excluded.version, end_date = excluded.end_date, notice = excluded.notice, awaits_matching = true`);
  await db.execute(sql`delete from recall_barcodes where recall_id in (select id from changed_notices)`);
  await db.execute(sql`
    insert into recall_barcodes (barcode, recall_id)
    select jsonb_array_elements_text(notice -> 'barcodes'), id from changed_notices`);
  // Otherwise sheets keep the plan made for empty tables, and scan them whole until autovacuum passes.
  await db.execute(sql`analyze recalls (id, end_date, awaits_matching), recall_barcodes`);
  await renewAlerts(db, now, revised);
  await updateFeedRecord(db, { generation: randomUUID() });
  return applied;
}

/** Reads every record first, then stores the new and changed notices in one transaction. None is ever removed. */
export async function storeNotices(
  session: Session,
  now: Date,
  location: string,
  signal: AbortSignal,
): Promise<RecallCounts> {
  const { db } = session;
  await db.execute(
    sql`create temporary table feed_notices (place serial, id text, version integer, notice jsonb)`,
  );
  try {
    const staged = await stageInChild(location, signal, (rows) =>
      session.copyInto('feed_notices (id, version, notice)', rows),
    );
    return { ...staged, ...(await db.transaction((tx) => apply(tx, now))) };
  } finally {
    await db.execute(sql`drop table feed_notices`);
  }
}
