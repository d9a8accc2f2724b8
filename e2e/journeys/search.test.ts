import { inspect } from '../support/inspect';
import { button, SAMPLES, scanAndReturn, shown, start, tab } from '../support/shopper';
import { expect, test } from '../support/test';

test("a mistyped name in the Scanner's field finds the phone's products, then the catalogue's", async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone();
  const row = (name) => page.getByRole('button', { name: new RegExp(`^${name},`) });
  await start(page);
  await scanAndReturn(page, SAMPLES.biscuits);

  let letThrough;
  const isLetThrough = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/search?*', (route) => isLetThrough.then(() => route.fallback()));
  await page.getByRole('textbox', { name: 'Type a barcode or a name' }).click();
  await page.keyboard.type('kervlean');
  await expect(page.getByRole('textbox', { name: 'Search for a product' })).toHaveValue('kervlean');
  await expect(row('Sablés aux noisettes')).toHaveAccessibleName(/Recall.*Nutri-Score D/);
  await row('Sablés aux noisettes').hover();
  const place = await row('Sablés aux noisettes').boundingBox();

  letThrough();
  await expect(row('Galettes pur beurre')).toBeVisible();
  await inspect(page, 'search');
  await button(page, 'Add Galettes pur beurre to Repurchase').click();
  await expect(button(page, 'Galettes pur beurre is in Repurchase')).toBeVisible();
  expect(await row('Sablés aux noisettes').boundingBox()).toEqual(place);
  expect(
    page.url() + server.output() + (await page.evaluate(() => JSON.stringify(localStorage))),
  ).not.toContain('kervlean');

  await row('Galettes pur beurre').click();
  await expect(page.getByRole('heading', { name: 'Galettes pur beurre' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'On this phone')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Lists').click();
  await expect(page.getByRole('checkbox', { name: /Galettes pur beurre/ })).toBeVisible();
});
