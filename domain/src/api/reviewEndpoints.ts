import { z } from 'zod';

import { barcodeInput, id, lineOfText } from '../schemas/common';
import { makerApplication, makerLogin, makerVerification } from '../schemas/maker';
import { refusedCells } from '../schemas/makerProduct';
import {
  corrections,
  mistakeReport,
  photoSubmission,
  reviewItem,
  reviewKind,
  reviewSummary,
} from '../schemas/review';
import type { Endpoint } from './endpoint';

const ofProduct = { method: 'POST', access: 'shopper', params: z.object({ barcode: barcodeInput }) } as const;
const ofItem = { access: 'operator', params: z.object({ id }) } as const;

export const reviewEndpoints = {
  submitPhoto: {
    ...ofProduct,
    path: '/products/:barcode/photo',
    summary: 'Propose a photo for a product that has none; 409 photo_exists otherwise',
    body: photoSubmission,
  },
  reportMistake: {
    ...ofProduct,
    path: '/products/:barcode/reports',
    summary: 'Report a mistake to the operator and the maker, neither of whom learns who sent it',
    body: mistakeReport,
  },
  applicationCode: {
    method: 'POST',
    path: '/maker/applications/code',
    summary: "Mail the code that confirms an applicant's address",
    access: 'public',
    body: makerLogin,
  },
  applyAsMaker: {
    method: 'POST',
    path: '/maker/applications',
    summary: 'Ask to be enrolled. It grants nothing until the operator approves; 401 code_invalid',
    access: 'public',
    body: makerApplication,
  },
  operatorLogin: {
    method: 'POST',
    path: '/review/login',
    summary: 'Mail an operator a one-time code. The answer is the same for every address',
    access: 'public',
    body: makerLogin,
  },
  operatorVerify: {
    method: 'POST',
    path: '/review/verify',
    summary: 'Exchange the code for a session; 401 code_invalid otherwise',
    access: 'public',
    body: makerVerification,
    reply: z.object({ token: z.string() }),
  },
  operatorLogout: { method: 'DELETE', path: '/review/session', summary: 'Sign out', access: 'operator' },
  getReviewItems: {
    method: 'GET',
    path: '/review/items',
    summary: 'What waits for review, oldest first',
    access: 'operator',
    query: z.object({ kind: reviewKind.optional(), cursor: lineOfText(200).optional() }),
    reply: z.object({ items: z.array(reviewSummary), next: z.string().nullable() }),
  },
  getReviewItem: {
    ...ofItem,
    method: 'GET',
    path: '/review/items/:id',
    summary: 'One item, beside what the catalogue holds',
    reply: reviewItem,
  },
  approveReviewItem: {
    ...ofItem,
    method: 'POST',
    path: '/review/items/:id/approval',
    summary: 'Approve an item, with any corrections',
    body: corrections,
    errorReplies: { 400: refusedCells },
  },
  rejectReviewItem: { ...ofItem, method: 'DELETE', path: '/review/items/:id', summary: 'Reject an item' },
} as const satisfies Record<string, Endpoint>;
