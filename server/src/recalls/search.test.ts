import { existsSync, readFileSync } from 'node:fs';

import { api } from '@scanner/domain';
import { expect, test } from 'vitest';

import { feedRecord, importRecords, REAL_FILES } from '../../test/feed';
import { A, B, C, testServer } from '../../test/server';
import { RECALLS_PER_PAGE } from './search';

const server = testServer();
const search = async (query) => (await server.call(api.getRecalls, { query })).body;
const found = async (query) => (await search(query)).items.map(({ id }) => id);

const CHEESE = feedRecord('cheese', [], {
  libelle: 'bûche de chèvre cendrée',
  marque_produit: 'ferme des brandes',
  categorie_produit: 'alimentation',
  distributeurs: 'marché de poitiers',
  zone_geographique_de_vente: 'vienne (86)',
  date_publication: '2027-01-05',
});

test('notices are found by product, brand, shop, place and barcode, newest first', async () => {
  const toy = feedRecord('toy', [], { libelle: 'chèvre en peluche', categorie_produit: 'jouets' });
  await importRecords(server, CHEESE, toy, feedRecord('biscuits', [A], { date_publication: '2027-01-02' }));

  expect(await found({})).toEqual(['cheese', 'toy', 'biscuits']);
  expect(await found({ scope: 'foodAndBeauty' })).toEqual(['cheese', 'biscuits']);
  expect(await found({ q: 'CHEVRES' })).toEqual(['cheese', 'toy']);
  for (const q of ['cendr', 'brandes chèvre', 'Poitiers', 'vienne', '86', "bûche') & !(:*"])
    expect(await found({ q }), q).toEqual(['cheese']);
  expect(await found({ q: '9521234000013' })).toEqual(['biscuits']);
  for (const q of ['%', 'chèvre sablés']) expect(await found({ q }), q).toEqual([]);
});

test('pages hold each notice once, though one arrives between them', async () => {
  await importRecords(
    server,
    ...Array.from({ length: RECALLS_PER_PAGE + 2 }, (_, id) => feedRecord(`${id + 10}`, [A])),
  );
  const { next } = await search({});
  await importRecords(server, CHEESE);
  expect(await search({ cursor: next })).toMatchObject({ items: [{ id: '11' }, { id: '10' }], next: null });
  expect((await search({ cursor: 'x' })).error).toBe('cursor_invalid');
});

test('a notice with no barcode is a possible match for its brand and name alone, until it is past', async () => {
  const sheet = async (barcode) => (await server.call(api.getSheet, { params: { barcode } })).body;
  await server.addProduct(A, { name: 'Bûche chèvre cendrée 180 g', brand: 'La Ferme des Brandes' });
  await server.addProduct(B, { name: 'Crottin de chèvre', brand: 'La Ferme des Brandes' });
  await server.addProduct(C, { name: 'Bûche de chèvre cendrée', brand: 'Laiterie Morvel' });
  const shopper = await server.newShopper();
  await shopper.call(api.putListItem, {
    params: { list: 'favourite', barcode: A },
    body: { ticked: false, quantity: 1 },
  });
  await importRecords(server, { ...CHEESE, date_de_fin_de_la_procedure_de_rappel: '2027-01-06' });

  expect(await sheet(A)).toMatchObject({ recalls: [], possibleRecalls: [{ id: 'cheese', active: true }] });
  for (const other of [B, C]) expect((await sheet(other)).possibleRecalls).toEqual([]);
  expect((await shopper.call(api.getAlerts)).body.items).toEqual([]);
  server.advance(86_400_000);
  expect((await sheet(A)).possibleRecalls).toEqual([]);
});

test.skipIf(!existsSync(REAL_FILES))(
  'every food notice of a real week is found by its name (needs ../shared/data/recalls)',
  async () => {
    const file = JSON.parse(readFileSync(`${REAL_FILES}espaces-week-2026-10-20.transcribed.json`));
    const records = file.results ?? file;
    await importRecords(server, ...records);
    const food = records.filter((record) => record.categorie_produit === 'alimentation');
    expect(food).toHaveLength(74);
    for (const { libelle: q, numero_fiche } of food)
      expect(await found({ q, scope: 'foodAndBeauty' }), q).toContain(numero_fiche);
  },
);
