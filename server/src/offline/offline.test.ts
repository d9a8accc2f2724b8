import { createHash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import {
  api,
  applyChanges,
  findLine,
  fromOfflineLine,
  OFFLINE_PARTS,
  partOf,
  product,
} from '@scanner/domain';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { POSTGRES_URL } from '../../test/database';
import { enrol, numberedBarcode, times, useAllButOne } from '../../test/fixtures';
import { A, B, testServer } from '../../test/server';
import { products } from '../products/tables';
import { updateSearchIndex } from '../search/indexing';
import { DAY_MS, HOUR_MS } from '../time';
import { buildOfflineCatalogueIfDue } from './building';
import { PART_DOWNLOADS } from './routes';

const server = testServer();
const manifest = async () => (await server.call(api.getOfflineCatalogue)).body;
const partWith = (barcode, since) =>
  server.call(api.getOfflinePart, { params: { part: partOf(barcode) }, query: { since } });
const builds = () => server.logs.filter(({ event }) => event === 'offline_catalogue_built').length;

async function buildAfter(ms) {
  server.advance(ms);
  await updateSearchIndex(server.db);
  await buildOfflineCatalogueIfDue(server.deps);
}

test('a product of the offline catalogue has all of its sheet but the photo', async () => {
  const facts = {
    name: 'Sablés "pur beurre"',
    brand: 'Kervélan',
    ingredients: 'Farine de blé 🌾, lait,\nE330. Peut contenir des noisettes.',
    ingredientMarks: [[10, 13]],
    categories: ['en:snacks', 'en:biscuits'],
    allergens: ['milk'],
    traces: [],
    nutriScore: 'D',
    fat: 0,
    salt: { below: 0.01 },
    serving: { amount: 25, unit: 'g' },
    credit: 'openFoodFacts',
  };
  const makerId = await enrol(server, 'Kervélan', 'a@kervelan.example');
  await server.addProduct(A, facts, { makerId, photoDigest: 'abc', photoLayer: 'open' });
  await buildAfter(0);

  const sheet = (await server.call(api.getSheet, { params: { barcode: A } })).body;
  expect(sheet).toMatchObject({ namedTraces: ['nuts'], additives: ['E330'] });
  expect(fromOfflineLine(findLine((await partWith(A)).body.text, A))).toEqual({
    ...product.parse(sheet),
    photoUrl: null,
    thumbnailUrl: null,
    photoCredit: null,
  });
});

test('an update holds only what was changed, added or removed since the version asked for', async () => {
  const [kept, edited, removed, added] = times(4, (index) => numberedBarcode(index * OFFLINE_PARTS));
  for (const barcode of [kept, edited, removed]) await server.addProduct(barcode);
  await buildAfter(0);
  const first = (await partWith(kept)).body;

  await server.db.delete(products).where(eq(products.barcode, removed));
  await buildAfter(HOUR_MS);
  await server.db
    .update(products)
    .set({ consoleFacts: { name: 'Palets' } })
    .where(eq(products.barcode, edited));
  await server.addProduct(added);
  await buildAfter(HOUR_MS);

  const { text, digest, version } = (await partWith(kept, first.version)).body;
  expect(text.split('\n').map((line) => line.slice(0, 15))).toEqual([`${edited}[`, removed, `${added}[`]);
  expect(createHash('sha256').update(applyChanges(first.text, text)).digest('hex')).toBe(digest);
  expect((await partWith(kept, version)).body.text).toBe('');
});

test('it is built once the index has caught up, then daily, with new versions only for what changed', async () => {
  await server.addProduct(A);
  await updateSearchIndex(server.db);
  await server.addProduct(B);
  await buildOfflineCatalogueIfDue(server.deps);
  expect(await manifest()).toEqual({ builtAt: null, parts: [] });

  await buildAfter(0);
  const first = await manifest();
  await buildAfter(HOUR_MS);
  expect([builds(), first.parts.length]).toEqual([1, 2]);
  await buildAfter(DAY_MS);
  expect(await manifest()).toEqual({ ...first, builtAt: server.now.toISOString() });
});

test.runIf(POSTGRES_URL)('several processes build it once', async () => {
  await server.addProduct(A);
  await updateSearchIndex(server.db);
  await Promise.all(times(3, () => buildOfflineCatalogueIfDue(server.deps)));
  expect(builds()).toBe(1);
});

test('a part is sent gzipped, at the size announced, within a limit', async () => {
  await server.addProduct(A);
  await buildAfter(0);
  const [{ part, downloadBytes, digest }] = (await manifest()).parts;
  const { rawPayload } = await server.app.inject({
    url: `/offline-catalogue/${part}`,
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect([rawPayload.length, JSON.parse(gunzipSync(rawPayload)).digest]).toEqual([downloadBytes, digest]);

  await useAllButOne(server, PART_DOWNLOADS, '127.0.0.1');
  expect([(await partWith(B)).status, (await partWith(A)).status]).toEqual([404, 429]);
});
