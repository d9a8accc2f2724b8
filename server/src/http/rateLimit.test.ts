import { api } from '@scanner/domain';
import { expect, test } from 'vitest';

import { times, useAllButOne } from '../../test/fixtures';
import { A, B, testServer } from '../../test/server';
import { RATING_CHANGES } from '../ratings/routes';
import { SUBMISSION_LIMIT } from '../review/submissions';
import { NEW_SHARES } from '../shares/routes';
import { consumeRateLimit } from './rateLimit';

const server = testServer();
const headers = { 'x-forwarded-for': '192.0.2.1' };

test("a thousand shoppers behind one carrier's address all get an identity", async () => {
  const replies = await Promise.all(times(1000, () => server.call(api.createIdentity, { headers })));
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
});

test.each([
  [RATING_CHANGES, api.putRating, { criteria: { taste: 4 } }],
  [NEW_SHARES, api.createShare, { kind: 'product', barcode: A }],
  [SUBMISSION_LIMIT, api.submitProduct, { barcode: B, name: 'Miel' }],
])(
  'a shopper past the limit on $what is told so, and others at that address go on',
  async (limit, endpoint, body) => {
    await server.addProduct(A);
    const [eager, neighbour] = [await server.newShopper(), await server.newShopper()];
    await useAllButOne(server, limit, eager.id);
    await consumeRateLimit(server.db, server.now, limit, eager.id);

    const request = { params: { barcode: A }, body, headers };
    expect(await eager.call(endpoint, request)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '3600' },
      body: { error: 'limit_reached', message: `At most ${limit.perHour} ${limit.what} an hour.` },
    });
    expect((await neighbour.call(endpoint, request)).status).toBe(200);
  },
);
