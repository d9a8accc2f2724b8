import { expect, test } from 'vitest';

import { nameInRecalls } from './recallNames';

const recalls = [{ title: '' }, { title: 'Lait de croissance' }];

test('a product goes by the first recall that has a title', () => {
  expect(nameInRecalls({ barcode: '09521234000013', recalls })).toBe('Lait de croissance');
  expect(nameInRecalls({ barcode: '09521234000013', recalls: [] })).toBeUndefined();
});

test('a code that shops reuse takes no name from a recall', () => {
  expect(nameInRecalls({ barcode: '00212345025000', recalls })).toBeUndefined();
});
