import { inspect } from '../support/inspect';
import { button, SAMPLES, shown, start, tab, typeCode } from '../support/shopper';
import { expect, test } from '../support/test';

test('with the offline catalogue and no network, an unseen product shows its sheet, its recall and a warning', async ({
  openPhone,
}) => {
  const { page, setOffline, showToCamera } = await openPhone();
  const catalogueLink = page.getByRole('button', { name: /^Offline catalogue/ });
  await start(page);
  await tab(page, 'Settings').click();
  await page.getByRole('button', { name: /^What I avoid/ }).click();
  await page.getByRole('checkbox', { name: 'Milk', exact: true }).click();
  await button(page, 'Back').click();

  await catalogueLink.click();
  await expect(shown(page, '0.1 MB to download')).toBeVisible({ timeout: 30_000 });
  await inspect(page, 'offline-offer');

  const fetched = [];
  let allowed = 12;
  await page.route('**/offline-catalogue/*', (route) => {
    if (fetched.length === allowed) return route.abort();
    fetched.push(route.request().url());
    return route.fallback();
  });
  await button(page, 'Download').click();
  await expect(shown(page, /^The connection was lost/)).toBeVisible();
  await inspect(page, 'offline-cut');
  allowed = Infinity;
  await page.reload();
  await expect(shown(page, /^Ready, dated/)).toBeVisible();
  expect(fetched).toEqual([...new Set(fetched)]);
  await inspect(page, 'offline-ready');

  await setOffline(true);
  await showToCamera(SAMPLES.biscuits);
  await page.goto('/app/');
  await expect(page.getByRole('heading', { name: 'Sablés aux noisettes' })).toBeVisible();
  await showToCamera();
  for (const text of [/L42A/, /You avoid milk/i, /^From the offline catalogue of/, /sel de Guérande/])
    await expect(shown(page, text).first()).toBeVisible();
  await inspect(page, 'offline-sheet');

  await page.goto('/app/search');
  await page.getByRole('textbox').fill('camenbert');
  await expect(page.getByRole('button', { name: /^Camembert au lait cru,.*milk/i })).toBeVisible();
  await expect(shown(page, /^No connection/)).toBeVisible();
  await inspect(page, 'offline-search');

  await page.goto('/app/offline');
  await button(page, 'Remove from this phone').click();
  await button(page, 'Remove').click();
  await button(page, 'Back').click();
  await typeCode(page, SAMPLES.honey);
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await expect(catalogueLink).toBeVisible();
  await inspect(page, 'offline-none');
});
