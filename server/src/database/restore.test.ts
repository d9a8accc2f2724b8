import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { joinedMaker, newThread } from '../../test/chat';
import { A, testServer } from '../../test/server';
import { threads } from '../chat/tables';
import { DAY_MS } from '../time';
import { recoverFromRestore } from './restore';
import { databaseOrigin } from './tables';

const server = testServer();
const recover = (options) => recoverFromRestore(server.database, server.now, options);
const lastSeq = async () => (await server.db.select().from(threads))[0].lastSeq;

test('a restored dump is recognised once, and its threads never take a number twice', async () => {
  await newThread(await server.newShopper(), await joinedMaker(server, [A]), A);
  await server.db.update(threads).set({ lastSeq: 3 });
  expect(await recover()).toBe(false);
  await server.db.execute(sql`vacuum full freeze database_origin`);
  expect([await recover(), await lastSeq()]).toEqual([false, 3]);

  const dump = await server.db.select().from(databaseOrigin);
  async function restore() {
    await server.db.delete(databaseOrigin);
    await server.db.insert(databaseOrigin).values(dump);
    await server.db.update(threads).set({ lastSeq: 3 });
    expect([await recover(), await recover()]).toEqual([true, false]);
    return lastSeq();
  }
  const first = await restore();
  expect(first).toBeGreaterThan(100_000);
  server.advance(DAY_MS);
  const second = await restore();
  expect(second).toBeGreaterThan(first + 80_000);

  expect(await recover({ force: true })).toBe(true);
  expect(await lastSeq()).toBe(second + 100_000);
});
