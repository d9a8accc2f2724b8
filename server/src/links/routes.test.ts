import Fastify from 'fastify';
import { expect, test } from 'vitest';

import { readSettings } from '../settings';
import { linkRoutes } from './routes';

const FINGERPRINT = Array(32).fill('A7').join(':');

function get(name, environment) {
  const app = Fastify().decorate('deps', { settings: readSettings(environment) });
  linkRoutes(app);
  return app.inject(`/.well-known/${name}`);
}

test('tells iOS which app opens shares and screens', async () => {
  const reply = await get('apple-app-site-association', { IOS_APP_ID: 'ABCDE12345.example.scanner' });
  expect(reply.headers['content-type']).toContain('application/json');
  expect(reply.json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.example.scanner'], components: [{ '/': '/s/*' }, { '/': '/app/*' }] },
  ]);
});

test('tells Android the package and each of its certificates', async () => {
  const reply = await get('assetlinks.json', {
    ANDROID_PACKAGE: 'example.scanner',
    ANDROID_CERT_SHA256: `${FINGERPRINT}, ${FINGERPRINT.replaceAll('A', 'b')}`,
  });
  expect(reply.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'example.scanner',
        sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT.replaceAll('A', 'B')],
      },
    },
  ]);
});

test.each(['apple-app-site-association', 'assetlinks.json'])('has no %s until it is set', async (name) => {
  expect((await get(name, {})).statusCode).toBe(404);
});
