import { expect, test } from 'vitest';

import { readSettings } from './settings';

test('listens on loopback by default, and takes an empty setting as unset', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8080,
    TRUSTED_PROXIES: ['loopback'],
  });
});

test('reads lists and addresses as people write them', () => {
  expect(
    readSettings({ PUBLIC_URL: 'https://Scanner.example/', TRUSTED_PROXIES: '10.0.0.0/8, ::1' }),
  ).toMatchObject({
    PUBLIC_URL: 'https://scanner.example',
    TRUSTED_PROXIES: ['10.0.0.0/8', '::1'],
  });
});

test.each([
  ['PORT', 'http'],
  ['DATABASE_URL', 'mysql://localhost/scanner'],
  ['PUBLIC_URL', 'scanner.example'],
  ['PUBLIC_URL', 'https://shop.example/scanner'],
  ['SMTP_URL', 'mail.example'],
  ['TRUSTED_PROXIES', 'nginx'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['IOS_APP_ID', 'example.scanner'],
  ['ANDROID_PACKAGE', 'example.scanner'],
  ['ANDROID_CERT_SHA256', 'A7:A7'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: must`));
});
