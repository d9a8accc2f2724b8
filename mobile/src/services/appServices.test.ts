import { A, backend } from '../../test/backend';
import { phone } from '../../test/phone';
import { pass, startServices } from '../../test/startServices';
import { i18n } from '../i18n';

const ONE_REFRESH = ['getAlerts', 'getLists', 'getMe', 'getRatings', 'getRecallChanges', 'getThreads'];

async function requestsDuring(action) {
  backend.requests = [];
  action();
  await pass();
  return backend.requests.map(({ name }) => name).sort();
}

test('coming back to the app refreshes each thing once; the background has no socket', async () => {
  await startServices();
  expect(await requestsDuring(() => phone.setAppState('background'))).toEqual([]);
  expect(backend.sockets.size).toBe(0);
  expect(await requestsDuring(() => phone.setAppState('active'))).toEqual(ONE_REFRESH);
  expect(backend.sockets.size).toBe(1);
});

test('a system prompt over the app refreshes nothing, but the camera’s permission is read again', async () => {
  const { app } = await startServices();
  const prompt = () => {
    phone.setAppState('inactive');
    phone.permissions.camera = 'blocked';
    phone.setAppState('active');
  };
  expect(await requestsDuring(prompt)).toEqual([]);
  expect(app.camera.access.getState()).toBe('blocked');
});

test('a refresh that failed is made good when the server returns, with no sign from the system', async () => {
  await startServices();
  backend.isOffline = true;
  await startServices();
  backend.isOffline = false;
  backend.requests = [];
  await pass(1000);
  expect([...new Set(backend.requests.map(({ name }) => name))].sort()).toEqual(ONE_REFRESH);
});

test('a line that has died silently is noticed and replaced', async () => {
  await startServices();
  const [first] = backend.sockets;
  await pass(60_000);
  expect([...backend.sockets]).toEqual([first]);

  backend.neverAnswers = true;
  await pass(34_000);
  backend.neverAnswers = false;
  await pass(20_000);
  expect(backend.sockets.has(first)).toBe(false);
  expect([...backend.sockets]).toMatchObject([{ token: backend.user.token }]);
});

test('a process that the background check started syncs once it is given a screen', async () => {
  phone.appState = 'background';
  const { app } = await startServices({ hasScreen: false });
  phone.setAppState('active');
  const close = app.run();
  await pass();
  expect(backend.sockets.size).toBe(1);
  close();
});

test('a screen that Android closed and opened again on the same process still syncs', async () => {
  const { app, shopper } = await startServices({ hasScreen: false });
  app.run()();
  await pass();
  expect(backend.sockets.size).toBe(0);

  const close = app.run();
  await shopper.history.record(A);
  await pass();
  expect(backend.user.scanCount).toBe(1);
  close();
});

test('settings apply at once and outlive a restart; only those that the server knows are sent', async () => {
  const { app } = await startServices();
  expect(await requestsDuring(() => app.prefer({ theme: 'light' }))).toEqual([]);
  await app.prefer({ language: 'it' });
  expect(i18n.language).toBe('it');
  await pass();
  expect(backend.user.settings.language).toBe('it');
  expect((await startServices()).app.preferences.getState()).toMatchObject({
    theme: 'light',
    language: 'it',
  });
});
