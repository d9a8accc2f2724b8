import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { api, LIMITS } from '@scanner/domain';
import { expect, test } from 'vitest';

import { byCause, jsonLines, operatorOf } from '../../test/catalogue';
import { feedRecord } from '../../test/feed';
import { numberedBarcode, times } from '../../test/fixtures';
import { A, B, C, testServer } from '../../test/server';
import { OperatorError } from '../operatorError';
import { products } from '../products/tables';
import { MAX_LINE_MEGABYTES, NOT_UTF8, TOO_LONG } from './files/lines';
import { BROKEN, CUT_SHORT } from './files/tabExport';
import { importProducts } from './importProducts';
import { totalOf } from './problemLines';

const server = testServer();
const { loadProducts, sheetOf } = operatorOf(server);

const REAL_FILES = fileURLToPath(new URL('../../../../shared/data/products/', import.meta.url));

const tabs = (...rows) => rows.map((row) => `${row.join('\t')}\n`).join('');
const HEADER = ['code', 'url', 'product_name', 'link', 'image_url', 'allergens', 'traces_tags', 'salt_100g'];
const EXPORT = tabs(
  HEADER,
  [
    A,
    'https://world.openfoodfacts.org/x',
    '"Petits sablés',
    'a.example',
    'https://a.example/a.jpg',
    'en:nuts',
    'en:peanuts',
    '0',
  ],
  [B, '', 'Miel \\ 5"', '', '', '', '', ''],
);

test.each([
  ['plain', EXPORT],
  ['gzipped', gzipSync(EXPORT)],
  ['saved on Windows', `\ufeff${EXPORT.replaceAll('\n', '\r\n')}`],
])(
  'the tab-separated export loads %s, with quotation marks as text and none of its links',
  async (_, content) => {
    expect(await loadProducts(content)).toMatchObject({ added: 2, skipped: [], leftOut: [] });
    expect(await sheetOf(A)).toMatchObject({
      name: '"Petits sablés',
      allergens: ['nuts'],
      traces: ['peanuts'],
      nutrition: { per: '100g', values: { salt: 0 } },
      storeUrl: null,
      photoUrl: null,
      credits: ['openFoodFacts'],
    });
    expect(await sheetOf(B)).toMatchObject({ name: 'Miel \\ 5"', allergens: [], nutrition: null });
  },
);

test('the dump loads both nutrition schemas, without estimates', async () => {
  const nutrients = { sugars: { value: 9.5, source: 'packaging' }, fiber: { value: 1, source: 'estimate' } };
  await loadProducts(
    jsonLines(
      { code: A, product_name: 'Sablés', nutriments: { 'energy-kcal_100g': '486', fat_100g: 24, fat: 6 } },
      {
        code: B,
        product_name: '',
        product_name_fr: 'Jus',
        nutrition: { aggregated_set: { per: '100ml', nutrients } },
      },
      {
        code: C,
        product_name: 'Thé',
        nutrition: { aggregated_set: { per: '100ml', preparation: 'prepared', nutrients } },
      },
    ),
  );
  expect((await sheetOf(A)).nutrition).toEqual({
    per: '100g',
    values: { energyKcal: 486, fat: 24 },
    lessThan: [],
  });
  expect((await sheetOf(B)).nutrition).toEqual({ per: '100ml', values: { sugars: 9.5 }, lessThan: [] });
  expect((await sheetOf(C)).nutrition).toBeNull();
});

test('no grade has three meanings: a shampoo, a wine and a biscuit', async () => {
  await loadProducts(jsonLines({ code: A, product_name: 'Shampoing', additives_tags: ['en:e422'] }), {
    kind: 'beauty',
  });
  await loadProducts(
    jsonLines(
      { code: B, product_name: 'Vin', nutriscore_grade: 'not-applicable' },
      { code: C, product_name: 'Biscuit', nutriscore_grade: 'unknown' },
    ),
  );
  expect(await Promise.all([A, B, C].map(sheetOf))).toMatchObject([
    { kind: 'beauty', nutriScoreApplies: false, additives: [], credits: ['openBeautyFacts'] },
    { kind: 'food', nutriScore: null, nutriScoreApplies: false },
    { kind: 'food', nutriScore: null, nutriScoreApplies: true },
  ]);
});

