import { once } from 'node:events';

import { serverFrame, SOCKET_PATH } from '@scanner/domain';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { buildApp } from '../src/app';
import { openPostgres } from '../src/database/postgres';
import { publish } from '../src/socket/events';

export const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

/** A real socket, with every frame that it has received. */
export async function openSocket(app, options = {}) {
  if (!app.server.listening) await app.listen({ host: '127.0.0.1', port: 0 });
  const ws = new WebSocket(`ws://127.0.0.1:${app.server.address().port}${SOCKET_PATH}`, options);
  const frames = [];
  ws.on('message', (data) => {
    const frame = JSON.parse(data);
    expect(serverFrame.parse(frame)).toEqual(frame);
    frames.push(frame);
  });
  const closed = new Promise((resolve) => ws.on('close', resolve));
  onTestFinished(() => ws.terminate());
  await once(ws, 'open');

  const matching = (fields) =>
    frames.filter((frame) => Object.entries(fields).every(([name, value]) => frame[name] === value));
  return {
    ws,
    frames,
    closed,
    matching,
    send: (frame) => ws.send(JSON.stringify(frame)),
    /** Waits for the nth frame with these fields. */
    receive: (fields, nth = 1) =>
      eventually(() => matching(fields)[nth - 1] ?? expect.fail(`No frame ${JSON.stringify(fields)}`)),
  };
}

export async function connect(app, token, options = {}) {
  const socket = await openSocket(app, options);
  socket.send({ type: 'auth', token });
  await socket.receive({ type: 'ready' });
  return socket;
}

/** Waits until the socket has all that was published before now, so that a test can say what never came. */
export async function drain(db, recipient, socket) {
  const pongs = socket.matching({ type: 'pong' }).length;
  await publish(db, recipient, { type: 'pong' });
  await socket.receive({ type: 'pong' }, pongs + 1);
}

/** Another app beside the test's own, with some parts replaced. */
export async function anotherApp(server, deps = {}) {
  const app = await buildApp({ ...server.deps, ...deps });
  onTestFinished(() => app.close());
  return app;
}

/** Shares nothing with the test's own app but PostgreSQL. */
export async function secondProcess(server) {
  const database = await openPostgres(server.database.url);
  onTestFinished(() => database.close());
  return anotherApp(server, { database });
}
