import {
  type Catalogued,
  id,
  instantInput,
  type ReviewItem,
  type ReviewKind,
  type ReviewSummary,
} from '@scanner/domain';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../database/database';
import { pageOf, readCursor } from '../http/cursor';
import { HttpError } from '../http/httpError';
import { blankRecord, editableCells, readRecord, readRecords, withEdit } from '../makers/editing';
import { presentPreview, type ProductRecord } from '../products/present';
import { makerOfSameName, requestedRules } from './applications';
import { submittedPhotoPath } from './photos';
import { type Submission, submissions } from './tables';

const ITEMS_PER_PAGE = 50;

export const isWaiting = isNull(submissions.approvedAt);

export const submissionUnknown = (): HttpError =>
  new HttpError(
    404,
    'submission_unknown',
    'This item no longer waits: it was reviewed, replaced or withdrawn.',
  );

export interface WaitingItem extends ReviewSummary {
  photoDigest: string | null;
  /** Both as a shopper typed them, for a product. */
  maker: string | null;
  productKind: string | null;
}

/** Oldest first. */
export async function listWaiting(db: Db, which?: SQL, limit?: number): Promise<WaitingItem[]> {
  const { id, kind, barcode, photoDigest, submittedAt } = submissions;
  const title = sql<string>`coalesce(
    submissions.content ->> 'name',
    (select name from makers m where m.id = submissions.maker_id),
    (select product_facts(p) ->> 'name' from products p where p.barcode = submissions.barcode), '')`;
  const maker = sql<string | null>`content ->> 'maker'`;
  const productKind = sql<string | null>`content ->> 'kind'`;
  const all = db
    .select({ id, kind, barcode, photoDigest, submittedAt, title, maker, productKind })
    .from(submissions)
    .where(and(isWaiting, which))
    .orderBy(submittedAt, id);
  const rows = await (limit === undefined ? all : all.limit(limit));
  return rows.map((row) => ({
    ...row,
    submittedAt: row.submittedAt.toISOString(),
    photoUrl: submittedPhotoPath(row),
  }));
}

export async function pageOfWaiting(
  db: Db,
  { kind, cursor }: { kind?: ReviewKind; cursor?: string },
): Promise<{ items: ReviewSummary[]; next: string | null }> {
  const after = readCursor(cursor, z.tuple([instantInput, id]));
  const which = and(
    kind && eq(submissions.kind, kind),
    after ? sql`(${submissions.submittedAt}, ${submissions.id}) > (${after[0]}, ${after[1]})` : undefined,
  );
  return pageOf(await listWaiting(db, which, ITEMS_PER_PAGE + 1), ITEMS_PER_PAGE, (item) => [
    item.submittedAt,
    item.id,
  ]);
}

function cataloguedAs(record: ProductRecord | undefined): Catalogued {
  return record ? { ...presentPreview(record), cells: editableCells(record) } : null;
}

/** One item, beside what the catalogue holds. It never names a shopper. */
export async function readWaiting(db: Db, itemId: string): Promise<ReviewItem> {
  const [summary] = await listWaiting(db, eq(submissions.id, itemId));
  const [item] = (await db.select().from(submissions).where(eq(submissions.id, itemId))) as Submission[];
  if (!summary || !item) throw submissionUnknown();

  if (item.kind === 'application') {
    const { kind, content: fields } = item;
    const [rules, sameName] = [await requestedRules(db, fields), await makerOfSameName(db, fields.name)];
    return { ...summary, kind, email: fields.email, fields, rules, sameName };
  }
  if (item.kind === 'claim') {
    const records = await readRecords(
      db,
      item.content.rows.map(({ barcode }) => barcode),
    );
    const rows = item.content.rows.map(({ barcode, facts }) => ({
      barcode,
      cells: editableCells(withEdit(records.get(barcode) ?? blankRecord(barcode), facts)),
      catalogued: cataloguedAs(records.get(barcode)),
    }));
    return { ...summary, kind: item.kind, email: item.content.email, rows };
  }

  const catalogued = cataloguedAs(await readRecord(db, item.barcode));
  if (item.kind === 'product') return { ...summary, kind: item.kind, fields: item.content, catalogued };
  if (item.kind === 'report') return { ...summary, kind: item.kind, text: item.content.text, catalogued };
  return { ...summary, kind: item.kind, catalogued };
}
