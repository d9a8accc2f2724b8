import fastifySwagger from '@fastify/swagger';
import { APP_NAME } from '@scanner/domain';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { Dependencies } from './dependencies';
import { prepareCallers } from './http/callers';
import { compressReplies } from './http/compression';
import { sendFailure } from './http/errors';
import { HttpError } from './http/httpError';
import { enforceSchemas } from './http/schemas';
import { queueUploads } from './http/uploadQueue';
import { webAppRoutes } from './http/webApp';
import { ROUTE_PLUGINS } from './routes';

const BODY_LIMIT_BYTES = 512 * 1024;

/** The whole API, not yet listening. */
export async function buildApp(deps: Dependencies): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 120_000,
    trustProxy: deps.settings.TRUSTED_PROXIES,
    routerOptions: { maxParamLength: 300 },
    frameworkErrors: (error, request, reply) => sendFailure(deps.log, error, request, reply),
  });
  app.decorate('deps', deps).decorate('callers', prepareCallers(deps)).decorateRequest('caller');

  enforceSchemas(app);
  queueUploads(app, BODY_LIMIT_BYTES);
  await compressReplies(app);
  app.setErrorHandler<FastifyError>((error, request, reply) => sendFailure(deps.log, error, request, reply));
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'No such route. /openapi.json lists them.');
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
      components: { securitySchemes: { shopper: bearer, maker: bearer, operator: bearer } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  for (const registerRoutes of ROUTE_PLUGINS) await registerRoutes(app);
  await webAppRoutes(app);
  return app;
}
