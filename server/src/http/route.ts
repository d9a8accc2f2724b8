import { type Endpoint, errorReply, type ParsedRequestOf, type ReplyOf } from '@scanner/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Operator, Representative, Shopper } from './callers';
import { unauthorized } from './httpError';
import { bearerTokenHash } from './tokens';

interface CallerByAccess {
  shopper: Shopper;
  maker: Representative;
  operator: Operator;
  visitor: Shopper | undefined;
  public: undefined;
}

type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  caller: CallerByAccess[E['access']];
  request: FastifyRequest;
  reply: FastifyReply;
};

type Answer<E extends Endpoint> = ReplyOf<E> extends undefined ? void : ReplyOf<E> | FastifyReply;

interface RouteOptions {
  bodyLimit?: number;
  /** The handler checks the token in its own query, to save a round trip. */
  checksOwnToken?: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Shopper | Representative | Operator | undefined;
  }
}

const noContent = z.undefined().describe('Done');

/** Serves an endpoint of the domain: its token check, validation, reply allow-list and OpenAPI entry. */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handle: (call: Call<E>) => Promise<Answer<E>>,
  { bodyLimit, checksOwnToken = false }: RouteOptions = {},
): void {
  const { access, params, query, body, reply: replySchema } = endpoint;

  // Runs before the body is read, so that a stranger cannot make the server buffer one.
  async function identifyCaller(request: FastifyRequest): Promise<void> {
    const tokenHash = bearerTokenHash(request);
    if (tokenHash === null && access === 'visitor') return;
    if (tokenHash !== null)
      request.caller =
        await app.callers[access === 'maker' || access === 'operator' ? access : 'shopper'](tokenHash);
    if (request.caller === undefined) throw unauthorized();
  }

  app.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit,
    schema: {
      summary: endpoint.summary,
      security: {
        public: [],
        visitor: [{}, { shopper: [] }],
        shopper: [{ shopper: [] }],
        maker: [{ maker: [] }],
        operator: [{ operator: [] }],
      }[access],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: {
        ...(replySchema ? { 200: replySchema } : { 204: noContent }),
        ...endpoint.errorReplies,
        '4xx': errorReply,
      },
    },
    onRequest: access === 'public' || checksOwnToken ? [] : [identifyCaller],
    handler: (request, reply) => {
      if (!replySchema) reply.status(204);
      // A copy in a browser's or a phone's cache would outlive "Delete my data". Handlers of public data say otherwise.
      reply.header('cache-control', 'no-store');
      const { caller, params, query, body } = request;
      return handle({ caller, params, query, body, request, reply } as Call<E>);
    },
  });
}
