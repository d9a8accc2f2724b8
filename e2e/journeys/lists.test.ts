import { readFile } from 'node:fs/promises';

import { toBarcodeKey } from '@scanner/domain';

import { inspect } from '../support/inspect';
import {
  button,
  fillList,
  sampleBarcode,
  SAMPLES,
  shown,
  start,
  tab,
  tokenOf,
  typeCode,
} from '../support/shopper';
import { expect, test } from '../support/test';

const box = (page, name) => page.getByRole('checkbox', { name: `In basket: ${name}`, exact: true });
const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const lines = (count) => Array.from({ length: count }, (_, index) => ({ text: `Article ${index + 1}` }));

/** A finger, which unlike a mouse also scrolls. */
async function drag(page, target, { x: dx, y: dy }) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  const at = (step) => [{ x: x + width - 10 + (dx * step) / 12, y: y + height / 2 + (dy * step) / 12 }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 12; step++)
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step) });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openWithList({ openPhone, server }, items, options = {}) {
  const phone = await openPhone(options);
  await start(phone.page);
  await fillList(server, phone.page, 'repurchase', items);
  await phone.page.goto('/app/lists');
  await expect(tab(phone.page, `Repurchase · ${items.length}`)).toBeVisible();
  return phone;
}

test('check 4: adding a favourite twice keeps one item, and says so', async ({ openPhone, server }) => {
  const { page } = await openPhone({ camera: SAMPLES.honey });
  await start(page);
  const favourite = page.getByRole('button', { name: /^Favourite/ });
  await favourite.click();
  await expect(shown(page, 'Added to Favourites')).toBeVisible();
  await favourite.click();
  await expect(shown(page, 'Already in list')).toBeVisible();

  await button(page, 'Back').click();
  await tab(page, 'Lists').click();
  await tab(page, 'Favourites · 1').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  const token = await tokenOf(page);
  await expect
    .poll(async () => (await server.call('GET', '/lists', { token })).items)
    .toMatchObject([{ list: 'favourite', barcode: toBarcodeKey(SAMPLES.honey) }]);
});

