import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { readSettings } from '../settings';
import { smtpMailer } from './mailer';
import { codeMail } from './mails';

const MAIL_FROM = 'Product Scanner <codes@scanner.example>';
const mail = codeMail({ email: 'contact@rucher.example', language: 'fr' }, '01234567');

async function mailServer() {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onData: async (stream, { envelope, user }, done) => {
      received.push({ user, from: envelope.mailFrom.address, to: envelope.rcptTo, raw: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((closed) => smtp.close(closed)));
  const mailerWith = (password) =>
    smtpMailer(
      readSettings({
        SMTP_URL: `smtp://scanner:${password}@127.0.0.1:${smtp.server.address().port}`,
        MAIL_FROM,
      }),
    );
  return { received, mailerWith };
}

test('a sign-in mail reaches an SMTP server, with its 8 digits unbroken', async () => {
  const { received, mailerWith } = await mailServer();
  await mailerWith('p%40ss')(mail);
  expect(received).toMatchObject([
    {
      user: 'scanner',
      from: 'codes@scanner.example',
      to: [{ address: 'contact@rucher.example' }],
      raw: expect.stringContaining('\r\n01234567\r\n'),
    },
  ]);
});

test("the SMTP server's refusal is an error", async () => {
  const { mailerWith } = await mailServer();
  await expect(mailerWith('other')(mail)).rejects.toMatchObject({ code: 'EAUTH' });
});

test('there is no mailer without a server, and a server needs a sender', () => {
  expect(smtpMailer(readSettings({}))).toBeNull();
  expect(() => smtpMailer(readSettings({ SMTP_URL: 'smtp://127.0.0.1' }))).toThrow('MAIL_FROM');
});
