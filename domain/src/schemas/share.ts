import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import { barcodeInput, barcodeKey, instant } from './common';
import { lineText, listName, quantity } from './list';
import { productPreview } from './product';

const sharedItemInput = z.union([
  z.object({ barcode: barcodeInput, quantity: quantity.default(1) }),
  z.object({ text: lineText, quantity: quantity.default(1) }),
]);

export const shareInput = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('product'), barcode: barcodeInput }),
  z.object({
    kind: z.literal('list'),
    list: listName.default('repurchase'),
    items: z.array(sharedItemInput).min(1).max(LIMITS.listItems),
  }),
]);

export const shareLink = z.object({ token: z.string(), url: z.string(), expiresAt: instant });

export const sharedItem = z.object({
  barcode: barcodeKey.nullable(),
  text: z.string().nullable(),
  quantity,
  product: productPreview.nullable(),
  standInName: z.string().optional().describe('What a recall calls a product that the catalogue lacks'),
  recalled: z.boolean(),
});
export type SharedItem = z.infer<typeof sharedItem>;

/** A product's share holds that one item. */
export const share = z.object({
  token: z.string(),
  kind: z.enum(['product', 'list']),
  barcode: barcodeKey.nullable(),
  list: listName.nullable(),
  items: z.array(sharedItem),
  createdAt: instant,
  expiresAt: instant,
});
export type Share = z.infer<typeof share>;
