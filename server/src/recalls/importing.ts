import { sql } from 'drizzle-orm';

import { type Database, rowsOf, type Session } from '../database/database';
import type { Clock } from '../dependencies';
import { hashToken } from '../http/tokens';
import { MINUTE_MS, addMilliseconds } from '../time';
import { FeedError } from './feed/source';
import { type FeedRecord, readFeedRecord, updateFeedRecord } from './queries';
import { judgeRead } from './readQuality';
import {
  alertAboutNewNotices,
  type RecallCounts,
  type StoredRead,
  storeNotices,
  type StoreOptions,
} from './storing';

const REFRESH_MINUTES = 6 * 60;
const FIRST_RETRY_MINUTES = 5;
const LONGEST_RETRY_MINUTES = 60;
const READ_TIMEOUT_MINUTES = 10;

/** Held by a session, so that one process at a time downloads the feed, and a crash frees it. */
const FEED_LOCK = sql`hashtext('recall feed')`;

export interface Feed {
  /** A URL, a file or `official`. */
  location: string;
  samples: boolean;
}

export interface FeedOutcome {
  /** Null when the feed changed nothing because it could not be read whole. */
  counts: RecallCounts | null;
  /** Why this read does not count as a check. */
  problem: string | null;
  /** The problem is one that `acceptShorter` would lift. */
  isShorter?: boolean;
}

interface ReadOptions {
  /** Accepts a feed that has really shrunk, and compares later reads with its new length. */
  acceptShorter?: boolean;
  /** Ends the read without recording anything. */
  stopSignal?: AbortSignal;
  timeoutMs?: number;
}

async function load(
  session: Session,
  clock: Clock,
  location: string,
  options: ReadOptions & Pick<StoreOptions, 'judge'> = {},
): Promise<StoredRead> {
  const { stopSignal, timeoutMs = READ_TIMEOUT_MINUTES * MINUTE_MS } = options;
  const reading = new AbortController();
  const abort = (): void => reading.abort();
  const deadline = setTimeout(abort, timeoutMs);
  stopSignal?.addEventListener('abort', abort);
  try {
    stopSignal?.throwIfAborted();
    const read = await storeNotices(session, clock(), location, {
      signal: reading.signal,
      judge: options.judge,
    });
    await alertAboutNewNotices(session.db, clock());
    return read;
  } finally {
    clearTimeout(deadline);
    stopSignal?.removeEventListener('abort', abort);
  }
}

async function readFeed(
  session: Session,
  clock: Clock,
  feed: Feed,
  options: ReadOptions,
): Promise<FeedOutcome> {
  const last = await readFeedRecord(session.db);
  const expected = last && !last.samples && !feed.samples && !options.acceptShorter ? last : null;

  const record = (waitMinutes: number, changes: Partial<FeedRecord>): Promise<void> =>
    updateFeedRecord(session.db, {
      ...changes,
      locationHash: hashToken(feed.location),
      nextReadAt: addMilliseconds(clock(), waitMinutes * MINUTE_MS),
    });

  async function recordFailure(problem: string, counts: RecallCounts | null): Promise<FeedOutcome> {
    const failures = last?.failures ?? 0;
    const wait = Math.min(FIRST_RETRY_MINUTES * 2 ** failures, LONGEST_RETRY_MINUTES);
    await record(wait, { problem, failures: failures + 1 });
    return { counts, problem };
  }

  let read: StoredRead;
  try {
    read = await load(session, clock, feed.location, {
      ...options,
      judge: (counts) => judgeRead(counts, expected),
    });
  } catch (error) {
    if (error instanceof FeedError && !options.stopSignal?.aborted) return recordFailure(error.message, null);
    throw error;
  }
  const { counts, fault } = read;
  if (fault) return { ...(await recordFailure(fault.problem, counts)), isShorter: fault.isShorter };

  await record(REFRESH_MINUTES, {
    checkedAt: clock(),
    samples: feed.samples,
    noticeCount: counts.notices,
    barcodeCount: counts.barcodes,
    problem: null,
    failures: 0,
  });
  return { counts, problem: null };
}

/** Adds a file's notices. A file may be any part of the feed, so it never counts as a check. */
export function importRecallFile(database: Database, clock: Clock, file: string): Promise<RecallCounts> {
  return database.withSession(async (session) => (await load(session, clock, file)).counts);
}

/** Reads the whole feed now, and records whether it counts as a check. */
export function importFeed(
  database: Database,
  clock: Clock,
  feed: Feed,
  options: ReadOptions = {},
): Promise<FeedOutcome> {
  return database.withSession(async (session) => {
    await session.db.execute(sql`select pg_advisory_lock(${FEED_LOCK})`);
    return readFeed(session, clock, feed, options);
  });
}

/** Null when the feed is not due, or when another process is reading it. */
export async function importFeedIfDue(
  database: Database,
  clock: Clock,
  feed: Feed,
  isDue: (last: FeedRecord | undefined) => boolean,
  stopSignal: AbortSignal,
): Promise<FeedOutcome | null> {
  return database.withSession(async (session) => {
    const [lock] = await rowsOf<{ taken: boolean }>(
      session.db,
      sql`select pg_try_advisory_lock(${FEED_LOCK}) as taken`,
    );
    if (!lock?.taken || !isDue(await readFeedRecord(session.db))) return null;
    return readFeed(session, clock, feed, { stopSignal });
  });
}
