import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { printedBarcode, toBarcodeKey } from '@scanner/domain';

import { inRoot } from '../../scripts/workspace.mjs';
import { inspect } from '../support/inspect';
import { button, shown, start } from '../support/shopper';
import { expect, test } from '../support/test';

const DATA = inRoot('../shared/data');
const SEED = Number(process.env.SHEET_SEED ?? 1);
/** How many sheets are drawn from each. */
const FILES = [
  [8, 'obf-api-2025-09.jsonl', '--kind', 'beauty'],
  [6, 'off-2017-fr-16-columns.csv'],
  [8, 'off-dump-2026-04.jsonl'],
  [8, 'off-export-2026-04-head.tsv'],
];
/** A raw tag, an entity, markup, an underscore, a missing value or an unrounded number. */
const DEBRIS = /\b[a-z]{2}:[a-z]|&[#\w]+;|<\/?[a-z]+[ >]|_|undefined|\bnull\b|NaN|\d[.,]\d{5}/;

test.skip(!existsSync(DATA), 'needs the public records and photos of ../shared/data');
test.use({ command: 'serve' });

test('sheets drawn at random from real catalogue files read cleanly', async ({ openPhone, server }) => {
  test.slow();
  const drawn = [];
  let earlier = new Set();
  for (const [count, file, ...options] of FILES) {
    await server.cli('import', 'products', join(DATA, 'products', file), ...options);
    const rows = await server.sql(`select barcode from products order by md5(barcode || '${SEED}')`);
    const barcodes = rows.map(({ barcode }) => String(barcode).padStart(14, '0'));
    drawn.push(...barcodes.filter((barcode) => !earlier.has(barcode)).slice(0, count));
    earlier = new Set(barcodes);
  }
  expect(drawn).toHaveLength(30);

  const { page } = await openPhone({
    locale: 'fr-FR',
    camera: 'denied',
    viewport: { width: 390, height: 1500 },
  });
  await page.getByRole('button').last().click();
  await page.getByRole('textbox').waitFor();
  for (const [index, barcode] of drawn.entries()) {
    await page.getByRole('textbox').fill(barcode);
    await page.keyboard.press('Enter');
    await expect(shown(page, /^Données produit/)).toBeVisible();
    expect.soft(await page.locator('body').innerText(), barcode).not.toMatch(DEBRIS);
    if (process.env.SCREENSHOTS || index % 10 === 0) await inspect(page, `real-${index}`);
    await button(page, 'Retour').click();
  }
});

test('the first screen of a real sheet helps to decide, whenever it has ingredients or nutrition', async ({
  openPhone,
  server,
}) => {
  test.slow();
  const drawn = [];
  for (const [count, file, kind] of [
    [12, 'off-fr-1000-popular.jsonl', 'food'],
    [8, 'off-dump-2026-04.jsonl', 'food'],
    [10, 'obf-api-2025-09.jsonl', 'beauty'],
  ]) {
    const earlier = new Set((await server.sql('select barcode from products')).map((row) => row.barcode));
    await server.cli('import', 'products', join(DATA, 'products', file), '--kind', kind);
    const rows = await server.sql(`select barcode from products order by md5(barcode || '${SEED}')`);
    const barcodes = rows.map((row) => row.barcode).filter((barcode) => !earlier.has(barcode));
    const sheets = await Promise.all(
      barcodes
        .slice(0, 100)
        .map((barcode) => server.call('GET', `/products/${String(barcode).padStart(14, '0')}`)),
    );
    const sparse = sheets.filter((sheet) => !sheet.ingredients).slice(0, 2);
    drawn.push(...sheets.filter((sheet) => sheet.ingredients).slice(0, count - sparse.length), ...sparse);
  }
  expect(drawn).toHaveLength(30);

  const { page } = await openPhone({ locale: 'fr-FR', camera: 'denied' });
  await page.getByRole('button').last().click();
  for (const [index, { barcode, kind, ingredients, nutrition }] of drawn.entries()) {
    await page.getByRole('textbox').fill(barcode);
    await page.keyboard.press('Enter');
    await expect(shown(page, /^Données produit/)).toBeVisible();
    const firstCard = page
      .getByRole('heading', { name: /coup d’œil|ingrédient|valeurs nutri/i, level: 2 })
      .first();
    if (ingredients || (kind === 'food' && nutrition)) await expect.soft(firstCard, barcode).toBeInViewport();
    if (process.env.SCREENSHOTS || index % 10 === 0) await inspect(page, `first-screen-${index}`);
    await button(page, 'Retour').click();
  }
});

test('the barcode of a real notice shows its banner, though the catalogue lacks it', async ({
  openPhone,
  server,
}) => {
  await server.cli('import', 'recalls', join(DATA, 'recalls/espaces-week-2026-10-20.transcribed.json'));
  const { barcodes, lastDays } = await server.call('GET', '/recalls/active');
  // Neither a sample nor a weighed pack's label.
  const barcode = barcodes.find((code) => !/^0(952|02|2)/.test(code) && !lastDays[code]);

  const { page } = await openPhone({ camera: printedBarcode(barcode) });
  await start(page);
  await expect(shown(page, 'Product not yet known')).toBeVisible();
  await inspect(page, 'real-recall-banner');
  await page.getByRole('button', { name: 'Recalled: check your lot' }).first().click();
  await expect(button(page, 'Open the official sheet')).toBeVisible();
  await inspect(page, 'real-recall');
});

test('photos of real barcodes, played as the camera, open the right code and never another', async ({
  openPhone,
}) => {
  test.slow();
  const photos = JSON.parse(await readFile(join(DATA, 'barcode-photos/manifest.json'), 'utf8'));
  const { page, showToCamera } = await openPhone();
  await start(page);
  const chip = page.getByRole('button', { name: 'Copy the barcode' });
  const missed = [];

  for (const { file, code, readByZxingWasm } of photos) {
    await showToCamera(join(DATA, 'barcode-photos', file));
    // A new start, because a code that has not left the view is not read twice.
    await page.goto('/app/');
    await page.locator('video').or(chip).waitFor();
    const isRead = await chip.waitFor({ timeout: readByZxingWasm ? 15_000 : 2000 }).then(
      () => true,
      () => false,
    );
    if (isRead)
      await expect.soft(chip, file).toHaveText(new RegExp(`^${printedBarcode(toBarcodeKey(code))}\\D*$`));
    else missed.push({ file, readByZxingWasm });
  }
  console.log(`${photos.length - missed.length} of ${photos.length} photos were read.`);
  expect(missed.filter((photo) => photo.readByZxingWasm)).toEqual([]);
});
