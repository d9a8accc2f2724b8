import { gzipSync } from 'node:zlib';

import { api } from '@scanner/domain';
import { expect, test } from 'vitest';

import { feedRecord, feedServer, importRecords } from '../../test/feed';
import { FULL_FEED_NOTICES, fullFeed, recalledBarcode } from '../../test/fullFeed';
import { A, B, testServer } from '../../test/server';
import { importFeed } from './importing';
import { recalls } from './tables';

const server = testServer();
const read = (feed, options) => importFeed(server.database, server.deps.clock, feed, options);
const sheet = async (barcode) => (await server.call(api.getSheet, { params: { barcode } })).body;

/** As the official server: a redirect, then a gzipped body of unknown length. */
const official = (send) => (response, request) =>
  request.url.startsWith('/export')
    ? send(response.writeHead(200, { 'content-type': 'application/json', 'content-encoding': 'gzip' }))
    : response.writeHead(302, { location: '/export/json' }).end();

test(
  'the full feed is read through a redirect and gzip, after a 429 and a break mid-body',
  { timeout: 240_000 },
  async () => {
    const json = Buffer.from(fullFeed());
    const body = gzipSync(json, { level: 1 });
    expect(json.length).toBeGreaterThan(46e6);

    const feed = await feedServer((response) => response.writeHead(429, { 'retry-after': '60' }).end('{}'));
    expect((await read(feed)).problem).toBe('The feed answered with HTTP 429.');

    feed.answer = official((response) =>
      response.write(body.subarray(0, body.length / 8), () => response.socket.end()),
    );
    expect((await read(feed)).problem).toMatch(/cut off|not be read/);
    expect(await server.db.$count(recalls)).toBe(0);

    feed.answer = official((response) => response.end(body));
    expect(await read(feed)).toMatchObject({
      problem: null,
      counts: { added: FULL_FEED_NOTICES, badCodes: 0 },
    });
    expect(await sheet(recalledBarcode(18_995, 2))).toMatchObject({
      recalls: [{ id: '2026-18995', lots: { length: 1 } }],
      recallsCheckedAt: server.now.toISOString(),
    });
  },
);

test('a download that hangs does not hold up the import of a file', async () => {
  let finish;
  const feed = await feedServer((response) => {
    response.write('[');
    finish = () => response.end(`${JSON.stringify(feedRecord('feed', [B]))}]`);
  });
  const reading = read(feed);
  await expect.poll(() => feed.requests, { timeout: 20_000 }).toBe(1);

  expect(await importRecords(server, feedRecord('file', [A]))).toMatchObject({ added: 1 });
  finish();
  expect(await reading).toMatchObject({ problem: null, counts: { added: 1 } });
});

test('a read with every notice but far fewer barcodes is no check until the operator accepts it', async () => {
  const feed = await feedServer([feedRecord('1', [A, B])]);
  await read(feed);
  feed.answer = [feedRecord('1', [A])];
  expect(await read(feed)).toMatchObject({
    problem: 'The feed names far fewer barcodes than the last: 1 of 2.',
    counts: { keptBarcodes: 1 },
  });
  expect((await read(feed, { acceptShorter: true })).problem).toBeNull();
  expect((await sheet(B)).recalls).toHaveLength(1);
});

test('a newer version withdraws a barcode, even if it first came damaged', async () => {
  const feed = await feedServer([feedRecord('1', [A, B])]);
  await read(feed);
  feed.answer = [feedRecord('1', [], { numero_version: 2, risques_encourus: undefined, libelle: null })];
  await read(feed);
  expect((await sheet(B)).recalls).toMatchObject([
    { risk: 'Listeria monocytogenes', title: expect.stringMatching(/^Sablés/) },
  ]);

  feed.answer = [feedRecord('1', [A], { numero_version: 2 })];
  expect((await read(feed)).problem).toBeNull();
  expect((await sheet(B)).recalls).toEqual([]);
});
