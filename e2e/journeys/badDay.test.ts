import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { inspect } from '../support/inspect';
import { DESKTOP_CONSOLE, noteRecoveryCode, openSection, press, signIn, unlock } from '../support/makers';
import { button, SAMPLES, scanAndReturn, shown, start, tab, tokenOf, typeCode } from '../support/shopper';
import { expect, test } from '../support/test';

const EMAIL = 'contact@kervelan.example';
const CONVERSATION = `/app/product/${SAMPLES.biscuits}/messages`;
const bubbles = (page) => page.getByRole('listitem');
const customers = (page) => page.getByRole('button', { name: 'Customer #' });
const box = (page) => page.getByLabel('Your message');
const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

async function say(page, text) {
  await box(page).fill(text);
  await press(page, 'Send');
  await expect(box(page)).toHaveValue('');
}

const held = (server, token, path) =>
  expect.poll(async () =>
    (await server.call('GET', path, { token })).items.map(({ barcode }) => barcode.slice(1)).sort(),
  );

const fillStorage = (page) =>
  page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1;) {
      try {
        localStorage.setItem('other', (localStorage.getItem('other') ?? '') + 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });

test("with the browser's storage full, scanning and deleting still work", async ({ server, openPhone }) => {
  const { page, setOffline } = await openPhone();
  await start(page);
  const token = await tokenOf(page);
  await scanAndReturn(page, SAMPLES.biscuits);
  await held(server, token, '/scans').toHaveLength(1);
  await fillStorage(page);
  await scanAndReturn(page, SAMPLES.honey);
  await held(server, token, '/scans').toEqual([SAMPLES.biscuits, SAMPLES.honey]);

  await tab(page, 'History').click();
  await press(page, 'Delete all history');
  await setOffline(true);
  await fillStorage(page);
  await press(page, 'Delete');
  await expect(shown(page, 'No scans yet')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'No scans yet')).toBeVisible();
  expect((await storedKeys(page)).filter((key) => /sheets|summaries|scans/.test(key))).toEqual([]);
  await setOffline(false);
  await held(server, token, '/scans').toEqual([]);

  await tab(page, 'Settings').click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await fillStorage(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect.poll(() => server.call('GET', '/me', { token })).toMatchObject({ error: 'unauthorized' });
});

test('a reply stays unread when it crosses a message written offline, and colleagues see what was read', async ({
  server,
  openPhone,
}) => {
  const { page, setOffline } = await openPhone({ path: CONVERSATION });
  await start(page);
  await say(page, 'Bonjour');
  const consoles = [(await openPhone(DESKTOP_CONSOLE)).page, (await openPhone(DESKTOP_CONSOLE)).page];
  for (const one of consoles) {
    await signIn(server, one, EMAIL);
    await unlock(one, server.recoveryCode);
    await expect(customers(one)).toHaveAccessibleName(/^New/);
  }
  const [maker, colleague] = consoles;
  await customers(maker).click();
  await expect(customers(colleague)).toHaveAccessibleName(/^Customer/);

  await setOffline(true);
  await box(page).fill('Vous êtes là ?');
  await page.reload();
  await press(page, 'Send');
  await expect(bubbles(page).last()).toHaveText(/^Vous êtes là.*Pending$/);
  await page.goto('/app/inbox');
  await say(maker, 'Oui');
  await expect(bubbles(maker).last()).toHaveText(/Sent$/);

  // The list of threads is as it was before the waiting message, and arrives after its confirmation.
  const json = await server.call('GET', '/threads', { token: await tokenOf(page) });
  await page.route('**/threads', async (route) => {
    await expect(bubbles(maker)).toHaveCount(3);
    await route.fulfill({ json });
  });
  await setOffline(false);
  await expect(tab(page, 'Messages · 1')).toBeVisible();
});

test.describe('on PostgreSQL', () => {
  test.use({ command: 'serve' });
  test.beforeEach(({ server }) => server.importSamples());

  async function openConsole(server, openPhone) {
    const { page } = await openPhone(DESKTOP_CONSOLE);
    await signIn(server, page, EMAIL);
    await noteRecoveryCode(page);
    await openSection(page, 'Messages');
    return page;
  }

  test('after an older dump is restored, the phone sends what was lost, and chat goes on', async ({
    server,
    openPhone,
    postgres,
    folder,
  }) => {
    const [{ name }] = await server.sql('select current_database() as name');
    const [admin, dump] = [await postgres(), join(folder, 'scanner.dump')];
    const url = new URL(name, admin).href;
    const maker = await openConsole(server, openPhone);
    const { page } = await openPhone({ path: CONVERSATION });
    await start(page);
    const token = await tokenOf(page);
    await say(page, 'Bonjour');
    await customers(maker).click();
    const member = await server.call('POST', '/identity');
    const invitation = await server.call('POST', '/household/invitations', { token });
    await server.call('POST', '/household/members', { token: member.token, body: invitation });
    execFileSync('pg_dump', ['--format', 'custom', '--file', dump, url]);

    await say(maker, 'Avant');
    await expect(bubbles(page)).toContainText(['Bonjour', 'Avant']);
    await page.goto('/app/lists');
    await page.getByRole('button', { name: /^Household/ }).click();
    await button(page, 'Remove: Pink phone').click();
    await button(page, 'Remove').click();
    await expect(button(page, 'Remove: Pink phone')).toBeHidden();
    await page.goto('/app/');
    await scanAndReturn(page, SAMPLES.compote);
    await typeCode(page, SAMPLES.honey);
    await page
      .getByLabel(/Favourite/)
      .first()
      .click();
    await held(server, token, '/lists').toEqual([SAMPLES.honey]);
    await held(server, token, '/scans').toHaveLength(2);
    await expect.poll(async () => (await storedKeys(page)).join()).not.toContain('outbox');

    await server.stop();
    execFileSync('psql', [
      admin,
      '-c',
      `drop database ${name} with (force)`,
      '-c',
      `create database ${name}`,
    ]);
    execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', url, dump]);
    await server.start();
    expect(server.output()).toContain('restore_noticed');

    await page.goto(CONVERSATION);
    await held(server, token, '/lists').toEqual([SAMPLES.honey]);
    await held(server, token, '/scans').toEqual([SAMPLES.compote, SAMPLES.honey]);
    expect((await server.call('GET', '/lists', { token: member.token })).members).toEqual([]);
    await maker.reload();
    await say(maker, 'Après');
    await expect(bubbles(page)).toContainText(['Bonjour', 'Avant', 'Après']);
    await server.publishRecall(SAMPLES.compote);
    await held(server, token, '/alerts').toContain(SAMPLES.compote);
  });

  test('a message to a maker who no longer has the product says why, and keeps its text', async ({
    server,
    openPhone,
  }) => {
    await openConsole(server, openPhone);
    const { page, setOffline } = await openPhone({
      path: CONVERSATION,
      viewport: { width: 320, height: 640 },
    });
    await start(page);
    await box(page).waitFor();
    await setOffline(true);
    await say(page, 'Le couvercle ferme mal');
    await server.sql(`
      update makers set (public_key, key_version) = (select max(public_key), 1 from makers);
      update products set maker_id = (select maker_id from products where barcode = '0${SAMPLES.honey}')`);
    await setOffline(false);
    await expect(bubbles(page)).toContainText(['Not sent', 'This product now belongs to another maker.']);
    await inspect(page, 'chat-not-sent');

    await page.getByRole('button', { name: /^Send to / }).click();
    await expect(bubbles(page)).toHaveText([/^Le couvercle ferme mal.*Sent$/]);
    await expect(button(page, 'Delete')).toBeHidden();
  });
});
