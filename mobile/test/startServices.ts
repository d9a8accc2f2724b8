/**
 * The app without its screens, on a clock that moves only when told.
 *
 *   const { app, shopper, notices } = await startServices();   // again: a restart
 *   await pass(8000);                                          // lets timers fire and requests finish
 */
import { backend } from './backend';
import { startProcess } from './process';

const STEP_MS = 500;

beforeEach(() => {
  const doNotFake = ['nextTick', 'queueMicrotask', 'setImmediate'];
  jest.useFakeTimers({ now: new Date('2027-01-09T10:00:00Z'), doNotFake });
  backend.store.feed.recallsCheckedAt = new Date().toISOString();
});

export async function pass(ms = 0) {
  await backend.quiet();
  for (let left = ms; left > 0; left -= STEP_MS) {
    jest.advanceTimersByTime(Math.min(left, STEP_MS));
    await backend.quiet();
  }
}

/** `hasScreen: false` is a process that the system started for the background check. */
export async function startServices({ hasScreen = true, ...options } = {}) {
  const problems = [];
  const started = await startProcess(options, async (app) => {
    app.problems.listen((problem) => problems.push(problem));
    await app.load();
    return hasScreen ? app.run() : () => undefined;
  });
  await pass();
  return Object.assign(started, { problems });
}

/** Rows as `{ 'repurchase/<barcode or text>': { ticked, quantity } }`, from the phone or from the backend. */
export const listsOf = (rows) =>
  Object.fromEntries(
    [...rows.values()].map(({ list, barcode, text, ticked, quantity }) => [
      `${list}/${barcode ?? text}`,
      { ticked, quantity },
    ]),
  );

export const waitingKinds = (shopper) => shopper.outbox.waiting.getState().map(({ change }) => change.kind);
