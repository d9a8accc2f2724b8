// SQLSTATEs for lost connections, a read-only database, deadlocks, exhaustion, timeouts and shutdown,
// then the network's own codes.
const TRANSIENT_CODE =
  /^(08|25006|25P03|40|53|55P03|57|ECONN|ETIMEDOUT|EPIPE|EHOSTUNREACH|ENOTFOUND|ENOENT|EAI_AGAIN)/;
const TRANSIENT_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Query read timeout/;

export type Failure = Error & { code?: string; constraint?: string };

/** Drizzle wraps the database's error in one that only quotes the query. */
export function rootCause(error: Failure): Failure {
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** The same work may succeed later. */
export function isTransient(error: Failure): boolean {
  const { code = '', message } = rootCause(error);
  return TRANSIENT_CODE.test(code) || TRANSIENT_MESSAGE.test(message);
}
