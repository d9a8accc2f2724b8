import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import { barcodeInput, instant, itemsOf, revisionQuery } from '../schemas/common';
import { productPreview, productSheet, sheetLookup, submission, unknownProduct } from '../schemas/product';
import { productScore, rating, ratingInput } from '../schemas/rating';
import type { Endpoint } from './endpoint';

const params = z.object({ barcode: barcodeInput });

export const productEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server reaches its database, and the age of its recalls',
    access: 'public',
    reply: z.object({
      status: z.literal('ok'),
      recallsCheckedAt: instant.nullable(),
      recallsAgeSeconds: z.int().nullable(),
      recallsProblem: z.string().nullable().describe('Why the last read of the feed did not count'),
    }),
  },
  getSheet: {
    method: 'GET',
    path: '/products/:barcode',
    summary: "A product's sheet with its recalls",
    access: 'visitor',
    params,
    reply: productSheet,
    errorReplies: { 404: unknownProduct },
  },
  lookUpSheets: {
    method: 'POST',
    path: '/products/lookup',
    summary: 'Several sheets at once, to keep on the phone',
    access: 'visitor',
    body: z.object({ barcodes: z.array(barcodeInput).min(1).max(LIMITS.sheetsPerLookup) }),
    reply: itemsOf(sheetLookup),
  },
  submitProduct: {
    method: 'POST',
    path: '/products',
    summary: 'Propose an unknown product; it stays pending until the operator approves it',
    access: 'shopper',
    body: submission,
    reply: productSheet,
  },
  getLatest: {
    method: 'GET',
    path: '/latest',
    summary: 'The products scanned most recently in France',
    access: 'visitor',
    reply: itemsOf(productPreview),
  },
  getRatings: {
    method: 'GET',
    path: '/ratings',
    summary: "The shopper's own ratings",
    access: 'shopper',
    reply: itemsOf(rating),
  },
  putRating: {
    method: 'PUT',
    path: '/ratings/:barcode',
    summary: 'Rate a product, or change the rating',
    access: 'shopper',
    params,
    body: ratingInput,
    reply: productScore,
  },
  deleteRating: {
    method: 'DELETE',
    path: '/ratings/:barcode',
    summary: 'Take a rating back',
    access: 'shopper',
    params,
    query: revisionQuery,
    reply: productScore,
  },
} as const satisfies Record<string, Endpoint>;
