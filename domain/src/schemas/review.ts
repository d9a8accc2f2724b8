import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import { barcodeInput, barcodeKey, id, instant } from './common';
import { applicationFields } from './maker';
import { productCells } from './makerProduct';
import { photoUpload, productSummary, submissionFields } from './product';

export const photoSubmission = z.object({ photo: photoUpload });

/** Cleaned rather than refused: a report may have waited offline, and its author is no longer there to retype it. */
const reportText = z
  .string()
  .overwrite((text) => text.replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, ' '))
  .trim()
  .min(1)
  .max(LIMITS.reportLength);

export const mistakeReport = z.object({
  id: id.describe('Made on the phone, so that a replay counts once'),
  text: reportText,
});

/** A `claim` is a maker's edit or upload of barcodes that are not theirs yet. */
export const reviewKind = z.enum(['product', 'photo', 'report', 'application', 'claim']);
export type ReviewKind = z.infer<typeof reviewKind>;

export const reviewSummary = z.object({
  id,
  kind: reviewKind,
  submittedAt: instant,
  barcode: barcodeKey.nullable(),
  title: z.string().describe("The product's name, or the maker's"),
  photoUrl: z.string().nullable(),
});
export type ReviewSummary = z.infer<typeof reviewSummary>;

/** What the catalogue holds under a barcode. */
const catalogued = productSummary.extend({ cells: productCells }).nullable();
export type Catalogued = z.infer<typeof catalogued>;

/** A brand or a prefix that an applicant asks for. */
const requestedRule = z.object({
  value: z.string(),
  productCount: z.int(),
  heldBy: z.array(z.string()).describe('The makers that have it, or some of its products, today'),
});
export type RequestedRule = z.infer<typeof requestedRule>;

export const reviewItem = z.discriminatedUnion('kind', [
  reviewSummary.extend({ kind: z.literal('product'), fields: submissionFields, catalogued }),
  reviewSummary.extend({ kind: z.literal('photo'), catalogued }),
  reviewSummary.extend({ kind: z.literal('report'), text: z.string(), catalogued }),
  reviewSummary.extend({
    kind: z.literal('application'),
    email: z.string(),
    fields: applicationFields,
    rules: z.array(requestedRule),
    sameName: z
      .object({
        name: z.string(),
        storeUrl: z.string().nullable(),
        productCount: z.int(),
        emails: z.array(z.string()),
      })
      .nullable()
      .describe('The enrolled maker that the applicant would join'),
  }),
  reviewSummary.extend({
    kind: z.literal('claim'),
    email: z.string(),
    rows: z.array(z.object({ barcode: barcodeKey, cells: productCells, catalogued })),
  }),
]);
export type ReviewItem = z.infer<typeof reviewItem>;
export type ReviewItemOf<Kind extends ReviewKind> = Extract<ReviewItem, { kind: Kind }>;

/** What the operator changes while approving. Each field is for the kind of that name. */
export const corrections = z
  .object({
    product: submissionFields.extend({ photo: z.literal('none') }).partial(),
    report: productCells.describe("The product's cells to change"),
    application: applicationFields.partial(),
    claim: z.object({ leaveOut: z.array(barcodeInput).max(LIMITS.claimRows) }),
  })
  .partial();
export type Corrections = z.infer<typeof corrections>;
