import { api, type ParsedRequestOf, type ReplyOf, searchTerms, toBarcodeKey } from '@scanner/domain';
import { and, desc, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../database/database';
import { pageOf, readCursor } from '../http/cursor';
import { presentRecall } from './present';
import { namesBarcode } from './queries';
import { recalls } from './tables';

export const RECALLS_PER_PAGE = 30;

const position = z.tuple([z.iso.date(), api.getRecall.params.shape.id]);

function matches(text: string): SQL | undefined {
  // Terms hold only letters and digits, so none can be read as an operator of the query.
  const terms = searchTerms(text).map(({ typed, stem }) => `(${typed}:* | ${stem})`);
  if (terms.length === 0) return text === '' ? undefined : sql`false`;

  const byWords = sql`${recalls.searchWords} @@ ${terms.join(' & ')}::tsquery`;
  const barcode = toBarcodeKey(text);
  if (barcode === null) return byWords;
  return sql`(${byWords} or ${recalls.id} in (
    select b.recall_id from recall_barcodes b where ${namesBarcode(sql`b.barcode`, sql`${barcode}::text`)}))`;
}

export async function searchRecalls(
  db: Db,
  now: Date,
  { q, scope, cursor }: ParsedRequestOf<typeof api.getRecalls>['query'],
): Promise<ReplyOf<typeof api.getRecalls>> {
  const after = readCursor(cursor, position);
  const rows = await db
    .select({ notice: recalls.notice })
    .from(recalls)
    .where(
      and(
        matches(q),
        // A notice with no category may be food, so it is shown.
        scope === 'all' ? undefined : sql`${recalls.notice} ->> 'category' is distinct from 'other'`,
        after ? sql`(${recalls.startDate}, ${recalls.id}) < (${after[0]}, ${after[1]})` : undefined,
      ),
    )
    .orderBy(desc(recalls.startDate), desc(recalls.id))
    .limit(RECALLS_PER_PAGE + 1);
  const found = rows.map(({ notice }) => presentRecall(notice, now));
  return pageOf(found, RECALLS_PER_PAGE, ({ startDate, id }) => [startDate, id]);
}
