import { screen } from '@testing-library/react-native';

import { A, aProduct, aRecall, backend } from '../../../test/backend';
import { launchApp, settle } from '../../../test/launchApp';
import { phone } from '../../../test/phone';
import { pass, press, show, typeCode } from '../../../test/touch';

const [HONEY, BISCUITS, SHAMPOO] = ['9521234000013', '9521234000020', '9521234000037'];
const sheetOf = (name) => screen.queryByRole('heading', { name });

async function holdUp(code, seconds) {
  for (let frame = 0; frame < seconds * 2; frame++) {
    pass(500);
    await show(code);
  }
}

test('check 1: a fresh install asks for the camera, beeps on a scan and opens the sheet', async () => {
  phone.permissions = { camera: 'undetermined', notifications: 'undetermined' };
  await launchApp({ preferences: { onboarded: false } });
  expect(phone.camera).toBeNull();
  await press('Start scanning');
  expect(phone.camera.barcodeScannerSettings.barcodeTypes).toEqual([
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'datamatrix',
    'code128',
    'qr',
  ]);

  await show(HONEY);
  expect(sheetOf('Miel de lavande')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nutri-Score B')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Photo of Miel/ })).toBeOnTheScreen();
  expect(phone.sounds).toEqual(['classic.wav']);
  expect(phone.haptics).toHaveLength(1);
  expect([...backend.user.scans.values()]).toMatchObject([{ barcode: A, country: 'FR' }]);
});

test('check 2: with the camera refused for good, there is a way to the settings, and typing works', async () => {
  phone.permissions.camera = 'blocked';
  await launchApp();
  await press('Open settings');
  expect(phone.settingsOpened).toBe(1);
  await typeCode('952 1234 00001 3');
  expect(sheetOf('Miel de lavande')).toBeOnTheScreen();

  await press('Back');
  await settle(() => phone.setAppState('background'));
  phone.permissions.camera = 'granted';
  await settle(() => phone.setAppState('active'));
  expect(phone.camera).not.toBeNull();
});

test('a wrong check digit is refused, with no request and no scan', async () => {
  const { shopper } = await launchApp();
  await typeCode('9521234000014');
  expect(screen.getByText('Code not readable, try again')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('9521234000014')).toBeOnTheScreen();
  expect(backend.requestsTo('getSheet')).toEqual([]);
  expect(shopper.history.stats.value.getState().scanCount).toBe(0);
});

test('two spellings of a UPC-A are one product, one row and the same recall', async () => {
  backend.addProducts(aProduct('012345006784', { name: 'Sirop d’érable' }));
  backend.addRecall(aRecall('012345006784'));
  await launchApp();
  for (const spelling of ['012345006784', '0012345006784']) {
    await typeCode(spelling);
    expect(screen.getByText('012345006784')).toBeOnTheScreen();
    expect(screen.getByText('Recalled: check your lot')).toBeOnTheScreen();
    await press(/^Repurchase/);
    await press('Scan another product');
  }
  await press('Lists', 'tab');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

test('one frame of an EAN-8 is not trusted', async () => {
  await launchApp();
  await show('95212340');
  await show(HONEY);
  expect(sheetOf('Miel de lavande')).toBeOnTheScreen();
  expect([...backend.user.scans.values()]).toMatchObject([{ barcode: A }]);
});

test('a code that stays in view opens once; it opens again from the chip or after leaving; another opens at once', async () => {
  await launchApp();
  await holdUp(HONEY, 5);
  await press('Back');
  await holdUp(HONEY, 15);
  expect(sheetOf('Miel de lavande')).toBeNull();
  expect([phone.sounds.length, backend.user.scans.size]).toEqual([1, 1]);

  await press('Last scan: Miel de lavande');
  expect(sheetOf('Miel de lavande')).toBeOnTheScreen();
  await press('Back');
  await show(BISCUITS);
  expect(sheetOf('Sablés au beurre')).toBeOnTheScreen();
  await press('Back');
  pass(3000);
  await show(HONEY);
  expect(sheetOf('Miel de lavande')).toBeOnTheScreen();
  expect(backend.user.scans.size).toBe(3);
});

test('the camera and torch are off behind another screen and in the background, and a late read does nothing', async () => {
  await launchApp();
  await press('Torch', 'switch');
  expect(phone.camera.enableTorch).toBe(true);
  const { onBarcodeScanned } = phone.camera;

  await press('History', 'tab');
  expect(phone.camera).toBeNull();
  await settle(() => onBarcodeScanned({ data: HONEY }));
  expect(phone.sounds).toEqual([]);
  await press('Scan', 'tab');
  expect(phone.camera.enableTorch).toBe(false);

  await settle(() => phone.setAppState('background'));
  expect(phone.camera).toBeNull();
  await settle(() => phone.setAppState('active'));
  await show(HONEY);
  expect(sheetOf('Miel de lavande')).toBeOnTheScreen();
  expect(phone.camera).toBeNull();
});

test('a camera that fails to start says so, and can be tried again', async () => {
  await launchApp();
  await settle(() => phone.camera.onMountError({ message: 'in use' }));
  expect(screen.getByText('The camera could not start')).toBeOnTheScreen();
  await press('Try again');
  expect(phone.camera).not.toBeNull();
});

test.each([
  ['0212345025000', 'This is a shop label'],
  ['9782000000013', 'This is a book or a magazine'],
])('%s is explained, with no form', async (code, title) => {
  await launchApp();
  await show(code);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('offline, an unseen product says so; its scan is kept, and its row fills in later', async () => {
  backend.goOffline();
  await launchApp();
  await show(SHAMPOO);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();

  await press('Back');
  await press('History', 'tab');
  expect(screen.getByText(SHAMPOO)).toBeOnTheScreen();
  expect(screen.getByText(/^1 scan/)).toBeOnTheScreen();
  await settle(backend.goOnline);
  expect(screen.getByText('Shampoing doux')).toBeOnTheScreen();
  expect(backend.user.scans.size).toBe(1);
});
