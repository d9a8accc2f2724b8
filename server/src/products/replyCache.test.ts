import { gunzipSync } from 'node:zlib';

import { api } from '@scanner/domain';
import { expect, test, vi } from 'vitest';

import { feedRecord, importRecords } from '../../test/feed';
import { A, testServer } from '../../test/server';
import { DAY_MS } from '../time';
import * as present from './present';
import { products } from './tables';

const server = testServer();
const ask = (token) => server.call(api.getSheet, { params: { barcode: A }, token });

/** The reply to a third request, which is the first that can come from the cache. */
async function askThrice(token) {
  await ask(token);
  await ask(token);
  return (await ask(token)).body;
}

test("a popular product's sheet is not made again, and its token is still checked", async () => {
  await server.addProduct(A, { ingredients: 'farine de blé' });
  const first = await ask();
  await ask();
  const presentProduct = vi.spyOn(present, 'presentProduct');
  const again = await ask();
  expect(presentProduct).not.toHaveBeenCalled();
  expect(again.body).toEqual(first.body);
  expect(again.headers).toMatchObject({
    'content-type': 'application/json; charset=utf-8',
    'cache-control': 'no-store',
  });
  expect((await ask('forgotten')).status).toBe(401);
});

test('the very next request shows an edit, a vote and a removal', async () => {
  await server.addProduct(A, { ingredients: 'farine de blé' });
  await askThrice();
  await server.db.update(products).set({ consoleFacts: { ingredients: 'noisettes' } });
  expect((await ask()).body.namedAllergens).toEqual(['nuts']);

  await askThrice();
  const shopper = await server.newShopper();
  await shopper.call(api.putRating, { params: { barcode: A }, body: { criteria: { taste: 4 } } });
  expect((await ask()).body.voteCount).toBe(1);

  await askThrice();
  await server.db.delete(products);
  expect((await ask()).status).toBe(404);
});

test('the very next request shows a recall, and its end', async () => {
  await server.addProduct(A);
  await askThrice();
  await importRecords(server, feedRecord('1', [A], { date_de_fin_de_la_procedure_de_rappel: '2027-01-06' }));
  expect((await ask()).body.recalls).toMatchObject([{ id: '1', active: true }]);

  await askThrice();
  server.advance(DAY_MS);
  expect((await ask()).body.recalls).toMatchObject([{ id: '1', active: false }]);
});

test('the very next request shows a notice that only names the product, and its end', async () => {
  await server.addProduct(A, { name: 'Sablés au beurre', brand: 'Maison Exemple' });
  await importRecords(server, feedRecord('1', [], { libelle: 'terrine de canard' }));
  await askThrice();
  await importRecords(server, feedRecord('2', [], { date_de_fin_de_la_procedure_de_rappel: '2027-01-06' }));
  expect((await ask()).body.possibleRecalls).toMatchObject([{ id: '2' }]);

  await askThrice();
  server.advance(DAY_MS);
  expect((await ask()).body.possibleRecalls).toEqual([]);
});

test('a submission that its sender opens often stays unknown to others', async () => {
  const shopper = await server.newShopper();
  await shopper.call(api.submitProduct, { body: { barcode: A, name: 'Miel' } });
  expect(await askThrice(shopper.token)).toMatchObject({ name: 'Miel', status: 'pending' });
  expect((await ask()).status).toBe(404);
});

test('a large sheet is compressed, from the cache too', async () => {
  await server.addProduct(A, { ingredients: 'farine de blé, '.repeat(200) });
  const plain = await server.app.inject(`/products/${A}`);
  for (let count = 0; count < 2; count++) {
    const reply = await server.app.inject({ url: `/products/${A}`, headers: { 'accept-encoding': 'gzip' } });
    expect(gunzipSync(reply.rawPayload).toString()).toBe(plain.body);
  }
});
