import { expect, test } from 'vitest';

import { readDeclarations } from './allergens';

test.each([
  ['avoine (sans gluten)', ['Avoine']],
  ['avoine sans gluten, blé', ['Avoine', 'gluten']],
  [
    'froment, beurre, crevettes, noix de Saint-Jacques, noix de macadamia',
    ['gluten', 'milk', 'crustaceans', 'molluscs', 'nuts'],
  ],
  ['noix de coco, noix de muscade', ['Noix de coco', 'Noix de muscade']],
  ['lait (sans lactose)', ['milk']],
  ['lait\ncoco', ['milk', 'Coco']],
  ['<b>C&eacute;leri</b> | kiwi', ['celery', 'Kiwi']],
  ['pl:mleko,ja:卵', ['Mleko', '卵']],
])('the allergen cell %j declares %j', (allergens, expected) => {
  expect(readDeclarations({ allergens }, false)).toEqual({ allergens: expected });
});

test.each([
  ['Présence possible de : moutarde, lupin', ['mustard', 'lupin']],
  [
    'Fabriqué dans un atelier qui utilise des arachides, du soja et des dérivés du lait',
    ['peanuts', 'soybeans', 'milk'],
  ],
  [
    "Traces éventuelles de sésame*, d'œufs* et d'autres céréales contenant du gluten",
    ['sesame-seeds', 'eggs', 'gluten'],
  ],
])('the traces cell %j declares %j', (traces, expected) => {
  expect(readDeclarations({ traces }, false)).toEqual({ traces: expected });
});

test('a warning about traces in the allergen cell joins the traces', () => {
  expect(readDeclarations({ allergens: 'Lait. Peut contenir du soja', traces: 'œufs' }, false)).toEqual({
    allergens: ['milk'],
    traces: ['eggs', 'soybeans'],
  });
});

test.each(['aucun', 'Aucune', 'none', 'Néant', "Pas d'allergène", 'Ne contient aucun allergène.'])(
  '%j is "none" from a maker, and no data from open data',
  (cell) => {
    expect(readDeclarations({ allergens: cell, traces: cell }, false)).toEqual({ allergens: [], traces: [] });
    expect(readDeclarations({ allergens: cell, traces: cell }, true)).toEqual({});
  },
);

test.each(['', '-', 'N/A', 'non renseigné', 'sans gluten', 'aucune information'])('%j is no data', (cell) => {
  expect(readDeclarations({ allergens: cell, traces: cell }, false)).toEqual({});
});
