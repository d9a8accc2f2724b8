import { printedBarcode } from '@scanner/domain';
import { eq } from 'drizzle-orm';

import type { Db } from '../database/database';
import { OperatorError } from '../operatorError';
import { preparePhoto, storePhoto } from '../products/photos';
import { products } from '../products/tables';
import { addApprovedSubmission } from '../products/writing';
import { castVote } from '../ratings/votes';
import { submittedFacts } from './ownSubmissions';
import { submissions } from './tables';

export type Submission = typeof submissions.$inferSelect;

/** Oldest first. */
export function listSubmissions(db: Db): Promise<Submission[]> {
  return db.select().from(submissions).orderBy(submissions.submittedAt, submissions.barcode);
}

async function take(tx: Db, barcode: string): Promise<Submission> {
  const [taken, another] = await tx.delete(submissions).where(eq(submissions.barcode, barcode)).returning();
  if (taken && !another) return taken;
  throw new OperatorError(
    `${taken ? 'More than one' : 'No'} submission is waiting under ${printedBarcode(barcode)}. Nothing was changed.`,
  );
}

/** The product then outlives its sender. */
export async function approveSubmission(tx: Db, barcode: string): Promise<Submission> {
  const approved = await take(tx, barcode);
  await addApprovedSubmission(tx, barcode, submittedFacts(approved.content, approved.submittedAt));
  if (approved.jpeg) await storePhoto(tx, barcode, await preparePhoto(approved.jpeg), 'shopper');
  return approved;
}

export async function rejectSubmission(tx: Db, barcode: string): Promise<Submission> {
  const rejected = await take(tx, barcode);
  if (rejected.userId && (await tx.$count(products, eq(products.barcode, barcode))) === 0) {
    await castVote(tx, new Date(), { userId: rejected.userId, barcode, criteria: null });
  }
  return rejected;
}
