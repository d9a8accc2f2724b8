import {
  communityScore,
  CRITERIA,
  type Criteria,
  type CriterionScores,
  POINTS_PER_STAR,
  type ProductScore,
  ratingPoints,
} from '@scanner/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../database/database';
import { scores } from './tables';

/** Keeps a statement far below PostgreSQL's limit on parameters. */
const SCORES_PER_STATEMENT = 1000;

export type ScoreRecord = Omit<typeof scores.$inferSelect, 'barcode'>;

/** A vote to add to a product's totals, or with a weight of -1 to take out of them. */
export interface WeightedVote {
  barcode: string;
  criteria: Criteria;
  weight: 1 | -1;
}

/** A column that holds the totals of `barcode`, or null. */
export function scoreRecord(barcode: SQLWrapper): SQL<ScoreRecord | null> {
  return sql`(
    select json_build_object(
      'voteCount', s.vote_count, 'totalPoints', s.total_points, 'criterionTotals', s.criterion_totals)
    from scores s where s.barcode = ${barcode})`;
}

export function presentScore(record: ScoreRecord | null | undefined): ProductScore {
  if (!record) return { scoreAvg: null, voteCount: 0 };
  let criterionScores: CriterionScores | undefined;
  for (const criterion of CRITERIA) {
    const { stars = 0, voteCount = 0 } = record.criterionTotals[criterion] ?? {};
    const average = communityScore(stars * POINTS_PER_STAR, voteCount);
    if (average !== null) (criterionScores ??= {})[criterion] = { average, voteCount };
  }
  const { totalPoints, voteCount } = record;
  return { scoreAvg: communityScore(totalPoints, voteCount), voteCount, criterionScores };
}

function addVote(score: ScoreRecord, { criteria, weight }: WeightedVote): void {
  score.voteCount += weight;
  score.totalPoints += weight * ratingPoints(criteria);
  for (const criterion of CRITERIA) {
    if (criteria[criterion] === undefined) continue;
    const total = (score.criterionTotals[criterion] ??= { voteCount: 0, stars: 0 });
    total.voteCount += weight;
    total.stars += weight * criteria[criterion];
  }
}

/** Locks the products' totals in barcode order, and moves them by these votes. */
export async function updateScores(tx: Db, votes: WeightedVote[]): Promise<void> {
  const barcodes = [...new Set(votes.map((vote) => vote.barcode))].sort();
  while (barcodes.length > 0) {
    const batch = barcodes.splice(0, SCORES_PER_STATEMENT);
    const locked = await tx
      .insert(scores)
      .values(batch.map((barcode) => ({ barcode, voteCount: 0, totalPoints: 0 })))
      .onConflictDoUpdate({ target: scores.barcode, set: { voteCount: sql`${scores.voteCount}` } })
      .returning();
    const byBarcode = new Map(locked.map((score) => [score.barcode, score]));
    for (const vote of votes) {
      const score = byBarcode.get(vote.barcode);
      if (score) addVote(score, vote);
    }
    await tx
      .insert(scores)
      .values(locked)
      .onConflictDoUpdate({
        target: scores.barcode,
        set: {
          voteCount: sql`excluded.vote_count`,
          totalPoints: sql`excluded.total_points`,
          criterionTotals: sql`excluded.criterion_totals`,
        },
      });
  }
}
