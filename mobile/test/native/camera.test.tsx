import { setTimeout as sleep } from 'node:timers/promises';

import { screen } from '@testing-library/react-native';
import { Animated, Platform } from 'react-native';

import { RETAIL_ONLY_MS } from '../../src/screens/scanner/useRetailFallback';
import { A, aProduct, aRecall, backend } from '../backend';
import { launchApp, settle } from '../launchApp';
import { phone } from '../phone';
import { pass, press, show } from '../touch';

const EAN = { type: 'ean13', data: '9521234000013' };
const LOT = { type: 'datamatrix', data: `01${A}10J204` };
const ADVERT = { type: 'qr', data: 'https://jeu.example/gagnez' };
const INVITATION = { type: 'qr', data: `https://scanner.example/app/join/${'a'.repeat(22)}` };

const sheet = (name = 'Miel de lavande') => screen.queryByRole('heading', { name });

/** Keeps these codes in view, with a frame every 200 ms. */
async function hold(codes, ms) {
  for (let elapsed = 0; elapsed <= ms; elapsed += 200) {
    await settle(() => phone.showFrame(codes));
    pass(200);
  }
}

test('an advertising QR code does not hide the barcode beside it, and QR codes are read again on return', async () => {
  await launchApp();
  await hold([ADVERT, EAN], 1400);
  expect(sheet()).toBeOnTheScreen();
  expect(phone.sounds).toHaveLength(1);

  await press('Back');
  await hold([INVITATION], 0);
  expect(phone.camera).toBeNull();
});

test('an advertising QR code that only passes by leaves every kind of code readable', async () => {
  await launchApp();
  await hold([ADVERT], 400);
  pass(3000);
  await hold([ADVERT], 400);
  await hold([LOT], 0);
  expect(sheet()).toBeOnTheScreen();
});

test('after an advertising QR code with no barcode beside it, every kind of code is soon read again', async () => {
  await launchApp();
  await hold([ADVERT], 1400);
  await settle(() => sleep(RETAIL_ONLY_MS));
  await hold([LOT], 0);
  expect(sheet()).toBeOnTheScreen();
});

test('a pack’s two codes are one scan; Android gets the lot only once its code is shown alone', async () => {
  const { shopper } = await launchApp();
  const lots = () => shopper.scannedLots.value.getState();
  await hold([EAN, LOT], 0);
  expect(phone.sounds).toHaveLength(1);
  expect(lots()).toEqual(Platform.OS === 'ios' ? { [A]: ['J204'] } : {});

  pass(5000);
  await press('Back');
  await hold([LOT], 0);
  expect(lots()).toEqual({ [A]: ['J204'] });
});

test('a UPC-A opens its product, however the system spells it', async () => {
  backend.addProducts(aProduct('00036000291452', { name: 'Sirop' }));
  await launchApp();
  await show('036000291452', 'upc_a');
  expect(sheet('Sirop')).toBeOnTheScreen();
});

test('a link that brings the app back from the background leaves no camera running behind its screen', async () => {
  backend.addRecall(aRecall(A, { id: 'honey' }));
  await launchApp();
  await settle(() => phone.setAppState('background'));
  expect(phone.camera).toBeNull();

  await settle(phone.startEnteringForeground);
  await settle(() => phone.openLink('https://scanner.example/app/recall/honey'));
  await settle(() => phone.setAppState('active'));
  expect(phone.camera).toBeNull();
  await press('Back');
  expect(phone.camera).not.toBeNull();
});

test('the viewfinder’s line sweeps its whole path again after a visit to a sheet', async () => {
  const timing = jest.spyOn(Animated, 'timing');
  await launchApp();
  const [sweep] = timing.mock.calls.find(([, { duration }]) => duration === 3000);
  await hold([EAN], 0);
  // A native loop keeps the value at which it stopped, and each turn of the next one starts from there.
  await settle(() => sweep.setValue(0.9));
  const setValue = jest.spyOn(sweep, 'setValue');
  await press('Back');
  expect(setValue).toHaveBeenCalledWith(0);
});
