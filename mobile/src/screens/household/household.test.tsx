import { setTimeout as sleep } from 'node:timers/promises';

import { api } from '@scanner/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { backend } from '../../../test/backend';
import { launchApp, settle } from '../../../test/launchApp';
import { names, openList, typedLines } from '../../../test/lists';
import { phone } from '../../../test/phone';
import { launchAt, press } from '../../../test/touch';
import { request } from '../../services/api/request';
import { AFTER_TOUCH_MS } from '../lists/useSteadySlots';

const DROPPED = /^This phone is no longer in the household/;

async function otherPhone() {
  const { token } = await request(api.createIdentity, {});
  async function call(endpoint, input = {}) {
    const reply = await request(endpoint, input, { token });
    backend.push({ type: 'list.changed' });
    return reply;
  }
  const paramsOf = (text) => ({
    list: 'repurchase',
    id:
      [...backend.store.users.get(token).items.values()].find((item) => item.text === text)?.id ??
      crypto.randomUUID(),
  });
  return {
    call,
    add: (text, body) => call(api.putListLine, { params: paramsOf(text), body: { text, ...body } }),
    tick: (text) => call(api.patchListLine, { params: paramsOf(text), body: { ticked: true } }),
    remove: (text) => call(api.deleteListLine, { params: paramsOf(text) }),
  };
}

async function openShared(...texts) {
  const { household } = await openList(typedLines(...texts));
  const other = await otherPhone();
  await settle(async () => other.call(api.joinHousehold, { body: await household.invite() }));
  return other;
}

test('an invitation is a QR code and a link inside a message, and goes once it is used', async () => {
  await launchAt('lists');
  await press('Household');
  await press('Invite a phone');
  expect(screen.getByRole('img', { name: 'The invitation’s QR code' })).toBeOnTheScreen();
  await press('Send the link');
  const [, token] = /\nhttps:\/\/scanner\.example\/app\/join\/(\S+)$/.exec(phone.sharedMessages[0].message);

  await settle(async () => (await otherPhone()).call(api.joinHousehold, { body: { token } }));
  expect(screen.queryByRole('img', { name: 'The invitation’s QR code' })).toBeNull();
  await press('Remove: Pink phone');
  await press('Remove');
  expect(screen.getByText('One list for everyone at home')).toBeOnTheScreen();
});

test.each([
  ['starts the app', (url) => Object.assign(phone, { launchUrl: url }) && launchApp()],
  ['reaches the running app', (url) => settle(() => phone.openLink(url))],
])('a universal link that %s asks first, then merges the lists', async (_, open) => {
  await openList(typedLines('sel'));
  const other = await otherPhone();
  await other.add('beurre');
  const { url } = await other.call(api.createInvitation);
  await open(url);
  expect(screen.getByText('Join this household?')).toBeOnTheScreen();
  expect(backend.requestsTo('joinHousehold')).toEqual([]);
  await press('Join');
  expect(names().sort()).toEqual(['beurre', 'sel']);

  await press('Household, 2 phones');
  await press('Leave the household');
  await press('Leave');
  await press('Back');
  expect([names().length, screen.queryByText(DROPPED)]).toEqual([2, null]);
  await open(url);
  expect(screen.getByText('This invitation no longer works')).toBeOnTheScreen();
});

test('with no connection, inviting says so', async () => {
  await launchAt('household');
  await settle(backend.goOffline);
  await press('Invite a phone');
  expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
});

test('the other phone’s tick shows at once, and its additions and removals wait for the finger to lift', async () => {
  const other = await openShared('riz', 'thé');
  const touch = (event) => settle(() => fireEvent(screen.getByText('thé'), event));
  await touch('touchStart');
  await settle(async () => {
    await other.tick('thé');
    await other.remove('riz');
    await other.add('sel', { addedAt: '2020-01-01T00:00:00.000Z' });
  });
  expect([names(), names({ checked: true })]).toEqual([['riz', 'thé'], ['thé']]);
  expect(screen.getByText('Pink phone')).toBeOnTheScreen();

  await touch('touchEnd');
  await settle(() => sleep(AFTER_TOUCH_MS));
  expect(names()).toEqual(['sel', 'thé']);
});

test.each([
  ['removed', (other) => other.call(api.removeMember, { params: { colour: 'green' } })],
  ['forgotten by the server', () => backend.forgetUsers()],
])('a shopper who is %s keeps the list, and is told to join again', async (_, drop) => {
  const other = await openShared('riz');
  await settle(() => other.add('sel'));
  await settle(() => drop(other));
  await launchAt('lists');
  expect(names()).toEqual(['riz', 'sel']);
  expect(backend.store.users.get(phone.keychain.get('shopper.token')).items.size).toBe(2);
  expect(screen.getByText(DROPPED)).toBeOnTheScreen();
  await press('Dismiss');
  expect(screen.queryByText(DROPPED)).toBeNull();
});
