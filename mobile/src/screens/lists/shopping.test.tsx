import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/src/jestUtils';
import * as safeArea from 'react-native-safe-area-context';

import { A, aProduct, aRecall, B, backend, barcodeNumber } from '../../../test/backend';
import { settle } from '../../../test/launchApp';
import {
  BISCUITS,
  HONEY,
  lines,
  names,
  openList,
  placeOf,
  SHAMPOO,
  tick,
  typedLines,
} from '../../../test/lists';
import { phone } from '../../../test/phone';
import { launchAt, press, show } from '../../../test/touch';
import { SwipeToDelete } from './SwipeToDelete';

const [MILK, CHOCOLATE] = [1, 2].map(barcodeNumber);

/** The events that the system sends to the row's pan gesture. */
async function swipe(name, translationX, ending = State.END) {
  let row = screen.getByRole('checkbox', { name: `In basket: ${name}` });
  while (row.type !== SwipeToDelete) row = row.parent;
  const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, ending];
  const [pan] = row.findAll(({ props }) => props.gesture);
  await settle(() =>
    fireGestureHandler(
      pan.props.gesture,
      states.map((state) => ({ state, translationX, velocityX: 0 })),
    ),
  );
}

describe('removing', () => {
  test('a short or interrupted swipe removes nothing, and one Undo brings back two rows that were swiped away', async () => {
    await openList();
    await swipe(HONEY, -60);
    await swipe(HONEY, -200, State.CANCELLED);
    expect(names()).toHaveLength(3);
    await swipe(HONEY, -200);
    await swipe(SHAMPOO, -200);
    expect(names()).toEqual([BISCUITS]);
    expect(screen.getByText('2 items removed')).toBeOnTheScreen();
    await press('Undo');
    expect(names()).toEqual([HONEY, BISCUITS, SHAMPOO]);
    await swipe(BISCUITS, -200);
    expect(screen.getByText(`${BISCUITS} removed`)).toBeOnTheScreen();
  });

  test('"Clear ticked" during a search leaves the rows that it hides', async () => {
    await openList(lines(8));
    await tick('Item 2');
    await tick('Item 3');
    await press('Search this list', 'switch');
    await settle(() => fireEvent.changeText(screen.getByPlaceholderText('Search this list'), 'item 3'));
    await press('Clear ticked');
    await press('Search this list', 'switch');
    expect([names().length, names({ checked: true })]).toEqual([7, ['Item 2']]);
  });

  test('Undo in Favourites ticks again, and keeps a later quantity', async () => {
    const { lists } = await openList([{ barcode: A }], 'favourite');
    await tick(HONEY);
    await press('Clear ticked');
    await settle(() => lists.update({ list: 'favourite', key: A }, () => ({ quantity: 5 })));
    await press('Undo');
    expect([...backend.user.items.values()]).toMatchObject([{ ticked: true, quantity: 5 }]);
  });

  test('a toast rises with Android’s navigation bar; on iOS the library has done that', async () => {
    const bottoms = [];
    for (const bottom of [0, 48]) {
      const insets = jest.spyOn(safeArea, 'useSafeAreaInsets');
      await insets.withImplementation(
        () => ({ top: 0, left: 0, right: 0, bottom }),
        async () => {
          await openList(typedLines('riz'));
          await swipe('riz', -200);
          bottoms.push(placeOf(screen.getByText('riz removed'), 'bottom'));
        },
      );
    }
    expect(bottoms[1] - bottoms[0]).toBe(Platform.OS === 'android' ? 48 : 0);
  });
});

