import { api, LIMITS } from '@scanner/domain';
import { beforeEach, expect, test } from 'vitest';

import { numberedBarcode, recallProduct, scanOf, times } from '../../test/fixtures';
import { A, B, C, testServer } from '../../test/server';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

const server = testServer();
let shopper;
beforeEach(async () => void (shopper = await server.newShopper()));

const ago = (ms) => server.now.getTime() - ms;
const send = async (body) => (await shopper.call(api.addScan, { body })).body.scanCount;
const history = async () => (await shopper.call(api.getScans)).body.items;
const alerted = async () =>
  (await shopper.call(api.getAlerts)).body.items.map((alert) => alert.barcode).sort();

test('a replayed scan counts once, whatever the spelling of its code', async () => {
  const scan = scanOf('012345006784', ago(HOUR_MS));
  expect(await send(scan)).toBe(1);
  expect(await send(scan)).toBe(1);
  expect(await send(scanOf('0012345006784', ago(HOUR_MS)))).toBe(1);
  expect(await history()).toEqual([{ ...scan, barcode: '00012345006784' }]);
});

test('the 5-second rule goes by scan times, in either order of arrival', async () => {
  expect(await send(scanOf(A, ago(60_000)))).toBe(1);
  expect(await send(scanOf(A, ago(55_000)))).toBe(1);
  expect(await send(scanOf(A, ago(65_000)))).toBe(1);
  expect(await send(scanOf(A, ago(54_999)))).toBe(2);
  expect(await send(scanOf(B, ago(55_000)))).toBe(3);
  server.advance(HOUR_MS);
  expect(await send(scanOf(B, ago(HOUR_MS + 54_000)))).toBe(3);
});

test('simultaneous scans count exactly', async () => {
  await Promise.all([
    ...times(10, (index) => send(scanOf(A, ago(index * 100)))),
    ...times(10, (index) => send(scanOf(numberedBarcode(index), ago(0)))),
  ]);
  expect((await shopper.call(api.getMe)).body.scanCount).toBe(11);
  expect(await history()).toHaveLength(11);
});

test('future times are clamped, and the rule still goes by the clock of the phone', async () => {
  expect(await send(scanOf(A, ago(-DAY_MS)))).toBe(1);
  expect(await send(scanOf(A, ago(-DAY_MS - 2000)))).toBe(1);
  expect(await send(scanOf(A, ago(-DAY_MS - MINUTE_MS)))).toBe(2);
  expect(await send({ ...scanOf(B, 0), scannedAt: '9999-12-31T23:59:59-23:00' })).toBe(3);
  expect((await history()).map((scan) => scan.scannedAt)).toEqual(times(3, () => server.now.toISOString()));
});

test('a deleted scan keeps its count, and neither it nor its repeat comes back', async () => {
  const [scan, repeat] = [scanOf(A, ago(2000)), scanOf(A, ago(1000))];
  await send(scan);
  await send(repeat);
  expect((await shopper.call(api.deleteScan, { params: scan })).status).toBe(204);
  expect((await shopper.call(api.deleteScan, { params: scan })).status).toBe(204);
  expect(await send(scan)).toBe(1);
  expect(await send(repeat)).toBe(1);
  expect(await history()).toEqual([]);
});

test("one shopper cannot delete or block another's scan", async () => {
  const scan = scanOf(A, ago(0));
  const other = await server.newShopper();
  await other.call(api.addScan, { body: scan });
  expect(await send(scan)).toBe(1);
  await other.call(api.deleteScan, { params: scan });
  await other.call(api.clearScans);
  expect(await history()).toEqual([scan]);
});

test('clearing stops at `until`, and ends the alerts of what is no longer watched', async () => {
  for (const [index, barcode] of [A, B, C].entries()) {
    await recallProduct(server, barcode);
    await send(scanOf(barcode, ago(index * MINUTE_MS)));
  }
  await shopper.call(api.putListItem, { params: { list: 'favourite', barcode: C }, body: {} });
  expect(await alerted()).toEqual([A, B, C]);

  await shopper.call(api.clearScans, { query: { until: new Date(ago(MINUTE_MS)).toISOString() } });
  expect(await history()).toMatchObject([{ barcode: A }]);
  expect(await alerted()).toEqual([A, C]);
  await shopper.call(api.clearScans);
  expect(await history()).toEqual([]);
  expect(await alerted()).toEqual([C]);
});

test('restoring is idempotent, keeps the greater count and raises alerts', async () => {
  await recallProduct(server, B);
  const items = [scanOf(A, ago(1000)), scanOf(B, ago(2000))];
  const restore = async (body) => (await shopper.call(api.restoreScans, { body })).body.scanCount;
  expect(await restore({ items: [...items, ...items], scanCount: 40 })).toBe(40);
  expect(await send(items[0])).toBe(40);
  expect(await send(scanOf(C, ago(0)))).toBe(41);
  expect(await restore({ items, scanCount: 40 })).toBe(41);
  expect(await restore({ items: [], scanCount: 60 })).toBe(60);
  expect(await history()).toMatchObject([{ barcode: C }, ...items]);
  expect(await alerted()).toEqual([B]);
});

test('pages hold every scan once, newest first, even when times are equal', async () => {
  const all = times(LIMITS.scansPerPage * 2, (index) => scanOf(numberedBarcode(index), ago(index % 7)));
  for (const items of [all.slice(0, LIMITS.scansPerPage), all.slice(LIMITS.scansPerPage)]) {
    await shopper.call(api.restoreScans, { body: { items, scanCount: 0 } });
  }
  const first = (await shopper.call(api.getScans)).body;
  const second = (await shopper.call(api.getScans, { query: { cursor: first.next } })).body;
  const keyOf = (scan) => `${scan.scannedAt} ${scan.id}`;
  expect([...first.items, ...second.items].map(keyOf)).toEqual(all.map(keyOf).sort().reverse());
  expect(second.next).toBeNull();
  expect((await shopper.call(api.getScans, { query: { cursor: 'page-2' } })).body.error).toBe(
    'cursor_invalid',
  );
});
