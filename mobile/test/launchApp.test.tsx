import { screen } from '@testing-library/react-native';

import { A, backend } from './backend';
import { launchApp, settle } from './launchApp';
import { phone } from './phone';

test('the app scans against the backend, and reopens the sheet offline after a restart', async () => {
  await launchApp();
  await settle(() => phone.showBarcode('9521234000013'));
  expect(screen.getAllByText('Miel de lavande')).not.toHaveLength(0);
  expect([...backend.user.scans.values()]).toMatchObject([{ barcode: A }]);

  await settle(backend.goOffline);
  phone.launchUrl = `productscanner://product/${A}`;
  await launchApp();
  expect(screen.getAllByText('Miel de lavande')).not.toHaveLength(0);
});

test('each test starts with a new phone and a new backend', async () => {
  const { shopper } = await launchApp({ preferences: { language: 'it' } });
  expect(shopper.history.stats.value.getState().scanCount).toBe(0);
  expect([...backend.store.users.values()]).toMatchObject([{ settings: { language: 'it' } }]);
});
