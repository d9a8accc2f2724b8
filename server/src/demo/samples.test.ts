import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { api } from '@scanner/domain';
import { explainCosmetic } from '@scanner/domain/cosmetics';
import { findLabelConflicts } from '@scanner/domain/ingredients';
import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';

import { testServer } from '../../test/server';
import { importProducts } from '../catalogue/importProducts';
import { makers } from '../makers/tables';
import { importRecallFile } from '../recalls/importing';
import { DAY_MS } from '../time';
import { barcodePageRoute } from './barcodePage';
import { SAMPLE_FILES } from './sampleFiles';
import { sampleRecoveryCode } from './sampleMaker';
import { loadSamples } from './samples';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'scanner-samples-'));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));
const server = testServer({ DATA_DIR });

const sheet = async (barcode) => (await server.call(api.getSheet, { params: { barcode } })).body;

test('every sample row, cell and picture loads', async () => {
  const report = await importProducts(server.database, SAMPLE_FILES.products, {
    photos: SAMPLE_FILES.photos,
  });
  expect(report).toMatchObject({
    added: 36,
    skipped: [],
    leftOut: [],
    unusedColumns: [],
    photos: { stored: 35, skipped: [] },
  });
});

test('the samples show each state of a sheet', async () => {
  await loadSamples(server.deps);
  await importRecallFile(server.database, server.deps.clock, SAMPLE_FILES.recalls);

  expect(await sheet('9521234000013')).toMatchObject({
    name: 'Sablés aux noisettes',
    maker: { name: 'Biscuiterie Kervélan' },
    makerKey: { version: 1 },
    storeUrl: 'https://kervelan.example/',
    nutriScore: 'D',
    nova: 3,
    scoreAvg: 4.2,
    voteCount: 17,
    allergens: ['gluten', 'milk', 'nuts'],
    traces: ['eggs'],
    additives: ['E500'],
    labels: ['made-in-france', 'no-palm-oil'],
    credits: ['sample'],
    recalls: [{ active: true, lots: [{ lot: 'L42A' }] }],
  });
  expect(await sheet('9521234000020')).toMatchObject({
    nutriScore: 'A',
    voteCount: 2,
    scoreAvg: null,
    recalls: [],
  });
  expect(await sheet('9521234000037')).toMatchObject({
    storeUrl: 'https://montalbe.example/',
    makerKey: null,
  });
  expect(await sheet('9521234000204')).toMatchObject({
    kind: 'beauty',
    ingredients: expect.stringContaining('1,2-Hexanediol'),
  });
  expect(await sheet('9521234000174')).toMatchObject({ kind: 'food', nutriScoreApplies: false });
  expect(await sheet('9521234000112')).toMatchObject({ recalls: [{ active: false }] });
  expect(await sheet('9521234000303')).toMatchObject({
    name: 'Pain de campagne',
    maker: null,
    photoUrl: null,
    nutrition: null,
  });
  expect(await sheet('9521234000990')).toMatchObject({
    error: 'product_unknown',
    recalls: [{ active: true }],
  });
  expect(await sheet('9521234000983')).toMatchObject({ error: 'product_unknown', recalls: [] });
});

test('the samples show each thing that a sheet explains', async () => {
  await loadSamples(server.deps);

  const { body } = await server.call(api.getAlternatives, { params: { barcode: '9521234000013' } });
  expect(body.items.map(({ nutriScore }) => nutriScore)).toEqual(['B', 'C', 'C']);
  expect(await sheet('9521234000310')).toMatchObject({
    allergens: ['gluten'],
    namedAllergens: ['gluten', 'nuts'],
    namedTraces: ['sesame-seeds'],
  });
  expect(findLabelConflicts(await sheet('9521234000327'))).toMatchObject([
    { label: 'no-gluten', word: 'blé' },
  ]);
  expect(await sheet('9521234000341')).toMatchObject({
    additives: ['E450', 'E301', 'E250'],
    serving: { amount: 40, unit: 'g' },
    nutrition: { lessThan: ['sugars'] },
  });
  expect(await sheet('9521234000358')).toMatchObject({ declaresNoAllergens: true });

  const balm = (await sheet('9521234000365')).ingredients.split(', ');
  const rules = balm.flatMap((item) => explainCosmetic(item, 'en').findings.map(({ kind }) => kind));
  expect(new Set(rules)).toEqual(
    new Set(['restricted', 'uvFilter', 'preservative', 'fragranceAllergen', 'colourant']),
  );
});

test('a later start keeps changes, adds no vote, and refills an empty Latest', async () => {
  await loadSamples(server.deps);
  await server.db.update(makers).set({ storeUrl: null, publicKey: null, wrappedPrivateKey: null });
  server.advance(30 * DAY_MS);
  await loadSamples(server.deps);

  expect(await sheet('9521234000013')).toMatchObject({ voteCount: 17, storeUrl: null, makerKey: null });
  expect(await sampleRecoveryCode(server.db, DATA_DIR)).toBeNull();
  const shopper = await server.newShopper();
  expect((await shopper.call(api.getLatest)).body.items).toHaveLength(12);
});

test('the barcode page draws every product and the two unknown codes', async () => {
  const app = Fastify();
  barcodePageRoute(app);
  const { body } = await app.inject('/barcodes');
  expect(body.match(/<svg/g)).toHaveLength(38);
  expect(body).toContain('href="/app/product/9521234000990"');
});
