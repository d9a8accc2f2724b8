import fc from 'fast-check';
import { expect, test } from 'vitest';

import { communityScore, CRITERIA, overallStars, ratingPoints } from './score';

const ratings = fc.dictionary(fc.constantFrom(...CRITERIA), fc.integer({ min: 1, max: 5 }), { minKeys: 1 });
const scoreOf = (votes) =>
  communityScore(
    votes.reduce((sum, vote) => sum + ratingPoints(vote), 0),
    votes.length,
  );

test('a rating is the mean of the chosen criteria, in whole points', () => {
  expect(overallStars({ taste: 5, price: 2 })).toBe(3.5);
  fc.assert(
    fc.property(ratings, (rating) => Number.isInteger(ratingPoints(rating))),
    { seed: 1 },
  );
});

test('there is no score below three votes', () => {
  expect(scoreOf([])).toBeNull();
  expect(scoreOf([{ taste: 5 }, { taste: 5 }])).toBeNull();
  expect(scoreOf([{ taste: 5 }, { taste: 5 }, { price: 4 }])).toBe(4.7);
});

test('the average is rounded once, half up', () => {
  const quarter = { taste: 5, price: 4, scent: 4, texture: 4 };
  expect(scoreOf([quarter, quarter, quarter])).toBe(4.3);
  // Rounding each 4.25 to 4.3 first would give 4.2.
  expect(scoreOf([quarter, quarter, { taste: 4 }, { taste: 4 }])).toBe(4.1);
  // As a float, 4.35 is a little less than 4.35.
  expect(communityScore(87 * 420, 20)).toBe(4.4);
});

test('the score is the tenth nearest to the mean of all votes', () => {
  const property = fc.property(fc.array(ratings, { minLength: 3, maxLength: 40 }), (votes) => {
    const mean = votes.reduce((sum, vote) => sum + overallStars(vote), 0) / votes.length;
    expect(String(scoreOf(votes))).toMatch(/^[1-5](\.\d)?$/);
    expect(Math.abs(scoreOf(votes) - mean)).toBeLessThan(0.050001);
  });
  fc.assert(property, { seed: 2 });
});
