import { screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { A, backend } from '../../../test/backend';
import { launchApp } from '../../../test/launchApp';
import { phone } from '../../../test/phone';
import { press, show } from '../../../test/touch';

const [HONEY, BISCUITS] = ['9521234000013', '9521234000020'];
const sheetOf = (name) => screen.queryByRole('heading', { name });

function at(share) {
  const { width, height } = Dimensions.get('window');
  return { cornerPoints: [-40, 40].map((side) => ({ x: width / 2 + side, y: height * share })) };
}

test('of two packs in view, the one in the viewfinder is scanned', async () => {
  await launchApp();
  await show(BISCUITS, 'ean13', at(0.1));
  await show(HONEY, 'ean13', at(0.5));
  expect(sheetOf('Miel de lavande')).toBeOnTheScreen();
  expect([...backend.user.scans.values()]).toMatchObject([{ barcode: A }]);
});

test('a lot is read from the raw text, outlasts a restart, and is sent nowhere', async () => {
  await launchApp();
  await show(`01${A}10J20417270212`, 'datamatrix', { raw: `\u001d01${A}10J204\u001d17270212` });
  expect(sheetOf('Miel de lavande')).toBeOnTheScreen();

  const { shopper } = await launchApp();
  expect(await shopper.scannedLots.load()).toEqual({ [A]: ['J204'] });
  expect(backend.requestsTo('addScan')).toHaveLength(1);
  expect(JSON.stringify(backend.requests)).not.toContain('J204');
});

test('an advertising QR code makes no sound and no message', async () => {
  await launchApp();
  await show('https://jeu.example/gagnez', 'qr');
  expect(phone.sounds).toEqual([]);
  expect(screen.queryByText('Code not readable, try again')).toBeNull();
});

test('the zoom is off until it is asked for, and stays for the next scan', async () => {
  await launchApp();
  expect(phone.camera.zoom).toBe(0);
  await press('Zoom in', 'switch');
  await show(HONEY);
  await press('Back');
  expect(phone.camera.zoom).toBeGreaterThan(0);
});

test('an iPhone keeps one camera for every visit, and the beep keeps its audio session', async () => {
  await launchApp();
  await show(HONEY);
  expect(phone.camera).toBeNull();
  await press('Back');
  expect(phone.cameraMounts).toBe(Platform.OS === 'ios' ? 1 : 2);
  expect(phone.playerOptions).toEqual({ keepAudioSessionActive: true });
});

test('Android offers to ask for the camera again, even when it reports that it cannot', async () => {
  phone.permissions.camera = 'blocked';
  await launchApp();
  expect(screen.queryAllByRole('button', { name: 'Allow the camera' })).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});
