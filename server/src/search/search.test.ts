import { api, SEARCH_LIMITS, toBarcodeKey } from '@scanner/domain';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { operatorOf } from '../../test/catalogue';
import { POSTGRES_URL } from '../../test/database';
import { enrol, numberedBarcode, times } from '../../test/fixtures';
import { A, testServer } from '../../test/server';
import { consumeRateLimit } from '../http/rateLimit';
import { makers } from '../makers/tables';
import { products } from '../products/tables';
import { PRODUCTS_PER_BATCH, rankScannedSince, updateSearchIndex } from './indexing';
import { SEARCHES, SEARCHES_PER_COUNT } from './routes';
import { searchWords } from './tables';

const server = testServer();
const search = (q, cursor) => server.call(api.searchProducts, { query: { q, cursor } });
const namesFor = async (q) => (await search(q)).body.items.map(({ name }) => name);
const addAll = (facts, first = 0) =>
  server.db
    .insert(products)
    .values(facts.map((openFacts, index) => ({ barcode: numberedBarcode(first + index), openFacts })));

test('case, accents, œ, hyphens, plurals, word order and a slip of the thumb are all forgiven', async () => {
  await operatorOf(server).loadProducts(`code-barres;nom;marque;format
9527001000743;Crème fraîche épaisse;Valdorée;50 cl
9527001000750;Œufs de plein air;Valdorée;
9527001000767;Yaourt à la fraise;Tiravel;
9527001000774;Chou-fleur en fleurettes;Tiravel;
9527001000781;Gâteau de riz;Tiravel;
9527001000798;Pommes de terre grenaille;Tiravel;
9527001000217;Palets bretons;Kervélan;`);
  const queries = {
    9527001000743: ['creme fraiche', 'CRÈME', 'epaisse valdoree', 'valdoree 50cl', '9527001000743'],
    9527001000750: ['oeuf', 'œufs', 'ouefs'],
    9527001000767: ['yaourts', 'fraises', 'yaourts aux fraises', 'yahourt', 'yaort frai'],
    9527001000774: ['chou fleur', 'choux-fleurs', 'choufleur'],
    9527001000781: ['gateaux', 'tiravel r', 'gat riz', 'tiravle gateau'],
    9527001000798: ['pomme de terre', 'pommes-de-terre', 'terre gernai'],
    9527001000217: ['palets', 'kerv', 'palet bretoms'],
  };
  for (const [code, all] of Object.entries(queries)) {
    for (const query of all)
      expect((await search(query)).body, query).toMatchObject({
        items: [{ barcode: toBarcodeKey(code) }],
        next: null,
      });
  }
});

test('closer matches come first, then what is sold in France, most scanned and most complete', async () => {
  const ranked = [
    { name: 'Lait', countries: ['us'] },
    { name: 'Lait entier', countries: ['be', 'fr'], popularity: 20 },
    { name: 'Lait cru', countries: ['fr'], popularity: 5, ingredients: 'Lait' },
    { name: 'Lait ribot', countries: ['fr'], popularity: 5 },
    { name: 'Lait de soja', countries: ['ca'], popularity: 900 },
    { name: 'Laitue', countries: ['fr'], popularity: 900 },
  ];
  await addAll(ranked.toReversed());
  expect(await namesFor('lait')).toEqual(ranked.map(({ name }) => name));
});

test('a typo in the catalogue does not hide the product that was meant', async () => {
  await addAll([{ name: 'Chocolat', popularity: 9 }, { name: 'Chocolta' }]);
  expect(await namesFor('chocolta')).toEqual(['Chocolta', 'Chocolat']);
});

test('a typo that makes another real word is corrected, beside one that makes none', async () => {
  await addAll([{ name: 'Soupe de poireaux' }, { name: 'Coupe glacée' }]);
  expect(await namesFor('coupe poireaux')).toEqual(['Soupe de poireaux']);
  expect(await namesFor('coupe poiraux')).toEqual(['Soupe de poireaux']);
});

test("our own shoppers' scans count", async () => {
  await addAll([{ name: 'Miel de thym' }, { name: 'Miel de sapin' }]);
  await search('miel');
  const body = { id: crypto.randomUUID(), barcode: numberedBarcode(1), scannedAt: server.now, country: 'FR' };
  await (await server.newShopper()).call(api.addScan, { body });
  await rankScannedSince(server.db, new Date(0));
  expect(await namesFor('miel')).toEqual(['Miel de sapin', 'Miel de thym']);
});

