import { on } from 'node:events';
import { Worker } from 'node:worker_threads';

import { FEED_THREAD } from '../../paths';
import { FeedError } from './source';
import type { FeedCounts } from './staging';
import type { FeedMessage } from './thread';

/** Parsing a whole feed takes seconds, and its garbage alone would hold up requests, so a thread does it. */
export async function stageInThread(
  location: string,
  signal: AbortSignal,
  copyRows: (rows: Uint8Array) => Promise<void>,
): Promise<FeedCounts> {
  const worker = new Worker(FEED_THREAD, { workerData: location });
  try {
    const messages = on(worker, 'message', { signal });
    for (;;) {
      const [message] = (await messages.next()).value as [FeedMessage];
      if ('counts' in message) return message.counts;
      if ('problem' in message) throw new FeedError(message.problem);
      await copyRows(message.rows);
    }
  } catch (error) {
    throw signal.aborted ? new FeedError('The feed was too slow.') : error;
  } finally {
    await worker.terminate();
  }
}
