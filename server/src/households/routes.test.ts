import { api, invitationTokenOf, LIMITS } from '@scanner/domain';
import { beforeEach, describe, expect, test } from 'vitest';

import { numberedBarcode, recallProduct, times } from '../../test/fixtures';
import { A, B, C, testServer } from '../../test/server';
import { listItems } from '../lists/tables';
import { DAY_MS, MINUTE_MS } from '../time';
import { householdInvitations } from './tables';

const server = testServer();
const list = 'repurchase';

async function newPhone() {
  const { id, call } = await server.newShopper();
  const send = (verb, key, request, to = list) =>
    key.length === 14
      ? call(api[`${verb}ListItem`], { params: { list: to, barcode: key }, ...request })
      : call(api[`${verb}ListLine`], { params: { list: to, id: key }, ...request });
  const read = async (since) => (await call(api.getLists, { query: { since } })).body;
  return {
    id,
    call,
    read,
    put: (key, body = {}, to) => send('put', key, { body }, to),
    patch: (key, body) => send('patch', key, { body }),
    remove: (key, query) => send('delete', key, { query }),
    invite: async () => (await call(api.createInvitation)).body.token,
    join: (token) => call(api.joinHousehold, { body: { token } }),
    entries: async () =>
      Object.fromEntries((await read()).items.map((item) => [item.barcode ?? item.text, item])),
    names: async () => (await read()).items.map((item) => item.barcode ?? item.text).sort(),
    alerts: async () => (await call(api.getAlerts)).body.items.map((alert) => alert.barcode),
  };
}

let ann, bob;
const [ID, OTHER_ID] = times(2, () => crypto.randomUUID());
const moveIn = async () => bob.join(await ann.invite());
const refusal = (status, error) => ({ status, body: { error } });
beforeEach(async () => void ([ann, bob] = [await newPhone(), await newPhone()]));

