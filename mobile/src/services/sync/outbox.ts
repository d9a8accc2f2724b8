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
import { createEmitter } from '../../utils/emitter';
import { backoffMs, createQueue, inBackground, onceUntilSuccess } from '../../utils/tasks';
import { ApiError, isPermanentError } from '../api/errors';
import { type Collection, createCollection } from '../storage/collection';
import type { Edit, KeyValueStore } from '../storage/keyValueStore';

const LAST_REVISION = 'lastRevision';
const MAIN_LANE = 'main';

export interface OutboxEntry {
  revision: number;
  change: Change;
}

export interface ChangeSender<Sent extends Change> {
  /** Each lane is sent in order and waits on its own, so a slow photo never holds up a tick. */
  lane?: (change: Sent) => string;
  send: (change: Sent, revision: number) => Promise<unknown>;
}

type ChangeSenders<Kinds extends ChangeKind> = { [Kind in Kinds]?: ChangeSender<ChangeOf<Kind>> };

export interface Outbox {
  waiting: StoreApi<readonly OutboxEntry[]>;
  refused: Collection<RefusedChange>;
  /** The lanes that are waiting out a rate limit. */
  limitedLanes: StoreApi<readonly string[]>;
  load: () => Promise<void>;
  /** `plan` runs once earlier changes are visible. Its changes are stored before any screen shows them. */
  add: (plan: () => Change[]) => Promise<void>;
  route: <Kind extends ChangeKind>(kind: Kind, sender: ChangeSender<ChangeOf<Kind>>) => void;
  /** The entry leaves the outbox only after these have stored its effect. */
  onDelivered: (record: (change: Change) => Promise<void>) => void;
  /** Starts sending, and cuts short any backoff. */
  flush: () => void;
  /** Resolves once the main lane is empty, or has failed once more. */
  tried: () => Promise<void>;
  stop: () => void;
}

export function createOutbox(storage: KeyValueStore, report: (problem: AppProblem) => void): Outbox {
  const waiting = createStore<readonly OutboxEntry[]>(() => []);
  const limitedLanes = createStore<readonly string[]>(() => []);
  const refused = createCollection(storage, 'refused', refusedChange);
  const senders: ChangeSenders<ChangeKind> = {};
  const recorders: ((change: Change) => Promise<void>)[] = [];
  const lanes = new Map<string, { wake?: () => void }>();
  const halts = createEmitter<string>();
  const enqueue = createQueue();
  let lastRevision = 0;
  let state: 'idle' | 'sending' | 'stopped' = 'idle';
  let flushes = 0;

  const senderOf = <Kind extends ChangeKind>(kind: Kind): ChangeSender<ChangeOf<Kind>> | undefined =>
    senders[kind];
  const laneOf = ({ change }: OutboxEntry): string => senderOf(change.kind)?.lane?.(change) ?? MAIN_LANE;

  const load = onceUntilSuccess(async () => {
    const [saved, last] = await Promise.all([
      storage.readFolder('outbox', change),
      storage.read(LAST_REVISION, z.number()),
    ]);
    const entries = [...saved].map(([key, change]) => ({ revision: Number(key), change }));
    lastRevision = last ?? 0;
    setPending(entries);
  });

  function setPending(entries: OutboxEntry[]): void {
    entries.sort((one, other) => one.revision - other.revision);
    lastRevision = Math.max(lastRevision, entries.at(-1)?.revision ?? 0);
    waiting.setState(entries, true);
  }

  storage.follow('outbox/', change, ([key, change]) => {
    const others = waiting.getState().filter(({ revision }) => revision !== Number(key));
    setPending(change ? [...others, { revision: Number(key), change }] : others);
  });

  async function deliver(entry: OutboxEntry): Promise<void> {
    const { change, revision } = entry;
    const sender = senderOf(change.kind);
    if (!sender) throw new Error(`Nothing sends ${change.kind}.`);
    try {
      await sender.send(change, revision);
      // Another tab was quicker, and may have recorded a later change since.
      if (!waiting.getState().some((other) => other.revision === revision)) return;
      for (const record of recorders) await record(change);
    } catch (error) {
      if (!isPermanentError(error)) throw error;
      await refused.write([[String(revision), { change, error: error.code }]]);
      report({ kind: 'refused', change, error: error.code });
    }
    await storage.write([[`outbox/${revision}`, undefined]]);
    waiting.setState((entries) => entries.filter((other) => other.revision !== revision), true);
  }

  async function rest(name: string, error: unknown, failures: number): Promise<void> {
    const limitSeconds = error instanceof ApiError && error.status === 429 && error.extra.retryAfterSeconds;
    if (limitSeconds) limitedLanes.setState((names) => [...names, name], true);
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, limitSeconds ? limitSeconds * 1000 : backoffMs(failures));
      const wake = (): void => {
        clearTimeout(timer);
        resolve();
      };
      lanes.set(name, { wake });
      halts.emit(name);
    });
    if (limitSeconds) limitedLanes.setState((names) => names.filter((other) => other !== name), true);
  }

  async function drain(name: string): Promise<void> {
    lanes.set(name, {});
    for (let failures = 0; state === 'sending';) {
      const entry = waiting.getState().find((candidate) => laneOf(candidate) === name);
      if (!entry) break;
      const flushesBefore = flushes;
      try {
        await deliver(entry);
        failures = 0;
      } catch (error) {
        // The network may have come back while this attempt was failing.
        if (state === 'sending' && flushes === flushesBefore) await rest(name, error, ++failures);
      }
    }
    lanes.delete(name);
    halts.emit(name);
  }

  function openLanes(): void {
    if (state !== 'sending') return;
    for (const name of new Set(waiting.getState().map(laneOf)))
      if (!lanes.has(name)) inBackground(drain(name));
  }

  return {
    waiting,
    refused,
    limitedLanes,
    load,
    add: (plan) =>
      enqueue(async () => {
        await load();
        // Starting from the clock keeps revisions rising across a reinstall; the counter, when the clock is set back.
        lastRevision = Math.max(lastRevision, Date.now());
        const entries = plan().map((change) => ({ revision: ++lastRevision, change }));
        if (entries.length === 0) return;
        const edits = entries.map(({ revision, change }): Edit => [`outbox/${revision}`, change]);
        await storage.write([...edits, [LAST_REVISION, lastRevision]]);
        waiting.setState((earlier) => [...earlier, ...entries], true);
        openLanes();
      }),
    route(kind, sender) {
      const ofThisKind: ChangeSenders<typeof kind> = senders;
      ofThisKind[kind] = sender;
    },
    onDelivered: (record) => void recorders.push(record),
    flush() {
      if (state === 'stopped') return;
      state = 'sending';
      flushes++;
      lanes.forEach((lane) => lane.wake?.());
      openLanes();
    },
    tried: () =>
      new Promise((resolve) => {
        if (!lanes.has(MAIN_LANE)) return resolve();
        const stopListening = halts.listen((name) => {
          if (name !== MAIN_LANE) return;
          stopListening();
          resolve();
        });
      }),
    stop() {
      state = 'stopped';
      lanes.forEach((lane) => lane.wake?.());
    },
  };
}
