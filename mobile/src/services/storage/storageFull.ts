import type { Unsubscribe } from '../../utils/emitter';
import { ExpectedError, reportIfUnexpected } from '../../utils/errors';

export class StorageFullError extends ExpectedError {}

/** Removes some of what can be fetched again. It must store nothing. */
export interface Eviction {
  /** Whether it may be evicted to make room for another cache. If false, only a write of the user's own data evicts it. */
  yieldsToCaches: boolean;
  run: () => Promise<void>;
}

const evictions = new Set<Eviction>();

/** The least valuable comes first. */
export function evictWhenFull(steps: Eviction[]): Unsubscribe {
  steps.forEach((step) => evictions.add(step));
  return () => steps.forEach((step) => evictions.delete(step));
}

/** Tries `write` again after each eviction, until it fits. */
export async function writeMakingRoom(write: () => Promise<void>, { isCache = false } = {}): Promise<void> {
  const steps = [...evictions].filter((step) => step.yieldsToCaches || !isCache);
  for (;;) {
    try {
      return await write();
    } catch (cause) {
      const step = steps.shift();
      if (!step) throw new StorageFullError('Storage is full.', { cause });
      await step.run().catch(reportIfUnexpected);
    }
  }
}
