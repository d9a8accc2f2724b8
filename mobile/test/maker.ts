import { randomUUID } from 'node:crypto';

import { backend, HttpError } from './backend';
import { fill, launchAt, press } from './touch';

/** Serves the console's account routes, and returns the account that they answer with. */
export function enrolMaker(fields = {}) {
  const maker = {
    id: randomUUID(),
    name: 'Rucher',
    email: 'anne@miel.example',
    storeUrl: null,
    productCount: 2,
    key: null,
    ...fields,
  };
  let version = 0;
  backend.makerTokens.add('maker-token');
  backend.override('makerLogin', () => undefined);
  backend.override('makerVerify', () => ({ token: 'maker-token', maker }));
  backend.override('getMaker', () => maker);
  backend.override('getMakerThreads', () => ({ items: [] }));
  backend.override('putMakerStore', ({ body }) => Object.assign(maker, body));
  backend.override('createMakerKey', ({ body }) => {
    if ((maker.key ??= { ...body, version: ++version }).publicKey === body.publicKey) return maker.key;
    throw new HttpError(409, 'key_exists');
  });
  return maker;
}

/** Without a path, it signs in on the screen in view. */
export async function signInAt(path = undefined) {
  if (path) await launchAt(path);
  await fill('Work e-mail', 'anne@miel.example');
  await press('Send me a code');
  await fill('8-digit code', '1234 5678');
  await press('Sign in');
}
