import { expect, test } from 'vitest';

import { checkAvoided } from './checkAvoided';
import { NO_CHOICES } from './choices';

const NO_FACTS = { kind: 'food', ingredients: null, allergens: [], traces: [], additives: [] };
const check = (facts, choices) => checkAvoided({ ...NO_FACTS, ...facts }, { ...NO_CHOICES, ...choices });
const found = (facts, choices) =>
  check(facts, choices).matches.map(({ key, evidence, words }) => [
    key,
    evidence,
    ...words.map(({ word }) => word),
  ]);

test('each match has its evidence and its words, strongest first', () => {
  const facts = {
    ingredients: 'sucre, NOISETTES, lait, farine de blé. Peut contenir du soja.',
    allergens: ['milk'],
    traces: ['eggs'],
  };
  expect(found(facts, { allergens: ['eggs', 'soybeans', 'nuts', 'gluten', 'milk', 'fish'] })).toEqual([
    ['milk', 'declared', 'lait'],
    ['nuts', 'named', 'NOISETTES'],
    ['gluten', 'named', 'blé'],
    ['eggs', 'trace'],
    ['soybeans', 'trace', 'soja'],
  ]);
});

test.each([
  [{ ingredients: 'Cukier, mleko w proszku, olej palmowy' }, { allergens: ['milk'] }, 'allergens'],
  [{}, { allergens: ['milk'] }, 'allergens'],
  [{ allergens: ['gluten'] }, { allergens: ['milk'] }, 'ingredients'],
  [{}, { groups: ['pork'] }, 'ingredients'],
  [{}, { groups: ['fragranceAllergens'], cosmetics: ['talc'] }, null],
  [{ ingredients: 'Pommes, sucre' }, { allergens: ['milk'] }, null],
  [{}, {}, null],
])('%j, for someone who avoids %j, lacks %j', (facts, choices, missing) => {
  expect(check(facts, choices)).toEqual({ matches: [], missing });
});

test.each([
  ['pork', 'lardons fumés', 'named'],
  ['pork', 'Schweinefleisch', 'named'],
  ['pork', 'sucre, gélatine', 'possible'],
  ['pork', 'jambon de dinde, gélatine de bœuf', undefined],
  ['meatAndFish', 'anchois', 'named'],
  ['meatAndFish', 'rundvlees', 'named'],
  ['meatAndFish', 'lait, présure', 'possible'],
  ['meatAndFish', "tomates cœur de bœuf, œufs de poule, prunes d'Ente, lemon rind", undefined],
  ['animalProducts', 'miel', 'named'],
  ['animalProducts', 'colorant : E120', 'named'],
  ['animalProducts', 'émulsifiant : E471', 'possible'],
  ['animalProducts', "E471 d'origine végétale. Peut contenir du lait.", undefined],
  ['palmOil', 'huiles végétales (palme, colza)', 'named'],
  ['palmOil', 'sucre, huile végétale', 'possible'],
  ['palmOil', 'huile végétale (colza), cœurs de palmier. Sans huile de palme.', undefined],
  ['alcohol', 'vin blanc', 'named'],
  ['alcohol', "vinaigre d'alcool, levure de bière", undefined],
])('%s in %j: %s', (group, ingredients, evidence) => {
  expect(check({ ingredients }, { groups: [group] }).matches[0]?.evidence).toBe(evidence);
});

test('an additive is found by name, by declaration and by family', () => {
  const facts = { ingredients: 'nitrite de sodium, colorant : caramel, E472e', additives: ['E330'] };
  expect(found(facts, { additives: ['E150d', 'E250', 'E472', 'E330', 'E951'] })).toEqual([
    ['E330', 'declared'],
    ['E250', 'named', 'nitrite de sodium'],
    ['E472', 'named', 'E472e'],
    ['E150d', 'possible', 'caramel'],
  ]);
});

test("the shopper's words match whatever their case, accents or plural, and are never patterns", () => {
  const facts = { ingredients: 'volaille, PÊCHES, aspartame, sans oignon', allergens: ['Kiwi'] };
  expect(found(facts, { words: ['ail', 'peche', 'e951', 'oignon', 'kiwis', '.*', '(', ' '] })).toEqual([
    ['kiwis', 'declared'],
    ['peche', 'named', 'PÊCHES'],
    ['e951', 'named', 'aspartame'],
  ]);
});

test.each([
  ['Aqua, Prunus Amygdalus Dulcis Oil', { allergens: ['nuts'] }, 'Prunus Amygdalus Dulcis'],
  ['Aqua, Parfum (Linalool*)', { groups: ['fragranceAllergens'] }, 'Linalool'],
  ['Alcohol Denat., Aqua', { groups: ['alcohol'] }, 'Alcohol Denat.'],
  ['Aqua, Cetearyl Alcohol', { groups: ['alcohol'] }, undefined],
  ['Aqua, CI 19140/Yellow 5', { cosmetics: ['ci 19140'] }, 'CI 19140/Yellow 5'],
  ['Aqua, Phenoxyethanol Olea Europaea Oil', { cosmetics: ['phenoxyethanol'] }, 'Phenoxyethanol'],
  ['Aqua, Phenoxyetanol', { cosmetics: ['phenoxyethanol'] }, 'Phenoxyetanol'],
  ['Aqua, Sodium Methylparaben', { cosmetics: ['ethylparaben', 'sodium ethylparaben'] }, undefined],
])('the cosmetic %j, for someone who avoids %j, shows %j', (ingredients, choices, word) => {
  expect(found({ kind: 'beauty', ingredients }, choices)[0]?.[2]).toBe(word);
});
