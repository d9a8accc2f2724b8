import { api } from '@scanner/domain';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { jsonLines, operatorOf } from '../../test/catalogue';
import { POSTGRES_URL } from '../../test/database';
import { A, B, testServer } from '../../test/server';
import { eventually } from '../../test/socket';
import { rowsOf } from '../database/database';
import { products } from '../products/tables';

describe.skipIf(!POSTGRES_URL)('an import while shoppers write (needs TEST_DATABASE_URL)', () => {
  const server = testServer();
  const { loadProducts, sheetOf } = operatorOf(server);
  const submit = (shopper, barcode) => shopper.call(api.submitProduct, { body: { barcode, name: 'Faux' } });
  const waitingForLocks = () =>
    rowsOf(
      server.db,
      sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );

  test('replaces a submission that arrives in the middle of it', async () => {
    const { id } = await server.newShopper();
    let importing;
    await server.db.transaction(async (tx) => {
      await tx.insert(products).values({ barcode: A, status: 'pending', source: 'user', submittedBy: id });
      importing = loadProducts(jsonLines({ code: A, product_name: 'Vrai' }, { code: B, product_name: 'B' }));
      await eventually(async () => expect(await waitingForLocks()).toHaveLength(1));
    });
    expect(await importing).toMatchObject({ added: 2, updated: 0, unchanged: 0 });
    expect(await sheetOf(A)).toMatchObject({ name: 'Vrai', status: 'verified' });
  });

  test('sends away the requests that need its rows, so that they do not fill the pool', async () => {
    const shopper = await server.newShopper();
    await submit(shopper, A);
    await server.db.transaction(async (tx) => {
      await tx.delete(products);
      await tx.insert(products).values({ barcode: B });
      const httpError = { status: 503, body: { error: 'database_unavailable' } };
      expect(await submit(shopper, B)).toMatchObject(httpError);
      expect(await shopper.call(api.deleteMe)).toMatchObject(httpError);
    });
    expect((await submit(shopper, B)).body.error).toBe('product_known');
    expect((await shopper.call(api.deleteMe)).status).toBe(204);
  });
});
