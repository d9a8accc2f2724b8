import type { AppProblem } from '../types/feedback';
import { createEmitter, type Emitter } from '../utils/emitter';

/** Buffers the problems raised before a screen listens, as during start-up, so that none is lost. */
export function createProblemEmitter(): Emitter<AppProblem> {
  const emitter = createEmitter<AppProblem>();
  const undelivered: AppProblem[] = [];
  let listeners = 0;

  return {
    emit: (problem) => (listeners > 0 ? emitter.emit(problem) : void undelivered.push(problem)),
    listen(listener) {
      listeners++;
      undelivered.splice(0).forEach(listener);
      const stop = emitter.listen(listener);
      return () => {
        listeners--;
        stop();
      };
    },
  };
}
