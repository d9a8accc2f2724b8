import { BackgroundTaskResult } from 'expo-background-task';

import { A, aRecall, B, backend, barcodeNumber } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { pass, startServices } from '../../../test/startServices';
import { checkRecallsInBackground } from './backgroundCheck';
import { createScriptedGateway } from './gateway';
import { notifications } from './notifications';

const titles = () => phone.notifications.map(({ content }) => content.title);
const HONEY = 'Recall: Miel de lavande';

async function startHavingScanned(barcode, options) {
  const started = await startServices(options);
  await started.shopper.history.record(barcode);
  await pass();
  return started;
}

async function recall(barcode, fields) {
  backend.addRecall(aRecall(barcode, fields));
  await pass();
}

test('a recall of a scanned product is announced once, through refreshes and restarts', async () => {
  const { shopper } = await startHavingScanned(A);
  await recall(B);
  await recall(A);
  expect(phone.notifications).toMatchObject([
    {
      content: {
        title: HONEY,
        body: 'Listeria monocytogenes',
        data: { recallId: aRecall(A).id, barcode: A },
      },
      trigger: { channelId: 'recalls' },
    },
  ]);
  expect(phone.notificationChannels.has('recalls')).toBe(true);
  expect((await shopper.sheets.read(A)).recalls).toHaveLength(1);

  await shopper.alerts.refresh();
  await startServices();
  expect(titles()).toEqual([HONEY]);
});

test('a revised notice is announced again, and a "read" that was waiting does not hide it', async () => {
  const { shopper } = await startHavingScanned(A);
  await recall(A);
  backend.goOffline();
  await shopper.alerts.markRead(aRecall(A).id);
  expect([...shopper.alerts.current().values()]).toMatchObject([{ read: true }]);

  await recall(A, { risk: 'Salmonella' });
  backend.goOnline();
  await pass();
  expect([...shopper.alerts.current().values()]).toMatchObject([{ read: false, edition: 2 }]);
  expect(phone.notifications.map(({ content }) => content.body)).toEqual([
    'Listeria monocytogenes',
    'Salmonella',
  ]);
});

test('a phone with no room left still lists, tags and announces a recall, once', async () => {
  const { shopper } = await startHavingScanned(A);
  phone.storageFull = true;
  await recall(B);
  await recall(A);
  await shopper.alerts.refresh();
  expect([...shopper.alerts.current().values()]).toMatchObject([{ barcode: A, read: false }]);
  expect([A, B].map(shopper.activeRecalls.index.getState().isRecalled)).toEqual([true, true]);
  expect(titles()).toEqual([HONEY]);
});

test('with the toggle off the alert is listed, but not announced then or later', async () => {
  const { app, shopper } = await startHavingScanned(A);
  await app.setNotifications(false);
  await recall(A);
  expect(shopper.alerts.current().size).toBe(1);
  expect(backend.user.settings).toMatchObject({ notificationsOn: false, pushToken: null });

  expect(await app.setNotifications(true)).toBe(true);
  await startServices();
  expect(titles()).toEqual([]);
  expect(backend.user.settings).toMatchObject({ notificationsOn: true, pushToken: expect.any(String) });
});

test('the toggle stays off when the system refuses', async () => {
  phone.permissions.notifications = 'blocked';
  const { app } = await startServices();
  expect(await app.setNotifications(true)).toBe(false);
  expect(app.preferences.getState()).toMatchObject({ notificationsOn: false, pushToken: null });
});

test('a network that lets no socket through gets its alerts by polling', async () => {
  backend.blocksSockets = true;
  await startHavingScanned(A);
  await pass(120_000);
  await recall(A);
  await pass(60_000);
  expect(titles()).toEqual([HONEY]);
});

test('deleting the scan ends its alert', async () => {
  const { shopper } = await startHavingScanned(A);
  await recall(A);
  await shopper.history.clear();
  await pass();
  expect(shopper.alerts.current().size).toBe(0);
});

test('a scripted gateway gives the token and the alerts', async () => {
  const gateway = createScriptedGateway('scripted');
  const { app } = await startServices({ gateway });
  await app.setNotifications(true);
  const barcode = barcodeNumber(1);
  const alert = {
    id: 'one',
    edition: 1,
    read: false,
    barcode,
    recallId: 'r',
    recall: aRecall(barcode),
    product: null,
  };
  const ended = { ...alert, id: 'three', recall: aRecall(barcode, { active: false }) };
  [alert, alert, { ...alert, id: 'two', read: true }, ended].forEach(gateway.emit);
  await pass();
  expect(titles()).toEqual(['Recall: Lot rappelé']);
  expect(backend.user.settings.pushToken).toBe('scripted');
});

test('a tap opens its recall once, even the tap that started the app', async () => {
  await startHavingScanned(A);
  await recall(A);
  [phone.launchNotification] = phone.notifications;
  const opened = [];
  notifications.onOpen((target) => opened.push(target))();
  const stop = notifications.onOpen((target) => opened.push(target));
  expect(opened).toEqual([{ recallId: aRecall(A).id, barcode: A }]);
  phone.tapNotification();
  stop();
  expect(opened).toHaveLength(2);
});

describe('the background check', () => {
  async function runWithNoScreen() {
    phone.appState = 'background';
    const { app } = await startServices({ hasScreen: false });
    checkRecallsInBackground(() => app.shopper.getState().checkRecalls());
    await pass();
    return phone.runBackgroundTasks();
  }

  test('has announced a new recall, in the shopper’s language, by the time it ends', async () => {
    const { app } = await startHavingScanned(A);
    await app.prefer({ language: 'fr' });
    phone.setAppState('background');
    await recall(A);
    expect(await runWithNoScreen()).toEqual([BackgroundTaskResult.Success]);
    expect(titles()).toEqual([expect.stringMatching(/^Produit rappelé\s: Miel de lavande$/)]);
    expect(backend.sockets.size).toBe(0);
  });

  test('first sends a scan made offline, so that its recall is announced in the same run', async () => {
    backend.addRecall(aRecall(B));
    await startServices();
    backend.goOffline();
    const { shopper } = await startHavingScanned(A);
    await shopper.history.record(B);
    backend.isOffline = false;
    await runWithNoScreen();
    expect(titles()).toEqual(['Recall: Sablés au beurre']);
  });

  test('fails, and loses nothing, with no network', async () => {
    backend.goOffline();
    await startHavingScanned(A);
    expect(await runWithNoScreen()).toEqual([BackgroundTaskResult.Failed]);
    backend.goOnline();
    phone.appState = 'active';
    await startServices();
    expect(backend.user.scanCount).toBe(1);
  });
});
