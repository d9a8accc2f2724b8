import { expect, test } from 'vitest';

import { isDrink, nutrientLevels } from './levels';

test.each([
  ['fat', false, 3, 17.5],
  ['saturates', false, 1.5, 5],
  ['sugars', false, 5, 22.5],
  ['salt', false, 0.3, 1.5],
  ['fat', true, 1.5, 8.75],
  ['saturates', true, 0.75, 2.5],
  ['sugars', true, 2.5, 11.25],
  ['salt', true, 0.3, 0.75],
])('%s (drink: %j) is low up to %d and high above %d', (nutrient, forDrink, low, high) => {
  const levels = [0, low, low + 0.01, high, high + 0.01].flatMap((amount) =>
    nutrientLevels({ [nutrient]: amount }, forDrink).map(({ level }) => level),
  );
  expect(levels).toEqual(['low', 'low', 'medium', 'medium', 'high']);
});

test.each([
  [['en:plant-based-foods-and-beverages', 'en:olive-oils'], '100ml', "Huile d'olive", false],
  [[], '100ml', "Huile d'olive", false],
  [[], '100ml', 'Lait de coco', false],
  [['en:beverages', 'en:syrups'], '100ml', 'Grenadine', false],
  [['en:beverages', 'en:teas'], '100g', 'Thé vert', false],
  [[], '100g', 'Chocolat au lait', false],
  [['en:beverages', 'en:sodas'], '100g', 'Cola', true],
  [[], '100ml', 'Pur jus de pomme', true],
])('%j per %s, named %j, is a drink: %j', (categories, per, name, expected) => {
  expect(isDrink(categories, per, name)).toBe(expected);
});
