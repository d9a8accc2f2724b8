import { screen } from '@testing-library/react-native';

import { A, aProduct, B, backend, barcodeNumber } from '../../../test/backend';
import { settle } from '../../../test/launchApp';
import { BISCUITS, HONEY, names, openList, tick, typedLines } from '../../../test/lists';
import { fill, launchAt, press, submit } from '../../../test/touch';

const FIELD = 'A product, or anything to buy';
const saved = () => [...backend.user.items.values()];
const offered = () =>
  screen.queryAllByRole('button', { name: /^Add [^“]/ }).map(({ props }) => props.accessibilityLabel);

async function write(...lines) {
  await press('Add');
  for (const line of lines) {
    await fill(FIELD, line);
    await submit(FIELD);
  }
  await press('Back');
}

test('a number gives the quantity, a measure stays, and only the same words are one row', async () => {
  await launchAt('lists');
  await write('3 citrons', 'yaourts x4', '2 kg de pommes', 'pâte', 'pâté', 'Œufs', 'oeufs');
  expect(saved().map(({ text, quantity }) => `${text} ${quantity}`)).toEqual([
    'citrons 3',
    'yaourts 4',
    '2 kg de pommes 1',
    'pâte 1',
    'pâté 1',
    'Œufs 1',
  ]);
  expect(screen.getByRole('button', { name: 'pommes, 2 kg' })).toBeOnTheScreen();
});

test('pasted lines become rows, one that is too long stays in the field, and Enter keeps the keyboard', async () => {
  await launchAt('lists/repurchase/add');
  await fill(FIELD, `riz\nthé\n${'x'.repeat(121)}\nsavon`);
  expect(saved().map(({ text }) => text)).toEqual(['riz', 'thé', 'savon']);
  expect(screen.getByLabelText(FIELD).props).toMatchObject({
    value: 'x'.repeat(121),
    multiline: true,
    submitBehavior: 'submit',
  });
});

test('what is still ticked from last week is unticked when it is added again', async () => {
  await openList([{ text: 'pain', quantity: 2 }]);
  await tick('pain');
  await write('Pain');
  expect(screen.queryByText('Already in list')).toBeNull();
  expect(saved()).toMatchObject([{ text: 'pain', ticked: false, quantity: 2 }]);
});

test('a line on the list is offered while its plural is typed, which is not refused', async () => {
  await openList(typedLines('banane'));
  await press('Add');
  await fill(FIELD, 'bananes');
  expect(offered()).toEqual(['Add banane, Already in list']);
  await submit(FIELD);
  expect(saved()).toHaveLength(2);
});

test('Enter on an exact name adds that product, but an everyday word stays a line', async () => {
  backend.addProducts(aProduct(barcodeNumber(1), { name: 'Lait' }));
  const { shopper } = await launchAt('lists');
  await settle(() => shopper.history.record(A));
  await write('miel de lavande x2', BISCUITS, 'lait');
  expect(saved()).toMatchObject([{ barcode: A, quantity: 2 }, { barcode: B }, { text: 'lait' }]);
});

test('what was cleared is offered again, most frequent first, and a double tap adds it once', async () => {
  const { lists } = await openList([]);
  for (const trip of [['riz'], ['thé', 'riz']]) {
    await settle(() => lists.add('repurchase', typedLines(...trip)));
    for (const name of trip) await tick(name);
    await press('Clear ticked');
  }
  await launchAt('lists/repurchase/add');
  expect(offered()).toEqual(['Add riz', 'Add thé']);
  const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  await press('Add thé');
  await press('Add thé, Already in list');
  clock.mockRestore();
  expect(screen.getByText('Added to Repurchase')).toBeOnTheScreen();
  expect(screen.queryByText('Already in list')).toBeNull();
});

test('a line’s name, note and quantity are typed in its menu, and bad ones change nothing', async () => {
  await openList(typedLines('lait', 'riz'));
  await press('Options for lait');
  await fill('Name', 'Riz');
  await fill('Quantity', '100');
  expect(screen.getByText('Already in list')).toBeOnTheScreen();
  expect(screen.getByText('Type a whole number from 1 to 99')).toBeOnTheScreen();
  await submit('Name');
  expect(backend.requestsTo('patchListLine')).toEqual([]);

  await fill('Name', 'lait entier');
  await fill('Quantity', '12');
  await fill('Note', 'bio');
  await press('Close');
  expect(saved()[0]).toMatchObject({ text: 'lait entier', quantity: 12, note: 'bio' });
  expect(screen.getByRole('button', { name: 'lait entier, bio, quantity 12' })).toBeOnTheScreen();
});

test('an entry moves and is copied with its quantity, and with a note that was just typed', async () => {
  await openList([{ barcode: A, quantity: 3 }]);
  await press(`Options for ${HONEY}`);
  await fill('Note', 'le grand pot');
  await press('Move to Favourites');
  expect(names()).toEqual([]);
  await press('Favourites · 1', 'tab');
  await press(`Add to Repurchase, ${HONEY}`);
  expect(saved()).toMatchObject(
    ['favourite', 'repurchase'].map((list) => ({ list, quantity: 3, note: 'le grand pot' })),
  );
});

test('a list goes by aisle from five items, and the shopper’s aisles and their order are remembered', async () => {
  await openList(typedLines('savon', 'lait', 'bougeoir', 'pommes'));
  expect(names()).toEqual(['savon', 'lait', 'bougeoir', 'pommes']);
  await write('pain');
  expect(names()).toEqual(['pommes', 'pain', 'lait', 'savon', 'bougeoir']);

  await press('Options for lait');
  await press('Aisle, Dairy and eggs');
  await press('Drinks', 'radio');
  await press('Sort');
  await press('Order of the aisles');
  await press('Hygiene and beauty', 'checkbox');
  await press('Drinks', 'checkbox');
  await press('Close');
  await tick('lait');
  await press('Clear ticked');
  expect(names()).toEqual(['savon', 'pommes', 'pain', 'bougeoir']);

  await launchAt('lists');
  await write('Lait');
  expect(names()).toEqual(['savon', 'Lait', 'pommes', 'pain', 'bougeoir']);
});
