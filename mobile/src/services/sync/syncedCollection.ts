import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Change, ChangeKind, ChangeOf } from '../../types/change';
import { coalesce, createQueue } from '../../utils/tasks';
import { applyEdits, createCollection, diffRows, type LazyRows, type Rows } from '../storage/collection';
import type { Edit, KeyValueStore } from '../storage/keyValueStore';
import type { Outbox, OutboxEntry } from './outbox';

type Effect<Row, Kind extends ChangeKind> = (change: ChangeOf<Kind>, rows: Rows<Row>) => Edit<Row>[];

interface SyncedCollectionOptions<Row> {
  folder: string;
  schema: z.ZodType<Row>;
  /** What each kind of change does to the rows. One that takes no `rows` is recorded without loading them. */
  effects: { [Kind in ChangeKind]?: Effect<Row, Kind> };
  fetch: () => Promise<Rows<Row>>;
}

export interface SyncedCollection<Row> extends LazyRows<Row> {
  /** The rows as shown now; empty until loaded. */
  current: () => Rows<Row>;
  refresh: () => Promise<void>;
}

/** The server's rows as last known, with the outbox's waiting changes laid over them. */
export function createSyncedCollection<Row>(
  storage: KeyValueStore,
  outbox: Outbox,
  plan: SyncedCollectionOptions<Row>,
): SyncedCollection<Row> {
  const effectOf = <Kind extends ChangeKind>(kind: Kind): Effect<Row, Kind> | undefined => plan.effects[kind];

  function withChanges(base: Rows<Row>, changes: Change[]): Rows<Row> {
    const next = new Map(base);
    for (const change of changes) applyEdits(next, effectOf(change.kind)?.(change, next) ?? []);
    return next;
  }
  const ownChanges = (entries: readonly OutboxEntry[]): Change[] =>
    entries.map((entry) => entry.change).filter((change) => effectOf(change.kind));

  const confirmed = createCollection(storage, plan.folder, plan.schema);
  const rows = createStore<Rows<Row> | null>(() => null);
  const enqueue = createQueue();
  let deliveredDuringFetch: Change[] | null = null;

  function applyPendingChanges(): void {
    const base = confirmed.rows.getState();
    if (!base) return;
    const next = withChanges(base, ownChanges(outbox.waiting.getState()));
    const shown = rows.getState();
    if (shown?.size === next.size && [...next].every(([key, row]) => shown.get(key) === row)) return;
    rows.setState(next, true);
  }
  confirmed.rows.subscribe(applyPendingChanges);
  // A tick must not cost a copy of all history.
  outbox.waiting.subscribe(
    (now, before) => ownChanges(now).length !== ownChanges(before).length && applyPendingChanges(),
  );

  outbox.onDelivered(async (change) => {
    const effect = effectOf(change.kind);
    if (!effect) return;
    deliveredDuringFetch?.push(change);
    await enqueue(async () =>
      confirmed.write(effect(change, effect.length > 1 ? await confirmed.load() : new Map())),
    );
  });

  const current = (): Rows<Row> => rows.getState() ?? new Map();

  return {
    rows,
    current,
    load: () => outbox.load().then(() => confirmed.load().then(current)),
    refresh: coalesce(async () => {
      const delivered: Change[] = (deliveredDuringFetch = []);
      try {
        // A change that left the outbox meanwhile may be missing from this answer, and nothing covers it any more.
        const fetched = withChanges(await plan.fetch(), delivered);
        await enqueue(async () => confirmed.write(diffRows(await confirmed.load(), fetched)));
      } finally {
        deliveredDuringFetch = null;
      }
    }),
  };
}
