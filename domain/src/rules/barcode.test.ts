import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  barcodeInsideCase,
  barcodeUse,
  canBeSubmitted,
  checkDigit,
  printedBarcode,
  toBarcodeKey,
} from './barcode';

const codes = fc
  .constantFrom(7, 11, 12, 13)
  .chain((length) => fc.array(fc.nat(9), { minLength: length, maxLength: length }))
  .filter((digits) => digits.some((digit) => digit > 0))
  .map((digits) => `${digits.join('')}${checkDigit(digits.join(''))}`);

test.each([
  ['012345006784', '00012345006784'],
  ['0012345006784', '00012345006784'],
  ['952 1234 00001 3', '09521234000013'],
  ['952-1234-00001\u00a03\n', '09521234000013'],
  ['95212340', '00000095212340'],
])('%j has the key %s', (spelling, key) => {
  expect(toBarcodeKey(spelling)).toBe(key);
});

test.each([
  '9521234000014',
  '',
  '00000000',
  '952123400',
  '9.52123E+12',
  '９５２１２３４０',
  '009521234000013',
])('%j is no barcode', (spelling) => expect(toBarcodeKey(spelling)).toBeNull());

test.each(['95212340', '012345006784', '9521234000013', '19521234000010'])(
  '%s is shown as printed',
  (printed) => {
    expect(printedBarcode(toBarcodeKey(printed))).toBe(printed);
  },
);

test('a code, its key and its printed form are one product', () => {
  const property = fc.property(codes, (code) => {
    const key = toBarcodeKey(code);
    expect(key).toBe(code.padStart(14, '0'));
    expect([toBarcodeKey(key), toBarcodeKey(printedBarcode(key))]).toEqual([key, key]);
  });
  fc.assert(property, { seed: 1 });
});

test('one misread digit is always caught', () => {
  const property = fc.property(codes, fc.nat(), fc.integer({ min: 1, max: 9 }), (code, place, error) => {
    const misread = [...code].map((digit, index) =>
      index === place % code.length ? (+digit + error) % 10 : digit,
    );
    expect(toBarcodeKey(misread.join(''))).toBeNull();
  });
  fc.assert(property, { seed: 2 });
});

test("a case's code leads to the product inside", () => {
  expect(barcodeInsideCase('19521234000010')).toBe('09521234000013');
  expect(barcodeInsideCase('09521234000013')).toBeNull();
  expect(barcodeInsideCase('99521234000016')).toBeNull();
});

test.each([
  ['952123400001', 'product', true],
  ['01234500678', 'product', true],
  ['9521234', 'product', true],
  ['2012345', 'shopBrand', true],
  ['0123456', 'shopBrand', true],
  ['021234502500', 'shopLabel', false],
  ['41234502500', 'shopLabel', false],
  ['291234502500', 'shopLabel', false],
  ['977200000001', 'publication', false],
  ['978200000001', 'publication', false],
  ['979200000001', 'publication', false],
])('a code starting %s is a %s', (body, use, submittable) => {
  const key = toBarcodeKey(`${body}${checkDigit(body)}`);
  expect([barcodeUse(key), canBeSubmitted(key)]).toEqual([use, submittable]);
});
