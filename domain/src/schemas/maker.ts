import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import { LANGUAGES } from '../rules/vocabulary';
import { makerKeyPair } from './chat';
import { id, lineOfText } from './common';
import { productSummary } from './product';
import { productScore } from './rating';

export const emailAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** People paste codes with the spaces that made them readable. */
export const signInCode = z
  .string()
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.signInCodeDigits}}$`), `must be ${LIMITS.signInCodeDigits} digits`);

export const makerLogin = z.object({ email: emailAddress, language: z.enum(LANGUAGES).optional() });
export const makerVerification = z.object({ email: emailAddress, code: signInCode });

export const makerAccount = z.object({
  id,
  name: z.string(),
  email: z.string(),
  storeUrl: z.string().nullable(),
  productCount: z.int(),
  key: makerKeyPair.nullable(),
});
export type MakerAccount = z.infer<typeof makerAccount>;

export const makerSession = z.object({ token: z.string(), maker: makerAccount });

/** A link as typed, which the store-URL rule then reads; null clears it. */
export const typedLink = z
  .string()
  .max(LIMITS.urlLength * 2)
  .nullable();

export const makerProduct = productSummary.extend({ ...productScore.shape, pageUrl: z.string().nullable() });
export type MakerProduct = z.infer<typeof makerProduct>;

export const makerProductQuery = z.object({
  search: lineOfText(LIMITS.nameLength).optional().describe('Part of a name or of a barcode'),
  cursor: lineOfText(2000).optional(),
});

export const makerProductPage = z.object({ items: z.array(makerProduct), next: z.string().nullable() });
