import type { ServerFrame } from '@scanner/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../database/database';

export const SOCKET_CHANNEL = 'sockets';

/** A shopper, or every representative of a maker. */
export type Recipient = { userId: string } | { makerId: string };

/** A shopper, one session of a representative, or all of that representative's sessions. */
export type SocketHolder = { userId: string } | { tokenHash: string } | { email: string };

/** What travels between server processes. PostgreSQL caps it at 8,000 bytes, which the longest message fits. */
export type SocketEvent = { to: Recipient; frame: ServerFrame; fromSocket?: string } | { drop: SocketHolder };

async function notify(db: Db, event: SocketEvent): Promise<void> {
  await db.execute(sql`select pg_notify(${SOCKET_CHANNEL}, ${JSON.stringify(event)})`);
}

/** Sends a frame to the recipient's sockets on every process. Inside a transaction, it leaves on commit. */
export function publish(db: Db, to: Recipient, frame: ServerFrame, fromSocket?: string): Promise<void> {
  return notify(db, { to, frame, fromSocket });
}

/** `publish` as a column, for a statement that tells many shoppers at once. */
export function publishing(userId: SQLWrapper, frame: SQLWrapper): SQL {
  return sql`pg_notify(
    ${SOCKET_CHANNEL}, json_build_object('to', json_build_object('userId', ${userId}), 'frame', ${frame})::text)`;
}

/** Closes that holder's sockets on every process, as unauthorized. */
export function dropSockets(db: Db, who: SocketHolder): Promise<void> {
  return notify(db, { drop: who });
}
