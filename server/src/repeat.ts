import type { Log } from './dependencies';
import { logFailure } from './http/errors';

/** Runs a job now and then at each interval, never two at once. A failure is logged under `name`. */
export function repeatEvery(
  intervalMs: number,
  name: string,
  log: Log,
  job: () => Promise<void>,
): { stop(): Promise<void> } {
  const run = (): Promise<void> => job().catch((error: unknown) => logFailure(log, name, error));
  let running = run();
  const timer = setInterval(() => {
    running = running.then(run);
  }, intervalMs);

  return {
    stop: () => {
      clearInterval(timer);
      return running;
    },
  };
}
