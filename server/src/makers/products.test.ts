import { gzipSync } from 'node:zlib';

import { api, LIMITS, printedBarcode, toBarcodeKey } from '@scanner/domain';
import { beforeEach, describe, expect, test } from 'vitest';

import { jsonLines, operatorOf } from '../../test/catalogue';
import { numberedBarcode, signIn, times } from '../../test/fixtures';
import { aPhoto, approveAll, OPERATOR_EMAILS, signInOperator } from '../../test/review';
import { A, B, testServer } from '../../test/server';
import { products } from '../products/tables';

const server = testServer({ OPERATOR_EMAILS });
const { loadMakers, loadProducts, sheetOf } = operatorOf(server);
const ANNE = 'anne@rucher.example';
const [FOREIGN, UNCLAIMED] = [numberedBarcode(1), numberedBarcode(2)];

let maker;
beforeEach(async () => {
  await loadMakers(
    `name;store_url;emails;brands;prefixes\nRucher;miel.example;${ANNE};;9521234\nKerlan;kerlan.example;;Kerlan;`,
  );
  await loadProducts(jsonLines({ code: FOREIGN, product_name: 'Galettes', brands: 'Kerlan' }));
  maker = await signIn(server, ANNE, 'en');
});

const edit = (barcode, cells, photo) =>
  maker.call(api.editMakerProduct, { params: { barcode }, body: { cells, photo } });
const open = async (barcode) => (await maker.call(api.getMakerProduct, { params: { barcode } })).body;
const upload = (content, confirm) =>
  maker.call(api.uploadMakerProducts, { body: { file: Buffer.from(content).toString('base64'), confirm } });

const EVERY_CELL = {
  ...{ name: 'Nougat', brand: 'Ruche', kind: 'food', packaging: 'Boîte', format: '200 g', serving: '20 g' },
  ...{
    ingredients: 'Miel, _amandes_',
    allergens: 'nuts',
    traces: 'none',
    additives: 'E322',
    labels: 'organic',
  },
  ...{ nutriScore: 'D', nova: '3', nutritionPer: '100g', energyKcal: '460', fat: '20', saturates: '2' },
  ...{
    carbohydrate: '60',
    sugars: '55',
    fibre: '3',
    protein: '9',
    salt: '< 0.1',
    storeUrl: 'https://miel.example/nougat',
  },
};

test('a product under the prefix is previewed, then added with every fact and its photo', async () => {
  const preview = await maker.call(api.previewMakerProduct, {
    params: { barcode: A },
    body: { cells: EVERY_CELL },
  });
  expect((await sheetOf(A)).error).toBe('product_unknown');

  expect((await edit(A, EVERY_CELL, await aPhoto())).body).toEqual({ outcome: 'saved' });
  expect((await open(A)).cells).toEqual(EVERY_CELL);
  expect(await sheetOf(A)).toMatchObject({
    ...preview.body,
    photoUrl: expect.any(String),
    thumbnailUrl: expect.any(String),
    photoCredit: 'maker',
  });
  expect(preview.body).toMatchObject({
    makerName: 'Rucher',
    allergens: ['nuts'],
    storeUrl: EVERY_CELL.storeUrl,
  });
  expect(
    (await maker.call(api.getMakerProducts, { query: { search: 'nougats ruche' } })).body.items,
  ).toHaveLength(1);
});

test('an edit outlasts imports and names its author, while untouched facts follow their source', async () => {
  await loadProducts(`barcode;name;allergens;packaging\n${A};Nougat;gluten;Sachet`);
  await edit(A, { allergens: 'milk, nuts', packaging: '' });
  await loadProducts(`barcode;name;allergens;packaging\n${A};Nougat tendre;gluten;Sachet`);
  expect(await sheetOf(A)).toMatchObject({
    name: 'Nougat tendre',
    allergens: ['milk', 'nuts'],
    packaging: '',
  });
  const rows = await server.db.select().from(products);
  expect(rows.find(({ barcode }) => barcode === A).consoleAuthors.allergens.author).toBe(ANNE);
});

