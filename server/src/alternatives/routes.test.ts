import { api } from '@scanner/domain';
import { expect, test } from 'vitest';

import { numberedBarcode, recallProduct, times } from '../../test/fixtures';
import { testServer } from '../../test/server';
import { products } from '../products/tables';

const server = testServer();
const BISCUITS = ['en:snacks', 'en:biscuits'];

/** Numbered from 0. */
const stock = (...rows) =>
  server.db.insert(products).values(
    rows.map(([name, nutriScore, facts, consoleFacts], index) => ({
      barcode: numberedBarcode(index),
      openFacts: { name, nutriScore, categories: BISCUITS, countries: ['be', 'fr'], ...facts },
      consoleFacts,
    })),
  );
const ask = (number, query = {}) =>
  server.call(api.getAlternatives, { params: { barcode: numberedBarcode(number) }, query });
const namesFor = async (number, query) => (await ask(number, query)).body.items.map(({ name }) => name);

test('only better grades of the same category, sold in France, come back, best and most scanned first', async () => {
  await stock(
    ['Scanned', 'D'],
    ['Same grade', 'D'],
    ['Worse', 'E'],
    ['Rare C', 'C'],
    ['Known C', 'C', { popularity: 9 }],
    ['Popular C', 'C', { popularity: 80 }],
    ["A maker's A", 'A', { countries: undefined }],
    ['Abroad', 'A', { countries: ['de'] }],
    ['Crisps', 'A', { categories: ['en:snacks', 'en:crisps'] }],
    ['Ungraded', undefined],
    ['Not applicable', 'notApplicable'],
    ['Corrected by its maker', 'A', {}, { nutriScore: 'E' }],
  );
  expect(await namesFor(0)).toEqual(["A maker's A", 'Popular C', 'Known C', 'Rare C']);
  for (const number of [6, 9, 10]) expect(await namesFor(number)).toEqual([]);
});

test('a recalled product is left out until its recall ends', async () => {
  await stock(['Scanned', 'E'], ['Recalled', 'A'], ['Once recalled', 'B']);
  await recallProduct(server, numberedBarcode(1));
  await recallProduct(server, numberedBarcode(2), { endDate: '2020-01-01' });
  expect(await namesFor(0)).toEqual(['Once recalled']);
});

test('a catch-all or mistyped last category is passed over, and a shared French one is kept', async () => {
  await stock(
    ['Frozen', 'E', { categories: [...BISCUITS, 'en:frozen-foods'] }],
    ['Mistyped', 'E', { categories: [...BISCUITS, 'fr:bisquit'] }],
    ['Navette', 'E', { categories: [...BISCUITS, 'fr:navettes'] }],
    ['Only wafer', 'E', { categories: [...BISCUITS, 'en:wafers'] }],
    ['No category', 'E', { categories: undefined }],
    ['Biscuit', 'B'],
    ['Light navette', 'C', { categories: [...BISCUITS, 'fr:navettes'] }],
    ['Peas', 'A', { categories: ['en:peas', 'en:frozen-foods'] }],
  );
  expect(await Promise.all(times(5, (number) => namesFor(number)))).toEqual([
    ['Biscuit'],
    ['Biscuit'],
    ['Light navette'],
    [],
    [],
  ]);
});

test('five come by default and twenty at most, each with the facts that the phone compares', async () => {
  const facts = { ingredients: 'Avoine, noisettes', allergens: ['gluten'], sugars: 9 };
  await stock(['Scanned', 'E'], ...times(22, () => ['Better', 'B', facts]));
  const { items } = (await ask(0)).body;
  expect(items).toHaveLength(5);
  expect(items[0]).toMatchObject({
    ingredients: facts.ingredients,
    allergens: ['gluten'],
    nutrition: { values: { sugars: 9 } },
  });
  expect(await namesFor(0, { limit: 20 })).toHaveLength(20);
  expect((await ask(0, { limit: 21 })).body.error).toBe('request_invalid');
});

test('an unknown product is refused', async () => {
  expect(await ask(0)).toMatchObject({ status: 404, body: { error: 'product_unknown' } });
});
