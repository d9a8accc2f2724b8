import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { spawnCli, spawnServer } from '../../../scripts/serverProcess.mjs';
import { openTestDatabase, POSTGRES_URL } from '../../test/database';
import { SAMPLE_FILES } from '../demo/sampleFiles';

const CLI = ['--import', 'tsx', fileURLToPath(new URL('../cli.ts', import.meta.url))];
const RECOVERY_CODE = /Recovery code +(.+)\n/;

let folder;
beforeAll(async () => void (folder = await mkdtemp(join(tmpdir(), 'scanner-commands-'))));
afterAll(() => rm(folder, { recursive: true }));

async function call(server, method, path, body, token) {
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
  const response = await fetch(server.url + path, { method, headers, body: JSON.stringify(body) });
  return JSON.parse((await response.text()) || '{}');
}

async function httpError(command, settings) {
  const cli = spawnCli([...CLI, command], settings);
  expect(await cli.ended).toBe(1);
  return cli.output;
}

describe('demo', { timeout: 180_000 }, () => {
  let demo;
  const start = async (settings) => {
    demo = await spawnServer([...CLI, 'demo'], { DATA_DIR: join(folder, 'demo'), ...settings });
  };
  beforeAll(() => start(), 180_000);
  afterAll(() => demo.stop());

  test('prints sign-in codes that work', async () => {
    const email = 'contact@kervelan.example';
    await call(demo, 'POST', '/maker/login', { email });
    const [, code] = await demo.waitFor(/^ {2}(\d{8})$/m);
    expect((await call(demo, 'POST', '/maker/verify', { email, code })).maker.name).toBe(
      'Biscuiterie Kervélan',
    );
  });

  test('says what to do when its folder or its port is taken', async () => {
    expect(await httpError('demo', { DATA_DIR: join(folder, 'demo') })).toMatch(/in use by process \d+/);
    const PORT = new URL(demo.url).port;
    expect(await httpError('demo', { DATA_DIR: join(folder, 'other'), PORT })).toBe(
      `Port ${PORT} is in use. Stop what listens there, or set another PORT.\n`,
    );
    expect(await httpError('demo', { DATA_DIR: SAMPLE_FILES.products })).toMatch(/^Cannot use DATA_DIR/);
  });

  test('finishes a request under way on SIGTERM, and has it all after a restart with another feed', async () => {
    const [, recoveryCode] = await demo.waitFor(RECOVERY_CODE);
    expect(recoveryCode).toMatch(/^(\w{4}-){7}\w{4}$/);
    const { token } = await call(demo, 'POST', '/identity');
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const vote = request(`${demo.url}/ratings/9521234000020`, {
      method: 'PUT',
      headers,
      agent: new Agent({ keepAlive: true }),
    });
    await once(vote, 'continue');

    const stopped = demo.stop();
    await expect
      .poll(
        () =>
          fetch(`${demo.url}/health`).then(
            ({ ok }) => ok,
            () => false,
          ),
        { timeout: 20_000 },
      )
      .toBe(false);
    const [reply] = await once(vote.end('{"criteria":{"taste":3}}'), 'response');
    expect(reply.resume().statusCode).toBe(200);
    expect(await stopped).toBe(0);

    const [notice] = JSON.parse(await readFile(SAMPLE_FILES.recalls, 'utf8'));
    const RECALL_FEED = join(folder, 'feed.json');
    await writeFile(
      RECALL_FEED,
      JSON.stringify([{ ...notice, numero_fiche: 'own', identification_produits: '9521234000020' }]),
    );
    await start({ RECALL_FEED });
    expect((await demo.waitFor(RECOVERY_CODE))[1]).toBe(recoveryCode);
    expect(await call(demo, 'GET', '/products/9521234000020', undefined, token)).toMatchObject({
      voteCount: 3,
      scoreAvg: 4,
      recalls: [{ id: 'own' }],
    });
  });
});

describe('serve', () => {
  const base = { PUBLIC_URL: 'https://scanner.example', RECALL_FEED: SAMPLE_FILES.recalls };

  test('names each missing setting', async () => {
    expect(await httpError('serve', { RECALL_FEED: base.RECALL_FEED })).toMatch(
      /^DATABASE_URL: must be set.*\nPUBLIC_URL: must be set/,
    );
  });

  test.skipIf(!POSTGRES_URL)('has no samples, and prints only JSON lines', async () => {
    const database = await openTestDatabase();
    const server = await spawnServer([...CLI, 'serve'], { ...base, DATABASE_URL: database.url });
    const { token } = await call(server, 'POST', '/identity');
    expect((await call(server, 'GET', '/products/9521234000020', undefined, token)).error).toBe(
      'product_unknown',
    );
    expect((await call(server, 'GET', '/barcodes')).error).toBe('not_found');
    expect((await call(server, 'POST', '/maker/login', { email: 'a@miel.example' })).error).toBe(
      'mail_unavailable',
    );
    expect(await server.stop()).toBe(0);
    await database.close();

    const events = server.output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).event);
    expect(events).toEqual(expect.arrayContaining(['recalls_refreshed', 'listening', 'stopped']));
  });
});
