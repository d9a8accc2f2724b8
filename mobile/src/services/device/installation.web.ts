import { APP_PATH } from '@scanner/domain';

/** The worker downloads the whole app, which would slow the first scan down. */
const DELAY_MS = 3000;

export function keepAppForOffline(): void {
  // Browsers have no service workers over plain http or in some private windows. The app then needs the network.
  if (!('serviceWorker' in navigator)) return;
  setTimeout(() => {
    navigator.serviceWorker.register(`${APP_PATH}/service-worker.js`).catch(() => undefined);
  }, DELAY_MS);
}
