import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import { barcodeKey, id, instant, instantInput, lineOfText, revision } from './common';
import { productSummary } from './product';

export const LIST_NAMES = ['repurchase', 'favourite'] as const;
export const listName = z.enum(LIST_NAMES);
export type ListName = z.infer<typeof listName>;

export const quantity = z.int().min(1).max(LIMITS.quantity);
export const lineText = lineOfText(LIMITS.lineLength).min(1);

export const listItemInput = z.object({
  ticked: z.boolean().default(false),
  quantity: quantity.default(1),
  addedAt: instantInput.optional(),
  revision: revision.optional(),
});

export const listLineInput = listItemInput.extend({ text: lineText });

/** A product, with a barcode, or a line of text, with the id that the phone gave it. */
export const listItem = z.object({
  id,
  list: listName,
  barcode: barcodeKey.nullable(),
  text: z.string().nullable(),
  ticked: z.boolean(),
  quantity,
  addedAt: instant,
  product: productSummary.nullable(),
});
export type ListItem = z.infer<typeof listItem>;
