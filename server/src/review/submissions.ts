import { canBeSubmitted, type submission } from '@scanner/domain';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';

import type { Db } from '../database/database';
import { HttpError } from '../http/httpError';
import { consumeRateLimit, type HourlyLimit } from '../http/rateLimit';
import { products } from '../products/tables';
import { readUploadedPhoto } from './photos';
import { submissions } from './tables';

export const SUBMISSION_LIMIT: HourlyLimit = { what: 'submissions', perHour: 60 };

/** A shopper's first submission stands: the operator approves what they looked at. */
export async function submitProduct(
  db: Db,
  now: Date,
  userId: string,
  { barcode, photo: upload, ...content }: z.output<typeof submission>,
): Promise<void> {
  if (!canBeSubmitted(barcode)) {
    throw new HttpError(
      400,
      'barcode_not_submittable',
      "A shop's own label, a book or a magazine cannot be proposed.",
    );
  }
  if ((await db.$count(products, eq(products.barcode, barcode))) > 0) {
    throw new HttpError(409, 'product_known', 'The catalogue already has this product.');
  }
  const isTheirs = and(eq(submissions.userId, userId), eq(submissions.barcode, barcode));
  if ((await db.$count(submissions, isTheirs)) > 0) return;

  await consumeRateLimit(db, now, SUBMISSION_LIMIT, userId);
  const photo = upload ? await readUploadedPhoto(upload) : undefined;
  await db
    .insert(submissions)
    .values({
      kind: 'product',
      barcode,
      userId,
      content,
      photoDigest: photo?.digest,
      jpeg: photo?.jpeg,
      submittedAt: now,
    })
    .onConflictDoNothing();
}

/** A shopper can rate what they can see: the catalogue, and their own submissions. */
export async function isVisibleTo(db: Db, userId: string, barcode: string): Promise<boolean> {
  const isTheirs = and(eq(submissions.userId, userId), eq(submissions.barcode, barcode));
  return (
    (await db.$count(products, eq(products.barcode, barcode))) > 0 ||
    (await db.$count(submissions, isTheirs)) > 0
  );
}
