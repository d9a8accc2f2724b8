import {
  addressOf,
  type Endpoint,
  errorReply,
  parseTolerantly,
  type ReplyOf,
  type RequestOf,
  WRITE_COUNT_HEADER,
} from '@scanner/domain';

import { SERVER_URL } from '../../config/serverAddress';
import { ApiError, NetworkError } from './errors';

export const TIMEOUT_MS = 8000;
/** For a photo or the list of recalls on one bar of signal. */
export const LONG_TIMEOUT_MS = 60_000;

export interface RequestOptions {
  token?: string;
  timeoutMs?: number;
  /** The ETag of the copy that the caller has. */
  etag?: string | null;
  /** The highest count of this shopper's writes that the server has confirmed. */
  writeCount?: number;
}

export type Call = <E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  options?: RequestOptions,
) => Promise<ReplyOf<E>>;

interface Exchange<E extends Endpoint> {
  /** Undefined after a 304. */
  reply: ReplyOf<E> | undefined;
  etag: string | null;
  writeCount: number;
}

const writeCountOf = ({ headers }: Response): number => Number(headers.get(WRITE_COUNT_HEADER));

export async function exchange<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  { token, timeoutMs = TIMEOUT_MS, etag, writeCount }: RequestOptions = {},
): Promise<Exchange<E>> {
  const { body, ...address } = input as { body?: unknown; params?: unknown; query?: unknown };
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  // On Android, Expo's fetch never settles the read of a body that was cut off or aborted.
  const timeout = new Promise<never>((_, reject) => abort.signal.addEventListener('abort', reject));

  async function attempt(): Promise<Exchange<E>> {
    const response = await fetch(SERVER_URL + addressOf(endpoint, address), {
      method: endpoint.method,
      headers: {
        // The system's HTTP cache would keep a copy of the reply, out of reach of "Delete my data".
        ...(token && { authorization: `Bearer ${token}`, 'cache-control': 'no-store' }),
        ...(etag && { 'if-none-match': etag }),
        ...(writeCount !== undefined && { [WRITE_COUNT_HEADER]: String(writeCount) }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      credentials: 'omit',
      signal: abort.signal,
    });
    return {
      reply: await readReply(endpoint, response),
      etag: response.headers.get('etag'),
      writeCount: writeCountOf(response),
    };
  }

  try {
    return await Promise.race([attempt(), timeout]);
  } catch (error) {
    throw error instanceof ApiError ? error : new NetworkError(endpoint.path, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

async function readReply<E extends Endpoint>(
  endpoint: E,
  response: Response,
): Promise<ReplyOf<E> | undefined> {
  if (response.status === 304 || (response.status === 204 && !endpoint.reply)) return undefined;
  const body: unknown = await response.json();
  if (response.ok && endpoint.reply) return parseTolerantly(endpoint.reply, body) as ReplyOf<E>;
  throw new ApiError(response.status, errorReply.parse(body).error, {
    body,
    retryAfterSeconds: Number(response.headers.get('retry-after')) || undefined,
    writeCount: writeCountOf(response),
  });
}

export const request: Call = async (endpoint, input, options) =>
  (await exchange(endpoint, input, options)).reply as ReplyOf<typeof endpoint>;
