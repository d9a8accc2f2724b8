import type { Language } from '@scanner/domain';
import { and, eq, isNull, type SQL } from 'drizzle-orm';

import type { Db } from '../database/database';
import type { Representative } from '../http/callers';
import { hashToken, newToken } from '../http/tokens';
import { addMilliseconds, DAY_MS } from '../time';
import { codeInvalid } from './codes';
import { makerSessions, representatives } from './tables';

const SESSION_DAYS = 30;

export function liveRepresentatives(db: Db, which: SQL): Promise<(typeof representatives.$inferSelect)[]> {
  return db
    .select()
    .from(representatives)
    .where(and(which, isNull(representatives.revokedAt)));
}

/** For an address whose code has just been redeemed. */
export function openMakerSession(
  db: Db,
  now: Date,
  email: string,
  language: Language | null,
): Promise<Representative & { token: string }> {
  return db.transaction(async (tx) => {
    const [representative] = await tx
      .update(representatives)
      .set({ language: language ?? representatives.language })
      .where(and(eq(representatives.email, email), isNull(representatives.revokedAt)))
      .returning();
    if (!representative) throw codeInvalid();

    const token = newToken();
    const tokenHash = hashToken(token);
    await tx
      .insert(makerSessions)
      .values({ tokenHash, email, expiresAt: addMilliseconds(now, SESSION_DAYS * DAY_MS) });
    return { token, tokenHash, email, makerId: representative.makerId };
  });
}
