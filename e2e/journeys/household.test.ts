import { inspect } from '../support/inspect';
import { button, fillList, SAMPLES, shown, start, tab, tokenOf } from '../support/shopper';
import { expect, test } from '../support/test';

const box = (page, name) => page.getByRole('checkbox', { name: `In basket: ${name}`, exact: true });
const viewport = { width: 390, height: 1300 };

/** The rows in view, in lower case, with a mark on those that are ticked. */
const rowsOn = (page) =>
  page
    .getByRole('checkbox')
    .evaluateAll((boxes) =>
      boxes
        .map(
          (one) =>
            one.ariaLabel.replace('In basket: ', '').toLowerCase() + (one.ariaChecked === 'true' ? ' ✓' : ''),
        )
        .sort(),
    );

async function write(page, ...lines) {
  await button(page, 'Add').click();
  await expect(page.getByRole('textbox', { name: 'A product, or anything to buy' })).toBeFocused();
  for (const line of lines) {
    await page.keyboard.type(line);
    await page.keyboard.press('Enter');
  }
  await button(page, 'Back').click();
}

async function openLists(openPhone, options) {
  const phone = await openPhone({ path: '/app/lists', ...options });
  await start(phone.page);
  return phone;
}

test('two phones share a list, shop offline and merge; a stranger and a removed member get nothing', async ({
  openPhone,
  server,
}) => {
  const [ann, bob] = [await openLists(openPhone, { viewport }), await openLists(openPhone, { viewport })];
  const bothShow = async (rows) => {
    for (const { page } of [ann, bob]) await expect.poll(() => rowsOn(page)).toEqual(rows);
  };
  await write(ann.page, '7up', 'farine');
  await write(bob.page, 'Farine');
  await button(ann.page, 'Household').click();
  await inspect(ann.page, 'household-none');
  await button(ann.page, 'Invite a phone').click();
  await button(ann.page, 'Send the link').click();
  await inspect(ann.page, 'household-invitation');
  const [link, token] = /http\S+\/join\/(\S+)/.exec(await ann.clipboard());

  await bob.page.goto(link);
  await button(bob.page, 'Join').waitFor();
  await inspect(bob.page, 'household-join');
  await button(bob.page, 'Join').click();
  await expect(shown(ann.page, 'Pink phone')).toBeVisible();
  await inspect(ann.page, 'household-members');
  await button(ann.page, 'Back').click();
  await bothShow(['7up', 'farine']);

  for (const phone of [ann, bob]) await phone.setOffline(true);
  await box(ann.page, '7up').click();
  await write(ann.page, 'beurre');
  await box(bob.page, 'farine').click();
  await write(bob.page, 'Beurre', 'sel');
  await bob.page.reload();
  for (const phone of [ann, bob]) await phone.setOffline(false);
  const merged = ['7up ✓', 'beurre', 'farine ✓', 'sel'];
  await bothShow(merged);
  await inspect(ann.page, 'household-list');

  const stranger = await openPhone({ path: link });
  await start(stranger.page);
  await expect(shown(stranger.page, 'This invitation no longer works')).toBeVisible();

  await button(ann.page, 'Household, 2 phones').click();
  await button(ann.page, 'Remove: Pink phone').click();
  await button(ann.page, 'Remove').click();
  await expect(shown(bob.page, 'This phone is no longer in the household')).toBeVisible();
  await button(ann.page, 'Back').click();
  await write(ann.page, 'thé');
  await box(bob.page, 'sel').click();

  const listOf = async ({ page }) =>
    (await server.call('GET', '/lists', { token: await tokenOf(page) })).items;
  await expect.poll(() => listOf(ann)).toHaveLength(5);
  const before = await listOf(ann);
  for (const { page } of [bob, stranger]) {
    const headers = { authorization: `Bearer ${await tokenOf(page)}` };
    await page.request.delete(`/lists/repurchase/lines/${before[0].id}`, { headers });
    expect((await page.request.post('/household/members', { headers, data: { token } })).status()).toBe(404);
  }
  expect([await listOf(ann), await listOf(stranger)]).toEqual([before, []]);
  expect(await rowsOn(ann.page)).toEqual([...merged, 'thé']);
  expect(await rowsOn(bob.page)).toEqual(['7up ✓', 'beurre', 'farine ✓', 'sel ✓']);
});

