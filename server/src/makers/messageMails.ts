import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';

import type { Dependencies } from '../dependencies';
import { logFailure } from '../http/errors';
import { addMilliseconds, DAY_MS } from '../time';
import { messagesMail } from './mails';
import { representatives } from './tables';

/** Tells each representative, at most once a day, of unread messages that came since their last such mail. */
export async function sendMessageMails({
  database: { db },
  clock,
  mailer,
  log,
  settings,
}: Dependencies): Promise<void> {
  if (!mailer) return;
  const { email, makerId, messageMails, messageMailedAt, revokedAt } = representatives;
  const isDue = and(
    messageMails,
    isNull(revokedAt),
    or(isNull(messageMailedAt), lte(messageMailedAt, addMilliseconds(clock(), -DAY_MS))),
    sql`exists (
      select from threads t join messages m on m.thread_id = t.id and m.seq > t.maker_read_seq
      where t.maker_id = ${makerId} and t.last_seq > t.maker_read_seq
        and m.sender = 'user' and m.sent_at > coalesce(${messageMailedAt}, '-infinity'))`,
  );

  for (const representative of await db.select().from(representatives).where(isDue)) {
    const isThem = eq(email, representative.email);
    // Of several processes, only the one whose update succeeds sends the mail.
    const [taken] = await db
      .update(representatives)
      .set({ messageMailedAt: clock() })
      .where(and(isThem, isDue))
      .returning();
    if (!taken) continue;
    try {
      await mailer(messagesMail(representative, settings));
    } catch (error) {
      logFailure(log, 'mail', error);
      await db.update(representatives).set({ messageMailedAt: representative.messageMailedAt }).where(isThem);
    }
  }
}
