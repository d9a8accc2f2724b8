import { finished } from 'node:stream/promises';

import type { FastifyInstance, FastifyRequest, preParsingHookHandler } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';

import { networkOf } from './rateLimit';

export const LARGE_UPLOADS_AT_ONCE = 3;
const SMALL_UPLOADS_AT_ONCE = 48;

/** One network gets a third of the places, or its stalled uploads would keep everyone else out. */
function createUploadQueue(places: number): (network: string, upload: () => Promise<void>) => Promise<void> {
  const shared = pLimit(places);
  const byNetwork = new Map<string, { limit: LimitFunction; count: number }>();
  return async (network, upload) => {
    const own = byNetwork.get(network) ?? { limit: pLimit(places / 3), count: 0 };
    byNetwork.set(network, own);
    own.count++;
    await own.limit(() => shared(upload));
    if (--own.count === 0) byNetwork.delete(network);
  };
}

/**
 * Bounds the memory of the routes that take a body above `usualLimit`: requests take turns, and one that waits
 * has not been read. Small ones, as the app sends, have their own queue, so that slow large ones do not hold them up.
 */
export function queueUploads(app: FastifyInstance, usualLimit: number): void {
  const [small, large] = [createUploadQueue(SMALL_UPLOADS_AT_ONCE), createUploadQueue(LARGE_UPLOADS_AT_ONCE)];
  const handling = new WeakMap<FastifyRequest, unknown>();

  const waitForTurn: preParsingHookHandler = (request, reply, _payload, proceed) => {
    const closed = Promise.allSettled([finished(reply.raw)]);
    const inTurn = Number(request.headers['content-length']) <= usualLimit ? small : large;
    void inTurn(networkOf(request), async () => {
      proceed();
      await closed;
      // A handler keeps the body until it ends, even when its client has gone.
      await Promise.allSettled([handling.get(request)]);
    });
  };

  app.addHook('onRoute', (route) => {
    if ((route.bodyLimit ?? 0) <= usualLimit) return;
    const { handler } = route;
    route.preParsing = [waitForTurn, route.preParsing ?? []].flat();
    route.handler = (request, reply) => {
      handling.set(request, handler.call(app, request, reply));
      return handling.get(request);
    };
  });
}
