import { base64 } from '@scure/base';
import { expect, test } from 'vitest';

import { LIMITS } from '../rules/limits';
import { ciphertext, makerKeyInput } from '../schemas/chat';
import {
  generateMakerKey,
  joinThreadKey,
  recoverMakerKey,
  sealMessage,
  startThreadKey,
  unsealMessage,
} from './index';

const maker = await generateMakerKey();
const { threadKey, encapsulation } = await startThreadKey(maker.published.publicKey, 'thread-1');
const envelope = { threadId: 'thread-1', sender: 'user', clientId: 'message-1' };
const sealed = sealMessage(threadKey, envelope, 'Trop sucré');

test.each([
  ['the shortest', 'a'],
  ['an accented', 'Trop sucré 🍯\nmais bon'],
  ['the longest', '😀'.repeat(LIMITS.messageLength)],
])('the maker reads %s message, which the server accepts', async (_, text) => {
  const box = ciphertext.parse(sealMessage(threadKey, envelope, text));
  const makersKey = await joinThreadKey(maker.privateKey, { id: 'thread-1', encapsulation });
  expect(unsealMessage(makersKey, envelope, box)).toBe(text);
});

test('the same text never seals the same way twice', () => {
  expect(sealMessage(threadKey, envelope, 'Trop sucré')).not.toBe(sealed);
});

test('a message with any byte altered, cut short or garbled is unreadable', () => {
  const bytes = base64.decode(sealed);
  for (const place of bytes.keys()) {
    const altered = bytes.map((byte, index) => (index === place ? byte ^ 1 : byte));
    expect(unsealMessage(threadKey, envelope, base64.encode(altered))).toBeNull();
    expect(unsealMessage(threadKey, envelope, base64.encode(bytes.subarray(0, place)))).toBeNull();
  }
  expect(unsealMessage(threadKey, envelope, 'not base64')).toBeNull();
});

test.each([
  ['moved to another thread', { threadId: 'thread-2' }],
  ['given to the other side', { sender: 'maker' }],
  ['repeated under another id', { clientId: 'message-2' }],
])('a message %s is unreadable', (_, change) => {
  expect(unsealMessage(threadKey, { ...envelope, ...change }, sealed)).toBeNull();
});

test('a thread key belongs to one maker and one thread', async () => {
  const stranger = await generateMakerKey();
  expect(await joinThreadKey(stranger.privateKey, { id: 'thread-1', encapsulation })).not.toBe(threadKey);
  expect(await joinThreadKey(maker.privateKey, { id: 'thread-2', encapsulation })).not.toBe(threadKey);
  expect((await startThreadKey(maker.published.publicKey, 'thread-1')).encapsulation).not.toBe(encapsulation);
});

test('an encapsulation that is no usable point gives no key', async () => {
  const zero = base64.encode(new Uint8Array(32));
  expect(await joinThreadKey(maker.privateKey, { id: 'thread-1', encapsulation: zero })).toBeNull();
});

test('a new key is what the server accepts, with a code in eight groups', () => {
  expect(makerKeyInput.parse(maker.published)).toEqual(maker.published);
  expect(maker.recoveryCode).toMatch(/^([0-9A-Z]{4}-){7}[0-9A-Z]{4}$/);
  expect(recoverMakerKey(maker.published, maker.recoveryCode)).toBe(maker.privateKey);
});

test('a recovery code works as people type it, and no other does', async () => {
  const { published, privateKey } = await generateMakerKey('A0B1-C0D1-EFGH');
  for (const typed of [
    'a0b1c0d1efgh',
    ' A0B1 C0D1\nEFGH ',
    'AOBI-CoDl-EFGH',
    'A0B1–C0D1—EFGH',
    'A0B1‑C0D1−EFGH',
  ]) {
    expect(recoverMakerKey(published, typed)).toBe(privateKey);
  }
  for (const typed of ['', 'A0B1-C0D1-EFGJ']) expect(recoverMakerKey(published, typed)).toBeNull();
});

test('a wrapped key does not open beside another public key', async () => {
  const { publicKey } = (await generateMakerKey()).published;
  expect(recoverMakerKey({ ...maker.published, publicKey }, maker.recoveryCode)).toBeNull();
});
