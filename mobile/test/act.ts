/** Tabs and toasts end their animations from timers, which React wants inside `act` like any other update. */
import { act } from '@testing-library/react-native';

/** While an `act` is ending, React neither counts updates as inside it nor lets another start. */
let phase = 'outside';

export async function inAct(work) {
  phase = 'inside';
  try {
    await act(async () => {
      await work();
      phase = 'ending';
    });
  } finally {
    phase = 'outside';
  }
}

/** Call it again after `jest.useFakeTimers`, which replaces `setTimeout`. */
export function fireTimersInAct() {
  const startTimer = globalThis.setTimeout;

  function fire(callback) {
    if (phase === 'ending') startTimer(fire, 0, callback);
    else act(() => void callback());
  }

  globalThis.setTimeout = Object.assign(
    (callback, delay, ...values) => startTimer(fire, delay, () => callback(...values)),
    startTimer,
  );
}

fireTimersInAct();
