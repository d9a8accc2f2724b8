import { api, LIMITS } from '@scanner/domain';
import { generateMakerKey } from '@scanner/domain/sealing';
import { beforeEach, expect, test } from 'vitest';

import {
  answerTo,
  joinedMaker,
  messageFrame,
  newRepresentative,
  newThread,
  threadRequest,
} from '../../test/chat';
import { A, B, C, testServer } from '../../test/server';
import { connect, drain } from '../../test/socket';
import { publishMakerKey } from '../makers/keys';
import { makers } from '../makers/tables';
import { THREAD_LIMIT } from './threads';

const MINUTE = 60_000;
const KEY_CHANGED = { status: 409, error: 'key_changed' };

const server = testServer();
let shopper, maker, thread, params, shopperSocket, makerSocket;

beforeEach(async () => {
  shopper = await server.newShopper();
  maker = await joinedMaker(server, [A, B]);
  thread = await newThread(shopper, maker, A);
  params = { id: thread.id };
  shopperSocket = await connect(server.app, shopper.token);
  makerSocket = await connect(server.app, maker.token);
});

const write = (text, into = thread) => answerTo(shopperSocket, messageFrame(into, 'user', text));
const reply = (text) => answerTo(makerSocket, messageFrame(thread, 'maker', text));
const items = async (caller, endpoint, query) => (await caller.call(endpoint, { params, query })).body.items;
const resetKey = () => server.db.update(makers).set({ publicKey: null, wrappedPrivateKey: null });

async function create(body, caller = shopper) {
  const response = await caller.call(api.createThread, { body });
  return { status: response.status, ...response.body };
}

test("a message is confirmed to its socket, and new to the other side and to the sender's colleagues", async () => {
  const colleague = await connect(
    server.app,
    (await newRepresentative(server, maker.id, 'b@miel.example')).token,
  );
  const question = await write('😀'.repeat(LIMITS.messageLength));
  const answer = await reply('Merci');
  expect([question, answer]).toMatchObject([
    { state: 'sent', threadId: thread.id, message: { seq: 1, sender: 'user', state: 'sent' } },
    { state: 'sent', message: { seq: 2, sender: 'maker' } },
  ]);

  const news = ({ message }) => ({ type: 'message.new', message });
  await colleague.receive({ type: 'message.new' }, 2);
  await shopperSocket.receive({ type: 'message.new' });
  expect(colleague.frames.slice(1)).toEqual([news(question), news(answer)]);
  expect(makerSocket.frames.slice(1)).toEqual([news(question), answer]);
  expect(shopperSocket.frames.slice(1)).toEqual([question, news(answer)]);
  expect(await items(shopper, api.getMessages, { after: 1 })).toEqual([answer.message]);
  expect(await items(maker, api.getMakerMessages)).toEqual([question.message, answer.message]);
});

test('threads are listed from their first message on, the latest first', async () => {
  expect([await items(shopper, api.getThreads), await items(maker, api.getMakerThreads)]).toEqual([[], []]);
  await write();
  server.advance(MINUTE);
  await write('Et celui-ci ?', await newThread(shopper, maker, B));
  expect(await items(maker, api.getMakerThreads)).toMatchObject([
    { barcode: B, productName: 'Sablés', makerName: 'miel', lastSeq: 1, unread: 1 },
    { barcode: A, encapsulation: thread.encapsulation, keyVersion: 1 },
  ]);
});

test('reading is told to the other side, and only moves forward', async () => {
  await write();
  await write();
  for (const seq of [1, 0, 1]) await maker.call(api.readMakerThread, { params, body: { seq } });
  await drain(server.db, { userId: shopper.id }, shopperSocket);
  expect(shopperSocket.matching({ state: 'read' })).toMatchObject([{ threadId: thread.id, seq: 1 }]);
  expect(await items(shopper, api.getMessages)).toMatchObject([{ state: 'read' }, { state: 'sent' }]);
  expect(await items(maker, api.getMakerThreads)).toMatchObject([{ unread: 1, readUpTo: 0 }]);

  await shopper.call(api.readThread, { params, body: { seq: 999 } });
  await reply();
  expect(await items(shopper, api.getThreads)).toMatchObject([{ unread: 1, readUpTo: 1 }]);
});

test("strangers cannot read, mark or write in someone's thread", async () => {
  await write();
  const strangers = [
    [await server.newShopper(), api.getMessages, api.readThread],
    [await joinedMaker(server, [C], 'savon'), api.getMakerMessages, api.readMakerThread],
  ];
  for (const [stranger, get, read] of strangers) {
    expect((await stranger.call(get, { params })).status).toBe(404);
    expect((await stranger.call(read, { params, body: { seq: 1 } })).status).toBe(404);
    const socket = await connect(server.app, stranger.token);
    expect(await answerTo(socket, messageFrame(thread, 'user'))).toMatchObject({
      state: 'refused',
      status: 404,
    });
  }
});

