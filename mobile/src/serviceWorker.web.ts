import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, type PrecacheEntry, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** Written in by the build. */
declare const APP_FILES: PrecacheEntry[];
declare const self: { skipWaiting: () => Promise<void> };

const PAGE_TIMEOUT_SECONDS = 1;

/** A proxy's error page must not replace an app that works without its server. */
const refuseErrorPages = {
  fetchDidSucceed: ({ response }: { response: Response }): Promise<Response> =>
    response.status < 500 ? Promise.resolve(response) : Promise.reject(new Error(response.statusText)),
};

// The server's page comes first, so a new release runs at the next start. It is not cached: its address can hold a barcode.
const page = new NetworkOnly({
  networkTimeoutSeconds: PAGE_TIMEOUT_SECONDS,
  plugins: [refuseErrorPages, new PrecacheFallbackPlugin({ fallbackURL: 'index.html' })],
});
registerRoute(new NavigationRoute(page));
precacheAndRoute(APP_FILES);

// An older release left waiting would be started offline on what the newer one has stored.
void self.skipWaiting();
clientsClaim();
