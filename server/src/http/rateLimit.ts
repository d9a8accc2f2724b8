import { sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';

import type { Db } from '../database/database';
import { HOUR_MS, addMilliseconds } from '../time';
import { HttpError } from './httpError';
import { rateWindows } from './tables';
import { hashToken } from './tokens';

export interface HourlyLimit {
  /** What is counted, in the plural, as the error names it. */
  what: string;
  perHour: number;
}

/** Hashed, so that the table holds no address in the clear. */
export const windowKey = (limit: HourlyLimit, who: string): string => hashToken(`${limit.what} ${who}`);

/** Who a limit by address applies to. One IPv6 subscriber has a whole /64 of addresses to choose from. */
export function networkOf({ ip }: { ip: string }): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Adds uses to a fixed window in the database, which every server process shares. */
export async function countUses(
  db: Db,
  now: Date,
  key: string,
  windowMs: number,
  uses = 1,
): Promise<{ used: number; endsAt: Date }> {
  const hasEnded = sql`${rateWindows.endsAt} <= ${now.toISOString()}`;
  const fresh = { key, used: uses, endsAt: addMilliseconds(now, windowMs) };
  const [window = fresh] = await db
    .insert(rateWindows)
    .values(fresh)
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: {
        used: sql`excluded.used + case when ${hasEnded} then 0 else ${rateWindows.used} end`,
        endsAt: sql`case when ${hasEnded} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning();
  return window;
}

/** Throws a 429 past the limit. */
export async function consumeRateLimit(
  db: Db,
  now: Date,
  limit: HourlyLimit,
  who: string,
  uses = 1,
): Promise<void> {
  const { used, endsAt } = await countUses(db, now, windowKey(limit, who), HOUR_MS, uses);
  if (used <= limit.perHour) return;
  throw new HttpError(429, 'limit_reached', `At most ${limit.perHour} ${limit.what} an hour.`, {
    retryAfter: Math.ceil((endsAt.getTime() - now.getTime()) / 1000),
  });
}
