import { type Language, LANGUAGES } from '@scanner/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

import { reportFailure } from '../../http/errors';
import type { ShareReader } from '../reader';
import { problemPage, sharePage } from './pages';
import { STYLE_HASH } from './style';

const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; img-src 'self' data:; style-src '${STYLE_HASH}'; base-uri 'none'; frame-ancestors 'none'`,
  // The address is the secret, and recalls on the page are live.
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
  'cache-control': 'no-cache',
  vary: 'accept-language',
};

/** French when the reader states no preference, as link previews do; English when we have none of theirs. */
function languageOf(request: FastifyRequest): Language {
  return (new Negotiator(request).language([...LANGUAGES]) as Language | undefined) ?? 'en';
}

export function sharePageRoute(
  app: FastifyInstance,
  readShare: ShareReader,
  originOf: (request: FastifyRequest) => string,
): void {
  const { clock, log } = app.deps;

  app.get<{ Params: { token: string } }>(
    '/s/:token',
    { schema: { summary: "A share's public page, in HTML" } },
    async (request, reply) => {
      const visit = { language: languageOf(request), origin: originOf(request), now: clock() };
      const page = await readShare(request.params.token, visit.now).then(
        (share) => sharePage(share, visit),
        (error: unknown) => {
          const { status } = reportFailure(log, error, request);
          reply.status(status);
          return problemPage(status, visit);
        },
      );
      return reply.headers(HEADERS).send(page.source);
    },
  );
}
