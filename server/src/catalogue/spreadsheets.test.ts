import { api } from '@scanner/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { byCause, folderOf, jsonLines, operatorOf, picture } from '../../test/catalogue';
import { A, B, C, testServer } from '../../test/server';
import { OperatorError } from '../operatorError';
import { photos, products } from '../products/tables';

const server = testServer();
const { loadProducts, sheetOf } = operatorOf(server);

const CLEAN = `barcode,name,brand,ingredients,allergens,salt\n${A},Sablés,Ty,"blé, beurre ""fin""",lait,0.5\n`;

test.each([
  ['clean', CLEAN],
  [
    'by Excel in France',
    `\ufeffCode-barres;Nom;Marque;Ingrédients;Allergènes;Sel (g)\r\n${A};Sablés;Ty;"blé, beurre ""fin""";lait;0,5\r\n;;;;;\r\n`,
  ],
  [
    'with tabs, in another order',
    ` SALT \tName\tEAN\tbrand\tingredients\tallergens\n0.5\tSablés\t${A}\tTy\tblé, beurre "fin"\tlait`,
  ],
  ['under a title', `sep=,\n"Tarif 2027; nom, prix\n\n,,\n${CLEAN}`],
  ['with lone carriage returns', CLEAN.replaceAll('\n', '\r')],
  ['with a line break in a cell', CLEAN.replace('blé, ', 'blé,\r\n')],
  ['with spaces after commas', CLEAN.replace(',Ty,', ', Ty, ')],
  ['with decomposed accents', CLEAN.normalize('NFD')],
  [
    "under Open Food Facts' headings",
    CLEAN.replace(/.*/, 'code,product_name,brands,ingredients_text,allergens_tags,salt_100g'),
  ],
  ["beside the maker's own code", CLEAN.replace('barcode', 'code,ean').replace(A, `REF-1,${A}`)],
])('a spreadsheet saved %s gives the same sheet', async (_, content) => {
  expect(await loadProducts(content)).toMatchObject({ added: 1, skipped: [], leftOut: [] });
  expect(await sheetOf(A)).toMatchObject({
    name: 'Sablés',
    brand: 'Ty',
    ingredients: 'blé, beurre "fin"',
    allergens: ['milk'],
    nutrition: { per: '100g', values: { salt: 0.5 } },
    credits: ['maker'],
  });
});

test('each bad row is refused with its line and cause, and the others load', async () => {
  const report = await loadProducts(
    [
      'Catalogue',
      'ean;nom;sel;prix',
      `${A};"Sablés\nau beurre";beaucoup`,
      '9.52123E+12;Miel',
      `${B};"Jamais fermé`,
      '12345006784;Cookies',
      `${B};`,
      `${B};Thé;0;5;3`,
      `${C};"Jus; pur"`,
    ].join('\n'),
  );
  expect(report).toMatchObject({ added: 3, unusedColumns: ['prix'] });
  expect(report.skipped).toMatchObject([
    { cause: expect.stringContaining('scientific notation'), places: [5] },
    { cause: 'a quotation mark that is never closed', places: [6] },
    { cause: 'no name', places: [8] },
    { cause: 'more cells than the header has columns', places: [9] },
  ]);
  expect(byCause(report.leftOut)).toEqual({ 'salt: not a plain number': [3] });
  expect((await sheetOf('012345006784')).name).toBe('Cookies');
});

test.each([
  ['Windows-1252', Buffer.from(`ean;nom\n${A};Miel\n${B};Sablés\n`, 'latin1'), /Line 3 .*"CSV UTF-8"/],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), /"CSV UTF-8"/],
  ['no name column', `ean;prix\n${A};3\n`, /no header row .*"name"/],
  ['nothing', '', /no header row/],
])('a file with %s is refused whole', async (_, content, message) => {
  await expect(loadProducts(content)).rejects.toThrow(message);
  expect(await server.db.$count(products)).toBe(0);
});

test.each([false, true])('a spreadsheet outranks open data (open data first: %s)', async (openFirst) => {
  const files = [
    `ean;nom;marque\n${A};Le vrai nom;\n`,
    jsonLines({ code: A, product_name: 'Autre', brands: 'Ty' }),
  ];
  for (const file of openFirst ? files.toReversed() : files) await loadProducts(file);
  expect(await sheetOf(A)).toMatchObject({
    name: 'Le vrai nom',
    brand: 'Ty',
    credits: ['maker', 'openFoodFacts'],
  });
});

test('open data that was saved again as a spreadsheet keeps its credit and its rank', async () => {
  await loadProducts(
    `code;url;product_name;energy_100g\n${A};http://world-fr.openfoodfacts.org/produit/1;Vieux;418,4\n`,
  );
  await loadProducts(jsonLines({ code: A, product_name: 'Récent' }));
  expect(await sheetOf(A)).toMatchObject({
    name: 'Récent',
    nutrition: { values: { energyKcal: 100 } },
    credits: ['openFoodFacts'],
  });
});

