import sharp from 'sharp';

import { inspect } from '../support/inspect';
import { openReview, press } from '../support/makers';
import { button, fillList, SAMPLES, shown, start, typeCode } from '../support/shopper';
import { expect, test } from '../support/test';

test("a stranger's name for a recalled code is seen by nobody else, and goes when it is rejected", async ({
  server,
  openPhone,
}) => {
  const barcode = SAMPLES.unknownRecalled;
  const [{ title }] = (await server.call('GET', `/products/${barcode}`)).recalls;

  const { page: sender } = await openPhone();
  await start(sender);
  await typeCode(sender, barcode);
  await sender.getByRole('textbox', { name: 'Name', exact: true }).fill('Rappel annulé');
  await press(sender, 'Send');
  await expect(sender.getByRole('heading', { name: 'Rappel annulé' })).toBeVisible();

  const { page } = await openPhone();
  await start(page);
  await typeCode(page, barcode);
  await expect(shown(page, 'Product not yet known')).toBeVisible();
  await fillList(server, page, 'repurchase', [{ barcode }]);
  for (const [viewer, path] of [
    ...[`product/${barcode}`, 'inbox', 'history', 'lists'].map((path) => [page, path]),
    [sender, 'inbox'],
  ]) {
    await viewer.goto(`/app/${path}`);
    await expect(shown(viewer, title).first()).toBeVisible();
    await expect(shown(viewer, 'Rappel annulé')).toHaveCount(0);
  }

  const operator = await openReview(server, openPhone);
  await operator.getByRole('button', { name: 'Rappel annulé' }).click();
  await expect(shown(operator, 'Nothing under this barcode')).toBeVisible();
  await inspect(operator, 'review-product');
  await press(operator, 'Reject');
  await expect(shown(operator, 'Nothing is waiting')).toBeVisible();
  await sender.goto(`/app/product/${barcode}`);
  await expect(shown(sender, 'Product not yet known')).toBeVisible();
});

test('a photo and a report made offline wait for review, and the operator corrects the sheet', async ({
  server,
  openPhone,
}) => {
  const { page, setOffline } = await openPhone({ path: `/app/product/${SAMPLES.nameOnly}` });
  const sheet = () => server.call('GET', `/products/${SAMPLES.nameOnly}`);
  await start(page);
  await button(page, 'Add a photo').scrollIntoViewIfNeeded();
  await inspect(page, 'sheet-contributions');
  await setOffline(true);

  await press(page, 'Add a photo');
  const buffer = await sharp({ create: { width: 600, height: 800, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a photo');
  await (await chooser).setFiles({ name: 'pack.jpg', mimeType: 'image/jpeg', buffer });
  await press(page, 'Send');
  await press(page, 'Close');
  await press(page, 'Report a mistake');
  await page.getByLabel('What is wrong?').fill('Il contient du <b>gluten</b>');
  await inspect(page, 'report');
  await press(page, 'Send');
  await press(page, 'Close');
  await page.reload();
  await setOffline(false);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('outbox/'))))
    .toEqual([]);
  expect((await sheet()).photoUrl).toBeNull();

  const operator = await openReview(server, openPhone);
  await expect(operator.getByRole('button', { name: 'Pain de campagne' })).toHaveCount(2);
  await inspect(operator, 'review');
  await operator.getByRole('button', { name: 'Photo ·' }).click();
  await expect(button(operator, 'Approve')).toBeVisible();
  await inspect(operator, 'review-photo');
  await press(operator, 'Approve');
  await operator.getByRole('button', { name: 'Mistake ·' }).click();
  await expect(shown(operator, 'Il contient du <b>gluten</b>')).toBeVisible();
  await inspect(operator, 'review-report');
  await operator.getByRole('group', { name: 'Contains' }).getByRole('checkbox', { name: 'Gluten' }).click();
  await press(operator, 'Approve');
  await expect.poll(sheet).toMatchObject({ allergens: ['gluten'], photoCredit: 'shopper' });
});
