import { APP_PATH } from '@scanner/domain';

const OUTSIDE_PAGE = '<!doctype html><title>Outside page</title><link rel="icon" href="data:,">';

/** Stands between a phone and the world: lets only our server through, and notes what should not happen. */
export async function guardNetwork(context, serverUrl) {
  const isOurs = (address) => new URL(address).host === new URL(serverUrl).host;
  const faults = [];
  const allowedPages = [];
  const openedPages = [];
  const sockets = new Set();
  let offline = false;

  context.on('weberror', (failure) => faults.push(`page error: ${failure.error().stack ?? failure.error()}`));
  context.on('console', (line) => line.text().startsWith('Unexpected error:') && faults.push(line.text()));

  await context.route(/^https?:/, async (route) => {
    const address = route.request().url();
    if (isOurs(address)) {
      if (!offline) return route.continue();
      // On a phone the app's own files are installed, so it starts without a network.
      const isInstalled = address.startsWith(`${serverUrl}${APP_PATH}/`);
      return isInstalled
        ? route.fulfill({ response: await route.fetch() })
        : route.abort('internetdisconnected');
    }
    if (route.request().isNavigationRequest() && allowedPages.some((start) => address.startsWith(start))) {
      openedPages.push(address);
      return route.fulfill({ contentType: 'text/html', body: OUTSIDE_PAGE });
    }
    faults.push(`request to ${address}`);
    return route.abort();
  });

  await context.routeWebSocket(/./, (socket) => {
    if (!isOurs(socket.url())) faults.push(`socket to ${socket.url()}`);
    if (offline || !isOurs(socket.url())) return socket.close();
    sockets.add(socket).add(socket.connectToServer());
  });

  return {
    /** The outside pages that were opened, in order. */
    openedPages,

    /** Lets the shopper open addresses that start so, such as a store. A blank page answers. */
    allowPages: (...starts) => void allowedPages.push(...starts),

    /** Airplane mode: requests fail, sockets drop, and the page can still be reloaded. */
    async setOffline(value) {
      offline = value;
      await context.setOffline(value);
      if (!value) return;
      await Promise.all([...sockets].map((socket) => socket.close()));
      sockets.clear();
    },

    /** Hands over, and forgets, each cookie, page error and request to another host. */
    async takeFaults() {
      const cookies = (await context.cookies()).map(({ name }) => `cookie ${name}`);
      await context.clearCookies();
      return [...faults.splice(0), ...cookies];
    },
  };
}
