import { api } from '@scanner/domain';
import { beforeEach, expect, test } from 'vitest';

import { scanOf, times, useAllButOne } from '../../test/fixtures';
import { A, B, testServer } from '../../test/server';
import { RESTORES, SCANS, SCANS_BY_NETWORK } from '../scans/routes';
import { DAY_MS } from '../time';

const server = testServer();
beforeEach(() => server.addProduct(A));

const params = { barcode: A };
const score = async () => (await server.call(api.getSheet, { params })).body;

async function newVote(criteria, address = '203.0.113.1') {
  const shopper = await server.newShopper();
  const headers = { 'x-forwarded-for': address };
  const rate = (stars) => shopper.call(api.putRating, { params, headers, body: { criteria: stars } });
  await rate(criteria);
  return { ...shopper, rate };
}

async function newVotes(count, criteria, addressOf = () => undefined) {
  const voters = [];
  for (const index of times(count, Number)) voters.push(await newVote(criteria, addressOf(index)));
  return voters;
}

test('five new shoppers a day count from one network; the others keep their own rating', async () => {
  await newVotes(3, { taste: 5 }, () => '198.51.100.7');
  expect(await score()).toMatchObject({ scoreAvg: 5, voteCount: 3 });
  const crowd = await newVotes(20, { taste: 1 });
  expect(await score()).toMatchObject({ scoreAvg: 2.5, voteCount: 8 });
  expect((await crowd[19].call(api.getRatings)).body.items).toMatchObject([{ overall: 1 }]);

  await crowd[19].rate({ taste: 2 });
  await crowd[18].call(api.deleteRating, { params });
  await crowd[17].call(api.deleteMe);
  expect(await score()).toMatchObject({ scoreAvg: 2.5, voteCount: 8 });
  await crowd[0].rate({ taste: 5 });
  expect(await score()).toMatchObject({ scoreAvg: 3, voteCount: 8 });

  server.advance(DAY_MS);
  await newVote({ taste: 3 });
  expect((await score()).voteCount).toBe(9);
});

test('the addresses of one IPv6 subscriber are one network', async () => {
  await newVotes(7, { taste: 1 }, (index) => `2001:db8:0:1::${index + 1}`);
  await newVote({ taste: 1 }, '2001:db8:0:2::1');
  expect((await score()).voteCount).toBe(6);
});

test('a held vote counts once scans have arrived on three days, whatever dates they carry', async () => {
  const held = (await newVotes(6, { taste: 4 })).at(-1);
  const scan = (daysAgo) => held.call(api.addScan, { body: scanOf(B, server.now - daysAgo * DAY_MS) });
  for (const daysAgo of [9, 8, 7, 6]) await scan(daysAgo);
  for (const voteCount of [5, 6, 6]) {
    server.advance(DAY_MS);
    await scan(0);
    expect((await score()).voteCount).toBe(voteCount);
  }
});

test('a criterion has its own average from its third vote', async () => {
  await newVote({ taste: 5, price: 1 });
  await newVote({ taste: 4, price: 2 });
  const third = await newVote({ taste: 4, scent: 3 });
  expect((await score()).criterionScores).toEqual({ taste: { average: 4.3, voteCount: 3 } });
  expect((await third.rate({ price: 2 })).body.criterionScores).toEqual({
    price: { average: 1.7, voteCount: 3 },
  });
  await third.call(api.deleteMe);
  expect((await score()).criterionScores).toBeUndefined();
});

test.each([
  ['scans', SCANS, api.addScan, ({ id }) => id],
  ['restores', RESTORES, api.restoreScans, ({ id }) => id],
  ['scans from a network', SCANS_BY_NETWORK, api.addScan, () => '127.0.0.1'],
  ['restores from a network', SCANS_BY_NETWORK, api.restoreScans, () => '127.0.0.1'],
])('%s are limited', async (_, limit, endpoint, who) => {
  const shopper = await server.newShopper();
  await useAllButOne(server, limit, who(shopper));
  const send = (scan) => shopper.call(endpoint, { body: { ...scan, items: [scan], scanCount: 1 } });
  expect((await send(scanOf(A, server.now))).status).toBe(200);
  expect((await send(scanOf(B, server.now))).status).toBe(429);
  expect((await shopper.call(api.getScans, { query: {} })).body.items).toHaveLength(1);
});
