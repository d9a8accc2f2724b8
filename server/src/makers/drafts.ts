import { canBeSubmitted } from '@scanner/domain';
import { eq, sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';
import { HttpError } from '../http/httpError';
import type { ProductRecord } from '../products/present';
import { waitingEdit } from '../review/claims';
import { blankRecord, readRecord, withEdit, withoutFormerPage } from './editing';
import { MAKER_RULES, makerOf } from './linking';
import { makers } from './tables';

export interface Draft {
  /** The catalogue's product as this maker's, with their edit that waits for review laid over it. */
  record: ProductRecord;
  needsReview: boolean;
}

async function makerByPrefix(db: Db, barcode: string): Promise<string | null | undefined> {
  const [row] = await rowsOf<{ id: string | null }>(
    db,
    sql`with ${MAKER_RULES} select ${makerOf(sql`${barcode}::text`, sql`'{}'::jsonb`)} as id`,
  );
  return row?.id;
}

/** What a maker's edit of this barcode starts from. */
export async function openDraft(db: Db, makerId: string, barcode: string): Promise<Draft> {
  const known = await readRecord(db, barcode);
  if (!known && !canBeSubmitted(barcode)) {
    throw new HttpError(
      400,
      'barcode_not_submittable',
      "A shop's own label, a book or a magazine cannot be added.",
    );
  }
  const owner = known?.maker?.id ?? (await makerByPrefix(db, barcode));
  const needsReview = owner !== makerId;
  const waiting = needsReview ? await waitingEdit(db, makerId, barcode) : undefined;
  const [maker = null] = await db.select().from(makers).where(eq(makers.id, makerId));
  const record = withEdit(
    known ?? blankRecord(barcode),
    withoutFormerPage(known, makerId, waiting?.content.rows[0]?.facts),
  );
  return { record: { ...record, maker }, needsReview };
}
