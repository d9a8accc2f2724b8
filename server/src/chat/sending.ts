import { randomUUID } from 'node:crypto';

import { type ClientFrame, LIMITS, type Message } from '@scanner/domain';
import { and, desc, eq, gt } from 'drizzle-orm';

import type { Db } from '../database/database';
import { HttpError } from '../http/httpError';
import { makers } from '../makers/tables';
import { publish } from '../socket/events';
import { HOUR_MS, addMilliseconds } from '../time';
import { lockShopper } from '../users/lock';
import {
  keyChanged,
  lockThread,
  OTHER,
  presentMessage,
  recipientAt,
  type Side,
  type ThreadRow,
} from './sides';
import { messages, threads } from './tables';

export type SendFrame = Extract<ClientFrame, { type: 'message.send' }>;

async function checkKey(db: Db, thread: ThreadRow): Promise<void> {
  const [maker] = await db.select().from(makers).where(eq(makers.id, thread.makerId));
  if (!maker?.publicKey || maker.keyVersion !== thread.keyVersion) throw keyChanged();
}

/** Counts the stored messages of the last hour, so that neither a resend nor a refusal uses any quota. */
async function checkQuota(db: Db, now: Date, userId: string): Promise<void> {
  const hourAgo = addMilliseconds(now, -HOUR_MS);
  const [oldestCounted] = await db
    .select({ sentAt: messages.sentAt })
    .from(threads)
    .innerJoin(messages, eq(messages.threadId, threads.id))
    .where(and(eq(threads.userId, userId), eq(messages.sender, 'user'), gt(messages.sentAt, hourAgo)))
    .orderBy(desc(messages.sentAt))
    .offset(LIMITS.messagesPerHour - 1)
    .limit(1);
  if (!oldestCounted) return;
  throw new HttpError(429, 'limit_reached', `At most ${LIMITS.messagesPerHour} messages an hour.`, {
    retryAfter: Math.ceil((oldestCounted.sentAt.getTime() - hourAgo.getTime()) / 1000),
  });
}

/**
 * Stores a message and publishes it to both sides, `fromSocket` included, so that every socket hears
 * a thread in the order of its numbers. A resend publishes nothing, and returns the stored message.
 */
export function sendMessage(
  db: Db,
  now: Date,
  side: Side,
  frame: SendFrame,
  fromSocket: string,
): Promise<Message | null> {
  const { sender } = side;
  const { threadId, clientId, ciphertext } = frame;

  return db.transaction(async (tx) => {
    // One message of a shopper at a time, across threads and processes, keeps their count exact.
    if (sender === 'user') await lockShopper(tx, side.id);
    const thread = await lockThread(tx, side, threadId);

    const [stored] = await tx
      .select()
      .from(messages)
      .where(
        and(eq(messages.threadId, threadId), eq(messages.sender, sender), eq(messages.clientId, clientId)),
      );
    if (stored) return presentMessage(stored, thread);

    if (sender === 'user') {
      await checkKey(tx, thread);
      await checkQuota(tx, now, side.id);
    }
    const row = {
      id: randomUUID(),
      threadId,
      seq: thread.lastSeq + 1,
      sender,
      clientId,
      ciphertext,
      sentAt: now,
    };
    await tx.insert(messages).values(row);
    await tx.update(threads).set({ lastSeq: row.seq, lastAt: now }).where(eq(threads.id, threadId));

    const news = { type: 'message.new', message: presentMessage(row, thread) } as const;
    await publish(tx, recipientAt(thread, sender), news, fromSocket);
    await publish(tx, recipientAt(thread, OTHER[sender]), news);
    return null;
  });
}