test('a toast takes no tap that is meant for a bar, and several recalls make one warning', async ({
  openPhone,
  server,
}) => {
  const { page } = await openWithList({ openPhone, server }, [{ barcode: SAMPLES.honey }]);
  // `click` would wait for the toast to go.
  async function tapAtOnce(target) {
    // Any sooner, the app would take it for the second half of a double tap.
    await page.waitForTimeout(500);
    const { x, y, width, height } = await target.boundingBox();
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  }
  await button(page, 'Options for Miel de châtaignier').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await tapAtOnce(tab(page, 'History'));
  await expect(shown(page, 'No scans yet')).toBeVisible();
  await tapAtOnce(button(page, 'Undo'));
  await tab(page, 'Lists').click();
  await expect(box(page, 'Miel de châtaignier')).toBeVisible();

  await fillList(server, page, 'favourite', [
    { barcode: SAMPLES.biscuits },
    { barcode: SAMPLES.unknownRecalled },
  ]);
  await expect(tab(page, 'Inbox, 2 unread')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText([/^Recall: .* · 2 unread/]);
  await inspect(page, 'list-warning');
  await tapAtOnce(button(page, 'Share list'));
  await expect(button(page, 'Send as a link')).toBeVisible();
});

test('a weekly shop: twelve items, no signal, a restart, and the server ends with the same list', async ({
  openPhone,
  server,
}) => {
  const { page, setOffline, showToCamera } = await openPhone({ viewport: { width: 390, height: 1500 } });
  await start(page);
  for (const number of [1, 2, 3, 4, 5, 6, 7, 8]) {
    await typeCode(page, sampleBarcode(number));
    await page.getByRole('img', { name: 'Nutri-Score' }).waitFor();
    if (number < 8) await button(page, 'Repurchase').click();
    await button(page, 'Scan another product').click();
  }
  await tab(page, 'Lists').click();
  await button(page, 'Add').click();
  const field = page.getByRole('textbox', { name: 'A product, or anything to buy' });
  await field.fill('PAIN D’EPICES');
  await button(page, "Add Pain d'épices au miel").click();
  for (const text of ['bananes', 'poireaux', 'œufs', 'riz']) {
    await field.fill(text);
    await field.press('Enter');
  }
  await button(page, 'Back').click();
  await expect(shown(page, '0 of 12 in basket')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Changes waiting to sync' })).toHaveCount(0);

  await setOffline(true);
  await box(page, 'bananes').click();
  await button(page, 'Options for poireaux').click();
  await button(page, 'One more').dblclick();
  await button(page, 'Close').click();

  await button(page, 'Scan to tick').click();
  await showToCamera(SAMPLES.honey);
  await expect(row(page, 'Ticked, Miel de châtaignier')).toBeVisible();
  await showToCamera(SAMPLES.shampoo);
  await button(page, 'Add and tick').click();
  await showToCamera(SAMPLES.biscuits);
  await expect(shown(page, 'Lot L42A')).toBeVisible();
  await showToCamera();
  await button(page, 'Leave it').click();
  await button(page, 'Done').click();

  await drag(page, row(page, 'poireaux'), { x: -200, y: 0 });
  await expect(shown(page, 'poireaux removed')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(row(page, 'poireaux, quantity 3')).toBeVisible();
  await button(page, 'Options for riz').click();
  await button(page, 'Remove').click();
  await expect(box(page, 'riz')).toHaveCount(0);

  await page.reload();
  await expect(shown(page, '3 of 12 in basket')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Changes waiting to sync' })).toBeVisible();
  await setOffline(false);
  await expect(page.getByRole('img', { name: 'Changes waiting to sync' })).toHaveCount(0);
  await expect(box(page, "Shampooing doux à l'amande")).toBeChecked();

  const { items } = await server.call('GET', '/lists', { token: await tokenOf(page) });
  const onServer = items.map(({ text, product, ticked }) => `In basket: ${text ?? product.name} ${ticked}`);
  const onPhone = await page
    .getByRole('checkbox')
    .evaluateAll((boxes) => boxes.map((one) => `${one.ariaLabel} ${one.ariaChecked}`));
  expect(onServer.sort()).toEqual(onPhone.sort());
  expect(items.filter((item) => item.ticked)).toHaveLength(3);
  expect(items.filter((item) => item.quantity > 1)).toMatchObject([{ text: 'poireaux', quantity: 3 }]);
});

test('rows stay where they are under ticks, slanted scrolls and undo', async ({ openPhone, server }) => {
  const items = [...lines(3), { barcode: SAMPLES.honey, quantity: 2, ticked: true }, ...lines(30).slice(3)];
  const { page } = await openWithList({ openPhone, server }, items);
  const spot = await box(page, 'Article 2').boundingBox();
  const tap = () => page.touchscreen.tap(spot.x + 20, spot.y + 20);
  await tap();
  await expect(box(page, 'Article 2')).toBeChecked();
  expect(await box(page, 'Article 2').boundingBox()).toEqual(spot);
  await tap();
  await expect(box(page, 'Article 2')).not.toBeChecked();

  const place = await box(page, 'Miel de châtaignier').boundingBox();
  await drag(page, row(page, 'Miel'), { x: -200, y: 5 });
  await button(page, 'Undo').click();
  await expect(row(page, 'Miel.*quantity 2')).toBeVisible();
  await expect(box(page, 'Miel de châtaignier')).toBeChecked();
  await expect.poll(() => box(page, 'Miel de châtaignier').boundingBox()).toEqual(place);

  await drag(page, row(page, 'Miel'), { x: -130, y: -160 });
  await expect
    .poll(async () => (await box(page, 'Miel de châtaignier').boundingBox())?.y ?? 0)
    .toBeLessThan(place.y);
  await expect(tab(page, 'Repurchase · 31')).toBeVisible();
});

test('long names wrap, and a list exported as a file keeps its text as text', async ({
  openPhone,
  server,
}) => {
  const name = 'Filets de maquereaux marinés au vin blanc et aux herbes';
  const items = [
    { text: `${name} douces` },
    { text: `${name} fortes` },
    { text: '=1+1' },
    { barcode: SAMPLES.honey, quantity: 2 },
  ];
  const { page } = await openWithList({ openPhone, server }, items, {
    viewport: { width: 320, height: 700 },
  });
  await expect(shown(page, `${name} fortes`)).toBeVisible();
  await inspect(page, 'long-names');

  await button(page, 'Share list').click();
  const download = page.waitForEvent('download');
  await button(page, 'Send as a CSV file').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.split('\r\n').slice(3)).toEqual([
    `"'=1+1","","","","1","no","",""`,
    `"Miel de châtaignier","Rucher Montalbe","250 g","${SAMPLES.honey}","2","no","",""`,
    '',
  ]);
});

test('a list of 500 can be searched, scrolled to its end and ticked', async ({ openPhone, server }) => {
  const products = Array.from({ length: 30 }, (_, index) => ({ barcode: sampleBarcode(index + 1) }));
  const { page } = await openWithList({ openPhone, server }, [...products, ...lines(470)]);
  await inspect(page, 'list-of-500');
  await box(page, 'Miel de châtaignier').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 60_000);
    await expect(box(page, 'Article 470')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await box(page, 'Article 470').click();
  await expect(shown(page, '1 of 500 in basket')).toBeVisible();

  await page.getByRole('switch', { name: 'Search this list' }).click();
  await page.keyboard.type('CHATAIGN');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(box(page, 'Miel de châtaignier')).toBeInViewport();
});

test('a list that is drawn ahead of time is out of the keyboard’s reach until it is opened', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone({ camera: 'denied' });
  await start(page);
  await fillList(server, page, 'repurchase', [{ text: 'Leeks' }]);
  await page.goto('/app/lists');
  const leeks = page.getByRole('checkbox', { name: 'In basket: Leeks', includeHidden: true });
  await expect(leeks).toBeVisible();

  await page.goto('/app/');
  await expect(leeks).toBeAttached();
  await leeks.focus();
  await expect(leeks).not.toBeFocused();
  await tab(page, 'Lists').click();
  await leeks.focus();
  await page.keyboard.press('Space');
  await expect(leeks).toBeChecked();
});
