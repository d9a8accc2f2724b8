import { sql } from 'drizzle-orm';

import { raiseAlertsForNewNotices } from '../alerts/matching';
import { type Database, rowsOf, type Session } from '../database/database';
import type { Clock } from '../dependencies';
import { hashToken } from '../http/tokens';
import { MINUTE_MS, addMilliseconds } from '../time';
import { FeedError } from './feed/source';
import { type FeedRecord, readFeedRecord, updateFeedRecord } from './queries';
import { type RecallCounts, storeNotices } from './storing';

const REFRESH_MINUTES = 6 * 60;
const FIRST_RETRY_MINUTES = 5;
const LONGEST_RETRY_MINUTES = 60;
const READ_TIMEOUT_MINUTES = 10;
/** The feed only grows, so one below this share of the last has lost notices on the way. */
const SHORTEST_SHARE = 0.75;

/** Held by a session, so that one process at a time writes recalls, and a crash frees it. */
const RECALLS_LOCK = sql`hashtext('recalls')`;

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
}

interface ReadOptions {
  /** The feed has truly shrunk: take its length as the new normal. */
  acceptShorter?: boolean;
  /** Ends the read without recording anything. */
  stopSignal?: AbortSignal;
  timeoutMs?: number;
}

async function load(
  session: Session,
  clock: Clock,
  location: string,
  options: ReadOptions = {},
): Promise<RecallCounts> {
  const { stopSignal, timeoutMs = READ_TIMEOUT_MINUTES * MINUTE_MS } = options;
  const reading = new AbortController();
  const abort = (): void => reading.abort();
  const deadline = setTimeout(abort, timeoutMs);
  stopSignal?.addEventListener('abort', abort);
  try {
    stopSignal?.throwIfAborted();
    const counts = await storeNotices(session, clock(), location, reading.signal);
    await raiseAlertsForNewNotices(session.db, clock());
    return counts;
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
  const expected = last && !last.samples && !feed.samples && !options.acceptShorter ? last.noticeCount : 0;

  const record = (waitMinutes: number, changes: Partial<FeedRecord>): Promise<void> =>
    updateFeedRecord(session.db, {
      ...changes,
      locationHash: hashToken(feed.location),
      nextReadAt: addMilliseconds(clock(), waitMinutes * MINUTE_MS),
    });

  async function discount(problem: string, counts: RecallCounts | null): Promise<FeedOutcome> {
    const failures = last?.failures ?? 0;
    const wait = Math.min(FIRST_RETRY_MINUTES * 2 ** failures, LONGEST_RETRY_MINUTES);
    await record(wait, { problem, failures: failures + 1 });
    return { counts, problem };
  }

  let counts: RecallCounts;
  try {
    counts = await load(session, clock, feed.location, options);
  } catch (error) {
    if (error instanceof FeedError && !options.stopSignal?.aborted) return discount(error.message, null);
    throw error;
  }
  if (counts.notices < expected * SHORTEST_SHARE) {
    return discount(
      `The feed is far shorter than the last: ${counts.notices} of ${expected} notices.`,
      counts,
    );
  }
  await record(REFRESH_MINUTES, {
    checkedAt: clock(),
    samples: feed.samples,
    noticeCount: counts.notices,
    problem: null,
    failures: 0,
  });
  return { counts, problem: null };
}

function withRecallsLock<Result>(
  database: Database,
  work: (session: Session) => Promise<Result>,
): Promise<Result> {
  return database.withSession(async (session) => {
    await session.db.execute(sql`select pg_advisory_lock(${RECALLS_LOCK})`);
    return work(session);
  });
}

/** Adds a file's notices. A file may be any part of the feed, so it never counts as a check. */
export function importRecallFile(database: Database, clock: Clock, file: string): Promise<RecallCounts> {
  return withRecallsLock(database, (session) => load(session, clock, file));
}

/** Reads the whole feed now, and records whether it counts as a check. */
export function importFeed(
  database: Database,
  clock: Clock,
  feed: Feed,
  options: ReadOptions = {},
): Promise<FeedOutcome> {
  return withRecallsLock(database, (session) => readFeed(session, clock, feed, options));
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
      sql`select pg_try_advisory_lock(${RECALLS_LOCK}) as taken`,
    );
    if (!lock?.taken || !isDue(await readFeedRecord(session.db))) return null;
    return readFeed(session, clock, feed, { stopSignal });
  });
}
