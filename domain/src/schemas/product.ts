import { z } from 'zod';

import { aisle } from '../lists/aisles';
import { LIMITS } from '../rules/limits';
import { ALLERGENS, NUTRIENTS } from '../rules/vocabulary';
import { makerPublicKey } from './chat';
import { barcodeInput, barcodeKey, day, errorReply, id, lineOfText } from './common';
import { productScore } from './rating';
import { recallCheck } from './recall';
import { unknownAs } from './tolerant';

export const productKind = unknownAs('food', z.enum(['food', 'beauty']));
export type ProductKind = z.infer<typeof productKind>;

export const nutriScore = z.enum(['A', 'B', 'C', 'D', 'E']);
export type NutriScore = z.infer<typeof nutriScore>;

export const nutrition = z.object({
  per: z.enum(['100g', '100ml']),
  values: z.partialRecord(z.enum(NUTRIENTS), z.number()),
  lessThan: z.array(z.enum(NUTRIENTS)).default([]).describe('Those whose value is an upper limit: "< 0.5 g"'),
});
export type Nutrition = z.infer<typeof nutrition>;

export const serving = z.object({ amount: z.number(), unit: z.enum(['g', 'ml']) });
export type Serving = z.infer<typeof serving>;

export const dataCredit = z.enum(['openFoodFacts', 'openBeautyFacts', 'maker', 'shopper', 'sample']);
export type DataCredit = z.infer<typeof dataCredit>;

/** What a row needs. Text that the source lacks is empty. */
export const productSummary = z.object({
  barcode: barcodeKey,
  name: z.string(),
  kind: productKind,
  status: unknownAs('pending', z.enum(['verified', 'pending'])),
  brand: z.string(),
  makerName: z.string().describe("The enrolled maker's name, else the name that the source gives"),
  format: z.string(),
  aisle: aisle.nullable().default(null),
  photoUrl: z.string().nullable().describe('A path on this server; its content never changes'),
  thumbnailUrl: z.string().nullable().default(null).describe('The same photo at 200 pixels, for rows'),
  nutriScore: nutriScore.nullable(),
  storeUrl: z.string().nullable().describe("The product's own page, else the maker's store"),
  makerStoreUrl: z.string().nullable(),
});
export type ProductSummary = z.infer<typeof productSummary>;

/** A summary, with the facts that the phone compares with what its owner avoids. */
export const productPreview = productSummary.extend({
  ingredients: z.string().nullable().default(null),
  allergens: z.array(z.string()).default([]).describe('As declared. An empty list does not mean "none"'),
  traces: z.array(z.string()).default([]),
  additives: z
    .array(z.string())
    .default([])
    .describe('E-numbers. A sheet adds those that its ingredients name'),
});
export type ProductPreview = z.infer<typeof productPreview>;

const allergen = z.enum(ALLERGENS);
const ingredientWord = z.object({ word: z.string(), start: z.int(), end: z.int() });

export const product = productPreview.extend({
  source: unknownAs('provider', z.enum(['provider', 'user'])),
  makerId: id.nullable(),
  maker: z.object({ id, name: z.string() }).nullable(),
  makerKey: makerPublicKey.nullable().describe('Null until the maker has joined the chat'),
  packaging: z.string(),
  categories: z.array(z.string()).default([]).describe("Open Food Facts' tags, from general to specific"),
  photoCredit: dataCredit
    .nullable()
    .default(null)
    .describe("Open data's photos are CC BY-SA: show this beside them"),
  nutriScoreApplies: z.boolean().describe('False for beauty, and where the source says "not applicable"'),
  nova: z.int().nullable(),
  ...productScore.shape,
  ingredientMarks: z
    .array(z.array(z.int()).length(2))
    .describe('Start and end, in UTF-16 units, of each allergen that the source marks in the ingredients'),
  ingredientsReadable: z
    .boolean()
    .default(false)
    .describe('False without a text, or in a language that is not read: naming nothing then proves nothing'),
  declaresNoAllergens: z.boolean().default(false).describe('The maker wrote "none"'),
  declaresNoTraces: z.boolean().default(false),
  namedAllergens: z.array(allergen).default([]).describe('Named in the ingredients, declared or not'),
  namedTraces: z.array(allergen).default([]).describe('Named there only in a warning about traces'),
  allergenWords: z.array(ingredientWord.extend({ allergen, isTrace: z.boolean() })).default([]),
  additiveWords: z.array(ingredientWord.extend({ code: z.string() })).default([]),
  labels: z.array(z.string()),
  nutrition: nutrition.nullable(),
  serving: serving.nullable().default(null),
  credits: z.array(dataCredit),
  dataUpdatedOn: day.nullable(),
});
export type Product = z.infer<typeof product>;

export const productSheet = product.extend(recallCheck.shape);
export type ProductSheet = z.infer<typeof productSheet>;

export const unknownProduct = errorReply.extend(recallCheck.shape);

/** One barcode of a batch lookup. */
export const sheetLookup = recallCheck.extend({ barcode: barcodeKey, product: product.nullable() });
export type SheetLookup = z.infer<typeof sheetLookup>;

export const submissionFields = z.object({
  name: lineOfText(LIMITS.nameLength).min(1),
  maker: lineOfText(LIMITS.nameLength),
  kind: productKind,
});
export type SubmissionFields = z.infer<typeof submissionFields>;

export const photoUpload = z
  .base64()
  .max(Math.ceil(LIMITS.photoBytes / 3) * 4)
  .describe('A JPEG, PNG or WebP picture');

export const submission = submissionFields.extend({
  barcode: barcodeInput,
  maker: submissionFields.shape.maker.default(''),
  kind: productKind.default('food'),
  photo: photoUpload.optional(),
});
