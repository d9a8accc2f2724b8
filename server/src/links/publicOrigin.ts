import type { FastifyRequest } from 'fastify';

/** The address that links to this server start with. */
export const publicOrigin = (request: FastifyRequest): string =>
  request.server.deps.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
