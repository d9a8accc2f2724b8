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
  barcodes: z
    .array(barcodeKey)
    .describe('A weighed item is named by the first 7 digits of its labels, then zeros'),
  title: z.string(),
  productName: z.string().default(''),
  brand: z.string().default('').describe('Empty for an unbranded product'),
  category: z.enum(['food', 'beauty', 'other']).nullable().default(null),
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
  shops: z.string().nullable().default(null),
  places: z.string().nullable().default(null).describe('The area where it was sold'),
  soldFrom: day.nullable().default(null),
  soldUntil: day.nullable().default(null),
});
export type Recall = z.infer<typeof recall>;

/** What a phone keeps of every notice, to warn with no signal. */
export const recallBrief = recall.pick({
  id: true,
  barcodes: true,
  title: true,
  productName: true,
  brand: true,
  risk: true,
  startDate: true,
  endDate: true,
  lots: true,
  advice: true,
  shops: true,
});
export type RecallBrief = z.infer<typeof recallBrief>;

export const recallFeedState = z.object({
  recallsCheckedAt: instant.nullable(),
  recallsAreSamples: z.boolean(),
});
export type RecallFeedState = z.infer<typeof recallFeedState>;

/** The recalls of one barcode, newest first, whether or not the catalogue knows it. */
export const recallCheck = recallFeedState.extend({
  recalls: z.array(recall),
  possibleRecalls: z
    .array(recall)
    .default([])
    .describe("Notices with no barcode that have this product's brand and name"),
});
export type RecallCheck = z.infer<typeof recallCheck>;

export const activeRecalls = recallFeedState.extend({
  barcodes: z.array(barcodeKey),
  lastDays: z.record(z.string(), day).describe('For the barcodes whose recalls all end, the last day'),
});
export type ActiveRecalls = z.infer<typeof activeRecalls>;

export const recallScope = z.enum(['foodAndBeauty', 'all']);
export type RecallScope = z.infer<typeof recallScope>;

export const recallPage = z.object({ items: z.array(recall), next: z.string().nullable() });

export const recallChanges = recallFeedState.extend({
  today: day.describe("The server's day in Paris, which decides whether a recall has ended"),
  isReset: z.boolean().describe('The list starts again here: forget the notices of earlier replies'),
  items: z.array(recallBrief),
  removed: z.array(z.string()).describe('Ids of notices that no longer warn about any product'),
  cursor: z.string().describe('For the next request, now or later'),
  hasMore: z.boolean(),
});
export type RecallChanges = z.infer<typeof recallChanges>;