test.each([
  [{ brand: 'Ruche' }, 'name'],
  [{ name: 'Miel', salt: '250' }, 'salt'],
  [{ name: 'Miel', storeUrl: 'javascript:alert(1)' }, 'storeUrl'],
])('%j is refused for its %s, and nothing is saved', async (cells, field) => {
  expect(await edit(A, cells)).toMatchObject({
    status: 400,
    body: { error: 'cells_invalid', problems: [{ field }] },
  });
  expect((await sheetOf(A)).error).toBe('product_unknown');
});

test("a weighed pack's label cannot be added", async () => {
  expect((await edit(toBarcodeKey('0212345025000'), { name: 'Miel' })).body.error).toBe(
    'barcode_not_submittable',
  );
});

test('a page set in the editor replaces one set on its own, and colleagues are told', async () => {
  await edit(A, { name: 'Miel' });
  await maker.call(api.putProductPage, { params: { barcode: A }, body: { pageUrl: 'miel.example/un' } });
  await edit(A, { storeUrl: 'miel.example/deux' });
  expect((await sheetOf(A)).storeUrl).toBe('https://miel.example/deux');
  expect(server.mails.at(-1).text).toContain(
    'Before: https://miel.example/un\nNow: https://miel.example/deux',
  );
});

describe("a barcode that is not the maker's", () => {
  test('changes nothing until the operator, who sees whose it is, approves', async () => {
    expect((await edit(FOREIGN, { name: 'À moi' }, await aPhoto())).body).toEqual({ outcome: 'inReview' });
    expect(await sheetOf(FOREIGN)).toMatchObject({ name: 'Galettes', makerName: 'Kerlan', photoUrl: null });
    expect((await maker.call(api.getMaker)).body.productsInReview).toBe(1);

    const operator = await signInOperator(server);
    const item = await operator.first();
    expect(item.rows).toMatchObject([
      { cells: { name: 'À moi' }, catalogued: { name: 'Galettes', makerName: 'Kerlan' } },
    ]);
    await operator.approve(item);
    expect(await sheetOf(FOREIGN)).toMatchObject({
      name: 'À moi',
      makerName: 'Rucher',
      photoCredit: 'maker',
    });
    expect(server.mails).toMatchObject([{ to: ANNE, text: expect.stringContaining('have been reviewed') }]);
  });

  test("no longer leads to its former maker's page once it has changed hands", async () => {
    await loadProducts(`barcode;name;store_url\n${FOREIGN};Galettes;kerlan.example/galettes`);
    await edit(FOREIGN, { format: '100 g' });
    await approveAll(server);
    expect((await sheetOf(FOREIGN)).storeUrl).toBe('https://miel.example/');
  });

  test('can be edited again while it waits, but not after the operator has looked and before they approve', async () => {
    await edit(UNCLAIMED, { name: 'Cire' });
    const operator = await signInOperator(server);
    const seen = await operator.first();
    await edit(UNCLAIMED, { format: '50 g' });
    expect(await open(UNCLAIMED)).toMatchObject({
      needsReview: true,
      cells: { name: 'Cire', format: '50 g' },
    });
    expect((await operator.approve(seen)).status).toBe(404);
    expect(await operator.waiting()).toHaveLength(1);
  });

  test('includes one under its prefix that belongs to another maker', async () => {
    await loadProducts(`barcode;name;maker\n${A};Palets;Kerlan`);
    expect((await edit(A, { name: 'À moi' })).body.outcome).toBe('inReview');
    expect((await upload(`barcode;name\n${A};À moi`, true)).body).toMatchObject({ updated: 0, forReview: 1 });
    expect((await sheetOf(A)).name).toBe('Palets');
  });
});

