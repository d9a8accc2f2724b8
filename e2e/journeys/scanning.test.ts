import { button, SAMPLES, shown, start, tab, tokenOf, typeCode } from '../support/shopper';
import { expect, test } from '../support/test';

test('check 1: a barcode shown to the camera beeps and opens its sheet', async ({ openPhone }) => {
  const { page, soundsPlayed } = await openPhone({ camera: SAMPLES.biscuits });
  await start(page);

  await expect(page.getByRole('heading', { name: 'Sablés aux noisettes' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Nutri-Score D' })).toBeVisible();
  await expect(shown(page, 'Recalled: check your lot')).toBeVisible();
  const photo = page.getByRole('button', { name: 'Photo of Sablés' }).locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  expect(await soundsPlayed()).toEqual(['classic']);
});

test('check 2: with the camera denied, a typed code opens its sheet', async ({ openPhone }) => {
  const { page } = await openPhone({ camera: 'denied' });
  await start(page);
  await expect(button(page, 'Open settings')).toBeVisible();

  await typeCode(page, '9521234000014');
  await expect(shown(page, 'Code not readable, try again')).toBeVisible();
  await typeCode(page, '952 1234 00001 3');
  await expect(page.getByRole('heading', { name: 'Sablés aux noisettes' })).toBeVisible();
});

test('a code that stays in view is scanned once, and the next one at once', async ({ openPhone, server }) => {
  const { page, showToCamera, soundsPlayed } = await openPhone({ camera: SAMPLES.honey });
  await start(page);
  await expect(page.getByRole('heading', { name: 'Miel de châtaignier' })).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);

  await button(page, 'Back').click();
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 3);
  await expect(button(page, 'Last scan: Miel de châtaignier')).toBeVisible();

  await showToCamera(SAMPLES.compote);
  await expect(page.getByRole('heading', { name: "Compote d'abricot" })).toBeVisible();
  expect(await soundsPlayed()).toHaveLength(2);
  const token = await tokenOf(page);
  await expect.poll(async () => (await server.call('GET', '/me', { token })).scanCount).toBe(2);

  await button(page, 'Back').click();
  await tab(page, 'Lists').click();
  await expect(page.locator('video')).toHaveCount(0);
});
