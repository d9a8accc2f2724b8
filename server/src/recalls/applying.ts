import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { parisDay, weighedItemKey, weighedItemPrefix } from '@scanner/domain';
import { sql, type SQLWrapper } from 'drizzle-orm';

import { dropWithdrawnAlerts, renewAlerts, type RevisedProduct } from '../alerts/matching';
import { type Db, rowsOf } from '../database/database';
import { updateFeedRecord } from './queries';
import { revisedBarcodes, reviseNotice, type Revision } from './revising';

// These steps share one transaction, and its temporary table `changed_notices`.

/** Few enough that requests are served between two batches. */
const REVISIONS_PER_BATCH = 100;

export interface AppliedCounts {
  added: number;
  updated: number;
  /** Stored barcodes that the read lacks and may not take away. */
  keptBarcodes: number;
}

/** Sets aside the staged notices that are new or differ from the stored ones. Returns how many barcodes they withdraw. */
export async function findChangedNotices(tx: Db, now: Date, staged: SQLWrapper): Promise<number> {
  await tx.execute(sql`
    create temporary table changed_notices on commit drop as
    select latest.id, latest.version, latest.version as products_version, latest.products, latest.search_words,
      latest.digest, dated.notice, stored.id is null as is_new, true as differs
    from (
      select distinct on (id) * from ${staged}
      order by id, version desc, notice ->> 'startDate' desc nulls last, place desc) latest
    left join recalls stored on stored.id = latest.id
    cross join lateral (
      select jsonb_set(latest.notice, '{startDate}', to_jsonb(
        coalesce(latest.notice ->> 'startDate', stored.start_date, ${parisDay(now)}))) as notice) dated
    where stored.id is null or (
      (latest.digest is distinct from stored.digest or latest.version > stored.products_version)
      and (latest.version, dated.notice ->> 'startDate') >= (stored.version, stored.start_date))`);
  await tx.execute(sql`alter table changed_notices add primary key (id)`);

  const [withdrawn] = await rowsOf<{ count: number }>(
    tx,
    sql`
      select sum(greatest(0,
        jsonb_array_length(stored.notice -> 'barcodes') - jsonb_array_length(changed.notice -> 'barcodes')))::int as count
      from changed_notices changed join recalls stored using (id)
      where changed.products = 'understood' and stored.products_version between 0 and changed.version - 1
        and changed.notice -> 'barcodes' <> '[]'`,
  );
  return withdrawn?.count ?? 0;
}

function readRevisions(tx: Db, afterId: string, isTrusted: boolean): Promise<Revision[]> {
  return rowsOf(
    tx,
    sql`
      select stored.notice as stored, changed.notice as incoming, changed.products,
        changed.version > stored.version as "isNewer", stored.products_version < 0 as "isRepair",
        ${isTrusted}::boolean and changed.products = 'understood'
          and changed.version > stored.products_version as "canWithdraw"
      from (
        select * from changed_notices where not is_new and id > ${afterId} order by id limit ${REVISIONS_PER_BATCH}) changed
      join recalls stored using (id)
      order by id`,
  );
}

/** Merges each changed notice with its stored form. */
async function reviseChangedNotices(
  tx: Db,
  isTrusted: boolean,
): Promise<{ revised: RevisedProduct[]; keptBarcodes: number }> {
  const revised: RevisedProduct[] = [];
  let keptBarcodes = 0;
  let batch: Revision[] = [];

  while ((batch = await readRevisions(tx, batch.at(-1)?.stored.id ?? '', isTrusted)).length > 0) {
    const merged = batch.map((revision) => {
      const { stored, incoming } = revision;
      const notice = reviseNotice(revision);
      const kept = notice.barcodes.length - incoming.barcodes.length;
      keptBarcodes += kept;
      for (const barcode of revisedBarcodes(stored, notice)) {
        const prefix = weighedItemKey(barcode) === barcode ? weighedItemPrefix(barcode) : null;
        revised.push({ recallId: notice.id, code: prefix ?? barcode });
      }
      const isComplete = isTrusted && kept === 0 && isDeepStrictEqual(notice.lots, incoming.lots);
      const differs = !isDeepStrictEqual(notice, stored);
      return { id: notice.id, notice, differs, complete: isComplete, replaced: notice === incoming };
    });
    await tx.execute(sql`
      update changed_notices changed
      set notice = merged.notice, differs = merged.differs or changed.version <> stored.version,
        products_version = case when merged.complete then changed.version else stored.products_version end,
        search_words = changed.search_words || case when merged.replaced then '' else stored.search_words end
      from jsonb_to_recordset(${JSON.stringify(merged)}::text::jsonb)
        merged (id text, notice jsonb, differs boolean, complete boolean, replaced boolean)
      join recalls stored using (id)
      where changed.id = merged.id`);
  }
  return { revised, keptBarcodes };
}

async function indexBarcodes(tx: Db): Promise<void> {
  await tx.execute(
    sql`delete from recall_barcodes where recall_id in (select id from changed_notices where differs)`,
  );
  await tx.execute(sql`
    with named as (select jsonb_array_elements_text(notice -> 'barcodes') as barcode, id from changed_notices where differs)
    insert into recall_barcodes (barcode, recall_id)
    select barcode, id from named
    union
    select left(barcode, 8), id from named where barcode ~ '^0(02|2.).{5}00000.$'`);
  // Otherwise sheets keep the plan made for empty tables, and scan them whole until autovacuum passes.
  await tx.execute(
    sql`analyze recalls (id, start_date, end_date, awaits_matching, search_words), recall_barcodes`,
  );
}

/** Stores the changed notices. A read that is not trusted only adds. */
export async function applyChangedNotices(tx: Db, now: Date, isTrusted: boolean): Promise<AppliedCounts> {
  const { revised, keptBarcodes } = await reviseChangedNotices(tx, isTrusted);
  const [counts] = (await rowsOf(
    tx,
    sql`
      select count(*) filter (where is_new)::int as added, count(*) filter (where not is_new)::int as updated
      from changed_notices where differs`,
  )) as [Omit<AppliedCounts, 'keptBarcodes'>];

  await tx.execute(sql`
    insert into recalls (id, version, products_version, digest, end_date, notice, search_words, awaits_matching, change_number)
    select id, version, products_version, digest, (notice ->> 'endDate')::date, notice, search_words, differs,
      (select greatest(max(change_number) + 1, ${now.getTime()}::bigint) from recalls)
    from changed_notices
    on conflict (id) do update set
      version = excluded.version, products_version = excluded.products_version, digest = excluded.digest,
      end_date = excluded.end_date, notice = excluded.notice, search_words = excluded.search_words,
      awaits_matching = recalls.awaits_matching or excluded.awaits_matching,
      change_number = case when excluded.awaits_matching then excluded.change_number else recalls.change_number end`);

  if (counts.added + counts.updated > 0) {
    await indexBarcodes(tx);
    await dropWithdrawnAlerts(tx, sql`select id from changed_notices where differs`);
    await renewAlerts(tx, now, revised);
    await updateFeedRecord(tx, { generation: randomUUID() });
  }
  return { ...counts, keptBarcodes };
}
