import { api, WRITE_COUNT_HEADER } from '@scanner/domain';
import { expect, test } from 'vitest';

import { scanOf } from '../../test/fixtures';
import { A, testServer } from '../../test/server';
import { users } from './tables';

const server = testServer();
const seen = (count) => ({ headers: { [WRITE_COUNT_HEADER]: String(count) } });
const params = { list: 'repurchase', barcode: A };

test('a phone that has seen more writes than the database holds is told so, and nothing is done', async () => {
  const shopper = await server.newShopper();
  const scanned = await shopper.call(api.addScan, { body: scanOf(A, server.now), ...seen(0) });
  const listed = await shopper.call(api.putListItem, { params, body: {}, ...seen(1) });
  expect([scanned, listed].map(({ headers }) => headers[WRITE_COUNT_HEADER])).toEqual(['1', '2']);
  expect((await shopper.call(api.getLists, seen(2))).status).toBe(200);

  await server.db.update(users).set({ writeCount: 1 });
  for (const endpoint of [api.getLists, api.deleteListItem]) {
    const reply = await shopper.call(endpoint, { params, ...seen(2) });
    expect(reply).toMatchObject({ status: 409, body: { error: 'writes_lost' } });
    expect(reply.headers[WRITE_COUNT_HEADER]).toBe('1');
  }
  for (const request of [seen(0), seen('many'), {}])
    expect((await shopper.call(api.getLists, request)).body.items).toHaveLength(1);
});

test('the highest revision is kept, from a body or a query', async () => {
  const shopper = await server.newShopper();
  const lastRevision = async () => (await shopper.call(api.getMe)).body.lastRevision;
  await shopper.call(api.putListItem, { params, body: { revision: 4e12 } });
  await shopper.call(api.patchMe, { body: { logo: 2, revision: 7 } });
  expect(await lastRevision()).toBe(4e12);
  await shopper.call(api.deleteListItem, { params, query: { revision: 5e12 } });
  expect(await lastRevision()).toBe(5e12);
});
