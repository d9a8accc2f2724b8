import { randomUUID } from 'node:crypto';

import { generateMakerKey, joinThreadKey, sealMessage } from '@scanner/domain/sealing';
import { fireEvent, screen } from '@testing-library/react-native';

import { A, aProduct, backend } from '../../../test/backend';
import { launchApp, settle } from '../../../test/launchApp';
import { phone } from '../../../test/phone';
import { fill, press } from '../../../test/touch';
import { i18n } from '../../i18n';
import { secrets } from '../../services/storage/secrets';

const maker = { id: randomUUID(), name: 'Rucher des Collines' };
const box = () => screen.getByLabelText('Your message');
const type = (text) => fill('Your message', text);
const say = (text) => type(text).then(() => press('Send'));

let key, thread, messages;

function store(fields) {
  const sentAt = new Date().toISOString();
  messages.push({
    id: randomUUID(),
    threadId: thread.id,
    seq: ++thread.lastSeq,
    sentAt,
    state: 'sent',
    ...fields,
  });
  return messages.at(-1);
}

async function makerAnswers(text) {
  const envelope = { threadId: thread.id, sender: 'maker', clientId: randomUUID() };
  thread.unread++;
  return store({
    ...envelope,
    ciphertext: sealMessage(await joinThreadKey(key.privateKey, thread), envelope, text),
  });
}

beforeEach(async () => {
  [key, thread, messages] = [await generateMakerKey(), null, []];
  backend.addProducts(aProduct(A, { maker, makerId: maker.id, makerKey: { version: 1, ...key.published } }));
  backend.override('createThread', ({ body }) => {
    const counters = { lastAt: new Date().toISOString(), lastSeq: 0, unread: 0, readUpTo: 0 };
    return (thread = { ...body, ...counters, productName: 'Miel', makerName: maker.name });
  });
  backend.override('getThreads', () => ({ items: thread ? [thread] : [] }));
  backend.override('getMessages', ({ query }) => ({ items: messages.slice(query.after) }));
  backend.override('readThread', () => void (thread.unread = 0));
  backend.onFrame = (frame, reply) =>
    reply({ ...frame, type: 'message.state', state: 'sent', message: store({ ...frame, sender: 'user' }) });

  phone.launchUrl = `productscanner://product/${A}/messages`;
  await launchApp();
});

test('a message over 1,000 characters stays in the box, and one of 1,000 is sent', async () => {
  await say('é'.repeat(1001));
  expect(screen.getByText('A message has 1 to 1000 characters. This one has 1001.')).toBeOnTheScreen();
  expect(box()).toHaveDisplayValue('é'.repeat(1001));

  await say('é'.repeat(1000));
  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(box()).toHaveDisplayValue('');
});

test('a message that cannot be stored stays in the box, and leaving asks first', async () => {
  phone.keychainLocked = true;
  await say('Bonjour');
  expect(screen.getByText('Nothing was lost. Try again in a moment.')).toBeOnTheScreen();
  await press('Back');
  await press('Cancel');

  phone.keychainLocked = false;
  await press('Send');
  expect(screen.getByText('Bonjour')).toBeOnTheScreen();
  expect(messages).toHaveLength(1);
});

test('what is typed while a message is being sealed stays in the box', async () => {
  jest.spyOn(secrets, 'set').mockImplementationOnce(async (name, value) => {
    fireEvent.changeText(box(), 'Et');
    phone.keychain.set(name, value);
  });
  await say('Bonjour.');
  expect(screen.getByText('Bonjour.')).toBeOnTheScreen();
  expect(box()).toHaveDisplayValue('Et');
});

test('a message is never sealed again for another maker, and its text stays in view', async () => {
  const other = { id: randomUUID(), name: 'Autre' };
  backend.addProducts(
    aProduct(A, { maker: other, makerId: other.id, makerKey: { version: 1, ...key.published } }),
  );
  backend.refuse('createThread', 409, 'key_changed');
  await say('Pour le rucher');
  expect(screen.getByText('Pour le rucher')).toBeOnTheScreen();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(backend.requestsTo('createThread')).toHaveLength(1);
});