describe('ticking', () => {
  test('a recalled product warns at its first tick by hand, and not again', async () => {
    backend.addRecall(aRecall(A));
    await openList();
    await tick(HONEY);
    expect(backend.requestsTo('patchListItem')).toEqual([]);
    await press('My lot is not concerned');
    await tick(HONEY);
    await tick(HONEY);
    expect([names({ checked: true }), screen.queryByText('Leave it')]).toEqual([[HONEY], null]);
  });

  test('a scan offers the typed line that it answers, and each tick can be undone', async () => {
    backend.addProducts(
      aProduct(MILK, { name: 'Lait demi-écrémé', aisle: 'dairy' }),
      aProduct(CHOCOLATE, { name: 'Chocolat au lait', aisle: 'sweets' }),
    );
    await openList([{ text: 'lait' }, { barcode: A }]);
    await press('Scan to tick');
    await show(CHOCOLATE);
    expect(screen.queryByText('Tick “lait”')).toBeNull();
    await press('Add and tick');
    await press('Undo');
    await show(A);
    await press('Undo');
    await show(MILK);
    await press('Tick “lait”');
    await press('Done');
    expect([names(), names({ checked: true })]).toEqual([['lait', HONEY], ['lait']]);
  });

  test('a recall that arrives after the next scan still interrupts, about its own product', async () => {
    backend.blocksSockets = true;
    await openList();
    await press('Scan to tick');
    // Only the sheet can then bring the recall.
    backend.refuse('getRecallChanges', 503, 'database_unavailable');
    backend.addRecall(aRecall(A));
    const slow = backend.hold('getSheet');
    await show(A);
    await show(B);
    await settle(slow.release);
    expect(screen.getByRole('heading', { name: HONEY })).toBeOnTheScreen();
    await press('Leave it');
    await press('Done');
    expect(names({ checked: true })).toEqual([BISCUITS]);
  });

  test('what the shopper avoids tags its row and interrupts its scan', async () => {
    backend.addProducts(
      aProduct(CHOCOLATE, { name: 'Praliné', ingredients: 'Sucre, noisettes', allergens: [] }),
    );
    const { avoid } = await openList([{ barcode: CHOCOLATE }]);
    await settle(() => avoid.set({ list: 'allergens', key: 'nuts' }, true));
    expect(screen.getByRole('button', { name: /^Praliné, .*nuts/i })).toBeOnTheScreen();
    await press('Scan to tick');
    await show(CHOCOLATE);
    expect(screen.getByText(/^You avoid/)).toBeOnTheScreen();
    await press('Leave it');
    await press('Done');
    expect(names({ checked: true })).toEqual([]);
  });
});

describe('sharing', () => {
  async function send(how = 'Send as a link') {
    await press('Share list');
    await press(how);
    return phone.sharedMessages.at(-1)?.message;
  }

  test('a long list makes a short message with its link first, and ticked items stay out', async () => {
    await openList(lines(197));
    await tick('Item 1');
    const message = await send();
    expect(message).toMatch(/^Repurchase\nhttps:\S+\n• Item 2\n[^]*… and \d+ more$/);
    expect(message.length).toBeLessThan(1000);
    expect(backend.store.shares.get('share1').items).toHaveLength(196);
  });

  test.each([
    ['offline', () => backend.goOffline()],
    ['with no reply', () => backend.loseReply('createShare')],
  ])('%s the text goes alone, and the shopper is told', async (_, fail) => {
    await openList(typedLines('riz'));
    await settle(fail);
    expect(await send()).toBe('Repurchase\n• riz');
    expect(screen.getByText(/^No link could be made/)).toBeOnTheScreen();
  });

  test('the file has notes, and marks recalls', async () => {
    backend.addRecall(aRecall(A));
    await openList([{ barcode: A, note: '=bio' }, { barcode: B }]);
    await send('Send as a CSV file');
    expect(phone.sharedFiles[0].text).toMatch(/"Note","Recall"\r\n.*"'=bio","Recall"\r\n.*"",""\r\n$/);
  });
});

test('a list is drawn ahead of time, unseen, and opens with what was added since', async () => {
  await openList([{ barcode: A }]);
  const { shopper } = await launchAt('');
  await screen.findByText(HONEY, { includeHiddenElements: true }, { timeout: 20_000 });
  expect(names()).toEqual([]);

  await settle(() => shopper.lists.add('repurchase', [{ barcode: B }]));
  await press('Lists', 'tab');
  expect(names()).toEqual([HONEY, BISCUITS]);
});
