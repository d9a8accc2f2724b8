import { api } from '@scanner/domain';
import { expect, onTestFinished, test } from 'vitest';

import { A, testServer } from '../../test/server';
import { buildApp } from '../app';
import { readSettings } from '../settings';
import { createMetrics } from './metrics';

const server = testServer();

test('they are off by default, and never on the public port', async () => {
  expect(readSettings({})).toMatchObject({ METRICS_HOST: '127.0.0.1' });
  expect(readSettings({}).METRICS_PORT).toBeUndefined();
  expect((await server.app.inject('/metrics')).statusCode).toBe(404);
});

test('they count requests by route pattern, and hold no barcode, token or identifier', async () => {
  const metrics = createMetrics();
  const app = await buildApp(server.deps);
  onTestFinished(() => app.close());
  metrics.watch(app);
  const { id, token } = await server.newShopper();
  const headers = { authorization: `Bearer ${token}` };
  for (const url of [`/products/${A}`, `/products/${A}`, `/s/${token}`, `/nowhere/${id}`, `/me?x=${A}`])
    await app.inject({ url, headers });
  metrics.counting(server.deps.log)('failure', { where: A });

  const { body } = await metrics.server.inject('/metrics');
  expect(body).toContain(`_count{method="GET",route="${api.getSheet.path}",status="404"} 2`);
  expect(body).toContain('_count{method="GET",route="unknown",status="404"} 1');
  expect(body).toContain('scanner_events_total{event="failure"} 1');
  expect(body).toContain('scanner_open_sockets 0');
  expect(body).toContain('scanner_recalls_checked_timestamp_seconds 0');
  for (const secret of [A.slice(1), id, token]) expect(body).not.toContain(secret);
});
