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

  for (const endpoint of [api.getThreads, api.getMakerThreads]) {
    route(app, endpoint, async ({ caller }) => ({ items: await listThreads(db, sideOf(caller)) }));
  }
  for (const endpoint of [api.getMessages, api.getMakerMessages]) {
    route(app, endpoint, async ({ caller, params, query }) => ({
      items: await messagesAfter(db, sideOf(caller), params.id, query.after),
    }));
  }
  for (const endpoint of [api.readThread, api.readMakerThread]) {
    route(app, endpoint, ({ caller, params, body }) => markRead(db, sideOf(caller), params.id, body.seq));
  }
}
