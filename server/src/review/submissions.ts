import { canBeSubmitted, type mistakeReport, type submission } from '@scanner/domain';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';

import type { Db } from '../database/database';
import { HttpError } from '../http/httpError';
import { consumeRateLimit, type HourlyLimit } from '../http/rateLimit';
import { products } from '../products/tables';
import { readUploadedPhoto } from './photos';
import { submissions } from './tables';

export const SUBMISSION_LIMIT: HourlyLimit = { what: 'submissions', perHour: 60 };
/** Identities are free, so the limit for each would not protect the operator's queue or the disk. */
export const SUBMISSIONS_PER_NETWORK: HourlyLimit = { what: 'submissions from one address', perHour: 300 };

export interface Sender {
  userId: string;
  network: string;
  now: Date;
}

type Entry = Pick<typeof submissions.$inferInsert, 'id' | 'kind' | 'content'> & {
  barcode: string;
  photo?: string;
};

/** Keeps a shopper's first product or photo for a barcode, so that it cannot change while the operator reviews it. */
async function enqueue(
  db: Db,
  { userId, network, now }: Sender,
  { photo: upload, ...entry }: Entry,
): Promise<void> {
  const isReplay = and(
    eq(submissions.userId, userId),
    eq(submissions.barcode, entry.barcode),
    entry.id ? eq(submissions.id, entry.id) : eq(submissions.kind, entry.kind),
  );
  if ((await db.$count(submissions, isReplay)) > 0) return;

  await consumeRateLimit(db, now, SUBMISSION_LIMIT, userId);
  await consumeRateLimit(db, now, SUBMISSIONS_PER_NETWORK, network);
  const photo = upload === undefined ? undefined : await readUploadedPhoto(upload);
  await db
    .insert(submissions)
    .values({ ...entry, userId, photoDigest: photo?.digest, jpeg: photo?.jpeg, submittedAt: now })
    .onConflictDoNothing();
}

async function findProduct(db: Db, barcode: string): Promise<{ photoDigest: string | null } | undefined> {
  const [product] = await db
    .select({ photoDigest: products.photoDigest })
    .from(products)
    .where(eq(products.barcode, barcode));
  return product;
}

export const productUnknown = (): HttpError =>
  new HttpError(404, 'product_unknown', 'The catalogue has no product with this barcode.');

export async function submitProduct(
  db: Db,
  sender: Sender,
  { barcode, photo, ...content }: z.output<typeof submission>,
): Promise<void> {
  if (!canBeSubmitted(barcode)) {
    throw new HttpError(
      400,
      'barcode_not_submittable',
      "A shop's own label, a book or a magazine cannot be proposed.",
    );
  }
  if (await findProduct(db, barcode)) {
    throw new HttpError(409, 'product_known', 'The catalogue already has this product.');
  }
  await enqueue(db, sender, { kind: 'product', barcode, content, photo: photo || undefined });
}

export async function submitPhoto(db: Db, sender: Sender, barcode: string, photo: string): Promise<void> {
  const product = await findProduct(db, barcode);
  if (!product) throw productUnknown();
  if (product.photoDigest) throw new HttpError(409, 'photo_exists', 'This product already has a photo.');
  await enqueue(db, sender, { kind: 'photo', barcode, content: {}, photo });
}

export async function reportMistake(
  db: Db,
  sender: Sender,
  barcode: string,
  { id, text }: z.output<typeof mistakeReport>,
): Promise<void> {
  if (!(await findProduct(db, barcode))) throw productUnknown();
  await enqueue(db, sender, { id, kind: 'report', barcode, content: { text } });
}

/** A shopper can rate what they can see: the catalogue, and their own submissions. */
export async function isVisibleTo(db: Db, userId: string, barcode: string): Promise<boolean> {
  const isTheirs = and(
    eq(submissions.userId, userId),
    eq(submissions.barcode, barcode),
    eq(submissions.kind, 'product'),
  );
  return (await findProduct(db, barcode)) !== undefined || (await db.$count(submissions, isTheirs)) > 0;
}
