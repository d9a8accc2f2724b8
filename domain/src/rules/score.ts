export const CRITERIA = ['taste', 'price', 'packaging', 'ecology', 'scent', 'texture', 'efficacy'] as const;
export type Criterion = (typeof CRITERIA)[number];
export type Criteria = Partial<Record<Criterion, number>>;

export const MAX_STARS = 5;
export const MIN_VOTES = 3;

/** 420 divides by one to seven, so the mean of any set of criteria is a whole number of points. */
export const POINTS_PER_STAR = 420;

export function ratingPoints(criteria: Criteria): number {
  const stars = Object.values(criteria);
  return (stars.reduce((sum, value) => sum + value, 0) * POINTS_PER_STAR) / stars.length;
}

export function overallStars(criteria: Criteria): number {
  return ratingPoints(criteria) / POINTS_PER_STAR;
}

/** The mean of all votes, rounded once, half up, to a tenth; null while there are too few to show. */
export function communityScore(totalPoints: number, voteCount: number): number | null {
  if (voteCount < MIN_VOTES) return null;
  const divisor = voteCount * POINTS_PER_STAR;
  return Math.floor((totalPoints * 20 + divisor) / (divisor * 2)) / 10;
}
