import { A, B, backend, C } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { killApp } from '../../../test/process';
import { listsOf, pass, startServices, waitingKinds } from '../../../test/startServices';

const scanned = (scans) => [...scans.values()].map((scan) => scan.barcode).sort();

/** Two scans of which one was deleted, a favourite, a rating and a setting, all on the server. */
async function startWithData() {
  const started = await startServices({ preferences: { handedness: 'left' } });
  const { history, lists, ratings } = started.shopper;
  await history.record(C);
  await history.forget([...(await history.load()).values()][0]);
  await history.record(A);
  await lists.add('favourite', [{ barcode: A, quantity: 2 }]);
  await ratings.save(A, { taste: 5 });
  await pass();
  return started;
}

function expectDataOn(user) {
  expect(listsOf(user.items)[`favourite/${A}`]).toEqual({ ticked: false, quantity: 2 });
  expect(user.ratings.get(A)).toEqual({ taste: 5 });
  expect(user.settings.handedness).toBe('left');
}

test('a first launch needs no network, and what was done meanwhile reaches the first identity', async () => {
  backend.goOffline();
  const { shopper } = await startWithData();
  expect(phone.keychain.size).toBe(0);
  backend.goOnline();
  await pass();

  expect(backend.requestsTo('createIdentity')).toHaveLength(1);
  expect(phone.keychain.get('shopper.token')).toBe(backend.user.token);
  expect([...phone.storage.values()].join()).not.toContain(backend.user.token);
  expectDataOn(backend.user);
  expect([scanned(backend.user.scans), backend.user.scanCount]).toEqual([[A], 2]);
  expect(waitingKinds(shopper)).toEqual([]);
});

test('when the server forgets the shopper while writes wait, one new identity gets everything', async () => {
  await startWithData();
  backend.goOffline();
  const { shopper } = await startServices();
  await shopper.history.record(B);
  await shopper.lists.add('repurchase', [{ text: 'bananas' }]);
  const lists = listsOf(shopper.lists.current());
  const states = [];
  shopper.lists.rows.subscribe((rows) => states.push(listsOf(rows)));

  backend.forgetUsers();
  backend.goOnline();
  await pass(2000);

  expect(backend.requestsTo('createIdentity')).toHaveLength(2);
  expectDataOn(backend.user);
  for (const state of [listsOf(backend.user.items), ...states]) expect(state).toEqual(lists);
  expect([scanned(backend.user.scans), backend.user.scanCount]).toEqual([[A, B], 3]);
  expect([...backend.sockets]).toMatchObject([{ token: backend.user.token }]);
});

test('killed just after getting the new token, the app still sends everything', async () => {
  await startWithData();
  backend.forgetUsers();
  const { keychain } = phone;
  let killed;
  keychain.set = (...entry) => {
    Map.prototype.set.apply(keychain, entry);
    killed = killApp();
  };
  await pass(2000);
  await killed;
  expect(backend.user.items.size).toBe(0);

  await startServices();
  expect(backend.store.users.size).toBe(1);
  expectDataOn(backend.user);
});

test('a locked keychain is waited out, and never taken for a fresh install', async () => {
  await startWithData();
  phone.keychainLocked = true;
  const { shopper } = await startServices();
  await shopper.lists.add('repurchase', [{ barcode: B }]);
  await pass(10_000);
  expect(shopper.lists.current().size).toBe(2);
  expect((await shopper.sheets.fetch(C)).product.name).toBe('Shampoing doux');

  phone.keychainLocked = false;
  await pass(20_000);
  expect(backend.requestsTo('createIdentity')).toHaveLength(1);
  expect(backend.user.items.size).toBe(2);
});

test('after a reinstall, the token left in the keychain brings everything back', async () => {
  await startWithData();
  await killApp();
  phone.storage.clear();
  const { shopper } = await startServices();

  expect(backend.store.users.size).toBe(1);
  expect(listsOf(await shopper.lists.load())).toEqual(listsOf(backend.user.items));
  expect(scanned(await shopper.history.load())).toEqual([A]);
  expect(shopper.history.stats.value.getState().scanCount).toBe(2);
  expect((await shopper.ratings.load()).get(A)).toEqual({ taste: 5 });
});

test('history is sent again even if its count was unreadable', async () => {
  await startWithData();
  await killApp();
  phone.storage.set('shopper/tally', '{');
  backend.forgetUsers();
  await startServices();
  expect(scanned(backend.user.scans)).toEqual([A]);
});