describe('joining', () => {
  test('merges both Repurchase lists without duplicates, and leaves favourites personal', async () => {
    await ann.put(A, { quantity: 2, ticked: true, note: 'bio' });
    await ann.put(ID, { text: 'beurre' });
    await ann.put(C, {}, 'favourite');
    await bob.put(A, { quantity: 3, note: 'gros' });
    await bob.put(B);
    await bob.put(OTHER_ID, { text: 'Beurre' });

    expect((await moveIn()).body).toEqual({
      members: [
        { colour: 'green', isMe: false },
        { colour: 'pink', isMe: true },
      ],
    });
    await ann.put(B, {}, 'favourite');
    expect(await bob.names()).toEqual([A, B, 'beurre']);
    expect(await ann.names()).toEqual([A, B, B, C, 'beurre']);
    for (const phone of [ann, bob])
      expect((await phone.entries())[A]).toMatchObject({ quantity: 3, ticked: false, note: 'bio · gros' });
    expect(JSON.stringify(await bob.read())).not.toContain(ann.id);
  });

  test('an invitation is a link into the app, is stored hashed, and works once, for 7 days', async () => {
    const { token, url } = (await ann.call(api.createInvitation)).body;
    expect([url, invitationTokenOf(url)]).toEqual([`https://scanner.example/app/join/${token}`, token]);
    expect(JSON.stringify(await server.db.select().from(householdInvitations))).not.toContain(token);

    const rivals = [bob, await newPhone(), await newPhone()];
    const replies = await Promise.all(rivals.map((phone) => phone.join(token)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
    expect((await rivals[replies.findIndex(({ status }) => status === 200)].join(token)).status).toBe(200);

    const [late, stranger] = [await ann.invite(), await newPhone()];
    server.advance(7 * DAY_MS - 1);
    expect((await stranger.call(api.getInvitation, { params: { token: late } })).body).toEqual({
      memberCount: 2,
      isMember: false,
    });
    server.advance(1);
    expect(await stranger.join(late)).toMatchObject(refusal(410, 'invitation_expired'));
    expect(await stranger.join('guess')).toMatchObject(refusal(404, 'invitation_unknown'));
  });

  test('stops at 8 phones', async () => {
    const tokens = await Promise.all(times(9, ann.invite));
    const replies = await Promise.all(tokens.map(async (token) => (await newPhone()).join(token)));
    expect(replies.flatMap(({ body }) => body.error ?? [])).toEqual(['household_full', 'household_full']);
    expect((await ann.read()).members).toHaveLength(8);
    expect(await ann.call(api.createInvitation)).toMatchObject(refusal(409, 'household_full'));
  });

  test('two who accept each other at once end in one household, and a member cannot join another', async () => {
    const [fromAnn, fromBob] = [await ann.invite(), await bob.invite()];
    const replies = await Promise.all([ann.join(fromBob), bob.join(fromAnn)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
    expect((await ann.read()).members).toHaveLength(2);
    expect(await bob.join(await (await newPhone()).invite())).toMatchObject(refusal(409, 'household_joined'));
  });

  test('lists that are too long together are refused, and the invitation stays good', async () => {
    const rows = times(LIMITS.listItems, numberedBarcode).map((barcode) => ({ barcode, itemKey: barcode }));
    await server.db
      .insert(listItems)
      .values(rows.map((row) => ({ ...row, userId: ann.id, list, addedAt: server.now })));
    await bob.put(A);
    const token = await ann.invite();
    expect(await bob.join(token)).toMatchObject(refusal(409, 'list_full'));
    expect(await bob.read()).toMatchObject({ total: 1, members: [] });
    await bob.remove(A);
    await bob.join(token);
    expect((await bob.read()).total).toBe(LIMITS.listItems);
  });
});

describe('a shared list', () => {
  beforeEach(moveIn);

  test('merges each field on its own, and revisions order one phone only', async () => {
    await ann.put(A, { revision: 900 });
    await ann.patch(A, { ticked: true, revision: 901 });
    await bob.patch(A, { quantity: 4, revision: 1 });
    expect((await ann.entries())[A]).toMatchObject({ ticked: true, tickedBy: null, quantity: 4 });
    expect((await bob.entries())[A]).toMatchObject({ ticked: true, tickedBy: 'green', quantity: 4 });

    await bob.patch(A, { ticked: false, revision: 2 });
    await ann.patch(A, { ticked: true, revision: 901 });
    for (const phone of [ann, bob]) expect((await phone.entries())[A].ticked).toBe(false);
  });

  test('a line that both add is one, and later edits under either id reach it', async () => {
    await ann.put(ID, { text: 'beurre', quantity: 2 });
    await bob.put(OTHER_ID, { text: 'Beurre', revision: 1 });
    await bob.patch(OTHER_ID, { ticked: true, revision: 2 });
    await ann.patch(ID, { text: 'beurre salé' });
    await bob.put(OTHER_ID, { text: 'Beurre', revision: 1 });
    for (const phone of [ann, bob])
      expect((await phone.read()).items).toMatchObject([
        { id: ID, text: 'beurre salé', quantity: 2, ticked: true },
      ]);
    await bob.remove(OTHER_ID);
    expect(await ann.names()).toEqual([]);
  });

  test('a late edit does not bring back a removed entry', async () => {
    await ann.put(A);
    await ann.remove(A);
    expect((await bob.patch(A, { ticked: true })).status).toBe(204);
    expect([await ann.names(), await bob.names()]).toEqual([[], []]);
  });

  test('"Clear ticked" spares what another has unticked or asked for again', async () => {
    for (const barcode of [A, B, C]) await ann.put(barcode, { ticked: barcode !== C });
    const clear = server.now.toISOString();
    server.advance(MINUTE_MS);
    await bob.patch(B, { ticked: false });
    await bob.put(C);
    await ann.patch(C, { ticked: true });
    for (const barcode of [A, B, C]) await ann.remove(barcode, { clear });
    expect(await bob.names()).toEqual([B, C]);
    expect((await bob.entries())[C].ticked).toBe(false);
  });

  test('a recall alerts every member, a newcomer too, until the item goes', async () => {
    await recallProduct(server, A);
    await ann.put(A);
    const newcomer = await newPhone();
    await newcomer.join(await bob.invite());
    for (const phone of [ann, bob, newcomer]) expect(await phone.alerts()).toEqual([A]);
    await bob.remove(A);
    for (const phone of [ann, bob, newcomer]) expect(await phone.alerts()).toEqual([]);
  });

  test.each([
    ['leaves', () => bob.call(api.leaveHousehold)],
    ['is removed', () => ann.call(api.removeMember, { params: { colour: 'pink' } })],
  ])('who %s keeps a copy, and can read and change nothing more', async (_, part) => {
    await ann.put(A);
    const kept = await bob.invite();
    await part();
    await ann.put(B);
    await bob.patch(A, { quantity: 9 });
    await bob.call(api.removeMember, { params: { colour: 'green' } });
    expect(await bob.join(kept)).toMatchObject({ status: 404 });
    expect(await bob.read()).toMatchObject({ items: [{ barcode: A, quantity: 9 }], members: [] });
    expect(await ann.read()).toMatchObject({
      items: [{ quantity: 1 }, { quantity: 1 }],
      members: [{ isMe: true }],
    });
  });

  test("a removed member cannot come back with another member's open invitation", async () => {
    const seen = await ann.invite();
    await ann.call(api.removeMember, { params: { colour: 'pink' } });
    expect(await bob.join(seen)).toMatchObject({ status: 404 });
  });

  test('"Delete my data" leaves the others their list', async () => {
    await ann.put(A);
    await ann.call(api.deleteMe);
    expect(await bob.read()).toMatchObject({ items: [{ barcode: A }], members: [{ isMe: true }] });
  });

  test('a refresh carries only what changed', async () => {
    for (const barcode of [A, B, C]) await ann.put(barcode);
    const { version } = await bob.read();
    expect(await bob.read(version)).toMatchObject({ items: [], removed: [], total: 3, version });
    await ann.patch(A, { ticked: true });
    await ann.remove(B);
    expect(await bob.read(version)).toMatchObject({
      items: [{ barcode: A }],
      removed: [{ list, key: B }],
      total: 2,
    });
  });
});
