import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { fileURLToPath } from 'node:url';

import { addressOf, api, SOCKET_PATH } from '@scanner/domain';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';

import { freePort } from '../../scripts/freePort.mjs';
import { startPostgres } from '../../scripts/postgres.mjs';
import { spawnServer } from '../../scripts/serverProcess.mjs';
import { SAMPLE_FILES } from '../src/demo/sampleFiles';
import { NEW_SHARES } from '../src/shares/routes';
import { POSTGRES_URL } from './database';
import { numberedBarcode, scanOf, times } from './fixtures';
import { eventually } from './socket';

const SERVE = ['--import', 'tsx', fileURLToPath(new URL('../src/cli.ts', import.meta.url)), 'serve'];
const PRODUCTS = times(5, numberedBarcode);
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

let postgres;

async function connectToPostgres() {
  const client = new pg.Client(postgres.url).on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

const query = async (text, values) => (await (await connectToPostgres()).query(text, values)).rows;

async function serve(settings = {}) {
  const server = await spawnServer(SERVE, {
    DATABASE_URL: postgres.url,
    PUBLIC_URL: 'https://scanner.example',
    RECALL_FEED: SAMPLE_FILES.recalls,
    ...settings,
  });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function call({ url }, endpoint, { token, body, ...address } = {}) {
  const response = await fetch(url + addressOf(endpoint, address), {
    method: endpoint.method,
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  return {
    status: response.status,
    headers: response.headers,
    body: JSON.parse((await response.text()) || 'null'),
  };
}

const newShopper = async (server) => (await call(server, api.createIdentity)).body;

/** Fifty phones that each scan, list and rate in turn, sending every write until it is acknowledged. */
async function startWriters(server) {
  await query(`insert into products (barcode) select unnest($1::text[]) on conflict do nothing`, [PRODUCTS]);
  const shoppers = await Promise.all(times(50, () => newShopper(server)));
  const writers = { acknowledged: 0, retried: 0, otherAnswers: [] };
  let stopping = false;

  async function deliver(endpoint, write) {
    for (;;) {
      const reply = await call(server, endpoint, write).catch(() => null);
      if (reply?.status < 300) return void writers.acknowledged++;
      if (reply && reply.status !== 503) return void writers.otherAnswers.push(reply.body);
      writers.retried++;
      await pause(100);
    }
  }

  async function write({ id, token }) {
    const done = { id, scans: [], lines: [], stars: {} };
    for (let revision = 1; !stopping; revision++) {
      const barcode = PRODUCTS[revision % PRODUCTS.length];
      const scan = scanOf(barcode, Date.UTC(2020, 0, 1, 0, revision));
      const line = { list: 'repurchase', id: crypto.randomUUID() };
      const taste = 1 + (revision % 4);
      await deliver(api.addScan, { token, body: scan });
      await deliver(api.putListLine, { token, params: line, body: { text: 'lait', revision } });
      await deliver(api.putRating, { token, params: { barcode }, body: { criteria: { taste }, revision } });
      done.scans.push(scan.id);
      done.lines.push(line.id);
      done.stars[barcode] = taste;
    }
    return { ...done, scanCount: done.scans.length, scans: done.scans.sort(), lines: done.lines.sort() };
  }

  const running = Promise.all(shoppers.map(write));
  onTestFinished(() => void (stopping = true));
  return Object.assign(writers, {
    async progress() {
      const goal = writers.acknowledged + 50;
      await eventually(() => expect(writers.acknowledged).toBeGreaterThan(goal));
    },
    async expectEachWriteOnce() {
      stopping = true;
      const sent = await running;
      expect(writers.otherAnswers).toEqual([]);
      expect(writers.retried).toBeGreaterThan(0);
      const stored = await query(
        `select u.id, u.scan_count as "scanCount",
          (select json_agg(id order by id) from scans where user_id = u.id and barcode is not null) as scans,
          (select json_agg(id order by id) from list_items where user_id = u.id) as lines,
          (select json_object_agg(barcode, criteria -> 'taste') from ratings where user_id = u.id) as stars
        from unnest($1::uuid[]) with ordinality asked (id, place) join users u using (id) order by place`,
        [sent.map(({ id }) => id)],
      );
      expect(stored).toEqual(sent);
      expect(
        await query('select barcode, vote_count::int votes, total_points points from scores order by 1'),
      ).toEqual(
        await query(
          'select barcode, count(*)::int votes, sum(points) points from ratings where counted group by 1 order by 1',
        ),
      );
    },
  });
}

async function listen(server, token) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH);
  const frames = [];
  socket.on('message', (frame) => frames.push(JSON.parse(frame).type)).on('error', () => undefined);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  await eventually(() => expect(frames).toEqual(['ready']));
  return frames;
}

describe.skipIf(!POSTGRES_URL)(
  'real server processes (needs TEST_DATABASE_URL)',
  { timeout: 400_000 },
  () => {
    beforeAll(async () => void (postgres = await startPostgres()));
    afterAll(() => postgres.stop());

    test('killed 20 times while 50 phones write, they keep every acknowledged write, once', async () => {
      const PORT = String(await freePort());
      let server = await serve({ PORT });
      const writers = await startWriters(server);
      for (let kills = 0; kills < 20; kills++) {
        await writers.progress();
        await server.stop('SIGKILL');
        server = await serve({ PORT });
      }
      await writers.expectEachWriteOnce();
    });

    test('they answer 503 while PostgreSQL is down, then recover without help, sockets included', async () => {
      const [server, other] = await Promise.all([serve(), serve()]);
      const { token } = await newShopper(server);
      const frames = await listen(other, token);
      const writers = await startWriters(server);

      for (const [round, goDown] of [postgres.halt, () => postgres.restart().then(postgres.halt)].entries()) {
        await writers.progress();
        await goDown();
        for (const endpoint of [api.getHealth, api.getSheet, api.getLists]) {
          const reply = await call(server, endpoint, { token, params: { barcode: PRODUCTS[0] } });
          expect(reply).toMatchObject({ status: 503, body: { error: 'database_unavailable' } });
          expect(reply.headers.get('retry-after')).toBe('2');
        }
        await postgres.start();
        await eventually(() => expect(frames.length).toBeGreaterThan(round + 1));
      }
      await writers.expectEachWriteOnce();

      const [barcode] = (await call(server, api.getActiveRecalls)).body.barcodes;
      await eventually(async () =>
        expect(await query(`select from pg_stat_activity where query like 'listen%'`)).toHaveLength(2),
      );
      await call(server, api.addScan, { token, body: scanOf(barcode, Date.now()) });
      await eventually(() => expect(frames).toContain('alert.new'));
      // A connection that was never given back would keep the pool from closing.
      expect(await server.stop()).toBe(0);
      expect(server.output).toContain('"event":"stopped"');
      for (const secret of [token, PRODUCTS[0].slice(1)]) expect(server.output).not.toContain(secret);
    });

    test('SIGTERM lets an open request finish, and does not wait for its kept-alive connection', async () => {
      const server = await serve();
      const { id, token } = await newShopper(server);
      const blocker = await connectToPostgres();
      await blocker.query('begin');
      await blocker.query('select from users where id = $1 for update', [id]);

      const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
      const agent = new Agent({ keepAlive: true });
      const answered = once(
        request(`${server.url}/me`, { method: 'PATCH', headers, agent }).end('{"logo":3}'),
        'response',
      );
      await eventually(async () =>
        expect((await blocker.query('select from pg_locks where not granted')).rowCount).toBe(1),
      );
      const stopped = server.stop();
      await eventually(() => expect(call(server, api.getHealth)).rejects.toThrow());
      await blocker.query('commit');

      expect((await answered)[0].resume().statusCode).toBe(200);
      expect(await stopped).toBe(0);
      expect(await query('select logo from users where id = $1', [id])).toEqual([{ logo: 3 }]);
    });

    test('two of them share one rate limit', async () => {
      const servers = await Promise.all([serve(), serve()]);
      const { token } = await newShopper(servers[0]);
      const body = { kind: 'product', barcode: PRODUCTS[0] };
      const replies = await Promise.all(
        times(NEW_SHARES.perHour + 10, (turn) => call(servers[turn % 2], api.createShare, { token, body })),
      );
      expect(replies.map(({ status }) => status).sort()).toEqual([
        ...times(NEW_SHARES.perHour, () => 200),
        ...times(10, () => 429),
      ]);
    });
  },
);
