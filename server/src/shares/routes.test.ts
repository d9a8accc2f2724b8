import { api, LANGUAGES, LIMITS } from '@scanner/domain';
import { beforeEach, expect, test } from 'vitest';

import { numberedBarcode, recallProduct, times, useAllButOne } from '../../test/fixtures';
import { A, B, C, testServer } from '../../test/server';
import { DAY_MS } from '../time';
import { PAGE_TEXTS } from './page/texts';
import { NEW_SHARES } from './routes';

const server = testServer();
let shopper;
beforeEach(async () => void (shopper = await server.newShopper()));

const create = (body) => shopper.call(api.createShare, { body });
const shareProduct = async (barcode) => (await create({ kind: 'product', barcode })).body.token;
const shareList = async (...items) => (await create({ kind: 'list', list: 'favourite', items })).body.token;
const open = (token) => server.call(api.getShare, { params: { token } });
const visit = (token, language = 'en') =>
  server.call(
    { method: 'GET', path: `/s/${token}` },
    { headers: language ? { 'accept-language': language } : {} },
  );

test("the link is on the public address, else on the request's own", async () => {
  const { body } = await create({ kind: 'product', barcode: A });
  expect(body).toMatchObject({
    url: `https://scanner.example/s/${body.token}`,
    expiresAt: '2027-02-05T10:00:00.000Z',
  });

  const { settings } = server.deps;
  const { PUBLIC_URL } = settings;
  settings.PUBLIC_URL = undefined;
  const local = await shopper.call(api.createShare, {
    body: { kind: 'product', barcode: A },
    headers: { host: 'demo.example:8080' },
  });
  settings.PUBLIC_URL = PUBLIC_URL;
  expect(local.body.url).toBe(`http://demo.example:8080/s/${local.body.token}`);
});

test('a list is a snapshot, with live sheets and recalls and no owner', async () => {
  const token = await shareList(
    { barcode: A, quantity: 2 },
    { text: 'bananes' },
    { barcode: B },
    { barcode: C },
  );
  await server.addProduct(A, { name: 'Miel' });
  await recallProduct(server, B, { title: 'Lait de croissance' });
  await recallProduct(server, C, { endDate: '2027-01-05' });
  const { body } = await open(token);
  expect(body).toMatchObject({
    kind: 'list',
    list: 'favourite',
    barcode: null,
    items: [
      { barcode: A, text: null, quantity: 2, product: { name: 'Miel' }, recalled: false },
      { barcode: null, text: 'bananes', quantity: 1, product: null, recalled: false },
      { barcode: B, product: null, standInName: 'Lait de croissance', recalled: true },
      { barcode: C, recalled: false },
    ],
  });
  expect((await visit(token)).body).toContain('Lait de croissance');
  expect(JSON.stringify(body) + (await visit(token)).body).not.toContain(shopper.id);
});

test('a product, a list of text alone and a full list can all be shared', async () => {
  expect((await open(await shareProduct(A))).body).toMatchObject({ kind: 'product', barcode: A, list: null });
  expect((await open(await shareList({ text: 'lait' }))).body.items).toHaveLength(1);
  const longLines = times(LIMITS.listItems, () => ({ text: '€'.repeat(LIMITS.lineLength), quantity: 99 }));
  for (const items of [
    longLines,
    times(LIMITS.listItems, (index) => ({ barcode: numberedBarcode(index) })),
  ]) {
    expect((await open(await shareList(...items))).body.items).toHaveLength(LIMITS.listItems);
  }
});

test('a share expires after 30 days, and an unknown one is told apart', async () => {
  const token = await shareList({ text: 'bananes' });
  server.advance(30 * DAY_MS - 1);
  expect((await open(token)).status).toBe(200);
  server.advance(1);
  expect(await open(token)).toMatchObject({
    status: 410,
    body: { error: 'share_expired', message: 'This share has expired' },
  });
  const page = await visit(token);
  expect(page).toMatchObject({
    status: 410,
    body: expect.stringContaining('<h1>This share has expired</h1>'),
  });
  expect(page.body).not.toContain('bananes');

  expect(await open('other')).toMatchObject({ status: 404, body: { error: 'share_unknown' } });
  expect(await visit('%00')).toMatchObject({ status: 404, body: expect.stringContaining('does not exist') });
});

test('past the hourly limit, a share is refused', async () => {
  await useAllButOne(server, NEW_SHARES, shopper.id);
  expect((await create({ kind: 'product', barcode: A })).status).toBe(200);
  expect((await create({ kind: 'product', barcode: A })).status).toBe(429);
});

test("a product's page has preview tags, the recall first, its credit and both ways into the app", async () => {
  const facts = { name: 'Miel', brand: 'Rucher', format: '250 g', nutriScore: 'D', credit: 'openFoodFacts' };
  await server.addProduct(A, facts, { photoDigest: 'abc' });
  await recallProduct(server, A);
  const token = await shareProduct(A);
  const { body, headers } = await visit(token);
  for (const part of [
    '<meta property="og:title" content="Miel" />',
    'content="Recalled: check your lot · Rucher · 250\u00a0g"',
    `content="https://scanner.example/photos/${A}/abc.jpg"`,
    'Lots: L42A',
    'href="https://rappel.example/fiche/1"',
    'Recalls have not been loaded yet',
    `href="/app/share/${token}"`,
    `href="productscanner://share/${token}"`,
    'Open Food Facts',
    'ODbL',
  ]) {
    expect(body).toContain(part);
  }
  expect(body.indexOf('Arachide')).toBeLessThan(body.indexOf('<h1>'));
  expect(body).not.toMatch(/<script|src="(?!\/photos)|url\(|@import/);
  expect(headers['content-security-policy']).toContain("default-src 'none'");
});

test("a share shows nothing of its sender's submission", async () => {
  await shopper.call(api.submitProduct, { body: { barcode: B, name: 'Rappel annulé' } });
  expect((await visit(await shareProduct(B))).body).not.toContain('Rappel annulé');
});

test("people's text stays text on the page", async () => {
  await server.addProduct(A, { name: '"><script>alert(1)</script>' });
  await recallProduct(server, A, { reason: '<i>verre</i>', sheetUrl: 'javascript:alert(1)' });
  const { body } = await visit(await shareList({ text: '<b>lait</b>' }, { text: '=1+1' }, { barcode: A }));
  expect(body).toContain('<strong>&lt;b&gt;lait&lt;/b&gt;</strong>');
  expect(body).toContain('<strong>=1+1</strong>');
  expect(body).not.toMatch(/<script|<b>|<i>|javascript:/);
});

test.each([
  ...LANGUAGES.map((language) => [language, language]),
  ['pt-BR,pt;q=0.9', 'pt'],
  ['ja,de;q=0.4,it-CH;q=0.8', 'it'],
  ['ja', 'en'],
  [null, 'fr'],
])('Accept-Language %s gives %s', async (accepted, language) => {
  const { body } = await visit(await shareList({ text: 'lait' }), accepted);
  expect(body).toContain(`<html lang="${language}">`);
  expect(body).toContain(`<h1>${PAGE_TEXTS[language].favourite}</h1>`);
});

test.each(LANGUAGES)('the texts in %s use every value that they are given', (language) => {
  for (const [key, english] of Object.entries(PAGE_TEXTS.en)) {
    const values = typeof english === 'function' ? times(english.length, (index) => `{${index}}`) : [];
    for (const value of values) expect(PAGE_TEXTS[language][key](...values)).toContain(value);
  }
});
