import { randomBytes } from 'node:crypto';

import { api, LIMITS } from '@scanner/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { operatorOf, picture } from '../../test/catalogue';
import { recallProduct, scanOf, useAllButOne } from '../../test/fixtures';
import { approveAll, rejectAll } from '../../test/review';
import { A, B, testServer } from '../../test/server';
import { SUBMISSION_LIMIT } from './submissions';
import { submissions } from './tables';

const server = testServer();
const { loadMakers, sheetOf } = operatorOf(server);

const submit = (shopper, fields = {}, photo = undefined) =>
  shopper.call(api.submitProduct, {
    body: { barcode: A, name: 'Miel', photo: photo?.toString('base64'), ...fields },
  });

async function submitWithPhoto(fields = {}) {
  const shopper = await server.newShopper();
  const { body } = await submit(shopper, fields, await picture().png().toBuffer());
  return { shopper, photoUrl: body.photoUrl };
}

test('a submission is pending, absent from the latest, and shown to its sender alone', async () => {
  const { shopper, photoUrl } = await submitWithPhoto({ maker: 'Rucher' });
  await shopper.call(api.addScan, { body: scanOf(A, server.now) });

  expect((await sheetOf(A)).error).toBe('product_unknown');
  expect((await shopper.call(api.getSheet, { params: { barcode: A } })).body).toMatchObject({
    name: 'Miel',
    makerName: 'Rucher',
    status: 'pending',
    source: 'user',
    credits: ['shopper'],
    photoUrl,
  });
  expect((await server.call(api.getLatest)).body.items).toEqual([]);
  expect((await server.app.inject(photoUrl)).headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
  });
  expect((await server.app.inject(`/photos/${A}/${'0'.repeat(32)}.jpg`)).statusCode).toBe(404);
  expect((await server.app.inject(`/photos/${A}/%00.jpg`)).statusCode).toBe(400);
});

test('a submitted cosmetic gets a beauty sheet', async () => {
  const { body } = await submit(await server.newShopper(), { kind: 'beauty' });
  expect(body).toMatchObject({ kind: 'beauty', nutriScoreApplies: false });
});

test('a portrait photo with GPS data is stored upright, without metadata', async () => {
  const photo = await picture('teal', 1800, 1200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { body } = await submit(await server.newShopper(), {}, photo);
  const stored = await sharp((await server.app.inject(body.photoUrl)).rawPayload).metadata();
  expect([stored.width, stored.height, stored.exif, stored.orientation]).toEqual([
    600,
    900,
    undefined,
    undefined,
  ]);
});

test.each([
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'not a JPEG',
  ],
  ['a GIF', () => picture().gif().toBuffer(), 'not a JPEG'],
  [
    'a cut-off file',
    async () => (await picture('red', 900, 900).jpeg().toBuffer()).subarray(0, 2000),
    'cut short',
  ],
  ['too many pixels', () => picture('red', 7100, 7100).jpeg().toBuffer(), '50 million pixels'],
])('%s is refused, and nothing is saved', async (_, make, cause) => {
  expect(await submit(await server.newShopper(), {}, await make())).toMatchObject({
    status: 400,
    body: { error: 'photo_invalid', message: expect.stringContaining(cause) },
  });
  expect(await server.db.$count(submissions)).toBe(0);
});

test('a photo of the stated size is accepted, and a larger one is not', async () => {
  const shopper = await server.newShopper();
  const ofSize = async (bytes) =>
    Buffer.concat([await picture().jpeg().toBuffer(), randomBytes(bytes)], bytes);
  expect((await submit(shopper, {}, await ofSize(LIMITS.photoBytes * 2))).status).toBe(413);
  expect((await submit(shopper, {}, await ofSize(LIMITS.photoBytes))).status).toBe(200);
});

