import { api } from '@scanner/domain';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import Negotiator from 'negotiator';

import { HttpError } from '../http/httpError';
import { route } from '../http/route';
import { cacheActiveList } from './activeList';
import { presentRecall } from './present';
import { recalls } from './tables';

export function recallRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const activeList = cacheActiveList(database.db);

  route(app, api.getActiveRecalls, async ({ request: { headers }, reply }) => {
    const { etag, json, gzipped } = await activeList(clock());
    reply.headers({ etag: `W/${etag}`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(etag)) return reply.status(304).send();

    reply.type('application/json; charset=utf-8');
    if (!new Negotiator({ headers }).encoding(['gzip'])) return reply.send(json);
    return reply.header('content-encoding', 'gzip').send(gzipped);
  });

  route(app, api.getRecall, async ({ params }) => {
    const [found] = await database.db.select().from(recalls).where(eq(recalls.id, params.id));
    if (!found) throw new HttpError(404, 'recall_unknown', 'No recall notice has this id.');
    return presentRecall(found.notice, clock());
  });
}
