import { api } from '@scanner/domain';
import { unsealMessage } from '@scanner/domain/sealing';
import { expect, test } from 'vitest';

import { answerTo, joinedMaker, messageFrame, newThread } from '../../test/chat';
import { POSTGRES_URL } from '../../test/database';
import { A, testServer } from '../../test/server';
import { connect, eventually, secondProcess } from '../../test/socket';

const server = testServer();
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const heardBy = (socket) => socket.frames.flatMap(({ message }) => message ?? []);

test.skipIf(!POSTGRES_URL)(
  'a socket cut mid-conversation loses, doubles and reorders nothing (needs PostgreSQL)',
  async () => {
    const otherApp = await secondProcess(server);
    const shopper = await server.newShopper();
    const maker = await joinedMaker(server, [A]);
    const thread = await newThread(shopper, maker, A);
    const questions = upTo(20).map((number) => messageFrame(thread, 'user', `user ${number}`));
    const answers = upTo(20).map((number) => messageFrame(thread, 'maker', `maker ${number}`));

    const makerSocket = await connect(otherApp, maker.token);
    const cut = await connect(server.app, shopper.token);
    cut.ws.on('message', () => cut.matching({ state: 'sent' }).length === 3 && cut.ws.terminate());
    questions.forEach(cut.send);
    answers.forEach(makerSocket.send);
    await cut.closed;
    const beforeCut = heardBy(cut);
    expect(beforeCut.map(({ seq }) => seq)).toEqual(upTo(beforeCut.length));
    expect(beforeCut.length).toBeLessThan(40);

    // As the app does: reconnect, here to the other process, catch up, and send all that was not confirmed.
    const resumed = await connect(otherApp, shopper.token);
    const missed = await shopper.call(api.getMessages, {
      params: { id: thread.id },
      query: { after: beforeCut.length },
    });
    const unconfirmed = questions.filter(({ clientId }) => cut.matching({ clientId }).length === 0);
    for (const frame of unconfirmed) expect((await answerTo(resumed, frame)).state).toBe('sent');

    await eventually(() => expect(heardBy(makerSocket).map(({ seq }) => seq)).toEqual(upTo(40)));
    await eventually(() => {
      const bySeq = new Map([...beforeCut, ...missed.body.items, ...heardBy(resumed)].map((m) => [m.seq, m]));
      expect(upTo(bySeq.size).map((seq) => bySeq.get(seq))).toEqual(heardBy(makerSocket));
    });
    const texts = heardBy(makerSocket).map((message) =>
      unsealMessage(thread.threadKey, message, message.ciphertext),
    );
    for (const sender of ['user', 'maker']) {
      expect(texts.filter((text) => text.startsWith(sender))).toEqual(
        upTo(20).map((number) => `${sender} ${number}`),
      );
    }
  },
);
