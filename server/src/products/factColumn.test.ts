import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { numberedBarcode } from '../../test/fixtures';
import { testServer } from '../../test/server';
import { rowsOf } from '../database/database';
import { factColumn } from './factColumn';
import { products } from './tables';

const server = testServer();

function layer(label, { canClear = false, hasFallback = true } = {}) {
  const name = canClear ? fc.constantFrom(label, null) : fc.constant(label);
  const fallback = hasFallback && { fallback: fc.constant({ name: `${label} fallback` }) };
  return fc.option(fc.record({ name, ...fallback }, { requiredKeys: [], noNullPrototype: true }), {
    freq: 3,
  });
}

test('a fact read alone is the one that the merged layers give', async () => {
  const layers = fc.record({
    consoleFacts: layer('console', { canClear: true }),
    suppliedFacts: layer('supplied'),
    openFacts: layer('open'),
    shopperFacts: layer('shopper', { hasFallback: false }),
  });
  const samples = fc.sample(layers, { numRuns: 500, seed: 1 });
  await server.db
    .insert(products)
    .values(samples.map((row, at) => ({ barcode: numberedBarcode(at), ...row })));

  const rows = await rowsOf(
    server.db,
    sql`select ${factColumn('name')} as alone, coalesce(product_facts(p) ->> 'name', '') as merged from products p`,
  );
  expect(rows.map(({ alone }) => alone)).toEqual(rows.map(({ merged }) => merged));
  expect(new Set(rows.map(({ alone }) => alone)).size).toBe(8);
});
