import { LIMITS, type MakerProduct, type ProductFeedback, type ReportedMistake } from '@scanner/domain';
import { type SQL, sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';
import { addMilliseconds, DAY_MS } from '../time';

const LATEST_REPORTS = 100;

/** A smaller count could tell a maker what one known customer did. */
const shown = (count = 0): number | null => (count < LIMITS.smallestShownCount ? null : count);

export async function feedbackOn(db: Db, now: Date, products: MakerProduct[]): Promise<ProductFeedback[]> {
  const since = addMilliseconds(now, -LIMITS.feedbackDays * DAY_MS).toISOString();
  const shoppersIn = (table: SQL, time: SQL): SQL =>
    sql`(select count(distinct user_id)::int from ${table} where barcode = asked.barcode and ${time} > ${since})`;
  const rows = await rowsOf<{ barcode: string; scanned: number; listed: number }>(
    db,
    sql`select barcode,
        ${shoppersIn(sql`scans`, sql`scanned_at`)} as scanned, ${shoppersIn(sql`list_items`, sql`added_at`)} as listed
      from unnest(string_to_array(${products.map(({ barcode }) => barcode).join()}, ',')) asked (barcode)`,
  );
  const counts = new Map(rows.map((row) => [row.barcode, row]));

  return products.map(({ barcode, name, format, scoreAvg, voteCount, criterionScores = {} }) => ({
    ...{ barcode, name, format, scoreAvg },
    voteCount: shown(voteCount),
    criteria: Object.fromEntries(
      Object.entries(criterionScores).map(([criterion, { average }]) => [criterion, average]),
    ),
    scannedBy: shown(counts.get(barcode)?.scanned),
    listedBy: shown(counts.get(barcode)?.listed),
  }));
}

export function reportedMistakes(db: Db, makerId: string): Promise<ReportedMistake[]> {
  return rowsOf(
    db,
    sql`select s.barcode, coalesce(product_facts(p) ->> 'name', '') as "productName", s.content ->> 'text' as text,
        to_char(s.submitted_at at time zone 'Europe/Paris', 'YYYY-MM-DD') as day
      from submissions s join products p on p.barcode = s.barcode
      where s.kind = 'report' and p.maker_id = ${makerId}
      order by s.submitted_at desc limit ${LATEST_REPORTS}`,
  );
}