test('opening a thread can be replayed, even after a key reset, but only by its shopper', async () => {
  const { body } = await threadRequest(maker, B);
  const [first, second] = await Promise.all([create(body), create(body)]);
  expect(first).toMatchObject({ status: 200, id: body.id, makerId: maker.id });
  expect(second).toEqual(first);
  expect(await create(body, await server.newShopper())).toMatchObject({
    status: 409,
    error: 'thread_exists',
  });
  await resetKey();
  expect(await create(body)).toEqual(first);
});

test("a thread needs the product's maker and their current key", async () => {
  const { body } = await threadRequest(maker, A);
  await server.addProduct(C);
  expect(await create({ ...body, barcode: C })).toMatchObject({ status: 404, error: 'maker_unknown' });
  expect(await create({ ...body, keyVersion: 2 })).toMatchObject(KEY_CHANGED);
  expect(await create({ ...body, makerId: crypto.randomUUID() })).toMatchObject(KEY_CHANGED);
  await resetKey();
  expect(await create(body)).toMatchObject(KEY_CHANGED);
});

test('after a key reset, a resend is still confirmed, and new messages need a new thread', async () => {
  const frame = messageFrame(thread, 'user');
  const sent = await answerTo(shopperSocket, frame);
  await resetKey();
  expect(await write()).toMatchObject(KEY_CHANGED);

  maker.key = await publishMakerKey(server.db, maker.id, (await generateMakerKey()).published);
  expect(await write()).toMatchObject(KEY_CHANGED);
  expect(await answerTo(shopperSocket, frame)).toEqual(sent);
  expect((await write('Encore', await newThread(shopper, maker, A))).state).toBe('sent');
});

test('the limit holds over any hour; resends and replies use none of it', async () => {
  const first = messageFrame(thread, 'user');
  const sent = await answerTo(shopperSocket, first);
  server.advance(50 * MINUTE);
  for (let count = 1; count < LIMITS.messagesPerHour; count++) {
    expect(await answerTo(shopperSocket, first)).toEqual(sent);
    await reply();
    expect((await write()).state).toBe('sent');
  }
  expect(await write()).toMatchObject({
    state: 'refused',
    status: 429,
    error: 'limit_reached',
    retryAfter: 600,
  });
  expect(await answerTo(shopperSocket, first)).toEqual(sent);

  server.advance(10 * MINUTE);
  expect(await write()).toMatchObject({ message: { seq: 40 } });
  expect(await write()).toMatchObject({ status: 429, retryAfter: 3000 });
});

test('the limit is exact across sockets and threads at once', async () => {
  const threads = [thread, await newThread(shopper, maker, B), await newThread(shopper, maker, B)];
  const sockets = await Promise.all(Array.from({ length: 30 }, () => connect(server.app, shopper.token)));
  const answers = await Promise.all(
    sockets.map((socket, index) => answerTo(socket, messageFrame(threads[index % 3], 'user'))),
  );
  expect(answers.filter(({ state }) => state === 'sent')).toHaveLength(20);
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(10);
});

test('new threads are limited too', async () => {
  const { body } = await threadRequest(maker, A);
  const another = () => create({ ...body, id: crypto.randomUUID() });
  for (let count = 1; count < THREAD_LIMIT.perHour; count++) expect((await another()).status).toBe(200);
  expect(await another()).toMatchObject({ status: 429, error: 'limit_reached' });
});

test("a maker's threads come in pages when asked, and whole when not", async () => {
  const ids = [];
  for (let made = 0; made < 5; made++) {
    const opened = await newThread(shopper, maker, B);
    await write('Bonjour', opened);
    ids.push(opened.id);
    if (made === 3) server.advance(MINUTE);
  }
  const page = async (query) => (await maker.call(api.getMakerThreads, { query })).body;
  const pages = [await page({ limit: 2 })];
  while (pages.at(-1).next) pages.push(await page({ limit: 2, cursor: pages.at(-1).next }));

  expect(pages.map((one) => one.items.length)).toEqual([2, 2, 1]);
  expect(await page({})).toEqual({ items: pages.flatMap((one) => one.items), next: null });
  expect(pages[0].items[0].id).toBe(ids[4]);
  expect(await page({ cursor: 'nonsense' })).toMatchObject({ error: 'cursor_invalid' });
});

test("what a representative reads or changes reaches their colleagues' consoles, and nobody else", async () => {
  const colleague = await newRepresentative(server, maker.id, 'anne@miel.example');
  const rival = await joinedMaker(server, [C], 'cidre');
  const rivalSocket = await connect(server.app, rival.token);
  await write('Bonjour');
  await colleague.call(api.readMakerThread, { params, body: { seq: 1 } });
  await colleague.call(api.putMakerStore, { body: { storeUrl: 'not a link' } });
  await colleague.call(api.putMakerStore, { body: { storeUrl: 'https://miel.example/' } });

  await drain(server.db, { makerId: maker.id }, makerSocket);
  expect(makerSocket.matching({ type: 'thread.read', threadId: thread.id, seq: 1 })).toHaveLength(1);
  expect(makerSocket.matching({ type: 'maker.changed' })).toHaveLength(1);
  await drain(server.db, { makerId: rival.id }, rivalSocket);
  for (const other of [rivalSocket, shopperSocket])
    expect(other.matching({ type: 'maker.changed' })).toEqual([]);
});
