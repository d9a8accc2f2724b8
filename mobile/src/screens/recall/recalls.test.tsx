import { toBarcodeKey } from '@scanner/domain';
import { screen } from '@testing-library/react-native';

import { A, aRecall, B, backend, barcodeNumber, C } from '../../../test/backend';
import { launchApp, settle } from '../../../test/launchApp';
import { fill, launchAt, press, show } from '../../../test/touch';

const HAM = toBarcodeKey('9527001000804');
const lots = (from = '2027-02-12') => [{ barcode: null, lot: 'J204', dateKind: 'useBy', from, to: null }];
const expectTexts = (...texts) => texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
const banner = (name) => screen.getByRole('button', { name });
const [RED, AMBER] = [{ backgroundColor: '#c22a2a' }, { backgroundColor: '#ffd23f' }];

async function openOffline(path) {
  await launchApp();
  await settle(() => backend.goOffline());
  await launchAt(path);
}

afterEach(() => jest.useRealTimers());

describe('the lot check', () => {
  beforeEach(async () => {
    backend.addRecall(aRecall(HAM, { lots: lots() }));
    await launchApp();
  });

  test('an EAN-13 shows the lot, and the detail compares a typed one', async () => {
    await show('9527001000804');
    expectTexts('Recalled: check your lot', 'Lot J204 · use by 12 Feb 2027');
    await press(/^Recalled: check your lot/);
    await fill('The lot on your pack', 'j204');
    expectTexts('The notice names lot j204: it is recalled.');
    await fill('The lot on your pack', 'J205');
    expectTexts(/^The notice does not list lot J205/);
  });

  test('a GS1 code with the recalled lot says so, and what to do', async () => {
    await show('01095270010008041727021210J204', 'datamatrix');
    expectTexts('This pack’s lot is recalled', 'Lot J204, read from the code', 'Stop eating or drinking it');
  });

  test('another lot keeps the red banner, and a passed use-by date is pointed out', async () => {
    await show('https://id.valdoree.example/01/09527001000804/10/J205?17=240301', 'qr');
    expect(banner(/^Recalled: check your lot/)).toHaveStyle(RED);
    expectTexts(/^The notice does not list lot J205/, 'This pack’s use-by date has passed: 1 Mar 2024');
  });

  test('a notice without lots is not said to leave out the scanned one', async () => {
    await settle(() => backend.addRecall(aRecall(A, { lots: [] })));
    await show(`01${A}10J204`, 'datamatrix');
    expect(banner(/^Recalled\./)).toHaveStyle(RED);
    expect(screen.queryByText(/does not list lot/)).toBeNull();
  });

  test('a later alert names the lot that was scanned', async () => {
    await show(`01${A}10J204`, 'datamatrix');
    await settle(() => backend.addRecall(aRecall(A, { lots: lots() })));
    await launchAt('inbox');
    await press(/You scanned lot J204, which is recalled/);
    expectTexts('You scanned lot J204, which is recalled');
  });
});

describe('with no signal', () => {
  test('a product never seen shows its recall’s title, risk and lot, and opens the detail', async () => {
    backend.addRecall(aRecall(HAM, { title: 'Jambon à l’os', lots: lots() }));
    await openOffline(`product/${HAM}`);
    expectTexts('Jambon à l’os', 'Listeria monocytogenes', 'Lot J204 · use by 12 Feb 2027');
    await press(/^Recalled: check your lot/);
    expectTexts('Stop eating or drinking it', /^The rest of this notice/);
  });

  test('a weighed pack may be recalled, with the notice’s product and shops', async () => {
    backend.addRecall(aRecall('2841852000002', { title: 'Tomme à la coupe', shops: 'Halles de Niort' }));
    await openOffline('product/2841852018755');
    expect(banner(/^This pack may be recalled. Tomme à la coupe.*Lot A17.*Halles de Niort/)).toHaveStyle(RED);
  });

  test('a phone whose date is set ahead still shows an active recall', async () => {
    backend.addRecall(aRecall(A, { endDate: '2090-01-01' }));
    await launchAt(`product/${A}`);
    await settle(() => backend.goOffline());
    const timers = [
      'setTimeout',
      'clearTimeout',
      'setImmediate',
      'clearImmediate',
      'nextTick',
      'queueMicrotask',
    ];
    jest.useFakeTimers({ now: new Date('2095-01-01'), doNotFake: [...timers, 'requestAnimationFrame'] });
    await launchAt(`product/${A}`);
    expect(banner(/^Recalled: check your lot/)).toHaveStyle(RED);
  });
});

