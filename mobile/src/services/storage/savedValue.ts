import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createQueue, untilDone } from '../../utils/tasks';
import type { Shelf } from './shelf';

export interface SavedValue<Value> {
  value: StoreApi<Value>;
  load: () => Promise<Value>;
  /** Screens see the new value once it is stored. */
  update: (next: (current: Value) => Value) => Promise<void>;
}

export function createSavedValue<Value>(
  shelf: Shelf,
  key: string,
  schema: z.ZodType<Value>,
  initial: Value,
): SavedValue<Value> {
  const value = createStore(() => initial);
  const enqueue = createQueue();
  const readOnce = untilDone(async () => value.setState((await shelf.read(key, schema)) ?? initial, true));
  const load = (): Promise<Value> => readOnce().then(value.getState);

  shelf.follow(key, schema, ([rest, saved]) => rest === '' && value.setState(saved ?? initial, true));

  return {
    value,
    load,
    update: (next) =>
      enqueue(async () => {
        const current = await load();
        const updated = next(current);
        if (updated === current) return;
        await shelf.write([[key, updated]]);
        value.setState(updated, true);
      }),
  };
}
