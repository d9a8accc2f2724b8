import fc from 'fast-check';
import { expect, test } from 'vitest';

import { splitCosmetics } from './split';

const itemsOf = (label) => splitCosmetics(label).lists.flatMap(({ items }) => items);

test.each([
  ['Aqua, Glycerin, Parfum. Appliquer le soir, sur peau sèche, puis masser.', 'Aqua|Glycerin|Parfum'],
  [
    'Sodium Olivate\r\nAqua\r\nGlycerin\r\nCalendula Extract',
    'Sodium Olivate|Aqua|Glycerin|Calendula Extract',
  ],
  ['Aqua, Sodium Laureth\nSulfate, Glycerin', 'Aqua|Sodium Laureth Sulfate|Glycerin'],
  [
    'Aqua, N,N-Bis(2-Hydroxyethyl)-p-Phenylenediamine Sulfate, Toluene-2,5-Diamine',
    'Aqua|N,N-Bis(2-Hydroxyethyl)-p-Phenylenediamine Sulfate|Toluene-2,5-Diamine',
  ],
  [
    'CERA ALBA. RICINUS COMMUNIS SEED OIL. TOCOPHEROL 0.5%. PARFUM.',
    'CERA ALBA|RICINUS COMMUNIS SEED OIL|TOCOPHEROL 0.5%|PARFUM',
  ],
  ['Ingrédients (INCI) : Aqua, Citric Acid', 'Aqua|Citric Acid'],
  ['Parfum (Linalool, Citral), CI 77891,1,2-Hexanediol', 'Parfum (Linalool, Citral)|CI 77891|1,2-Hexanediol'],
  ['Aqua (Water, Glycerin • Talc', 'Aqua (Water|Glycerin|Talc'],
])('%j lists %s', (label, items) => {
  expect(itemsOf(label).map(({ word }) => word)).toEqual(items.split('|'));
});

test('a kit has a list for each part, and keeps its notes', () => {
  const label = 'Crème : Aqua, Cetearyl Alcohol*. Révélateur : Aqua, Hydrogen Peroxide. *Issu du coco';
  expect(splitCosmetics(label)).toMatchObject({
    lists: [
      { title: 'Crème', items: [{ word: 'Aqua' }, { word: 'Cetearyl Alcohol*' }] },
      { title: 'Révélateur', items: [{ word: 'Aqua' }, { word: 'Hydrogen Peroxide' }] },
    ],
    notes: ['*Issu du coco'],
  });
});

test('the items of any label are inside it, in order', () => {
  const piece = fc.constantFrom(
    'Aqua',
    'CI 77491',
    '1,2',
    ', ',
    '. ',
    '\n',
    '(',
    ')',
    '[+/- ',
    ']',
    ' : ',
    '*',
    ' ',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), (pieces) => {
      const label = pieces.join('');
      const bounds = [0, ...itemsOf(label).flatMap(({ start, end }) => [start, end]), label.length];
      expect(bounds).toEqual(bounds.toSorted((a, b) => a - b));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
