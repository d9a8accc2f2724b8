import { z } from 'zod';

import { createQueue } from '../../utils/tasks';
import { ignoringWriteErrors, type KeyValueStore } from '../storage/keyValueStore';
import { createSavedValue } from '../storage/savedValue';

/**
 * An identity outlives a reinstall, in the keychain, but the outbox's counter does not. So each installation
 * asks once for the highest revision that the server has seen, and shifts its own above it.
 */
export function createRevisionOffset(
  storage: KeyValueStore,
  fetchLastRevision: () => Promise<number>,
): (lowest: number) => Promise<number> {
  const saved = createSavedValue(
    ignoringWriteErrors(storage.quiet),
    'revisionOffset',
    z.number().nullable(),
    null,
  );
  const enqueue = createQueue();

  return (lowest) =>
    enqueue(async () => {
      const offset = (await saved.load()) ?? Math.max(0, (await fetchLastRevision()) + 1 - lowest);
      await saved.update(() => offset);
      return offset;
    });
}
