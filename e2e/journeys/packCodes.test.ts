import { drawCodes } from '../support/packCodes';
import { button, SAMPLES, shown, start, tab, tokenOf, typeCode } from '../support/shopper';
import { expect, test } from '../support/test';

const GTIN = SAMPLES.biscuits.padStart(14, '0');
const BISCUITS = 'Sablés aux noisettes';
const heading = (page, name) => page.getByRole('heading', { name });
const scannedPack = (page) => Object.fromEntries(new URL(page.url()).searchParams);

test('a DataMatrix, a GS1-128 and a Digital Link open the sheet with their lot, and a UPC-E its UPC-A', async ({
  openPhone,
}) => {
  const { page, showToCamera } = await openPhone();
  await start(page);
  for (const [type, text, lot] of [
    ['gs1datamatrix', `(01)${GTIN}(10)J204(17)270212`, 'J204'],
    ['gs1-128', `(01)${GTIN}(17)270212(10)J205`, 'J205'],
    ['qrcode', `https://id.kervelan.example/01/${GTIN}/10/J206?17=270212`, 'J206'],
  ]) {
    await showToCamera(await drawCodes([type, text]));
    await expect(heading(page, BISCUITS)).toBeVisible();
    await expect.poll(() => scannedPack(page)).toEqual({ lot, useBy: '2027-02-12' });
    await showToCamera();
    await button(page, 'Back').click();
  }
  await showToCamera(await drawCodes(['upce', '01234565']));
  await expect(shown(page, '012345000065')).toBeVisible();
});

test('a pack with an EAN and a DataMatrix is one scan, with its lot', async ({ openPhone, server }) => {
  const camera = await drawCodes(
    ['ean13', SAMPLES.biscuits, -90],
    ['gs1datamatrix', `(01)${GTIN}(10)J204`, 140],
  );
  const { page, soundsPlayed } = await openPhone({ camera });
  await start(page);
  await expect.poll(() => scannedPack(page)).toEqual({ lot: 'J204' });
  await button(page, 'Back').click();
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 3);
  expect(await soundsPlayed()).toHaveLength(1);
  expect(await server.call('GET', '/me', { token: await tokenOf(page) })).toMatchObject({ scanCount: 1 });
});

test('among three packs and an advertising QR code, the one in the viewfinder is scanned', async ({
  openPhone,
}) => {
  const camera = await drawCodes(
    ['ean13', SAMPLES.biscuits, 0, -300],
    ['ean13', SAMPLES.honey, -90, 60],
    ['qrcode', 'https://jeu.example', 160],
    ['ean13', SAMPLES.compote, -400, 0],
  );
  const { page, soundsPlayed } = await openPhone({ camera });
  await start(page);
  await expect(heading(page, 'Miel de châtaignier')).toBeVisible();
  await button(page, 'Back').click();
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 3);
  expect(await soundsPlayed()).toHaveLength(1);
});

test('the second tap of a double tap presses nothing on the next screen', async ({ openPhone }) => {
  const { page } = await openPhone({ camera: 'denied' });
  await start(page);
  await typeCode(page, SAMPLES.biscuits);
  await button(page, 'Rate').click();
  await button(page, 'Back').dblclick({ delay: 40 });
  await button(page, 'Back').click({ trial: true });
  await expect(heading(page, BISCUITS)).toBeVisible();
  await expect(tab(page, 'Lists')).toBeHidden();
});
