/**
 * Release 1.0.0 (commit 2bb4bf1) wrote both files in e2e/released: its server the database, its web app the
 * phone's storage. The phone was offline, with a message, a tick, a scan and a rating waiting.
 */
import { readFileSync } from 'node:fs';

import { inRoot } from '../../scripts/workspace.mjs';
import { DESKTOP_CONSOLE, signIn, unlock } from '../support/makers';
import { sampleBarcode, SAMPLES, shown, tab } from '../support/shopper';
import { expect, test } from '../support/test';

const released = (name) => readFileSync(inRoot('e2e/released', name), 'utf8');
const { storage, recoveryCode, shareToken } = JSON.parse(released('phone.json'));
const token = storage['secret/shopper.token'];
const SPREAD = sampleBarcode(500);
const CHAT = ['Le couvercle ferme mal', 'Nous changeons de fournisseur', 'Merci beaucoup'];

test.use({ command: 'serve' });

test.beforeEach(async ({ server }) => {
  await server.stop();
  await server.sql('drop schema public, drizzle cascade; create schema public');
  await server.sql(released('database.sql'));
  await server.sql(`update shares set expires_at = now() + interval '1 day'`);
  await server.start();
});

test('the released database opens whole, and its products gain search and named allergens', async ({
  server,
}) => {
  const get = (path) => server.call('GET', path, { token });
  expect(await server.sql('select count(*)::int from products')).toEqual([{ count: 31 }]);
  expect((await get(`/products/${SPREAD}`)).namedAllergens).toEqual(expect.arrayContaining(['milk', 'nuts']));
  await expect
    .poll(async () => (await get('/search?q=pate+cacaotee')).items[0]?.name)
    .toBe('Pâte à tartiner cacaotée');

  const biscuits = await get(`/products/${SAMPLES.biscuits}`);
  expect(biscuits).toMatchObject({ maker: { name: 'Biscuiterie Kervélan' }, nutriScore: 'D', voteCount: 2 });
  for (const path of [biscuits.photoUrl, biscuits.thumbnailUrl, `/s/${shareToken}`])
    expect((await fetch(server.url + path)).status).toBe(200);
  expect((await get(`/products/${SAMPLES.honey}`)).recalls).toMatchObject([{ active: true }]);
  expect((await get('/alerts')).items).toHaveLength(2);

  expect((await get(`/products/${SAMPLES.unknown}`)).name).toBe('Tisane des alpages');
  expect((await server.call('GET', `/products/${SAMPLES.unknown}`)).error).toBe('product_unknown');
  expect(await server.cli('pending', 'list')).toContain('Tisane des alpages');
});

test('the released phone opens whole offline, then sends what waited, and chat stays readable', async ({
  server,
  openPhone,
}) => {
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
  const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
  const { page, setOffline } = await openPhone({ path: null, storageState });
  await setOffline(true);

  await page.goto('/app/lists');
  await expect(shown(page, '3 of 5 in basket')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'In basket: Bananes' })).toBeChecked();
  await expect(tab(page, 'Favourites · 1')).toBeVisible();
  await expect(tab(page, 'Inbox, 2 unread')).toBeVisible();
  await tab(page, 'History').click();
  await expect(page.getByRole('button', { name: 'Delete the scan of' })).toHaveCount(4);
  await expect(shown(page, 'Tisane des alpages')).toBeVisible();
  await shown(page, 'Pâte à tartiner cacaotée').click();
  await expect(shown(page, /NOISETTES/).first()).toBeVisible();
  await page.goto(`/app/product/${SAMPLES.biscuits}/messages`);
  await expect(page.getByRole('listitem')).toContainText(CHAT);

  await setOffline(false);
  const keys = () => page.evaluate(() => Object.keys(window.localStorage).join());
  await expect.poll(keys).not.toMatch(/outbox|refused|unreadable/);
  const get = (path) => server.call('GET', path, { token });
  expect((await get('/scans')).items).toHaveLength(4);
  const { items } = await get('/lists');
  expect(items).toHaveLength(6);
  expect(items).toContainEqual(expect.objectContaining({ text: 'Bananes', ticked: true, quantity: 6 }));
  expect(await get(`/products/${SAMPLES.biscuits}`)).toMatchObject({
    scoreAvg: 4,
    criterionScores: { taste: { average: 4, voteCount: 3 } },
  });

  const { page: maker } = await openPhone(DESKTOP_CONSOLE);
  await signIn(server, maker, 'contact@kervelan.example');
  await unlock(maker, recoveryCode);
  await maker.getByRole('button', { name: 'Customer #' }).click();
  await expect(maker.getByRole('listitem')).toContainText(CHAT);
});
