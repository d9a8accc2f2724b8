import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { api } from '@scanner/domain';
import { expect, test } from 'vitest';

import { queryFor, seededRandom } from '../../test/searchQueries';
import { testServer } from '../../test/server';
import { importProducts } from '../catalogue/importProducts';
import { products } from '../products/tables';
import { updateSearchIndex } from './indexing';

const FOLDER = fileURLToPath(new URL('../../../../shared/data/products/', import.meta.url));
const QUERIES = Number(process.env.SEARCH_QUERIES ?? 300);
const LEAST_SHARES = { whole: 0.99, cutShort: 0.99, withTypo: 0.98 };

const server = testServer();

test(
  'a brand and two words find a right French product in the first three',
  { timeout: 300_000 },
  async (context) => {
    context.skip(!existsSync(FOLDER), 'The real product files are not beside the project.');
    for (const file of ['off-2017-fr-16-columns.csv', 'off-fr-1000-popular.jsonl'])
      await importProducts(server.database, FOLDER + file);
    await updateSearchIndex(server.db);

    const random = seededRandom(18);
    const all = (await server.db.select().from(products).orderBy(products.barcode)).flatMap(
      (row) => queryFor({ name: '', brand: '', ...row.openFacts, ...row.suppliedFacts }, random) ?? [],
    );
    const queries = all.filter((_, index) => index % Math.ceil(all.length / QUERIES) === 0);

    for (const [kind, least] of Object.entries(LEAST_SHARES)) {
      const missed = [];
      for (const query of queries) {
        const { items } = (await server.call(api.searchProducts, { query: { q: query[kind] } })).body;
        if (!items.slice(0, 3).some(query.isRight)) missed.push(query[kind]);
      }
      const share = 1 - missed.length / queries.length;
      await context.annotate(
        `${kind}: ${(share * 100).toFixed(1)} % of ${queries.length}; missed ${missed.join(', ')}`,
      );
      expect(share, kind).toBeGreaterThanOrEqual(least);
    }
  },
);
