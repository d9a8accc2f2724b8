import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import { readStoreUrl } from '../rules/storeUrl';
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

const deviceId = id
  .optional()
  .describe("Random, and the same in both steps: nobody else can then spend this device's guesses");

export const makerLogin = z.object({ email: emailAddress, language: z.enum(LANGUAGES).optional(), deviceId });
export type CodeRequest = z.infer<typeof makerLogin>;

export const makerVerification = z.object({ email: emailAddress, code: signInCode, deviceId });
export type CodeProof = z.infer<typeof makerVerification>;

/** Every EAN-8 key starts with zeros, so a prefix of zeros would claim every EAN-8 product. */
export const companyPrefix = z
  .string()
  .regex(/^(?!0000)\d{4,12}$/, 'not a GS1 company prefix of 4 to 12 digits');

const properName = lineOfText(LIMITS.nameLength).regex(/[\p{L}\p{N}]/u, 'must hold a letter or a digit');

export const applicationFields = z.object({
  name: properName,
  storeUrl: lineOfText(LIMITS.urlLength)
    .refine((typed) => typed === '' || readStoreUrl(typed).ok, 'must be an https address on a public host')
    .describe('Empty for a maker that has no store'),
  brands: z.array(properName).max(LIMITS.rulesPerApplication),
  prefixes: z.array(companyPrefix).max(LIMITS.rulesPerApplication),
});
export type ApplicationFields = z.infer<typeof applicationFields>;

export const makerApplication = applicationFields.extend(makerVerification.shape);

export const makerAccount = z.object({
  id,
  name: z.string(),
  email: z.string(),
  storeUrl: z.string().nullable(),
  productCount: z.int(),
  productsInReview: z.int().default(0),
  messageMails: z
    .boolean()
    .default(true)
    .describe('Whether this representative is mailed when messages wait'),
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
