import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { A, aProduct, aRecall, B, backend, barcodeNumber, C } from '../../../test/backend';
import { launchApp, settle } from '../../../test/launchApp';
import { BISCUITS, HONEY, lines, names, openList, placeOf, SHAMPOO, tick } from '../../../test/lists';
import { phone } from '../../../test/phone';
import { fill, launchAt, press, show, submit } from '../../../test/touch';
import * as productRow from '../../components/ProductRow';

test('an empty list leads to the Scanner', async () => {
  await launchAt('lists');
  expect(screen.getByText('Scan a product to add it')).toBeOnTheScreen();
  await press('Open the scanner');
  expect(phone.camera).not.toBeNull();
});

test('check 4: a second tap on Favourite adds nothing, says so, and offers to remove', async () => {
  await launchAt(`product/${A}`);
  await press('Favourite');
  await press('Favourite, Already in list');
  expect(screen.getByText('Already in list')).toBeOnTheScreen();
  expect(backend.user.items.size).toBe(1);
  await press('Remove');
  expect(screen.getByRole('button', { name: 'Favourite' })).toBeOnTheScreen();
  expect(backend.user.items.size).toBe(0);
});

test('twelve items are there at once and can be ticked while the server never answers', async () => {
  await openList(lines(12));
  backend.neverAnswers = true;
  await launchAt('lists');
  expect(names()).toHaveLength(12);
  await tick('Item 7');
  expect(names({ checked: true })).toEqual(['Item 7']);
  expect(screen.getByText('1 of 12 in basket')).toBeOnTheScreen();
  expect(screen.getByLabelText('Changes waiting to sync')).toBeOnTheScreen();
});

test('a tick draws its own row again, and no other', async () => {
  await openList(lines(40));
  const drawn = jest.spyOn(productRow, 'ProductRow');
  // The spy is a new component, so this first tick only puts it in place.
  await tick('Item 3');
  drawn.mockClear();
  await tick('Item 3');
  expect(drawn.mock.calls.map(([{ line }]) => line.name)).toEqual(['Item 3']);
  drawn.mockRestore();
});

test('the screen stays awake from the first tick to the last, and only on the list', async () => {
  await openList();
  expect(phone.keptAwake.size).toBe(0);
  await tick(HONEY);
  expect(phone.keptAwake.size).toBe(1);
  await press('History', 'tab');
  expect(phone.keptAwake.size).toBe(0);
  await press('Lists', 'tab');
  await tick(BISCUITS);
  await tick(SHAMPOO);
  expect(phone.keptAwake.size).toBe(0);
});

test('Clear ticked removes from Repurchase with undo, and only unticks favourites', async () => {
  await openList();
  await tick(BISCUITS);
  await press('Clear ticked');
  expect(names()).toEqual([HONEY, SHAMPOO]);
  await press('Undo');
  expect([names(), names({ checked: true })]).toEqual([[HONEY, BISCUITS, SHAMPOO], [BISCUITS]]);

  await openList([{ barcode: A }], 'favourite');
  await tick(HONEY);
  await press('Clear ticked');
  expect([names(), names({ checked: true })]).toEqual([[HONEY], []]);
});

test('a favourite goes to Repurchase in one tap', async () => {
  await openList([{ barcode: C }, { text: 'Thé vert' }], 'favourite');
  await press(`Add to Repurchase, ${SHAMPOO}`);
  await press('Add to Repurchase, Thé vert');
  await press('Repurchase · 2', 'tab');
  expect(names()).toEqual([SHAMPOO, 'Thé vert']);
});

test('the row’s menu sets the quantity, opens the store and removes', async () => {
  await openList([{ barcode: A, quantity: 98 }]);
  await press(`Options for ${HONEY}`);
  await press('One more');
  expect(screen.getByRole('button', { name: 'One more' })).toBeDisabled();
  expect([...backend.user.items.values()]).toMatchObject([{ quantity: 99 }]);
  await press(/^Buy from Rucher/, 'link');
  expect(phone.openedPages).toEqual(['https://miel.example/boutique']);
  await press('Remove');
  expect(names()).toEqual([]);
});

test('sorted by maker, each heading has its store; the order is remembered', async () => {
  await openList([{ text: 'Ail' }, { barcode: C }, { barcode: A }, { barcode: B }]);
  await press('Sort');
  await press('By maker', 'radio');
  await launchAt('lists');
  expect(names()).toEqual([BISCUITS, HONEY, SHAMPOO, 'Ail']);
  await press('miel.example');
  expect(phone.openedPages).toEqual(['https://miel.example/boutique']);
});

test('the Add panel finds scans without case or accents, takes free text, and refuses too long a line', async () => {
  const field = 'A product, or anything to buy';
  const { shopper } = await launchAt('lists');
  await settle(() => Promise.all([A, B].map(shopper.history.record)));
  await press('Add');
  await fill(field, 'SABLES');
  expect(screen.queryByText(HONEY)).toBeNull();
  await press(`Add ${BISCUITS}`);
  for (const typed of [' bananas ', 'Bananas', 'x'.repeat(121)]) {
    await fill(field, typed);
    await submit(field);
  }
  expect(screen.getByText('Use plain text, up to 120 characters')).toBeOnTheScreen();
  await press('Back');
  expect(names()).toEqual([BISCUITS, 'bananas']);
});

test('in the Add panel, a double tap adds one product, and a mistyped barcode is no line', async () => {
  const field = 'A product, or anything to buy';
  const { shopper } = await launchAt('lists');
  await settle(() => Promise.all([A, B].map(shopper.history.record)));
  await press('Add');
  await fill(field, 'sables');
  const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  await press(`Add ${BISCUITS}`);
  await press(`Add ${HONEY}`);
  clock.mockRestore();

  await fill(field, '9521234000014');
  await submit(field);
  expect(screen.getByText('Code not readable, try again')).toBeOnTheScreen();
  await press('Back');
  expect(names()).toEqual([BISCUITS]);
});

