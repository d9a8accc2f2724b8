import { addressOf, api } from '@scanner/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { publishMakerKey } from '../src/makers/keys';
import { enrol, recallProduct, signIn } from './fixtures';
import { cursorOf, EMAIL, goodRequest, ID, key, thread, WHEN } from './requests';
import { OPERATOR_EMAILS, signInOperator } from './review';
import { A, testServer } from './server';

const server = testServer({ OPERATOR_EMAILS });

const DATES = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59-23:59',
  '2027-02-30T00:00:00Z',
];
const NASTY = [
  ...[null, true, [], {}, [[]], { length: 1e9 }, -1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud83d',
    "'; --",
    '%',
    '\\',
    '../..',
    '__proto__',
    'é'.repeat(5000),
    '9'.repeat(40),
  ],
  ...['miel.example/\0', 'miel.example/\ud83d', `${'a'.repeat(1980)}\u{10ffff}.example`, 'a\0@miel.example'],
  ...DATES,
  ...[...DATES.map((date) => [date, ID]), [WHEN, '\0'], '\0', {}].map(cursorOf),
];

function placesIn(value, place = []) {
  const inner = value && typeof value === 'object' ? Object.entries(value) : [];
  return [place, ...inner.flatMap(([name, child]) => placesIn(child, [...place, name]))];
}

function spoil(value, [name, ...deeper], bad) {
  if (name === undefined) return bad;
  return Object.assign(structuredClone(value), { [name]: spoil(value[name], deeper, bad) });
}

/** An address cannot hold half a character or a structure. */
function asText(values = {}) {
  const textOf = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
  return Object.fromEntries(Object.entries(values ?? {}).map(([name, value]) => [name, textOf(value)]));
}

async function furnish() {
  const makerId = await enrol(server, 'Rucher', EMAIL);
  await publishMakerKey(server.db, makerId, key);
  await server.addProduct(A, {}, { makerId });
  await recallProduct(server, A);
  const shopper = await server.newShopper();
  await shopper.call(api.createThread, { body: thread });
  await shopper.call(api.reportMistake, goodRequest('reportMistake'));
  return { shopper, maker: await signIn(server, EMAIL), operator: await signInOperator(server) };
}

const TARGETS = Object.entries({
  ...api,
  sharePage: { method: 'GET', path: '/s/:token', params: true },
  photo: { method: 'GET', path: '/photos/:barcode/:token', params: true },
  webApp: { method: 'GET', path: '/app/:token', params: true },
}).filter(([, endpoint]) => endpoint.params || endpoint.query || endpoint.body);

test.each(TARGETS)('malformed input never makes %s fail', async (name, endpoint) => {
  const { shopper, maker, operator } = await furnish();
  const { token } = { maker, operator }[endpoint.access] ?? shopper;
  const good = goodRequest(name, endpoint);

  const send = (request) =>
    server.app.inject({
      method: endpoint.method,
      url: addressOf(endpoint, { params: asText(request.params), query: asText(request.query) }),
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      payload: JSON.stringify(request.body),
    });
  expect((await send(good)).statusCode, 'the good request').not.toBe(400);

  const places = placesIn(good).filter((place) => place.length > 1 || place[0] === 'body');
  const examples = places.flatMap((place) => NASTY.map((bad) => [place, bad]));
  const anyValue = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
  const property = fc.asyncProperty(fc.constantFrom(...places), anyValue, async (place, bad) => {
    const { statusCode, headers } = await send(spoil(good, place, bad));
    expect(statusCode, JSON.stringify(server.logs)).toBeLessThan(500);
    expect(headers['set-cookie']).toBeUndefined();
  });
  await fc.assert(property, { seed: 8, examples, numRuns: examples.length + 25, endOnFailure: true });

  // Whatever was accepted can be read back.
  for (const read of [api.getMe, api.getScans, api.getLists, api.getRatings, api.getLatest, api.getThreads]) {
    expect((await shopper.call(read)).status).toBe(200);
  }
  expect((await maker.call(api.getMakerProducts)).status).toBe(200);
});

test.each(['/products/%', '/s/%c3', '/app/%00', '/app/%2e%2e/%2e%2e/package.json', '/scans?cursor=%', '//'])(
  'the broken address %s is refused',
  async (url) => {
    const { statusCode } = await server.app.inject(url);
    expect(statusCode).toBeGreaterThanOrEqual(400);
    expect(statusCode).toBeLessThan(500);
  },
);
