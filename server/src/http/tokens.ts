import { hash, randomBytes } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

export const newToken = (bytes = 32): string => randomBytes(bytes).toString('base64url');

/** Tokens are long and random, so a fast hash keeps a leaked table useless. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

export function bearerTokenHash(request: FastifyRequest): string | null {
  const { authorization } = request.headers;
  return authorization === undefined ? null : hashToken(authorization.replace(/^Bearer /i, ''));
}
