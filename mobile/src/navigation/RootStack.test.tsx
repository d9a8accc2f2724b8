import { fireEvent, screen } from '@testing-library/react-native';

import { A, aRecall, B, backend } from '../../test/backend';
import { launchApp, settle } from '../../test/launchApp';
import { phone } from '../../test/phone';
import { launchAt, pass, press, show } from '../../test/touch';
import * as productRow from '../components/ProductRow';
import { TAB_ROLE } from '../components/Touchable';
import * as medalCard from '../screens/history/MedalCard';

const text = (content) => screen.queryByText(content);

function share(fields) {
  const createdAt = new Date().toISOString();
  const list = {
    kind: 'list',
    barcode: null,
    list: 'favourite',
    items: [{ barcode: A }, { text: 'Ail', quantity: 3 }],
  };
  backend.store.shares.set('abc', {
    token: 'abc',
    ...list,
    createdAt,
    expiresAt: '2999-01-01T00:00:00.000Z',
    ...fields,
  });
}

async function scanThenRecall() {
  await show(A);
  await press('Back');
  await settle(() => backend.addRecall(aRecall(A)));
}

test('check 5: a recall of a scanned product is notified once, and its tap opens the recall', async () => {
  await launchApp();
  await scanThenRecall();
  await launchApp();
  expect(phone.notifications).toMatchObject([{ content: { title: 'Recall: Miel de lavande' } }]);
  expect(screen.getByRole(TAB_ROLE, { name: 'Inbox, 1 unread' })).toBeOnTheScreen();

  await settle(() => phone.tapNotification());
  expect(screen.getByRole('button', { name: 'Open the official sheet' })).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByRole(TAB_ROLE, { name: 'Inbox' })).toBeOnTheScreen();
});

test('a notification that starts the app opens its recall, even with no signal', async () => {
  await launchApp();
  await scanThenRecall();
  await settle(backend.goOffline);
  phone.launchNotification = phone.notifications[0];
  await launchApp();
  expect(text('Présence de Listeria')).toBeOnTheScreen();
  await press('See the product');
  expect(screen.getByRole('heading', { name: 'Miel de lavande' })).toBeOnTheScreen();
});

test('with notifications turned off, the alert reaches only the Inbox', async () => {
  await launchAt('settings');
  await settle(() => fireEvent(screen.getByLabelText('Recall notifications'), 'valueChange', false));
  await press('Scan', 'tab');
  await scanThenRecall();
  expect(phone.notifications).toEqual([]);
  expect(backend.user.settings.notificationsOn).toBe(false);
  await press(/^Inbox/, 'tab');
  expect(screen.getByRole('button', { name: /^New, Miel de lavande, Recall/ })).toBeOnTheScreen();
});

