import { fork } from 'node:child_process';
import { on } from 'node:events';

import { FEED_CHILD } from '../../paths';
import type { FeedMessage } from './child';
import { FeedError } from './source';
import type { FeedCounts } from './staging';

/**
 * Parsing a whole feed takes seconds. Even in a thread, its compiling and garbage would spread over
 * every core and hold up requests, so a process that keeps to one core does it.
 */
export async function stageInChild(
  location: string,
  signal: AbortSignal,
  copyRows: (rows: Uint8Array) => Promise<void>,
): Promise<FeedCounts> {
  const child = fork(FEED_CHILD, { execArgv: ['--single-threaded'], serialization: 'advanced' });
  try {
    const messages = on(child, 'message', { signal, close: ['disconnect'] }) as AsyncIterable<[FeedMessage]>;
    // A child that is gone already ends the messages, which is where that is handled.
    child.send(location, () => undefined);
    for await (const [message] of messages) {
      if ('counts' in message) return message.counts;
      if ('problem' in message) throw new FeedError(message.problem);
      await copyRows(message.rows);
    }
    throw new FeedError('The process that reads the feed was stopped.');
  } catch (error) {
    throw signal.aborted ? new FeedError('The feed was too slow.') : error;
  } finally {
    child.kill();
  }
}
