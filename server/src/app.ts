import fastifySwagger from '@fastify/swagger';
import { APP_NAME } from '@scanner/domain';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { prepareCallers } from './http/callers';
import { sendFailure } from './http/errors';
import { Refusal } from './http/refusal';
import { enforceSchemas } from './http/schemas';
import { webAppRoutes } from './http/webApp';
import type { Parts } from './parts';
import { SUBJECTS } from './subjects';

const BODY_LIMIT_BYTES = 512 * 1024;

/** The whole API, not yet listening. */
export async function buildApp(parts: Parts): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 120_000,
    trustProxy: parts.settings.TRUSTED_PROXIES,
    routerOptions: { maxParamLength: 300 },
    frameworkErrors: (error, request, reply) => sendFailure(parts.log, error, request, reply),
  });
  app.decorate('parts', parts).decorate('callers', prepareCallers(parts)).decorateRequest('caller');

  enforceSchemas(app);
  app.setErrorHandler<FastifyError>((error, request, reply) => sendFailure(parts.log, error, request, reply));
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'No such route. /openapi.json lists them.');
  });

  // Many HTTP clients announce JSON on every call, with a body or without.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );

  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await app.register(fastifySwagger, {
    openapi: {
      info: { title: APP_NAME, version: '1' },
      components: { securitySchemes: { shopper: bearer, maker: bearer } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  for (const subject of SUBJECTS) await subject(app);
  await webAppRoutes(app);
  return app;
}
