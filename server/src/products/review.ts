import { printedBarcode } from '@scanner/domain';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { Db } from '../database/database';
import { lockLinks, relinkProducts } from '../makers/linking';
import { OperatorError } from '../operatorError';
import { products } from './tables';

export type Submission = typeof products.$inferSelect;

const isPending = eq(products.status, 'pending');
const pendingAs = (barcode: string): SQL | undefined => and(isPending, eq(products.barcode, barcode));

function only([submission]: Submission[], barcode: string): Submission {
  if (submission) return submission;
  throw new OperatorError(`No submission is waiting under ${printedBarcode(barcode)}. Nothing was changed.`);
}

/** Oldest first. */
export function listSubmissions(db: Db): Promise<Submission[]> {
  return db
    .select()
    .from(products)
    .where(and(isPending, isNotNull(products.submittedBy)))
    .orderBy(products.submittedAt, products.barcode);
}

/** The product then outlives its sender. The maker that they typed stays text: only a prefix links it. */
export async function approveSubmission(tx: Db, barcode: string): Promise<Submission> {
  await lockLinks(tx);
  const approved = await tx
    .update(products)
    .set({ status: 'verified', submittedBy: null, submittedAt: null })
    .where(pendingAs(barcode))
    .returning();
  await relinkProducts(tx, barcode);
  return only(approved, barcode);
}

export async function rejectSubmission(tx: Db, barcode: string): Promise<Submission> {
  return only(await tx.delete(products).where(pendingAs(barcode)).returning(), barcode);
}
