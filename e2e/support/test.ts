import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base, expect } from '@playwright/test';

import { startPostgres } from '../../scripts/postgres.mjs';
import { startPhone } from './phone';
import { startDemo, startProduction } from './servers';

export { expect };

/**
 * Each journey has a `server` of its own (servers.ts): the demo, or `serve` on PostgreSQL after
 * `test.use({ command: 'serve' })`. `openPhone(options)` opens the app on one more phone (phone.ts).
 * A journey fails if a phone gets a cookie, meets a page error or calls another host (network.ts).
 */
export const test = base.extend({
  command: ['demo', { option: true }],

  // Started by the first journey that needs it.
  postgres: [
    async ({ playwright: _ }, use) => {
      let postgres;
      await use(async () => (postgres ??= await startPostgres()).url);
      await postgres?.stop();
    },
    { scope: 'worker' },
  ],

  folder: async ({ command }, use) => {
    const folder = await mkdtemp(join(tmpdir(), `scanner-${command}-`));
    await use(folder);
    await rm(folder, { recursive: true });
  },

  server: async ({ command, folder, postgres }, use) => {
    const server =
      command === 'serve' ? await startProduction(folder, await postgres()) : await startDemo(folder);
    await use(server);
    await server.close();
    if (test.info().errors.length > 0) await test.info().attach('server output', { body: server.output() });
  },

  openPhone: async ({ server, folder }, use) => {
    const phones = [];
    await use(async ({ at = server, ...options } = {}) => {
      const phone = await startPhone(at.url, join(folder, `${crypto.randomUUID()}.y4m`), options);
      phones.push(phone);
      return phone;
    });
    const faults = await Promise.all(phones.map((phone) => phone.takeFaults()));
    await Promise.all(phones.map((phone) => phone.close()));
    expect(faults.flat(), 'cookies, page errors and requests to other hosts').toEqual([]);
  },
});