test('bad lines are counted by cause, and the rest load', async () => {
  const report = await loadProducts(
    Buffer.concat([
      Buffer.from(
        jsonLines({ code: '9521234000014', product_name: 'x' }, { code: B, product_name: {} }, null),
      ),
      Buffer.from(`{"code":\n${'x'.repeat(MAX_LINE_MEGABYTES * 1024 * 1024 + 1)}\n\n`),
      Buffer.from('{"product_name":"é"}\n', 'latin1'),
      Buffer.from(
        JSON.stringify({ code: A, product_name: 'Sa\0blés \ud83c', nutriments: [], labels_tags: [{}] }),
      ),
    ]),
  );
  expect(byCause(report.skipped)).toEqual({
    'barcode with a wrong check digit': [1],
    'no name': [2],
    'no barcode': [3],
    'not valid JSON': [4],
    [TOO_LONG]: [5],
    [NOT_UTF8]: [7],
  });
  expect((await sheetOf(A)).name).toBe('Sa blés');
});

test('a row whose cells have moved is skipped', async () => {
  const report = await loadProducts(tabs(HEADER, [A, '', 'Sablés', 'au beurre', '', '', '', '', '']));
  expect(byCause(report.skipped)).toEqual({ 'more cells than the header has columns': [2] });
});

test('a row that a line break cut in two is skipped, and one that only lost its empty cells loads', async () => {
  const broken = [A, '', 'Sablés', '', '', 'en:milk,\nen:nuts', '', '1'];
  const report = await loadProducts(tabs(HEADER, broken, [B, '', 'Miel'], [C, '', 'Thé']));
  expect(report).toMatchObject({ added: 2, skipped: [{ cause: BROKEN, places: [2] }, { places: [3] }] });
});

test("an export's table replaces the one before it, so that no withdrawn amount stays", async () => {
  const load = (nutriments) => loadProducts(jsonLines({ code: A, product_name: 'Nougat', nutriments }));
  for (const table of [{ fat_100g: 14, fiber_100g: 1.74 }, { fat_100g: 12 }, {}]) await load(table);
  expect((await sheetOf(A)).nutrition.values).toEqual({ fat: 12 });
});

test('a second run changes nothing, even when the file spells one barcode twice', async () => {
  const dump = jsonLines(
    { code: '012345006784', product_name: 'Newer', last_modified_t: 1_700_000_000 },
    { code: '0012345006784', product_name: 'Older', last_modified_t: 1_600_000_000 },
  );
  expect(await loadProducts(dump)).toMatchObject({ added: 1, skipped: [{ count: 1, places: [2] }] });
  expect(await loadProducts(dump)).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
  expect(await sheetOf('012345006784')).toMatchObject({ name: 'Newer', dataUpdatedOn: '2023-11-14' });
});

test('a newer export replaces what it carries, and an older one only fills gaps', async () => {
  const edited = (time, facts) => loadProducts(jsonLines({ code: A, last_modified_t: time, ...facts }));
  await edited(1.6e9, { product_name: 'First', brands: 'Ty', ingredients_text: '_lait_' });
  expect(await edited(1.7e9, { product_name: 'Newest', brands: '', ingredients_text: 'eau' })).toMatchObject({
    updated: 1,
  });
  await edited(1.5e9, { product_name: 'Oldest', quantity: '1 kg' });
  expect(await sheetOf(A)).toMatchObject({
    name: 'Newest',
    brand: 'Ty',
    format: '1 kg',
    ingredientMarks: [],
  });
});

const manyRecords = () =>
  times(3000, (index) => ({
    code: numberedBarcode(index),
    product_name: `${index}`,
    ingredients_text: 'é'.repeat(400),
  }));

