import { gunzipSync } from 'node:zlib';

import { activeRecalls, api } from '@scanner/domain';
import { expect, test, vi } from 'vitest';

import { feedRecord, importRecords } from '../../test/feed';
import { A, B, C, testServer } from '../../test/server';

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
