import { Directory, File, Paths } from 'expo-file-system';

import { A, aProduct, aRecall, B, backend, barcodeNumber, C } from '../../../test/backend';
import { pass, startServices } from '../../../test/startServices';
import { NetworkError } from '../api/errors';
import { photoFiles } from '../storage/photoFiles';
import { MAX_UNLISTED_SHEETS } from './sheetCache';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNKNOWN = barcodeNumber(999_999);
const photoOf = (barcode) => backend.store.products.get(barcode).photoUrl;
const keptPhotos = () => new Directory(Paths.document, 'photos/listed').list().map((file) => file.name);

async function startHavingSeen(...barcodes) {
  const { shopper } = await startServices();
  for (const barcode of barcodes) await shopper.sheets.fetch(barcode);
  await pass();
  return shopper;
}

afterEach(() => jest.restoreAllMocks());

describe('saved sheets', () => {
  test('seen once, then a refresh times out: it opens offline 40 days later, with its age', async () => {
    const before = await startHavingSeen(A);
    const seenAt = Date.now();
    backend.neverAnswers = true;
    const refresh = before.sheets.fetch(A).catch((error) => error);
    await pass(8000);
    expect(await refresh).toBeInstanceOf(NetworkError);

    backend.goOffline();
    jest.setSystemTime(seenAt + 40 * DAY_MS);
    const { shopper } = await startServices();
    expect(await shopper.sheets.read(A)).toMatchObject({
      savedAt: seenAt,
      product: { name: 'Miel de lavande' },
    });
    expect(await shopper.sheets.read(B)).toBeNull();
  });

  test('a new sheet costs one request, also when it is scanned', async () => {
    const { shopper } = await startServices();
    backend.requests = [];
    const slow = backend.hold('getSheet');
    await shopper.history.record(A);
    const opened = shopper.queryClient.fetchQuery(shopper.sheets.refreshQuery(A));
    await pass();
    slow.release();
    await opened;
    await pass();
    expect(backend.requests.map(({ name }) => name).sort()).toEqual(['addScan', 'getSheet']);
  });

  test('a scan made offline has its row filled in later', async () => {
    backend.goOffline();
    await (await startServices()).shopper.history.record(C);
    backend.goOnline();
    const { shopper } = await startServices();
    expect((await shopper.sheets.summaries.load()).get(C).product.name).toBe('Shampoing doux');
  });

  test('a reply that left before a rating does not bring the old score back', async () => {
    backend.addProducts(aProduct(B, { scoreAvg: 4, voteCount: 3 }));
    const shopper = await startHavingSeen(B);
    const slow = backend.hold('getSheet');
    const late = shopper.sheets.fetch(B);
    await pass();
    await shopper.sheets.setScore(B, { scoreAvg: 3.3, voteCount: 4, criterionScores: {} });
    slow.release();
    expect((await late).product.voteCount).toBe(4);
    expect((await shopper.sheets.read(B)).product.scoreAvg).toBe(3.3);
    expect((await shopper.sheets.fetch(B)).product.scoreAvg).toBe(4);
  });

  test('a rating given offline brings the new score to the saved sheet, and can be taken back', async () => {
    backend.addProducts(aProduct(B, { scoreAvg: 4, voteCount: 2 }));
    const shopper = await startHavingSeen(B);
    backend.goOffline();
    await shopper.ratings.save(B, { taste: 1 });
    expect((await shopper.ratings.load()).get(B)).toEqual({ taste: 1 });
    backend.goOnline();
    await pass();
    expect((await shopper.sheets.read(B)).product).toMatchObject({ scoreAvg: 3, voteCount: 3 });

    await shopper.ratings.withdraw(B);
    await pass();
    expect((await shopper.sheets.read(B)).product).toMatchObject({ scoreAvg: null, voteCount: 2 });
  });
});

