import { describe, expect, test } from 'vitest';

import {
  aisleOfProduct,
  aisleOfText,
  createLineIndex,
  invitationTokenOf,
  readTypedLine,
  splitMeasure,
  splitPastedLines,
} from '.';
import { hasRealData, readProducts } from '../../test/realData';
import { LANGUAGES } from '../rules/vocabulary';
import { termsOf } from './aisles';
import { GROCERIES } from './groceries';

describe('typed lines', () => {
  test.each([
    ['3 citrons', 'citrons', 3],
    ['yaourts x4', 'yaourts', 4],
    ['yaourts × 4', 'yaourts', 4],
    ['2x lait 1 l', 'lait 1 l', 2],
    ['x6 œufs', 'œufs', 6],
    ['Eier 10x', 'Eier', 10],
    ['4 épices x2', '4 épices', 2],
    ['2 laitues', 'laitues', 2],
    ['1664 x6', '1664', 6],
  ])('"%s" is %s ×%i', (typed, text, quantity) => expect(readTypedLine(typed)).toEqual({ text, quantity }));

  test.each([
    '7up',
    '7 up',
    '1664',
    '4 épices',
    '2 kg de pommes',
    'lait 0,5 l',
    '1/2 baguette',
    '2 l de lait',
    '50 g de levure',
    '100 cotons',
    '0 sucre',
    'noix 2',
    '4 x 125 g',
  ])('"%s" keeps its numbers', (text) => expect(readTypedLine(text)).toEqual({ text }));

  test.each([
    ['2 kg de pommes', 'pommes', '2 kg'],
    ["1,5l d'eau", 'eau', '1,5l'],
    ['lait 0,5 l', 'lait', '0,5 l'],
    ['yaourts 4 x 125 g', 'yaourts 4 x 125 g', ''],
    ['1/2 baguette', '1/2 baguette', ''],
  ])('"%s" shows as %s, %s', (text, name, measure) => expect(splitMeasure(text)).toEqual({ name, measure }));

  test('a paste loses its bullets and empty lines, and no number', () => {
    expect(splitPastedLines('- riz\r\n\n• thé\n2. savon\n- [ ] 1.5 kg sel')).toEqual([
      'riz',
      'thé',
      'savon',
      '1.5 kg sel',
    ]);
  });

  test.each([
    ['Œufs', 'oeufs', true],
    ['Café', 'cafe', true],
    ['creme', 'Crème', true],
    ['pâte', 'pâté', false],
    ['banane', 'bananes', false],
  ])('"%s" and "%s" read the same: %s', (text, other, isSame) =>
    expect(createLineIndex([{ text }]).find(other) !== undefined).toBe(isSame),
  );
});

describe('aisles', () => {
  test.each(LANGUAGES)('each grocery in %s finds its own aisle', (language) => {
    expect(
      termsOf(GROCERIES[language]).filter(([term, aisle]) => aisleOfText(term, language) !== aisle),
    ).toEqual([]);
  });

  test.each([
    ['fr', '2 kg de pommes de terre', 'produce'],
    ['fr', 'jus de pomme', 'drinks'],
    ['fr', 'yaourts à la fraise', 'dairy'],
    ['fr', 'pates', 'pantry'],
    ['fr', 'pâté de campagne', 'deli'],
    ['fr', 'pate a tartiner', 'breakfast'],
    ['fr', 'épinards surgelés', 'frozen'],
    ['fr', 'OEUFS', 'dairy'],
    ['fr', 'sacs congélation', null],
    ['fr', 'cadeau pour Léa', null],
    ['en', 'apple juice', 'drinks'],
    ['en', 'strawberries', 'produce'],
    ['en', 'tomatoes', 'produce'],
    ['en', 'dentifrice', 'hygiene'],
    ['en', 'milk for the cake', 'dairy'],
    ['en', 'jus d’orange', 'drinks'],
    ['en', 'huile d’olive', 'condiments'],
    ['it', 'uova', 'dairy'],
    ['it', 'succo di mela', 'drinks'],
    ['de', 'Äpfel', 'produce'],
    ['de', 'Orangensaft', 'drinks'],
    ['de', 'Erdbeeren', 'produce'],
    ['de', 'Joghurt mit Kirschen', 'dairy'],
    ['es', 'limones', 'produce'],
    ['es', 'salsa', 'condiments'],
    ['pt', 'salsa', 'produce'],
    ['pt', 'pasta de dentes', 'hygiene'],
    ['nl', 'aardappelen', 'produce'],
    ['nl', 'volkorenbrood', 'bakery'],
  ])('%s: "%s" is in %s', (language, text, aisle) => expect(aisleOfText(text, language)).toBe(aisle));

  test.each([
    [['en:frozen-foods', 'en:fishes'], 'frozen'],
    [['en:beverages', 'en:coffees'], 'breakfast'],
    [['en:meats', 'en:hams'], 'deli'],
    [['en:snacks', 'fr:inconnu'], 'snacks'],
    [[], 'condiments'],
  ])('a mustard filed under %j is in %s', (categories, aisle) =>
    expect(aisleOfProduct({ categories, name: 'Moutarde', kind: 'food' })).toBe(aisle),
  );

  test.skipIf(!hasRealData)('99 % of 1,000 real products get an aisle (needs the public files)', () => {
    const unplaced = readProducts('off-fr-1000-popular.jsonl').filter(
      (product) =>
        !aisleOfProduct({
          categories: product.categories_tags,
          name: product.product_name ?? '',
          kind: 'food',
        }),
    );
    expect(unplaced.length).toBeLessThanOrEqual(10);
  });

  test('a cosmetic is never filed with food', () => {
    expect(aisleOfProduct({ categories: ['en:creams'], name: 'Lait', kind: 'beauty' })).toBe('hygiene');
  });
});

test('only an invitation’s link gives a token', () => {
  const token = 'AbC-123_AbC-123_AbC-12';
  expect(invitationTokenOf(` https://scanner.example/app/join/${token}\n`)).toBe(token);
  expect(invitationTokenOf(`productscanner://join/${token}`)).toBe(token);
  for (const other of [token, `https://scanner.example/s/${token}`, 'https://scanner.example/app/join/../me'])
    expect(invitationTokenOf(other)).toBeNull();
});
