import { z } from 'zod';

import { CRITERIA, MAX_STARS } from '../rules/score';
import { barcodeKey, instant, revision } from './common';

export const criteria = z
  .partialRecord(z.enum(CRITERIA), z.int().min(1).max(MAX_STARS))
  .refine((stars) => Object.keys(stars).length > 0, 'must rate at least one criterion');

export const ratingInput = z.object({ criteria, revision: revision.optional() });

export const rating = z.object({ barcode: barcodeKey, criteria, overall: z.number(), updatedAt: instant });

const criterionScores = z.partialRecord(
  z.enum(CRITERIA),
  z.object({ average: z.number(), voteCount: z.int() }),
);
export type CriterionScores = z.infer<typeof criterionScores>;

export const productScore = z.object({
  scoreAvg: z.number().nullable(),
  voteCount: z.int(),
  criterionScores: criterionScores.optional().describe('The criteria with three votes or more, if any'),
});
export type ProductScore = z.infer<typeof productScore>;