test('a notice with no lot does not ask to check one', async () => {
  backend.addRecall(aRecall(A, { lots: [] }));
  await launchAt(`product/${A}`);
  await press('Recalled. Listeria monocytogenes');
  expectTexts(/^The notice lists no lot here/);
});

test('an ended recall warns in amber while its lots are in date', async () => {
  backend.addRecall(aRecall(A, { endDate: '2024-03-01', lots: lots('2090-01-01') }));
  await launchAt(`product/${A}`);
  expect(banner(/^Recall ended: still check your lot.*J204.*ended on 1 Mar 2024/)).toHaveStyle(AMBER);
});

test('a possible match is amber on the sheet and on a list’s row, and spares the brand’s other products', async () => {
  const names = { productName: 'Sablés au beurre x12', brand: 'Biscuiterie du Port' };
  backend.addRecall(aRecall(A, { barcodes: [], title: 'Sablés au beurre x12', ...names }));
  Object.assign(backend.store.products.get(C), {
    makerName: 'Biscuiterie du Port',
    name: 'Sablés au citron',
  });
  const { shopper } = await launchAt('lists');
  await settle(() => shopper.lists.add('repurchase', [{ barcode: B }, { barcode: C }]));
  expect(screen.getAllByText('Possible recall')).toHaveLength(1);

  await launchAt(`product/${B}`);
  expect(banner(/^Possible recall: compare with your pack. Sablés au beurre x12/)).toHaveStyle(AMBER);
});

test('settling an alert clears its tags and never the banner, and it can be reopened', async () => {
  backend.addRecall(aRecall(A));
  await launchApp();
  await show('9521234000013');
  await press(/^Recalled: check your lot/);
  await settle(() => backend.goOffline());
  await press('Not my lot');

  await launchAt('history');
  expect(screen.queryByText('Recall')).toBeNull();
  await press(/^Miel de lavande/);
  expect(banner(/^Recalled: check your lot/)).toHaveStyle(RED);
  await settle(() => backend.goOnline());
  expect([...backend.user.alerts.values()]).toMatchObject([{ outcome: 'notMyLot' }]);

  await launchAt('inbox');
  expect(screen.queryByText('Recall')).toBeNull();
  await press(/^Not my lot, Miel de lavande/);
  await press('Reopen');
  await press('Back');
  expect(banner(/^Miel de lavande, Recall/)).toBeOnTheScreen();
});

test('the Inbox says "No alerts so far" only once the server has answered', async () => {
  const held = backend.hold('getAlerts');
  await launchAt('inbox');
  expect(screen.queryByText('No alerts so far')).toBeNull();
  await settle(held.release);
  expectTexts('No alerts so far');

  await openOffline('inbox');
  expectTexts('No connection');
});

test('an unknown product leads to all recalls, which are searched and opened', async () => {
  const sale = { shops: 'Marché de Poitiers', places: 'Vienne', soldFrom: '2026-11-20' };
  backend.addRecall(aRecall(A, { title: 'Bûche de chèvre', barcodes: [], ...sale }));
  backend.addRecall(aRecall(B, { title: 'Sablés' }));
  backend.addRecall(aRecall(C, { title: 'Hochet', category: 'other' }));
  await launchAt(`product/${barcodeNumber(1)}`);
  await press(/Search all recalls by name/);
  expect(screen.queryByText('Hochet')).toBeNull();
  await press('Everything', 'radio');
  expectTexts('Hochet', 'Sablés');

  await fill('Product, brand, shop or place', 'poitiers');
  expect(screen.queryByText('Sablés')).toBeNull();
  await press(/^Bûche de chèvre.*No barcode given/);
  expectTexts('Marché de Poitiers', 'Vienne', 'On sale from 20 Nov 2026');
});
