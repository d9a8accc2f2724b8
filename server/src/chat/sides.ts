import type { Message, Sender } from '@scanner/domain';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Db } from '../database/database';
import { HttpError } from '../http/httpError';
import type { Recipient } from '../socket/events';
import { type messages, threads } from './tables';

export type ThreadRow = typeof threads.$inferSelect;

/** One end of a thread: its shopper, or all the representatives of its maker together. */
export interface Side {
  sender: Sender;
  id: string;
}

export const OTHER = { user: 'maker', maker: 'user' } as const;
export const READ_SEQ = { user: 'userReadSeq', maker: 'makerReadSeq' } as const;

export function sideOf(caller: Recipient): Side {
  return 'userId' in caller ? { sender: 'user', id: caller.userId } : { sender: 'maker', id: caller.makerId };
}

export function recipientAt(thread: ThreadRow, sender: Sender): Recipient {
  return sender === 'user' ? { userId: thread.userId } : { makerId: thread.makerId };
}

/** That side's threads, or one of them. */
export function threadsOf({ sender, id }: Side, threadId?: string): SQL | undefined {
  return and(
    eq(sender === 'user' ? threads.userId : threads.makerId, id),
    threadId === undefined ? undefined : eq(threads.id, threadId),
  );
}

/** Someone else's thread gets the same answer as one that does not exist. */
function found([thread]: ThreadRow[]): ThreadRow {
  if (!thread) throw new HttpError(404, 'thread_unknown', 'You have no thread with this id.');
  return thread;
}

export async function ownThread(db: Db, side: Side, threadId: string): Promise<ThreadRow> {
  return found(await db.select().from(threads).where(threadsOf(side, threadId)));
}

export async function lockThread(tx: Db, side: Side, threadId: string): Promise<ThreadRow> {
  return found(await tx.select().from(threads).where(threadsOf(side, threadId)).for('no key update'));
}

export function presentMessage(row: typeof messages.$inferSelect, thread: ThreadRow): Message {
  const isRead = row.seq <= thread[READ_SEQ[OTHER[row.sender]]];
  const { id, threadId, seq, clientId, sender, ciphertext, sentAt } = row;
  return {
    id,
    threadId,
    seq,
    clientId,
    sender,
    ciphertext,
    sentAt: sentAt.toISOString(),
    state: isRead ? 'read' : 'sent',
  };
}

export const keyChanged = (): HttpError =>
  new HttpError(
    409,
    'key_changed',
    "This key is no longer the maker's. Read the sheet again, and open a new thread.",
  );
