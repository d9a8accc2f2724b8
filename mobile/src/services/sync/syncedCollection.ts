import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Change, ChangeKind, ChangeOf } from '../../types/change';
import { coalesce, createQueue } from '../../utils/tasks';
import {
  applyEdits,
  createCollection,
  diffRows,
  isSameData,
  type LazyRows,
  type Rows,
} from '../storage/collection';
import type { Edit, KeyValueStore } from '../storage/keyValueStore';
import type { Outbox, OutboxEntry } from './outbox';

/** The edits that a change makes. `withoutRows` is for one that can be recorded without loading any row. */
type Effect<Row, Kind extends ChangeKind> =
  | ((change: ChangeOf<Kind>, rows: Rows<Row>) => Edit<Row>[])
  | { withoutRows: (change: ChangeOf<Kind>) => Edit<Row>[] };

/** The changes that bring a server that has lost data back to what the phone holds. */
export type Resend<Row> = (phone: Rows<Row>, server: Rows<Row>) => Change[];

interface SyncedCollectionOptions<Row> {
  folder: string;
  schema: z.ZodType<Row>;
  effects: { [Kind in ChangeKind]?: Effect<Row, Kind> };
  /**
   * All the server's rows. `known` are those last stored, or null after a restore, when nothing may be assumed.
   * `afterStore` runs once the rows are stored, which is when a cursor may move.
   */
  fetch: (
    known: Rows<Row> | null,
  ) => Promise<Rows<Row> | { rows: Rows<Row>; afterStore: () => Promise<void> }>;
  /** Without it, the rows are the server's alone, and follow it after a restore. */
  resend?: Resend<Row>;
}

export interface SyncedCollection<Row> extends LazyRows<Row> {
  /** The rows as shown now; empty until loaded. */
  current: () => Rows<Row>;
  /** These rows and those that wait to be sent, without loading the others. */
  peek: (keys: string[]) => Promise<Rows<Row>>;
  /** Takes the rows that waiting changes delete out of storage now, and not once they are sent. */
  purge: () => Promise<void>;
  /** After a restore, it first queues what the server lost. */
  refresh: () => Promise<void>;
  /** Whether the server was restored since the last refresh. */
  isResendDue: () => Promise<boolean>;
  /** The changes that give all the loaded rows to a new identity. */
  everything: () => Change[];
}

/** Puts each row that the server lacks or holds differently. With `remove`, also removes those that only it has. */
export function resendDifferences<Row>(changes: {
  put: (row: Row, key: string) => Change;
  remove?: (row: Row, key: string) => Change | null;
}): Resend<Row> {
  return (phone, server) => [
    ...[...server].flatMap(([key, row]) => (phone.has(key) ? null : changes.remove?.(row, key)) ?? []),
    ...[...phone].flatMap(([key, row]) => (isSameData(row, server.get(key)) ? [] : changes.put(row, key))),
  ];
}

/** The server's rows as last known, with the outbox's waiting changes laid over them. */
export function createSyncedCollection<Row>(
  storage: KeyValueStore,
  outbox: Outbox,
  { folder, schema, effects, fetch, resend = () => [] }: SyncedCollectionOptions<Row>,
): SyncedCollection<Row> {
  const effectOf = <Kind extends ChangeKind>(kind: Kind): Effect<Row, Kind> | undefined => effects[kind];

  function editsOf(change: Change, rows: Rows<Row>): Edit<Row>[] {
    const effect = effectOf(change.kind);
    return typeof effect === 'function' ? effect(change, rows) : (effect?.withoutRows(change) ?? []);
  }

  function withChanges(base: Rows<Row>, changes: Change[]): Rows<Row> {
    const next = new Map(base);
    for (const change of changes) applyEdits(next, editsOf(change, next));
    return next;
  }
  const ownChanges = (entries: readonly OutboxEntry[]): Change[] =>
    entries.map((entry) => entry.change).filter((change) => effectOf(change.kind));
  const withWaiting = (base: Rows<Row>): Rows<Row> =>
    withChanges(base, ownChanges(outbox.waiting.getState()));

  // Quiet: when these writes fail, the change stays in the outbox or the rows are fetched again.
  const confirmed = createCollection(storage.quiet, folder, schema);
  const rows = createStore<Rows<Row> | null>(() => null);
  const current = (): Rows<Row> => rows.getState() ?? new Map();
  const enqueue = createQueue();
  let deliveredDuringFetch: Change[] | null = null;

  function showWaitingChanges(): void {
    const base = confirmed.rows.getState();
    if (!base) return;
    const [shown, next] = [rows.getState(), new Map(withWaiting(base))];
    // An effect makes a new row each time. An equal one keeps its identity, so that it is not drawn again.
    for (const [key, row] of shown ?? [])
      if (next.get(key) !== row && isSameData(next.get(key), row)) next.set(key, row);
    if (shown?.size === next.size && [...next].every(([key, row]) => shown.get(key) === row)) return;
    rows.setState(next, true);
  }
  confirmed.rows.subscribe(showWaitingChanges);
  // Ignore other collections' changes, or each tick on a list would copy all of history.
  outbox.waiting.subscribe(
    (now, before) => ownChanges(now).length !== ownChanges(before).length && showWaitingChanges(),
  );

  const record = (change: Change): Promise<void> =>
    enqueue(async () => {
      const needsRows = typeof effectOf(change.kind) === 'function';
      await confirmed.write(editsOf(change, needsRows ? await confirmed.load() : new Map()));
    });
  outbox.onDelivered(async (change) => {
    if (!effectOf(change.kind)) return;
    deliveredDuringFetch?.push(change);
    await record(change);
  });
  outbox.onUnstoredDeletion(async (change) => effectOf(change.kind) && record(change));

  const resentKey = `resent/${folder}`;
  const isResendDue = async (): Promise<boolean> => {
    const restores = await outbox.restoreDetector.restores();
    return restores > 0 && restores !== (await storage.read(resentKey, z.number()));
  };

  async function refresh(): Promise<void> {
    // A change that leaves the outbox meanwhile may be missing from the answer, and is laid over it.
    const delivered: Change[] = (deliveredDuringFetch = []);
    const [restores, mustResend] = [await outbox.restoreDetector.restores(), await isResendDue()];
    const known = await enqueue(confirmed.load);
    const answer = await fetch(mustResend ? null : known);
    // This very request revealed a restore. Storing its answer would erase what only the phone still has.
    if (restores !== (await outbox.restoreDetector.restores())) return refresh();

    const { rows: fetched, afterStore } = 'afterStore' in answer ? answer : { rows: answer };
    if (mustResend) {
      await outbox.add(() => resend(current(), withWaiting(withChanges(fetched, delivered))));
    }
    await enqueue(async () =>
      confirmed.write(diffRows(await confirmed.load(), withChanges(fetched, delivered))),
    );
    await afterStore?.();
    if (mustResend) await storage.quiet.write([[resentKey, restores]]);
  }

  return {
    rows,
    current,
    isResendDue,
    peek: (keys) => confirmed.peek(keys).then(withWaiting),
    purge: () =>
      enqueue(async () => {
        const deleted = [...(await confirmed.load()).keys()].filter((key) => !current().has(key));
        await confirmed.write(deleted.map((key) => [key, undefined]));
      }),
    everything: () => resend(current(), new Map()),
    load: () => outbox.load().then(() => confirmed.load().then(current)),
    refresh: coalesce(() => refresh().finally(() => (deliveredDuringFetch = null))),
  };
}
