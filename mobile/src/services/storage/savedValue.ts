import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createQueue, onceUntilSuccess } from '../../utils/tasks';
import type { KeyValueStore } from './keyValueStore';

export interface SavedValue<Value> {
  value: StoreApi<Value>;
  load: () => Promise<Value>;
  /** Screens see the new value once it is stored. */
  update: (next: (current: Value) => Value) => Promise<void>;
}

export function createSavedValue<Value>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
  initial: Value,
): SavedValue<Value> {
  const value = createStore(() => initial);
  const enqueue = createQueue();
  const readOnce = onceUntilSuccess(async () =>
    value.setState((await storage.read(key, schema)) ?? initial, true),
  );
  const load = (): Promise<Value> => readOnce().then(value.getState);

  storage.follow(key, schema, ([rest, saved]) => rest === '' && value.setState(saved ?? initial, true));

  return {
    value,
    load,
    update: (next) =>
      enqueue(async () => {
        const current = await load();
        const updated = next(current);
        if (updated === current) return;
        await storage.write([[key, updated]]);
        value.setState(updated, true);
      }),
  };
}
