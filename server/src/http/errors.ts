import type { ErrorCode } from '@scanner/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { type Failure, isTransient, rootCause } from '../database/failures';
import type { Log } from '../dependencies';
import { HttpError, unauthorized } from './httpError';

const FOREIGN_KEY_VIOLATION = '23503';
const DATE_OUT_OF_RANGE = /^2200[789]$/;

const HTTP_CODES: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'body_too_large',
  415: 'json_expected',
};

function invalidRequest({ issues }: ZodError): HttpError {
  const named = issues.find((issue) => issue.code === 'custom' && issue.params?.error !== undefined);
  const code = named?.code === 'custom' ? (named.params?.error as ErrorCode) : 'request_invalid';
  const causes = issues.slice(0, 5).map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  return new HttpError(400, code, causes.join('; '));
}

/** A message may quote a query with its values, so only the code and the stack frames are logged. */
export function logFailure(log: Log, where: string, error: unknown): void {
  const cause = rootCause(error as Failure);
  const frames = cause.stack?.split('\n').filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
  log('failure', { where, code: cause.code ?? cause.name, stack: frames?.join('\n') });
}

/** What the caller is told about any failure, over HTTP or the socket. */
export function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) return invalidRequest(error);

  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode < 500)
    return new HttpError(statusCode, HTTP_CODES[statusCode] ?? 'request_invalid', message);

  const cause = rootCause(error as Failure);
  // The shopper was deleted while this request was running.
  if (cause.code === FOREIGN_KEY_VIOLATION && cause.constraint?.endsWith('users_id_fk'))
    return unauthorized();
  if (DATE_OUT_OF_RANGE.test(cause.code ?? ''))
    return new HttpError(400, 'request_invalid', 'A date is out of range.');
  if (isTransient(cause)) {
    return new HttpError(503, 'database_unavailable', 'The database is not answering. Try again.', {
      retryAfter: 2,
    });
  }
  return new HttpError(500, 'internal', 'The server failed. The cause is in its log.');
}

/** The error to answer with. The server's own faults are logged. */
export function reportFailure(log: Log, error: unknown, request: FastifyRequest): HttpError {
  const httpError = toHttpError(error);
  if (httpError.status >= 500) logFailure(log, `${request.method} ${request.routeOptions.url ?? ''}`, error);
  return httpError;
}

export function sendFailure(
  log: Log,
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, extra } = reportFailure(log, error, request);
  if (extra.retryAfter !== undefined) reply.header('retry-after', extra.retryAfter);
  void reply.status(status).send({ error: code, message, ...extra.details });
}
