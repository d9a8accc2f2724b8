import { subscribe } from 'node:diagnostics_channel';
import { existsSync, readdirSync } from 'node:fs';

import { api, recall } from '@scanner/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { feedFile, feedRecord, feedServer, importRecords, REAL_FILES } from '../../test/feed';
import { A, B, C, testServer } from '../../test/server';
import { FeedError } from './feed/source';
import { stageFeed } from './feed/staging';
import { importFeed, importRecallFile } from './importing';
import { presentRecall } from './present';
import { recalls } from './tables';

const server = testServer();

let lastChild;
subscribe('child_process', (started) => (lastChild = started.process));
const read = (feed, options) => importFeed(server.database, server.deps.clock, feed, options);
const importFile = (file) => importRecallFile(server.database, server.deps.clock, file);
const health = async () => (await server.call(api.getHealth)).body;
const sheet = async (barcode) => (await server.call(api.getSheet, { params: { barcode } })).body;
const stored = () => server.db.select().from(recalls).orderBy(recalls.id);
const numbered = (count) => Array.from({ length: count }, (_, index) => feedRecord(`n${index}`, [A]));

test('a list, a wrapped list and a bare notice all import, and none counts as a check', async () => {
  const shapes = [
    [feedRecord('1', [A])],
    { total_count: 9, results: [feedRecord('2', [A])] },
    feedRecord('3', [A]),
  ];
  for (const shape of shapes) expect(await importFile(await feedFile(shape))).toMatchObject({ added: 1 });
  expect(await sheet(A)).toMatchObject({ recalls: { length: 3 }, recallsCheckedAt: null });
});

test('the count tells what was kept and skipped, and a second run changes nothing', async () => {
  const records = [
    feedRecord('1', [A], { date_de_fin_de_la_procedure_de_rappel: '01/02/2027' }),
    feedRecord('2', ['09521234000014']),
    { libelle: 'x' },
    null,
  ];
  const counts = {
    notices: 2,
    barcodes: 1,
    withoutBarcode: 1,
    withoutProductsColumn: 0,
    unknownShape: 0,
    keptBarcodes: 0,
    badCodes: 1,
    badDates: 1,
    unreadable: 2,
    updated: 0,
  };
  expect(await importRecords(server, ...records)).toEqual({ ...counts, added: 2 });
  expect(await importRecords(server, ...records)).toEqual({ ...counts, added: 0 });
  expect((await sheet(A)).recalls).toMatchObject([{ endDate: null, active: true }]);
});

test('a revision updates in place, and an older version never replaces it', async () => {
  const [first, second] = [feedRecord('1', [A]), feedRecord('1', [B], { numero_version: 2 })];
  await importRecords(server, first);
  expect(await importRecords(server, second, first)).toMatchObject({ added: 0, updated: 1 });
  expect(await importRecords(server, first)).toMatchObject({ updated: 0 });
  expect((await sheet(A)).recalls).toEqual([]);
  expect((await sheet(B)).recalls).toMatchObject([{ id: '1', barcodes: [B] }]);
});

test('a notice with no date starts on the day that it was first seen', async () => {
  const undated = feedRecord('1', [A], { date_publication: null });
  await importRecords(server, undated);
  server.advance(3 * 86_400_000);
  expect(await importRecords(server, undated)).toMatchObject({ updated: 0 });
  expect((await sheet(A)).recalls[0].startDate).toBe('2027-01-06');
});

test('a full read counts as a check, and keeps the notices that it lacks', async () => {
  await importRecords(server, feedRecord('old', [B]));
  await read(await feedServer(numbered(250)));
  server.advance(90_000);
  expect(await health()).toEqual({
    status: 'ok',
    recallsCheckedAt: '2027-01-06T10:00:00.000Z',
    recallsAgeSeconds: 90,
    recallsProblem: null,
  });
  expect((await sheet(A)).recallsCheckedAt).toBe('2027-01-06T10:00:00.000Z');
  expect(await stored()).toHaveLength(251);
});

const longer = JSON.stringify([feedRecord('new', [C]), ...numbered(150)]);