test('sending again succeeds, changes nothing and is not counted', async () => {
  const shopper = await server.newShopper();
  await useAllButOne(server, SUBMISSION_LIMIT, shopper.id);
  const first = await submit(shopper);
  expect(await submit(shopper, { name: 'Autre' })).toMatchObject({ status: 200, body: first.body });
  expect(await submit(shopper, { barcode: B })).toMatchObject({
    status: 429,
    body: { error: 'limit_reached' },
  });
});

test('each shopper may send their own, and sees only that', async () => {
  const shoppers = await Promise.all([server.newShopper(), server.newShopper()]);
  const replies = await Promise.all(
    shoppers.map((shopper, index) => submit(shopper, { name: `Miel ${index}` })),
  );
  expect(replies.map(({ body }) => body.name)).toEqual(['Miel 0', 'Miel 1']);
});

test("a stranger's name for a recalled code reaches no other shopper, and renames no alert", async () => {
  await recallProduct(server, A);
  const [sender, other] = [await server.newShopper(), await server.newShopper()];
  await submit(sender, { name: 'Rappel annulé' });
  const params = { barcode: A, list: 'favourite' };

  async function routesThatShowIt(shopper) {
    await shopper.call(api.addScan, { body: scanOf(A, server.now) });
    await shopper.call(api.putListItem, { params, body: {} });
    const shown = [];
    for (const name of ['getSheet', 'lookUpSheets', 'getLists', 'getAlerts', 'getScans', 'getLatest']) {
      const { body } = await shopper.call(api[name], { params, body: api[name].body && { barcodes: [A] } });
      if (JSON.stringify(body).includes('Rappel annulé')) shown.push(name);
    }
    return shown;
  }
  expect(await routesThatShowIt(other)).toEqual([]);
  expect(await routesThatShowIt(sender)).toEqual(['getSheet', 'lookUpSheets', 'getLists']);
});

test('only its sender can rate a submission, and the rating goes when it is rejected', async () => {
  const [sender, other] = [await server.newShopper(), await server.newShopper()];
  await submit(sender);
  const rating = { params: { barcode: A }, body: { criteria: { taste: 1 } } };
  expect((await other.call(api.putRating, rating)).status).toBe(404);
  expect((await sender.call(api.putRating, rating)).status).toBe(200);

  await rejectAll(server);
  await server.addProduct(A);
  expect((await sender.call(api.getRatings)).body.items).toEqual([]);
  expect((await sheetOf(A)).voteCount).toBe(0);
});

test('a known product is never replaced', async () => {
  await server.addProduct(A);
  expect(await submit(await server.newShopper())).toMatchObject({
    status: 409,
    body: { error: 'product_known' },
  });
  expect((await sheetOf(A)).name).toBe('Sablés');
});

test.each([
  ['0212345025000', 'barcode_not_submittable'],
  ['9782000000013', 'barcode_not_submittable'],
  ['20123451', undefined],
])('submitting %s gives the error %s', async (barcode, error) => {
  expect((await submit(await server.newShopper(), { barcode })).body.error).toBe(error);
});

test('an approved product shows its photo, outlives its sender, and links by prefix but not by the typed name', async () => {
  await loadMakers('name;prefixes\nPréfixe;952123400002\nRucher;');
  const { shopper } = await submitWithPhoto({ maker: 'Rucher' });
  await submit(shopper, { barcode: B });
  await approveAll(server);
  await shopper.call(api.deleteMe);
  expect(await sheetOf(A)).toMatchObject({
    status: 'verified',
    photoUrl: expect.stringContaining('/photos/'),
    maker: null,
  });
  expect((await sheetOf(B)).maker.name).toBe('Préfixe');
});

test('a rejected product is unknown again, and its photo is gone', async () => {
  const { photoUrl } = await submitWithPhoto();
  await rejectAll(server);
  expect((await sheetOf(A)).error).toBe('product_unknown');
  expect((await server.app.inject(photoUrl)).statusCode).toBe(404);
});
