import { api } from '@scanner/domain';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { testServer } from '../../test/server';

const server = testServer();

test('a database that refuses writes is not healthy, and phones are told to try again', async () => {
  expect((await server.call(api.getHealth)).status).toBe(200);
  for (const endpoint of [api.getHealth, api.createIdentity]) {
    // The next request uses this same connection.
    await server.db.execute(sql`set default_transaction_read_only = on`);
    expect(await server.call(endpoint)).toMatchObject({
      status: 503,
      body: { error: 'database_unavailable' },
    });
  }
  await server.db.execute(sql`reset default_transaction_read_only`);
  expect((await server.call(api.getHealth)).status).toBe(200);
});
