import { api } from '@scanner/domain';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { jsonLines, operatorOf } from '../../test/catalogue';
import { enrol, mailedCode, numberedBarcode, signIn, times } from '../../test/fixtures';
import { aPhoto, apply, OPERATOR_EMAILS, signInOperator } from '../../test/review';
import { A, B, testServer } from '../../test/server';

const server = testServer({ OPERATOR_EMAILS });
const { loadProducts, loadMakers, sheetOf } = operatorOf(server);
const ANNE = 'anne@rucher.example';
const params = { barcode: A };

let operator;
beforeEach(async () => void (operator = await signInOperator(server)));

const report = (shopper, text, id = crypto.randomUUID()) =>
  shopper.call(api.reportMistake, { params, body: { id, text } });
const addPhoto = async (shopper) =>
  shopper.call(api.submitPhoto, { params, body: { photo: await aPhoto() } });

test('only a listed address is mailed a code, and taking it off the list ends its session', async () => {
  expect((await server.call(api.operatorLogin, { body: { email: ANNE } })).status).toBe(204);
  expect((await operator.call(api.getReviewItems)).status).toBe(200);
  expect(server.mails).toEqual([]);

  server.deps.settings.OPERATOR_EMAILS = [];
  onTestFinished(() => void (server.deps.settings.OPERATOR_EMAILS = [OPERATOR_EMAILS]));
  expect((await operator.call(api.getReviewItems)).status).toBe(401);
});

test('the queue is paged, oldest first, and an item is decided once', async () => {
  const shopper = await server.newShopper();
  const barcodes = times(53, numberedBarcode);
  for (const barcode of barcodes) {
    server.advance(1);
    await shopper.call(api.submitProduct, { body: { barcode, name: 'miel' } });
  }
  const first = (await operator.call(api.getReviewItems)).body;
  const second = (await operator.call(api.getReviewItems, { query: { cursor: first.next } })).body;
  expect([...first.items, ...second.items].map(({ barcode }) => barcode)).toEqual(barcodes);

  const [item] = first.items;
  expect((await operator.approve(item, { product: { name: 'Miel de fleurs' } })).status).toBe(204);
  expect((await operator.reject(item)).body.error).toBe('submission_unknown');
  expect((await sheetOf(item.barcode)).name).toBe('Miel de fleurs');
});

test('a submission is shown beside the product that arrived meanwhile, and approving it replaces nothing', async () => {
  await (await server.newShopper()).call(api.submitProduct, { body: { barcode: A, name: 'Faux' } });
  await loadProducts(jsonLines({ code: A, product_name: 'Vrai' }));
  const item = await operator.first();
  expect(item).toMatchObject({ fields: { name: 'Faux' }, catalogued: { name: 'Vrai' } });
  await operator.approve(item);
  expect((await sheetOf(A)).name).toBe('Vrai');
});

test('a product can be approved without its photo', async () => {
  await (
    await server.newShopper()
  ).call(api.submitProduct, { body: { barcode: A, name: 'Miel', photo: await aPhoto() } });
  await operator.approve(await operator.first(), { product: { photo: 'none' } });
  expect(await sheetOf(A)).toMatchObject({ name: 'Miel', photoUrl: null });
});

