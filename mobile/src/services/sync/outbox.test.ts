import { HttpResponse } from 'msw';

import { A, B, backend, barcodeNumber } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { pass, startServices, waitingKinds } from '../../../test/startServices';

const add = (shopper, barcode) => shopper.lists.add('repurchase', [{ barcode }]);

test('a change is stored before it is shown, and is sent in order however old it gets', async () => {
  await startServices();
  backend.goOffline();
  const { shopper } = await startServices();
  const stored = () => [...phone.storage.keys()].filter((key) => key.startsWith('shopper/outbox/')).length;
  const seen = [];
  shopper.outbox.waiting.subscribe((entries) => seen.push([entries.length, stored()]));
  const barcodes = Array.from({ length: 12 }, (_, number) => barcodeNumber(number));
  for (const barcode of barcodes) await add(shopper, barcode);
  expect(seen).toEqual(barcodes.map((_, index) => [index + 1, index + 1]));

  jest.setSystemTime(new Date('2028-06-01'));
  backend.goOnline();
  await startServices();
  expect([...new Set(backend.requestsTo('putListItem').map(({ params }) => params.barcode))]).toEqual(
    barcodes,
  );
  expect(stored()).toBe(0);
});

test('failures are retried ever more slowly, and at once when the network returns', async () => {
  const { shopper } = await startServices();
  const times = [];
  backend.override('putListItem', () => (times.push(Date.now()), HttpResponse.error()));
  await add(shopper, A);
  await pass(130_000);
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect(gaps.length).toBeGreaterThan(6);
  gaps.forEach((gap, index) => {
    const longest = Math.min(1000 * 2 ** index, 60_000);
    expect(gap).toBeGreaterThanOrEqual(longest / 2);
    expect(gap).toBeLessThanOrEqual(longest);
  });

  backend.overrides.clear();
  backend.goOffline();
  backend.goOnline();
  await pass();
  expect(waitingKinds(shopper)).toEqual([]);
});

test('a change refused for good is reported, undone, kept for the shopper to see, and blocks nothing', async () => {
  const { shopper, problems } = await startServices();
  backend.refuse('putListItem', 409, 'list_full', { times: 1 });
  await shopper.lists.add('repurchase', [{ barcode: A }, { barcode: B }]);
  await pass();

  const refusal = { error: 'list_full', change: { kind: 'list.add', barcode: A } };
  expect(problems).toMatchObject([{ kind: 'refused', ...refusal }]);
  expect([...shopper.lists.current().keys()]).toEqual([`repurchase/${B}`]);
  expect([...backend.user.items.keys()]).toEqual([`repurchase/${B}`]);
  const restarted = await startServices();
  expect([...(await restarted.shopper.outbox.refused.load()).values()]).toMatchObject([refusal]);
});

test.each([
  ['a 503', () => HttpResponse.json({ error: 'unavailable', message: '' }, { status: 503 })],
  ['a proxy’s 404 page', () => HttpResponse.html('<h1>Not found</h1>', { status: 404 })],
  ['a shop Wi-Fi’s sign-in page', () => HttpResponse.html('<h1>Welcome</h1>')],
  ['a proxy’s 401', () => HttpResponse.json({ reason: 'sign in' }, { status: 401 })],
])('%s is neither a success nor a refusal', async (_, response) => {
  const { shopper, problems } = await startServices();
  backend.override('putListItem', response);
  await add(shopper, A);
  await pass(5000);
  expect(waitingKinds(shopper)).toEqual(['list.add']);
  expect(problems).toEqual([]);
  expect(backend.store.users.size).toBe(1);
});

test('a slow photo and a rate-limited rating hold up no tick', async () => {
  const { shopper } = await startServices();
  backend.hold('submitProduct');
  backend.refuse('putRating', 429, 'limit_reached', { times: 1, retryAfter: 20 });
  await shopper.submissions.submitProduct(barcodeNumber(1), { name: 'Thé', maker: '' }, null);
  await shopper.ratings.save(A, { taste: 4 });
  await add(shopper, A);
  await pass(19_500);
  expect(waitingKinds(shopper)).toEqual(['product.submit', 'rating.put']);
  expect(shopper.outbox.limitedLanes.getState()).toEqual(['ratings']);
  expect(backend.requestsTo('putRating')).toHaveLength(1);

  await pass(500);
  expect(backend.user.ratings.get(A)).toEqual({ taste: 4 });
  expect(shopper.outbox.limitedLanes.getState()).toEqual([]);
});
