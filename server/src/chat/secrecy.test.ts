import { api } from '@scanner/domain';
import { joinThreadKey, unsealMessage } from '@scanner/domain/sealing';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { answerTo, joinedMaker, messageFrame, newThread } from '../../test/chat';
import { tableNames } from '../../test/database';
import { A, B, testServer } from '../../test/server';
import { connect, drain } from '../../test/socket';
import { rowsOf } from '../database/database';
import { hashToken } from '../http/tokens';

const [QUESTION, ANSWER] = ['Le couvercle ferme mal', 'Nous changeons de fournisseur'];

const server = testServer();

/** Two shoppers write about two products each; the maker reads with their key alone, and answers. */
async function converse() {
  const maker = await joinedMaker(server, [A, B]);
  const makerSocket = await connect(server.app, maker.token);
  const shoppers = [await server.newShopper(), await server.newShopper()];
  const threads = [];

  for (const shopper of shoppers) {
    const socket = await connect(server.app, shopper.token);
    for (const barcode of [A, B]) {
      const thread = await newThread(shopper, maker, barcode);
      const { message } = await answerTo(socket, messageFrame(thread, 'user', QUESTION));
      const threadKey = await joinThreadKey(maker.secrets.privateKey, thread);
      expect(unsealMessage(threadKey, message, message.ciphertext)).toBe(QUESTION);
      await answerTo(makerSocket, messageFrame({ ...thread, threadKey }, 'maker', ANSWER));
      await shopper.call(api.readThread, { params: { id: thread.id }, body: { seq: 2 } });
      threads.push(thread);
    }
  }
  await drain(server.db, { makerId: maker.id }, makerSocket);
  return { maker, makerSocket, shoppers, threads };
}

test('the database and the logs hold no plaintext, key or token', async () => {
  const { maker, shoppers, threads } = await converse();
  const tables = await Promise.all(
    (await tableNames(server.db)).map((name) =>
      rowsOf(server.db, sql.raw(`select t::text from "${name}" t`)),
    ),
  );
  const dump = JSON.stringify([tables, server.logs]);
  expect(dump).toContain(threads[0].encapsulation);

  const texts = [
    QUESTION,
    ANSWER,
    maker.secrets.recoveryCode,
    maker.token,
    ...shoppers.map(({ token }) => token),
  ];
  const keys = [maker.secrets.privateKey, ...threads.map(({ threadKey }) => threadKey)];
  for (const secret of [
    ...texts.map((text) => Buffer.from(text)),
    ...keys.map((key) => Buffer.from(key, 'base64')),
  ]) {
    for (const encoding of ['utf8', 'hex', 'base64']) expect(dump).not.toContain(secret.toString(encoding));
  }
});

test("nothing that a maker receives names a shopper or links a shopper's threads", async () => {
  const { maker, makerSocket, shoppers, threads } = await converse();
  const listed = (await maker.call(api.getMakerThreads)).body.items;
  const valuesOf = (value) => (value instanceof Object ? Object.values(value).flatMap(valuesOf) : [value]);

  const seen = await Promise.all(
    threads.map(async ({ id }) =>
      valuesOf([
        listed.find((thread) => thread.id === id),
        (await maker.call(api.getMakerMessages, { params: { id } })).body,
        makerSocket.frames.filter((frame) => (frame.message ?? frame).threadId === id),
      ]),
    ),
  );
  for (const { id, token } of shoppers) {
    for (const mark of [id, hashToken(token)]) expect(seen.join()).not.toContain(mark);
  }
  const common = (first, second) => new Set(first.filter((value) => second.includes(value)));
  expect(common(seen[0], seen[1])).toEqual(common(seen[0], seen[3]));
});
