import { api, LANGUAGES } from '@scanner/domain';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { enrol, mailedCode, signIn, times, useAllButOne } from '../../test/fixtures';
import { testServer } from '../../test/server';
import { buildApp } from '../app';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { CODES_PER_CALLER } from './codeRoute';
import { GUESSES_PER_CODE } from './codes';
import { representatives } from './tables';

const server = testServer();
const email = 'contact@rucher.example';
beforeEach(() => enrol(server, 'Rucher', email));

const login = (address, language) => server.call(api.makerLogin, { body: { email: address, language } });
const verify = (code) => server.call(api.makerVerify, { body: { email, code } });
const otherThan = (code) => (code === '00000000' ? '00000001' : '00000000');
const revoke = () => server.db.update(representatives).set({ revokedAt: server.now });

async function loginWith(mailer) {
  const app = await buildApp({ ...server.deps, mailer });
  onTestFinished(() => app.close());
  return app.inject({ method: 'POST', url: api.makerLogin.path, payload: { email } });
}

test('a mailed code opens a session, once, however the address and the code are typed', async () => {
  const code = await mailedCode(server, ' Contact@Rucher.example ');
  const replies = await Promise.all(times(3, () => verify(`${code.slice(0, 4)} ${code.slice(4)}`)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  const { token, maker } = replies.find(({ status }) => status === 200).body;
  expect(maker).toMatchObject({ name: 'Rucher', email, storeUrl: null, productCount: 0, key: null });
  expect((await server.call(api.getMaker, { token })).body).toEqual(maker);
});

test('a code lasts 10 minutes, and a new one does not void it', async () => {
  const old = await mailedCode(server, email);
  server.advance(10 * MINUTE_MS);
  expect(await verify(old)).toMatchObject({ status: 401, body: { error: 'code_invalid' } });
  const [earlier, last] = [await mailedCode(server, email), await mailedCode(server, email)];
  server.advance(10 * MINUTE_MS - 1);
  expect((await verify(earlier)).status).toBe(200);
  expect((await verify(last)).status).toBe(200);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong guesses at once, the right code gets %i', async (wrong, status) => {
  const code = await mailedCode(server, email);
  await Promise.all(times(wrong, () => verify(otherThan(code))));
  expect((await verify(code)).status).toBe(status);
});

test('every address gets the same answers, and a sixth request sends no mail', async () => {
  const answers = async (address) => {
    const all = [];
    for (let turn = 0; turn < 6; turn++) {
      const { status, body, headers } = await login(address);
      all.push({ status, body, headers: { ...headers, date: null } });
    }
    return all;
  };
  const known = await answers(email);
  expect(known.map(({ status }) => status)).toEqual(times(6, () => 204));
  expect(await answers('nobody@rucher.example')).toEqual(known);
  expect(server.mails.map((mail) => mail.to)).toEqual(times(5, () => email));
  server.advance(HOUR_MS);
  expect((await login(email)).status).toBe(204);
});

describe('a stranger who knows the address', () => {
  const from = (number) => ({ 'x-forwarded-for': `198.18.${number >> 8}.${number & 255}` });
  const guess = (code, headers, deviceId) =>
    server.call(api.makerVerify, { body: { email, code, deviceId }, headers });
  const lastCode = () => server.mails.at(-1).text.match(/\d{8}/)[0];

  test.each([0, 4, 7, 59])(
    'cannot block its owner by asking and guessing for %i minutes',
    async (minutes) => {
      for (let minute = 0; minute <= minutes; minute++) {
        for (let turn = 0; turn < (minute === 0 ? 8 : 1); turn++) {
          await server.call(api.makerLogin, { body: { email }, headers: from(turn) });
          await guess(otherThan(lastCode()), from(0));
        }
        server.advance(MINUTE_MS);
      }
      expect((await login(email)).status).toBe(204);
      expect(server.mails.length).toBeLessThanOrEqual(6 + minutes / 5);
      server.advance(5 * MINUTE_MS);
      expect((await verify(lastCode())).status).toBe(200);
    },
  );

  test("cannot spend the guesses of the owner's device, even from the same network", async () => {
    const deviceId = crypto.randomUUID();
    await server.call(api.makerLogin, { body: { email, deviceId } });
    for (let turn = 0; turn < 5; turn++) await guess(otherThan(lastCode()), {}, crypto.randomUUID());
    expect((await guess(lastCode(), {}, crypto.randomUUID())).status).toBe(401);
    expect((await guess(lastCode(), {}, deviceId)).status).toBe(200);
  });

  test('gets a bounded number of guesses from many networks, which leave the owner theirs', async () => {
    const code = await mailedCode(server, email);
    for (let network = 0; network < GUESSES_PER_CODE; network++) await guess(otherThan(code), from(network));
    expect((await guess(code, from(GUESSES_PER_CODE))).status).toBe(401);
    expect((await verify(code)).status).toBe(200);
  });
});

test('one caller cannot try addresses without end', async () => {
  await useAllButOne(server, CODES_PER_CALLER, '127.0.0.1');
  expect((await login('one@rucher.example')).status).toBe(204);
  expect((await login('two@rucher.example')).status).toBe(429);
});

test('the answer neither waits for the mail nor tells that it failed', async () => {
  let fail;
  const response = await loginWith(() => new Promise((_, reject) => (fail = reject)));
  expect(response.statusCode).toBe(204);
  await vi.waitFor(() => fail(Object.assign(new Error(`No mailbox ${email}`), { code: 'EENVELOPE' })));
  await vi.waitFor(() => expect(server.logs).toMatchObject([{ where: 'mail', code: 'EENVELOPE' }]));
  expect(JSON.stringify(server.logs)).not.toContain(email);
});

test('without a mail server, sign-in says why', async () => {
  const response = await loginWith(null);
  expect(response.statusCode).toBe(503);
  expect(response.json()).toEqual({
    error: 'mail_unavailable',
    message: expect.stringContaining('SMTP_URL'),
  });
});

test('the code is mailed in each language, and only a sign-in changes the usual one', async () => {
  await signIn(server, email, 'de');
  for (const language of [...LANGUAGES, undefined]) {
    server.advance(HOUR_MS);
    await login(email, language);
  }
  await vi.waitFor(() => expect(server.mails).toHaveLength(LANGUAGES.length + 1));
  expect(new Set(server.mails.map((mail) => mail.subject)).size).toBe(LANGUAGES.length);
  expect(server.mails.at(-1).subject).toContain('Anmeldecode');
  for (const { text } of server.mails) expect(text).toMatch(/\n\d{8}\n.*\b10\b/s);
});

test('signing out ends that session alone; the others end after 30 days', async () => {
  const [desk, phone] = [await signIn(server, email), await signIn(server, email)];
  expect((await desk.call(api.makerLogout)).status).toBe(204);
  expect((await desk.call(api.getMaker)).status).toBe(401);
  expect((await phone.call(api.getMaker)).status).toBe(200);
  server.advance(30 * DAY_MS);
  expect((await phone.call(api.getMaker)).status).toBe(401);
});

test('a revoked representative loses session, code and mail at once', async () => {
  const session = await signIn(server, email);
  const code = await mailedCode(server, email);
  await revoke();
  expect((await login(email)).status).toBe(204);
  expect((await session.call(api.getMaker)).status).toBe(401);
  expect(server.mails).toEqual([]);

  await server.db.update(representatives).set({ revokedAt: null });
  const next = await mailedCode(server, email);
  await revoke();
  expect([(await verify(code)).status, (await verify(next)).status]).toEqual([401, 401]);
});
