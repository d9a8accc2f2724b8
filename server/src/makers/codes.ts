import { randomInt } from 'node:crypto';

import { type CodeProof, type CodeRequest, type Language, LIMITS } from '@scanner/domain';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { HttpError } from '../http/httpError';
import { countUses } from '../http/rateLimit';
import { hashToken } from '../http/tokens';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time';
import { type CodePurpose, signInCodes } from './tables';

const LIFETIME_MS = LIMITS.signInCodeMinutes * MINUTE_MS;
const CODES_ON_DEMAND_PER_HOUR = 5;
const GUESSES_PER_CALLER = 5;
/** From all networks together, so that owning many does not make a code guessable. Its requester is exempt. */
export const GUESSES_PER_CODE = 250;

export interface CodeContext {
  purpose: CodePurpose;
  network: string;
  now: Date;
}

export const codeInvalid = (): HttpError =>
  new HttpError(401, 'code_invalid', 'This code is wrong, used or too old. Check it, or ask for a new one.');

/**
 * A new code, which voids no earlier one. Past the hourly allowance it is null while the mailbox holds a code
 * with half its life left. So whoever used up the allowance, the owner of the address has a code that works.
 */
export function issueCode(
  db: Db,
  { purpose, network, now }: CodeContext,
  { email, language, deviceId }: CodeRequest,
): Promise<string | null> {
  return db.transaction(async (tx) => {
    // This locks the address's row, so simultaneous requests take turns.
    const { used } = await countUses(tx, now, hashToken(`codes ${purpose} ${email}`), HOUR_MS);
    const isFresh = gt(signInCodes.expiresAt, addMilliseconds(now, LIFETIME_MS / 2));
    const fresh = await tx.$count(
      signInCodes,
      and(eq(signInCodes.email, email), eq(signInCodes.purpose, purpose), isFresh),
    );
    if (used > CODES_ON_DEMAND_PER_HOUR && fresh > 0) return null;

    const code = String(randomInt(10 ** LIMITS.signInCodeDigits)).padStart(LIMITS.signInCodeDigits, '0');
    await tx.insert(signInCodes).values({
      email,
      purpose,
      language,
      requester: hashToken(deviceId ?? network),
      codeHash: hashToken(code),
      expiresAt: addMilliseconds(now, LIFETIME_MS),
    });
    return code;
  });
}

/**
 * Uses up the code, or throws. Guesses are counted for the device that asked for the code, and apart for each
 * network, so a stranger spends only their own. Call it outside a transaction, whose rollback would refund them.
 */
export async function redeemCode(
  db: Db,
  { purpose, network, now }: CodeContext,
  { email, code, deviceId }: CodeProof,
): Promise<{ language: Language | null }> {
  const { requester, guesses, guessesBy } = signInCodes;
  const isRequester = eq(requester, hashToken(deviceId ?? network));
  const guesser = sql`(case when ${isRequester} then ${requester} else ${hashToken(network)} end)`;
  const spent = sql`coalesce((${guessesBy} ->> ${guesser})::int, 0)`;
  const guessed = await db
    .update(signInCodes)
    .set({
      guesses: sql`${guesses} + 1`,
      guessesBy: sql`${guessesBy} || jsonb_build_object(${guesser}, ${spent} + 1)`,
    })
    .where(
      and(
        eq(signInCodes.email, email),
        eq(signInCodes.purpose, purpose),
        gt(signInCodes.expiresAt, now),
        sql`${spent} < ${GUESSES_PER_CALLER} and (${isRequester} or ${guesses} < ${GUESSES_PER_CODE})`,
      ),
    )
    .returning();

  const match = guessed.find(({ codeHash }) => codeHash === hashToken(code));
  const [used] = match ? await db.delete(signInCodes).where(eq(signInCodes.id, match.id)).returning() : [];
  if (!used) throw codeInvalid();
  return used;
}