test('a row that another phone adds further up moves none in view, and a new order starts at the top', async ({
  openPhone,
  server,
}) => {
  const { page } = await openLists(openPhone);
  await fillList(
    server,
    page,
    'repurchase',
    Array.from({ length: 40 }, (_, index) => ({ text: `Article ${index + 1}` })),
  );
  const invitation = await server.call('POST', '/household/invitations', { token: await tokenOf(page) });
  const { token } = await server.call('POST', '/identity');
  await server.call('POST', '/household/members', { token, body: invitation });
  await box(page, 'Article 2').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(box(page, 'Article 40')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await page.mouse.wheel(0, 10_000);
  await box(page, 'Article 39').click();
  const place = await box(page, 'Article 39').boundingBox();

  await server.call('PUT', `/lists/repurchase/lines/${crypto.randomUUID()}`, {
    token,
    body: { text: 'pommes' },
  });
  await expect(tab(page, 'Repurchase · 41')).toBeVisible();
  // The list takes in another phone's rows a moment after the last touch.
  await page.waitForTimeout(1500);
  // The new row and its heading are over 100 high. The list estimates their height, to within a few points.
  expect(Math.abs((await box(page, 'Article 39').boundingBox()).y - place.y)).toBeLessThan(8);

  await button(page, 'Clear ticked').click();
  const toast = await button(page, 'Undo').boundingBox();
  await expect(box(page, 'Article 39')).toHaveCount(0);
  const last = await box(page, 'Article 40').boundingBox();
  expect(last.y + last.height).toBeLessThanOrEqual(toast.y);

  await button(page, 'Sort').click();
  await page.getByRole('radio', { name: 'By name' }).click();
  await expect(box(page, 'Article 1')).toBeInViewport();
  await expect(box(page, 'Article 4')).toBeInViewport();
  await box(page, 'Article 4').hover();
  await page.mouse.wheel(0, 1500);
  await expect(box(page, 'Article 1')).not.toBeInViewport();
  await page.getByRole('switch', { name: 'Search this list' }).click();
  await page.keyboard.type('a');
  await expect(box(page, 'Article 1')).toBeInViewport();
});

test('twenty everyday items need only typing and Enter, and each gets its aisle', async ({ openPhone }) => {
  const { page } = await openLists(openPhone);
  const typed =
    '3 citrons; 2 kg de pommes; lait; yaourts x4; 6 oeufs; baguette; pâtes; jambon; blancs de poulet; café; ' +
    'jus d’orange; huile d’olive; farine; chips; chocolat; dentifrice; lessive; épinards surgelés; couches; litière';
  await write(page, ...typed.split('; '));
  await expect(tab(page, 'Repurchase · 20')).toBeVisible();
  await inspect(page, 'list-by-aisle');
  await button(page, 'Options for citrons').click();
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('3');
  await inspect(page, 'list-entry-menu');
  await button(page, 'Close').click();
  await button(page, 'Sort').click();
  await button(page, 'Order of the aisles').click();
  await page.getByRole('checkbox', { name: 'Dairy and eggs' }).click();
  await inspect(page, 'list-aisle-order');
  await button(page, 'Close').click();

  await button(page, 'Add').click();
  await page.evaluate((code) => navigator.clipboard.writeText(`- riz\n- thé\n- ${code}`), SAMPLES.honey);
  await page.keyboard.press('ControlOrMeta+V');
  await expect(shown(page, '3 items added')).toBeVisible();
  await inspect(page, 'list-add-pasted');
  await page.keyboard.type('2 compote');
  await button(page, "Add Compote d'abricot").waitFor();
  await inspect(page, 'list-add-catalogue');
  await button(page, "Add Compote d'abricot").click();
  await button(page, 'Back').click();

  await page.setViewportSize({ width: 320, height: 3600 });
  await expect(page.getByRole('checkbox')).toHaveCount(24);
  await expect(page.getByRole('heading', { level: 2 })).toHaveCount(17);
  await expect(shown(page, 'Other items')).toHaveCount(0);
  await inspect(page, 'list-every-aisle');
});
