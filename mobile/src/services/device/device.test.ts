import { setImmediate } from 'node:timers/promises';

import { setAudioModeAsync } from 'expo-audio';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { phone } from '../../../test/phone';
import { soundBeep } from './beeps';
import { createCameraPermission } from './camera';
import { watchNetwork } from './network';
import { pickPhoto } from './photoPicker';
import { phoneLanguage } from './region';
import { shareCsv } from './shareDialog';

/** Android's word that it will not ask again cannot be trusted. */
const REFUSED = Platform.OS === 'android' ? 'denied' : 'blocked';

test.each([
  ['undetermined', 'granted', 'unasked', 'granted'],
  ['denied', 'blocked', 'denied', REFUSED],
  ['blocked', 'granted', REFUSED, REFUSED],
])(
  'a camera permission that is %s, answered with %s, goes from %s to %s',
  async (state, answer, ...wanted) => {
    phone.permissions.camera = state;
    phone.answers.camera = answer;
    const { access, check, ask } = createCameraPermission();
    expect([await check().then(access.getState), await ask().then(access.getState)]).toEqual(wanted);
  },
);

test('a beep obeys the silent switch and mixes with music; "silent" plays nothing', async () => {
  for (const beep of ['soft', 'silent', 'soft', 'chime']) soundBeep(beep);
  await Promise.resolve();
  expect(phone.sounds).toEqual(['soft.wav', 'soft.wav', 'chime.wav']);
  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }],
  ]);
});

test('the network is watched without probing any address', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No request is expected.'));
  const seen = [];
  const stop = watchNetwork((isOnline) => seen.push(isOnline));
  await setImmediate();
  phone.setOnline(false);
  stop();
  expect([seen[0], seen.at(-1)]).toEqual([true, false]);
  expect(fetch).not.toHaveBeenCalled();
});

test('a photo comes as a JPEG; the library needs no permission, the camera does', async () => {
  phone.permissions.camera = 'blocked';
  expect(await pickPhoto('camera')).toEqual({ kind: 'denied' });
  expect(await pickPhoto('library')).toEqual({ kind: 'picked', uri: expect.stringMatching(/\.jpeg$/) });
  phone.pickedPhoto = null;
  expect(await pickPhoto('library')).toEqual({ kind: 'cancelled' });
});

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 1200 }]]],
  [{ width: 800, height: 1200 }, []],
  [{ width: 0, height: 0 }, [[{ height: 1200 }]]],
])('a photo of %j is resized with %j', async (size, resizes) => {
  phone.pickedPhotoSize = size;
  const { manipulate } = ImageManipulator;
  const resize = jest.fn();
  jest
    .spyOn(ImageManipulator, 'manipulate')
    .mockImplementationOnce((uri) => ({ ...manipulate(uri), resize }));
  await pickPhoto('library');
  jest.mocked(ImageManipulator.manipulate).mockRestore();
  expect(resize.mock.calls).toEqual(resizes);
});

test('a PNG keeps its transparency', async () => {
  phone.pickedPhotoSize = { width: 800, height: 600, mimeType: 'image/png' };
  expect((await pickPhoto('library')).uri).toMatch(/\.webp$/);
});

test('a list can be sent as a file twice', async () => {
  await shareCsv('list.csv', 'a longer first list');
  await shareCsv('list.csv', 'second');
  expect(phone.sharedFiles.at(-1)).toMatchObject({ text: 'second', mimeType: 'text/csv' });
});

test.each([
  ['pt-BR', 'pt'],
  ['ja-JP', 'en'],
])('a phone in %s starts in %s', (locale, language) => {
  phone.locale = locale;
  expect(phoneLanguage()).toBe(language);
});
