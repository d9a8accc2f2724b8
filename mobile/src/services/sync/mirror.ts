import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Change, ChangeKind, ChangeOf } from '../../types/change';
import { coalesce, createQueue } from '../../utils/tasks';
import { applyEdits, createCollection, editsToward, type LazyRows, type Rows } from '../storage/collection';
import type { Edit, Shelf } from '../storage/shelf';
import type { Outbox } from './outbox';

const REFRESH_ATTEMPTS = 3;

interface MirrorPlan<Row> {
  folder: string;
  schema: z.ZodType<Row>;
  /** What each kind of change does to the rows. One that takes no `rows` is recorded without loading them. */
  effects: { [Kind in ChangeKind]?: (change: ChangeOf<Kind>, rows: Rows<Row>) => Edit<Row>[] };
  fetch: () => Promise<Rows<Row>>;
}

export interface Mirror<Row> extends LazyRows<Row> {
  /** The rows as shown now; empty until loaded. */
  current: () => Rows<Row>;
  refresh: () => Promise<void>;
}

/** The server's rows as last known, with the outbox's waiting changes laid over them. */
export function createMirror<Row>(shelf: Shelf, outbox: Outbox, plan: MirrorPlan<Row>): Mirror<Row> {
  type Effect = (change: Change, rows: Rows<Row>) => Edit<Row>[];
  const effectOf = (change: Change): Effect | undefined => plan.effects[change.kind] as Effect | undefined;

  const confirmed = createCollection(shelf, plan.folder, plan.schema);
  const rows = createStore<Rows<Row> | null>(() => null);
  const enqueue = createQueue();
  let deliveries = 0;

  function layOver(): void {
    const base = confirmed.rows.getState();
    if (!base) return;
    const next = new Map(base);
    for (const { change } of outbox.waiting.getState())
      applyEdits(next, effectOf(change)?.(change, next) ?? []);

    const shown = rows.getState();
    if (shown?.size === next.size && [...next].every(([key, row]) => shown.get(key) === row)) return;
    rows.setState(next, true);
  }
  confirmed.rows.subscribe(layOver);
  outbox.waiting.subscribe(layOver);

  outbox.onDelivered(async (change) => {
    const effect = effectOf(change);
    if (!effect) return;
    deliveries++;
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
      for (let attempt = 0; attempt < REFRESH_ATTEMPTS; attempt++) {
        const before = deliveries;
        const fetched = await plan.fetch();
        // A change that left the outbox meanwhile may be missing from this answer, and nothing covers it any more.
        if (deliveries !== before) continue;
        return enqueue(async () => confirmed.write(editsToward(await confirmed.load(), fetched)));
      }
    }),
  };
}
