import fastifyWebsocket from '@fastify/websocket';
import { SOCKET_PATH } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

import { Connection } from './connection';
import { SOCKET_CHANNEL } from './events';
import { Hub } from './hub';
import { announceMakerChanges } from './makerChanges';

/** The longest message makes a frame of under 6 KB. */
export const MAX_FRAME_BYTES = 16 * 1024;
export const HEARTBEAT_MS = 30_000;
const GOING_AWAY = 1001;
/** A peer that does not answer our close is cut after this long, so that it cannot hold up a shutdown. */
const CLOSE_WITHIN_MS = 2000;

export async function socketRoutes(app: FastifyInstance): Promise<void> {
  announceMakerChanges(app);
  const hub = new Hub();
  const connections = new Set<Connection>();
  const stopListening = await app.deps.database.listen(SOCKET_CHANNEL, hub);
  const pulse = setInterval(
    () => connections.forEach((connection) => connection.checkHeartbeat()),
    HEARTBEAT_MS,
  ).unref();

  const options = { maxPayload: MAX_FRAME_BYTES, closeTimeout: CLOSE_WITHIN_MS };
  await app.register(fastifyWebsocket, {
    options,
    // On a frame that breaks the protocol or the size cap, ws has already closed with the code that says so.
    errorHandler: () => undefined,
    preClose: async () => {
      clearInterval(pulse);
      app.websocketServer.close();
      await Promise.all([...connections].map((connection) => connection.end(GOING_AWAY)));
    },
  });
  app.addHook('onClose', () => stopListening());

  app.get(SOCKET_PATH, { websocket: true }, (socket) => {
    const connection = new Connection(socket, app, hub);
    connections.add(connection);
    socket.on('close', () => connections.delete(connection));
  });
}
