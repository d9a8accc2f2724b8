import { DESKTOP_CONSOLE, noteRecoveryCode, press, signIn } from '../support/makers';
import { button, fillList, SAMPLES, scanAndReturn, shown, start, tab, tokenOf } from '../support/shopper';
import { expect, test } from '../support/test';

const leeks = (page) => page.getByRole('checkbox', { name: 'In basket: Leeks' });
const listOf = async (server, page) =>
  (await server.call('GET', '/lists', { token: await tokenOf(page) })).items;

async function openTwoTabs({ openPhone, server }) {
  const phone = await openPhone({ camera: 'denied' });
  await start(phone.page);
  await scanAndReturn(phone.page, SAMPLES.honey);
  await fillList(server, phone.page, 'repurchase', [{ text: 'Leeks' }]);
  const other = await phone.context.newPage();
  await other.goto('/app/history');
  await expect(shown(other, 'Miel de châtaignier')).toBeVisible();
  for (const page of [phone.page, other]) {
    await tab(page, 'Lists').click();
    await expect(leeks(page)).toBeVisible();
  }
  return { ...phone, other };
}

test('two browser tabs show and build on each other’s edits, offline too', async ({ openPhone, server }) => {
  const { page, other, setOffline } = await openTwoTabs({ openPhone, server });
  await setOffline(true);
  await leeks(page).click();
  await expect(leeks(other)).toBeChecked();
  await button(other, 'Options for Leeks').click();
  await button(other, 'One more').click();
  await expect(page.getByRole('button', { name: 'Leeks, quantity 2' })).toBeVisible();

  await setOffline(false);
  await expect.poll(() => listOf(server, page)).toMatchObject([{ ticked: true, quantity: 2 }]);
  await expect(page.getByRole('img', { name: 'Changes waiting to sync' })).toBeHidden();
  await expect(leeks(page)).toBeChecked();
});

test('data deleted in one tab is not brought back by another', async ({ openPhone, server }) => {
  const { page, other, setOffline } = await openTwoTabs({ openPhone, server });
  const old = await tokenOf(page);
  await setOffline(true);
  await leeks(other).click();
  await tab(page, 'Settings').click();
  await button(page, 'Delete my data').click();
  await button(page, 'Delete everything').click();
  await expect(shown(page, 'Deleted from this phone')).toBeVisible();
  await page.close();
  await expect(shown(other, 'Scan a product to add it')).toBeVisible();

  await setOffline(false);
  await expect.poll(() => server.call('GET', '/me', { token: old })).toMatchObject({ error: 'unauthorized' });
  // Sent after whatever the tab might have resent.
  await tab(other, 'Scan').click();
  await scanAndReturn(other, SAMPLES.compote);
  const token = await tokenOf(other);
  await expect
    .poll(async () => (await server.call('GET', '/scans', { token })).items)
    .toMatchObject([{ barcode: `0${SAMPLES.compote}` }]);
  expect(await server.call('GET', '/me', { token })).toMatchObject({ scanCount: 1 });
  expect(await listOf(server, other)).toEqual([]);
  expect(await other.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Leeks|châtaignier/);
});

test.describe('in production', () => {
  test.use({ command: 'serve' });

  test('two tabs share one identity, one maker’s key and one session', async ({ openPhone, server }) => {
    await server.importSamples();
    const { page, context, setOffline } = await openPhone({ ...DESKTOP_CONSOLE, path: null });
    const pages = [page, await context.newPage()];
    await Promise.all(pages.map((one) => one.goto('/app/maker')));
    await signIn(server, page, 'contact@kervelan.example');
    expect(await server.sql('select from users')).toHaveLength(1);

    const codes = await Promise.all(pages.map((one) => one.getByText(/^(\w{4}-){7}\w{4}$/).textContent()));
    expect(codes).toEqual([await noteRecoveryCode(page), codes[0]]);

    await setOffline(true);
    await press(page, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(pages[1].getByLabel('Work e-mail')).toBeVisible();
  });
});