describe('an upload', () => {
  const shopify = (...rows) =>
    [
      'Handle,Title,Vendor,Variant Barcode',
      ...rows.map(([handle, title, barcode]) => `${handle},${title},Kerlan,${printedBarcode(barcode)}`),
    ].join('\n');

  test('is reported first, and once confirmed gives each product its page in the store', async () => {
    const file = `${shopify(['miel', 'Miel', A], ['cire', 'Cire', B])}\nbon,Bon,Kerlan,123`;
    const report = (await upload(file)).body;
    expect(report).toMatchObject({ added: 2, forReview: 0, skipped: [{ places: [4] }] });
    expect([(await sheetOf(A)).error, server.mails]).toEqual(['product_unknown', []]);

    expect((await upload(file, true)).body).toEqual(report);
    expect(await sheetOf(A)).toMatchObject({
      makerName: 'Rucher',
      storeUrl: 'https://miel.example/products/miel',
    });
    expect(server.mails).toMatchObject([{ text: expect.stringContaining('changed: 2') }]);

    await edit(A, { storeUrl: '' });
    expect((await sheetOf(A)).storeUrl).toBe('https://miel.example/');
  });

  test("sends others' barcodes to review as one item, of which the operator can leave some out", async () => {
    const file = shopify(['galettes', 'À moi', FOREIGN], ['cire', 'Cire', UNCLAIMED]);
    await upload(file, true);
    expect((await upload(file, true)).body).toMatchObject({ added: 0, updated: 0, forReview: 2 });
    const operator = await signInOperator(server);
    expect(await operator.waiting()).toHaveLength(1);

    await operator.approve(await operator.first(), { claim: { leaveOut: [FOREIGN] } });
    expect(await sheetOf(FOREIGN)).toMatchObject({ name: 'Galettes', makerName: 'Kerlan' });
    expect(await sheetOf(UNCLAIMED)).toMatchObject({
      name: 'Cire',
      storeUrl: 'https://miel.example/products/cire',
    });
  });

  test('names the typed edits that it would replace', async () => {
    await upload(`barcode;name;allergens\n${A};Nougat;gluten`, true);
    await edit(A, { allergens: 'gluten, milk', format: '100 g' });
    expect((await upload(`barcode;name;allergens\n${A};Nougat tendre;gluten`)).body.replacedEdits).toEqual([
      { cause: 'allergens', count: 1, places: [2] },
    ]);
  });

  test("cannot take a barcode by naming the maker's own brand or name", async () => {
    await loadMakers('name;brands\nRucher;Ruche');
    const file = `barcode;name;brand;maker\n${FOREIGN};À moi;Ruche;Rucher\n${UNCLAIMED};À moi;Ruche;Rucher`;
    expect((await upload(file, true)).body).toMatchObject({ added: 0, updated: 0, forReview: 2 });
  });

  const rows = (count, barcodeOf) =>
    `barcode;name\n${A};Miel\n${times(count, (index) => `${barcodeOf(index)};Miel\n`).join('')}`;
  test.each([
    ['of no known layout', () => 'un;deux\n1;2', 400, 'file_invalid'],
    ['that is empty', () => '', 400, 'file_invalid'],
    ['past the size limit', () => Buffer.alloc(LIMITS.uploadBytes * 1.5), 413, 'body_too_large'],
    ['past the row limit', () => rows(LIMITS.uploadRows, () => B), 413, 'file_too_large'],
    ['that unpacks past the limit', () => gzipSync(rows(5000, () => B.padEnd(8000))), 413, 'file_too_large'],
    [
      'with too many rows for review',
      () => rows(LIMITS.claimRows + 1, numberedBarcode),
      413,
      'claim_too_large',
    ],
  ])('%s is refused, and changes nothing', async (_, content, status, error) => {
    const reply = await upload(content(), true);
    expect(reply).toMatchObject({ status, body: { error } });
    expect(reply.body.message).not.toContain('scanner-upload');
    expect(await server.db.$count(products)).toBe(1);
  });
});
