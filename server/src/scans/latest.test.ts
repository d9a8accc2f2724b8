import { api } from '@scanner/domain';
import { beforeEach, expect, test } from 'vitest';

import { numberedBarcode, scanOf, times } from '../../test/fixtures';
import { approveAll } from '../../test/review';
import { A, B, C, testServer } from '../../test/server';
import { DAY_MS, MINUTE_MS } from '../time';

const server = testServer();
let shopper;
beforeEach(async () => void (shopper = await server.newShopper()));

async function scan(barcode, minutesAgo, { country, by = shopper } = {}) {
  const body = scanOf(barcode, server.now.getTime() - minutesAgo * MINUTE_MS, country);
  await by.call(api.addScan, { body });
  return body;
}

const latest = async () => (await server.call(api.getLatest)).body.items.map((product) => product.barcode);

test('each product appears once, by its last scan in France, for 7 days', async () => {
  for (const barcode of [A, B, C]) await server.addProduct(barcode);
  await scan(A, 1);
  await scan(B, 5);
  await scan(A, 10);
  await scan(C, 0, { country: 'ZZ' });
  expect(await latest()).toEqual([A, B]);
  server.advance(7 * DAY_MS - 2 * MINUTE_MS);
  expect(await latest()).toEqual([A]);
});

test('it says nothing of times or counts', async () => {
  await server.addProduct(A);
  await scan(A, 1);
  const [product] = (await server.call(api.getLatest)).body.items;
  expect(Object.keys(product).filter((field) => /At$|Count$/.test(field))).toEqual([]);
});

test('it holds 50, which pending and unknown codes cannot crowd out', async () => {
  const barcodes = times(115, numberedBarcode);
  for (const [index, barcode] of barcodes.entries()) {
    if (index >= 60) await server.addProduct(barcode);
    else if (index >= 30) await shopper.call(api.submitProduct, { body: { barcode, name: 'Miel' } });
    if (index % 5 === 0) shopper = await server.newShopper();
    await scan(barcode, index);
  }
  expect(await latest()).toEqual(barcodes.slice(60, 110));
});

test('a product approved or imported after its scan appears', async () => {
  await shopper.call(api.submitProduct, { body: { barcode: A, name: 'Miel' } });
  await scan(A, 1);
  await scan(B, 2);
  expect(await latest()).toEqual([]);
  await approveAll(server);
  await server.addProduct(B);
  expect(await latest()).toEqual([A, B]);
});

test('one shopper fills at most five places, with their newest known products', async () => {
  const barcodes = times(9, numberedBarcode);
  for (const barcode of barcodes.slice(0, 8)) await server.addProduct(barcode);
  await scan(barcodes[1], 60, { by: await server.newShopper() });
  for (const [index, barcode] of barcodes.entries()) await scan(barcode, 30 - index);
  await scan(barcodes[0], 40);
  expect(await latest()).toEqual([7, 6, 5, 4, 3, 1].map((index) => barcodes[index]));
});

test('restored history does not feed it', async () => {
  await server.addProduct(A);
  await shopper.call(api.restoreScans, { body: { items: [scanOf(A, server.now)], scanCount: 1 } });
  expect(await latest()).toEqual([]);
  await shopper.call(api.deleteScan, { params: await scan(A, 5) });
  expect(await latest()).toEqual([]);
});

test("a deleted scan stops counting, and others' scans still do", async () => {
  for (const barcode of [A, B, C]) await server.addProduct(barcode);
  const other = await server.newShopper();
  await scan(A, 9, { by: other });
  await scan(B, 5, { by: other });
  await scan(C, 2);
  const last = await scan(A, 1);
  expect(await latest()).toEqual([A, C, B]);
  await shopper.call(api.deleteScan, { params: last });
  expect(await latest()).toEqual([C, B, A]);
  await shopper.call(api.deleteMe);
  expect(await latest()).toEqual([B, A]);
});
