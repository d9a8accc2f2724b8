import { A, aRecall, B, backend, C } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { killApp } from '../../../test/process';
import { listsOf, pass, startServices, waitingKinds } from '../../../test/startServices';

const names = (rows) => Object.keys(listsOf(rows)).sort();
const [rowA, rowB] = [A, B].map((barcode) => `repurchase/${barcode}`);
const add = (shopper, ...barcodes) =>
  shopper.lists.add(
    'repurchase',
    barcodes.map((barcode) => ({ barcode })),
  );

describe('with the phone’s storage full', () => {
  test('an edit fails and is not shown, the shopper is told, and the rest is kept', async () => {
    const { app, shopper, problems } = await startServices();
    await add(shopper, A);
    await pass();
    phone.storageFull = true;
    await expect(add(shopper, B)).rejects.toThrow();
    await expect(app.prefer({ handedness: 'left' })).rejects.toThrow();
    expect(problems).toContainEqual({ kind: 'storageFull' });
    expect([names(shopper.lists.current()), app.preferences.getState().handedness]).toEqual([
      [rowA],
      'right',
    ]);

    phone.storageFull = false;
    await add(shopper, B);
    await pass();
    expect(names(backend.user.items)).toEqual([rowA, rowB]);
  });

  test('a change that was delivered stays in the outbox until its effect can be stored', async () => {
    const { shopper } = await startServices();
    await add(shopper, A);
    phone.storageFull = true;
    await pass(5000);
    expect([names(shopper.lists.current()), waitingKinds(shopper)]).toEqual([[rowA], ['list.add']]);
    phone.storageFull = false;
    await pass(10_000);
    expect([names(shopper.lists.current()), waitingKinds(shopper)]).toEqual([[rowA], []]);
  });

  test('a sheet and its recall are still shown, even on a first launch', async () => {
    backend.addRecall(aRecall(C));
    phone.storageFull = true;
    const { shopper } = await startServices();
    await shopper.sheets.fetch(C);
    expect(await shopper.sheets.read(C)).toMatchObject({
      product: { barcode: C },
      recalls: [{ active: true }],
    });
  });
});

describe.each([
  ['cut off', (raw) => raw.slice(0, 20)],
  ['of an unknown version', (raw) => raw.replace('"v":1', '"v":99')],
  ['of another shape', () => '{"v":1,"data":{"kind":"list.put"}}'],
])('an entry that is %s', (_, spoil) => {
  async function restartWithSpoiled(isChosen) {
    await killApp();
    const [key, raw] = [...phone.storage].find(isChosen);
    phone.storage.set(key, spoil(raw));
    return Object.assign(await startServices(), { spoiled: spoil(raw) });
  }

  test('in the outbox is reported once and set aside, and the others are sent', async () => {
    const before = await startServices();
    backend.goOffline();
    await add(before.shopper, A, B);
    const { problems, spoiled } = await restartWithSpoiled(
      ([key, raw]) => key.includes('outbox') && raw.includes(A),
    );
    expect(problems).toEqual([{ kind: 'unreadable' }]);
    expect([...phone.storage].find(([, raw]) => raw === spoiled)[0]).toMatch(/^shopper\/unreadable\//);

    backend.goOnline();
    expect((await startServices()).problems).toEqual([]);
    expect(names(backend.user.items)).toEqual([rowB]);
  });

  test('on a list is reported, and comes back from the server', async () => {
    await add((await startServices()).shopper, A, B);
    await pass();
    backend.goOffline();
    const { shopper, problems } = await restartWithSpoiled(([key]) => key === `shopper/lists/${rowA}`);
    expect(names(await shopper.lists.load())).toEqual([rowB]);
    expect(problems).toEqual([{ kind: 'unreadable' }]);
    backend.goOnline();
    await pass();
    expect(names(shopper.lists.current())).toEqual([rowA, rowB]);
  });
});
