import { screen } from '@testing-library/react-native';

import { A, aProduct, backend } from '../../../test/backend';
import { launchApp, settle } from '../../../test/launchApp';
import { fill, launchAt, press } from '../../../test/touch';

let received;

beforeEach(async () => {
  received = {};
  for (const name of ['submitPhoto', 'reportMistake', 'applicationCode', 'applyAsMaker']) {
    backend.override(name, ({ body }) => void (received[name] = body));
  }
  backend.addProducts(aProduct(A, { brand: 'Ruche', makerName: '', photoUrl: null }));
  await launchAt(`product/${A}`);
});

test('a photo and a report made offline are sent after a restart', async () => {
  await settle(backend.goOffline);
  await press('Add a photo');
  await press('Take a photo');
  await press('Send');
  await press('Close');
  await press('Report a mistake');
  await fill('What is wrong?', 'Il manque le lait');
  await press('Send');
  expect(received).toEqual({});

  await launchApp();
  await settle(backend.goOnline);
  expect(received).toMatchObject({
    submitPhoto: { photo: btoa('a photo') },
    reportMistake: { text: 'Il manque le lait' },
  });
});

test("an application starts from the sheet's brand, and is sent with the mailed code", async () => {
  await press('I make this product');
  await fill('GS1 prefixes', '12');
  await fill('Work e-mail', 'anne@miel.example');
  await press('Send me a code');
  expect(screen.getByText(/prefixes of 4 to 12 digits/)).toBeOnTheScreen();

  await fill('GS1 prefixes', '952 1234, 9525678');
  await press('Send me a code');
  await fill('8-digit code', '12345678');
  await press('Send my application');
  const { deviceId } = received.applicationCode;
  expect(received.applyAsMaker).toMatchObject({
    name: 'Ruche',
    brands: ['Ruche'],
    prefixes: ['9521234', '9525678'],
    deviceId,
  });
  expect(screen.getByText('Application sent')).toBeOnTheScreen();
});
