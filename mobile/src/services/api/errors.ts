import type { ErrorCode } from '@scanner/domain';

import { ExpectedError } from '../../utils/errors';

/** An error reply from our own server. */
export class ApiError extends ExpectedError {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly extra: { body?: unknown; retryAfterSeconds?: number; writeCount?: number } = {},
  ) {
    super(`${status} ${code}`);
  }

  /** Outages, rate limits and ended sessions are expected. Any other unhandled error is a bug in the request. */
  override get isExpected(): boolean {
    return this.status >= 500 || [401, 408, 429].includes(this.status);
  }
}

/** No answer from our server: no signal, a timeout, or a proxy's or a shop Wi-Fi's page in its place. */
export class NetworkError extends ExpectedError {}

export function isApiError(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** Whether sending the same request again could never work. */
export function isPermanentError(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isExpected;
}

/** For a change to something that the server has since deleted. */
export async function ignoreNotFound(call: Promise<unknown>): Promise<void> {
  await call.catch((error: unknown) => {
    if (!(error instanceof ApiError && error.status === 404)) throw error;
  });
}
