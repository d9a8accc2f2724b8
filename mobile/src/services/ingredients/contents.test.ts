import { product } from '@scanner/domain';
import { NO_CHOICES } from '@scanner/domain/ingredients/choices';

import { A, aProduct } from '../../../test/backend';
import { avoidVerdict } from '../shopper/avoid';
import { readContents } from './contents';
import * as tables from './tables';

const ingredients = 'sucre, noisettes, lécithine de soja';

test('a sheet saved before the server read ingredients is explained with today’s rules', () => {
  const { allergens, additives } = readContents(product.parse(aProduct(A, { ingredients })), tables, 'fr');
  expect(allergens.named).toEqual(['nuts', 'soybeans']);
  expect(additives).toMatchObject([{ title: 'E322 · Lécithines', role: 'Émulsifiant' }]);
});

test('without the tables the server’s reading is shown, and what is avoided is said to be unchecked', () => {
  const sheet = product.parse(aProduct(A, { ingredients, namedAllergens: ['nuts'], additives: ['E322'] }));
  expect(readContents(sheet, null, 'fr')).toMatchObject({
    allergens: { named: ['nuts'] },
    additives: [{ title: 'E322' }],
  });
  expect(avoidVerdict(sheet, { ...NO_CHOICES, allergens: ['nuts'] }, null).missing).toBe('unchecked');
});