test.each([
  ['empty', (response) => response.end(), 'no notice'],
  ['an empty list', [], 'no notice'],
  ['an error object', { error: 'quota' }, 'no notice'],
  ['halved', numbered(4), '4 of 8 notices'],
  [
    'cut off',
    (response) => response.write(longer.slice(0, -9), () => response.destroy()),
    /cut off|not be read/,
  ],
  ['ended early', (response) => response.end(longer.slice(0, -1)), 'cut off'],
  ['slow', (response) => response.write('['), 'too slow', { timeoutMs: 50 }],
  ['read by a process that dies', () => lastChild.kill('SIGKILL'), 'was stopped'],
  ['a 429', (response) => response.writeHead(429).end(longer), 'HTTP 429'],
  ['an HTML page', (response) => response.end('<!doctype html><p>Maintenance'), 'not JSON'],
  ['Latin-1', (response) => response.end(longer, 'latin1'), 'not UTF-8'],
])('a feed that is %s changes no recall, is no check, and is reported', async (_, answer, cause, options) => {
  const feed = await feedServer(numbered(8));
  await read(feed);
  const before = await stored();

  server.advance(60_000);
  feed.answer = answer;
  const { problem } = await read(feed, options);
  expect(problem).toMatch(cause);
  expect(problem).not.toMatch(/secret|127\.0/);
  expect(await health()).toMatchObject({ recallsAgeSeconds: 60, recallsProblem: problem });
  expect(await stored()).toEqual(before);

  feed.answer = numbered(8);
  await read(feed);
  expect(await health()).toMatchObject({ recallsAgeSeconds: 0, recallsProblem: null });
});

test('a short feed still adds its notices, and counts only once the operator accepts it', async () => {
  const feed = await feedServer(numbered(8));
  await read(feed);
  feed.answer = [feedRecord('new', [C])];
  expect(await read(feed)).toMatchObject({ counts: { added: 1 }, problem: expect.any(String) });
  expect((await read(feed)).problem).toMatch('1 of 8');
  expect((await read(feed, { acceptShorter: true })).problem).toBeNull();
  expect((await read(feed)).problem).toBeNull();
});

test('samples are marked as such until a real feed is read in full', async () => {
  await read({ location: await feedFile(numbered(8)), samples: true });
  await importRecords(server, feedRecord('from a file', [B]));
  await read(await feedServer([]));
  expect((await sheet(A)).recallsAreSamples).toBe(true);

  await read(await feedServer(numbered(1)));
  expect((await sheet(A)).recallsAreSamples).toBe(false);

  await read({ location: await feedFile(numbered(1)), samples: true });
  expect((await health()).recallsProblem).toMatch('samples');
});

test('records with any field malformed are stored as valid notices', async () => {
  const pieces = [
    '$',
    '|',
    '¤',
    '\\',
    '\t',
    '\0',
    '\ud83d',
    '9521234000013',
    '2027-02-01',
    '0000-01-01',
    'é. ',
  ];
  const odd = fc.oneof(fc.string({ unit: fc.constantFrom(...pieces) }), fc.jsonValue({ maxDepth: 1 }));
  const fields = [
    ...Object.keys(feedRecord('', [])),
    'numero_contact',
    'conduites_a_tenir_par_le_consommateur',
  ];
  const changes = fc.dictionary(fc.constantFrom(...fields), fc.oneof(odd, fc.array(odd)));
  const records = fc
    .sample(changes, { seed: 8, numRuns: 1000 })
    .map((change, index) => feedRecord(`${index}`, [A], change));

  expect((await importRecords(server, ...records)).added).toBeGreaterThan(600);
  for (const { notice } of await stored()) recall.parse(presentRecall(notice, server.now));
});

test('a damaged download is either read or refused with a printable cause', async () => {
  const whole = Buffer.from(JSON.stringify(numbered(2)));
  const place = fc.nat(whole.length);
  const damage = fc.asyncProperty(place, place, fc.uint8Array({ maxLength: 4 }), (from, to, bytes) =>
    stageFeed([whole.subarray(0, from), bytes, whole.subarray(to)], () => undefined).then(
      ({ notices }) => notices > 0,
      (error) => error instanceof FeedError && !/[\p{Cc}\p{Cs}]/u.test(error.message),
    ),
  );
  await fc.assert(damage, { seed: 8, numRuns: 1000 });
});

test.skipIf(!existsSync(REAL_FILES))('real files import (needs ../shared/data/recalls)', async () => {
  for (const name of readdirSync(REAL_FILES)) {
    expect(await importFile(REAL_FILES + name)).toMatchObject({ unreadable: 0 });
  }
  expect(await sheet('3113010173927')).toMatchObject({
    error: 'product_unknown',
    recalls: [{ id: '2026-10-0199', active: true, lots: [{ lot: '2262500172', from: '2030-09-03' }] }],
  });
});
