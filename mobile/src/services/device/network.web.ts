import type { Unsubscribe } from '../../utils/emitter';

/** NetInfo's web side listens only to `navigator.connection` where it exists, and so misses these events. */
export function watchNetwork(onChange: (isOnline: boolean) => void): Unsubscribe {
  const listening = new AbortController();
  const tell = (): void => onChange(navigator.onLine);
  for (const event of ['online', 'offline'])
    window.addEventListener(event, tell, { signal: listening.signal });
  tell();
  return () => listening.abort();
}
