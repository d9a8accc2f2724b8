import { setTimeout as sleep } from 'node:timers/promises';

import { screen } from '@testing-library/react-native';

import { backend } from '../../../test/backend';
import { aProduct, aRecall, barcodeNumber } from '../../../test/backend/builders';
import { launchApp, settle } from '../../../test/launchApp';
import { fill, press, submit } from '../../../test/touch';

const SCANNER_FIELD = 'Type a barcode or a name';
const [SEEN, UNSEEN, BEER] = [1, 2, 3].map(barcodeNumber);

const pause = () => settle(() => sleep(200)).then(() => settle());
const resultNames = () =>
  screen
    .queryAllByLabelText(/^Add .* to Repurchase$| is in Repurchase$/)
    .map(({ props }) => props.accessibilityLabel);

async function launchHavingSeenOne() {
  backend.addProducts(
    aProduct(UNSEEN, { name: 'Palets choco-noisette', nutriScore: 'E' }),
    aProduct(SEEN, { name: 'Palets aux noisettes' }),
    aProduct(BEER, { name: '1664' }),
  );
  backend.addRecall(aRecall(UNSEEN));
  const { shopper } = await launchApp();
  await settle(() => shopper.sheets.fetch(SEEN));
}

test("a name in the Scanner's field shows the phone's products at once, and the catalogue's below", async () => {
  await launchHavingSeenOne();
  const held = backend.hold('searchProducts');
  await fill(SCANNER_FIELD, 'paltes noiset');
  await pause();
  expect(screen.getByLabelText('Search for a product')).toHaveDisplayValue('paltes noiset');
  expect(resultNames()).toEqual(['Add Palets aux noisettes to Repurchase']);

  await settle(held.release);
  expect(screen.getByRole('button', { name: /^Palets choco-noisette, Recall.*Nutri-Score E/ })).toBeVisible();
  await press('Add Palets choco-noisette to Repurchase');
  await pause();
  expect(resultNames()).toEqual([
    'Add Palets aux noisettes to Repurchase',
    'Palets choco-noisette is in Repurchase',
  ]);
  expect(screen.getByText('Catalogue')).toBeVisible();
  expect([...backend.user.items.values()]).toMatchObject([{ barcode: UNSEEN }]);
  expect(backend.requestsTo('searchProducts')).toMatchObject([{ token: undefined }]);
});

test("offline, the phone's products are found, and the catalogue's follow when the network is back", async () => {
  await launchHavingSeenOne();
  await settle(backend.goOffline);
  await fill(SCANNER_FIELD, 'palets');
  await pause();
  expect(resultNames()).toHaveLength(1);
  expect(screen.getByText(/^No connection/)).toBeVisible();

  await settle(backend.goOnline);
  await pause();
  expect(resultNames()).toHaveLength(2);
});

test('a short number is searched on Enter, and going back empties the field', async () => {
  await launchHavingSeenOne();
  await fill(SCANNER_FIELD, '1664');
  await submit(SCANNER_FIELD);
  await pause();
  expect(resultNames()).toEqual(['Add 1664 to Repurchase']);

  await fill('Search for a product', 'xylophone');
  await pause();
  expect(screen.getByText('No product found')).toBeVisible();
  await press('Back');
  expect(screen.getByLabelText(SCANNER_FIELD)).toHaveDisplayValue('');
});
