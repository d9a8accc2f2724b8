import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isRecallActive, parisDay, recallFreshness } from './recallDates';

const HOUR_MS = 3_600_000;

test.each([
  [null, '2040-01-01T00:00:00Z', true],
  ['2027-01-06', '2027-01-06T22:59:59Z', true],
  ['2027-01-06', '2027-01-06T23:00:00Z', false],
  ['2027-07-06', '2027-07-06T21:59:59Z', true],
  ['2027-07-06', '2027-07-06T22:00:00Z', false],
  ['2026-12-31', '2026-12-31T23:30:00Z', false],
])('a recall ending %s, at %s: active is %s', (endDate, now, active) => {
  expect(isRecallActive(endDate, new Date(now))).toBe(active);
});

test('the day in Paris is the UTC day one or two hours later', () => {
  const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
  const property = fc.property(instants, (instant) => {
    const days = [1, 2].map((hours) => new Date(+instant + hours * HOUR_MS).toISOString().slice(0, 10));
    expect(days).toContain(parisDay(instant));
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['2027-01-05T10:00:00Z', false, 'fresh'],
  ['2027-01-05T09:59:59Z', false, 'stale'],
  [null, false, 'never'],
  ['2027-01-06T10:00:00Z', true, 'samples'],
])('recalls loaded %s (samples: %s) are %s', (recallsCheckedAt, recallsAreSamples, freshness) => {
  expect(recallFreshness({ recallsCheckedAt, recallsAreSamples }, new Date('2027-01-06T10:00:00Z'))).toBe(
    freshness,
  );
});
