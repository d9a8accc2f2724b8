import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { A, aProduct, aRecall, B, backend, barcodeNumber } from '../../../test/backend';
import { launchApp, settle } from '../../../test/launchApp';
import { phone } from '../../../test/phone';
import { openSheet, openSheetWith } from '../../../test/sheets';
import { fill, launchAt, press, submit } from '../../../test/touch';

const FIELD = 'Additive, ingredient or word';
const text = (content) => screen.queryByText(content);
const choicesOf = ({ avoid }) => avoid.value.getState().choices;

async function avoid(...names) {
  await launchAt('avoid');
  for (const name of names) await press(name, 'checkbox');
}

test('a match comes after the recall and before the name, with its evidence and a haptic, offline too', async () => {
  backend.addRecall(aRecall(barcodeNumber(1)));
  await openSheetWith({ name: 'Pâte à tartiner', ingredients: 'sucre, noisettes 13 %, lait' });
  await settle(backend.goOffline);
  await avoid('Nuts');
  expect(phone.haptics).not.toContain('error');
  await openSheet(barcodeNumber(1));

  const order = screen
    .getAllByText(/^(Recalled: check|You avoid|Pâte à tartiner)/)
    .map(({ props }) => props.children);
  expect(order).toEqual(['Recalled: check your lot', 'You avoid nuts', 'Pâte à tartiner']);
  expect(text('Named in the ingredients: “noisettes”')).toBeOnTheScreen();
  expect(text('noisettes')).toHaveStyle({ textDecorationLine: 'underline' });
  expect(phone.haptics.filter((kind) => kind === 'error')).toHaveLength(1);
});

test.each([
  ['no ingredients', {}, /^No allergen data: read the pack/],
  ['Polish', { ingredients: 'mąka pszenna, cukier, orzechy' }, /^No allergen data: read the pack/],
  ['a trace', { ingredients: 'sucre, sel', traces: ['nuts'] }, 'May contain traces'],
  [
    'a cosmetic',
    { kind: 'beauty', ingredients: 'Aqua, Prunus Amygdalus Dulcis Oil' },
    /^Named in the ingredients: “Prunus.*” \(Sweet almond/,
  ],
])('avoiding nuts, with %s', async (_case, fields, words) => {
  await avoid('Nuts');
  await openSheetWith(fields);
  expect(text(words)).toBeOnTheScreen();
});

test('a product with no match gets no all-clear', async () => {
  await avoid('Nuts');
  await openSheet(A);
  expect(text(/avoid|suitable|free/i)).toBeNull();
  expect(phone.haptics).not.toContain('error');
});

test('rows of a list are tagged, with no network', async () => {
  backend.addProducts(aProduct(barcodeNumber(1), { name: 'Pain' }));
  const { shopper } = await launchApp();
  await settle(() =>
    shopper.lists.add(
      'repurchase',
      [A, B, barcodeNumber(1)].map((barcode) => ({ barcode })),
    ),
  );
  await settle(backend.goOffline);
  await avoid('Milk');
  await launchAt('lists');
  for (const name of [/^Sablés au beurre, Milk/, /^Pain, No allergen data/, /^Miel de lavande, Rucher/])
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('typed words become the options that they name, and the others stay as typed', async () => {
  const { shopper } = await launchAt('avoid');
  await fill(FIELD, ' Kiwi, milk; e 250, kiwi, !! ');
  await submit(FIELD);
  await fill(FIELD, 'phenoxyeth');
  await press(/^Phenoxyethanol/);
  expect(choicesOf(shopper)).toEqual({
    allergens: ['milk'],
    groups: [],
    additives: ['E250'],
    cosmetics: ['phenoxyethanol'],
    words: ['kiwi'],
  });

  await press('kiwi', 'checkbox');
  expect(choicesOf(shopper).words).toEqual([]);
  await press('kiwi', 'checkbox');
  expect(choicesOf(shopper).words).toEqual(['kiwi']);
});

test('an additive is avoided from its own explanation', async () => {
  await openSheetWith({ ingredients: 'porc, sel, nitrite de sodium' });
  await press(/^E250/);
  await press('Add to what I avoid');
  expect(text('You avoid E250')).toBeOnTheScreen();
  await press('Remove from what I avoid');
  expect(text('You avoid E250')).toBeNull();
});

test.each([[/Choose what you avoid/], ['No, thanks']])(
  'a sheet offers it until %s is pressed',
  async (answer) => {
    await openSheet(A);
    await press(answer);
    await openSheet(B);
    expect(text('Choose what you avoid')).toBeNull();
  },
);

test('it is sent nowhere, and goes with "Delete my data"', async () => {
  const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await launchAt('settings');
  await press(/^What I avoid/);
  backend.requests = [];
  await press('Lupin', 'checkbox');
  await press('Back');
  expect(text('1 choice')).toBeOnTheScreen();
  expect(backend.requests).toEqual([]);
  expect(await stored()).toContain('lupin');

  await press('Delete my data');
  await press('Delete everything');
  expect(text('1 choice')).toBeNull();
  expect(await stored()).not.toContain('lupin');
});
