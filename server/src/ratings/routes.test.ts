import { api, CRITERIA } from '@scanner/domain';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';

import { numberedBarcode, scanOf, times, useAllButOne } from '../../test/fixtures';
import { A, B, testServer } from '../../test/server';
import { rowsOf } from '../database/database';
import { users } from '../users/tables';
import { RATING_CHANGES } from './routes';

const server = testServer();
beforeEach(() => server.addProduct(A));

const rate = (shopper, criteria, { barcode = A, revision } = {}) =>
  shopper.call(api.putRating, { params: { barcode }, body: { criteria, revision } });
const unrate = (shopper, { barcode = A, revision } = {}) =>
  shopper.call(api.deleteRating, { params: { barcode }, query: { revision } });
const ratingsOf = async (shopper) => (await shopper.call(api.getRatings)).body.items;

test('the average appears at the third vote, and follows edits and deletions', async () => {
  const [one, two, three] = await Promise.all(times(3, server.newShopper));
  await rate(one, { taste: 5, price: 4 });
  expect((await rate(two, { taste: 4 })).body).toEqual({ scoreAvg: null, voteCount: 2 });
  expect((await rate(three, { taste: 1, price: 2, scent: 2 })).body).toEqual({
    scoreAvg: 3.4,
    voteCount: 3,
    criterionScores: { taste: { average: 3.3, voteCount: 3 } },
  });
  expect((await rate(three, { ecology: 5 })).body).toEqual({ scoreAvg: 4.5, voteCount: 3 });
  expect((await one.call(api.getSheet, { params: { barcode: A } })).body.scoreAvg).toBe(4.5);
  expect((await unrate(two)).body).toEqual({ scoreAvg: null, voteCount: 2 });
  expect((await unrate(two)).body).toEqual({ scoreAvg: null, voteCount: 2 });
  expect(await ratingsOf(two)).toEqual([]);
  expect(await ratingsOf(one)).toEqual([
    { barcode: A, criteria: { taste: 5, price: 4 }, overall: 4.5, updatedAt: server.now.toISOString() },
  ]);
});

test('a late request changes nothing, even when the deletion came first', async () => {
  const shopper = await server.newShopper();
  await unrate(shopper, { revision: 2 });
  expect(await rate(shopper, { taste: 1 }, { revision: 1 })).toMatchObject({
    status: 200,
    body: { voteCount: 0 },
  });
  await rate(shopper, { taste: 3 }, { revision: 3 });
  await unrate(shopper, { revision: 2 });
  expect(await ratingsOf(shopper)).toMatchObject([{ overall: 3 }]);
  await rate(shopper, { taste: 4 });
  await rate(shopper, { taste: 3 }, { revision: 3 });
  expect(await ratingsOf(shopper)).toMatchObject([{ overall: 4 }]);
});

test('a product that the catalogue lacks cannot be rated, but its rating can be taken back', async () => {
  const shopper = await server.newShopper();
  expect(await rate(shopper, { taste: 3 }, { barcode: B })).toMatchObject({
    status: 404,
    body: { error: 'product_unknown' },
  });
  expect((await unrate(shopper, { barcode: B })).status).toBe(200);
});

test.each([{}, { taste: 0 }, { taste: 6 }, { taste: 2.5 }, { colour: 3 }])(
  '%j is refused',
  async (criteria) => {
    expect((await rate(await server.newShopper(), criteria)).status).toBe(400);
  },
);

test('totals stay exact, without deadlock, under simultaneous votes and deletions', async () => {
  const barcodes = times(6, numberedBarcode);
  for (const barcode of barcodes) await server.addProduct(barcode);
  const shoppers = await Promise.all(times(16, server.newShopper));
  await server.db.update(users).set({ scanDays: 3 });
  const voteOnAll = (shopper, turn) =>
    (turn % 2 ? barcodes.toReversed() : barcodes).flatMap((barcode) => [
      rate(shopper, Object.fromEntries(times(1 + (turn % 7), (n) => [CRITERIA[n], 1 + ((n + turn) % 5)])), {
        barcode,
      }),
      shopper.call(api.addScan, { body: scanOf(barcode, server.now.getTime() - turn * 10_000) }),
    ]);

  await Promise.all(shoppers.flatMap(voteOnAll));
  const replies = await Promise.all(
    shoppers.flatMap((shopper, turn) =>
      turn % 2
        ? shopper.call(api.deleteMe)
        : [...voteOnAll(shopper, turn + 3), unrate(shopper, { barcode: barcodes[0] })],
    ),
  );

  expect(replies.filter(({ status }) => status >= 300)).toEqual([]);
  const totals = await rowsOf(
    server.db,
    sql`select barcode, vote_count votes, total_points::int points from scores order by 1`,
  );
  expect(totals).toEqual(
    await rowsOf(
      server.db,
      sql`select barcode, count(points)::int votes, coalesce(sum(points), 0)::int points from ratings group by 1 order by 1`,
    ),
  );
  expect(totals.slice(1)).toMatchObject(times(5, () => ({ votes: 8 })));
});

test('past the hourly limit, a rating is refused', async () => {
  const shopper = await server.newShopper();
  await useAllButOne(server, RATING_CHANGES, shopper.id);
  expect((await rate(shopper, { taste: 3 })).status).toBe(200);
  expect((await rate(shopper, { taste: 4 })).status).toBe(429);
  expect(await ratingsOf(shopper)).toMatchObject([{ overall: 3 }]);
});
