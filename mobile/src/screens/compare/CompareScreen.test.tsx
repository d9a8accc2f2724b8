import { screen } from '@testing-library/react-native';

import { A, aProduct, aRecall, B, backend, barcodeNumber } from '../../../test/backend';
import { launchApp, settle } from '../../../test/launchApp';
import { openSheetWith } from '../../../test/sheets';
import { launchAt, press, show } from '../../../test/touch';

const cell = (name) => screen.queryByLabelText(name);
const sugars = (amount, per = '100g') => ({ per, values: { sugars: amount }, lessThan: [] });

test('a sheet is compared with a product from history, then with the next scan', async () => {
  const { shopper } = await launchApp();
  await settle(() => shopper.history.record(B));
  backend.addProducts(aProduct(barcodeNumber(2), { name: 'Jus', nutrition: sugars(9, '100ml') }));
  await openSheetWith({ name: 'Gaufre', nutriScore: 'D', nutrition: sugars(30) });

  await press('Compare with another product');
  await press(/^Sablés au beurre/);
  for (const name of [
    'Gaufre, D',
    'Gaufre, 30 g, High',
    'Sablés au beurre, E',
    'Sablés au beurre, Gluten, Milk',
  ])
    expect(cell(name)).toBeOnTheScreen();
  // With no ingredients, its allergens and additives are missing rather than absent.
  expect(screen.getAllByLabelText('Gaufre, Not provided')).toHaveLength(2);

  await press('Add a third product');
  await press('Scan a product');
  await show(barcodeNumber(2).slice(1));
  for (const name of ['Gaufre, 30 g, High · per 100 g', 'Jus, 9 g, Medium · per 100 ml'])
    expect(cell(name)).toBeOnTheScreen();
  expect(screen.queryByText('Add a third product')).toBeNull();

  await press('Remove Gaufre from the comparison');
  expect(cell('Gaufre, D')).toBeNull();
});

test('a link may repeat a code or hold a wrong or unknown one, and a recall still shows', async () => {
  backend.addRecall(aRecall(A));
  await launchAt(`compare/${A},123,${A},${barcodeNumber(9)}`);
  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(2);
  expect(screen.getByRole('button', { name: /^Miel de lavande, Recall/ })).toBeOnTheScreen();
  expect(screen.getByText('Product not yet known')).toBeOnTheScreen();
});
