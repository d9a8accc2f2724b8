import { api } from '@scanner/domain';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { tableNames } from '../../test/database';
import { enrol, recallProduct, scanOf, times, useAllButOne } from '../../test/fixtures';
import { A, B, C, testServer } from '../../test/server';
import { rowsOf } from '../database/database';
import { publishMakerKey } from '../makers/keys';
import { HOUR_MS } from '../time';
import { NEW_IDENTITIES } from './routes';

const server = testServer();

test('a new shopper has the default settings, and nothing secret is sent back', async () => {
  const shopper = await server.newShopper();
  expect((await shopper.call(api.getMe)).body).toEqual({
    id: shopper.id,
    anonId: shopper.id,
    lastRevision: -1,
    createdAt: server.now.toISOString(),
    language: 'fr',
    handedness: 'right',
    logo: 1,
    beep: 'classic',
    notificationsOn: true,
    pushToken: null,
    scanCount: 0,
  });
});

test('settings follow the rising revision, and always apply without one', async () => {
  const shopper = await server.newShopper();
  const patch = async (body) => (await shopper.call(api.patchMe, { body })).body;
  expect(await patch({ language: 'it', pushToken: 'abc', revision: 0 })).toMatchObject({ language: 'it' });
  expect(await patch({ logo: 3, revision: 7 })).toMatchObject({ language: 'it', logo: 3, pushToken: 'abc' });
  expect(await patch({ logo: 2, revision: 7 })).toMatchObject({ logo: 3 });
  expect(await patch({ pushToken: null, scanCount: 500 })).toMatchObject({ pushToken: null, scanCount: 0 });
  expect(await patch({ logo: 2, revision: 6 })).toMatchObject({ logo: 3 });
  expect(await patch({})).toMatchObject({ logo: 3 });
  expect(await patch({ logo: 5 })).toMatchObject({ error: 'request_invalid' });
});

test('new identities are limited for each address, for an hour', async () => {
  const from = (address) => server.call(api.createIdentity, { headers: { 'x-forwarded-for': address } });
  await useAllButOne(server, NEW_IDENTITIES, '192.0.2.1');
  expect((await from('192.0.2.1')).status).toBe(200);
  expect(await from('192.0.2.1')).toMatchObject({
    status: 429,
    headers: { 'retry-after': '3600' },
    body: { error: 'limit_reached' },
  });
  expect((await from('192.0.2.2')).status).toBe(200);
  server.advance(HOUR_MS);
  expect((await from('192.0.2.1')).status).toBe(200);
});

async function tablesMentioning(pattern) {
  const found = [];
  for (const table of await tableNames(server.db)) {
    const rows = await rowsOf(
      server.db,
      sql`select from ${sql.identifier(table)} t where t::text ~ ${pattern}`,
    );
    if (rows.length > 0) found.push(table);
  }
  return found.sort();
}

test('deleting a shopper leaves no row of theirs in any table, and updates scores', async () => {
  const point = Buffer.alloc(32, 1).toString('base64');
  const makerId = await enrol(server, 'Rucher', 'contact@rucher.example');
  await publishMakerKey(server.db, makerId, { publicKey: point, wrappedPrivateKey: 'wrapped' });
  await server.addProduct(A, {}, { makerId });
  await recallProduct(server, A);
  for (const voter of await Promise.all(times(3, server.newShopper))) {
    await voter.call(api.putRating, { params: { barcode: A }, body: { criteria: { taste: 5 } } });
  }

  const shopper = await server.newShopper();
  const threadId = crypto.randomUUID();
  await shopper.call(api.addScan, { body: scanOf(A, server.now) });
  await shopper.call(api.addScan, { body: scanOf(C, server.now) });
  await shopper.call(api.putRating, { params: { barcode: A }, body: { criteria: { taste: 1 } } });
  await shopper.call(api.putListItem, { params: { list: 'favourite', barcode: C }, body: {} });
  await shopper.call(api.submitProduct, { body: { barcode: B, name: 'Miel' } });
  await shopper.call(api.createThread, {
    body: { id: threadId, barcode: A, keyVersion: 1, encapsulation: point },
  });
  await server.db.execute(sql`
    insert into messages (thread_id, seq, sender, client_id, ciphertext, sent_at)
    values (${threadId}, 1, 'user', ${threadId}, 'sealed', now())`);
  const { token } = (await shopper.call(api.createShare, { body: { kind: 'product', barcode: A } })).body;

  const theirs = [shopper.id, threadId, B, C].join('|');
  expect(await tablesMentioning(theirs)).toEqual(
    'alerts latest_scans list_items messages ratings scans shares submissions threads users'.split(' '),
  );

  expect((await shopper.call(api.deleteMe)).status).toBe(204);
  expect(await tablesMentioning(theirs)).toEqual([]);
  expect((await server.call(api.getSheet, { params: { barcode: A } })).body).toMatchObject({
    scoreAvg: 5,
    voteCount: 3,
  });
  expect((await server.call(api.getShare, { params: { token } })).status).toBe(404);
  expect((await shopper.call(api.deleteMe)).status).toBe(401);
});

test('writes that race with the deletion either succeed or get a 401, and leave nothing', async () => {
  await server.addProduct(A);
  await recallProduct(server, A);
  for (const shopper of await Promise.all(times(10, server.newShopper))) {
    const replies = await Promise.all([
      shopper.call(api.addScan, { body: scanOf(A, server.now) }),
      shopper.call(api.putRating, { params: { barcode: A }, body: { criteria: { taste: 1 } } }),
      shopper.call(api.deleteMe),
      shopper.call(api.putListItem, { params: { list: 'favourite', barcode: A }, body: {} }),
      shopper.call(api.createShare, { body: { kind: 'product', barcode: A } }),
    ]);
    for (const { status } of replies) expect([200, 204, 401]).toContain(status);
    expect(await tablesMentioning(shopper.id)).toEqual([]);
  }
  expect((await server.call(api.getSheet, { params: { barcode: A } })).body.voteCount).toBe(0);
});
