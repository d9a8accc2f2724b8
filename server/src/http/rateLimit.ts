import { sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { HOUR_MS, addMilliseconds } from '../time';
import { HttpError } from './httpError';
import { rateWindows } from './tables';
import { hashToken } from './tokens';

export interface HourlyLimit {
  /** What is counted, in the plural, as the refusal names it. */
  what: string;
  perHour: number;
}

/** Hashed, so that the table holds no address in the clear. */
export const windowKey = (limit: HourlyLimit, who: string): string => hashToken(`${limit.what} ${who}`);

/** Counts one use in the database, which every server process shares. Throws a 429 past the limit. */
export async function consumeRateLimit(db: Db, now: Date, limit: HourlyLimit, who: string): Promise<void> {
  const hasEnded = sql`${rateWindows.endsAt} <= ${now.toISOString()}`;
  const [window] = await db
    .insert(rateWindows)
    .values({ key: windowKey(limit, who), used: 1, endsAt: addMilliseconds(now, HOUR_MS) })
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: {
        used: sql`case when ${hasEnded} then 1 else ${rateWindows.used} + 1 end`,
        endsAt: sql`case when ${hasEnded} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning();
  if (window && window.used > limit.perHour) {
    throw new HttpError(429, 'limit_reached', `At most ${limit.perHour} ${limit.what} an hour.`, {
      retryAfter: Math.ceil((window.endsAt.getTime() - now.getTime()) / 1000),
    });
  }
}
