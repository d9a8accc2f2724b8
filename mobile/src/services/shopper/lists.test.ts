import { LIMITS } from '@scanner/domain';

import { A, B, backend, barcodeNumber, C } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { listsOf, pass, startServices, waitingKinds } from '../../../test/startServices';

const products = (...barcodes) => barcodes.map((barcode) => ({ barcode }));
const tick = ({ lists }, key, list = 'repurchase') => lists.update({ list, key }, () => ({ ticked: true }));
const entryOf = ({ lists }, key) => lists.current().get(`repurchase/${key}`);
const shown = ({ lists }) => listsOf(lists.current());
const saved = () => listsOf(backend.user.items);
const row = (ticked, quantity = 1) => ({ ticked, quantity });

async function startWith(...barcodes) {
  const { shopper } = await startServices();
  await shopper.lists.add('repurchase', products(...barcodes));
  await pass();
  return shopper;
}

/** Every state of the lists that a screen could draw from now on. */
function watch(shopper) {
  const states = [shown(shopper)];
  shopper.lists.rows.subscribe((rows) => states.push(listsOf(rows)));
  return states;
}

describe('syncing', () => {
  test('12 items are there at once, and can be ticked, while the server never answers', async () => {
    const barcodes = Array.from({ length: 12 }, (_, number) => barcodeNumber(number));
    await startWith(...barcodes);
    backend.neverAnswers = true;
    const { shopper } = await startServices();

    expect((await shopper.lists.load()).size).toBe(12);
    for (const barcode of barcodes) await tick(shopper, barcode);
    await pass(30_000);
    expect(Object.values(shown(shopper))).toEqual(Array(12).fill(row(true)));

    backend.neverAnswers = false;
    await pass(30_000);
    expect(saved()).toEqual(shown(shopper));
  });

  test('a removal and a tick made offline hold before, during and after the sync', async () => {
    const before = await startWith(A, B);
    backend.goOffline();
    await before.lists.remove([entryOf(before, A)]);
    await tick(before, B);
    const wanted = { [`repurchase/${B}`]: row(true) };

    const { shopper } = await startServices();
    await shopper.lists.load();
    const states = watch(shopper);
    const removal = backend.hold('deleteListItem');
    backend.goOnline();
    await pass();
    expect(saved()).toEqual({ [`repurchase/${B}`]: row(false) });
    removal.release();
    await pass();

    for (const state of states) expect(state).toEqual(wanted);
    expect(saved()).toEqual(wanted);
    expect(waitingKinds(shopper)).toEqual([]);
  });

  test.each([0, 1, 2, 3])(
    'a stale refresh that arrives after %i of three ticks undoes none',
    async (replies) => {
      const shopper = await startWith(A, B, C);
      const stale = backend.hold('getLists');
      const refresh = shopper.lists.refresh();
      await stale.arrived;
      const ticks = [A, B, C].map(() => backend.hold('patchListItem'));
      await Promise.all([A, B, C].map((barcode) => tick(shopper, barcode)));
      const states = watch(shopper);

      for (const reply of [...ticks.slice(0, replies), stale, ...ticks.slice(replies)]) {
        reply.release();
        await pass();
      }
      await refresh;
      for (const state of states) expect(Object.values(state)).toEqual([row(true), row(true), row(true)]);
      expect(saved()).toEqual(shown(shopper));
    },
  );

  test('a refresh still brings in the server’s rows when edits are delivered during every fetch', async () => {
    const shopper = await startWith(A, B);
    backend.user.items.delete(`repurchase/${B}`);
    backend.override('getLists', async (request, usual) => {
      const reply = structuredClone(usual(request));
      await shopper.lists.update(entryOf(shopper, A), ({ quantity }) => ({ quantity: quantity + 1 }));
      await pass();
      return reply;
    });
    await shopper.lists.refresh();
    expect(shown(shopper)).toEqual({ [`repurchase/${A}`]: row(false, 2) });
  });

  test('a refresh asks only for what changed, and for everything when a stored row has been lost', async () => {
    await (await startWith(A, B)).lists.refresh();
    const answers = [];
    backend.override('getLists', (request, usual) => answers[answers.push(usual(request)) - 1]);
    await startServices();
    expect(answers.map(({ items }) => items)).toEqual([[]]);

    phone.storage.delete(`shopper/lists/repurchase/${B}`);
    expect(shown((await startServices()).shopper)).toEqual(saved());
  });

  test('a write whose reply is lost has one effect', async () => {
    const { shopper } = await startServices();
    backend.loseReply('putListLine');
    backend.loseReply('addScan');
    await shopper.lists.add('repurchase', [{ text: 'bananas' }]);
    await shopper.history.record(A);
    await pass(5000);

    const [first, replay, ...more] = backend.requestsTo('putListLine');
    expect([replay, more]).toEqual([first, []]);
    expect(saved()).toEqual({ 'repurchase/bananas': row(false) });
    expect(backend.requestsTo('addScan')).toHaveLength(2);
    expect([backend.user.scanCount, shopper.history.stats.value.getState().scanCount]).toEqual([1, 1]);
  });

  test('edits made after the clock was set back still win', async () => {
    await startWith(A);
    jest.setSystemTime(new Date('2020-01-01'));
    const { shopper } = await startServices();
    await tick(shopper, A);
    await pass();
    expect(saved()).toEqual({ [`repurchase/${A}`]: row(true) });
  });

  test('a tick changes one row, and leaves history alone', async () => {
    const shopper = await startWith(A, B);
    await shopper.history.record(C);
    await pass();
    const [other, history] = [entryOf(shopper, B), await shopper.history.load()];
    const states = watch(shopper);
    await tick(shopper, A);
    await pass();
    await shopper.lists.refresh();

    expect(states).toHaveLength(2);
    expect(entryOf(shopper, B)).toBe(other);
    expect(shopper.history.current()).toBe(history);
  });
});

