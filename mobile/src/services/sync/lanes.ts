import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '../../utils/emitter';
import { reportIfUnexpected } from '../../utils/errors';
import { backoffMs, inBackground } from '../../utils/tasks';
import { ApiError, NetworkError } from '../api/errors';
import { StorageFullError } from '../storage/storageFull';
import { nextInLane, type Scope } from './sendOrder';

export const MAIN_LANE = 'main';
/** Apart from the main lane, because scans are rate-limited. */
export const SCANS_LANE = 'scans';

/** After this many failures of its own, a change no longer holds up the others. */
const FAULTS_UNTIL_STUCK = 3;

export interface Lanes {
  /** The lanes that are waiting out a rate limit. */
  limitedLanes: StoreApi<readonly string[]>;
  /** Starts on new entries, if sending has begun. */
  open: () => void;
  /** Starts sending, and cuts short any backoff. */
  flush: () => void;
  /** Resolves once the scans and list edits are sent, or have failed once more. */
  tried: () => Promise<void>;
  stop: () => void;
}

interface LaneSource<Entry> {
  waiting: () => readonly Entry[];
  laneOf: (entry: Entry) => string;
  describe: (entry: Entry) => Scope;
  deliver: (entry: Entry) => Promise<void>;
  discard: (entry: Entry) => Promise<void>;
}

/** Counts only failures that may be caused by this change (a 500 or a bug), not outages or rate limits. */
function faultsIn(error: unknown): number {
  if (error instanceof StorageFullError) return FAULTS_UNTIL_STUCK;
  return Number(error instanceof ApiError ? error.status === 500 : !(error instanceof NetworkError));
}

/** Decides when each waiting entry is sent, and when it is tried again. */
export function createLanes<Entry extends object>(source: LaneSource<Entry>): Lanes {
  const limitedLanes = createStore<readonly string[]>(() => []);
  const running = new Map<string, { wake?: () => void }>();
  const failures = new WeakMap<Entry, { attempts: number; faults: number }>();
  const halts = createEmitter<string>();
  let state: 'idle' | 'sending' | 'stopped' = 'idle';
  let flushes = 0;

  const next = (name: string): ReturnType<typeof nextInLane<Entry>> =>
    nextInLane(
      source.waiting().filter((entry) => source.laneOf(entry) === name),
      (entry) => {
        const { attempts = 0, faults = 0 } = failures.get(entry) ?? {};
        return { ...source.describe(entry), attempts, isStuck: faults >= FAULTS_UNTIL_STUCK };
      },
    );

  /** Whether an entry that has not been tried may pass the one that failed. */
  function canMoveOn(name: string): boolean {
    const following = next(name);
    return following !== undefined && (following.isObsolete || !failures.has(following.entry));
  }

  async function waitBeforeRetry(name: string, error: unknown, attempts: number): Promise<void> {
    const limitSeconds = error instanceof ApiError && error.status === 429 && error.extra.retryAfterSeconds;
    if (limitSeconds) limitedLanes.setState((names) => [...names, name], true);
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, limitSeconds ? limitSeconds * 1000 : backoffMs(attempts));
      const wake = (): void => {
        clearTimeout(timer);
        resolve();
      };
      running.set(name, { wake });
      halts.emit(name);
    });
    if (limitSeconds) limitedLanes.setState((names) => names.filter((other) => other !== name), true);
  }

  async function drain(name: string): Promise<void> {
    running.set(name, {});
    for (let turn = next(name); turn && state === 'sending'; turn = next(name)) {
      const { entry, isObsolete } = turn;
      const flushesBefore = flushes;
      try {
        await (isObsolete ? source.discard(entry) : source.deliver(entry));
      } catch (error) {
        const { attempts = 0, faults = 0 } = failures.get(entry) ?? {};
        failures.set(entry, { attempts: attempts + 1, faults: faults + faultsIn(error) });
        if (faults === 0) reportIfUnexpected(error);
        // The network may have come back while this attempt was failing.
        const mustWait = flushes === flushesBefore && (isObsolete || !canMoveOn(name));
        if (state === 'sending' && mustWait) await waitBeforeRetry(name, error, attempts + 1);
      }
    }
    running.delete(name);
    halts.emit(name);
  }

  function open(): void {
    if (state !== 'sending') return;
    for (const name of new Set(source.waiting().map(source.laneOf))) {
      if (!running.has(name)) inBackground(drain(name));
      else if (canMoveOn(name)) running.get(name)?.wake?.();
    }
  }

  const halted = (name: string): Promise<void> =>
    new Promise((resolve) => {
      if (!running.has(name)) return resolve();
      const stopListening = halts.listen((other) => {
        if (other !== name) return;
        stopListening();
        resolve();
      });
    });

  return {
    limitedLanes,
    open,
    flush() {
      if (state === 'stopped') return;
      state = 'sending';
      flushes++;
      running.forEach((lane) => lane.wake?.());
      open();
    },
    tried: async () => void (await Promise.all([MAIN_LANE, SCANS_LANE].map(halted))),
    stop() {
      state = 'stopped';
      running.forEach((lane) => lane.wake?.());
    },
  };
}
