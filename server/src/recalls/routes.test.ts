import { gunzipSync } from 'node:zlib';

import { activeRecalls, api } from '@scanner/domain';
import { expect, test, vi } from 'vitest';

import { feedFile, feedRecord, importRecords } from '../../test/feed';
import { A, B, C, testServer } from '../../test/server';
import { CHANGES_PER_PAGE } from './changes';
import { importFeed } from './importing';
import { recallFeed } from './tables';

const server = testServer();
const active = (headers) => server.call(api.getActiveRecalls, { headers });
const ending = (day) => ({ date_de_fin_de_la_procedure_de_rappel: day });

test('the active list holds each barcode through its last day in Paris', async () => {
  await importRecords(
    server,
    feedRecord('1', [A]),
    feedRecord('2', [A, B], ending('2027-01-06')),
    feedRecord('3', [C], ending('2027-01-05')),
  );
  server.now = new Date('2027-01-06T22:59:59Z');
  const { body, headers } = await active();
  expect(activeRecalls.parse(body)).toEqual({
    barcodes: [A, B],
    lastDays: { [B]: '2027-01-06' },
    recallsCheckedAt: null,
    recallsAreSamples: false,
  });

  server.advance(1000);
  expect((await active({ 'if-none-match': headers.etag })).body).toMatchObject({ barcodes: [A] });
});

test('the active list is a 304 until a notice changes it', async () => {
  await importRecords(server, feedRecord('1', [A]));
  const known = { 'if-none-match': (await active()).headers.etag };
  expect(await active(known)).toMatchObject({ status: 304, body: '' });

  await importRecords(server, feedRecord('2', [B]));
  expect(await active(known)).toMatchObject({ status: 200, body: { barcodes: [A, B] } });
});

test('the active list is gzipped for those who accept it', async () => {
  await importRecords(server, feedRecord('1', [A]));
  const reply = await server.app.inject({
    url: '/recalls/active',
    headers: { 'accept-encoding': 'br, gzip' },
  });
  expect(reply.headers['content-encoding']).toBe('gzip');
  expect(JSON.parse(gunzipSync(reply.rawPayload)).barcodes).toEqual([A]);
  expect((await active({ 'accept-encoding': 'gzip;q=0' })).body.barcodes).toEqual([A]);
});

async function check(...records) {
  server.advance(3_600_000);
  await importFeed(server.database, server.deps.clock, { location: await feedFile(records), samples: false });
}
const changes = async (cursor) => (await server.call(api.getRecallChanges, { query: { cursor } })).body;

test('a check that finds nothing new keeps the ETag until the next day', async () => {
  await check(feedRecord('1', [A]));
  const known = { 'if-none-match': (await active()).headers.etag };
  await check(feedRecord('1', [A]));
  expect((await active(known)).status).toBe(304);
  server.advance(12 * 3_600_000);
  await check(feedRecord('1', [A]));
  expect((await active(known)).body.recallsCheckedAt).toBe(server.now.toISOString());
});

test('a phone gets the notices that can warn, with their lots, then only what has changed', async () => {
  const notices = [
    feedRecord('active', [A]),
    feedRecord('by name', []),
    feedRecord('ended', [B], ending('2027-01-05')),
    feedRecord('past', [], { ...ending('2027-01-05'), identification_produits: '9521234000037$a17$$$' }),
    feedRecord('toy', [], { categorie_produit: 'sports-loisirs' }),
  ];
  await check(...notices);
  const first = await changes();
  expect(first).toMatchObject({
    isReset: true,
    hasMore: false,
    today: '2027-01-06',
    removed: ['past', 'toy'],
  });
  expect(first.items).toMatchObject([
    {
      id: 'active',
      title: 'Sablés au beurre – Maison Exemple',
      risk: 'Listeria monocytogenes',
      lots: [{ lot: 'A17' }],
    },
    { id: 'by name', brand: 'Maison Exemple' },
    { id: 'ended' },
  ]);

  await check(...notices);
  const recallsCheckedAt = server.now.toISOString();
  expect(await changes(first.cursor)).toEqual({
    ...first,
    recallsCheckedAt,
    isReset: false,
    items: [],
    removed: [],
  });

  await importRecords(server, feedRecord('active', [A, C], { numero_version: 2 }));
  expect(await changes(first.cursor)).toMatchObject({ items: [{ barcodes: [A, C] }], removed: [] });
});

test('changes come in pages, and a cursor from another database starts the list again', async () => {
  await importRecords(
    server,
    ...Array.from({ length: CHANGES_PER_PAGE + 1 }, (_, id) => feedRecord(`${id}`, [A])),
  );
  const first = await changes();
  const second = await changes(first.cursor);
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(CHANGES_PER_PAGE + 1);

  await server.db.update(recallFeed).set({ listId: crypto.randomUUID() });
  expect(await changes(second.cursor)).toMatchObject({ isReset: true, items: first.items });
});

test('a notice is found by an id with slashes', async () => {
  await importRecords(server, feedRecord('sr/00842/26', [A, B], ending('2027-01-05')));
  expect((await server.call(api.getRecall, { params: { id: 'sr/00842/26' } })).body).toMatchObject({
    id: 'sr/00842/26',
    active: false,
    lots: [{ barcode: A }, { barcode: B }],
  });
  expect(await server.call(api.getRecall, { params: { id: 'sr' } })).toMatchObject({
    status: 404,
    body: { error: 'recall_unknown' },
  });
});

test('health is a 503 while the database is down', async () => {
  vi.spyOn(server.db, 'select').mockImplementationOnce(() => {
    throw Object.assign(new Error('connect'), { code: 'ECONNREFUSED' });
  });
  expect(await server.call(api.getHealth)).toMatchObject({
    status: 503,
    body: { error: 'database_unavailable' },
  });
  expect((await server.call(api.getHealth)).body).toEqual({
    status: 'ok',
    recallsCheckedAt: null,
    recallsAgeSeconds: null,
    recallsProblem: null,
  });
});
