import { z } from 'zod';

import { barcodeKey, day, instant } from './common';

export const recallLot = z.object({
  barcode: barcodeKey.nullable(),
  lot: z.string().nullable(),
  dateKind: z.enum(['useBy', 'bestBefore', 'other']).nullable(),
  from: day.nullable(),
  to: day.nullable(),
});
export type RecallLot = z.infer<typeof recallLot>;

export const recall = z.object({
  id: z.string(),
  barcodes: z.array(barcodeKey),
  title: z.string(),
  reason: z.string(),
  risk: z.string(),
  startDate: day,
  endDate: day.nullable(),
  sheetUrl: z.string().describe('Empty when the notice names no page'),
  active: z.boolean(),
  lots: z.array(recallLot).describe('On a sheet or an alert, only the lots that can concern that product'),
  advice: z.array(z.string()).describe('What to do, one step an item'),
  healthAdvice: z.string().nullable(),
  compensation: z.string().nullable(),
  contact: z.string().nullable(),
});
export type Recall = z.infer<typeof recall>;

export const recallFeedState = z.object({
  recallsCheckedAt: instant.nullable(),
  recallsAreSamples: z.boolean(),
});
export type RecallFeedState = z.infer<typeof recallFeedState>;

/** The recalls of one barcode, newest first, whether or not the catalogue knows it. */
export const recallCheck = recallFeedState.extend({ recalls: z.array(recall) });

export const activeRecalls = recallFeedState.extend({
  barcodes: z.array(barcodeKey),
  lastDays: z.record(z.string(), day).describe('For the barcodes whose recalls all end, the last day'),
});
export type ActiveRecalls = z.infer<typeof activeRecalls>;
