import { act, screen } from '@testing-library/react-native';

import { fireTimersInAct } from '../../../test/act';
import { aProduct, backend, barcodeNumber } from '../../../test/backend';
import { launchApp, settle } from '../../../test/launchApp';
import { fill, press } from '../../../test/touch';

const UNKNOWN = barcodeNumber(1);

async function openHistory() {
  const { shopper } = await launchApp();
  await settle(() => shopper.history.record(UNKNOWN));
  await press('History', 'tab');
}

test('a row gets its name once its product is known', async () => {
  await openHistory();
  await press('Settings', 'tab');
  backend.addProducts(aProduct(UNKNOWN, { name: 'Thé vert' }));
  await press('History', 'tab');
  expect(screen.getByText('Thé vert')).toBeOnTheScreen();
});

test('a long history opens on its newest scans before the rest is read, and can be searched', async () => {
  const first = await launchApp();
  for (let number = 10; number < 30; number++) {
    backend.addProducts(aProduct(barcodeNumber(number), { name: `Thé ${number}` }));
    await settle(() => first.shopper.history.record(barcodeNumber(number)));
  }
  const { shopper } = await launchApp();
  const load = jest.spyOn(shopper.history, 'load').mockResolvedValue(new Map());
  await press('History', 'tab');
  expect(shopper.history.rows.getState()).toBeNull();
  expect(screen.getByText('Thé 29')).toBeOnTheScreen();

  load.mockRestore();
  await settle(shopper.history.load);
  await press('Search my scans', 'switch');
  await fill('Search for a product', 'the 11');
  expect(screen.getAllByText(/^Thé/).map((row) => row.children[0])).toEqual(['Thé 11']);
  expect(screen.queryByText('Delete all history')).toBeNull();
});

test('at midnight, Today becomes Yesterday', async () => {
  const doNotFake = ['nextTick', 'queueMicrotask', 'setImmediate'];
  jest.useFakeTimers({ now: new Date('2027-01-09T23:55:00+01:00'), advanceTimers: true, doNotFake });
  fireTimersInAct();
  await openHistory();
  expect(screen.getByText('Today')).toBeOnTheScreen();
  await settle(backend.goOffline);
  await act(() => jest.advanceTimersByTime(5 * 60_000));
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('History that was drawn ahead of time reads only its newest scans, and opens on a scan made since', async () => {
  const first = await launchApp();
  for (let number = 10; number <= 30; number++)
    backend.addProducts(aProduct(barcodeNumber(number), { name: `Thé ${number}` }));
  for (let number = 10; number < 30; number++)
    await settle(() => first.shopper.history.record(barcodeNumber(number)));

  const { shopper } = await launchApp();
  await screen.findByText('Thé 28', { includeHiddenElements: true }, { timeout: 20_000 });
  expect(screen.queryByText('Thé 28')).toBeNull();
  await settle(() => shopper.history.record(barcodeNumber(30)));
  expect(shopper.history.rows.getState()).toBeNull();

  jest.spyOn(shopper.history, 'load').mockResolvedValue(new Map());
  await press('History', 'tab');
  expect(screen.getByText('Thé 30')).toBeOnTheScreen();
});
