import { A, B, backend, C } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { storageUsed } from '../../../test/standIns/asyncStorage';
import { pass, startServices, waitingKinds } from '../../../test/startServices';

const mentions = (barcode) =>
  [...phone.storage].filter((pair) => pair.join().includes(barcode)).map(([key]) => key);
const fillStorage = () => (phone.storageQuota = storageUsed());

async function withScans(...barcodes) {
  const running = await startServices();
  for (const barcode of barcodes) await running.shopper.history.record(barcode);
  await pass();
  return running;
}

test('deleting scans leaves nothing about their products on the phone, unless they are listed', async () => {
  const { shopper } = await withScans(A, B, C);
  await shopper.scannedLots.add({ barcode: A, lot: 'L1' });
  await shopper.lists.add('favourite', [{ barcode: C }]);
  const scans = [...(await shopper.history.load()).values()];
  await shopper.history.forget(scans.find((scan) => scan.barcode === A));
  await pass();
  expect(mentions(A)).toEqual([]);
  expect(mentions(B)).toContain(`shopper/sheets/${B}`);

  await shopper.history.clear();
  await pass();
  expect(mentions(B)).toEqual([]);
  expect(mentions(C)).toContain(`shopper/sheets/${C}`);
});

test('a scan made and deleted offline does not bring its sheet back', async () => {
  const { shopper } = await startServices();
  backend.goOffline();
  await shopper.history.record(A);
  await shopper.history.clear();
  backend.goOnline();
  await pass();
  expect(mentions(A)).toEqual([]);
});

test("with storage full, sheets give way to the shopper's own data, and listed ones last", async () => {
  const { shopper, problems } = await withScans(A, B, C);
  await shopper.lists.add('repurchase', [{ barcode: B }]);
  await pass();
  fillStorage();
  await shopper.lists.add('repurchase', [{ text: 'Lait' }]);
  await pass();
  expect(await shopper.sheets.savedBarcodes()).toEqual([B]);
  expect([backend.user.items.size, waitingKinds(shopper), problems]).toEqual([2, [], []]);
});

test.each(['sent', 'waiting'])('with no room and no cache, deleting %s scans lasts', async (state) => {
  const { shopper, problems } = await startServices();
  if (state === 'waiting') backend.goOffline();
  for (const barcode of [A, B]) await shopper.history.record(barcode);
  await pass();
  backend.goOffline();
  for (const key of phone.storage.keys()) if (/sheets|summaries|queries/.test(key)) phone.storage.delete(key);
  fillStorage();
  await shopper.history.clear();
  expect(problems).toEqual([]);

  const restarted = await startServices();
  expect((await restarted.shopper.history.load()).size).toBe(0);
  backend.goOnline();
  await pass();
  expect(backend.user.scans.size).toBe(0);
});

test('even when nothing at all can be stored, history is deleted on both sides', async () => {
  const { shopper } = await withScans(A, B);
  phone.storageFull = true;
  await shopper.history.clear();
  await pass();
  expect([shopper.history.current().size, backend.user.scans.size, mentions(A)]).toEqual([0, 0, []]);
});
