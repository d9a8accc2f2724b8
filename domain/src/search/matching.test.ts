import fc from 'fast-check';
import { expect, test } from 'vitest';

import { closestFirst, searchDistance, searchMatcher } from './matching';

const PRODUCTS = [
  { name: 'Crème fraîche épaisse', brand: 'Valdorée', format: '50 cl', barcode: '09527001000743' },
  { name: 'Œufs de plein air', brand: 'Valdorée', makerName: 'Ferme des Brandes' },
  { name: 'Yaourt à la fraise', format: '4 x 125g' },
  { name: 'Chou-fleur en fleurettes' },
  { name: 'Gâteau de riz' },
  { name: 'Pommes de terre grenaille' },
  { name: 'Petits pois en bocal' },
  { name: 'Poivre noir' },
  { name: 'Thé à l’orange' },
];
const filtered = (query) => PRODUCTS.filter(searchMatcher(query)).map(({ name }) => name);
const ranked = (query, names) => closestFirst(names, (name) => searchDistance(query)({ name }));

test.each([
  [
    'Crème fraîche épaisse',
    ['creme fraiche', 'CRÈME', 'epaisse valdoree cr', '50cl', '9527001000743', '000 743'],
  ],
  ['Œufs de plein air', ['oeuf', 'œufs', 'brandes']],
  ['Yaourt à la fraise', ['yaourts', 'fraises', 'yaourts aux fraises', '125 g']],
  ['Chou-fleur en fleurettes', ['chou fleur', 'choux-fleurs', 'choufleur']],
  ['Gâteau de riz', ['gateaux']],
  ['Pommes de terre grenaille', ['pomme de terre', 'pommes-de-terre', 'pomme de']],
  ['Petits pois en bocal', ['pois', 'bocaux']],
  ['Thé à l’orange', ['the', "l'orange", 'the orange']],
])('only %s is found by %j', (name, queries) => {
  for (const query of queries) expect(filtered(query), query).toEqual([name]);
});

test('an empty query keeps every row, and one of signs only the rows that have them', () => {
  expect(filtered('  ')).toHaveLength(PRODUCTS.length);
  expect(filtered('%')).toEqual([]);
  expect(searchMatcher('🍋')({ name: '3 🍋' })).toBe(true);
});

test('the whole name comes first, then its first word, other whole words, completed words and typos', () => {
  expect(ranked('lait', ['Riz', 'Laid', 'Laitue', 'Riz au lait', 'Lait cru', 'Lait'])).toEqual([
    'Lait',
    'Lait cru',
    'Riz au lait',
    'Laitue',
    'Laid',
  ]);
});

test.each(['sabels noiset', 'sables noisete', 'sablés moisettes', 'ssables nosiet', 'sabl noisette'])(
  '%j is forgiven',
  (query) =>
    expect(ranked(query, ['Sablés nature', 'Sablés aux noisettes'])).toEqual(['Sablés aux noisettes']),
);

test('a number is never corrected', () => {
  expect(ranked('1665', ['1664'])).toEqual([]);
});

test('any name finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => searchMatcher(name)({ name })),
    { seed: 18 },
  );
});
