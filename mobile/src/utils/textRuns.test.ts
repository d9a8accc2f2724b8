import fc from 'fast-check';

import { textRuns } from './textRuns';

test('where ranges overlap the first mark wins, and equal neighbours join', () => {
  const marks = [
    ['avoided', [{ start: 9, end: 15 }]],
    [
      'allergen',
      [
        { start: 0, end: 4 },
        { start: 2, end: 15 },
      ],
    ],
  ];
  expect(textRuns('poudre d’amande, sel', marks)).toEqual([
    { text: 'poudre d’', mark: 'allergen' },
    { text: 'amande', mark: 'avoided' },
    { text: ', sel', mark: undefined },
  ]);
});

test('no ranges can lose or repeat a character', () => {
  const ranges = fc.array(fc.record({ start: fc.nat(20), end: fc.nat(20) }));
  fc.assert(
    fc.property(fc.string(), ranges, ranges, (text, one, other) => {
      const runs = textRuns(text, [
        ['one', one],
        ['other', other],
      ]);
      expect(runs.map((run) => run.text).join('')).toBe(text);
    }),
    { seed: 17 },
  );
});
