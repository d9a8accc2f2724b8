import { button, SAMPLES, scanAndReturn, shown, start, tab, tokenOf } from '../support/shopper';
import { expect, test } from '../support/test';

test.use({ command: 'serve' });

test('check 5: a recall of a scanned product alerts the shopper, and leads to the official sheet', async ({
  openPhone,
  server,
}) => {
  await server.importSamples();
  const { page, allowPages, openedPages } = await openPhone();
  await start(page);
  await scanAndReturn(page, SAMPLES.honey);
  const token = await tokenOf(page);
  await expect
    .poll(() => server.call('GET', '/me', { token }))
    .toMatchObject({ scanCount: 1, pushToken: expect.any(String) });

  const notice = await server.publishRecall(SAMPLES.honey);
  await expect(shown(page, 'Recall: Miel de châtaignier')).toBeVisible();
  await expect(tab(page, 'Inbox, 1 unread')).toBeVisible();
  await button(page, 'View').click();
  await expect(shown(page, 'Présence de morceaux de verre')).toBeVisible();
  allowPages('https://rappels.example/');
  await button(page, 'Open the official sheet').click();
  await expect.poll(() => openedPages).toEqual([notice.lien_vers_la_fiche_rappel]);

  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  await tab(page, 'History').click();
  await expect(page.getByRole('button', { name: /^Miel de châtaignier, Recall/ })).toBeVisible();
  await expect
    .poll(async () => (await server.call('GET', '/alerts', { token })).items)
    .toMatchObject([{ read: true }]);
});
