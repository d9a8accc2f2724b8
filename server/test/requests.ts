import { api } from '@scanner/domain';

import { scanOf } from './fixtures';
import { aPhoto } from './review';
import { A, B } from './server';

export const ID = '5f0c1c1e-7a52-4c0e-9d0b-3f6f4f1d2a10';
export const WHEN = '2027-01-06T09:00:00Z';
export const EMAIL = 'contact@rucher.example';
const bytes = (length) => Buffer.alloc(length, 1).toString('base64');
export const cursorOf = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

const params = { barcode: A, id: ID, list: 'favourite', token: 'token', colour: 'pink', part: 0 };
const cells = { name: 'Miel', ingredients: '_Miel_', salt: '0', storeUrl: 'miel.example' };
const item = {
  ticked: true,
  quantity: 2,
  note: 'bio',
  aisle: 'dairy',
  addedAt: WHEN,
  askedAt: WHEN,
  revision: 1,
};
const scan = scanOf(A, WHEN);
export const thread = { id: ID, barcode: A, keyVersion: 1, encapsulation: bytes(32) };
export const key = { publicKey: bytes(32), wrappedPrivateKey: bytes(72) };

/** A good request for each endpoint that takes one. */
export const GOOD_REQUESTS = {
  lookUpSheets: { body: { barcodes: [A, B] } },
  submitProduct: { body: { barcode: B, name: 'Miel', maker: 'Rucher' } },
  putRating: { body: { criteria: { taste: 4 }, revision: 1 } },
  deleteRating: { query: { revision: 1 } },
  patchMe: { body: { language: 'it', logo: 2, pushToken: 'token', revision: 1 } },
  addScan: { body: scan },
  restoreScans: { body: { items: [scan], scanCount: 3 } },
  getScans: { query: { cursor: cursorOf([WHEN, ID]) } },
  clearScans: { query: { until: WHEN } },
  readAlert: { body: { edition: 1 } },
  settleAlert: { body: { edition: 1, outcome: 'notMyLot', revision: 1 } },
  searchProducts: { query: { q: 'private' } },
  getRecalls: { query: { q: 'sablés' } },
  getRecallChanges: { query: { cursor: '' } },
  getAlerts: { query: { limit: 2, cursor: '' } },
  createShare: {
    body: { kind: 'list', list: 'favourite', items: [{ barcode: A }, { text: 'lait', quantity: 2 }] },
  },
  putListItem: { body: item },
  putListLine: { body: { ...item, text: 'lait' } },
  getLists: { query: { since: 1 } },
  patchListItem: { body: item },
  patchListLine: { body: { ...item, text: 'lait' } },
  joinHousehold: { body: { token: 'token' } },
  deleteListItem: { query: { revision: 1, clear: WHEN } },
  deleteListLine: { query: { revision: 1 } },
  makerLogin: { body: { email: EMAIL, language: 'fr' } },
  makerVerify: { body: { email: EMAIL, code: '12345678' } },
  putMakerStore: { body: { storeUrl: 'miel.example' } },
  getMakerProducts: { query: { search: 'miel', cursor: cursorOf('miel') } },
  putProductPage: { body: { pageUrl: 'miel.example' } },
  patchMaker: { body: { messageMails: false } },
  previewMakerProduct: { body: { cells } },
  editMakerProduct: { body: { cells } },
  uploadMakerProducts: { body: { file: btoa(`barcode;name\n${A};Miel`), confirm: true } },
  getMakerFeedback: { query: { cursor: cursorOf('miel') } },
  submitPhoto: { body: { photo: await aPhoto() } },
  reportMistake: { body: { id: ID, text: 'Il manque le lait' } },
  applicationCode: { body: { email: EMAIL, deviceId: ID } },
  applyAsMaker: {
    body: {
      email: EMAIL,
      code: '12345678',
      name: 'Rucher',
      storeUrl: '',
      brands: ['Ruche'],
      prefixes: ['9521234'],
    },
  },
  operatorLogin: { body: { email: EMAIL } },
  operatorVerify: { body: { email: EMAIL, code: '12345678', deviceId: ID } },
  getReviewItems: { query: { kind: 'report', cursor: cursorOf([WHEN, ID]) } },
  approveReviewItem: { body: { report: { name: 'Miel' } } },
  createMakerKey: { body: key },
  createThread: { body: thread },
  getMessages: { query: { after: 0 } },
  getMakerThreads: { query: { cursor: cursorOf([WHEN, ID]) } },
  getMakerMessages: { query: { after: 0 } },
  readThread: { body: { seq: 0 } },
  readMakerThread: { body: { seq: 0 } },
};

export function goodRequest(name, { path } = api[name]) {
  const used = Object.entries(params).filter(([param]) => path.includes(`:${param}`));
  return { params: Object.fromEntries(used), ...GOOD_REQUESTS[name] };
}
