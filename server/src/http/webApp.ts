import fastifyStatic from '@fastify/static';
import { APP_PATH } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

import { WEB_BUILD_DIR } from '../paths';

const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** The app's web build, compressed when it was made. */
export async function webAppRoutes(app: FastifyInstance): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect(`${APP_PATH}/`));

  await app.register(
    async (web) => {
      await web.register(fastifyStatic, {
        root: WEB_BUILD_DIR,
        preCompressed: true,
        cacheControl: false,
        suppressWarning: true,
      });
      web.addHook('onSend', async (request, reply) => {
        const lasts = reply.statusCode < 400 && HASHED_FILE.test(request.url.split('?')[0] ?? '');
        reply.headers({
          'cache-control': lasts ? 'public, max-age=31536000, immutable' : 'no-cache',
          'x-frame-options': 'DENY',
          'referrer-policy': 'no-referrer',
          vary: 'accept-encoding',
        });
      });
      // A screen's address has no file of its own; a missing script or picture stays a 404.
      web.setNotFoundHandler((request, reply) =>
        /^[^?]*\.\w+(\?|$)/.test(request.url) || !['GET', 'HEAD'].includes(request.method)
          ? reply.status(404).send({ error: 'not_found', message: 'The app has no such file.' })
          : reply.sendFile('index.html'),
      );
    },
    { prefix: APP_PATH },
  );
}
