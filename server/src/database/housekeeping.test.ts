import { api } from '@scanner/domain';
import { expect, test } from 'vitest';

import { enrol, mailedCode, scanOf, signIn } from '../../test/fixtures';
import { A, B, testServer } from '../../test/server';
import { rateWindows } from '../http/tables';
import { listItems } from '../lists/tables';
import { makerSessions, signInCodes } from '../makers/tables';
import { ratings } from '../ratings/tables';
import { latestScans } from '../scans/tables';
import { shares } from '../shares/tables';
import { DAY_MS } from '../time';
import { startHousekeeping } from './housekeeping';

const server = testServer();
const TABLES = { rateWindows, signInCodes, makerSessions, latestScans, listItems, ratings };

async function countsAfter(days) {
  server.advance(days * DAY_MS);
  await startHousekeeping(server.deps).stop();
  const counts = Object.entries(TABLES).map(async ([name, table]) => [name, await server.db.$count(table)]);
  return Object.fromEntries(await Promise.all(counts));
}

test('what has run out goes, and nothing before its time', async () => {
  await enrol(server, 'Rucher', 'contact@rucher.example');
  await signIn(server, 'contact@rucher.example');
  await mailedCode(server, 'contact@rucher.example');
  await server.addProduct(A);
  const shopper = await server.newShopper();
  await shopper.call(api.addScan, { body: scanOf(A, server.now) });
  await shopper.call(api.putRating, { params: { barcode: A }, body: { criteria: { taste: 4 } } });
  await shopper.call(api.deleteRating, { params: { barcode: B } });
  await shopper.call(api.putListItem, { params: { list: 'favourite', barcode: A }, body: {} });
  await shopper.call(api.deleteListItem, { params: { list: 'favourite', barcode: B } });
  const { body: params } = await shopper.call(api.createShare, { body: { kind: 'product', barcode: A } });

  const fresh = {
    rateWindows: 8,
    signInCodes: 1,
    makerSessions: 1,
    latestScans: 1,
    listItems: 2,
    ratings: 2,
  };
  expect(await countsAfter(0)).toEqual(fresh);
  expect(await countsAfter(1)).toEqual({ ...fresh, rateWindows: 0, signInCodes: 0 });
  expect((await server.call(api.getShare, { params })).body.items).toHaveLength(1);

  expect(await countsAfter(30)).toMatchObject({ makerSessions: 0, latestScans: 0, listItems: 2, ratings: 2 });
  expect(await server.db.select().from(shares)).toMatchObject([{ items: [] }]);
  expect((await server.call(api.getShare, { params })).status).toBe(410);

  expect(await countsAfter(150)).toMatchObject({ listItems: 1, ratings: 1 });
  expect((await shopper.call(api.getLists)).body.items).toMatchObject([{ barcode: A }]);
  expect((await shopper.call(api.getRatings)).body.items).toMatchObject([{ barcode: A }]);
  expect(server.logs).toEqual([]);
});