test('a file of several batches loads whole, and reports its progress', async () => {
  const shares = [];
  const report = await loadProducts(jsonLines(...manyRecords()), {
    onProgress: (share) => shares.push(share),
  });
  expect(report).toMatchObject({ added: 3000, skipped: [] });
  expect(shares[0]).toBeLessThan(0.5);
  expect(shares.at(-1)).toBe(1);
});

test('across batches and threads, faults keep their lines and the last of two rows wins', async () => {
  const records = manyRecords();
  const nameless = [7, 300, 900, 1700, 2999];
  for (const line of nameless) records[line - 1].product_name = '';
  records[1199].nutriments = { salt_100g: 'peu' };
  records[2499].code = records[499].code;

  const report = await loadProducts(jsonLines(...records));
  expect(report.added).toBe(2994);
  expect(byCause(report.skipped)).toEqual({
    'no name': nameless,
    'same barcode as another row, which was used instead': [500],
  });
  expect(byCause(report.leftOut)).toEqual({ 'salt: not a plain number': [1200] });
  expect(await sheetOf(records[499].code)).toMatchObject({ name: '2499', ingredients: 'é'.repeat(400) });
});

test('a download that was cut short changes nothing, and the next import works', async () => {
  const cut = gzipSync(jsonLines(...manyRecords())).subarray(0, -200);
  await expect(loadProducts(cut)).rejects.toThrow('cut short');
  expect(await server.db.$count(products)).toBe(0);
  expect((await loadProducts(EXPORT)).added).toBe(2);
});

test('a plain export that was cut short loses its last row, rather than half of its allergens', async () => {
  const cut = `${EXPORT}${[C, '', 'Cake', '', '', 'en:milk'].join('\t')}`;
  expect(byCause((await loadProducts(cut)).skipped)).toEqual({ [CUT_SHORT]: [4] });
  expect(await loadProducts(EXPORT.slice(0, -1))).toMatchObject({ unchanged: 2, skipped: [] });
});

test.each([0, 2])('a recall file indented by %i is sent to its own command', async (indent) => {
  const feed = JSON.stringify({ results: [feedRecord('1', [A])] }, null, indent);
  await expect(loadProducts(feed)).rejects.toThrow('"import recalls"');
});

test.each(['no-such-file', '.'])('the path %j is refused with a message', async (path) => {
  await expect(importProducts(server.database, path)).rejects.toThrow(OperatorError);
});

test.skipIf(!existsSync(REAL_FILES)).each([
  ['off-export-2026-04-head.tsv', 1000, 977, 'openFoodFacts'],
  ['off-dump-2026-04.jsonl', 100, 100, 'openFoodFacts'],
  ['off-fr-1000-popular.jsonl', 1000, 996, 'openFoodFacts'],
  ['obf-api-2025-09.jsonl', 41, 40, 'openBeautyFacts'],
  ['off-2017-fr-16-columns.csv', 6774, 6668, 'openFoodFacts'],
])('%s gives clean sheets (needs ../shared/data/products)', async (name, rows, added, credit) => {
  const report = await importProducts(server.database, REAL_FILES + name);
  expect([report.added, report.added + totalOf(report.skipped)]).toEqual([added, rows]);
  expect(await importProducts(server.database, REAL_FILES + name)).toMatchObject({
    updated: 0,
    unchanged: added,
  });

  const barcodes = (await server.db.select().from(products)).map(({ barcode }) => barcode);
  const credits = new Set();
  while (barcodes.length > 0) {
    const body = { barcodes: barcodes.splice(0, LIMITS.sheetsPerLookup) };
    for (const { product } of (await server.call(api.lookUpSheets, { body })).body.items) {
      const shown = Object.values({
        ...product,
        ...product.nutrition?.values,
        nutrition: null,
        categories: null,
      }).join('\n');
      expect(shown).not.toMatch(/\b(en|fr|de|es|xx):\w|&#?\w+;|[_\\]|undefined|NaN|\d\.\d{6}/);
      credits.add(...product.credits);
    }
  }
  expect(credits).toContain(credit);
  expect(credits).not.toContain('maker');
});
