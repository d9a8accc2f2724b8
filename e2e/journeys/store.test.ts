import { inspect } from '../support/inspect';
import { askForCode, DESKTOP_CONSOLE, noteRecoveryCode, openSection, press, signIn } from '../support/makers';
import { expect, test } from '../support/test';

const [HONEY, GINGERBREAD] = ['9521234000037', '9521234000082'];
const [ANNE, LUC] = ['anne@miel.example', 'luc@miel.example'];
const STORE = 'https://www.miel.example/boutique';

test.use({ command: 'serve' });

test.beforeEach(async ({ server }) => {
  await server.writeFile(
    'makers.csv',
    `name;store_url;emails;brands\nRucher Montalbe;ancien.example;${ANNE}, ${LUC};Montalbe`,
  );
  await server.writeFile(
    'products.csv',
    `barcode;name;brand\n${HONEY};Miel de châtaignier;Montalbe\n${GINGERBREAD};Pain d'épices;Montalbe\n9521234000020;Compote;Solanet`,
  );
  await server.cli('import', 'makers', 'makers.csv');
  await server.cli('import', 'products', 'products.csv');
});

const storeCard = (page) => page.getByRole('link', { name: 'Buy from Rucher Montalbe' });

async function saveLink(page, label, typed) {
  await page.getByLabel(label).fill(typed);
  await press(page, 'Save');
}

test('a maker sets both kinds of link, a shopper lands on them, and cleared links leave no card', async ({
  server,
  openPhone,
}) => {
  const maker = await openPhone(DESKTOP_CONSOLE);
  const makerPage = maker.page;
  const savedStore = async () => (await server.call('GET', `/products/${GINGERBREAD}`)).storeUrl;
  await signIn(server, makerPage, ANNE);
  await noteRecoveryCode(makerPage);

  await test.step('bad addresses are refused with the reason, and the old link stays', async () => {
    for (const [typed, reason] of [
      ['ma boutique', 'This is not a web address'],
      ['javascript:alert(1)', 'Only https addresses are accepted'],
      ['https://miel.example@autre.example', 'can hide where it leads'],
    ]) {
      await saveLink(makerPage, 'Store address', typed);
      await expect(makerPage.getByRole('alert')).toContainText(reason);
      await expect(makerPage.getByLabel('Store address')).toHaveValue(typed);
    }
    await inspect(makerPage, 'maker-link-refused');
    expect(await savedStore()).toBe('https://ancien.example/');
  });

  await test.step('the store link is previewed, tried and saved', async () => {
    await makerPage.getByLabel('Store address').fill('mіel.example');
    await expect(storeCard(makerPage)).toContainText('xn--');
    await makerPage.getByLabel('Store address').fill(' www.miel.example/boutique ');
    await expect(storeCard(makerPage)).toContainText('www.miel.example');
    maker.allowPages(STORE);
    await press(makerPage, 'Try it');
    await expect.poll(() => maker.openedPages).toEqual([STORE]);
    await press(makerPage, 'Save');
    await expect(makerPage.getByLabel('Store address')).toHaveValue(STORE);
    await inspect(makerPage, 'maker-store');

    const told = () => server.mails.filter(({ text }) => text.includes(STORE)).map(({ to }) => to);
    await expect.poll(() => told().sort()).toEqual([ANNE, LUC]);
    await server.cli('import', 'makers', 'makers.csv');
    expect(await savedStore()).toBe(STORE);
  });

  await test.step('one product gets a page of its own', async () => {
    const rows = makerPage.getByRole('button', { name: 'Not enough votes' });
    await openSection(makerPage, 'Products');
    await expect(rows).toHaveText([/Miel de châtaignier/, /Pain d'épices/]);
    await inspect(makerPage, 'maker-products');
    await makerPage.getByLabel('Search by name or code').fill('chataignier');
    await expect(rows).toHaveCount(1);
    await press(makerPage, 'Page link of Miel de châtaignier');
    await expect(storeCard(makerPage)).toContainText('www.miel.example');
    await inspect(makerPage, 'maker-product-page');
    await saveLink(makerPage, 'Product page address', 'Pots.Miel.example/châtaignier');
    await expect(rows).toContainText('Own page');
  });

  const shopper = await openPhone({ camera: HONEY });
  const { page } = shopper;
  await test.step('a shopper lands on the page, or else on the store', async () => {
    const PAGE = 'https://pots.miel.example/ch%C3%A2taignier';
    shopper.allowPages(PAGE, STORE);
    await press(page, 'Start scanning');
    await storeCard(page).click();
    await expect.poll(() => shopper.openedPages).toEqual([PAGE]);
    await page.goto(`/app/product/${GINGERBREAD}`);
    await storeCard(page).click();
    await expect.poll(() => shopper.openedPages).toEqual([PAGE, STORE]);
  });

  await test.step('with both links cleared, saved sheets lose their card', async () => {
    await press(makerPage, 'Page link of Miel de châtaignier');
    await saveLink(makerPage, 'Product page address', '');
    await expect(makerPage.getByText('Own page')).toBeHidden();
    await openSection(makerPage, 'Store');
    await saveLink(makerPage, 'Store address', '');
    await expect(makerPage.getByText('With no link, shoppers see no store card.')).toBeVisible();
    await expect.poll(savedStore).toBeNull();

    await page.goto(`/app/product/${HONEY}`);
    await expect(page.getByRole('heading', { name: 'Miel de châtaignier' })).toBeVisible();
    await expect(storeCard(page)).toBeHidden();
  });
});

test('a session outlasts a restart, and ends at sign-out or at once on revocation', async ({
  server,
  openPhone,
}) => {
  const { page, setOffline } = await openPhone({ path: '/app/maker' });
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
  await inspect(page, 'maker-email');
  const code = await askForCode(server, page, ' Anne@Miel.example ');
  await page.getByLabel('8-digit code').fill(code === '00000000' ? '11111111' : '00000000');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText('This code is wrong or has expired');
  await inspect(page, 'maker-code');
  await page.reload();
  await page.getByLabel('8-digit code').fill(code);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Keep this recovery code')).toBeVisible();
  await inspect(page, 'maker-recovery');
  await page.reload();
  await noteRecoveryCode(page);

  await setOffline(true);
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
  await page.reload();
  await setOffline(false);
  await expect.poll(() => server.sql('select from maker_sessions')).toEqual([]);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('maker'))))
    .toEqual([]);

  await signIn(server, page, LUC);
  await expect(page.getByLabel('Store address')).toBeVisible();
  await server.cli('maker', 'revoke', LUC);
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
});