test('a word that thousands share is paged in order, without repeats, up to the limit', async () => {
  const count = PRODUCTS_PER_BATCH + 100;
  await addAll(times(count, (index) => ({ name: `Laitue ${index}`, popularity: count - index })));
  await addAll([{ name: 'Riz au lait' }, { name: 'Lait cru' }, { name: 'Lait' }], count);
  expect(await updateSearchIndex(server.db)).toBe(count + 3);

  const names = [];
  for (let cursor; cursor !== null;) {
    const { body } = await search('lait', cursor);
    names.push(...body.items.map(({ name }) => name));
    cursor = body.next;
  }
  expect(names).toEqual([
    'Lait',
    'Lait cru',
    'Riz au lait',
    ...times(SEARCH_LIMITS.results - 3, (index) => `Laitue ${index}`),
  ]);
});

test('two words that thousands of products share still give the best ranked first', async () => {
  await addAll(times(2500, (index) => ({ name: `Huile d'olive ${index}`, popularity: index })));
  await updateSearchIndex(server.db);
  expect((await namesFor('olives huile')).slice(0, 2)).toEqual(["Huile d'olive 2499", "Huile d'olive 2498"]);
});

test('a common word is found in order when none of the best-ranked products has it', async () => {
  await addAll(
    times(4200, (index) => ({ name: `${index < 2100 ? 'Miel' : 'Thé'} ${index}`, popularity: index })),
  );
  await updateSearchIndex(server.db);
  for (const query of ['miel', 'mi'])
    expect((await namesFor(query)).slice(0, 2)).toEqual(['Miel 2099', 'Miel 2098']);
});

test.skipIf(!POSTGRES_URL)(
  'a server leaves the queue to an import that is indexing (needs TEST_DATABASE_URL)',
  async () => {
    await addAll([{ name: 'Miel de thym' }]);
    await server.db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('search index'))`);
      expect(await updateSearchIndex(server.db, { skipIfLocked: true })).toBe(0);
    });
    expect(await updateSearchIndex(server.db, { skipIfLocked: true })).toBe(1);
  },
);

test("a shopper's submission is not found", async () => {
  const { status } = await (
    await server.newShopper()
  ).call(api.submitProduct, { body: { barcode: A, name: 'Galettes' } });
  expect([status, await namesFor('galettes'), await namesFor(A)]).toEqual([200, [], []]);
});

test('the index follows an addition, an edit, a maker, its new name and a removal', async () => {
  const edit = (columns) => server.db.update(products).set(columns).where(eq(products.barcode, A));
  await server.addProduct(A, { name: 'Galettes' });
  expect(await namesFor('galettes')).toEqual(['Galettes']);

  await edit({
    consoleFacts: { name: 'Crêpes' },
    makerId: await enrol(server, 'Kervélan', 'a@kervelan.example'),
  });
  expect([await namesFor('galettes'), await namesFor('kervelan crepe')]).toEqual([[], ['Crêpes']]);
  await server.db.update(makers).set({ name: 'Trévou' });
  expect([await namesFor('kervelan'), await namesFor('trevou')]).toEqual([[], ['Crêpes']]);

  await server.db.delete(products);
  expect(await namesFor('crepes')).toEqual([]);
  expect(await server.db.select().from(searchWords)).toEqual([]);
});

test('the longest texts, in any script, fit the index', async () => {
  const text = (from) => times(100, (index) => String.fromCodePoint(from + index * 37)).join(' ');
  await addAll([
    { name: text(0x4e00), brand: `Thé ${text(0x6e00)}`, makerName: text(0x20000), format: text(0xac00) },
  ]);
  expect(await namesFor('the 一')).toEqual([text(0x4e00)]);
});

test.each(['', ' ', "'", '%_\\', "a':* | !b", 'x,y*', '🍋', '=sable x'])('%j is only text', async (query) => {
  await server.addProduct(A);
  expect(await search(query)).toMatchObject({ status: 200, body: { items: [], next: null } });
});

test('a query past a limit is refused, and none is logged', async () => {
  expect((await search('a'.repeat(SEARCH_LIMITS.length + 1))).body.error).toBe('request_invalid');
  expect((await search('a\0')).body.error).toBe('request_invalid');
  expect((await search('lait', 'nonsense')).body.error).toBe('cursor_invalid');
  const remoteAddress = '192.0.2.1';
  await consumeRateLimit(
    server.db,
    server.now,
    SEARCHES,
    remoteAddress,
    SEARCHES.perHour - SEARCHES_PER_COUNT,
  );
  const statuses = [];
  while (statuses.length <= SEARCHES_PER_COUNT)
    statuses.push((await server.app.inject({ url: '/search?q=lait', remoteAddress })).statusCode);
  expect(statuses).toEqual([...times(SEARCHES_PER_COUNT, () => 200), 429]);
  expect(server.logs).toEqual([]);
});
