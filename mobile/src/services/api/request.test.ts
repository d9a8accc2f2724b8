import { api } from '@scanner/domain';

import { A, backend } from '../../../test/backend';
import { pass } from '../../../test/startServices';
import { ApiError, NetworkError } from './errors';
import { request } from './request';

const getSheet = (options) => request(api.getSheet, { params: { barcode: A } }, options);

async function expectToGiveUpAfter8Seconds() {
  let outcome;
  getSheet().catch((error) => (outcome = error));
  await pass(7999);
  expect(outcome).toBeUndefined();
  await pass(1);
  expect(outcome).toBeInstanceOf(NetworkError);
}

afterEach(() => jest.restoreAllMocks());

test('a request gives up after 8 seconds', async () => {
  backend.neverAnswers = true;
  await expectToGiveUpAfter8Seconds();
});

test('so does one whose body never ends and ignores the abort, as on Android', async () => {
  const response = { status: 200, ok: true, json: () => new Promise(() => undefined) };
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  await expectToGiveUpAfter8Seconds();
});

test('a refusal carries its status, its code and when to come back', async () => {
  backend.refuse('getSheet', 429, 'limit_reached', { retryAfter: 30 });
  const error = await getSheet().catch((thrown) => thrown);
  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({ status: 429, code: 'limit_reached', extra: { retryAfterSeconds: 30 } });
});

test('a field that a newer server adds is ignored', async () => {
  backend.override('getSheet', (call, usual) => Response.json({ ...usual(call), ecoScore: 'A' }));
  expect(await getSheet()).not.toHaveProperty('ecoScore');
});

test('a call with a token takes no cookie, and is kept out of the system’s cache', async () => {
  const sent = jest.spyOn(globalThis, 'fetch');
  const { token } = await request(api.createIdentity, {});
  await getSheet({ token });
  expect(sent.mock.lastCall[1]).toMatchObject({
    credentials: 'omit',
    headers: { authorization: `Bearer ${token}`, 'cache-control': 'no-store' },
  });
});
