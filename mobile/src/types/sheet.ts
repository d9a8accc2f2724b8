import { type Aisle, type NutriScore, type ProductKind, productSummary, sheetLookup } from '@scanner/domain';
import { z } from 'zod';

import type { AvoidVerdict } from './avoid';
import type { RecallMark } from './recall';

/** The server's latest reply for a barcode, known or not, and when it was saved. */
export const savedSheet = sheetLookup.extend({ savedAt: z.number() });
export type SavedSheet = z.infer<typeof savedSheet> & { isFromCatalogue?: true };

/** What rows need. It outlives the sheet, whose age it also records for eviction. */
export const savedSummary = z.object({
  product: productSummary.nullable(),
  /** What to call a product that the catalogue lacks: its recall's title, or the name that it was submitted under. */
  standInName: z.string().optional(),
  sheetSavedAt: z.number().nullable(),
});
export type SavedSummary = z.infer<typeof savedSummary>;

/** A product as any row shows it, even one of which only the barcode is known. */
export interface ProductLine {
  name: string;
  detail: string;
  kind: ProductKind | 'text' | null;
  /** Chooses the picture that stands in for a missing photo. */
  aisle?: Aisle | null;
  photoUri: string | null;
  grade: NutriScore | null;
  recalled: boolean;
  recallMark: RecallMark | null;
  avoid: AvoidVerdict | null;
}