describe('an application', () => {
  test('needs the code that was mailed for it', async () => {
    await enrol(server, 'Autre', ANNE);
    const code = await mailedCode(server, ANNE);
    expect((await apply(server, ANNE, { code })).body.error).toBe('code_invalid');
    expect(await operator.waiting()).toEqual([]);
  });

  test('grants nothing until approved, then links the products and mails the applicant', async () => {
    await loadProducts(
      jsonLines({ code: A, product_name: 'Miel', brands: 'Ruche Dorée' }, { code: B, product_name: 'Cire' }),
    );
    await apply(server, ANNE, { name: 'Ruchr' });
    await apply(server, ANNE, { storeUrl: 'miel.example', brands: ['ruche doree'], prefixes: ['9521234'] });
    await server.call(api.makerLogin, { body: { email: ANNE } });
    expect([(await sheetOf(A)).storeUrl, server.mails, (await operator.waiting()).length]).toEqual([
      null,
      [],
      1,
    ]);

    const item = await operator.first();
    expect(item).toMatchObject({
      email: ANNE,
      sameName: null,
      rules: [
        { value: 'ruche doree', productCount: 1, heldBy: [] },
        { value: '9521234', productCount: 2, heldBy: [] },
      ],
    });
    await operator.approve(item, { application: { prefixes: [] } });
    expect(server.mails).toMatchObject([
      { to: ANNE, text: expect.stringMatching(/Rucher is enrolled.*https:\/\/scanner.example\/app\/maker/s) },
    ]);
    expect([(await sheetOf(A)).storeUrl, (await sheetOf(B)).storeUrl]).toEqual([
      'https://miel.example/',
      null,
    ]);
    expect((await (await signIn(server, ANNE)).call(api.getMaker)).body.productCount).toBe(1);
  });

  test.each([[{ brands: ['Kerlan'] }], [{ prefixes: ['9521234'] }]])(
    "for another maker's %j is shown as such, and cannot be approved",
    async (fields) => {
      await loadMakers('name;brands;prefixes\nKerlan;Kerlan;9521234');
      await apply(server, ANNE, fields);
      const item = await operator.first();
      expect(item.rules[0].heldBy).toEqual(['Kerlan']);
      expect((await operator.approve(item)).body.error).toBe('claim_conflict');
      await operator.reject(item);
      expect(server.mails).toMatchObject([{ to: ANNE, text: expect.stringContaining('declined') }]);
    },
  );

  test("under an enrolled maker's name says so, and never changes that maker's store", async () => {
    await loadMakers('name;store_url;emails\nRucher;vrai.example;chef@rucher.example');
    await apply(server, ANNE, { name: 'RUCHER', storeUrl: 'faux.example' });
    const item = await operator.first();
    expect(item.sameName).toMatchObject({ name: 'Rucher', emails: ['chef@rucher.example'] });
    await operator.approve(item);
    expect((await (await signIn(server, ANNE)).call(api.getMaker)).body.storeUrl).toBe(
      'https://vrai.example/',
    );
  });

  test('stays text in the mail, and cannot add a header', async () => {
    expect((await apply(server, ANNE, { name: 'Miel\r\nBcc: x@y.example' })).status).toBe(400);
    await apply(server, ANNE, { name: '<b>Miel</b>' });
    await operator.approve(await operator.first());
    expect(server.mails).toEqual([
      {
        to: ANNE,
        subject: 'Your request is approved · Product Scanner',
        text: expect.stringContaining('<b>Miel</b>'),
      },
    ]);
  });
});

describe("a shopper's photo or report", () => {
  let maker, shopper;
  const makerSees = async () => (await maker.call(api.getMakerReports)).body.items;

  beforeEach(async () => {
    await server.addProduct(A, { credit: 'sample' }, { makerId: await enrol(server, 'Rucher', ANNE) });
    [maker, shopper] = [await signIn(server, ANNE), await server.newShopper()];
  });

  test('a photo shows once approved, and a product that has one takes no other', async () => {
    await addPhoto(shopper);
    await addPhoto(shopper);
    expect([(await sheetOf(A)).photoUrl, (await operator.waiting()).length]).toEqual([null, 1]);
    await operator.approve(await operator.first());
    const { photoUrl, photoCredit } = await sheetOf(A);
    expect([(await server.app.inject(photoUrl)).statusCode, photoCredit]).toEqual([200, 'shopper']);
    expect((await addPhoto(shopper)).body.error).toBe('photo_exists');
  });

  test('a report reaches the maker and the operator once, without its sender', async () => {
    const id = crypto.randomUUID();
    await report(shopper, 'Il manque\nle lait\0', id);
    await report(shopper, 'Il manque\nle lait\0', id);
    expect(await makerSees()).toEqual([
      { barcode: A, productName: 'Sablés', text: 'Il manque\nle lait', day: '2027-01-06' },
    ]);
    expect(JSON.stringify(await operator.first())).not.toContain(shopper.id);
    await operator.reject(await operator.first());
    expect(await makerSees()).toEqual([]);
  });

  test('the operator corrects the sheet from a report, and no maker is credited with that', async () => {
    await report(shopper, 'Il manque le lait');
    const item = await operator.first();
    expect((await operator.approve(item, { report: { salt: 'beaucoup' } })).body.problems).toMatchObject([
      { field: 'salt' },
    ]);
    await operator.approve(item, { report: { allergens: 'milk' } });
    expect(await sheetOf(A)).toMatchObject({ allergens: ['milk'], credits: ['sample'] });
    expect([(await operator.waiting()).length, (await makerSees()).length]).toEqual([0, 1]);
  });

  test('"Delete my data" removes those that are unreviewed', async () => {
    await report(shopper, 'Approuvé');
    await operator.approve(await operator.first());
    await addPhoto(shopper);
    const { photoUrl } = await operator.first();
    await report(shopper, 'En attente');

    await shopper.call(api.deleteMe);
    expect(await operator.waiting()).toEqual([]);
    expect((await server.app.inject(photoUrl)).statusCode).toBe(404);
    expect(await makerSees()).toMatchObject([{ text: 'Approuvé' }]);
  });
});
