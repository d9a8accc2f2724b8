import { api, LANGUAGES, printedBarcode } from '@scanner/domain';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';

import { enrol, numberedBarcode, signIn, times, useAllButOne } from '../../test/fixtures';
import { A, B, C, testServer } from '../../test/server';
import { products } from '../products/tables';
import { linkChangeMail } from './mails';
import { LINK_CHANGES } from './routes';
import { makers, representatives } from './tables';

const server = testServer();
const [OFFICE, SHOP, GONE] = ['office', 'shop', 'gone'].map((name) => `${name}@miel.example`);
let makerId, maker;

beforeEach(async () => {
  makerId = await enrol(server, 'Rucher', OFFICE, SHOP, GONE);
  await server.addProduct(A, { name: 'Miel de châtaignier' }, { makerId });
  maker = await signIn(server, OFFICE, 'en');
});

const setStore = (storeUrl) => maker.call(api.putMakerStore, { body: { storeUrl } });
const setPage = (barcode, pageUrl) =>
  maker.call(api.putProductPage, { params: { barcode }, body: { pageUrl } });
const search = async (query) => (await maker.call(api.getMakerProducts, { query })).body;
const linkOnSheet = async (barcode) =>
  (await server.call(api.getSheet, { params: { barcode } })).body.storeUrl;

test("the sheet leads to the product's page, else the store, else nowhere", async () => {
  expect((await setStore(' www.miel.example/boutique ')).body.storeUrl).toBe(
    'https://www.miel.example/boutique',
  );
  expect((await setPage(A, 'miel.example/chataignier')).body).toMatchObject({
    barcode: A,
    pageUrl: 'https://miel.example/chataignier',
  });
  expect(await linkOnSheet(A)).toBe('https://miel.example/chataignier');
  await setPage(A, null);
  expect(await linkOnSheet(A)).toBe('https://www.miel.example/boutique');
  await setStore('  ');
  expect(await linkOnSheet(A)).toBeNull();
  expect(await server.db.select().from(makers)).toMatchObject([{ storeUrlSetByMaker: true }]);
});

test('a cleared page outranks the one in a file', async () => {
  await server.addProduct(B, { pageUrl: 'https://miel.example/ancien' }, { makerId });
  expect((await setPage(B, '')).body.pageUrl).toBeNull();
  expect(await linkOnSheet(B)).toBeNull();
});

test.each([
  ['ma boutique', 'not a web address'],
  ['javascript:alert(1)', 'only https'],
  ['https://miel.example@autre.example', 'user name'],
])('%s is refused with the reason, and the old links stay', async (typed, reason) => {
  await setStore('miel.example');
  await setPage(A, 'miel.example/a');
  const httpError = {
    status: 400,
    body: { error: 'store_url_invalid', message: expect.stringContaining(reason) },
  };
  expect(await setStore(typed)).toMatchObject(httpError);
  expect(await setPage(A, typed)).toMatchObject(httpError);
  expect((await search()).items).toMatchObject([
    { pageUrl: 'https://miel.example/a', makerStoreUrl: 'https://miel.example/' },
  ]);
});

test('each live representative is told of a real change, in their language', async () => {
  await signIn(server, SHOP, 'it');
  await server.db
    .update(representatives)
    .set({ revokedAt: server.now })
    .where(eq(representatives.email, GONE));
  await setStore('miel.example');
  await setStore('https://miel.example/');
  expect(server.mails.toSorted((a, b) => a.to.localeCompare(b.to))).toMatchObject([
    { to: OFFICE, text: expect.stringContaining('Before: no link\nNow: https://miel.example/') },
    { to: SHOP, text: expect.stringContaining(`${OFFICE} ha modificato`) },
  ]);
  await setPage(A, 'miel.example/a');
  expect(server.mails).toHaveLength(4);
  expect(server.mails[3].text).toContain('Miel de châtaignier (9521234000013)');
});

test.each(LANGUAGES)('the mail in %s says who changed what, from what to what', (language) => {
  for (const subject of [{ makerName: 'WHAT' }, { makerName: 'Rucher', product: 'WHAT' }]) {
    const { text } = linkChangeMail({ email: SHOP, language }, 'WHO', {
      ...subject,
      before: 'OLD',
      after: 'NEW',
    });
    expect(text).toMatch(/WHO.*WHAT.*OLD.*NEW/s);
  }
});

test('past the hourly limit, a link stays as it is', async () => {
  await useAllButOne(server, LINK_CHANGES, makerId);
  await setStore('miel.example');
  expect((await setPage(A, 'miel.example/a')).status).toBe(429);
  expect(await linkOnSheet(A)).toBe('https://miel.example/');
});

test("one maker can neither read nor change another's products", async () => {
  await server.addProduct(
    B,
    { name: 'Savon' },
    { makerId: await enrol(server, 'Savonnerie', 'contact@savon.example') },
  );
  await setStore('miel.example');
  expect(await setPage(B, 'miel.example')).toEqual({
    ...(await setPage(C, 'miel.example')),
    headers: expect.anything(),
  });
  expect((await setPage(B, 'miel.example')).status).toBe(404);
  expect(await linkOnSheet(B)).toBeNull();
  expect((await search()).items).toMatchObject([{ barcode: A }]);
  expect((await search({ search: printedBarcode(B) })).items).toEqual([]);
  expect((await maker.call(api.getMaker)).body.productCount).toBe(1);
});

test.each([
  ['CHATAIGNIER', [A]],
  ['châtaignier miel', [A]],
  ['oeufs', [B]],
  ['100 %', [B]],
  ['_', []],
  ['952 1234 00001 3', [A]],
  ['', [A, B]],
])('searching for "%s"', async (text, barcodes) => {
  await server.db
    .insert(products)
    .values({ barcode: B, openFacts: { name: 'Œufs 100 % plein air' }, makerId });
  expect((await search({ search: text })).items.map((product) => product.barcode)).toEqual(barcodes);
});

test('pages hold every product once, by name, accents and equal names included', async () => {
  const names = ['abricot', 'Éclair', 'Fève', `Z${'€'.repeat(3000)}`];
  await server.db.insert(products).values(
    times(160, (index) => ({
      barcode: numberedBarcode(index),
      suppliedFacts: { name: names[index % 4] },
      makerId,
    })),
  );
  const all = [];
  let cursor;
  do {
    const page = await search({ cursor });
    all.push(...page.items);
    cursor = page.next;
  } while (cursor);
  expect(new Set(all.map((product) => product.barcode)).size).toBe(161);
  expect(all).toHaveLength(161);
  expect([...new Set(all.map((product) => product.name))]).toEqual(
    names.toSpliced(3, 0, 'Miel de châtaignier'),
  );
});

test('the first key wins, a replay succeeds, and a key after a reset has the next version', async () => {
  const keys = times(2, (fill) => ({
    publicKey: Buffer.alloc(32, fill).toString('base64'),
    wrappedPrivateKey: Buffer.alloc(72, fill).toString('base64'),
  }));
  const publish = (body) => maker.call(api.createMakerKey, { body });
  const replies = await Promise.all(keys.map(publish));
  const winner = replies.findIndex(({ status }) => status === 200);
  expect(replies[1 - winner]).toMatchObject({ status: 409, body: { error: 'key_exists' } });
  expect((await publish(keys[winner])).body).toEqual({ ...keys[winner], version: 1 });
  expect((await maker.call(api.getMaker)).body.key).toEqual({ ...keys[winner], version: 1 });

  await server.db.update(makers).set({ publicKey: null, wrappedPrivateKey: null });
  expect((await publish(keys[1 - winner])).body.version).toBe(2);
});