test('a universal link survives onboarding, with no camera prompt, and its list is saved', async () => {
  share({});
  phone.permissions.camera = 'undetermined';
  phone.launchUrl = 'https://scanner.example/s/abc';
  await launchApp({ preferences: { onboarded: false } });
  await press('Start scanning');
  expect(phone.permissions.camera).toBe('undetermined');

  await press('Save to my lists');
  expect(screen.getByRole(TAB_ROLE, { name: 'Favourites · 2', selected: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ail, quantity 3' })).toBeOnTheScreen();
});

test('a link that arrives during onboarding waits for its end', async () => {
  await launchApp({ preferences: { onboarded: false } });
  await settle(() => phone.openLink('https://scanner.example/app/product/9521234000020'));
  await press('Start scanning');
  expect(screen.getByRole('heading', { name: 'Sablés au beurre' })).toBeOnTheScreen();
});

test.each([
  [{ kind: 'product', barcode: B, list: null, items: [{ barcode: B }] }, 'Sablés au beurre'],
  [{ expiresAt: '2020-01-01T00:00:00.000Z' }, 'This share has expired'],
])('a share of %j shows "%s"', async (fields, expected) => {
  share(fields);
  await launchAt('share/abc');
  expect(text(expected)).toBeOnTheScreen();
});

test('History groups by the phone’s day, and deleting a scan warns about alerts', async () => {
  await launchApp();
  for (const [barcode, ms] of [
    [A, -86_400_000],
    [B, 86_400_000],
  ]) {
    pass(ms);
    await show(barcode);
    await press('Back');
  }
  await press('History', 'tab');
  expect(screen.getAllByRole('heading', { name: /day$/ }).map(({ props }) => props.children)).toEqual([
    'Today',
    'Yesterday',
  ]);

  await press('Delete the scan of Miel de lavande');
  expect(text(/^Recall alerts end/)).toBeOnTheScreen();
  await press('Delete');
  expect(text('Yesterday')).toBeNull();
  expect(text(/^2 scans/)).toBeOnTheScreen();
});

test('Latest in France leads to a sheet', async () => {
  backend.store.latest = [B];
  await launchAt('history');
  await press('Latest in France', 'tab');
  await press(/^Sablés au beurre/);
  expect(screen.getByRole('heading', { name: 'Sablés au beurre' })).toBeOnTheScreen();
});

test('check 11: Delete my data asks first, then leaves an empty History under a new identity', async () => {
  await launchApp();
  await show(A);
  await press('Back');
  const { id } = backend.user;
  await press('Settings', 'tab');
  await press('Delete my data');
  expect(backend.requestsTo('deleteMe')).toEqual([]);

  await press('Delete everything');
  await press('History', 'tab');
  expect(text('No scans yet')).toBeOnTheScreen();
  expect(backend.store.users.size).toBe(1);
  expect(backend.user.id).not.toBe(id);
});

test('data is not said to be deleted until the server has confirmed it', async () => {
  await launchAt('settings');
  backend.refuse('deleteMe', 503, 'database_unavailable');
  await press('Delete my data');
  await press('Delete everything');
  expect(text(/^Deleted from this phone/)).toBeOnTheScreen();
  expect(text('Your data is deleted')).toBeNull();
});

test('warnings wait their turn, and one that repeats is shown once', async () => {
  const { app } = await launchApp();
  await settle(() =>
    ['unreadable', 'storageFull', 'storageFull'].forEach((kind) => app.problems.emit({ kind })),
  );
  expect([text(/could not be read/), text(/storage is full/)].map(Boolean)).toEqual([true, false]);
  await press('Dismiss');
  expect(await screen.findAllByText(/storage is full/, {}, { timeout: 10_000 })).toHaveLength(1);
});

test('Settings leads to the credits of the open data', async () => {
  await launchAt('settings');
  await press('Data sources');
  expect(text(/Open Database License/)).toBeOnTheScreen();
});

test('a beep is heard as it is chosen, and silent makes no sound on a scan', async () => {
  await launchAt('settings');
  await press('Chime', 'radio');
  await press('Silent', 'radio');
  await press('Logo 3', 'radio');
  await press('Scan', 'tab');
  await show(A);
  expect(phone.sounds).toEqual(['chime.wav']);
  expect(backend.user.settings).toMatchObject({ beep: 'silent', logo: 3 });
});

test('a screen that cannot be drawn offers to try again, and leaves the others working', async () => {
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(medalCard, 'MedalCard').mockImplementation(() => {
    throw new Error('a bug');
  });
  await launchAt('history');
  expect(text('Something went wrong')).toBeOnTheScreen();
  await press('Lists', 'tab');
  expect(text('Scan a product to add it')).toBeOnTheScreen();

  broken.mockRestore();
  await press('History', 'tab');
  await press('Try again');
  expect(text('No medal yet')).toBeOnTheScreen();
  complaints.mockRestore();
});

test('a scan draws none of the rows of a History that is out of sight', async () => {
  const drawn = jest.spyOn(productRow, 'ProductRow');
  await launchApp();
  await show(A);
  await press('Back');
  for (const name of ['History', 'Scan']) await press(name, 'tab');
  drawn.mockClear();
  await show(B);
  await press('Back');
  expect(drawn).not.toHaveBeenCalled();

  await press('History', 'tab');
  expect(text('Sablés au beurre')).toBeOnTheScreen();
  drawn.mockRestore();
});