describe('listed products', () => {
  test('their sheets and photos come onto the phone unopened, and follow the catalogue', async () => {
    const { shopper } = await startServices();
    await shopper.lists.add('favourite', [{ barcode: A }]);
    await pass();
    expect(await new File(photoFiles.uriOf(photoOf(A))).text()).toContain(photoOf(A));
    expect(photoFiles.uriOf(photoOf(B))).toBe(`https://scanner.example${photoOf(B)}`);

    backend.addProducts(aProduct(A, { ingredients: 'Miel', photoUrl: `/photos/${A}/ff.jpg` }));
    const restarted = await startServices();
    expect((await restarted.shopper.sheets.read(A)).product.ingredients).toBe('Miel');
    expect(keptPhotos()).toEqual([`${A}-ff.jpg`]);
  });

  test('half a download is never shown, and is tried again', async () => {
    const { shopper } = await startServices();
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, file) => {
      file.write('half');
      throw new Error('The connection was lost.');
    });
    await shopper.lists.add('favourite', [{ barcode: A }]);
    await pass();
    expect(photoFiles.uriOf(photoOf(A))).toMatch(/^https:/);
    await shopper.sheetCache.prefetchSheets();
    expect(keptPhotos()).toEqual([`${A}-a1.jpg`]);
  });

  test('past the cap the oldest sheets go, but not a listed one, its photo, or a scan’s name', async () => {
    const shopper = await startHavingSeen(A, B, C);
    await shopper.lists.add('repurchase', [{ barcode: A }]);
    await shopper.history.record(C);
    await pass(1000);
    const barcodes = Array.from({ length: MAX_UNLISTED_SHEETS + 60 }, (_, number) => barcodeNumber(number));
    await shopper.sheets.fetchMany(barcodes.slice(0, 60));
    await pass(1000);
    await shopper.sheets.fetchMany(barcodes.slice(60));

    const { sheets } = (await startServices()).shopper;
    expect((await sheets.savedBarcodes()).sort()).toEqual([A, ...barcodes.slice(60)]);
    expect(keptPhotos()).toEqual([`${A}-a1.jpg`]);
    const summaries = await sheets.summaries.load();
    expect([summaries.has(B), summaries.get(C).product.name]).toEqual([false, 'Shampoing doux']);
  });
});

describe('recalls', () => {
  const isRecalled = async ({ activeRecalls }, barcode) =>
    activeRecalls.load().then(() => activeRecalls.index.getState().isRecalled(barcode));

  test('the phone warns with no signal about a code it has never seen, until the server’s last day in Paris has passed', async () => {
    backend.addRecall(aRecall(UNKNOWN, { endDate: '2027-01-10' }));
    await startServices();
    backend.goOffline();
    const { shopper } = await startServices();
    jest.setSystemTime(new Date('2027-01-10T22:59:00Z'));
    expect([await isRecalled(shopper, UNKNOWN), await isRecalled(shopper, A)]).toEqual([true, false]);
    jest.setSystemTime(new Date('2027-01-10T23:00:00Z'));
    expect(await isRecalled(shopper, UNKNOWN)).toBe(true);
    backend.goOnline();
    await pass();
    expect(await isRecalled(shopper, UNKNOWN)).toBe(false);
  });

  test('an unknown product has its recall, which also corrects the phone’s list', async () => {
    const { shopper } = await startServices();
    backend.addRecall(aRecall(UNKNOWN));
    expect(await shopper.sheets.fetch(UNKNOWN)).toMatchObject({ product: null, recalls: [{ active: true }] });
    await pass();
    expect(await isRecalled(shopper, UNKNOWN)).toBe(true);
  });

  test('a new recall reaches a saved sheet that is not reopened, even if the first try breaks off', async () => {
    await startHavingSeen(A, B);
    backend.addRecall(aRecall(A));
    backend.loseReply('lookUpSheets');
    await startServices();
    await startServices();
    expect(backend.requestsTo('lookUpSheets').map(({ body }) => body.barcodes)).toEqual([[A], [A]]);

    backend.goOffline();
    expect((await (await startServices()).shopper.sheets.read(A)).recalls).toMatchObject([aRecall(A)]);
  });

  test('so does the end of a recall, even if the first try breaks off', async () => {
    backend.addRecall(aRecall(A));
    await startHavingSeen(A);
    backend.addRecall(aRecall(A, { endDate: '2027-01-01' }));
    backend.loseReply('lookUpSheets');
    await startServices();
    const { shopper } = await startServices();
    expect((await shopper.sheets.read(A)).recalls).toMatchObject([{ endDate: '2027-01-01' }]);
    expect(await isRecalled(shopper, A)).toBe(false);
  });
});
