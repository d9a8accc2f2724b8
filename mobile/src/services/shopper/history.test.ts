import { LIMITS } from '@scanner/domain';

import { A, B, backend, barcodeNumber } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { killApp } from '../../../test/process';
import { pass, startServices } from '../../../test/startServices';

const scanCountOf = ({ history }) => history.stats.value.getState();
const scansOf = async ({ history }) => [...(await history.load()).values()];

test('the same code within 5 seconds counts once, on the phone and on the server', async () => {
  const { shopper } = await startServices();
  await shopper.history.record(A);
  await pass(2000);
  await shopper.history.record(B);
  await pass(2999);
  await shopper.history.record(A);
  expect(scanCountOf(shopper)).toEqual({ scanCount: 2, lastBarcode: A });

  await pass(2);
  await shopper.history.record(A);
  await pass();
  expect([scanCountOf(shopper).scanCount, backend.user.scanCount]).toEqual([3, 3]);
});

test('scans made offline keep their own times, so they all count when they arrive together', async () => {
  const { shopper } = await startServices();
  backend.goOffline();
  for (let scans = 0; scans < 3; scans++) {
    await shopper.history.record(A);
    await pass(6000);
  }
  backend.goOnline();
  await pass();
  expect([...backend.user.scans.values()]).toEqual(await scansOf(shopper));
  expect(backend.user.scanCount).toBe(3);
});

test.each([
  ['Europe/Paris', 'FR'],
  ['Indian/Reunion', 'FR'],
  ['Europe/Brussels', 'ZZ'],
  [null, 'ZZ'],
])('a phone on the time of %s scans in %s', async (timeZone, country) => {
  phone.timeZone = timeZone;
  const { shopper } = await startServices();
  await shopper.history.record(A);
  expect(await scansOf(shopper)).toMatchObject([{ country }]);
});

test('clearing history keeps the count, and spares a scan made before the server hears of it', async () => {
  const { shopper } = await startServices();
  await shopper.history.record(A);
  await pass();
  backend.goOffline();
  await shopper.history.clear();
  expect(scanCountOf(shopper)).toEqual({ scanCount: 1, lastBarcode: null });

  await pass(1);
  await shopper.history.record(B);
  backend.goOnline();
  await pass();
  expect(await scansOf(shopper)).toMatchObject([{ barcode: B }]);
  expect([...backend.user.scans.values()]).toMatchObject([{ barcode: B }]);
  expect(scanCountOf(shopper).scanCount).toBe(2);
});

test('a history of several pages comes back after a reinstall, and goes to a new identity whole', async () => {
  await startServices();
  const count = LIMITS.scansPerPage + 20;
  for (let number = 0; number < count; number++) {
    const [id, scannedAt] = [crypto.randomUUID(), new Date(Date.now() - number * 60_000).toISOString()];
    backend.user.scans.set(id, { id, barcode: barcodeNumber(number % 3), scannedAt, country: 'FR' });
  }
  backend.user.scanCount = count;
  await killApp();
  phone.storage.clear();
  await startServices();

  backend.forgetUsers();
  const { shopper } = await startServices();
  expect(await scansOf(shopper)).toHaveLength(count);
  expect([backend.user.scans.size, backend.user.scanCount]).toEqual([count, count]);
});

test('history that comes back after a reinstall gets its products’ names, however late it comes', async () => {
  await (await startServices()).shopper.history.record(A);
  await pass();
  await killApp();
  phone.storage.clear();

  const held = backend.hold('getScans');
  const { shopper } = await startServices();
  held.release();
  await pass();
  expect((await shopper.sheets.summaries.load()).get(A).product.name).toBe('Miel de lavande');
});
