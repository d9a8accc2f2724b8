import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import type { AppProblem } from '../../types/feedback';
import { CancelledError } from '../../utils/errors';
import { inBackground, inBatches } from '../../utils/tasks';
import { deserialize, serialize } from './migrations';
import { watchOtherTabs } from './otherTabs';
import { StorageFullError, writeMakingRoom } from './storageFull';

/** `multiGet` compares each key with all the others, so its time grows with their square. */
const KEYS_PER_READ = 250;

/** Copies of what the server holds. Failing to store one loses nothing. */
const CACHE_KEY = /^(sheets\/|summaries\/|queries$)/;

/** A key with its new value; undefined removes it. */
export type Edit<Value = unknown> = readonly [key: string, value: Value | undefined];

/** One owner's part of the phone's storage. Each value has a key of its own, so writes never overwrite each other. */
export interface KeyValueStore {
  read: <Value>(key: string, schema: z.ZodType<Value>) => Promise<Value | undefined>;
  /** The whole folder, or only these keys of it. */
  readFolder: <Value>(
    folder: string,
    schema: z.ZodType<Value>,
    keys?: string[],
  ) => Promise<Map<string, Value>>;
  keysIn: (folder: string) => Promise<string[]>;
  /** Evicts caches to make room. If there is still none, it tells the person and throws. */
  write: (edits: readonly Edit[]) => Promise<void>;
  /** The same store, for background work: a failed write throws, but is not shown. */
  readonly quiet: KeyValueStore;
  /** Passes on what another browser tab writes under `prefix`, with the rest of each key. */
  follow: <Value>(prefix: string, schema: z.ZodType<Value>, apply: (edit: Edit<Value>) => void) => void;
  /** Empties the store for good: work still under way can no longer write to it. */
  destroy: () => Promise<void>;
}

const isCache = (edits: readonly Edit[]): boolean => edits.every(([key]) => CACHE_KEY.test(key));

export function openKeyValueStore(owner: string, report: (problem: AppProblem) => void): KeyValueStore {
  const root = `${owner}/`;
  let isDestroyed = false;

  async function keysUnder(prefix: string): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function quarantine(key: string, raw: string): Promise<void> {
    report({ kind: 'unreadable' });
    await AsyncStorage.setItem(`${root}unreadable/${Date.now()}/${key}`, raw);
    await AsyncStorage.removeItem(key);
  }

  async function readKeys<Value>(
    prefix: string,
    keys: string[],
    schema: z.ZodType<Value>,
  ): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    // Each batch is parsed as it arrives, so that thousands of values do not hold up a touch.
    for (const batch of inBatches(keys, KEYS_PER_READ)) {
      for (const [key, raw] of await AsyncStorage.multiGet(batch.map((name) => prefix + name))) {
        if (raw === null) continue;
        try {
          values.set(key.slice(prefix.length), deserialize(key, raw, schema));
        } catch {
          // With no room for the copy, the value stays where it is and the rest is still read.
          await quarantine(key, raw).catch(() => undefined);
        }
      }
    }
    return values;
  }

  async function write(edits: readonly Edit[]): Promise<void> {
    const latest = [...new Map(edits)];
    const saved = latest
      .filter(([, data]) => data !== undefined)
      .map(([key, data]): [string, string] => [root + key, serialize(data)]);
    const removed = latest.filter(([, data]) => data === undefined).map(([key]) => root + key);
    const save = async (): Promise<void> => (isDestroyed ? undefined : AsyncStorage.multiSet(saved));

    if (isDestroyed) throw new CancelledError('This storage was wiped.');
    await Promise.all([
      removed.length > 0 && AsyncStorage.multiRemove(removed),
      saved.length > 0 && writeMakingRoom(save, { isCache: isCache(edits) }),
    ]);
  }

  const quiet: KeyValueStore = {
    read: async (key, schema) => (await readKeys(root, [key], schema)).get(key),
    readFolder: async (folder, schema, keys) =>
      readKeys(`${root}${folder}/`, keys ?? (await keysUnder(`${root}${folder}/`)), schema),
    keysIn: (folder) => keysUnder(`${root}${folder}/`),

    write,
    get quiet() {
      return quiet;
    },

    follow: (prefix, schema, apply) =>
      watchOtherTabs((key) => {
        if (!key.startsWith(root + prefix)) return;
        const name = key.slice((root + prefix).length);
        inBackground(
          AsyncStorage.getItem(key)
            .then((raw) => (raw === null ? undefined : deserialize(key, raw, schema)))
            // That tab may run a newer release, whose values this one must leave alone.
            .then(
              (value) => apply([name, value]),
              () => undefined,
            ),
        );
      }),

    async destroy() {
      isDestroyed = true;
      const keys = await keysUnder(root);
      if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => root + key));
    },
  };

  return {
    ...quiet,
    write: (edits) =>
      write(edits).catch((error: unknown) => {
        if (error instanceof StorageFullError && !isCache(edits)) report({ kind: 'storageFull' });
        throw error;
      }),
  };
}

/** A failed write is still reported, but does not throw. The caller's value then lasts until the app closes. */
export function ignoringWriteErrors(storage: KeyValueStore): KeyValueStore {
  return {
    ...storage,
    write: (edits) => storage.write(edits).catch(() => undefined),
    quiet: { ...storage.quiet, write: (edits) => storage.quiet.write(edits).catch(() => undefined) },
  };
}
