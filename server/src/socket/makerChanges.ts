import { api } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

import { logFailure } from '../http/errors';
import { publish } from './events';

/** Reading a thread has a frame of its own, and neither signing out nor a preview changes anything for colleagues. */
const UNANNOUNCED: (string | undefined)[] = [
  api.readMakerThread.path,
  api.makerLogout.path,
  api.previewMakerProduct.path,
];

/** Tells a maker's open consoles of each write by a representative. It is a hook, so that no route can forget. */
export function announceMakerChanges(app: FastifyInstance): void {
  const { database, log } = app.deps;

  app.addHook('onSend', (request, reply, _, done) => {
    const { caller, method } = request;
    const isWrite = !['GET', 'HEAD'].includes(method) && reply.statusCode < 300;
    if (!isWrite || !caller || !('makerId' in caller) || UNANNOUNCED.includes(request.routeOptions.url))
      return done();
    void publish(database.db, { makerId: caller.makerId }, { type: 'maker.changed' })
      .catch((error: unknown) => logFailure(log, 'maker.changed', error))
      .then(() => done());
  });
}
