import { markedRuns, splitIngredients } from './ingredients';

test.each([
  [
    'Aqua, 1,2-Hexanediol, Parfum (Linalool, Citral)',
    ['Aqua', '1,2-Hexanediol', 'Parfum (Linalool, Citral)'],
  ],
  ['CI 77891,1,2-Hexanediol,Mica.', ['CI 77891', '1,2-Hexanediol', 'Mica']],
  ['Aqua • Glycerin; Urea 0,5%\nTalc', ['Aqua', 'Glycerin', 'Urea 0,5%', 'Talc']],
  ['Mica, [+/- CI 77491, CI 77492]', ['Mica', '[+/- CI 77491, CI 77492]']],
  ['Aqua), Glycerin,, ', ['Aqua)', 'Glycerin']],
  [
    'Aqua (Water, Glycerin, Parfum (Linalool, Citral)',
    ['Aqua (Water', 'Glycerin', 'Parfum (Linalool, Citral)'],
  ],
  ['', []],
])('the ingredients of %j', (text, items) => expect(splitIngredients(text)).toEqual(items));

test('marks cut the text without losing any of it', () => {
  expect(
    markedRuns('lait, lécithine de soja', [
      [0, 4],
      [19, 23],
    ]),
  ).toEqual([
    { text: 'lait', isMarked: true },
    { text: ', lécithine de ', isMarked: false },
    { text: 'soja', isMarked: true },
  ]);
  expect(markedRuns('sel', [])).toEqual([{ text: 'sel', isMarked: false }]);
});
