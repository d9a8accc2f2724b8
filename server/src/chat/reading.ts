import type { Message } from '@scanner/domain';
import { and, eq, gt, lt } from 'drizzle-orm';

import type { Db } from '../database/database';
import { publish } from '../socket/events';
import { OTHER, ownThread, presentMessage, READ_SEQ, recipientAt, type Side } from './sides';
import { messages, threads } from './tables';

export async function messagesAfter(db: Db, side: Side, threadId: string, after: number): Promise<Message[]> {
  const thread = await ownThread(db, side, threadId);
  const rows = await db
    .select()
    .from(messages)
    .where(and(eq(messages.threadId, threadId), gt(messages.seq, after)))
    .orderBy(messages.seq);
  return rows.map((row) => presentMessage(row, thread));
}

/** The mark only moves forward, and never past the last message. */
export async function markRead(db: Db, side: Side, threadId: string, upTo: number): Promise<void> {
  const thread = await ownThread(db, side, threadId);
  const seq = Math.min(upTo, thread.lastSeq);
  const mark = READ_SEQ[side.sender];

  await db.transaction(async (tx) => {
    const moved = await tx
      .update(threads)
      .set({ [mark]: seq })
      .where(and(eq(threads.id, threadId), lt(threads[mark], seq)))
      .returning({ id: threads.id });
    if (moved.length === 0) return;
    if (side.sender === 'maker')
      await publish(tx, { makerId: side.id }, { type: 'thread.read', threadId, seq });
    await publish(tx, recipientAt(thread, OTHER[side.sender]), {
      type: 'message.state',
      state: 'read',
      threadId,
      seq,
    });
  });
}
