import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { byCause, fileOf, jsonLines, operatorOf } from '../../test/catalogue';
import { numberedBarcode, times } from '../../test/fixtures';
import { A, B, C, testServer } from '../../test/server';
import { makers } from '../makers/tables';
import { products } from '../products/tables';
import { FileTooLarge } from './files/fileTooLarge';
import { readSpreadsheet } from './files/spreadsheet';

const server = testServer();
const { loadProducts, loadMakers, sheetOf } = operatorOf(server);
const sheetsOf = (...barcodes) => Promise.all(barcodes.map(sheetOf));
const workbook = (sheets) =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

test("Shopify's variants inherit from their product, and get its page once the maker has a store", async () => {
  const report = await loadProducts(
    [
      'Handle,Title,Vendor,Type,Option1 Value,Option2 Value,Variant Barcode,Ingredients (product.metafields.custom.list)',
      `sirop,,,,1 l,Cassis,${B},`,
      `sirop,Sirop,Ty,Boisson chaude,50 cl,Menthe,'${A},sucre`,
      'sirop,,,,,,,',
      'carte,Carte cadeau,Ty,,Default Title,,,',
    ].join('\n'),
  );
  expect([byCause(report.skipped), report.leftOut]).toEqual([{ 'no barcode': [5] }, []]);
  expect(await sheetsOf(A, B)).toMatchObject([
    { name: 'Sirop, Menthe', format: '50 cl', storeUrl: null },
    { name: 'Sirop, Cassis', format: '1 l', brand: 'Ty', ingredients: 'sucre' },
  ]);
  await loadMakers('name;brands;store_url\nKerlan;Ty;kerlan.example/collections/tout?x=1');
  expect((await sheetOf(B)).storeUrl).toBe('https://kerlan.example/products/sirop');
});

test("WooCommerce's variations find their parent by SKU or by id", async () => {
  const report = await loadProducts(
    [
      'ID,Type,SKU,"GTIN, UPC, EAN, or ISBN",Name,Parent,Brands,Attribute 1 value(s)',
      '7,variable,THE,,Thé,,Ty,"50 g, 100 g"',
      `8,variation,,${A},Thé - 50 g,THE,,50 g`,
      `9,variation,,${B},Thé - 100 g,id:7,,100 g`,
      `10,simple,,${C},Miel,,,Bretagne`,
    ].join('\n'),
  );
  expect(report).toMatchObject({ added: 3, skipped: [], leftOut: [] });
  expect(await sheetsOf(A, B, C)).toMatchObject([
    { name: 'Thé', brand: 'Ty', format: '50 g' },
    { name: 'Thé', brand: 'Ty', format: '100 g' },
    { name: 'Miel', brand: '', format: '' },
  ]);
});

test.each([
  ['PrestaShop', `Name *;EAN13;UPC;Quantity;URL rewritten\nSel;;${A};140;sel`, ''],
  [
    "the producers' template",
    `,Code-barres,Langue principale,Nom du produit,Quantité,Poids net,Producteur\nDescription,"${'Aide\n'.repeat(300)}"\nExemple :,${B},fr,Modèle\n,${A},fr,Sel,,1 kg,Récolté par Ty`,
    '1 kg',
  ],
])('%s gives its one product, and enrols nobody', async (_, content, format) => {
  expect(await loadProducts(content)).toMatchObject({ added: 1, skipped: [], leftOut: [] });
  expect(await sheetOf(A)).toMatchObject({ name: 'Sel', format, maker: null });
});

test('any cells come back from a CSV file as they were written', async () => {
  const cell = fc.string({ unit: fc.constantFrom(...'a";,\n') });
  const headings = { left: ['left'], right: ['right'] };
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(cell, cell)), async (rows) => {
      const lines = rows.map((row) => row.map((text) => `"${text.replaceAll('"', '""')}"`).join(';'));
      const file = await fileOf(['left;right', ...lines].join('\r\n'));
      const read = [];
      for await (const { cells } of readSpreadsheet(file, { headings, required: ['left'], onHeader() {} }))
        read.push([cells.left ?? '', cells.right ?? '']);
      expect(read).toEqual(rows.map((row) => row.map((text) => text.trim())).filter((row) => row.join('')));
    }),
    { seed: 1, numRuns: 100 },
  );
});

test("a workbook's first sheet with a header is read, and the others are named", async () => {
  const Gamme = [['Tarif'], [], ['EAN', 'Nom', 'Sel pour 100 ml'], [Number(A), 'Sauce', 2.9], [17, 'Eau']];
  const report = await loadProducts(await workbook({ Notice: [['À lire']], Gamme }));
  expect(report).toMatchObject({ added: 1, skipped: [{ places: [5] }], unusedSheets: ['Notice'] });
  expect((await sheetOf(A)).nutrition).toMatchObject({ per: '100ml', values: { salt: 2.9 } });
});

test('a workbook that is cut short is refused', async () => {
  const cut = (await workbook({ Gamme: [['ean', 'nom']] })).subarray(0, -50);
  await expect(loadProducts(cut)).rejects.toThrow('damaged');
});

const ROWS = times(200, (index) => [numberedBarcode(index), `${index}`.padEnd(1000, 'a')]);
const CSV = ['ean,nom', ...ROWS].join('\n');

test.each([
  ['too many rows', () => CSV, { rows: 199, bytes: 1e6 }],
  ['a gzip file that unpacks too far', () => gzipSync(CSV), { rows: 200, bytes: 1e5 }],
  ['a workbook that unpacks too far', () => workbook({ Gamme: ROWS }), { rows: 200, bytes: 1e5 }],
  [
    'a small workbook with cells in far corners',
    () => workbook({ Gamme: [[...times(16_000, () => null), 'x'], ...times(20_000, () => []), ['x']] }),
    undefined,
  ],
])('%s is refused', async (_, content, limits) => {
  await expect(loadProducts(await content(), { limits })).rejects.toThrow(FileTooLarge);
  expect(await server.db.$count(products)).toBe(0);
});

test("a maker's upload changes only what is theirs, outranks later files, and holds the rest", async () => {
  const [branded, others, unknown] = times(3, numberedBarcode);
  await loadMakers('name;brands;prefixes\nKerlan;Ty;9521234\nAutre;Mor;');
  await loadProducts(`ean;nom;marque\n${branded};Thé;Ty\n${others};Sel;Mor`);
  const { id: makerId } = (await sheetOf(branded)).maker;
  const asMaker = { makerId, author: 'anne@kerlan.example', at: server.now };
  const upload = [
    'ean;nom;marque;fabricant',
    ...[A, branded, others, unknown].map((code) => `${code};Neuf;Mor;Tiers`),
  ].join('\n');

  const preview = await loadProducts(upload, { asMaker, dryRun: true });
  expect(preview).toMatchObject({ added: 1, updated: 1, held: [{ barcode: others }, { barcode: unknown }] });
  expect(await Promise.all([1, 2].map(() => loadProducts(upload, { asMaker })))).toEqual(
    expect.arrayContaining([preview, expect.objectContaining({ unchanged: 2 })]),
  );
  await loadProducts(`ean;nom\n${branded};Vieux`);
  const theirs = { name: 'Neuf', makerId };
  expect(await sheetsOf(A, branded, others, unknown)).toMatchObject([
    theirs,
    theirs,
    { name: 'Sel' },
    { error: 'product_unknown' },
  ]);
  expect(await server.db.$count(makers)).toBe(2);
  await expect(loadProducts(jsonLines({ code: A }), { asMaker })).rejects.toThrow('cannot be credited');
});
