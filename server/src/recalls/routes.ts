import { api } from '@scanner/domain';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../http/httpError';
import { route } from '../http/route';
import { cacheActiveList } from './activeList';
import { cacheChanges } from './changes';
import { sendPrepared } from './preparedJson';
import { presentRecall } from './present';
import { searchRecalls } from './search';
import { recalls } from './tables';

export function recallRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const activeList = cacheActiveList(database.db);
  const changesSince = cacheChanges(database.db);

  route(app, api.getRecalls, ({ query }) => searchRecalls(database.db, clock(), query));

  route(app, api.getRecallChanges, async ({ query, reply }) =>
    sendPrepared(reply, await changesSince(query.cursor, clock())),
  );

  route(app, api.getActiveRecalls, async ({ request: { headers }, reply }) => {
    const { etag, ...list } = await activeList(clock());
    reply.headers({ etag: `W/${etag}`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(etag)) return reply.status(304).send();
    return sendPrepared(reply, list);
  });

  route(app, api.getRecall, async ({ params }) => {
    const [found] = await database.db.select().from(recalls).where(eq(recalls.id, params.id));
    if (!found) throw new HttpError(404, 'recall_unknown', 'No recall notice has this id.');
    return presentRecall(found.notice, clock());
  });
}
