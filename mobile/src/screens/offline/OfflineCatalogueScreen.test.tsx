import { setTimeout as sleep } from 'node:timers/promises';

import { partOf } from '@scanner/domain';
import { screen } from '@testing-library/react-native';

import { backend } from '../../../test/backend';
import { aProduct, barcodeNumber } from '../../../test/backend/builders';
import { launchApp, settle } from '../../../test/launchApp';
import { phone } from '../../../test/phone';
import { fill, launchAt, pass, press, typeCode } from '../../../test/touch';
import { fileStore } from '../../services/files/fileStore';
import { INDEX_PATH } from '../../services/offline/files';
import { ExpectedError } from '../../utils/errors';

const DAY_AND_MORE = 25 * 60 * 60 * 1000;
const BARCODES = Array.from({ length: 10 }, (_, at) => barcodeNumber(at + 1));
const [HONEY, TEA] = BARCODES;

const partsAsked = () =>
  backend.requestsTo('getOfflinePart').map(({ params, query }) => [Number(params.part), 'since' in query]);
const forgetRequests = () => backend.requests.splice(0);

function joinNetwork(type) {
  phone.networkType = type;
  phone.setOnline(true);
}

async function download() {
  await launchAt('offline');
  await press('Download');
  forgetRequests();
}

async function scanOffline(barcode) {
  await settle(backend.goOffline);
  await launchAt('');
  await typeCode(barcode);
}

async function searchOffline(query) {
  await settle(backend.goOffline);
  await launchAt('search');
  await fill('Search for a product', query);
  await settle(() => sleep(200));
}

beforeEach(() => {
  phone.networkType = 'wifi';
  backend.store.products.clear();
  backend.addProducts(
    ...BARCODES.map((barcode) => aProduct(barcode)),
    aProduct(HONEY, { name: 'Miel de châtaignier' }),
  );
});

test('nothing is fetched until the shopper has seen the size; then an unseen product opens offline, dated', async () => {
  await launchAt('settings');
  await press(/^Offline catalogue/);
  expect(screen.getByText('0.1 MB to download')).toBeVisible();
  expect(partsAsked()).toEqual([]);
  await press('Download');
  expect(screen.getByText(/^Ready/)).toBeVisible();

  await scanOffline(HONEY);
  expect(screen.getByText('Miel de châtaignier')).toBeVisible();
  expect(screen.getByText(/^From the offline catalogue of /)).toBeVisible();
  await launchAt('history');
  expect(screen.getByText('Miel de châtaignier')).toBeVisible();
});

test.each(['miels', 'chataign', 'meil chataignier'])('%j is found in it with no network', async (query) => {
  await download();
  await searchOffline(query);
  expect(screen.getByText('Miel de châtaignier')).toBeVisible();
});

test('a search finds the names of the latest update, from its saved index', async () => {
  await download();
  backend.addProducts(aProduct(HONEY, { name: 'Miel de sapin' }));
  await press('Update now');
  const readText = jest.spyOn(fileStore, 'readText');
  await searchOffline('sapin');
  expect(screen.getByText('Miel de sapin')).toBeVisible();
  expect(readText.mock.calls.filter(([path]) => path.endsWith('.words'))).toEqual([]);
  readText.mockRestore();
});

test.each([
  ['cut short', (text) => text.slice(0, text.indexOf('chataignier'))],
  ['damaged', (text) => text.replace('chataignier [', 'chataignier \ufffd')],
])('an index that was %s still finds everything, and is saved again', async (_, damage) => {
  await download();
  const whole = await fileStore.readText(INDEX_PATH);
  await fileStore.write(INDEX_PATH, damage(whole));
  await searchOffline('chataignier');
  expect(screen.getByText('Miel de châtaignier')).toBeVisible();
  expect(await fileStore.readText(INDEX_PATH)).toBe(whole);
});

test('a phone with no room for the index still gets the catalogue, and searches it', async () => {
  const { write } = fileStore;
  const full = jest
    .spyOn(fileStore, 'write')
    .mockImplementation((path, text) =>
      path === INDEX_PATH ? Promise.reject(new ExpectedError('Full')) : write(path, text),
    );
  await download();
  expect(screen.getByText(/^Ready/)).toBeVisible();
  await searchOffline('chataignier');
  expect(screen.getByText('Miel de châtaignier')).toBeVisible();
  full.mockRestore();
});

test('a download that is cut goes on after a restart, with the parts that it lacks', async () => {
  await launchAt('offline');
  backend.loseReply('getOfflinePart');
  await press('Download');
  expect(screen.getByText(/^The connection was lost/)).toBeVisible();
  expect(partsAsked()).toHaveLength(4);

  forgetRequests();
  await launchAt('offline');
  expect(screen.getByText(/^Ready/)).toBeVisible();
  expect(partsAsked()).toHaveLength(BARCODES.length - 3);
});

test('an update waits for Wi-Fi, and asks only for what changed', async () => {
  await download();
  backend.addProducts(aProduct(HONEY, { name: 'Miel de sapin' }));
  backend.store.products.delete(TEA);
  pass(DAY_AND_MORE);
  phone.networkType = 'cellular';
  await launchApp();
  expect(backend.requestsTo('getOfflineCatalogue')).toEqual([]);

  await settle(() => joinNetwork('wifi'));
  expect(partsAsked()).toEqual([[partOf(HONEY), true]]);
  expect(await fileStore.list('catalogue/parts')).toHaveLength(2 * (BARCODES.length - 1));
  await scanOffline(HONEY);
  expect(screen.getByText('Miel de sapin')).toBeVisible();
  await scanOffline(TEA);
  expect(screen.getByText('No connection')).toBeVisible();
});

test('an update with a damaged part leaves the good copy whole', async () => {
  await download();
  backend.addProducts(aProduct(HONEY, { name: 'Miel de sapin' }), aProduct(TEA, { name: 'Thé' }));
  backend.override('getOfflinePart', (request, usual) => {
    const reply = usual(request);
    return { ...reply, text: reply.text.replace('Thé', 'Th') };
  });
  await press('Update now');
  expect(screen.getByText(/^The download failed/)).toBeVisible();
  await scanOffline(HONEY);
  expect(screen.getByText('Miel de châtaignier')).toBeVisible();
});

test('a file that was damaged on the phone is fetched again', async () => {
  await download();
  for (const name of await fileStore.list('catalogue/parts')) {
    const path = `catalogue/parts/${name}`;
    const text = await fileStore.readText(path);
    if (text.includes('Miel')) await fileStore.write(path, text.slice(0, 50));
  }
  await scanOffline(HONEY);
  expect(screen.getByText('No connection')).toBeVisible();
  await settle(backend.goOnline);
  expect(partsAsked().at(-1)).toEqual([partOf(HONEY), false]);
});

test('a full phone is told so', async () => {
  await launchAt('offline');
  const write = jest.spyOn(fileStore, 'write').mockRejectedValue(new ExpectedError('Full'));
  await press('Download');
  write.mockRestore();
  expect(screen.getByText(/^There is not enough room/)).toBeVisible();
});

test('once removed, an unseen product says "No connection" and offers it again', async () => {
  await download();
  await press('Remove from this phone');
  await press('Remove');
  expect(await fileStore.list('catalogue')).toEqual([]);
  await scanOffline(HONEY);
  expect(screen.getByText('No connection')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Offline catalogue/ })).toBeVisible();
});
