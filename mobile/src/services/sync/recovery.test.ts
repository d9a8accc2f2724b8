import { A, B, backend, C, HttpError } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { listsOf, pass, startServices, waitingKinds } from '../../../test/startServices';
import { unexpectedErrors } from '../../utils/errors';

const barcodesOf = (rows) => [...rows.values()].map((row) => row.barcode).sort();
const scanOf = ({ history }, barcode) =>
  [...history.current().values()].find((one) => one.barcode === barcode);

function failFor(barcode, ...endpoints) {
  for (const name of endpoints)
    backend.override(name, (request, usual) => {
      if ((request.params ?? request.body).barcode === barcode) throw new HttpError(500, 'internal');
      return usual(request);
    });
}

test('after a restore, the phone sends what the server lost, deletions included, and nothing else', async () => {
  const { shopper, app } = await startServices();
  for (const barcode of [A, B]) await shopper.history.record(barcode);
  await shopper.lists.add('favourite', [{ barcode: A }, { barcode: B }]);
  await shopper.ratings.save(A, { taste: 1 });
  await pass();
  const dump = backend.dump();

  await shopper.history.record(C);
  await shopper.history.load();
  await shopper.history.forget(scanOf(shopper, A));
  await shopper.lists.add('favourite', [{ barcode: C }]);
  await shopper.lists.remove([shopper.lists.current().get(`favourite/${A}`)]);
  await shopper.ratings.withdraw(A);
  await shopper.ratings.save(C, { taste: 5 });
  await app.prefer({ logo: 3 });
  await pass();
  backend.goOffline();
  backend.restore(dump);
  const restarted = await startServices();
  backend.requests = [];
  backend.goOnline();
  await pass();

  const { scans, items, ratings, settings, scanCount } = backend.user;
  expect([barcodesOf(scans), barcodesOf(items), [...ratings.keys()]]).toEqual([[B, C], [B, C], [C]]);
  expect([settings.logo, scanCount]).toEqual([3, 3]);
  expect(listsOf(restarted.shopper.lists.current())).toEqual(listsOf(items));
  expect(backend.requests.filter(({ params }) => params.barcode === B)).toEqual([]);
});

test('the background check alone gets lost scans watched again', async () => {
  const { shopper } = await startServices();
  const dump = backend.dump();
  await shopper.history.record(A);
  await shopper.lists.add('repurchase', [{ barcode: B }]);
  await pass();
  const background = await startServices({ hasScreen: false });
  backend.restore(dump);
  await background.shopper.checkRecalls();
  expect([barcodesOf(backend.user.scans), barcodesOf(backend.user.items)]).toEqual([[A], [B]]);
});

test('an edit after a reinstall is not dropped because the clock was once years ahead', async () => {
  const now = Date.now();
  jest.setSystemTime(new Date('2099-01-01'));
  await (await startServices()).shopper.ratings.save(A, { taste: 1 });
  await pass();

  jest.setSystemTime(now);
  phone.storage.clear();
  await (await startServices()).shopper.ratings.save(A, { taste: 5 });
  await pass();
  expect(backend.user.ratings.get(A)).toEqual({ taste: 5 });
});

test('a change that always gets a 500 holds up no other, and is sent once the server is mended', async () => {
  const { shopper, problems } = await startServices();
  failFor(A, 'addScan', 'putListItem');
  for (const barcode of [A, B]) {
    await shopper.history.record(barcode);
    await shopper.lists.add('repurchase', [{ barcode }]);
  }
  await pass(4000);
  expect([barcodesOf(backend.user.scans), barcodesOf(backend.user.items)]).toEqual([[B], [B]]);
  await pass(60_000);
  await shopper.history.record(C);
  await pass();
  expect(barcodesOf(backend.user.scans)).toEqual([B, C]);

  backend.overrides.clear();
  await pass(60_000);
  expect([barcodesOf(backend.user.scans), barcodesOf(backend.user.items)]).toEqual([
    [A, B, C],
    [A, B],
  ]);
  expect(problems).toEqual([]);
});

test('deleting a scan that always fails ends its retries', async () => {
  const { shopper } = await startServices();
  failFor(A, 'addScan');
  await shopper.history.record(A);
  await shopper.history.clear();
  await pass(4000);
  expect(waitingKinds(shopper)).toEqual([]);
});

test('a bug in sending is reported once, and holds up no other change', async () => {
  const { shopper } = await startServices();
  const reported = jest.spyOn(unexpectedErrors, 'emit').mockImplementation(() => undefined);
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const bug = new TypeError('A bug');
  shopper.outbox.route('settings', { send: () => Promise.reject(bug) });
  await shopper.sendSettings();
  await shopper.lists.add('repurchase', [{ barcode: A }]);
  await pass(20_000);
  expect(reported.mock.calls).toEqual([[bug]]);
  expect(barcodesOf(backend.user.items)).toEqual([A]);
  reported.mockRestore();
});
