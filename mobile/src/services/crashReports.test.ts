import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import { startCrashReports } from './crashReports';

let mockIsLoaded = false;
jest.mock('@sentry/react-native', () => {
  mockIsLoaded = true;
  return jest.requireActual('@sentry/react-native');
});

jest.mock('expo-constants', () => ({ expoConfig: { slug: 'product-scanner', version: '2.0.0' } }));

const [BARCODE, TOKEN, USER] = ['9521234000013', 'secret-token', '7f6c1f0e-shopper'];

test('without a DSN the SDK is not even loaded', async () => {
  await startCrashReports(undefined);
  await startCrashReports('');
  expect(mockIsLoaded).toBe(false);
});

test('what the real SDK sends says where the error was, and holds no identifier, barcode or token', async () => {
  // The SDK starts an interval that nothing ever clears.
  jest.spyOn(globalThis, 'setInterval').mockReturnValue(0);
  const sent = [];
  const server = setupServer(
    http.all('*', async ({ request }) => {
      sent.push({ url: request.url, headers: [...request.headers], body: await request.text() });
      return HttpResponse.json({});
    }),
  );
  server.listen();
  await startCrashReports('https://key@sentry.example/1');
  const Sentry = await import('@sentry/react-native');

  Sentry.setUser({ id: USER });
  Sentry.setTag('barcode', BARCODE);
  Sentry.setExtra('token', TOKEN);
  Sentry.addBreadcrumb({ message: `GET /products/${BARCODE}` });
  const error = new TypeError(`No sheet for ${BARCODE}`, { cause: new Error(TOKEN) });
  error.stack = [
    `TypeError: ${error.message}`,
    `    at openSheet (address at /data/${USER}/index.android.bundle:1:4242)`,
    `    at onPress (https://scanner.example/s/${TOKEN}?code=${BARCODE}:7:9)`,
  ].join('\n');
  Sentry.captureException(error);
  await Sentry.flush();
  await Sentry.close();
  server.close();

  const reports = sent.filter(({ url }) => url.startsWith('https://sentry.example/'));
  expect(reports).toHaveLength(1);
  for (const secret of [BARCODE, TOKEN, USER]) expect(JSON.stringify(reports)).not.toContain(secret);
  const [, item, event, ...more] = reports[0].body.split('\n').map((line) => JSON.parse(line));
  expect([item.type, more]).toEqual(['event', []]);
  expect(Object.keys(event).sort()).toEqual([
    'event_id',
    'exception',
    'level',
    'platform',
    'release',
    'sdk',
    'timestamp',
  ]);
  expect(event.release).toBe('product-scanner@2.0.0');
  expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
  expect(event.exception.values[0]).toMatchObject({
    type: 'TypeError',
    stacktrace: { frames: [{ function: 'onPress' }, { function: 'openSheet', lineno: 1 }] },
  });
});
