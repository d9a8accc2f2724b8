import { z } from 'zod';

import { aisle } from '../lists/aisles';
import { LIMITS } from '../rules/limits';
import { barcodeKey, id, instant, instantInput, lineOfText, revision, revisionQuery } from './common';
import { household, memberColour } from './household';
import { productSummary } from './product';

export const LIST_NAMES = ['repurchase', 'favourite'] as const;
export const listName = z.enum(LIST_NAMES);
export type ListName = z.infer<typeof listName>;

export const quantity = z.int().min(1).max(LIMITS.quantity);
export const lineText = lineOfText(LIMITS.lineLength).min(1);
export const noteText = lineOfText(LIMITS.noteLength);

export const listItemPatch = z
  .object({ ticked: z.boolean(), quantity, note: noteText, aisle: aisle.nullable(), revision })
  .partial();
export const listLinePatch = listItemPatch.extend({ text: lineText.optional() });

export const listItemInput = listItemPatch.extend({
  ticked: z.boolean().default(false),
  addedAt: instantInput.optional(),
  askedAt: instantInput.optional(),
});

export const listLineInput = listItemInput.extend({
  text: lineText,
  merge: z
    .boolean()
    .optional()
    .describe('Change the line that reads the same, if any. A household always does'),
});

export const listRemovalQuery = revisionQuery.extend({
  clear: instantInput
    .optional()
    .describe('Remove the entry only if it is ticked and this is still its askedAt'),
});

/** A product, with a barcode, or a line of text, with the id that the phone gave it. */
export const listItem = z.object({
  id,
  list: listName,
  barcode: barcodeKey.nullable(),
  text: z.string().nullable(),
  ticked: z.boolean(),
  tickedBy: memberColour.nullable().default(null).describe('The other member who ticked it'),
  quantity,
  note: z.string().default(''),
  aisle: aisle
    .nullable()
    .default(null)
    .describe("The shopper's choice, over the aisle that the app works out"),
  addedAt: instant,
  askedAt: instant.nullable().default(null).describe('When it was last added, or added again'),
  product: productSummary.nullable(),
});
export type ListItem = z.infer<typeof listItem>;

export const listChanges = household.extend({
  items: z.array(listItem),
  removed: z
    .array(z.object({ list: listName, key: z.string().describe("A barcode, or a line's id") }))
    .default([]),
  total: z
    .int()
    .optional()
    .describe('Entries on both lists. A phone that counts otherwise asks again without `since`'),
  version: z.int().optional().describe('The next `since`'),
});
export type ListChanges = z.infer<typeof listChanges>;
