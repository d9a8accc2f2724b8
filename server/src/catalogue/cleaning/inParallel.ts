import { on } from 'node:events';
import { Worker } from 'node:worker_threads';

import { CLEANING_THREAD } from '../../paths';
import { type Batch, type CleanBatch, cleanBatch } from './batch';

/** Cleaning a row takes about twice as long as reading it, so more threads would only wait. */
const THREADS = 2;
const MAX_BATCHES_UNDER_WAY = 8;
/** Far above need. Without a limit, V8 lets garbage pile up to four times what is in use. */
const HEAP_MEGABYTES = 192;

interface Thread {
  worker: Worker;
  answers: AsyncIterator<unknown[]>;
}

function startThread(): Thread {
  const worker = new Worker(CLEANING_THREAD, { resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES } });
  return { worker, answers: on(worker, 'message') };
}

async function nextAnswer({ answers }: Thread): Promise<CleanBatch> {
  const [answer] = (await answers.next()).value as [CleanBatch];
  return answer;
}

/** Keeps the batches' order. The first is cleaned here, so that a small file starts no thread. */
export async function* cleanInParallel(batches: AsyncIterable<Batch>): AsyncGenerator<CleanBatch> {
  const threads: Thread[] = [];
  const asked: Thread[] = [];
  let turn = 0;
  try {
    for await (const batch of batches) {
      if (turn++ === 0) {
        yield cleanBatch(batch);
        continue;
      }
      const thread = (threads[turn % THREADS] ??= startThread());
      thread.worker.postMessage(batch);
      if (asked.push(thread) === MAX_BATCHES_UNDER_WAY) yield await nextAnswer(asked.shift() as Thread);
    }
    for (const thread of asked) yield await nextAnswer(thread);
  } finally {
    await Promise.all(threads.map(({ worker }) => worker.terminate()));
  }
}
