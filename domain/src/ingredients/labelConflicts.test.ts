import { expect, test } from 'vitest';

import { findLabelConflicts } from './labelConflicts';

const conflicts = (label, ingredients, allergens = []) =>
  findLabelConflicts({ kind: 'food', labels: [label], ingredients, allergens, traces: [], additives: [] });

test.each([
  ['no-gluten', 'farine de blé', 'gluten', 'blé'],
  ['vegan', 'sucre, beurre', 'milk', 'beurre'],
  ['vegan', 'avoine, miel', 'animalProducts', 'miel'],
  ['vegetarian', 'sucre, gélatine', 'meatAndFish', 'gélatine'],
  ['no-palm-oil', 'huile de tournesol et/ou de palme', 'palmOil', 'palme'],
  ['no-colorings', 'colorant : rocou', 'E160b', 'rocou'],
  ['no-preservatives', 'sel, E250', 'E250', 'E250'],
])('%s is contradicted by %j', (label, ingredients, key, word) => {
  expect(conflicts(label, ingredients)).toEqual([{ label, key, word }]);
});

test.each([
  ['no-gluten', "Flocons d'avoine sans gluten, sirop de glucose de blé"],
  ['vegan', 'soja, ferments de yaourt, E471. Peut contenir du lait.'],
  ['no-colorings', 'carbonate de calcium, riboflavine'],
])('%s agrees with %j', (label, ingredients) => {
  expect(conflicts(label, ingredients)).toEqual([]);
});

test('declared gluten contradicts a gluten-free label', () => {
  expect(conflicts('no-gluten', "Flocons d'avoine sans gluten, raisins secs", ['gluten'])).toEqual([
    { label: 'no-gluten', key: 'gluten', word: null },
  ]);
});
