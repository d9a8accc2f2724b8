import { setTimeout } from 'node:timers/promises';

import type { Dependencies } from '../dependencies';
import { logFailure } from '../http/errors';
import { hashToken } from '../http/tokens';
import { isFile } from './feed/source';
import { type Feed, importFeedIfDue } from './importing';
import type { FeedRecord } from './queries';

/** The schedule lives in the database, where every process looks this often. */
const POLL_INTERVAL_MS = 60_000;

export interface RecallRefresh {
  /** Never rejects: what goes wrong is logged and tried again. */
  firstRun: Promise<void>;
  stop(): Promise<void>;
}

export function startRecallRefresh(
  { database, clock, log }: Dependencies,
  feed: Feed,
  lookEveryMs = POLL_INTERVAL_MS,
): RecallRefresh {
  const stopping = new AbortController();
  const { signal } = stopping;

  const isTime = (last?: FeedRecord): boolean => !last?.nextReadAt || last.nextReadAt <= clock();

  // A restart does not download the same feed again, but a file costs nothing to read.
  const isDueAtStart = (last?: FeedRecord): boolean =>
    isTime(last) || isFile(feed.location) || last?.locationHash !== hashToken(feed.location);

  async function refresh(isDue: typeof isTime): Promise<void> {
    try {
      const outcome = await importFeedIfDue(database, clock, feed, isDue, signal);
      if (outcome?.problem) log('recall_feed_problem', { problem: outcome.problem });
      else if (outcome) log('recalls_refreshed', { ...outcome.counts });
    } catch (error) {
      if (!signal.aborted) logFailure(log, 'recall refresh', error);
    }
  }

  const firstRun = refresh(isDueAtStart);
  const running = firstRun.then(async () => {
    while (await setTimeout(lookEveryMs, true, { signal }).catch(() => false)) await refresh(isTime);
  });

  return {
    firstRun,
    stop: () => {
      stopping.abort();
      return running;
    },
  };
}
