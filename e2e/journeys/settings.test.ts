import {
  button,
  sampleBarcode,
  SAMPLES,
  scanAndReturn,
  shown,
  start,
  tab,
  tokenOf,
  typeCode,
} from '../support/shopper';
import { expect, test } from '../support/test';
import { textsIn } from '../support/texts';

const it = textsIn('it');

test('check 9: the tenth scan earns the bronze medal, which outlives the history', async ({ openPhone }) => {
  const { page } = await openPhone();
  await start(page);
  for (let number = 2; number <= 10; number++) await scanAndReturn(page, sampleBarcode(number));
  await tab(page, 'History').click();
  await expect(shown(page, '9 scans · 1 more for the next medal')).toBeVisible();
  await expect(shown(page, 'Bronze medal')).toHaveCount(0);

  await tab(page, 'Scan').click();
  await scanAndReturn(page, sampleBarcode(12));
  await tab(page, 'History').click();
  await expect(shown(page, 'Bronze medal')).toBeVisible();

  await button(page, 'Delete all history').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No scans yet')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Bronze medal')).toBeVisible();
});

test('check 10: left-handed and Italian move the actions and change their words at once', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone();
  const leftEdge = async (name) => (await button(page, name).boundingBox()).x;
  await start(page);
  await typeCode(page, SAMPLES.biscuits);
  expect(await leftEdge('Scan another product')).toBeGreaterThan(await leftEdge('Rate'));
  await button(page, 'Back').click();

  await tab(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Left-handed' }).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await tab(page, it.tabs.Scan).click();
  await page.getByRole('button', { name: 'Sablés aux noisettes' }).click();
  expect(await leftEdge(it.sheet.scanAnother)).toBeLessThan(await leftEdge('Valuta'));
  await expect(shown(page, 'Glutine')).toBeVisible();
  await expect(shown(page, /^Farine de blé/)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'it');

  const token = await tokenOf(page);
  await expect
    .poll(() => server.call('GET', '/me', { token }))
    .toMatchObject({ language: 'it', handedness: 'left' });
});

test('check 11: deleting my data empties the lists and history, under a new identity', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone({ camera: 'denied' });
  await start(page);
  await typeCode(page, SAMPLES.honey);
  await button(page, 'Repurchase').click();
  await button(page, 'Back').click();
  const old = await tokenOf(page);
  await expect.poll(async () => (await server.call('GET', '/lists', { token: old })).items).toHaveLength(1);
  const { id } = await server.call('GET', '/me', { token: old });
  for (const name of ['Lists', 'History', 'Settings']) await tab(page, name).click();

  await button(page, 'Delete my data').click();
  await button(page, 'Delete everything').click();
  await expect(shown(page, 'Your data is deleted')).toBeVisible();
  await tab(page, 'Lists').click();
  await expect(shown(page, 'Scan a product to add it')).toBeVisible();
  await tab(page, 'History').click();
  await expect(shown(page, 'No scans yet')).toBeVisible();

  await expect.poll(() => server.call('GET', '/me', { token: old })).toMatchObject({ error: 'unauthorized' });
  const me = await server.call('GET', '/me', { token: await tokenOf(page) });
  expect(me).toMatchObject({ id: expect.not.stringContaining(id), scanCount: 0 });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(SAMPLES.honey);
});
