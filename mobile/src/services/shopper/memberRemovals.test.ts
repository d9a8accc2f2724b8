import { api } from '@scanner/domain';

import { A, backend } from '../../../test/backend';
import { pass, startServices } from '../../../test/startServices';
import { request } from '../api/request';

/** Resolves with how that phone reads its lists. */
async function invitePhone({ household }) {
  const { token } = await request(api.createIdentity, {});
  await request(api.joinHousehold, { body: await household.invite() }, { token });
  return () => request(api.getLists, { query: {} }, { token });
}

async function restoreAndRestart(dump) {
  await pass();
  backend.goOffline();
  backend.restore(dump);
  const { shopper } = await startServices();
  backend.goOnline();
  await pass();
  return shopper;
}

test.each([
  ['a member who was removed', ({ household }) => household.removeMember('pink')],
  ['a household that this phone left', ({ household }) => household.leave()],
])('after a restore, %s gets nothing of its list', async (_, part) => {
  const { shopper } = await startServices();
  const readOthersLists = await invitePhone(shopper);
  const dump = backend.dump();
  await part(shopper);
  await shopper.lists.add('repurchase', [{ barcode: A }]);

  const restarted = await restoreAndRestart(dump);
  expect((await readOthersLists()).items).toEqual([]);
  const own = await restarted.call(api.getLists, { query: {} });
  expect(own.items).toMatchObject([{ barcode: A }]);
  expect(own.members.filter(({ isMe }) => !isMe)).toEqual([]);
});

test('a removal that the backup holds is not repeated on the member who has that colour now', async () => {
  const { shopper } = await startServices();
  await invitePhone(shopper);
  await shopper.household.removeMember('pink');
  const readNewcomersLists = await invitePhone(shopper);
  const dump = backend.dump();
  await shopper.lists.add('repurchase', [{ barcode: A }]);

  await restoreAndRestart(dump);
  expect(await readNewcomersLists()).toMatchObject({
    items: [{ barcode: A }],
    members: [{ colour: 'green' }, { colour: 'pink', isMe: true }],
  });
});

test('a removal is repeated once, so its colour can go to a new member', async () => {
  const { shopper } = await startServices();
  await invitePhone(shopper);
  const dump = backend.dump();
  await shopper.household.removeMember('pink');
  const restarted = await restoreAndRestart(dump);

  const readNewcomersLists = await invitePhone(restarted);
  const laterDump = backend.dump();
  await restarted.lists.add('repurchase', [{ barcode: A }]);
  await restoreAndRestart(laterDump);
  expect((await readNewcomersLists()).members).toHaveLength(2);
});
