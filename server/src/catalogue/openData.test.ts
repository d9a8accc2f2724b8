import { expect, test } from 'vitest';

import { byCause, jsonLines, operatorOf } from '../../test/catalogue';
import { A, B, C, testServer } from '../../test/server';
import { makers } from '../makers/tables';
import { products } from '../products/tables';

const server = testServer();
const { loadProducts, sheetOf } = operatorOf(server);

test("the export's later headings are read, and the columns that it lacks are named", async () => {
  const report = await loadProducts(
    `code\tproduct_name\tbrands_fr\tpackaging_fr\tlast_modified_t\n${A}\tGelée\tTy,Kerlan\tVerre,Bocal\t2026-03-04T10:00:00Z\n`,
  );
  expect(report.absentColumns).toEqual(expect.arrayContaining(['ingredients', 'countries']));
  expect(report.absentColumns).not.toContain('brand');
  expect(await sheetOf(A)).toMatchObject({
    brand: 'Ty',
    packaging: 'Verre, Bocal',
    dataUpdatedOn: '2026-03-04',
  });
});

test('a record gives its French text, its packaging parts, and its table as sold', async () => {
  const nutrients = { fat: { value: 0.1, unit: 'g', modifier: '<' }, salt: { value: 50, unit: 'mg' } };
  await loadProducts(
    jsonLines({
      code: A,
      product_name: 'Suppe',
      product_name_fr: 'Soupe',
      ingredients_text: 'Milch',
      ingredients_text_fr: 'lait, E330. Traces de soja',
      packagings: [
        { material: 'en:paper', shape: 'en:bag' },
        { material: 'en:unknown', shape: 'en:box' },
      ],
      serving_size: '1 sachet (20 g)',
      categories_tags: ['en:meals', 'en:soups', 'en:null'],
      nutrition: {
        aggregated_set: { per: '100ml', preparation: 'prepared', nutrients: { fat: { value: 9 } } },
        input_sets: [
          { source: 'estimate', per: '100g', preparation: 'as_sold', nutrients: { fat: { value: 8 } } },
          { per: 'serving', per_quantity: 20, per_unit: 'g', preparation: 'as_sold', nutrients },
        ],
      },
    }),
  );
  expect(await sheetOf(A)).toMatchObject({
    name: 'Soupe',
    namedAllergens: ['milk'],
    namedTraces: ['soybeans'],
    additives: ['E330'],
    packaging: 'Paper bag, Box',
    serving: { amount: 20, unit: 'g' },
    categories: ['en:meals', 'en:soups'],
    nutrition: { per: '100g', values: { fat: 0.5, salt: 0.25 }, lessThan: ['fat'] },
  });
});

test('a record without a name is kept if it says what is inside, and never renames a product', async () => {
  const nameless = jsonLines(
    { code: A, generic_name: 'Biscuits secs', brands: 'Ty', ingredients_text: 'blé' },
    { code: B, brands: 'Ty', nutriments: { fat_100g: 3 } },
    { code: C, brands: 'Ty' },
  );
  expect(byCause((await loadProducts(nameless)).skipped)).toEqual({ 'no name': [3] });
  expect(await Promise.all([A, B].map(sheetOf))).toMatchObject([{ name: 'Biscuits secs' }, { name: 'Ty' }]);

  await loadProducts(jsonLines({ code: A, product_name: 'Sablés', categories_tags: ['en:biscuits'] }));
  await loadProducts(nameless);
  await loadProducts(
    `ean;nom;marque;ingrédients;catégorie\n${A};;Ty;blé dur;Nos douceurs\n${B};Thé;;;Thés verts`,
  );
  expect(await Promise.all([A, B].map(sheetOf))).toMatchObject([
    { name: 'Sablés', ingredients: 'blé dur', categories: ['en:biscuits'] },
    { name: 'Thé', categories: ['fr:thes-verts'] },
  ]);
});

test('a country keeps only the open data sold there, with its countries and popularity', async () => {
  const sold = (code, ...countries_tags) => ({
    code,
    product_name: 'Thé',
    countries_tags,
    unique_scans_n: 12,
  });
  const file = jsonLines(
    sold(A, 'en:czech-republic', 'en:france', 'en:united-kingdom'),
    sold(B, 'en:germany'),
    sold(C),
  );
  expect(byCause((await loadProducts(file, { countries: ['fr'] })).skipped)).toEqual({
    'not sold in fr': [2, 3],
  });
  expect(await server.db.select().from(products)).toMatchObject([
    { openFacts: { countries: ['cz', 'fr', 'gb'], popularity: 12 } },
  ]);
  expect(await loadProducts(`ean;nom\n${C};Miel`, { countries: ['fr'] })).toMatchObject({ added: 1 });
});

test("a spreadsheet that does not say leaves a liquid's table per 100 ml", async () => {
  await loadProducts(
    jsonLines({ code: A, product_name: 'Jus', quantity: '1 l', nutriments: { fat_100g: 0 } }),
  );
  await loadProducts(`ean;nom;sucres\n${A};Jus;9`);
  expect((await sheetOf(A)).nutrition).toMatchObject({ per: '100ml', values: { fat: 0, sugars: 9 } });
});

test('a dry run gives the report of the real one, and changes nothing', async () => {
  await loadProducts(`ean;nom\n${A};Miel\n${B};Thé`);
  const before = await server.db.select().from(products);
  const file = `ean;nom;marque;fabricant;sel;nutri_score\n${A};Miel\n${B};Thé;Ty;;0;A\n${C};Jus;;Kerlan;?\n1;Eau`;
  const report = await loadProducts(file, { dryRun: true });
  expect(report).toMatchObject({
    added: 1,
    updated: 1,
    unchanged: 1,
    coverage: { products: 3, brand: 1, ingredients: 0, nutrition: 1, grade: 1, photo: 0 },
  });
  expect(await server.db.select().from(products)).toEqual(before);
  expect(await server.db.$count(makers)).toBe(0);
  expect(await loadProducts(file)).toEqual(report);
});