test('a product that the catalogue lacks is listed under its recall’s title, or its submitted name', async () => {
  const [recalled, submitted] = [1, 2].map(barcodeNumber);
  backend.addRecall(aRecall(recalled, { title: 'Lait de croissance' }));
  const { shopper } = await launchAt('lists');
  await settle(() => shopper.lists.add('repurchase', [{ barcode: recalled }, { barcode: submitted }]));
  await settle(backend.goOffline);
  await settle(() =>
    shopper.submissions.submitProduct(submitted, { name: 'Confiture', maker: '', kind: 'food' }, null),
  );
  expect(names()).toEqual(['Lait de croissance', 'Confiture']);
});

test('scan to tick ticks what is listed, offers what is not, stops at a recall, and counts scans', async () => {
  const other = barcodeNumber(1);
  backend.addProducts(aProduct(other, { name: 'Thé' }));
  backend.addRecall(aRecall(B));
  await openList();
  await press('Scan to tick');
  await show(A);
  await show(other);
  expect(screen.getByText('Not on this list')).toBeOnTheScreen();
  await press('Add and tick');

  await show(B);
  expect(screen.getByText('Recalled: check your lot')).toBeOnTheScreen();
  await show(C);
  await press('Leave it');
  await press('Done');
  expect(names({ checked: true })).toEqual([HONEY, 'Thé']);
  expect(backend.user.scans.size).toBe(3);
});

test('a recall newer than the phone’s list still interrupts, and the shopper’s answer decides the tick', async () => {
  backend.blocksSockets = true;
  await openList();
  backend.addRecall(aRecall(A));
  backend.addRecall(aRecall(B));
  await press('Scan to tick');
  await show(A);
  await press('Leave it');
  await show(B);
  await press('My lot is not concerned');
  await press('Done');
  expect(names({ checked: true })).toEqual([BISCUITS]);
});

test('the recall’s warning shows every lot, and closing it leaves the tick as it was', async () => {
  const lots = [1, 2, 3, 4, 5, 6].map((lot) => ({
    barcode: A,
    lot: `L${lot}`,
    dateKind: null,
    from: null,
    to: null,
  }));
  backend.addRecall(aRecall(A, { lots }));
  backend.addRecall(aRecall(B));
  await openList();
  await tick(HONEY);
  await press('My lot is not concerned');
  await press('Scan to tick');
  await show(A);
  expect(screen.getAllByText(/^Lot L\d$/)).toHaveLength(6);
  await press('Close');
  await show(B);
  await press('Close');
  await press('Done');
  expect(names({ checked: true })).toEqual([HONEY]);
});

test('after reading a sheet in mid-shop, the next scan still ticks', async () => {
  await openList();
  await press('Scan to tick');
  await show(A);
  await press(/^Ticked, Miel/);
  await press('Scan another product');
  await show(B);
  await press('Done');
  expect(names({ checked: true })).toEqual([HONEY, BISCUITS]);
});

test('a list is shared with its names and link inside the message, or as a file', async () => {
  await openList([{ barcode: A, quantity: 2 }, { text: '=1+1' }]);
  await press('Share list');
  await press('Send as a link');
  expect(phone.sharedMessages).toEqual([
    {
      message: `Repurchase\nhttps://scanner.example/s/share1\n• 2 × ${HONEY} · Rucher des Collines · 250 g\n• =1+1`,
    },
  ]);

  await press('Share list');
  await press('Send as a CSV file');
  expect(phone.sharedFiles).toMatchObject([
    { mimeType: 'text/csv', text: expect.stringContaining(`"'=1+1"`) },
  ]);
});

test('on a full phone a tick is not shown as done, and the shopper is told', async () => {
  await openList();
  phone.storageFull = true;
  await tick(HONEY);
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect([names().length, names({ checked: true })]).toEqual([3, []]);
});

test('an unreadable item is reported, and the others are kept', async () => {
  await openList();
  await settle(backend.goOffline);
  phone.storage.set(`shopper/lists/repurchase/${B}`, '{"v":1,"da');
  await launchAt('lists');
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  expect(names()).toEqual([HONEY, SHAMPOO]);
});

test('a change that the server refuses waits in the Inbox until it is dismissed', async () => {
  backend.refuse('putListLine', 409, 'list_full');
  await openList([{ text: 'Ail' }]);
  phone.launchUrl = 'productscanner://inbox';
  await launchApp();
  expect(screen.getByText('Not saved: Ail. This list is full: 1000 items at most')).toBeOnTheScreen();
  await press('Dismiss');
  expect(screen.queryByText(/^Not saved/)).toBeNull();
});

test('with the keyboard open, a search has the screen to itself and a toast stays above the keys', async () => {
  await openList(lines(8));
  await press('Search this list', 'switch');
  const keyboard = { endCoordinates: { height: 300, screenY: 500 } };
  for (const event of ['keyboardWillShow', 'keyboardDidShow'])
    await settle(() => DeviceEventEmitter.emit(event, keyboard));
  await settle(() => fireEvent.changeText(screen.getByPlaceholderText('Search this list'), 'item 3'));
  expect(names()).toEqual(['Item 3']);
  expect(screen.queryByText(/in basket$|^Scan to tick$|^Favourites/)).toBeNull();

  await press('Options for Item 3');
  await press('Remove');
  expect(placeOf(screen.getByText('Item 3 removed'), 'bottom')).toBeGreaterThan(300);
});