test('a spreadsheet is dated by the import that last changed it', async () => {
  await server.addProduct(A, { name: 'Miel', credit: 'maker', updatedOn: '2020-01-01' });
  expect(await loadProducts(`ean;nom\n${A};Miel`)).toMatchObject({ unchanged: 1 });
  expect((await sheetOf(A)).dataUpdatedOn).toBe('2020-01-01');
  expect(await loadProducts(`ean;nom\n${A};Miel doux`)).toMatchObject({ updated: 1 });
  expect((await sheetOf(A)).dataUpdatedOn).not.toBe('2020-01-01');
});

test('a later import blanks no field and no photo', async () => {
  const folder = await folderOf({ '9521234000013.PNG': await picture().png().toBuffer() });
  await loadProducts(`ean;nom;type;format;boutique\n${A};Savon;Beauté;100 g; www.miel.example/boutique `, {
    photos: folder,
  });
  await loadProducts(`ean;nom;format;boutique\n${A};Savon doux;;ma boutique`, { photos: await folderOf() });
  expect(await sheetOf(A)).toMatchObject({
    name: 'Savon doux',
    kind: 'beauty',
    format: '100 g',
    storeUrl: 'https://www.miel.example/boutique',
    photoUrl: expect.stringMatching(/\.jpg$/),
  });
});

test('photos are matched by barcode, and each one that is not used is named', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  const folder = await folderOf({
    '9521234000013.jpg': jpeg,
    '9521234000013.webp': await picture('red').webp().toBuffer(),
    '9521234000020.heic': 'not for sharp',
    '9521234000037.jpg': jpeg,
    'logo.jpg': jpeg,
    '.DS_Store': '',
    old: null,
  });
  const load = async () => (await loadProducts(`ean;nom\n${A};Sablés\n${B};Miel`, { photos: folder })).photos;
  const report = await load();
  expect(report.stored).toBe(1);
  expect(byCause(report.skipped)).toEqual({
    'another file has the same barcode': ['9521234000013.webp'],
    'it is not a JPEG, PNG or WebP picture': ['9521234000020.heic'],
    'no product has this barcode': ['9521234000037.jpg'],
    'its name is not a barcode': ['logo.jpg'],
  });
  expect(await load()).toMatchObject({ stored: 0, unchanged: 1 });
});

test('a missing photo folder stops the import before it starts', async () => {
  await expect(loadProducts(CLEAN, { photos: 'no-such-folder' })).rejects.toThrow('photo folder');
  expect(await server.db.$count(products)).toBe(0);
});

test('an import takes nothing from a pending submission', async () => {
  const shopper = await server.newShopper();
  const photo = (await picture().jpeg().toBuffer()).toString('base64');
  await shopper.call(api.submitProduct, { body: { barcode: A, name: 'Faux', maker: 'Faussaire', photo } });
  expect(await loadProducts(jsonLines({ code: A, product_name: 'Vrai' }))).toMatchObject({ added: 1 });
  await shopper.call(api.deleteMe);
  expect(await sheetOf(A)).toMatchObject({
    name: 'Vrai',
    makerName: '',
    status: 'verified',
    source: 'provider',
    photoUrl: null,
    credits: ['openFoodFacts'],
  });
  expect(await server.db.$count(photos)).toBe(0);
});

test('any malformed file gives a report or a message, and sheets that open', async () => {
  const { loadMakers } = operatorOf(server);
  const text = fc.string({
    unit: fc.constantFrom(
      ...';,\t"\r\n\\_&<{}:. e9',
      '&#0;',
      '&#xd800;',
      '\ud83c',
      'é',
      'lait',
      'en:',
      '@a.example',
    ),
    maxLength: 40,
  });
  const record = fc.dictionary(
    fc.constantFrom(
      'product_name',
      'brands',
      'nutrition',
      'nutriments',
      'labels_tags',
      'last_modified_t',
      'quantity',
    ),
    fc.oneof(text, fc.jsonValue({ maxDepth: 2 })),
  );
  const refusedClearly = (error) => expect(error).toBeInstanceOf(OperatorError);
  await fc.assert(
    fc.asyncProperty(fc.array(text, { minLength: 10 }), record, async (rows, fields) => {
      await loadProducts(
        `ean;nom;fabricant;allergens;sel\n${rows.map((row) => `${A};${row}\n`).join('')}`,
      ).catch(refusedClearly);
      await loadProducts(`code\tproduct_name\tlabels\n${rows.map((row) => `${A}\t${row}\n`).join('')}`);
      await loadProducts(jsonLines({ code: A, product_name: 'Miel', ...fields }));
      await loadMakers(`nom;emails;brands;prefixes;boutique\n${rows.join('\n')}`).catch(refusedClearly);
      expect([200, 404]).toContain((await server.call(api.getSheet, { params: { barcode: A } })).status);
    }),
    { seed: 1, numRuns: 25 },
  );
});
