import { z } from 'zod';

import { barcodeKey, id, instant } from './common';
import { productSummary } from './product';
import { recall } from './recall';

export const alert = z.object({
  id,
  recallId: z.string(),
  barcode: barcodeKey,
  createdAt: instant,
  read: z.boolean(),
  edition: z.int().describe('Rises each time a revised notice makes the alert unread again'),
  recall,
  product: productSummary.nullable(),
});
export type Alert = z.infer<typeof alert>;

/** Naming the edition keeps a late "read" from hiding a revised notice. */
export const alertRead = z.object({ edition: z.int32().positive() });
