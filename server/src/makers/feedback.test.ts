import { api } from '@scanner/domain';
import { beforeEach, describe, expect, test } from 'vitest';

import { enrol, scanOf, signIn, times } from '../../test/fixtures';
import { A, B, testServer } from '../../test/server';
import { messages, threads } from '../chat/tables';
import { householdMembers } from '../households/tables';
import { DAY_MS, HOUR_MS } from '../time';
import { revokeRepresentative } from './administration';
import { sendMessageMails } from './messageMails';

const server = testServer();
const [ANNE, MARC] = ['anne@rucher.example', 'marc@rucher.example'];

let maker, makerId;
beforeEach(async () => {
  makerId = await enrol(server, 'Rucher', ANNE, MARC);
  await server.addProduct(A, {}, { makerId });
  await server.addProduct(B);
  maker = await signIn(server, ANNE);
});

test('feedback counts shoppers of the last 30 days, and shows no count under five', async () => {
  const feedback = async () => (await maker.call(api.getMakerFeedback)).body.items;
  const params = { barcode: A, list: 'favourite' };
  const shoppers = await Promise.all(times(5, server.newShopper));
  for (const [index, shopper] of shoppers.entries()) {
    for (const daysAgo of [28, 29])
      await shopper.call(api.addScan, { body: scanOf(A, server.now - daysAgo * DAY_MS) });
    if (index === 0) continue;
    await shopper.call(api.putListItem, { params, body: {} });
    await shopper.call(api.putRating, {
      params,
      body: { criteria: { taste: 4, ...(index > 2 && { price: 4 }) } },
    });
  }
  expect(await feedback()).toEqual([
    {
      barcode: A,
      name: 'Sablés',
      format: '',
      scoreAvg: 4,
      voteCount: null,
      criteria: { taste: 4 },
      scannedBy: 5,
      listedBy: null,
    },
  ]);

  server.advance(3 * DAY_MS);
  await shoppers[0].call(api.putListItem, { params, body: {} });
  expect(await feedback()).toMatchObject([{ scannedBy: null, listedBy: 5 }]);

  const householdId = crypto.randomUUID();
  const members = ['green', 'pink'].map((colour, at) => ({ userId: shoppers[at].id, householdId, colour }));
  await server.db.insert(householdMembers).values(members);
  expect(await feedback()).toMatchObject([{ listedBy: null }]);
});

describe('the mail about waiting messages', () => {
  async function receive(sender = 'user') {
    server.advance(1);
    const [id, { id: userId }] = [crypto.randomUUID(), await server.newShopper()];
    await server.db.insert(threads).values({
      id,
      userId,
      makerId,
      barcode: A,
      keyVersion: 1,
      encapsulation: '',
      lastAt: server.now,
      lastSeq: 1,
    });
    await server.db
      .insert(messages)
      .values({ threadId: id, seq: 1, sender, clientId: id, ciphertext: 'sealed', sentAt: server.now });
  }

  async function mailedAfter(ms) {
    server.advance(ms);
    server.mails = [];
    await Promise.all(times(2, () => sendMessageMails(server.deps)));
    return server.mails.map(({ to }) => to).sort();
  }

  test('comes at most once a day, only for news, and holds nothing of them', async () => {
    await receive();
    expect(await mailedAfter(0)).toEqual([ANNE, MARC]);
    expect(JSON.stringify(server.mails)).not.toMatch(/sealed|Sablés/);
    await receive();
    expect(await mailedAfter(23 * HOUR_MS)).toEqual([]);
    expect(await mailedAfter(HOUR_MS)).toEqual([ANNE, MARC]);
    expect(await mailedAfter(DAY_MS)).toEqual([]);
  });

  test("does not come for what was read, or for the maker's own words", async () => {
    await receive();
    await server.db.update(threads).set({ makerReadSeq: 1 });
    await receive('maker');
    expect(await mailedAfter(0)).toEqual([]);
  });

  test('reaches nobody who switched it off or was revoked', async () => {
    expect((await maker.call(api.patchMaker, { body: { messageMails: false } })).body.messageMails).toBe(
      false,
    );
    await revokeRepresentative(server.db, MARC, server.now);
    await receive();
    expect(await mailedAfter(0)).toEqual([]);
  });

  test('is tried again an hour after a failure, which holds up no other', async () => {
    await receive();
    const mailer = () => Promise.reject(new Error('down'));
    await expect(sendMessageMails({ ...server.deps, mailer })).rejects.toThrow('down');
    expect(await mailedAfter(0)).toHaveLength(1);
    expect(await mailedAfter(HOUR_MS)).toHaveLength(1);
  });
});
