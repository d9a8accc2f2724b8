import { api } from '@scanner/domain';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { scanOf } from '../test/fixtures';
import { A, testServer } from '../test/server';

const server = testServer();
const ENDPOINTS = Object.entries(api);
const params = { barcode: A, id: crypto.randomUUID(), list: 'favourite', token: 'token' };

test('every endpoint is served and described in OpenAPI', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  for (const [name, { method, path, summary, body }] of ENDPOINTS) {
    expect(server.app.hasRoute({ method, url: path }), name).toBe(true);
    const described = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(described.summary, name).toBe(summary);
    expect('requestBody' in described, name).toBe(body !== undefined);
  }
});

test("no cache may keep a shopper's data", async () => {
  const { token } = await server.newShopper();
  for (const endpoint of [api.getMe, api.getLists, api.getScans, api.getAlerts, api.getThreads])
    expect((await server.call(endpoint, { token })).headers['cache-control']).toBe('no-store');
});

test('bodies that cannot be read are refused with the cause', async () => {
  const { token } = await server.newShopper();
  const post = async (body, type = 'application/json') => {
    const reply = await server.call(api.addScan, { token, body, headers: { 'content-type': type } });
    return [reply.status, reply.body.error];
  };
  expect(await post('{"id":')).toEqual([400, 'request_invalid']);
  expect(await post('')).toEqual([400, 'request_invalid']);
  expect(await post('id=1', 'application/x-www-form-urlencoded')).toEqual([415, 'json_expected']);
  expect(await post(JSON.stringify('x'.repeat(600_000)))).toEqual([413, 'body_too_large']);
});

test("a fault's log holds the route's pattern, and no address, token or barcode", async () => {
  const shopper = await server.newShopper();
  await server.db.execute(sql`alter table list_items add constraint broken check (false)`);
  onTestFinished(() => server.db.execute(sql`alter table list_items drop constraint broken`));
  await shopper.call(api.addScan, { body: scanOf(A, server.now) });

  const reply = await shopper.call(api.putListItem, {
    params,
    body: {},
    headers: { 'x-forwarded-for': '192.0.2.1' },
  });
  expect(reply).toMatchObject({ status: 500, body: { error: 'internal' } });
  expect(server.logs).toMatchObject([
    { event: 'failure', where: 'PUT /lists/:list/items/:barcode', code: '23514' },
  ]);
  for (const secret of [A.slice(1), shopper.token, shopper.id, '192.0.2.1']) {
    expect(JSON.stringify([server.logs, reply.body])).not.toContain(secret);
  }
});
