import { api } from '@scanner/domain';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { POSTGRES_URL } from '../../test/database';
import { feedFile, feedRecord, importRecords } from '../../test/feed';
import { A, B, C, testServer } from '../../test/server';
import { connect, drain, secondProcess } from '../../test/socket';
import { storeNotices } from '../recalls/storing';
import { users } from '../users/tables';
import { alerts } from './tables';

const server = testServer();
const alertsOf = async (shopper) => (await shopper.call(api.getAlerts)).body.items;
const markRead = (shopper, { id, edition }) =>
  shopper.call(api.readAlert, { params: { id }, body: { edition } });

async function scan(shopper, barcode) {
  server.advance(6000);
  const body = { id: crypto.randomUUID(), barcode, scannedAt: server.now.toISOString(), country: 'FR' };
  expect((await shopper.call(api.addScan, { body })).status).toBe(200);
}

async function list(shopper, barcode) {
  const params = { list: 'favourite', barcode };
  expect(
    (await shopper.call(api.putListItem, { params, body: { ticked: false, quantity: 1 } })).status,
  ).toBeLessThan(300);
}

test('a new notice alerts once for each watched barcode, and only its watchers', async () => {
  const [shopper, other] = [await server.newShopper(), await server.newShopper()];
  await server.addProduct(A);
  await scan(shopper, A);
  await scan(shopper, A);
  await list(shopper, A);
  await list(shopper, B);
  await scan(other, C);
  await shopper.call(api.patchMe, { body: { notificationsOn: false } });
  const [socket, otherSocket] = [
    await connect(server.app, shopper.token),
    await connect(server.app, other.token),
  ];

  await importRecords(server, feedRecord('1', [A, B]));
  await importRecords(server, feedRecord('1', [A, B]));
  await scan(shopper, B);

  const items = await alertsOf(shopper);
  expect(items).toMatchObject([
    { barcode: A, read: false, edition: 1, product: { name: 'Sablés' }, recall: { lots: [{ barcode: A }] } },
    { barcode: B, product: null },
  ]);
  await drain(server.db, { userId: shopper.id }, socket);
  expect(socket.matching({ type: 'alert.new' })).toEqual(
    items.map(({ id, barcode }) => ({ type: 'alert.new', id, recallId: '1', barcode })),
  );
  expect(await alertsOf(other)).toEqual([]);
  expect(otherSocket.matching({ type: 'alert.new' })).toEqual([]);
});

test('a scan or a list add alerts about active recalls only', async () => {
  const shopper = await server.newShopper();
  const past = feedRecord('past', [A, C], { date_de_fin_de_la_procedure_de_rappel: '2027-01-05' });
  await scan(shopper, C);
  await importRecords(server, feedRecord('1', [A, B]), past);
  await scan(shopper, A);
  server.advance(1000);
  await list(shopper, B);
  expect(await alertsOf(shopper)).toMatchObject([
    { recallId: '1', barcode: B },
    { recallId: '1', barcode: A },
  ]);
});

test('deleting history ends its alerts, except for listed products', async () => {
  const shopper = await server.newShopper();
  await importRecords(server, feedRecord('1', [A, B]));
  await scan(shopper, A);
  await scan(shopper, B);
  await list(shopper, B);
  await shopper.call(api.clearScans);
  await importRecords(server, feedRecord('2', [A]));
  expect(await alertsOf(shopper)).toMatchObject([{ barcode: B }]);
});

test.each([
  ['risk', feedRecord('1', [A, B], { risques_encourus: 'salmonelle' }), true],
  ['other barcodes', feedRecord('1', [A, B, C]), false],
  [
    "other product's lots",
    feedRecord('1', [], {
      numero_version: 2,
      identification_produits: `${feedRecord('1', [A]).identification_produits}|9521234000020$z9$$$`,
    }),
    false,
  ],
  ['lots', feedRecord('1', [], { identification_produits: '9521234000013$z9$$$|9521234000020$z9$$$' }), true],
  ['wording', feedRecord('1', [A, B], { motif_rappel: 'autre', numero_version: 2 }), false],
  ['order', feedRecord('1', [B, A], { numero_version: 2 }), false],
])('a revision of the %s', async (_, revised, alertsAgain) => {
  const shopper = await server.newShopper();
  await scan(shopper, A);
  const socket = await connect(server.app, shopper.token);
  await importRecords(server, feedRecord('1', [A, B]));
  const [first] = await alertsOf(shopper);
  await markRead(shopper, first);

  expect(await importRecords(server, revised)).toMatchObject({ updated: 1 });
  // A late "read" of the first edition must not hide the second.
  await markRead(shopper, first);
  const edition = alertsAgain ? 2 : 1;
  expect(await alertsOf(shopper)).toMatchObject([{ id: first.id, edition, read: !alertsAgain }]);
  await drain(server.db, { userId: shopper.id }, socket);
  expect(socket.matching({ type: 'alert.new', id: first.id })).toHaveLength(edition);
});

