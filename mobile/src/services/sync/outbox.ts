import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Change,
  change,
  type ChangeKind,
  type ChangeOf,
  type RefusedChange,
  refusedChange,
} from '../../types/change';
import type { AppProblem } from '../../types/feedback';
import { createQueue, onceUntilSuccess } from '../../utils/tasks';
import { isPermanentError } from '../api/errors';
import { type Collection, createCollection } from '../storage/collection';
import type { Edit, KeyValueStore } from '../storage/keyValueStore';
import { StorageFullError } from '../storage/storageFull';
import { createLanes, type Lanes, MAIN_LANE } from './lanes';
import { createRestoreDetector, type RestoreDetector } from './restoreDetector';
import { covers, type Scope } from './sendOrder';

const LAST_REVISION = 'lastRevision';

export interface OutboxEntry {
  revision: number;
  change: Change;
}

export interface ChangeSender<Sent extends Change> {
  /** Each lane is sent in order and waits on its own, so a slow photo never holds up a tick. */
  lane?: (change: Sent) => string;
  /**
   * What it changes, such as `scans/ID`. A change that keeps failing is passed by later ones, except those
   * whose subject is the same or the start of it, such as `scans/`.
   */
  subject?: (change: Sent) => string;
  /** Both supersede a failing change to the same subject. A deletion also works with storage full. */
  action?: 'replace' | 'delete';
  send: (change: Sent, revision: number) => Promise<unknown>;
}

type ChangeSenders<Kinds extends ChangeKind> = { [Kind in Kinds]?: ChangeSender<ChangeOf<Kind>> };
type ChangeListener = (change: Change) => Promise<void>;

export interface Outbox extends Omit<Lanes, 'open'> {
  waiting: StoreApi<readonly OutboxEntry[]>;
  refused: Collection<RefusedChange>;
  restoreDetector: RestoreDetector;
  load: () => Promise<void>;
  /** `plan` runs once earlier changes are visible. Its changes are stored before any screen shows them. */
  add: (plan: () => Change[]) => Promise<void>;
  route: <Kind extends ChangeKind>(kind: Kind, sender: ChangeSender<ChangeOf<Kind>>) => void;
  /** The entry leaves the outbox only after these have stored its effect. */
  onDelivered: (record: ChangeListener) => void;
  /** A deletion found no room in the outbox. These remove what it deletes at once, which makes room. */
  onUnstoredDeletion: (remove: ChangeListener) => void;
}

/** `revisionOffset` is added to each revision that is sent. It is given the lowest that waits. */
export function createOutbox(
  storage: KeyValueStore,
  report: (problem: AppProblem) => void,
  revisionOffset: (lowest: number) => Promise<number> = () => Promise.resolve(0),
): Outbox {
  const waiting = createStore<readonly OutboxEntry[]>(() => []);
  const refused = createCollection(storage.quiet, 'refused', refusedChange);
  const senders: ChangeSenders<ChangeKind> = {};
  const recorders: ChangeListener[] = [];
  const removers: ChangeListener[] = [];
  const enqueue = createQueue();
  let lastRevision = 0;

  const senderOf = <Kind extends ChangeKind>(kind: Kind): ChangeSender<ChangeOf<Kind>> | undefined =>
    senders[kind];

  const describe = ({ change }: OutboxEntry): Scope => ({
    subject: senderOf(change.kind)?.subject?.(change),
    overwrites: senderOf(change.kind)?.action !== undefined,
  });

  const { open, ...lanes } = createLanes({
    waiting: waiting.getState,
    laneOf: ({ change }) => senderOf(change.kind)?.lane?.(change) ?? MAIN_LANE,
    describe,
    deliver,
    discard,
  });

  const load = onceUntilSuccess(async () => {
    const [saved, last] = await Promise.all([
      storage.readFolder('outbox', change),
      storage.read(LAST_REVISION, z.number()),
    ]);
    lastRevision = Math.max(lastRevision, last ?? 0);
    setWaiting([...saved].map(([key, change]) => ({ revision: Number(key), change })));
  });

  function setWaiting(entries: OutboxEntry[]): void {
    entries.sort((one, other) => one.revision - other.revision);
    lastRevision = Math.max(lastRevision, entries.at(-1)?.revision ?? 0);
    waiting.setState(entries, true);
  }

  storage.follow(LAST_REVISION, z.number(), ([, last = 0]) => (lastRevision = Math.max(lastRevision, last)));
  storage.follow('outbox/', change, ([key, change]) => {
    const others = waiting.getState().filter(({ revision }) => revision !== Number(key));
    setWaiting(change ? [...others, { revision: Number(key), change }] : others);
  });

  async function discard({ revision }: OutboxEntry): Promise<void> {
    await storage.write([[`outbox/${revision}`, undefined]]);
    waiting.setState((entries) => entries.filter((other) => other.revision !== revision), true);
  }

  async function deliver(entry: OutboxEntry): Promise<void> {
    const { change, revision } = entry;
    const sender = senderOf(change.kind);
    if (!sender) throw new Error(`Nothing sends ${change.kind}.`);
    const offset = await revisionOffset(waiting.getState()[0]?.revision ?? revision);
    try {
      await sender.send(change, revision + offset);
      // Another tab was quicker, and may have recorded a later change since.
      if (!waiting.getState().some((other) => other.revision === revision)) return;
      for (const record of recorders) await record(change);
    } catch (error) {
      if (!isPermanentError(error)) throw error;
      await refused.write([[String(revision), { change, error: error.code }]]);
      report({ kind: 'refused', change, error: error.code });
    }
    await discard(entry);
  }

  async function store(entries: OutboxEntry[]): Promise<void> {
    const edits = entries.map(({ revision, change }): Edit => [`outbox/${revision}`, change]);
    try {
      await storage.quiet.write([[LAST_REVISION, lastRevision], ...edits]);
    } catch (error) {
      // A browser stores the keys that fit. They would be sent after a restart, although the edit failed.
      await storage.quiet.write(edits.map(([key]) => [key, undefined]));
      throw error;
    }
  }

  async function storeWhenFull(entries: OutboxEntry[], error: unknown): Promise<void> {
    if (!(error instanceof StorageFullError)) throw error;
    if (entries.some(({ change }) => senderOf(change.kind)?.action !== 'delete')) {
      report({ kind: 'storageFull' });
      throw error;
    }
    for (const deletion of entries) {
      for (const earlier of waiting.getState())
        if (covers(describe(deletion), describe(earlier))) await discard(earlier);
      for (const remove of removers) await remove(deletion.change);
    }
    // If even that made no room, they are sent from memory.
    await store(entries).catch(() => report({ kind: 'storageFull' }));
  }

  return {
    ...lanes,
    waiting,
    refused,
    restoreDetector: createRestoreDetector(storage),
    load,
    add: (plan) =>
      enqueue(async () => {
        await load();
        // The clock only keeps two browser tabs from taking one number. Order never depends on it.
        lastRevision = Math.max(lastRevision, Date.now());
        const entries = plan().map((change) => ({ revision: ++lastRevision, change }));
        if (entries.length === 0) return;
        await store(entries).catch((error: unknown) => storeWhenFull(entries, error));
        waiting.setState((earlier) => [...earlier, ...entries], true);
        open();
      }),
    route(kind, sender) {
      const ofThisKind: ChangeSenders<typeof kind> = senders;
      ofThisKind[kind] = sender;
    },
    onDelivered: (record) => void recorders.push(record),
    onUnstoredDeletion: (remove) => void removers.push(remove),
  };
}
