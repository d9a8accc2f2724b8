import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';

import { A, aRecall, B, backend } from '../../test/backend';
import { phone } from '../../test/phone';
import { killApp } from '../../test/process';
import { pass, startServices } from '../../test/startServices';

async function startWithData() {
  backend.addRecall(aRecall(B));
  const started = await startServices({ preferences: { language: 'fr', pushToken: 'direct:old' } });
  await started.shopper.history.record(B);
  await started.shopper.lists.add('favourite', [{ barcode: A }, { text: 'bananas' }]);
  await started.shopper.ratings.save(A, { taste: 5 });
  await pass();
  expect(phone.notifications).toHaveLength(1);
  return Object.assign(started, { oldToken: backend.user.token });
}

async function expectPhoneEmpty({ shopper }) {
  const rows = await Promise.all(
    ['lists', 'history', 'ratings', 'alerts'].map((name) => shopper[name].load()),
  );
  expect(rows.map(({ size }) => size)).toEqual([0, 0, 0, 0]);
  expect(shopper.history.stats.value.getState().scanCount).toBe(0);
  // The list of active recalls is everyone's, and is fetched again.
  const stored = [...phone.storage].filter(([key]) => key !== 'shopper/activeRecalls').join();
  for (const trace of [A, B, 'bananas', 'direct:old']) expect(stored).not.toContain(trace);
  expect(new Directory(Paths.document, 'photos').exists).toBe(false);
  expect(phone.notifications).toEqual([]);
}

function expectOnlyANewEmptyUser(oldToken) {
  const [user, ...others] = backend.store.users.values();
  expect(others).toEqual([]);
  expect(user.token).not.toBe(oldToken);
  expect([user.items.size, user.scans.size, user.ratings.size, user.scanCount]).toEqual([0, 0, 0, 0]);
  expect(user.settings).toMatchObject({ language: 'fr', pushToken: null });
  expect([...phone.keychain]).toEqual([['shopper.token', user.token]]);
}

afterEach(() => jest.restoreAllMocks());

test('online, phone and server are emptied and a new identity starts', async () => {
  const started = await startWithData();
  await started.app.deleteMyData();
  await pass();
  await expectPhoneEmpty(started);
  expectOnlyANewEmptyUser(started.oldToken);
});

test('offline, the phone is wiped at once, and the old token later sends nothing but the deletion', async () => {
  const started = await startWithData();
  backend.goOffline();
  await started.shopper.lists.add('repurchase', [{ barcode: B }]);
  await started.app.deleteMyData();
  await expectPhoneEmpty(started);

  await startServices();
  backend.requests = [];
  backend.loseReply('deleteMe');
  backend.goOnline();
  await pass(5000);
  const sent = backend.requests.filter(({ token }) => token === started.oldToken).map(({ name }) => name);
  expect(sent).toEqual(['deleteMe', 'deleteMe']);
  expectOnlyANewEmptyUser(started.oldToken);
});

test('replies that arrive after the deletion bring nothing back', async () => {
  const started = await startWithData();
  const late = ['getLists', 'getSheet', 'putListItem'].map(backend.hold);
  const { lists, sheets } = started.shopper;
  phone.setAppState('background');
  phone.setAppState('active');
  const underWay = Promise.allSettled([sheets.fetch(A), lists.add('repurchase', [{ barcode: B }])]);
  await pass();
  await started.app.deleteMyData();
  await pass();
  late.forEach((reply) => reply.release());
  await underWay;
  await pass(5000);
  await expectPhoneEmpty(started);
  expectOnlyANewEmptyUser(started.oldToken);
  expect(started.problems).toEqual([]);
});

test('killed before the wipe, the app finishes it at its next start', async () => {
  const started = await startWithData();
  const killed = new Promise((resolve) =>
    jest.spyOn(AsyncStorage, 'multiRemove').mockImplementationOnce(() => {
      resolve(killApp());
      return new Promise(() => undefined);
    }),
  );
  void started.app.deleteMyData();
  await killed;
  expect([...phone.storage.keys()]).toContain(`shopper/ratings/${A}`);

  await expectPhoneEmpty(await startServices());
  expectOnlyANewEmptyUser(started.oldToken);
});

test('a wipe that fails is reported, and never ends with the data under a new identity', async () => {
  const started = await startWithData();
  jest.spyOn(AsyncStorage, 'multiRemove').mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(started.app.deleteMyData()).rejects.toThrow('disk');
  backend.goOffline();
  backend.goOnline();
  await pass();

  await expectPhoneEmpty(await startServices());
  expectOnlyANewEmptyUser(started.oldToken);
});

test('with the keychain locked it fails whole, and the app goes on', async () => {
  const { app, shopper } = await startWithData();
  phone.keychainLocked = true;
  await expect(app.deleteMyData()).rejects.toThrow();
  await shopper.lists.add('repurchase', [{ barcode: B }]);
  await pass();
  expect(backend.user.items.size).toBe(3);
});