test('a reply whose frame was missed appears, even when the first resync fails', async () => {
  await say('Bonjour');
  await makerAnswers('Merci');
  backend.refuse('getThreads', 503, 'database_unavailable');
  await settle(() => backend.push({ type: 'ready' }));
  expect(screen.queryByText('Merci')).toBeNull();

  backend.override('getThreads', () => ({ items: [thread] }));
  await settle(() => backend.push({ type: 'pong' }));
  expect(screen.getByText('Merci')).toBeOnTheScreen();
  expect(backend.requestsTo('readThread').map(({ body }) => body.seq)).toEqual([2]);
});

test('after the server is restored from a backup and its numbers jump, old and new messages show', async () => {
  await say('Bonjour');
  await say('Vous êtes là ?');
  messages.pop();
  thread.lastSeq = 100_001;
  await makerAnswers('Oui');
  backend.override('getMessages', ({ query }) => ({
    items: messages.filter(({ seq }) => seq > query.after),
  }));
  await settle(() => backend.push({ type: 'ready' }));
  expect(screen.getAllByText(/^(Bonjour|Vous êtes là \?|Oui)$/)).toHaveLength(3);
});

test('a reply that arrives on another screen stays unread until it is opened from the Inbox', async () => {
  await say('Bonjour');
  await press('Back');
  const message = await makerAnswers('Merci');
  await settle(() => backend.push({ type: 'message.new', message }));
  expect(screen.getByLabelText('Inbox, 1 unread')).toBeOnTheScreen();
  expect(backend.requestsTo('readThread')).toEqual([]);

  await press(/^Inbox/, 'tab');
  await press('Messages · 1', 'tab');
  await press(/^New, .*Rucher des Collines/);
  expect(screen.getByText('Merci')).toBeOnTheScreen();
  expect(backend.requestsTo('readThread')).toHaveLength(1);
});

test('a reply that came while offline stays unread, even when our own message is confirmed first', async () => {
  await say('Bonjour');
  await settle(backend.goOffline);
  await say('Vous êtes là ?');
  await press('Back');
  await makerAnswers('Oui');
  const before = { ...thread };
  backend.override('getThreads', () => ({ items: [before] }));
  const list = backend.hold('getThreads');
  await settle(backend.goOnline);
  expect(messages).toHaveLength(3);
  await settle(list.release);
  expect(screen.getByLabelText('Inbox, 1 unread')).toBeOnTheScreen();
});

test('a refused message says why, outlasts a restart, and can be sent again or deleted', async () => {
  const accept = backend.onFrame;
  backend.onFrame = (frame, reply) =>
    reply({ ...frame, type: 'message.state', state: 'refused', status: 400, error: 'request_invalid' });
  await say('À jeter');
  await press('Delete');
  await settle(() => fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)));
  expect(screen.queryByText('À jeter')).toBeNull();

  await say('Bonjour');
  await launchApp();
  expect(screen.getByText(i18n.t('problem.turnedDown'))).toBeOnTheScreen();
  backend.onFrame = accept;
  await press('Send again');
  expect(screen.getByText('Bonjour')).toBeOnTheScreen();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('a draft outlasts a restart, until it is sent or discarded', async () => {
  await type('Bonj');
  await launchApp();
  expect(box()).toHaveDisplayValue('Bonj');
  await press('Send');
  await launchApp();
  expect(box()).toHaveDisplayValue('');

  await type('Non, rien');
  await press('Back');
  await press(i18n.t('problem.discard'));
  await launchApp();
  expect(box()).toHaveDisplayValue('');
});

test("when a product moves to another maker, the old maker's words stay under the old name", async () => {
  await say('Bonjour');
  await makerAnswers('Merci');
  const other = { id: randomUUID(), name: 'Autre' };
  const makerKey = { version: 1, ...key.published };
  backend.addProducts(aProduct(A, { maker: other, makerId: other.id, makerName: other.name, makerKey }));
  await launchApp();
  expect(screen.getByRole('heading', { name: 'Autre' })).toBeOnTheScreen();
  expect(screen.queryByText('Merci')).toBeNull();

  await press('Back');
  await press(/^Inbox/, 'tab');
  await press(/^Messages/, 'tab');
  await press(/Rucher des Collines/);
  expect(screen.getByRole('heading', { name: 'Rucher des Collines' })).toBeOnTheScreen();
  expect(screen.getByText('Merci')).toBeOnTheScreen();
  expect(screen.getByText('This product now belongs to another maker.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your message')).toBeNull();
});
