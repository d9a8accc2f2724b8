import { api, SOCKET_UNAUTHORIZED } from '@scanner/domain';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { answerTo, joinedMaker, messageFrame, newRepresentative, newThread } from '../../test/chat';
import { POSTGRES_URL } from '../../test/database';
import { A, testServer } from '../../test/server';
import { anotherApp, connect, drain, openSocket } from '../../test/socket';
import { hashToken } from '../http/tokens';
import { representatives } from '../makers/tables';
import { AUTH_WITHIN_MS, TRY_AGAIN_LATER } from './connection';
import { dropSockets } from './events';
import { MAX_FRAME_BYTES, HEARTBEAT_MS } from './routes';

const server = testServer();
const databaseDown = Object.assign(new Error('connect'), { code: 'ECONNREFUSED' });

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('frames sent right behind auth are answered in order, and unknown ones are ignored', async () => {
  const { token } = await server.newShopper();
  const socket = await openSocket(server.app);
  socket.send({ type: 'auth', token });
  socket.send({ type: 'typing' });
  socket.ws.send('not JSON');
  for (let count = 0; count < 200; count++) socket.send({ type: 'ping' });
  await socket.receive({ type: 'pong' }, 200);
  expect(socket.frames[0]).toEqual({ type: 'ready' });
  expect(socket.frames).toHaveLength(201);
});

test('an unknown token is closed as unauthorized', async () => {
  const socket = await openSocket(server.app);
  socket.send({ type: 'auth', token: 'lost' });
  expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED);
});

test('a socket that never authenticates is told nothing, then closed', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const socket = await openSocket(server.app);
  socket.send({ type: 'ping' });
  vi.advanceTimersByTime(AUTH_WITHIN_MS);
  expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED);
  expect(socket.frames).toEqual([]);
});

test('a database that is down never reads as a lost identity', async () => {
  const { token } = await server.newShopper();
  vi.spyOn(server.app.callers, 'shopper').mockRejectedValue(databaseDown);
  const socket = await openSocket(server.app);
  socket.send({ type: 'auth', token });
  expect(await socket.closed).toBe(TRY_AGAIN_LATER);
});

test('a message that the database failed to store is not overtaken by the next', async () => {
  const shopper = await server.newShopper();
  const thread = await newThread(shopper, await joinedMaker(server, [A]), A);
  const socket = await connect(server.app, shopper.token);
  vi.spyOn(server.db, 'transaction').mockRejectedValueOnce(databaseDown);
  socket.send(messageFrame(thread, 'user'));
  socket.send(messageFrame(thread, 'user'));
  expect(await socket.closed).toBe(TRY_AGAIN_LATER);
  expect(socket.frames.slice(1)).toMatchObject([{ state: 'refused', status: 503 }]);
  expect((await shopper.call(api.getThreads)).body.items).toEqual([]);
});

test('a frame past the size cap closes the socket', async () => {
  const socket = await openSocket(server.app);
  socket.ws.send('x'.repeat(MAX_FRAME_BYTES + 1));
  expect(await socket.closed).toBe(1009);
});

test("deleting one's data closes one's socket", async () => {
  const shopper = await server.newShopper();
  const socket = await connect(server.app, shopper.token);
  await shopper.call(api.deleteMe);
  expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED);
});

test('dropping a session or a representative spares the others', async () => {
  const maker = await joinedMaker(server, [A]);
  const desk = await newRepresentative(server, maker.id, maker.email);
  const colleague = await newRepresentative(server, maker.id, 'atelier@miel.example');
  const sockets = await Promise.all([maker, desk, colleague].map(({ token }) => connect(server.app, token)));

  await dropSockets(server.db, { tokenHash: hashToken(maker.token) });
  expect(await sockets[0].closed).toBe(SOCKET_UNAUTHORIZED);
  await drain(server.db, { makerId: maker.id }, sockets[1]);

  await dropSockets(server.db, { email: maker.email });
  expect(await sockets[1].closed).toBe(SOCKET_UNAUTHORIZED);
  await drain(server.db, { makerId: maker.id }, sockets[2]);
});

test('the pulse cuts silent sockets and ended sessions, and keeps the living', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const app = await anotherApp(server);
  const { token } = await server.newShopper();
  const living = await connect(app, token);
  const silent = await connect(app, token, { autoPong: false });
  const expired = await connect(app, (await joinedMaker(server, [A])).token);
  server.advance(25 * 60 * 60 * 1000);

  const pinged = new Promise((resolve) => living.ws.once('ping', resolve));
  vi.advanceTimersByTime(HEARTBEAT_MS);
  await pinged;
  living.send({ type: 'ping' });
  await living.receive({ type: 'pong' });
  expect(await expired.closed).toBe(SOCKET_UNAUTHORIZED);

  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(await silent.closed).toBe(1006);
  living.send({ type: 'ping' });
  await living.receive({ type: 'pong' }, 2);
});

test('a shutdown closes sockets as going away, and waits for none', async () => {
  const app = await anotherApp(server);
  const { token } = await server.newShopper();
  const [socket, deaf] = [await connect(app, token), await connect(app, token)];
  deaf.ws.pause();
  await app.close();
  expect(await socket.closed).toBe(1001);
});

test.skipIf(!POSTGRES_URL)('once LISTEN resumes, sockets resync or are cut (needs PostgreSQL)', async () => {
  const shopper = await server.newShopper();
  const socket = await connect(server.app, shopper.token);
  const revoked = await connect(server.app, (await joinedMaker(server, [A])).token);

  await server.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen%'`);
  await server.db.update(representatives).set({ revokedAt: server.now });

  await socket.receive({ type: 'ready' }, 2);
  expect(await revoked.closed).toBe(SOCKET_UNAUTHORIZED);
  await drain(server.db, { userId: shopper.id }, socket);
});

test('malformed frames are ignored or refused, and the socket lives on', async () => {
  const shopper = await server.newShopper();
  const thread = await newThread(shopper, await joinedMaker(server, [A]), A);
  const socket = await connect(server.app, shopper.token);
  const field = fc.constantFrom('type', 'threadId', 'clientId', 'ciphertext', 'token');
  const changes = fc.dictionary(field, fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.uuid()), { minKeys: 1 });
  const broken = changes.map((change) =>
    JSON.stringify({ ...messageFrame(thread, 'user'), ciphertext: '\0', ...change }),
  );

  for (const frame of fc.sample(fc.oneof(broken, fc.json(), fc.uint8Array()), { seed: 8, numRuns: 900 })) {
    socket.ws.send(frame);
  }
  expect(await answerTo(socket, messageFrame(thread, 'user'))).toMatchObject({ message: { seq: 1 } });
  expect(new Set(socket.matching({ state: 'refused' }).map(({ status }) => status))).toEqual(new Set([400]));
  expect(server.logs).toEqual([]);
});
