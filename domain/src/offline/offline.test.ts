import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fromOfflineLine } from './lines';
import { applyChanges, findLine, joinLines } from './parts';

const STORED =
  '09521234000013[3,"Sablés","Kervélan","","180 g","","Lait, E330",[],[[0,4,"milk"]],["milk"],[],[],["nuts"],[[6,4,"E330"]],' +
  '["E330"],["en:biscuits"],[],["100g",[1,2,3,4,5,null,7,8],["salt"]],null,"D",3,"food","provider",["openFoodFacts"],' +
  'true,true,false,false,null,null,null,null,null,4.2,17,"2027-01-02",null,null]';

test('a line that a phone has stored is still read, also with columns of a later server', () => {
  const product = fromOfflineLine(STORED);
  expect(product).toMatchObject({
    name: 'Sablés',
    allergenWords: [{ word: 'Lait', allergen: 'milk', isTrace: false }],
    traces: ['nuts'],
    credits: ['openFoodFacts'],
    dataUpdatedOn: '2027-01-02',
  });
  expect(product.nutrition.values).toEqual({
    energyKcal: 1,
    fat: 2,
    saturates: 3,
    carbohydrate: 4,
    sugars: 5,
    protein: 7,
    salt: 8,
  });
  expect(fromOfflineLine(STORED.replace(/]$/, ',"new"]'))).toEqual(product);
});

test('after any changes, each barcode has its latest line or none', () => {
  const barcodes = ['1', '2', '3', '4'].map((digit) => digit.repeat(14));
  const contents = (...values) => fc.dictionary(fc.constantFrom(...barcodes), fc.constantFrom(...values));
  const textOf = (lines) => joinLines(Object.entries(lines).map((parts) => parts.join('')));
  fc.assert(
    fc.property(contents('[1]', `["${barcodes[2]}"]`), contents('[2]', ''), (before, changes) => {
      const text = applyChanges(textOf(before), textOf(changes));
      const after = { ...before, ...changes };
      for (const barcode of barcodes)
        expect(findLine(text, barcode)).toBe(after[barcode] ? barcode + after[barcode] : null);
    }),
    { seed: 21 },
  );
});
