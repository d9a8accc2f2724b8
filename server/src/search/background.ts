import { setTimeout as sleep } from 'node:timers/promises';

import type { Dependencies } from '../dependencies';
import { logFailure } from '../http/errors';
import { buildOfflineCatalogueIfDue } from '../offline/building';
import { addMilliseconds, HOUR_MS } from '../time';
import { indexQueuedBatch, rankScannedSince, updateSearchIndex } from './indexing';

/** Far smaller than an import's, because no request is answered while a batch's words are worked out. */
const BATCH_SIZE = 200;
const CHECK_EVERY_MS = 5000;
const PAUSE_AFTER_FAILURE_MS = 60_000;

/** Keeps what is made from the catalogue up to date: after an upgrade, a relinking or an interrupted import too. */
export function startIndexing(deps: Dependencies): { stop(): Promise<void> } {
  const { database, clock, log } = deps;
  const stopping = new AbortController();
  const { signal } = stopping;

  async function repeat(name: string, pauseMs: number, job: () => Promise<unknown>): Promise<void> {
    while (!signal.aborted) {
      let pause = pauseMs;
      await job().catch((error: unknown) => {
        logFailure(log, name, error);
        pause = PAUSE_AFTER_FAILURE_MS;
      });
      await sleep(pause, undefined, { signal }).catch(() => undefined);
    }
  }

  async function indexQueued(): Promise<void> {
    const options = { batchSize: BATCH_SIZE, skipIfLocked: true, signal };
    // A backlog gets a connection of its own, where no time limit applies.
    if ((await indexQueuedBatch(database.db, options)) === BATCH_SIZE)
      await database.withSession(({ db }) => updateSearchIndex(db, options));
  }

  const running = Promise.all([
    repeat('search index', CHECK_EVERY_MS, indexQueued),
    repeat('offline catalogue', CHECK_EVERY_MS, () => buildOfflineCatalogueIfDue(deps, signal)),
    // Two hours, because a scan made in a shop often arrives later.
    repeat('search ranks', HOUR_MS, () =>
      rankScannedSince(database.db, addMilliseconds(clock(), -2 * HOUR_MS), signal),
    ),
  ]);
  return {
    async stop() {
      stopping.abort();
      await running;
    },
  };
}
