import { request } from 'node:http';

import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';

import { times } from '../../test/fixtures';
import { LARGE_UPLOADS_AT_ONCE, queueUploads } from './uploadQueue';

test('large uploads take turns, also when their clients hang up, and small ones pass them', async () => {
  const app = Fastify({ forceCloseConnections: true, trustProxy: true });
  onTestFinished(() => app.close());
  queueUploads(app, 10);
  let [arrived, started, finish] = [0, 0];
  const finishing = new Promise((resolve) => (finish = resolve));
  app.post('/', { bodyLimit: 100, onRequest: async () => void arrived++ }, async ({ body }) => {
    if (body.length > 10) await (started++, finishing);
    return 'done';
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const options = { method: 'POST', headers: { 'content-type': 'text/plain' } };
  const statusOf = async (length) => (await fetch(url, { ...options, body: 'a'.repeat(length) })).status;

  let clients = 0;
  const abandoned = times(3 * LARGE_UPLOADS_AT_ONCE, () =>
    request(url, options)
      .setHeader('x-forwarded-for', `192.0.2.${++clients}`)
      .on('error', () => undefined)
      .end('a'.repeat(50)),
  );
  await vi.waitFor(
    () => expect([arrived, started]).toEqual([abandoned.length, LARGE_UPLOADS_AT_ONCE]),
    10_000,
  );
  for (const upload of abandoned) upload.destroy();
  const later = times(2 * LARGE_UPLOADS_AT_ONCE, () => statusOf(101));
  const last = statusOf(50);
  expect(await statusOf(5)).toBe(200);
  expect(started).toBe(LARGE_UPLOADS_AT_ONCE);

  finish();
  expect(new Set(await Promise.all(later))).toEqual(new Set([413]));
  expect(await last).toBe(200);
});

test('stalled uploads from one network keep nobody else out', async () => {
  const app = Fastify({ forceCloseConnections: true, trustProxy: true });
  onTestFinished(() => app.close());
  queueUploads(app, 10);
  let arrived = 0;
  app.post('/', { bodyLimit: 100, onRequest: async () => void arrived++ }, async () => 'done');
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const headers = { 'content-type': 'text/plain', 'content-length': 50, 'x-forwarded-for': '192.0.2.1' };
  const stalled = times(3 * LARGE_UPLOADS_AT_ONCE, () =>
    request(url, { method: 'POST', headers })
      .on('error', () => undefined)
      .write('a'),
  );
  await vi.waitFor(() => expect(arrived).toBe(stalled.length), 10_000);

  expect((await fetch(url, { method: 'POST', body: 'a'.repeat(50) })).status).toBe(200);
});
