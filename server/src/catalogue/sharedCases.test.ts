import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { splitCosmetics } from '@scanner/domain/ingredients';
import { describe, expect, test } from 'vitest';

import { byCause, operatorOf } from '../../test/catalogue';
import { testServer } from '../../test/server';
import { importProducts } from './importProducts';

const CASES = fileURLToPath(new URL('../../../../shared/cases/', import.meta.url));

/** A whole table: a nutrient that is not named must be absent. */
const table = (values, lessThan = []) => ({
  nutrition: expect.objectContaining({ per: '100g', values, lessThan }),
});
const JUNE = { dataUpdatedOn: '2026-06-09' };
const VINEGAR = { name: 'Vinaigre de cidre', brand: 'Valdorée', format: '' };
const OIL = { name: 'Huile de cameline', brand: 'Valdorée', format: '25 cl' };
const HONEY = { name: 'Miel de tilleul', brand: 'Rucher Tiravel' };

// prettier-ignore
const SHEETS = {
  'off-2026-06-export.tsv': {
    200: { brand: "Ferme d'Aubrèle", packaging: 'Glass, Jar', ...JUNE },
    217: { brand: 'Valdorée', packaging: 'Cardboard', allergens: ['gluten', 'milk'], ...JUNE },
  },
  'off-2026-06-export-fr.tsv': { 224: { brand: 'Valdorée', packaging: 'Verre, Bocal', ...JUNE } },
  'schema-1004.jsonl': { 255: { packaging: 'Cardboard box' }, 262: { packaging: 'Glass jar' } },
  'french-text-ignored.jsonl': {
    279: { name: "Biscuits à l'avoine", ingredients: "Flocons d'avoine, sucre, beurre" },
    286: { name: 'Grissini al rosmarino', ingredients: 'Farina di frumento, rosmarino' },
  },
  'per-serving.csv': {
    293: table({ energyKcal: 400, fat: 12, sugars: 36, salt: 0.2 }),
    309: { nutrition: null },
    316: table({ energyKcal: 320, fat: 0.2, sugars: 74, salt: 0.01 }),
  },
  'less-than.csv': {
    323: table({ energyKcal: 58, fat: 0.5, sugars: 12, protein: 0.5, salt: 0.01 }, ['fat', 'protein', 'salt']),
    330: table({ energyKcal: 380, fat: 2.8, sugars: 0.6, protein: 8, salt: 0.099 }),
  },
  'less-than.jsonl': {
    347: table({ energyKcal: 118, fat: 0.5, sugars: 26, salt: 0.01 }, ['fat', 'salt']),
    354: table({ energyKcal: 112, fat: 0.5, sugars: 25 }, ['fat']),
  },
  'prepared-only.jsonl': {
    361: table({ energyKcal: 352, fat: 0.7, carbohydrate: 75, salt: 0.1 }),
    378: { nutrition: null },
  },
  'estimates.tsv': {
    231: table({ energyKcal: 430, fat: 14, saturates: 1.2, carbohydrate: 68, sugars: 59, protein: 7, salt: 0.08 }),
    248: table({
      energyKcal: 367, fat: 6.67, saturates: 1, carbohydrate: 66.67, sugars: 53.33, fibre: 6.67, protein: 6.67, salt: 0.1,
    }),
  },
  'producers-template.csv': {
    392: {
      format: '150 g', packaging: 'Sachet', ingredients: 'Farine de blé, sucre, amandes 20 %', nova: 3,
      ...table({ energyKcal: 440, fat: 13, saturates: 1.2, carbohydrate: 68, sugars: 38, fibre: 4, protein: 10, salt: 0.2 }),
    },
  },
  'shopify.csv': {
    408: { ...HONEY, format: '250 g' },
    415: { ...HONEY, format: '500 g' },
    422: { name: 'Pollen sec', format: '' },
  },
  'woocommerce.csv': { 439: VINEGAR, 446: OIL },
  'woocommerce-en.csv': { 453: VINEGAR, 460: OIL },
  'prestashop.csv': { 477: { format: '', makerName: 'Saline Tiravel' }, 484: { format: '' } },
  'workbook.xlsx': {
    491: { name: 'Tapenade verte', nutrition: { values: { salt: 2.9 } } },
    507: { name: 'Tapenade noire', nutrition: { values: { salt: 3.1 } } },
  },
  'allergen-cells.csv': {
    675: { allergens: [expect.stringMatching(/avoine/i)] },
    682: { traces: ['mustard', 'lupin'] },
    699: { traces: ['peanuts', 'soybeans', 'milk'] },
    705: { allergens: ['gluten', 'milk', 'crustaceans', 'molluscs', 'nuts'] },
    712: { allergens: expect.not.arrayContaining(['nuts']), traces: ['sesame-seeds', 'eggs', 'gluten'] },
    729: { allergens: ['milk'] },
  },
};

const LEFT_OUT = {
  'per-serving.csv': { 'nutrition: per serving, with no serving_size in g or ml': [3] },
  'estimates.tsv': { 'nutrition: an estimate': [2] },
};

describe.skipIf(!existsSync(CASES))('the recorded cases (need ../shared/cases)', () => {
  const server = testServer();
  const load = (name, options) => importProducts(server.database, CASES + name, options);
  const sheetOf = (end) => operatorOf(server).sheetOf(`9527001000${end}`);

  test.each(Object.entries(SHEETS))('%s', async (name, sheets) => {
    const report = await load(name);
    expect(report).toMatchObject({ added: Object.keys(sheets).length, skipped: [] });
    expect(byCause(report.leftOut)).toEqual(LEFT_OUT[name] ?? {});
    for (const [end, sheet] of Object.entries(sheets)) expect(await sheetOf(end)).toMatchObject(sheet);
  });

  test('inci.jsonl', async () => {
    await load('inci.jsonl', { kind: 'beauty' });
    const lengths = { 514: [3], 521: [4], 538: [3], 545: [3], 552: [4], 569: [3], 576: [2, 2] };
    for (const [end, expected] of Object.entries(lengths)) {
      const { lists } = splitCosmetics((await sheetOf(end)).ingredients);
      expect(
        lists.map(({ items }) => items.length),
        end,
      ).toEqual(expected);
    }
    expect((await sheetOf(569)).ingredients).toMatch(/^Aqua,/);
  });

  test('beauty-typed-as-food.jsonl', async () => {
    await load('beauty-typed-as-food.jsonl', { kind: 'beauty' });
    expect(await sheetOf(583)).toMatchObject({
      kind: 'beauty',
      additives: [],
      nutriScoreApplies: false,
      credits: ['openBeautyFacts'],
    });
  });

  test('allergens-none.csv', async () => {
    await load('allergens-none-before.csv');
    expect(await load('allergens-none.csv')).toMatchObject({ updated: 2, unchanged: 1 });
    const none = { allergens: [], traces: [], declaresNoAllergens: true, declaresNoTraces: true };
    expect(await Promise.all([590, 606, 613].map(sheetOf))).toMatchObject([
      none,
      none,
      { allergens: ['milk'], traces: ['soybeans'] },
    ]);
  });
});
