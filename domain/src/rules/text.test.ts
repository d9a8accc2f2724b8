import { expect, test } from 'vitest';

import { customerTag, foldText } from './text';

test.each([
  ['  Crème   BRÛLÉE ', 'creme brulee'],
  ['Œufs d’été', "oeufs d'ete"],
  ['Süße', 'susse'],
])('%j is compared as %j', (text, folded) => expect(foldText(text)).toBe(folded));

test("a customer is known by the end of the thread's id", () => {
  expect(customerTag('5f0c1c1e-7a52-4c0e-9d0b-3f6f4f1d2a10')).toBe('2a10');
});
