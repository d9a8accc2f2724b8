import { createGunzip } from 'node:zlib';

import { api, OFFLINE_PARTS } from '@scanner/domain';
import { gt, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import Negotiator from 'negotiator';

import { HttpError } from '../http/httpError';
import { consumeRateLimit, type HourlyLimit, networkOf } from '../http/rateLimit';
import { route } from '../http/route';
import { readPart } from './parts';
import { offlineBuilds, offlineParts } from './tables';

/** Twenty whole downloads from one network address. */
export const PART_DOWNLOADS: HourlyLimit = {
  what: 'parts of the offline catalogue',
  perHour: 20 * OFFLINE_PARTS,
};

export function offlineRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;

  route(app, api.getOfflineCatalogue, async () => {
    const [build] = await db.select().from(offlineBuilds);
    if (!build) return { builtAt: null, parts: [] };
    const { part, version, digest, products, storedBytes, reply } = offlineParts;
    const parts = await db
      .select({
        part,
        version,
        digest,
        products,
        storedBytes,
        downloadBytes: sql<number>`octet_length(${reply})`,
      })
      .from(offlineParts)
      .where(gt(products, 0))
      .orderBy(part);
    return { builtAt: build.builtAt.toISOString(), parts };
  });

  route(app, api.getOfflinePart, async ({ params, query, request, reply }) => {
    await consumeRateLimit(db, clock(), PART_DOWNLOADS, networkOf(request));
    const gzipped = await readPart(db, params.part, query.since);
    if (!gzipped) throw new HttpError(404, 'not_found', 'The offline catalogue has no such part.');

    void reply.type('application/json').header('vary', 'accept-encoding');
    return new Negotiator(request).encoding(['gzip'])
      ? reply.header('content-encoding', 'gzip').send(gzipped)
      : reply.send(createGunzip().end(gzipped));
  });
}
