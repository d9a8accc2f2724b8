import type { ReplyOf } from '@scanner/domain';
import { z } from 'zod';

import { createEmitter, type Unsubscribe } from '../../utils/emitter';
import { isApiError } from '../api/errors';
import { type Call, exchange, request } from '../api/request';
import { ignoringWriteErrors, type KeyValueStore } from '../storage/keyValueStore';
import { createSavedValue } from '../storage/savedValue';

/** A point in this shopper's writes. */
export const writeMark = z.object({ writeCount: z.number(), restores: z.number() });
type WriteMark = z.infer<typeof writeMark>;

/** `keptWrites` is the count that the last restored database held. */
const savedCounts = writeMark.extend({ keptWrites: z.number().default(0) });

/** Detects that the server's database was restored from a backup, by its count of this shopper's writes. */
export interface RestoreDetector {
  /** `request`, with the count sent and kept. */
  request: Call;
  /** How many restores this phone has detected. */
  restores: () => Promise<number>;
  /** The mark of the latest write. */
  mark: () => Promise<WriteMark>;
  /** Whether the last restore undid that write. */
  wasLost: (mark: WriteMark) => Promise<boolean>;
  onRestore: (listener: () => void) => Unsubscribe;
  /** For a new identity, whose count starts again. */
  reset: () => Promise<void>;
}

export function createRestoreDetector(storage: KeyValueStore): RestoreDetector {
  // One value, so that the count is never reset without the restore being noted.
  const saved = createSavedValue(ignoringWriteErrors(storage.quiet), 'receipts', savedCounts, {
    writeCount: 0,
    restores: 0,
    keptWrites: 0,
  });

  const restored = createEmitter();

  const countedRequest: Call = async (endpoint, input, options) => {
    const { writeCount, restores } = await saved.load();
    try {
      const { reply, writeCount: latest } = await exchange(endpoint, input, { ...options, writeCount });
      await saved.update((now) =>
        now.restores === restores && latest > now.writeCount ? { ...now, writeCount: latest } : now,
      );
      return reply as ReplyOf<typeof endpoint>;
    } catch (error) {
      if (!isApiError(error, 'writes_lost') || writeCount === 0) throw error;
      // Concurrent requests can all get `writes_lost`. Count them as one restore.
      const reset = { writeCount: 0, restores: restores + 1, keptWrites: error.extra.writeCount ?? 0 };
      await saved.update((now) => (now.restores === restores ? reset : now));
      if (saved.value.getState() === reset) restored.emit();
      return countedRequest(endpoint, input, options);
    }
  };

  return {
    request: (endpoint, input, options) =>
      (endpoint.access === 'shopper' ? countedRequest : request)(endpoint, input, options),
    restores: async () => (await saved.load()).restores,
    mark: async () => writeMark.parse(await saved.load()),
    async wasLost(mark) {
      const { restores, keptWrites } = await saved.load();
      return mark.restores < restores && mark.writeCount > keptWrites;
    },
    onRestore: restored.listen,
    reset: () => saved.update((now) => (now.writeCount === 0 ? now : { ...now, writeCount: 0 })),
  };
}
