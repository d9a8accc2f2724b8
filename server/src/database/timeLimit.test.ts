import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';

import { POSTGRES_URL } from '../../test/database';
import { testServer } from '../../test/server';
import { toHttpError } from '../http/errors';
import { openPostgres } from './postgres';

const statusOf = (work) =>
  work.then(
    () => 200,
    (error) => toHttpError(error).status,
  );

describe.skipIf(!POSTGRES_URL)('queries with a time limit (needs TEST_DATABASE_URL)', () => {
  const server = testServer();

  async function open(url) {
    const database = await openPostgres(url, { queryLimitMs: 500 });
    onTestFinished(() => database.close());
    return database;
  }

  test('a slow one is cancelled with a 503, except in a session', async () => {
    const database = await open(server.database.url);
    const slow = ({ db }) => db.execute(sql`select pg_sleep(1)`);
    expect(await statusOf(slow(database))).toBe(503);
    expect(await statusOf(database.withSession(slow))).toBe(200);
  });

  test('a connection that goes silent gives a 503, and is not used again', async () => {
    const url = new URL(server.database.url);
    const [{ port, hostname }, links] = [url, []];
    const relay = createServer((near) => {
      const far = connect(port, hostname);
      links.push(near.on('error', () => far.destroy()).on('close', () => far.destroy()));
      near.pipe(far).pipe(near);
    }).listen(0, '127.0.0.1');
    await once(relay, 'listening');
    onTestFinished(() => void relay.close());
    url.host = `127.0.0.1:${relay.address().port}`;
    const { db } = await open(url.href);

    const cutOff = db.transaction(async (tx) => {
      for (const near of links) near.unpipe().resume();
      await tx.execute(sql`select 1`);
    });
    expect(await statusOf(cutOff)).toBe(503);
    expect(await statusOf(db.execute(sql`select 1`))).toBe(200);
  });
});
