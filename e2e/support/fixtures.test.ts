import { once } from 'node:events';
import { createServer } from 'node:http';

import { SOCKET_PATH } from '@scanner/domain';

import { expect, test } from './test';

const PLAIN_PAGE = { path: '/barcodes' };

test('the guard stops and reports what no journey may do', async ({ openPhone }) => {
  let reached = 0;
  const stranger = createServer((_, reply) => reply.end(String(reached++))).listen(0, '127.0.0.1');
  await once(stranger, 'listening');
  const address = `http://127.0.0.1:${stranger.address().port}`;

  const { page, takeFaults, allowPages, openedPages } = await openPhone(PLAIN_PAGE);
  allowPages(`${address}/store`);
  const thrown = page.waitForEvent('pageerror');
  await page.evaluate(async (address) => {
    document.cookie = 'visitor=1';
    await fetch(`${address}/store/pixel`).catch(() => undefined);
    setTimeout(() => JSON.parse('{'));
  }, address);
  await thrown;
  await page.goto(`${address}/store`);
  stranger.close();

  expect(await takeFaults()).toEqual([
    `request to ${address}/store/pixel`,
    expect.stringMatching(/^page error/),
    'cookie visitor',
  ]);
  expect(openedPages).toEqual([`${address}/store`]);
  expect(reached).toBe(0);
});

test('a running camera sees what is held up, and a denied one refuses', async ({ openPhone }) => {
  const start = async () => {
    const video = Object.assign(document.createElement('video'), { id: 'camera', muted: true });
    video.srcObject = await navigator.mediaDevices.getUserMedia({ video: true });
    await document.body.appendChild(video).play();
  };
  const brightest = () => {
    const canvas = new OffscreenCanvas(64, 64).getContext('2d');
    canvas.drawImage(document.getElementById('camera'), 0, 0, 64, 64);
    return Math.max(...canvas.getImageData(0, 0, 64, 64).data.filter((_, index) => index % 4 === 0));
  };
  const { page, showToCamera } = await openPhone({ ...PLAIN_PAGE, camera: '9521234000013' });
  await page.evaluate(start);
  await expect.poll(() => page.evaluate(brightest)).toBeGreaterThan(240);
  await showToCamera();
  await expect.poll(() => page.evaluate(brightest)).toBeLessThan(160);

  const denied = await openPhone({ ...PLAIN_PAGE, camera: 'denied' });
  await expect(denied.page.evaluate(start)).rejects.toThrow('NotAllowedError');
});

test('airplane mode cuts requests and sockets, but not the app itself', async ({ openPhone }) => {
  const { page, setOffline } = await openPhone(PLAIN_PAGE);
  const reaches = (path) =>
    page.evaluate(
      (path) =>
        fetch(path).then(
          ({ ok }) => ok,
          () => false,
        ),
      path,
    );
  await page.evaluate(async (path) => {
    window.socket = new WebSocket(`ws://${location.host}${path}`);
    await new Promise((opened) => (window.socket.onopen = opened));
  }, SOCKET_PATH);

  await setOffline(true);
  expect([await reaches('/health'), await reaches('/app/')]).toEqual([false, true]);
  expect(await page.evaluate(() => [navigator.onLine, window.socket.readyState])).toEqual([false, 3]);
  await setOffline(false);
  expect(await reaches('/health')).toBe(true);
});

test.describe('serve', () => {
  test.use({ command: 'serve' });

  test('takes imports while it runs, and mails codes without printing them', async ({ server }) => {
    await server.importSamples();
    const { numero_fiche } = await server.publishRecall('9521234000020');
    expect(await server.call('GET', '/products/9521234000020')).toMatchObject({
      name: "Compote d'abricot",
      recalls: [{ id: numero_fiche, active: true }],
    });

    const email = 'contact@montalbe.example';
    const code = await server.signInCode(() => server.call('POST', '/maker/login', { body: { email } }));
    expect(await server.call('POST', '/maker/verify', { body: { email, code } })).toHaveProperty('token');
    expect(server.output()).not.toContain(code);
  });
});
