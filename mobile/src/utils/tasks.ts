import { reportIfUnexpected } from './errors';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** Jittered, so that phones do not all return at once after an outage. */
export function backoffMs(failures: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
}

/** For work that nothing waits for. An expected failure, such as being offline, is ignored; a bug is reported. */
export function inBackground(work: Promise<unknown>): void {
  work.catch(reportIfUnexpected);
}

/** Runs `task` until it has succeeded once; callers in the meantime share the attempt. */
export function onceUntilSuccess<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let attempt: Promise<Result> | undefined;
  return () =>
    (attempt ??= task().catch((error: unknown) => {
      attempt = undefined;
      throw error;
    }));
}

/** Runs tasks one after another, whether or not the one before failed. */
export function createQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Calls made during a run share one more run after it, so each gets an answer newer than itself. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createQueue();
  let next: Promise<void> | undefined;
  return () =>
    (next ??= enqueue(() => {
      next = undefined;
      return task();
    }));
}

export function inBatches<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );
}

export const sleep = (ms: number): Promise<undefined> => new Promise((resolve) => setTimeout(resolve, ms));

export const afterNextFrame = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
