import { canBeSubmitted, type submission } from '@scanner/domain';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import { type Db, limitLockWaits } from '../database/database';
import { HttpError } from '../http/httpError';
import { type HourlyLimit, consumeRateLimit } from '../http/rateLimit';
import { type Photo, PhotoProblem, preparePhoto, storePhoto } from './photos';
import { products } from './tables';

export const SUBMISSION_LIMIT: HourlyLimit = { what: 'submissions', perHour: 60 };

/** Whether this shopper's submission is there already. Anything else under the barcode is a refusal. */
async function isReplay(db: Db, barcode: string, userId: string): Promise<boolean> {
  const [existing] = await db
    .select({ status: products.status, submittedBy: products.submittedBy })
    .from(products)
    .where(eq(products.barcode, barcode));
  if (!existing) return false;
  if (existing.submittedBy === userId) return true;
  throw existing.status === 'verified'
    ? new HttpError(409, 'product_known', 'The catalogue already has this product.')
    : new HttpError(409, 'product_pending', 'Another shopper has already proposed this product.');
}

function readUpload(base64: string): Promise<Photo> {
  return preparePhoto(Buffer.from(base64, 'base64')).catch((error: unknown) => {
    if (!(error instanceof PhotoProblem)) throw error;
    throw new HttpError(400, 'photo_invalid', `The photo cannot be used: ${error.message}.`);
  });
}

/** The first submission stands, even against its own sender: the operator approves what they looked at. */
export async function submitProduct(
  db: Db,
  now: Date,
  userId: string,
  { barcode, name, maker, kind, photo: upload }: z.output<typeof submission>,
): Promise<void> {
  if (!canBeSubmitted(barcode)) {
    throw new HttpError(
      400,
      'barcode_not_submittable',
      "A shop's own label, a book or a magazine cannot be proposed.",
    );
  }
  if (await isReplay(db, barcode, userId)) return;
  await consumeRateLimit(db, now, SUBMISSION_LIMIT, userId);
  const photo = upload ? await readUpload(upload) : undefined;

  await db.transaction(async (tx) => {
    await limitLockWaits(tx);
    const [added] = await tx
      .insert(products)
      .values({
        barcode,
        suppliedFacts: {
          name,
          kind,
          makerName: maker || undefined,
          credit: 'shopper',
          updatedOn: now.toISOString().slice(0, 10),
        },
        status: 'pending',
        source: 'user',
        submittedBy: userId,
        submittedAt: now,
      })
      .onConflictDoNothing()
      .returning({ barcode: products.barcode });
    if (!added) await isReplay(tx, barcode, userId);
    else if (photo) await storePhoto(tx, barcode, photo);
  });
}
