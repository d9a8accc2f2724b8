import { parentPort, workerData } from 'node:worker_threads';

import { feedBytes, FeedError } from './source';
import { type FeedCounts, stageFeed } from './staging';

/** Rows come first, then the counts or the problem. */
export type FeedMessage = { rows: Uint8Array } | { counts: FeedCounts } | { problem: string };

const post = (message: FeedMessage): void => parentPort?.postMessage(message);

try {
  post({ counts: await stageFeed(feedBytes(workerData as string), (rows) => post({ rows })) });
} catch (error) {
  if (!(error instanceof FeedError)) throw error;
  post({ problem: error.message });
}
