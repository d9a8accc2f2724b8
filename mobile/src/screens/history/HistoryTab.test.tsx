import { act, screen } from '@testing-library/react-native';

import { aProduct, backend, barcodeNumber } from '../../../test/backend';
import { launchApp, settle } from '../../../test/launchApp';
import { press } from '../../../test/touch';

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

test('at midnight, Today becomes Yesterday', async () => {
  const doNotFake = ['nextTick', 'queueMicrotask', 'setImmediate'];
  jest.useFakeTimers({ now: new Date('2027-01-09T23:55:00+01:00'), advanceTimers: true, doNotFake });
  await openHistory();
  expect(screen.getByText('Today')).toBeOnTheScreen();
  await settle(backend.goOffline);
  await act(() => jest.advanceTimersByTime(5 * 60_000));
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});
