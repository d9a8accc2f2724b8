import { api } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

import { route } from '../http/route';
import { markRead, messagesAfter } from './reading';
import { sideOf } from './sides';
import { listThreads, openThread } from './threads';

/** Messages are sent over the socket; these routes open threads and catch up on them. */
export function chatRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;

  route(app, api.createThread, ({ caller, body }) => openThread(db, clock(), caller.userId, body));

  route(app, api.getThreads, ({ caller }) => listThreads(db, sideOf(caller)));
  route(app, api.getMakerThreads, ({ caller, query }) => listThreads(db, sideOf(caller), query));

  for (const endpoint of [api.getMessages, api.getMakerMessages]) {
    route(app, endpoint, async ({ caller, params, query }) => ({
      items: await messagesAfter(db, sideOf(caller), params.id, query.after),
    }));
  }
  for (const endpoint of [api.readThread, api.readMakerThread]) {
    route(app, endpoint, ({ caller, params, body }) => markRead(db, sideOf(caller), params.id, body.seq));
  }
}
