import { z } from 'zod';

import { makerKeyInput, makerKeyPair } from '../schemas/chat';
import { barcodeInput } from '../schemas/common';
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
import type { Endpoint } from './endpoint';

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
  putProductPage: {
    method: 'PUT',
    path: '/maker/products/:barcode/page',
    summary: "Set or clear the link to one product's own page",
    access: 'maker',
    params: z.object({ barcode: barcodeInput }),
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
