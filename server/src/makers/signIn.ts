import { randomInt } from 'node:crypto';

import { type Language, LIMITS } from '@scanner/domain';
import { and, eq, gt, isNull, lt, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import type { Representative } from '../http/callers';
import { HttpError } from '../http/httpError';
import { hashToken, newToken } from '../http/tokens';
import { DAY_MS, MINUTE_MS, addMilliseconds } from '../time';
import { makerSessions, representatives, signInCodes } from './tables';

export const CODE_MINUTES = 10;
const GUESSES_PER_CODE = 5;
const SESSION_DAYS = 30;

const codeInvalid = (): HttpError =>
  new HttpError(401, 'code_invalid', 'This code is wrong, used or too old. Check it, or ask for a new one.');

export function liveRepresentatives(db: Db, which: SQL): Promise<(typeof representatives.$inferSelect)[]> {
  return db
    .select()
    .from(representatives)
    .where(and(which, isNull(representatives.revokedAt)));
}

/** A new code for any address, which replaces its last one. */
export async function issueCode(db: Db, now: Date, email: string, language?: Language): Promise<string> {
  const code = String(randomInt(10 ** LIMITS.signInCodeDigits)).padStart(LIMITS.signInCodeDigits, '0');
  const columns = {
    codeHash: hashToken(code),
    language: language ?? null,
    expiresAt: addMilliseconds(now, CODE_MINUTES * MINUTE_MS),
    guesses: 0,
  };
  await db
    .insert(signInCodes)
    .values({ email, ...columns })
    .onConflictDoUpdate({ target: signInCodes.email, set: columns });
  return code;
}

/** Spends a guess, and opens a session if it was right. */
export async function redeemCode(
  db: Db,
  now: Date,
  email: string,
  code: string,
): Promise<Representative & { token: string }> {
  const isTheirs = eq(signInCodes.email, email);
  const [guessed] = await db
    .update(signInCodes)
    .set({ guesses: sql`${signInCodes.guesses} + 1` })
    .where(and(isTheirs, gt(signInCodes.expiresAt, now), lt(signInCodes.guesses, GUESSES_PER_CODE)))
    .returning();
  if (guessed?.codeHash !== hashToken(code)) throw codeInvalid();

  return db.transaction(async (tx) => {
    const [used] = await tx
      .delete(signInCodes)
      .where(and(isTheirs, eq(signInCodes.codeHash, guessed.codeHash)))
      .returning();
    const [representative] = await tx
      .update(representatives)
      .set({ language: guessed.language ?? representatives.language })
      .where(and(eq(representatives.email, email), isNull(representatives.revokedAt)))
      .returning();
    if (!used || !representative) throw codeInvalid();

    const token = newToken();
    const tokenHash = hashToken(token);
    await tx
      .insert(makerSessions)
      .values({ tokenHash, email, expiresAt: addMilliseconds(now, SESSION_DAYS * DAY_MS) });
    return { token, tokenHash, email, makerId: representative.makerId };
  });
}
