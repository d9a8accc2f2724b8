/** storedFormat1.json is what released apps have on phones. Never edit an entry to make this pass: only add. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '@scanner/domain';

import { A, B, backend } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { listsOf, pass, startServices, waitingKinds } from '../../../test/startServices';
import stored from '../../../test/storedFormat1.json';

const RELEASED_KINDS = [
  'alert.read',
  'list.put',
  'list.remove',
  'message.send',
  'product.submit',
  'rating.delete',
  'rating.put',
  'scan.add',
  'scan.delete',
  'scans.clear',
  'scans.restore',
  'settings',
  'thread.read',
];

const LISTS = Object.fromEntries(
  [`repurchase/${A}`, 'repurchase/bananes', `favourite/${B}`].map((key) => [
    key,
    { ticked: true, quantity: 2 },
  ]),
);

beforeEach(() => {
  phone.storage = new Map(Object.entries(stored.storage).map(([key, value]) => [key, JSON.stringify(value)]));
  phone.keychain = new Map(Object.entries(stored.keychain));
  backend.goOffline();
});

test('every kind of key and of change that format 1 stored still opens', async () => {
  const multiGet = jest.spyOn(AsyncStorage, 'multiGet');
  // With a screen, the app would act on the stored `resendDue` before NetInfo's first answer.
  const { app, shopper, problems } = await startServices({ hasScreen: false });
  await shopper.activeRecalls.load();
  expect(waitingKinds(shopper).sort()).toEqual(RELEASED_KINDS);
  expect(app.preferences.getState()).toMatchObject({ language: 'fr', handedness: 'left', theme: 'light' });
  expect(listsOf(await shopper.lists.load())).toEqual(LISTS);
  expect([...(await shopper.history.load()).values()].map((scan) => scan.barcode)).toEqual([A, B]);
  expect(shopper.history.stats.value.getState()).toEqual({ scanCount: 12, lastBarcode: B });
  expect(Object.fromEntries(await shopper.ratings.load())).toEqual({
    [A]: { taste: 5, price: 3 },
    [B]: { price: 2 },
  });
  expect(await shopper.sheets.read(A)).toMatchObject(stored.storage[`shopper/sheets/${A}`].data);
  expect((await shopper.sheets.summaries.load()).get(A).product.name).toBe('Miel de lavande');
  expect(shopper.activeRecalls.index.getState().isRecalled(B)).toBe(true);
  expect(shopper.queryClient.getQueryData(['latest'])).toMatchObject([{ barcode: A }]);

  await app.maker.load();
  const services = app.maker.services.getState();
  expect((await services.account.load()).storeUrl).toBe('https://miel.example/');
  const chats = [shopper.chat.threadStore, services.threadStore].flatMap(({ threads, messages }) => [
    threads,
    messages,
  ]);
  for (const rows of [...chats, shopper.alerts, shopper.outbox.refused])
    expect((await rows.load()).size).toBe(1);

  // One key is read only before the first request.
  await shopper.call(api.getMe, {}).catch(() => undefined);
  const read = multiGet.mock.calls.flat(2);
  expect(Object.keys(stored.storage).filter((key) => !read.includes(key))).toEqual([]);
  expect(problems).toEqual([]);
});

test('and its lists, scans and ratings still reach the server, with no alert announced again', async () => {
  for (const key of phone.storage.keys())
    if (/"kind":"(message|thread)\./.test(phone.storage.get(key))) phone.storage.delete(key);
  backend.goOnline();
  const { shopper, problems } = await startServices();
  await pass(2000);
  expect([waitingKinds(shopper), problems, phone.notifications]).toEqual([[], [], []]);
  expect(listsOf(backend.user.items)).toEqual(LISTS);
  expect([backend.user.scanCount, backend.user.scans.size, backend.user.ratings.size]).toEqual([12, 2, 2]);
});
