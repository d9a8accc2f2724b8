import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import { NUTRIENTS } from '../rules/vocabulary';
import { barcodeKey, day, errorReply } from './common';
import { photoUpload, product } from './product';

/** The facts that a maker edits, by their names in the importer. */
export const CELL_FIELDS = [
  'name',
  'brand',
  'kind',
  'packaging',
  'format',
  'ingredients',
  'allergens',
  'traces',
  'additives',
  'labels',
  'nutriScore',
  'nova',
  'nutritionPer',
  'serving',
  ...NUTRIENTS,
  'storeUrl',
] as const;
export type CellField = (typeof CELL_FIELDS)[number];

/** A product as one row of a spreadsheet, so that the importer's rules are the only ones. '' clears a fact. */
export const productCells = z.partialRecord(
  z.enum(CELL_FIELDS),
  z
    .string()
    .max(LIMITS.cellLength)
    .refine((text) => !/[\0\p{Cs}]/u.test(text), 'must not hold control characters'),
);
export type Cells = z.infer<typeof productCells>;

export function changedCells(
  before: Cells,
  after: Cells,
): { field: CellField; before: string; after: string }[] {
  return CELL_FIELDS.map((field) => ({
    field,
    before: before[field] ?? '',
    after: after[field] ?? '',
  })).filter((cell) => cell.before !== cell.after);
}

export const productEdit = z.object({
  cells: productCells.describe('Only those that changed'),
  photo: photoUpload.optional(),
});
export type ProductEdit = z.infer<typeof productEdit>;

export const editableProduct = z.object({
  product: product.nullable(),
  cells: productCells,
  needsReview: z.boolean().describe("The barcode is neither the maker's nor under its prefix"),
});
export type EditableProduct = z.infer<typeof editableProduct>;

export const refusedCells = errorReply.extend({
  problems: z.array(z.object({ field: z.string(), cause: z.string() })).default([]),
});

export const catalogueUpload = z.object({
  file: z
    .base64()
    .max(Math.ceil(LIMITS.uploadBytes / 3) * 4)
    .describe('A spreadsheet or a shop export'),
  confirm: z.boolean().default(false).describe('Without it, the report is made and nothing changes'),
});

const problems = z.array(z.object({ cause: z.string(), count: z.int(), places: z.array(z.int()) }));

export const uploadReport = z.object({
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  forReview: z.int(),
  skipped: problems,
  leftOut: problems,
  replacedEdits: problems.describe('By fact, the lines that replace a value typed in the console'),
  coverage: z.object({ products: z.int(), brand: z.int(), ingredients: z.int(), nutrition: z.int() }),
  unusedColumns: z.array(z.string()),
  unusedSheets: z.array(z.string()),
});
export type UploadReport = z.infer<typeof uploadReport>;

const shownCount = z.int().nullable().describe(`Null under ${LIMITS.smallestShownCount}`);

export const productFeedback = z.object({
  barcode: barcodeKey,
  name: z.string(),
  format: z.string(),
  scoreAvg: z.number().nullable(),
  voteCount: shownCount,
  criteria: z.record(z.string(), z.number()).describe("Each criterion's average"),
  scannedBy: shownCount,
  listedBy: shownCount,
});
export type ProductFeedback = z.infer<typeof productFeedback>;

/** A shopper's report as the maker sees it, without its sender. */
export const reportedMistake = z.object({
  barcode: barcodeKey,
  productName: z.string(),
  text: z.string(),
  day,
});
export type ReportedMistake = z.infer<typeof reportedMistake>;
