import { A, aRecall, B, backend, barcodeNumber } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { pass, startServices } from '../../../test/startServices';
import { ExpectedError } from '../../utils/errors';
import { fileStore } from '../files/fileStore';

const indexOf = ({ activeRecalls }) => activeRecalls.load().then(activeRecalls.index.getState);
const lotOf = async (shopper, barcode) => {
  const ids = (await indexOf(shopper)).noticesOf(barcode).map(({ id }) => id);
  return (await shopper.activeRecalls.readNotices(ids))[0]?.lots[0].lot;
};

function addRecalls(count) {
  for (let number = 0; number < count; number++) backend.addRecall(aRecall(barcodeNumber(number)));
}

async function restartOffline() {
  backend.goOffline();
  return (await startServices()).shopper;
}

afterEach(() => fileStore.write.mockRestore?.());

test('the list takes no room from the shopper’s data, and an update rewrites only what changed', async () => {
  addRecalls(1200);
  const { shopper } = await startServices();
  expect([...phone.storage].join().length).toBeLessThan(2000);

  const write = jest.spyOn(fileStore, 'write');
  await shopper.activeRecalls.refresh();
  expect(write).not.toHaveBeenCalled();
  backend.addRecall(aRecall(A));
  await shopper.activeRecalls.refresh();
  expect(write.mock.calls.filter(([path]) => path.includes('details'))).toHaveLength(1);

  const offline = await restartOffline();
  expect([await lotOf(offline, A), await lotOf(offline, barcodeNumber(1199))]).toEqual(['A17', 'A17']);
});

test('a download that is cut keeps what came, claims no check, and goes on from there', async () => {
  addRecalls(600);
  backend.override('getRecallChanges', (request, usual) => {
    if (!request.query.cursor) backend.loseReply('getRecallChanges');
    return usual(request);
  });
  const { shopper } = await startServices({ hasScreen: false });
  await expect(shopper.activeRecalls.refresh()).rejects.toThrow();
  expect(await lotOf(shopper, barcodeNumber(0))).toBe('A17');
  expect((await indexOf(shopper)).recallsCheckedAt).toBeNull();

  const restarted = (await startServices()).shopper;
  expect(await lotOf(restarted, barcodeNumber(599))).toBe('A17');
  expect((await indexOf(restarted)).recallsCheckedAt).toBe(backend.store.feed.recallsCheckedAt);
  expect(backend.requestsTo('getRecallChanges').filter(({ query }) => !query.cursor)).toHaveLength(1);
});

test('"Delete my data" offline leaves the public list', async () => {
  backend.addRecall(aRecall(A));
  const { app } = await startServices();
  backend.goOffline();
  await app.deleteMyData();
  expect(await lotOf(app.shopper.getState(), A)).toBe('A17');
  expect(await lotOf(await restartOffline(), A)).toBe('A17');
});

test('another database replaces the list', async () => {
  backend.addRecall(aRecall(A));
  await startServices();
  backend.store.recalls = new Map();
  backend.addRecall(aRecall(B));
  const { isRecalled } = await indexOf((await startServices()).shopper);
  expect([A, B].map(isRecalled)).toEqual([false, true]);
});

test.each(['list', 'details'])('a damaged %s file is downloaded again', async (kind) => {
  backend.addRecall(aRecall(A));
  await startServices();
  const name = (await fileStore.list('recalls/1')).find((one) => one.startsWith(kind));
  await fileStore.write(`recalls/1/${name}`, '{"cut');
  const { shopper } = await startServices();
  await lotOf(shopper, A);
  await pass();
  expect(await lotOf(await restartOffline(), A)).toBe('A17');
});

test('a full phone still warns, and saves the list once there is room', async () => {
  backend.addRecall(aRecall(A));
  const write = jest.spyOn(fileStore, 'write').mockRejectedValue(new ExpectedError('No room.'));
  const { shopper } = await startServices();
  expect(await lotOf(shopper, A)).toBe('A17');

  write.mockRestore();
  backend.addRecall(aRecall(B));
  await shopper.activeRecalls.refresh();
  expect(await lotOf(await restartOffline(), A)).toBe('A17');
});

test('a failed request for the alerts is tried again until it is answered, and not in the background', async () => {
  backend.refuse('getAlerts', 500, 'internal', { times: 2 });
  const { shopper } = await startServices();
  expect(shopper.alerts.status.getState()).toBe('failed');
  await pass(10_000);
  expect([shopper.alerts.status.getState(), backend.requestsTo('getAlerts').length]).toEqual(['answered', 3]);

  backend.refuse('getAlerts', 500, 'internal');
  await startServices();
  phone.setAppState('background');
  await pass(10_000);
  expect(backend.requestsTo('getAlerts')).toHaveLength(4);
});

test('alerts are fetched in pages', async () => {
  addRecalls(101);
  await startServices();
  for (let number = 0; number < 101; number++) {
    const scan = { id: crypto.randomUUID(), barcode: barcodeNumber(number), country: 'FR' };
    backend.user.scans.set(scan.id, { ...scan, scannedAt: new Date().toISOString() });
  }
  addRecalls(1);
  const { shopper } = await startServices();
  expect((await shopper.alerts.load()).size).toBe(101);
});
