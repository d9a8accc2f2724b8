import { LIMITS, type MakerProduct, type ProductFeedback, type ReportedMistake } from '@scanner/domain';
import { sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';
import { addMilliseconds, DAY_MS } from '../time';

const LATEST_REPORTS = 100;

/** A smaller count could tell a maker what one known customer did. */
const shown = (count = 0): number | null => (count < LIMITS.smallestShownCount ? null : count);

export async function feedbackOn(db: Db, now: Date, products: MakerProduct[]): Promise<ProductFeedback[]> {
  const since = addMilliseconds(now, -LIMITS.feedbackDays * DAY_MS).toISOString();
  // A household counts once: each member has a copy of what one of them listed.
  const rows = await rowsOf<{ barcode: string; scanned: number; listed: number }>(
    db,
    sql`select barcode,
        (select count(distinct user_id)::int from scans
          where barcode = asked.barcode and scanned_at > ${since}) as scanned,
        (select count(distinct coalesce(household_id, user_id))::int
          from list_items left join household_members using (user_id)
          where barcode = asked.barcode and added_at > ${since}) as listed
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
