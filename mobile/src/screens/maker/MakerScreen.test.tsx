import { randomUUID } from 'node:crypto';

import {
  generateMakerKey,
  recoverMakerKey,
  sealMessage,
  startThreadKey,
  unsealMessage,
} from '@scanner/domain/sealing';
import { fireEvent, screen } from '@testing-library/react-native';

import { A, aProduct, B, backend } from '../../../test/backend';
import { launchApp, settle } from '../../../test/launchApp';
import { enrolMaker, signInAt } from '../../../test/maker';
import { phone } from '../../../test/phone';
import { fill, pass, press } from '../../../test/touch';

const shownCode = () => screen.getByText(/^(\w{4}-){7}\w{4}$/).props.children;

let maker;

async function askForCode() {
  await launchApp();
  await fill('Work e-mail', maker.email);
  await press('Send me a code');
}

const signIn = () => signInAt('maker');

beforeEach(() => {
  maker = enrolMaker();
  phone.launchUrl = 'productscanner://maker';
});

test.each([
  [503, 'mail_unavailable', 'This server cannot send e-mail. Tell its operator.'],
  [429, 'limit_reached', 'Too many tries. Wait a little.'],
])('sign-in explains %i %s, and keeps the address', async (status, code, text) => {
  backend.refuse('makerLogin', status, code);
  await askForCode();
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(maker.email);
});

test('the code step outlasts a restart, for as long as its code', async () => {
  await askForCode();
  await launchApp();
  expect(screen.getByLabelText('8-digit code')).toBeOnTheScreen();
  pass(11 * 60_000);
  await launchApp();
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(maker.email);
});

test('signing out offline ends the session on the server once there is a network, even after a restart', async () => {
  backend.override('makerLogout', ({ token }) => void backend.makerTokens.delete(token));
  await signIn();
  await settle(backend.goOffline);
  await press('Sign out');
  await settle(() => fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)));
  phone.launchUrl = null;
  await launchApp();
  expect(backend.makerTokens.size).toBe(1);

  await settle(backend.goOnline);
  expect(backend.makerTokens.size).toBe(0);
  expect([...phone.keychain.values()].join()).not.toContain('maker-token');
});

describe('the first key', () => {
  test('keeps its recovery code when the reply is lost and the app restarts', async () => {
    backend.loseReply('createMakerKey');
    await signIn();
    await launchApp();
    expect(recoverMakerKey(maker.key, shownCode())).not.toBeNull();
  });

  test('is not published again after a reset, even if its code was never noted', async () => {
    await signIn();
    const [first, firstCode] = [maker.key, shownCode()];
    maker.key = null;
    await launchApp();
    expect(maker.key.publicKey).not.toBe(first.publicKey);
    expect(shownCode()).not.toBe(firstCode);
  });
});

test('with the recovery code, a new device reads a customer’s thread and answers it', async () => {
  const { published, recoveryCode } = await generateMakerKey();
  maker.key = { ...published, version: 1 };
  const [id, sentAt] = [randomUUID(), new Date().toISOString()];
  const { threadKey, encapsulation } = await startThreadKey(published.publicKey, id);
  const thread = {
    ...{ id, encapsulation, keyVersion: 1, barcode: A, productName: 'Miel' },
    ...{ makerId: maker.id, makerName: maker.name, lastAt: sentAt, lastSeq: 1, unread: 1, readUpTo: 0 },
  };
  const question = { id: randomUUID(), threadId: id, clientId: randomUUID(), sender: 'user', seq: 1 };
  const ciphertext = sealMessage(threadKey, question, 'Est-il bio ?');
  backend.override('getMakerThreads', () => ({ items: [thread] }));
  backend.override('getMakerMessages', () => ({
    items: [{ ...question, ciphertext, sentAt, state: 'sent' }],
  }));
  backend.override('readMakerThread', () => undefined);

  await signIn();
  await press('Messages · 1', 'tab');
  await fill('Recovery code', recoveryCode);
  await press('Unlock messages');
  await press(new RegExp(`Customer #${id.slice(-4)}`));
  expect(screen.getByText('Est-il bio ?')).toBeOnTheScreen();

  await fill('Your message', 'Oui');
  await press('Send');
  const answer = backend.frames.find(({ type }) => type === 'message.send');
  expect(unsealMessage(threadKey, { ...answer, sender: 'maker' }, answer.ciphertext)).toBe('Oui');
});

describe('the links, on a device that lacks the chat key', () => {
  beforeEach(async () => {
    maker.key = { ...(await generateMakerKey()).published, version: 1 };
    await signIn();
  });

  test('an address outlasts a failed save and a look at another section', async () => {
    await fill('Store address', 'Miel.example');
    await press('Try it');
    expect(phone.openedPages).toEqual(['https://miel.example/']);

    await settle(backend.goOffline);
    await press('Save');
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    await settle(backend.goOnline);
    await press('Messages', 'tab');
    await press('Store', 'tab');
    await press('Save');
    expect(maker.storeUrl).toBe('https://miel.example/');
    expect(screen.getByLabelText('Store address')).toHaveDisplayValue(maker.storeUrl);
  });

  test("a colleague's change shows, unless it would replace what is being typed", async () => {
    const changeElsewhere = (storeUrl) => {
      maker.storeUrl = storeUrl;
      return settle(() => backend.push({ type: 'ready' }));
    };
    await changeElsewhere('https://un.example/');
    expect(screen.getByLabelText('Store address')).toHaveDisplayValue('https://un.example/');
    await fill('Store address', 'deux.exa');
    await changeElsewhere('https://trois.example/');
    expect(screen.getByLabelText('Store address')).toHaveDisplayValue('deux.exa');
  });

  test('products come page by page with their score, and closing an edit asks first', async () => {
    const honey = aProduct(A, { name: 'Miel', scoreAvg: 4.2, voteCount: 17, pageUrl: null });
    backend.override('getMakerProducts', ({ query }) =>
      query.cursor
        ? { items: [aProduct(B, { name: 'Nougat', pageUrl: null })], next: null }
        : { items: [honey], next: 'more' },
    );
    await press('Products', 'tab');
    await settle(() => fireEvent(screen.getByText('Miel'), 'endReached'));
    expect(screen.getByText('Nougat')).toBeOnTheScreen();

    expect(screen.getByText(/4\.2 out of 5 · 17 votes/)).toBeOnTheScreen();
    await press('Page link of Miel');
    await fill('Product page address', 'miel.example/pot');
    await press('Close');
    await press('Cancel');
    expect(screen.getByLabelText('Product page address')).toHaveDisplayValue('miel.example/pot');
  });
});
