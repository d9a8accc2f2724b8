import { inspect } from '../support/inspect';
import { button, SAMPLES, scanAndReturn, shown, start, tab, typeCode } from '../support/shopper';
import { expect, test } from '../support/test';

const OWN_WORD = 'topinambour';
const LIP_BALM = '9521234000365';

/** Every address, header, body and socket frame that the page sends from now on. */
async function recordTraffic({ page, context }) {
  const sent = [];
  context.on('request', (request) =>
    sent.push(
      `${decodeURIComponent(request.url())} ${JSON.stringify(request.headers())} ${request.postData()}`,
    ),
  );
  await page.exposeFunction('noteFrame', (frame) => sent.push(`frame ${frame}`));
  await page.addInitScript(() => {
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (frame) {
      window.noteFrame(String(frame));
      return send.call(this, frame);
    };
  });
  return () => sent.join('\n');
}

test('what a shopper avoids warns on sheets and rows, is in no request, and goes with their data', async ({
  openPhone,
}) => {
  const phone = await openPhone({ path: null });
  const { page, setOffline } = phone;
  const traffic = await recordTraffic(phone);
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
  await page.goto('/app/');
  await start(page);

  await typeCode(page, SAMPLES.biscuits);
  await page.getByRole('button', { name: 'Choose what you avoid' }).click();
  for (const name of ['Nuts', 'Lupin', 'Pork'])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await page.getByRole('textbox', { name: 'Additive, ingredient or word' }).fill(`${OWN_WORD}, E250`);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: OWN_WORD })).toBeChecked();
  await inspect(page, 'avoid');
  await button(page, 'Back').click();
  await expect(shown(page, 'You avoid nuts')).toBeInViewport();
  await inspect(page, 'avoid-warning');
  await button(page, 'Repurchase').click();
  await button(page, 'Share').click();
  await expect.poll(traffic).toContain('/shares');

  await setOffline(true);
  await page.goto('/app/lists');
  await page.getByRole('button', { name: /^Sablés aux noisettes, .*Nuts/ }).click();
  await expect(shown(page, 'You avoid nuts')).toBeVisible();
  await setOffline(false);
  await button(page, 'Scan another product').click();
  await typeCode(page, SAMPLES.nameOnly);
  await expect(shown(page, /^No allergen data: read the pack/)).toBeVisible();
  await button(page, 'Scan another product').click();

  expect(await stored()).toContain(OWN_WORD);
  await tab(page, 'Settings').click();
  await button(page, 'Delete my data').click();
  await button(page, 'Delete everything').click();
  await expect(shown(page, 'Your data is deleted')).toBeVisible();
  expect(await stored()).not.toMatch(new RegExp(`${OWN_WORD}|lupin|shopper/avoid`));
  await page.goto('/app/avoid');
  await expect(page.getByRole('checkbox')).toHaveCount(20);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);

  for (const sign of ['/alternatives', '/scans', '/lists/', 'frame {']) expect(traffic()).toContain(sign);
  expect(traffic()).not.toMatch(new RegExp(`${OWN_WORD}|\\b(nuts|lupin|pork|E250)\\b`));
});

test('an alternative gives its reason, and is compared with the product and with the next scan', async ({
  openPhone,
}) => {
  const { page, showToCamera } = await openPhone({ viewport: { width: 320, height: 640 } });
  await start(page);
  await scanAndReturn(page, SAMPLES.honey);
  await typeCode(page, SAMPLES.biscuits);
  const better = page.getByRole('button', { name: /\d+ % less .*Nutri-Score [A-C]/ }).first();
  const [name] = (await better.getAttribute('aria-label')).split(',');

  await button(page, 'Compare').click();
  await expect(page.getByRole('button', { name: 'Miel de châtaignier' })).toBeVisible();
  await inspect(page, 'compare-with');
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('group', { name: new RegExp(`^${name}, [A-C]$`) })).toBeVisible();
  await inspect(page, 'compare-two');

  await button(page, 'Add a third product').click();
  await showToCamera(SAMPLES.compote);
  await button(page, 'Scan a product').click();
  await expect(page.getByRole('button', { name: /^Remove .* from the comparison$/ })).toHaveCount(3);
  // The address follows the screen a moment later.
  await expect(page).toHaveURL(new RegExp(SAMPLES.compote));
  await page.reload();
  await expect(page.getByRole('group', { name: /, [A-E]$/ })).toHaveCount(3);
  await inspect(page, 'compare-three');
});

test('a cosmetic’s ingredient is explained with its source, and can be avoided from there', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await start(page);
  await typeCode(page, LIP_BALM);
  await expect(page.getByRole('heading', { name: /ingredients ha(s|ve) EU rules/ })).toBeInViewport();
  await page.getByRole('button', { name: 'Allergen that must be labelled' }).first().click();
  await expect(page.getByRole('link', { name: 'Regulation (EC) 1223/2009' })).toBeVisible();
  await inspect(page, 'cosmetic-explained');
  await button(page, 'Add to what I avoid').click();
  await button(page, 'Close').click();
  await expect(shown(page, /^You avoid /)).toBeVisible();
});
