import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { checkDigit } from '@scanner/domain';

import { inRoot } from '../../scripts/workspace.mjs';
import { FULL_FEED_NOTICES, fullFeed, recalledBarcode } from '../../server/test/fullFeed';
import { inspect } from '../support/inspect';
import { button, SAMPLES, shown, start, tab, tokenOf } from '../support/shopper';
import { expect, test } from '../support/test';

const REAL = inRoot('../shared/data/recalls');
const banner = (page, name) => page.getByRole('button', { name });

test.use({ command: 'serve' });

/** The Inbox gives the check's time once the whole list is saved. */
async function waitForList(page) {
  await tab(page, 'Inbox').click();
  await expect(shown(page, /^Recalls last loaded/)).toBeVisible({ timeout: 120_000 });
}

test.describe('on real notices', () => {
  test.skip(!existsSync(REAL), 'needs the public notices of ../shared/data');
  test.beforeEach(({ server }) =>
    server.cli('import', 'recalls', join(REAL, 'espaces-week-2026-10-20.transcribed.json')),
  );

  test('a weighed pack’s label shows its recall through the camera, online and off', async ({
    openPhone,
  }) => {
    const label = (price) => `2887938${price}${checkDigit(`2887938${price}`)}`;
    const warning = /^This pack may be recalled. Jambon à l'ancienne.*Lot 02625631/;
    const { page, showToCamera, setOffline } = await openPhone({ camera: label('02450') });
    await start(page);
    await expect(banner(page, warning)).toBeVisible();
    await inspect(page, 'recall-weighed');

    await showToCamera();
    await button(page, 'Back').click();
    await waitForList(page);
    await setOffline(true);
    await showToCamera(label('01875'));
    await page.goto('/app/');
    await expect(banner(page, warning)).toBeVisible();
    await expect(shown(page, 'No connection')).toBeVisible();
    await inspect(page, 'recall-weighed-offline');
  });

  test('a notice with no barcode is found in the Inbox, and warns on its product', async ({
    openPhone,
    server,
  }) => {
    await server.cli('import', 'recalls', join(REAL, 'espaces-records-20.json'));
    await server.writeFile(
      'range.csv',
      `barcode,name,brand\n${SAMPLES.unknown},Tome des Bauges,Nos Régions ont du Talent\n`,
    );
    await server.cli('import', 'products', 'range.csv');
    const { page } = await openPhone();
    await start(page);
    await tab(page, 'Inbox').click();
    await tab(page, 'All recalls').click();
    await expect(shown(page, 'No barcode given').first()).toBeVisible();
    await inspect(page, 'recalls-all');

    await page.getByRole('textbox', { name: 'Product, brand, shop or place' }).fill('pate chataigne');
    await banner(page, /^Pâté à la châtaigne/).click();
    await page.getByRole('textbox', { name: 'The lot on your pack' }).fill('21188');
    await expect(shown(page, 'The notice names lot 21188: it is recalled.')).toBeVisible();
    await expect(shown(page, 'Where and when it was sold')).toBeVisible();
    await inspect(page, 'recall-lot-check');

    await page.goto(`/app/product/${SAMPLES.unknown}`);
    await expect(banner(page, /^Possible recall.*Tome des bauges.*C62180189/)).toBeVisible();
    await inspect(page, 'recall-possible');
  });
});

test('a recall that arrives on a scrolled sheet comes into view, and its alert can be settled', async ({
  openPhone,
  server,
}) => {
  await server.importSamples();
  const { page } = await openPhone({ camera: SAMPLES.honey, viewport: { width: 360, height: 640 } });
  await start(page);
  await shown(page, /^Recalls last loaded/).scrollIntoViewIfNeeded();
  const token = await tokenOf(page);
  await expect.poll(() => server.call('GET', '/me', { token })).toMatchObject({ scanCount: 1 });
  await server.publishRecall(SAMPLES.honey);
  await expect(banner(page, /^Recalled: check your lot/)).toBeInViewport({ ratio: 1 });

  await page.goto('/app/inbox');
  await banner(page, /^New, Miel de châtaignier, Recall/).click();
  await button(page, 'Dealt with').scrollIntoViewIfNeeded();
  await inspect(page, 'recall-settle');
  await button(page, 'Dealt with').click();
  await button(page, 'Back').click();
  await expect(banner(page, /^Dealt with, Miel de châtaignier, Blessures/)).toBeVisible();
  await inspect(page, 'recall-settled');
  await expect
    .poll(async () => (await server.call('GET', '/alerts', { token })).items)
    .toMatchObject([{ outcome: 'dealtWith' }]);
});

test('a browser keeps the feed at its full size beside the shopper’s data', async ({ openPhone, server }) => {
  test.slow();
  await server.writeFile('full.json', fullFeed());
  await server.cli('import', 'recalls', 'full.json');
  const { page, setOffline } = await openPhone();
  await start(page);
  await waitForList(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage).length)).toBeLessThan(5000);

  await setOffline(true);
  await page.goto(`/app/product/${recalledBarcode(FULL_FEED_NOTICES - 5)}`);
  await expect(banner(page, /^Recalled: check your lot. Terrine de campagne.*Lot L\d+/)).toBeVisible();
});

test('a feed with a renamed products column fails the command and shows in /health', async ({ server }) => {
  await server.cli('import', 'recalls');
  const before = await server.call('GET', '/recalls/active');
  await server.writeFile(
    'feed.json',
    await readFile(inRoot('server/test/recallCases/recall-renamed-column.json')),
  );
  await expect(server.cli('import', 'recalls')).rejects.toThrow('no identification_produits column');
  expect((await server.call('GET', '/health')).recallsProblem).toContain('identification_produits');
  expect(await server.call('GET', '/recalls/active')).toEqual(before);
});
