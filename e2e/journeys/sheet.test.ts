import sharp from 'sharp';

import { enlargeText, inspect } from '../support/inspect';
import { button, SAMPLES, scanAndReturn, shown, start, tab, tokenOf, typeCode } from '../support/shopper';
import { expect, test } from '../support/test';

test('check 3: a third vote makes the average appear, and withdrawing it hides it', async ({ openPhone }) => {
  const { page } = await openPhone();
  await start(page);
  await typeCode(page, SAMPLES.compote);
  await expect(page.getByRole('button', { name: 'Not enough votes, 2 votes' })).toBeVisible();

  await button(page, 'Rate').click();
  await page.getByRole('radio', { name: 'Taste: 5 stars' }).click();
  await page.getByRole('radio', { name: 'Price: 4 stars' }).click();
  await button(page, 'Save').click();
  await expect(
    page.getByRole('button', { name: /^\d\.\d out of 5, 3 votes. Your rating: 4.5$/ }),
  ).toBeVisible();

  await button(page, 'Rate').click();
  await expect(page.getByRole('radio', { name: 'Taste: 5 stars' })).toBeChecked();
  await button(page, 'Delete my rating').click();
  await expect(
    page.getByRole('button', { name: 'Not enough votes, 2 votes. Add your rating' }),
  ).toBeVisible();
});

test('check 12: an unknown product is saved as pending, and stays out of Latest in France', async ({
  openPhone,
  server,
}) => {
  const { page, setOffline } = await openPhone({ timezone: 'Europe/Paris' });
  await start(page);
  await typeCode(page, SAMPLES.unknown);
  await expect(shown(page, 'Product not yet known')).toBeVisible();
  await button(page, 'Send').click();
  await expect(shown(page, 'Give the product’s name')).toBeVisible();

  await page.getByRole('textbox', { name: 'Name' }).fill('Tisane des alpages');
  await page.getByRole('textbox', { name: 'Maker' }).fill('Ferme du Col');
  // Taken in portrait: stored on its side, with the orientation and the place in its metadata.
  const buffer = await sharp({ create: { width: 2400, height: 1600, channels: 3, background: 'green' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' } })
    .jpeg()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name: 'pack.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Remove the photo')).toBeVisible();

  await setOffline(true);
  await button(page, 'Send').click();
  await expect(shown(page, '“Tisane des alpages” is saved as pending')).toBeVisible();
  await page.reload();
  await setOffline(false);
  await expect(page.getByRole('heading', { name: 'Tisane des alpages' })).toBeVisible();
  await expect(shown(page, 'Unverified')).toBeVisible();

  const token = await tokenOf(page);
  const product = await server.call('GET', `/products/${SAMPLES.unknown}`, { token });
  expect(product).toMatchObject({ status: 'pending', source: 'user', makerName: 'Ferme du Col' });
  const photo = await (await page.request.get(product.photoUrl)).body();
  const { width, height, exif } = await sharp(photo).metadata();
  expect({ isUpright: height > width, exif }).toEqual({ isUpright: true, exif: undefined });

  await button(page, 'Scan another product').click();
  await scanAndReturn(page, SAMPLES.nameOnly);
  await expect.poll(async () => (await server.call('GET', '/me', { token })).scanCount).toBe(2);
  await tab(page, 'History').click();
  await tab(page, 'Latest in France').click();
  await expect(button(page, 'Pain de campagne')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tisane des alpages' })).toHaveCount(0);
});

test('with no signal, a seen sheet opens with its age and an unseen one still warns of its recall', async ({
  openPhone,
}) => {
  const { page, setOffline } = await openPhone();
  const recallsLoaded = page.waitForResponse(/recalls\/changes/);
  await page.reload();
  await recallsLoaded;
  await start(page);
  await scanAndReturn(page, SAMPLES.honey);
  await setOffline(true);
  await page.reload();

  await button(page, 'Last scan: Miel de châtaignier').click();
  await expect(shown(page, /^Saved copy from/)).toBeVisible();
  await page.getByRole('link', { name: 'Buy from Rucher Montalbe' }).click();
  await button(page, 'Copy the link').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^https:\/\/.*montalbe\.example/);

  await button(page, 'Back').click();
  await typeCode(page, SAMPLES.biscuits);
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await expect(shown(page, 'Recalled: check your lot')).toBeVisible();
  await setOffline(false);
  await expect(page.getByRole('heading', { name: 'Sablés aux noisettes' })).toBeVisible();
  await expect(shown(page, 'Lot L42A')).toBeVisible();
});

test('in German at twice the text size on a small phone, a recalled sheet keeps every word and action', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    locale: 'de-DE',
    viewport: { width: 320, height: 640 },
    path: `/app/product/${SAMPLES.biscuits}`,
  });
  const salt = page.getByRole('listitem').getByText('Salz');
  await button(page, 'Jetzt scannen').click();
  await expect(salt).toBeVisible();
  await enlargeText(page, 2);
  await expect(salt).toBeVisible();
  await inspect(page, 'de-DE-large-text');

  for (const name of ['Nachkaufen', 'Favorit', 'Bewerten'])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Rückruf' })).toBeInViewport();
  await page.getByRole('heading', { name: 'Sablés' }).scrollIntoViewIfNeeded();
  await inspect(page, 'de-DE-large-text-cards');
  await shown(page, /^Britische Schwellen/).scrollIntoViewIfNeeded();
  await inspect(page, 'de-DE-large-text-levels');
  await salt.scrollIntoViewIfNeeded();
  await expect(salt).toBeInViewport();
  await inspect(page, 'de-DE-large-text-end');
});
