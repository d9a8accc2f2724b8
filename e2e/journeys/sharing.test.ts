import { button, fillList, SAMPLES, shown, start, tab, typeCode } from '../support/shopper';
import { expect, test } from '../support/test';

const linkIn = (message) => /^http\S+$/m.exec(message)?.[0];

test('check 8: a list shared with a second phone is previewed there, and saved without duplicates', async ({
  openPhone,
  server,
}) => {
  const sender = await openPhone();
  await start(sender.page);
  await fillList(server, sender.page, 'repurchase', [
    { barcode: SAMPLES.honey, quantity: 2 },
    { barcode: SAMPLES.biscuits },
    { text: '<b>lait</b>' },
  ]);
  await sender.page.goto('/app/lists');
  await expect(shown(sender.page, 'Miel de châtaignier')).toBeVisible();
  await button(sender.page, 'Share list').click();
  await button(sender.page, 'Send as a link').click();
  await expect(shown(sender.page, 'Copied: paste it in a message')).toBeVisible();
  const message = await sender.clipboard();
  expect(message).toContain('• 2 × Miel de châtaignier');

  const { page } = await openPhone({ path: linkIn(message) });
  await expect(shown(page, '<b>lait</b>')).toBeVisible();
  await page.locator('a[href*="/app/share/"]').click();
  await start(page);
  await expect(page.getByRole('button', { name: /^Sablés aux noisettes, Recall/ })).toBeVisible();
  const preview = page.url();
  await button(page, 'Save to my lists').click();
  await expect(shown(page, '3 items added')).toBeVisible();
  await expect(tab(page, 'Repurchase · 3')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Miel de châtaignier.*quantity 2/ })).toBeVisible();

  await page.goto(preview);
  await button(page, 'Save to my lists').click();
  await expect(shown(page, '0 items added · 3 already in list')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
});

test("a shared sheet's link opens that sheet, and with no signal the text goes alone", async ({
  openPhone,
}) => {
  const { page, clipboard, setOffline } = await openPhone();
  await start(page);
  await typeCode(page, SAMPLES.honey);
  await expect(page.getByRole('heading', { name: 'Miel de châtaignier' })).toBeVisible();
  await button(page, 'Share').click();
  await expect.poll(async () => linkIn(await clipboard())).toBeDefined();
  const link = linkIn(await clipboard());

  await setOffline(true);
  await button(page, 'Share').click();
  await expect.poll(clipboard).toBe('Miel de châtaignier · Rucher Montalbe · 250 g');

  await setOffline(false);
  await page.goto(link);
  await page.locator('a[href*="/app/share/"]').click();
  await expect(page).toHaveURL(/\/app\/product\/0?9521234000037$/);
  await expect(page.getByRole('img', { name: 'Nutri-Score E' })).toBeVisible();
});
