import { api, LIMITS } from '@scanner/domain';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { numberedBarcode, recallProduct, times } from '../../test/fixtures';
import { A, B, C, testServer } from '../../test/server';
import { MINUTE_MS } from '../time';
import { listItems } from './tables';

const server = testServer();
let shopper;
beforeEach(async () => void (shopper = await server.newShopper()));

const list = 'repurchase';
const put = (barcode, body = {}, to = list) =>
  shopper.call(api.putListItem, { params: { list: to, barcode }, body });
const remove = (barcode, revision) =>
  shopper.call(api.deleteListItem, { params: { list, barcode }, query: { revision } });
const items = async () => (await shopper.call(api.getLists)).body.items;

test('a product is on each list once, in any spelling, known to the catalogue or not', async () => {
  await server.addProduct('00012345006784', { name: 'Cookies' });
  await put('012345006784');
  await put('0012345006784', { ticked: true, quantity: 3 });
  server.advance(1);
  await put('012345006784', {}, 'favourite');
  server.advance(1);
  await put(B);
  expect(await items()).toMatchObject([
    { list, barcode: B, text: null, product: null },
    { list: 'favourite', ticked: false, quantity: 1, product: { name: 'Cookies' } },
    { list, barcode: '00012345006784', ticked: true, quantity: 3 },
  ]);
  expect((await (await server.newShopper()).call(api.getLists)).body.items).toEqual([]);
});

test('a line keeps the id in its path, and its text as typed', async () => {
  const params = { list, id: crypto.randomUUID() };
  await shopper.call(api.putListLine, { params, body: { text: '<b>lait</b>', quantity: 6, revision: 1 } });
  expect(await items()).toMatchObject([{ id: params.id, barcode: null, text: '<b>lait</b>', quantity: 6 }]);
  await shopper.call(api.deleteListLine, { params, query: { revision: 2 } });
  await shopper.call(api.putListLine, { params, body: { text: 'lait', revision: 1 } });
  expect(await items()).toEqual([]);
  expect(await server.db.select().from(listItems)).toMatchObject([{ text: null }]);
  await shopper.call(api.putListLine, { params, body: { text: 'lait', revision: 3 } });
  expect(await items()).toMatchObject([{ id: params.id, text: 'lait' }]);
});

test('an edit keeps the date added, undo brings it back, and adding anew starts afresh', async () => {
  await put(A, { quantity: 2 });
  const [{ addedAt }] = await items();
  server.advance(MINUTE_MS);
  await put(A, { quantity: 2, ticked: true });
  expect(await items()).toMatchObject([{ addedAt }]);
  await remove(A);
  await put(A, { quantity: 2, ticked: true, addedAt });
  expect(await items()).toMatchObject([{ addedAt, quantity: 2, ticked: true }]);
  await remove(A);
  await put(A);
  expect(await items()).toMatchObject([{ addedAt: server.now.toISOString(), quantity: 1, ticked: false }]);
  await put(A, { addedAt: '2031-01-01T01:00:00+01:00' });
  expect(await items()).toMatchObject([{ addedAt: '2031-01-01T00:00:00.000Z' }]);
});

test('a request without a revision applies, and does not let an older one through', async () => {
  await put(A, { quantity: 5, revision: 5 });
  await put(A, { quantity: 2 });
  expect((await put(A, { quantity: 5, revision: 5 })).status).toBe(204);
  expect(await items()).toMatchObject([{ quantity: 2 }]);
});

test('edits end the same in any order, replayed and at once', async () => {
  const edit = fc.record({ barcode: fc.constantFrom(A, B, C), quantity: fc.integer({ min: 0, max: 3 }) });
  const deliveries = fc
    .array(edit, { minLength: 1, maxLength: 8 })
    .map((edits) => edits.map((one, revision) => ({ ...one, revision })))
    .chain((edits) => fc.shuffledSubarray([...edits, ...edits], { minLength: edits.length * 2 }));

  const property = fc.asyncProperty(deliveries, async (edits) => {
    shopper = await server.newShopper();
    await Promise.all(
      edits.map(({ barcode, quantity, revision }) =>
        quantity ? put(barcode, { quantity, revision }) : remove(barcode, revision),
      ),
    );
    const model = new Map(
      edits.toSorted((a, b) => a.revision - b.revision).map((one) => [one.barcode, one.quantity]),
    );
    const expected = [...model].filter(([, quantity]) => quantity > 0).sort();
    expect((await items()).map((item) => [item.barcode, item.quantity]).sort()).toEqual(expected);
  });
  await fc.assert(property, { seed: 4, numRuns: 25 });
});

test('a list stops at exactly 1,000 items, and can still be edited', async () => {
  const filled = times(LIMITS.listItems - 3, numberedBarcode);
  await server.db
    .insert(listItems)
    .values(
      filled.map((barcode) => ({ userId: shopper.id, list, itemKey: barcode, barcode, addedAt: server.now })),
    );

  const replies = await Promise.all(times(10, (index) => put(numberedBarcode(5000 + index))));
  expect(replies.filter(({ status }) => status === 204)).toHaveLength(3);
  expect(await items()).toHaveLength(LIMITS.listItems);
  expect(
    await shopper.call(api.putListLine, {
      params: { list, id: crypto.randomUUID() },
      body: { text: 'lait' },
    }),
  ).toMatchObject({ status: 409, body: { error: 'list_full', message: expect.stringContaining('1000') } });

  expect((await put(filled[0], { ticked: true })).status).toBe(204);
  expect((await put(A, {}, 'favourite')).status).toBe(204);
  await remove(filled[0]);
  expect((await put(A)).status).toBe(204);
  expect((await put(filled[0])).status).toBe(409);
});

test('adding a recalled product raises its alert, unless the request is outdated', async () => {
  await recallProduct(server, A);
  await recallProduct(server, B);
  await put(A);
  await remove(B, 2);
  await put(B, { revision: 1 });
  expect((await shopper.call(api.getAlerts)).body.items).toMatchObject([{ barcode: A }]);
});
