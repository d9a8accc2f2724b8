import { type Criteria, type ProductScore, ratingPoints } from '@scanner/domain';
import { and, eq, not } from 'drizzle-orm';

import type { Db } from '../database/database';
import { isOutdated } from '../database/revisions';
import { countUses } from '../http/rateLimit';
import { hashToken } from '../http/tokens';
import { DAY_MS } from '../time';
import { type UserRow, withShopperLocked } from '../users/lock';
import { presentScore, updateScores, type WeightedVote } from './score';
import { ratings, scores } from './tables';

/** Identities are free, so only this many new ones a day move one product's score from one network. */
const NEW_VOTERS_PER_DAY = 5;
const SCAN_DAYS_TO_BE_ESTABLISHED = 3;

export interface Vote {
  userId: string;
  barcode: string;
  /** Null takes the rating back. */
  criteria: Criteria | null;
  revision?: number;
  /** The caller's network. A vote that the server makes itself has none, and always counts. */
  network?: string;
}

type RatingRow = Pick<typeof ratings.$inferSelect, 'barcode' | 'criteria' | 'counted'>;

const countedVotes = (rows: RatingRow[], weight: 1 | -1): WeightedVote[] =>
  rows.flatMap(({ barcode, criteria, counted }) =>
    criteria && counted ? { barcode, criteria, weight } : [],
  );

export const isEstablished = ({ scanDays }: Pick<UserRow, 'scanDays'>): boolean =>
  scanDays >= SCAN_DAYS_TO_BE_ESTABLISHED;

async function isWithinDailyCap(tx: Db, now: Date, { barcode, network }: Vote): Promise<boolean> {
  if (network === undefined) return true;
  const { used } = await countUses(tx, now, hashToken(`new voters ${barcode} ${network}`), DAY_MS);
  return used <= NEW_VOTERS_PER_DAY;
}

/** Saves a rating or its removal, and moves the product's totals by the difference. */
export function castVote(db: Db, now: Date, vote: Vote): Promise<ProductScore> {
  const { userId, barcode, criteria, revision } = vote;
  return withShopperLocked(db, userId, async (tx, user) => {
    const before = await tx
      .select()
      .from(ratings)
      .where(and(eq(ratings.userId, userId), eq(ratings.barcode, barcode)))
      .for('update');

    if (!isOutdated(revision, before[0]?.revision)) {
      const counted =
        before[0]?.counted === true ||
        isEstablished(user) ||
        (criteria !== null && (await isWithinDailyCap(tx, now, vote)));
      const change = {
        criteria,
        points: criteria && ratingPoints(criteria),
        counted,
        revision,
        updatedAt: now,
      };
      const after = await tx
        .insert(ratings)
        .values({ userId, barcode, ...change })
        .onConflictDoUpdate({ target: [ratings.userId, ratings.barcode], set: change })
        .returning();
      await updateScores(tx, [...countedVotes(before, -1), ...countedVotes(after, 1)]);
    }
    const [score] = await tx.select().from(scores).where(eq(scores.barcode, barcode));
    return presentScore(score);
  });
}

/** Counts the votes that the daily cap held back. Needs the shopper's lock. */
export async function countHeldVotes(tx: Db, userId: string): Promise<void> {
  const released = await tx
    .update(ratings)
    .set({ counted: true })
    .where(and(eq(ratings.userId, userId), not(ratings.counted)))
    .returning();
  await updateScores(tx, countedVotes(released, 1));
}

/** Deletes all of a shopper's ratings, and takes them out of the totals. Needs the shopper's lock. */
export async function withdrawVotes(tx: Db, userId: string): Promise<void> {
  const deleted = await tx.delete(ratings).where(eq(ratings.userId, userId)).returning();
  await updateScores(tx, countedVotes(deleted, -1));
}

/** Deletes a product's ratings, or one shopper's, and takes them out of the totals. */
export async function deleteRatingsOf(tx: Db, barcode: string, userId?: string): Promise<void> {
  const deleted = await tx
    .delete(ratings)
    .where(and(eq(ratings.barcode, barcode), userId === undefined ? undefined : eq(ratings.userId, userId)))
    .returning();
  await updateScores(tx, countedVotes(deleted, -1));
}
