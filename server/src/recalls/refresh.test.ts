import { api } from '@scanner/domain';
import { expect, onTestFinished, test } from 'vitest';

import { POSTGRES_URL } from '../../test/database';
import { feedFile, feedRecord, feedServer } from '../../test/feed';
import { A, testServer } from '../../test/server';
import { eventually, secondProcess } from '../../test/socket';
import { readFeedRecord } from './queries';
import { startRecallRefresh } from './refresh';

const MINUTE = 60_000;
const RECORDS = [feedRecord('1', [A])];

const server = testServer();
const events = () => server.logs.map(({ event }) => event);

function start(feed, deps = server.deps) {
  const refresh = startRecallRefresh(deps, feed, 10);
  onTestFinished(() => refresh.stop());
  return refresh;
}

async function runOnce(feed) {
  const refresh = start(feed);
  await refresh.firstRun;
  await refresh.stop();
}

test('the feed is read at once, then every six hours', async () => {
  const feed = await feedServer(RECORDS);
  await start(feed).firstRun;
  expect(server.logs).toMatchObject([{ event: 'recalls_refreshed', added: 1 }]);

  server.advance(360 * MINUTE);
  await eventually(() => expect(events()).toEqual(['recalls_refreshed', 'recalls_refreshed']));
  expect(feed.requests).toBe(2);
});

test('a restart reads a file or another address again, but not the same address', async () => {
  const [feed, other] = [await feedServer(RECORDS), await feedServer(RECORDS)];
  await runOnce(feed);
  server.advance(359 * MINUTE);
  await runOnce(feed);
  await runOnce(other);
  expect([feed.requests, other.requests]).toEqual([1, 1]);

  const file = { location: await feedFile(RECORDS), samples: false };
  await runOnce(file);
  await runOnce(file);
  expect(events()).toHaveLength(4);
});

test('a failure is logged and tried again early, less often each time', async () => {
  const feed = await feedServer((response) => response.writeHead(429).end());
  for (const minutes of [5, 10, 20, 40, 60, 60]) {
    await runOnce(feed);
    expect((await readFeedRecord(server.db)).nextReadAt - server.now).toBe(minutes * MINUTE);
    server.advance(minutes * MINUTE);
  }
  expect(server.logs[0]).toEqual({
    event: 'recall_feed_problem',
    problem: 'The feed answered with HTTP 429.',
  });

  feed.answer = RECORDS;
  await runOnce(feed);
  expect((await server.call(api.getHealth)).body).toMatchObject({
    recallsAgeSeconds: 0,
    recallsProblem: null,
  });
});

test('stopping ends a download, and blames nothing on the feed', async () => {
  const feed = await feedServer((response) => response.write('['));
  const refresh = start(feed);
  await eventually(() => expect(feed.requests).toBe(1));
  await refresh.stop();
  expect(server.logs).toEqual([]);
  expect(await readFeedRecord(server.db)).toBeUndefined();
});

test.skipIf(!POSTGRES_URL)('two processes read the feed once (needs PostgreSQL)', async () => {
  const other = await secondProcess(server);
  const held = [];
  const feed = await feedServer((response) => held.push(response));

  const first = start(feed);
  await eventually(() => expect(held).toHaveLength(1));
  await start(feed, other.deps).firstRun;
  held[0].end(JSON.stringify(RECORDS));
  await first.firstRun;
  await start(feed, other.deps).firstRun;

  expect(feed.requests).toBe(1);
  expect((await other.inject('/health')).json().recallsAgeSeconds).toBe(0);
});
