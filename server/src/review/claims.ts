import { LIMITS } from '@scanner/domain';
import { and, eq, sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';
import { HttpError } from '../http/httpError';
import type { Photo } from '../products/photos';
import type { Editor } from '../products/writing';
import { type ClaimedProduct, type Submission, submissions } from './tables';

const MAX_WAITING_CLAIMS = 200;

export async function countClaimedProducts(db: Db, makerId: string): Promise<number> {
  const [row] = await rowsOf<{ count: number }>(
    db,
    sql`select count(distinct claimed ->> 'barcode')::int as count
      from submissions, jsonb_array_elements(content -> 'rows') claimed where maker_id = ${makerId}`,
  );
  return row?.count ?? 0;
}

/** The maker's edit of this one product that still waits. */
export async function waitingEdit(
  db: Db,
  makerId: string,
  barcode: string,
): Promise<Submission<'claim'> | undefined> {
  const [claim] = await db
    .select()
    .from(submissions)
    .where(and(eq(submissions.makerId, makerId), eq(submissions.barcode, barcode)));
  return claim as Submission<'claim'> | undefined;
}

/** Throws unless the operator's queue can take this many more products from the maker. */
export async function checkRoomForClaim(db: Db, makerId: string, rowCount: number): Promise<void> {
  if (rowCount > LIMITS.claimRows) {
    throw new HttpError(
      413,
      'claim_too_large',
      `At most ${LIMITS.claimRows} barcodes of a file can be outside your prefixes. Ask the operator to add your prefix.`,
    );
  }
  if (
    rowCount > 0 &&
    (await db.$count(submissions, eq(submissions.makerId, makerId))) >= MAX_WAITING_CLAIMS
  ) {
    throw new HttpError(
      429,
      'limit_reached',
      `At most ${MAX_WAITING_CLAIMS} edits and files can wait for review.`,
    );
  }
}

/** It replaces the earlier edit under a new id, so that the operator cannot approve what they have not seen. */
export async function claimProduct(
  tx: Db,
  { makerId, author, at }: Editor,
  { barcode, facts }: ClaimedProduct,
  photo?: Photo,
): Promise<void> {
  const earlier = await waitingEdit(tx, makerId, barcode);
  if (earlier) await tx.delete(submissions).where(eq(submissions.id, earlier.id));
  await checkRoomForClaim(tx, makerId, 1);
  await tx.insert(submissions).values({
    ...{ kind: 'claim', barcode, makerId, submittedAt: at },
    content: { email: author, rows: [{ barcode, facts: { ...earlier?.content.rows[0]?.facts, ...facts } }] },
    photoDigest: photo?.digest ?? earlier?.photoDigest,
    jpeg: photo?.jpeg ?? earlier?.jpeg,
  });
}

/** The rows of one file are reviewed together. The same file sent again adds nothing. */
export async function claimRows(
  db: Db,
  { makerId, author, at }: Editor,
  rows: ClaimedProduct[],
): Promise<void> {
  const isSame = sql`${submissions.content} -> 'rows' = ${JSON.stringify(rows)}::text::jsonb`;
  if (rows.length === 0 || (await db.$count(submissions, and(eq(submissions.makerId, makerId), isSame))) > 0)
    return;
  await db
    .insert(submissions)
    .values({ kind: 'claim', makerId, content: { email: author, rows }, submittedAt: at });
}
