import { z } from 'zod';

import { makerKeyInput, makerKeyPair } from '../schemas/chat';
import { barcodeInput, itemsOf } from '../schemas/common';
import {
  makerAccount,
  makerLogin,
  makerProduct,
  makerProductPage,
  makerProductQuery,
  makerSession,
  makerVerification,
  typedLink,
} from '../schemas/maker';
import {
  catalogueUpload,
  editableProduct,
  productEdit,
  productFeedback,
  refusedCells,
  reportedMistake,
  uploadReport,
} from '../schemas/makerProduct';
import { product } from '../schemas/product';
import type { Endpoint } from './endpoint';

const ofProduct = { access: 'maker', params: z.object({ barcode: barcodeInput }) } as const;

export const makerEndpoints = {
  makerLogin: {
    method: 'POST',
    path: '/maker/login',
    summary: 'Mail a one-time code. The answer is the same for every address',
    access: 'public',
    body: makerLogin,
  },
  makerVerify: {
    method: 'POST',
    path: '/maker/verify',
    summary: 'Exchange the code for a session; 401 code_invalid otherwise',
    access: 'public',
    body: makerVerification,
    reply: makerSession,
  },
  makerLogout: { method: 'DELETE', path: '/maker/session', summary: 'Sign out', access: 'maker' },
  getMaker: { method: 'GET', path: '/maker/me', summary: 'The maker', access: 'maker', reply: makerAccount },
  patchMaker: {
    method: 'PATCH',
    path: '/maker/me',
    summary: "Change this representative's settings",
    access: 'maker',
    body: z.object({ messageMails: z.boolean() }),
    reply: makerAccount,
  },
  putMakerStore: {
    method: 'PUT',
    path: '/maker/store',
    summary: 'Set or clear the store link; 400 store_url_invalid gives the reason',
    access: 'maker',
    body: z.object({ storeUrl: typedLink }),
    reply: makerAccount,
  },
  getMakerProducts: {
    method: 'GET',
    path: '/maker/products',
    summary: "The maker's products, by name",
    access: 'maker',
    query: makerProductQuery,
    reply: makerProductPage,
  },
  getMakerProduct: {
    ...ofProduct,
    method: 'GET',
    path: '/maker/products/:barcode',
    summary: "A product's facts as the console edits them",
    reply: editableProduct,
  },
  previewMakerProduct: {
    ...ofProduct,
    method: 'POST',
    path: '/maker/products/:barcode/preview',
    summary: 'The product as shoppers would see it after this edit. Nothing is saved',
    body: productEdit.pick({ cells: true }),
    reply: product,
    errorReplies: { 400: refusedCells },
  },
  editMakerProduct: {
    ...ofProduct,
    method: 'PATCH',
    path: '/maker/products/:barcode',
    summary: "Add or edit a product. A barcode that is not the maker's goes to review",
    body: productEdit,
    reply: z.object({ outcome: z.enum(['saved', 'inReview']) }),
    errorReplies: { 400: refusedCells },
  },
  uploadMakerProducts: {
    method: 'POST',
    path: '/maker/uploads',
    summary: "Import the maker's file; 400 file_invalid and 413 file_too_large give the reason",
    access: 'maker',
    body: catalogueUpload,
    reply: uploadReport,
  },
  getMakerFeedback: {
    method: 'GET',
    path: '/maker/feedback',
    summary: "Each product's scores, and how many shoppers scanned or listed it in 30 days",
    access: 'maker',
    query: makerProductQuery,
    reply: z.object({ items: z.array(productFeedback), next: z.string().nullable() }),
  },
  getMakerReports: {
    method: 'GET',
    path: '/maker/reports',
    summary: "The latest 100 mistakes that shoppers reported in the maker's sheets",
    access: 'maker',
    reply: itemsOf(reportedMistake),
  },
  putProductPage: {
    ...ofProduct,
    method: 'PUT',
    path: '/maker/products/:barcode/page',
    summary: "Set or clear the link to one product's own page",
    body: z.object({ pageUrl: typedLink }),
    reply: makerProduct,
  },
  createMakerKey: {
    method: 'POST',
    path: '/maker/key',
    summary: "Publish the maker's chat key; 409 key_exists when it has another",
    access: 'maker',
    body: makerKeyInput,
    reply: makerKeyPair,
  },
} as const satisfies Record<string, Endpoint>;
