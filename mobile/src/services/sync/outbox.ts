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
import type { Notice } from '../../types/notice';
import { createSignal } from '../../utils/signal';
import { backoffMs, createQueue, inBackground, untilDone } from '../../utils/tasks';
import { ApiError, isFinal } from '../api/failures';
import { type Collection, createCollection } from '../storage/collection';
import type { Edit, Shelf } from '../storage/shelf';

const LAST_REVISION = 'lastRevision';
const MAIN_LANE = 'main';

export interface OutboxEntry {
  revision: number;
  change: Change;
}

export interface Courier<Sent extends Change> {
  /** Each lane is sent in order and waits on its own, so a slow photo never holds up a tick. */
  lane?: (change: Sent) => string;
  send: (change: Sent, revision: number) => Promise<unknown>;
}

type Couriers<Kinds extends ChangeKind> = { [Kind in Kinds]?: Courier<ChangeOf<Kind>> };

export interface Outbox {
  waiting: StoreApi<readonly OutboxEntry[]>;
  refused: Collection<RefusedChange>;
  /** The lanes that are waiting out a rate limit. */
  limitedLanes: StoreApi<readonly string[]>;
  load: () => Promise<void>;
  /** `plan` runs once earlier changes are visible. Its changes are stored before any screen shows them. */
  add: (plan: () => Change[]) => Promise<void>;
  route: <Kind extends ChangeKind>(kind: Kind, courier: Courier<ChangeOf<Kind>>) => void;
  /** The entry leaves the outbox only after these have stored its effect. */
  onDelivered: (record: (change: Change) => Promise<void>) => void;
  /** Starts sending, and cuts short any backoff. */
  flush: () => void;
  /** Resolves once the main lane is empty, or has failed once more. */
  tried: () => Promise<void>;
  stop: () => void;
}

export function createOutbox(shelf: Shelf, report: (notice: Notice) => void): Outbox {
  const waiting = createStore<readonly OutboxEntry[]>(() => []);
  const limitedLanes = createStore<readonly string[]>(() => []);
  const refused = createCollection(shelf, 'refused', refusedChange);
  const couriers: Couriers<ChangeKind> = {};
  const recorders: ((change: Change) => Promise<void>)[] = [];
  const lanes = new Map<string, { wake?: () => void }>();
  const halts = createSignal<string>();
  const enqueue = createQueue();
  let lastRevision = 0;
  let state: 'idle' | 'sending' | 'stopped' = 'idle';
  let flushes = 0;

  const courierOf = <Kind extends ChangeKind>(kind: Kind): Courier<ChangeOf<Kind>> | undefined =>
    couriers[kind];
  const laneOf = ({ change }: OutboxEntry): string => courierOf(change.kind)?.lane?.(change) ?? MAIN_LANE;

  const load = untilDone(async () => {
    const [saved, last] = await Promise.all([
      shelf.readFolder('outbox', change),
      shelf.read(LAST_REVISION, z.number()),
    ]);
    const entries = [...saved].map(([key, change]) => ({ revision: Number(key), change }));
    lastRevision = last ?? 0;
    lineUp(entries);
  });

  function lineUp(entries: OutboxEntry[]): void {
    entries.sort((one, other) => one.revision - other.revision);
    lastRevision = Math.max(lastRevision, entries.at(-1)?.revision ?? 0);
    waiting.setState(entries, true);
  }

  shelf.follow('outbox/', change, ([key, change]) => {
    const others = waiting.getState().filter(({ revision }) => revision !== Number(key));
    lineUp(change ? [...others, { revision: Number(key), change }] : others);
  });

  async function deliver(entry: OutboxEntry): Promise<void> {
    const { change, revision } = entry;
    const courier = courierOf(change.kind);
    if (!courier) throw new Error(`Nothing sends ${change.kind}.`);
    try {
      await courier.send(change, revision);
      // Another tab was quicker, and may have recorded a later change since.
      if (!waiting.getState().some((other) => other.revision === revision)) return;
      for (const record of recorders) await record(change);
    } catch (error) {
      if (!isFinal(error)) throw error;
      await refused.write([[String(revision), { change, error: error.code }]]);
      report({ kind: 'refused', change, error: error.code });
    }
    await shelf.write([[`outbox/${revision}`, undefined]]);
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
        await shelf.write([...edits, [LAST_REVISION, lastRevision]]);
        waiting.setState((earlier) => [...earlier, ...entries], true);
        openLanes();
      }),
    route(kind, courier) {
      const ofThisKind: Couriers<typeof kind> = couriers;
      ofThisKind[kind] = courier;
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
