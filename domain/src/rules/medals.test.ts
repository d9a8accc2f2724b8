import { expect, test } from 'vitest';

import { earnedMedal, nextMedal } from './medals';

test.each([
  [0, undefined, 10],
  [9, undefined, 10],
  [10, 'bronze', 50],
  [49, 'bronze', 50],
  [50, 'silver', 200],
  [199, 'silver', 200],
  [200, 'gold', 500],
  [499, 'gold', 500],
  [500, 'platinum', undefined],
])('%i scans earn %s, with the next medal at %s', (scans, level, threshold) => {
  expect([earnedMedal(scans)?.level, nextMedal(scans)?.threshold]).toEqual([level, threshold]);
});
