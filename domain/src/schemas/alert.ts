import { z } from 'zod';

import { barcodeKey, id, instant, revision } from './common';
import { productSummary } from './product';
import { recall } from './recall';

export const alertOutcome = z.enum(['notMyLot', 'dealtWith']);
export type AlertOutcome = z.infer<typeof alertOutcome>;

export const alert = z.object({
  id,
  recallId: z.string(),
  barcode: barcodeKey,
  createdAt: instant,
  read: z.boolean(),
  edition: z.int().describe('Rises each time a revised notice makes the alert unread again'),
  outcome: alertOutcome.nullable().default(null).describe('Null until the shopper settles the alert'),
  recall,
  product: productSummary.nullable(),
});
export type Alert = z.infer<typeof alert>;

/** Naming the edition keeps a late "read" from hiding a revised notice. */
export const alertRead = z.object({ edition: z.int32().positive() });

export const alertSettlement = alertRead.extend({
  outcome: alertOutcome.nullable(),
  revision: revision.optional(),
});

export const alertPage = z.object({ items: z.array(alert), next: z.string().nullable() });
