import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { inBackground, onceUntilSuccess } from '../../utils/tasks';
import type { Edit, KeyValueStore } from './keyValueStore';

export type Rows<Row> = ReadonlyMap<string, Row>;

/** Rows that screens can watch. They are null until something asks for them, which keeps start-up short. */
export interface LazyRows<Row> {
  rows: StoreApi<Rows<Row> | null>;
  load: () => Promise<Rows<Row>>;
  /** What a peek found, until the rows are loaded. */
  peeked?: Rows<Row>;
}

export interface Collection<Row> extends LazyRows<Row> {
  /** Reads a few rows, for a screen that shows them first and then loads all. */
  peek: (keys: string[]) => Promise<Rows<Row>>;
  /** Works without loading. */
  write: (edits: readonly Edit<Row>[]) => Promise<void>;
}

export function applyEdits<Row>(rows: Map<string, Row>, edits: readonly Edit<Row>[]): Map<string, Row> {
  for (const [key, row] of edits) {
    if (row === undefined) rows.delete(key);
    else rows.set(key, row);
  }
  return rows;
}

/** The edits that turn `rows` into `target`. Equal rows are left alone, so that they are not drawn again. */
export function diffRows<Row>(rows: Rows<Row>, target: Rows<Row>): Edit<Row>[] {
  const gone = [...rows.keys()].filter((key) => !target.has(key)).map((key): Edit<Row> => [key, undefined]);
  return [...gone, ...[...target].filter(([key, row]) => !isSameData(rows.get(key), row))];
}

export function isSameData(one: unknown, other: unknown): boolean {
  if (typeof one !== 'object' || typeof other !== 'object' || one === null || other === null)
    return one === other;
  const [first, second] = [one as Record<string, unknown>, other as Record<string, unknown>];
  return Object.keys({ ...first, ...second }).every((key) => isSameData(first[key], second[key]));
}

export function createCollection<Row>(
  storage: KeyValueStore,
  folder: string,
  schema: z.ZodType<Row>,
): Collection<Row> {
  const rows = createStore<Rows<Row> | null>(() => null);
  const peeked = new Map<string, Row>();
  let isWanted = false;

  const readOnce = onceUntilSuccess(async () =>
    rows.setState(await storage.readFolder(folder, schema), true),
  );

  async function load(): Promise<Rows<Row>> {
    isWanted = true;
    await readOnce();
    peeked.clear();
    return rows.getState() ?? new Map();
  }

  async function show(edits: readonly Edit<Row>[]): Promise<void> {
    if (!isWanted) return;
    await load();
    rows.setState((current) => applyEdits(new Map(current), edits), true);
  }

  storage.follow(`${folder}/`, schema, (edit) => inBackground(show([edit])));

  return {
    rows,
    load,
    peeked,
    async peek(keys) {
      const found = await storage.readFolder(folder, schema, keys);
      if (!rows.getState()) applyEdits(peeked, [...found]);
      return found;
    },
    async write(edits) {
      if (edits.length === 0) return;
      await storage.write(edits.map(([key, row]) => [`${folder}/${key}`, row]));
      await show(edits);
    },
  };
}
