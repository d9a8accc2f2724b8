import type { Product, SubmissionFields } from '@scanner/domain';
import { and, eq, inArray } from 'drizzle-orm';

import type { Db } from '../database/database';
import { blankRecord } from '../makers/editing';
import type { ProductFacts } from '../products/facts';
import { presentProduct } from '../products/present';
import { submittedPhotoPath } from './photos';
import { type Submission, submissions } from './tables';

/** The maker that a shopper typed stays text: it links the product to nobody. */
export function submittedFacts({ name, maker, kind }: SubmissionFields, submittedAt: Date): ProductFacts {
  const updatedOn = submittedAt.toISOString().slice(0, 10);
  return { name, kind, makerName: maker || undefined, updatedOn };
}

/** Fills the items that the catalogue lacks with what this shopper has submitted. Nobody else sees those. */
export async function withOwnSubmissions<Item extends { barcode: string | null; product: object | null }>(
  db: Db,
  userId: string | null,
  items: Item[],
): Promise<Item[]> {
  const unknown = items.flatMap(({ barcode, product }) => (barcode && !product ? barcode : []));
  if (userId === null || unknown.length === 0) return items;

  const { id, barcode, content, photoDigest, submittedAt } = submissions;
  const rows = await db
    .select({ id, barcode, content, photoDigest, submittedAt })
    .from(submissions)
    .where(and(eq(submissions.userId, userId), inArray(barcode, unknown), eq(submissions.kind, 'product')));
  const submitted = new Map<string | null, Product>();
  for (const row of rows as Submission<'product'>[]) {
    const facts = submittedFacts(row.content, row.submittedAt);
    const product = presentProduct({ ...blankRecord(row.barcode), facts, credits: ['shopper'] });
    submitted.set(row.barcode, { ...product, status: 'pending', photoUrl: submittedPhotoPath(row) });
  }
  return items.map((item) => ({ ...item, product: item.product ?? submitted.get(item.barcode) ?? null }));
}