describe('editing', () => {
  test('a product is on each list once, and so is a line however it is spelt', async () => {
    const { lists } = await startWith(A);
    expect(await lists.add('repurchase', [{ barcode: A }, { text: 'Café' }, { text: 'cafe' }])).toEqual({
      added: 1,
      duplicates: 2,
      overflow: 0,
    });
    const twice = await Promise.all([1, 2].map(() => lists.add('favourite', products(A))));
    expect(twice.map(({ added }) => added)).toEqual([1, 0]);
  });

  test('undo puts a row back in its place, with its quantity and tick', async () => {
    const shopper = await startWith(A, B, C);
    await shopper.lists.update(entryOf(shopper, B), () => ({ ticked: true, quantity: 3 }));
    const entry = entryOf(shopper, B);
    await shopper.lists.remove([entry]);
    await pass();
    await shopper.lists.putBack([entry]);
    await pass();
    await shopper.lists.refresh();
    expect(entryOf(shopper, B)).toEqual(entry);
  });

  test('"Clear ticked" removes from Repurchase, and only unticks in Favourites', async () => {
    const shopper = await startWith(A, B);
    await shopper.lists.add('favourite', products(A));
    for (const list of ['repurchase', 'favourite']) {
      await tick(shopper, A, list);
      expect(await shopper.lists.clearTicked(list)).toMatchObject([{ barcode: A, ticked: true }]);
    }
    await pass();
    expect(saved()).toEqual({ [`repurchase/${B}`]: row(false), [`favourite/${A}`]: row(false) });
  });

  test('what does not fit on a full list is counted, and not queued', async () => {
    backend.goOffline();
    const { shopper } = await startServices();
    const lines = Array.from({ length: LIMITS.listItems + 2 }, (_, number) => ({ text: `line ${number}` }));
    expect(await shopper.lists.add('repurchase', lines)).toEqual({ added: 1000, duplicates: 0, overflow: 2 });
    expect(waitingKinds(shopper)).toHaveLength(1000);
  });
});
