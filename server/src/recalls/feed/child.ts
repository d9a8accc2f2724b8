import { once } from 'node:events';

import { feedBytes, FeedError } from './source';
import { type FeedCounts, stageFeed } from './staging';

/** Rows come first, then the counts or the problem. */
export type FeedMessage = { rows: Uint8Array } | { counts: FeedCounts } | { problem: string };

const post = (message: FeedMessage): void => void process.send?.(message);

// A download must not outlive a server that was killed.
process.once('disconnect', () => process.exit());
// Not an argument, which other users of the machine can read: an address may hold a key.
const [location] = (await once(process, 'message')) as [string];

try {
  post({ counts: await stageFeed(feedBytes(location), (rows) => post({ rows })) });
} catch (error) {
  if (!(error instanceof FeedError)) throw error;
  post({ problem: error.message });
}
