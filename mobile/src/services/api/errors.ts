/** Our server's own refusal. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly extra: { body?: unknown; retryAfterSeconds?: number } = {},
  ) {
    super(`${status} ${code}`);
  }
}

/** No answer from our server: no signal, a timeout, or a proxy's or a shop Wi-Fi's page in its place. */
export class NetworkError extends Error {}

export function isApiError(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether sending the same request again could never work. */
export function isPermanentError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** For a change that is moot once its subject is gone. */
export async function ignoreNotFound(call: Promise<unknown>): Promise<void> {
  await call.catch((error: unknown) => {
    if (!(error instanceof ApiError && error.status === 404)) throw error;
  });
}
