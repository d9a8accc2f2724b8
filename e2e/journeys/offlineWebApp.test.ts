import { once } from 'node:events';
import { createServer } from 'node:http';

import { button, SAMPLES, shown, start, tab } from '../support/shopper';
import { expect, test } from '../support/test';

/** Stands in front of the server, where it can go down or serve another release. */
async function startProxy(server) {
  const proxy = { state: 'up', release: '1' };
  const listener = createServer(async (request, response) => {
    if (proxy.state === 'unreachable') return request.destroy();
    if (proxy.state === 'failing') return response.writeHead(502).end('Bad gateway');
    const { method, headers } = request;
    const sent = Buffer.concat(await request.toArray());
    const passed = ['authorization', 'content-type']
      .filter((name) => headers[name])
      .map((name) => [name, headers[name]]);
    const reply = await fetch(server.url + request.url, {
      method,
      headers: passed,
      body: sent.length ? sent : undefined,
    });
    let body = Buffer.from(await reply.arrayBuffer());
    const type = reply.headers.get('content-type') ?? 'text/plain';
    if (type.includes('html')) body = `${body}`.replace('<body', `<body data-release="${proxy.release}"`);
    if (request.url.endsWith('service-worker.js'))
      body = `${body}`.replaceAll('revision:"', `revision:"${proxy.release}`);
    response.writeHead(reply.status, { 'content-type': type, 'cache-control': 'no-store' }).end(body);
  }).listen(0, '127.0.0.1');
  await once(listener.unref(), 'listening');
  return Object.assign(proxy, { url: `http://127.0.0.1:${listener.address().port}` });
}

test('the web app starts and scans with no server, and takes a new release at its next start', async ({
  openPhone,
  server,
}) => {
  const proxy = await startProxy(server);
  const { page, context, showToCamera } = await openPhone({
    at: proxy,
    serviceWorkers: 'allow',
    camera: SAMPLES.honey,
  });
  const sheet = page.getByRole('heading', { name: 'Miel de châtaignier' });
  await start(page);
  await expect(sheet).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller, undefined, { timeout: 60_000 });

  const { data, errors } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data);
  expect(manifest).toMatchObject({ name: await page.title(), display: 'standalone' });
  for (const { src } of manifest.icons) expect((await fetch(`${server.url}/app/${src}`)).status).toBe(200);

  for (const state of ['unreachable', 'failing']) {
    proxy.state = state;
    await page.goto('/app/');
    await expect(sheet).toBeVisible();
    await page.reload();
    await expect(sheet).toBeVisible();
  }
  expect(
    await page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'error').length),
  ).toBe(0);
  await showToCamera();
  await button(page, 'Back').click();
  await tab(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expect(shown(page, 'Opzioni').first()).toBeVisible();

  Object.assign(proxy, { state: 'up', release: '2' });
  await page.goto('/app/');
  await expect(page.locator('body')).toHaveAttribute('data-release', '2');
  const savedPages = () =>
    page.evaluate(async () => {
      const cache = await caches.open((await caches.keys())[0]);
      const pages = await cache.matchAll('/app/index.html', { ignoreSearch: true });
      return Promise.all(pages.map(async (saved) => /data-release="(\d)"/.exec(await saved.text())[1]));
    });
  await expect.poll(savedPages).toEqual(['2']);
  proxy.state = 'unreachable';
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', '2');
});