test('a corrected barcode moves the alert', async () => {
  const shopper = await server.newShopper();
  await scan(shopper, A);
  await scan(shopper, B);
  await importRecords(server, feedRecord('1', [A]));
  await importRecords(server, feedRecord('1', [B], { numero_version: 2 }));
  expect(await alertsOf(shopper)).toMatchObject([{ barcode: B, edition: 1 }]);
});

test('a weighed pack is alerted, whichever comes first, and again when its lots change', async () => {
  const shopper = await server.newShopper();
  const roast = (lot, numero_version) =>
    feedRecord('1', [], { numero_version, identification_produits: `2841700000000$${lot}$$$` });
  await scan(shopper, '2841700042505');
  await scan(shopper, '2841999042507');
  await importRecords(server, roast('d310', 1));
  await list(shopper, '2841700012348');
  await importRecords(server, roast('d311', 2));
  expect(await alertsOf(shopper)).toMatchObject([
    { barcode: '02841700012348', edition: 2 },
    { barcode: '02841700042505', edition: 2, recall: { lots: [{ lot: 'D311' }] } },
  ]);
});

test('an alert is settled and reopened by its owner, in order, and a revised notice reopens it', async () => {
  const [shopper, other] = [await server.newShopper(), await server.newShopper()];
  await scan(shopper, A);
  await importRecords(server, feedRecord('1', [A]));
  const [{ id }] = await alertsOf(shopper);
  const settle = async (outcome, revision, caller = shopper) => {
    await caller.call(api.settleAlert, { params: { id }, body: { edition: 1, outcome, revision } });
    return (await alertsOf(shopper))[0];
  };

  expect(await settle('notMyLot', 1, other)).toMatchObject({ outcome: null, read: false });
  expect(await settle('notMyLot', 1)).toMatchObject({
    outcome: 'notMyLot',
    read: true,
    recall: { active: true },
  });
  expect(await settle(null, 2)).toMatchObject({ outcome: null });
  expect(await settle('notMyLot', 1)).toMatchObject({ outcome: null });
  expect(await settle('dealtWith', 3)).toMatchObject({ outcome: 'dealtWith' });

  await importRecords(server, feedRecord('1', [A], { risques_encourus: 'salmonelle' }));
  expect(await settle('dealtWith', 4)).toMatchObject({ outcome: null, read: false });
});

test('alerts come in pages when a limit is given, and all at once otherwise', async () => {
  const shopper = await server.newShopper();
  await scan(shopper, A);
  await scan(shopper, B);
  await importRecords(server, feedRecord('1', [A, B, C]), feedRecord('2', [A, B, C]), feedRecord('3', [A]));
  await scan(shopper, C);
  const pages = [];
  do {
    const query = { limit: 2, cursor: pages.at(-1)?.next };
    pages.push((await shopper.call(api.getAlerts, { query })).body);
  } while (pages.at(-1).next);
  expect(pages.map(({ items }) => items.length)).toEqual([2, 2, 2, 1]);
  expect(pages.flatMap(({ items }) => items)).toEqual(await alertsOf(shopper));
  expect((await shopper.call(api.getAlerts, { query: { cursor: 'x' } })).body.error).toBe('cursor_invalid');
});

test("nobody reads another shopper's alert", async () => {
  const shopper = await server.newShopper();
  await scan(shopper, A);
  await importRecords(server, feedRecord('1', [A]));
  await markRead(await server.newShopper(), (await alertsOf(shopper))[0]);
  expect(await alertsOf(shopper)).toMatchObject([{ read: false }]);
});

test('a notice stored just before a crash is matched by the next read', async () => {
  const shopper = await server.newShopper();
  await scan(shopper, A);
  const file = await feedFile([feedRecord('1', [A])]);
  const { signal } = new AbortController();
  await server.database.withSession((session) => storeNotices(session, server.now, file, { signal }));
  expect(await importRecords(server, feedRecord('1', [A]))).toMatchObject({ added: 0, updated: 0 });
  expect(await alertsOf(shopper)).toHaveLength(1);
});

test('no alert is lost when scans and deletions race a feed update', async () => {
  const shoppers = await Promise.all(Array.from({ length: 60 }, () => server.newShopper()));
  const leavers = shoppers.splice(40);
  for (const leaver of leavers) await scan(leaver, A);
  const inSequence = async (people, act) => {
    for (const person of people) await act(person);
  };
  await Promise.all([
    importRecords(server, feedRecord('1', [A])),
    inSequence(shoppers.slice(0, 20), (shopper) => scan(shopper, A)),
    inSequence(shoppers.slice(20), (shopper) => list(shopper, A)),
    inSequence(leavers, (leaver) => server.db.delete(users).where(eq(users.id, leaver.id))),
  ]);
  expect(await server.db.$count(alerts)).toBe(40);
});

test.skipIf(!POSTGRES_URL)('an alert reaches sockets on either process (needs PostgreSQL)', async () => {
  const shopper = await server.newShopper();
  const apps = [server.app, await secondProcess(server)];
  const sockets = await Promise.all(apps.map((app) => connect(app, shopper.token)));
  await scan(shopper, A);
  await importRecords(server, feedRecord('1', [A]));
  for (const socket of sockets)
    expect(await socket.receive({ type: 'alert.new' })).toMatchObject({ barcode: A });
});
