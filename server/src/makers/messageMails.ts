import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';

import type { Dependencies } from '../dependencies';
import { countUses } from '../http/rateLimit';
import { hashToken } from '../http/tokens';
import { repeatEvery } from '../repeat';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { messagesMail } from './mails';
import { representatives } from './tables';

/** Tells each representative, at most once a day, of unread messages that came since their last such mail. */
export async function sendMessageMails({
  database: { db },
  clock,
  mailer,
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
    // One try an hour, shared by all processes: only one sends, and a failure is not repeated at once.
    const { used } = await countUses(db, clock(), hashToken(`message mail ${representative.email}`), HOUR_MS);
    if (used > 1) continue;
    await mailer(messagesMail(representative, settings));
    await db.update(representatives).set({ messageMailedAt: clock() }).where(eq(email, representative.email));
  }
}

export const startMessageMails = (deps: Dependencies): { stop(): Promise<void> } =>
  repeatEvery(MINUTE_MS, 'mail', deps.log, () => sendMessageMails(deps));
