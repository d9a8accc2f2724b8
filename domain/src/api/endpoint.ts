import type { z } from 'zod';

export type Role = 'shopper' | 'maker';

/** One route, as the server, its OpenAPI page, the app's client and the test handlers all know it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** `visitor` needs no token, but refuses one that the server does not know. */
  access: Role | 'operator' | 'visitor' | 'public';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, success is a 204. */
  reply?: z.ZodType;
  /** Refusals that say more than `{ error, message }`, by status. */
  errorReplies?: Record<number, z.ZodType>;
}

type Part = 'params' | 'query' | 'body';

/** What a caller supplies. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** The same once validated. */
export type ParsedRequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType } ? z.output<E['reply']> : undefined;

/** The path and query string of a call. */
export function addressOf(endpoint: Endpoint, request: { params?: unknown; query?: unknown } = {}): string {
  const params = request.params as Record<string, string>;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const query = Object.entries(request.query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}
