import { communityScore, type Criteria, type ProductScore, ratingPoints } from '@scanner/domain';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { isOutdated } from '../database/revisions';
import { withShopperLocked } from '../users/lock';
import { ratings, scores } from './tables';

export interface Vote {
  userId: string;
  barcode: string;
  /** Null takes the rating back. */
  criteria: Criteria | null;
  revision?: number;
}

async function addToScore(tx: Db, barcode: string, voteCount: number, totalPoints: number): Promise<void> {
  if (voteCount === 0 && totalPoints === 0) return;
  await tx
    .insert(scores)
    .values({ barcode, voteCount, totalPoints })
    .onConflictDoUpdate({
      target: scores.barcode,
      set: {
        voteCount: sql`${scores.voteCount} + ${voteCount}`,
        totalPoints: sql`${scores.totalPoints} + ${totalPoints}`,
      },
    });
}

async function scoreOf(db: Db, barcode: string): Promise<ProductScore> {
  const [score] = await db.select().from(scores).where(eq(scores.barcode, barcode));
  const { totalPoints = 0, voteCount = 0 } = score ?? {};
  return { scoreAvg: communityScore(totalPoints, voteCount), voteCount };
}

/** Saves a rating or its removal, and moves the product's totals by the difference. */
export function castVote(db: Db, now: Date, vote: Vote): Promise<ProductScore> {
  const { userId, barcode, criteria, revision } = vote;
  return withShopperLocked(db, userId, async (tx) => {
    const [stored] = await tx
      .select()
      .from(ratings)
      .where(and(eq(ratings.userId, userId), eq(ratings.barcode, barcode)));

    if (!isOutdated(revision, stored?.revision)) {
      const [before, points] = [stored?.points ?? null, criteria && ratingPoints(criteria)];
      const change = { criteria, points, revision, updatedAt: now };
      await tx
        .insert(ratings)
        .values({ userId, barcode, ...change })
        .onConflictDoUpdate({ target: [ratings.userId, ratings.barcode], set: change });
      await addToScore(
        tx,
        barcode,
        Number(points !== null) - Number(before !== null),
        (points ?? 0) - (before ?? 0),
      );
    }
    return scoreOf(tx, barcode);
  });
}

/** Takes all of a shopper's votes out of the totals. Needs the shopper's lock. */
export async function withdrawVotes(tx: Db, userId: string): Promise<void> {
  const isTheirVote = and(eq(ratings.userId, userId), isNotNull(ratings.points));
  const rated = tx.select({ barcode: ratings.barcode }).from(ratings).where(isTheirVote);
  await tx.select().from(scores).where(inArray(scores.barcode, rated)).orderBy(scores.barcode).for('update');
  await tx
    .update(scores)
    .set({
      voteCount: sql`${scores.voteCount} - 1`,
      totalPoints: sql`${scores.totalPoints} - ${ratings.points}`,
    })
    .from(ratings)
    .where(and(isTheirVote, eq(ratings.barcode, scores.barcode)));
}
