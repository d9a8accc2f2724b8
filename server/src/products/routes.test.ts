import { gunzipSync } from 'node:zlib';

import { api } from '@scanner/domain';
import { expect, test } from 'vitest';

import { numberedBarcode, times } from '../../test/fixtures';
import { A, B, testServer } from '../../test/server';

const server = testServer();

test('any spelling of a code opens the same sheet', async () => {
  await server.addProduct('00012345006784', { name: 'Cookies', nutriScore: 'D', salt: 0 });
  const shopper = await server.newShopper();
  for (const barcode of ['012345006784', '0012345006784', '00012345006784']) {
    expect((await shopper.call(api.getSheet, { params: { barcode } })).body).toMatchObject({
      barcode: '00012345006784',
      name: 'Cookies',
      nutriScore: 'D',
      nutrition: { per: '100g', values: { salt: 0 } },
      scoreAvg: null,
      voteCount: 0,
      recalls: [],
    });
  }
});

test('an unknown code is a 404 that still speaks of recalls', async () => {
  expect(await server.call(api.getSheet, { params: { barcode: A } })).toMatchObject({
    status: 404,
    body: { error: 'product_unknown', recalls: [], recallsCheckedAt: null },
  });
});

test('a wrong check digit is a 400 that names the cause', async () => {
  expect(await server.call(api.getSheet, { params: { barcode: '9521234000014' } })).toMatchObject({
    status: 400,
    body: { error: 'barcode_invalid', message: expect.stringContaining('check digit') },
  });
});

test('a token that the server does not know is a 401', async () => {
  await server.addProduct(A);
  expect((await server.call(api.getSheet, { params: { barcode: A }, token: 'lost' })).status).toBe(401);
});

test('a lookup answers for known and unknown codes alike', async () => {
  await server.addProduct(A);
  const { body } = await server.call(api.lookUpSheets, { body: { barcodes: [A, B] } });
  expect(body.items).toMatchObject([
    { barcode: A, product: { name: 'Sablés' } },
    { barcode: B, product: null },
  ]);
});

test('OpenAPI describes the sheet', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  expect(Object.keys(paths['/products/{barcode}'].get.responses)).toEqual(['200', '404', '4XX']);
});

test('requests that arrive together each get their own sheet and token check, and never a stale one', async () => {
  const { token } = await server.newShopper();
  const barcodes = times(150, numberedBarcode);
  const ask = (barcode, index) =>
    server.call(api.getSheet, { params: { barcode }, token: [token, 'forgotten', undefined][index % 3] });
  const statuses = (await Promise.all(barcodes.map(ask))).map(({ status }) => status);
  expect(statuses).toEqual(times(150, (index) => (index % 3 === 1 ? 401 : 404)));

  for (const barcode of barcodes) await server.addProduct(barcode, { name: barcode });
  const names = (await Promise.all(barcodes.map(ask))).map(({ body }) => body.name);
  expect(names).toEqual(barcodes.map((barcode, index) => (index % 3 === 1 ? undefined : barcode)));
});

test('a large reply is compressed for a client that accepts it', async () => {
  const payload = { barcodes: times(100, numberedBarcode) };
  const ask = (headers) =>
    server.app.inject({ method: 'POST', url: api.lookUpSheets.path, payload, headers });
  const [plain, compressed] = [await ask({}), await ask({ 'accept-encoding': 'gzip' })];
  expect(compressed.headers['content-encoding']).toBe('gzip');
  expect(gunzipSync(compressed.rawPayload).toString()).toBe(plain.body);
});
