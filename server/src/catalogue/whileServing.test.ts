import { api } from '@scanner/domain';
import { describe, expect, test } from 'vitest';

import { jsonLines, operatorOf } from '../../test/catalogue';
import { POSTGRES_URL } from '../../test/database';
import { A, B, testServer } from '../../test/server';
import { products } from '../products/tables';

describe.skipIf(!POSTGRES_URL)('an import while shoppers write (needs TEST_DATABASE_URL)', () => {
  const server = testServer();
  const { loadProducts, sheetOf } = operatorOf(server);
  const submit = (shopper, barcode) => shopper.call(api.submitProduct, { body: { barcode, name: 'Faux' } });

  test('holds up neither a submission nor a deletion, and outranks the submission', async () => {
    const shopper = await server.newShopper();
    await server.db.transaction(async (tx) => {
      await tx.insert(products).values({ barcode: B });
      expect((await submit(shopper, B)).status).toBe(200);
      expect((await shopper.call(api.deleteMe)).status).toBe(204);
    });
    await submit(await server.newShopper(), A);
    await loadProducts(jsonLines({ code: A, product_name: 'Vrai' }));
    expect(await sheetOf(A)).toMatchObject({ name: 'Vrai', status: 'verified' });
  });
});
