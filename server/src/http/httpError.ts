import type { ErrorCode } from '@scanner/domain';

/** A request that the server turns down, with the status and the code that say why. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly extra: { retryAfter?: number; details?: object } = {},
  ) {
    super(message);
  }
}

export const unauthorized = (): HttpError =>
  new HttpError(
    401,
    'unauthorized',
    'This route needs a bearer token that the server knows, of the right role.',
  );
