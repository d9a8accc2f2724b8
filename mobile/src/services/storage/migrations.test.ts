import { A, aProduct, aRecall, B, backend } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { pass, startServices } from '../../../test/startServices';
import stored from '../../../test/storedFormat1.json';
import { MIGRATIONS } from './migrations';

const put = (key, data, v = 1) => phone.storage.set(key, JSON.stringify({ v, data }));
const released = MIGRATIONS.length;
afterEach(() => void MIGRATIONS.splice(released));

test('each value goes through the migrations that came after it, and is written in the newest version', async () => {
  backend.goOffline();
  const onRatings = (convert) => (key, data) => (key.startsWith('shopper/ratings/') ? convert(data) : data);
  MIGRATIONS.push(
    onRatings((stars) => ({ taste: stars })),
    onRatings(({ taste }) => ({ taste: taste + 1 })),
  );
  put(`shopper/ratings/${A}`, 3, released + 1);
  put(`shopper/ratings/${B}`, { taste: 1 }, released + 2);
  const { app, shopper, problems } = await startServices();
  expect(Object.fromEntries(await shopper.ratings.load())).toEqual({ [A]: { taste: 4 }, [B]: { taste: 2 } });
  await app.prefer({ theme: 'light' });
  expect(JSON.parse(phone.storage.get('device/preferences')).v).toBe(released + 3);
  expect(problems).toEqual([]);
});

test('a setting that this app does not know costs no other setting', async () => {
  put('device/preferences', { ...stored.storage['device/preferences'].data, beep: 'gong', theme: 'sepia' });
  const { app, problems } = await startServices();
  expect(app.preferences.getState()).toMatchObject({ handedness: 'left', beep: 'classic', theme: 'dark' });
  expect(problems).toEqual([]);
});

test('the saved queries are checked like any other value', async () => {
  const client = structuredClone(stored.storage['shopper/queries'].data);
  const [latest] = client.clientState.queries;
  latest.state.data.unshift({ barcode: 7 });
  client.clientState.queries.push({
    queryKey: ['recall', 'x'],
    queryHash: '["recall","x"]',
    state: { ...latest.state, data: 'damaged' },
  });
  put('shopper/queries', client);
  const { shopper } = await startServices();
  expect(shopper.queryClient.getQueryData(['latest'])).toMatchObject([{ barcode: A }]);
  expect(shopper.queryClient.getQueryData(['recall', 'x'])).toBeUndefined();
});

test('an alert with values from a newer server is kept and notified, beside an item that cannot be read', async () => {
  const { shopper } = await startServices({ preferences: { notificationsOn: true } });
  await shopper.push.register();
  backend.override('getAlerts', (request, usual) => {
    const reply = usual(request);
    const items = reply.items.map((alert) => ({
      ...alert,
      product: aProduct(alert.barcode, { kind: 'petFood', nutriScore: 'F' }),
    }));
    return Response.json({ ...reply, items: [{ id: 7 }, ...items] });
  });
  await shopper.history.record(A);
  await pass();
  backend.addRecall(aRecall(A));
  await pass();
  expect([...(await shopper.alerts.load()).values()]).toMatchObject([
    { barcode: A, product: { nutriScore: null } },
  ]);
  expect(phone.notifications).toHaveLength(1);
});
