import type { Notice } from '../types/notice';
import { createSignal, type Signal } from '../utils/signal';

/** Notices raised before a screen listens, as during start-up, wait for it. */
export function createNotices(): Signal<Notice> {
  const signal = createSignal<Notice>();
  const unheard: Notice[] = [];
  let listeners = 0;

  return {
    emit: (notice) => (listeners > 0 ? signal.emit(notice) : void unheard.push(notice)),
    listen(listener) {
      listeners++;
      unheard.splice(0).forEach(listener);
      const stop = signal.listen(listener);
      return () => {
        listeners--;
        stop();
      };
    },
  };
}
