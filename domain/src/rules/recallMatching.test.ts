import { expect, test } from 'vitest';

import { createNameMatcher } from './recallMatching';

const matches = (notice, product) => createNameMatcher([notice])({ makerName: '', ...product }).length === 1;

test.each([
  ['Tome des Bauges AOP (vendu au rayon coupe)', 'Tome des Bauges', true],
  ['Saucisses de boeuf x 5', 'Saucisse de bœuf 300 g', true],
  ['Camembert fermier au lait cru', 'Camembert Valdorée', true],
  ['Creme crue', 'Crème fraîche crue', true],
  ['Jambon persillé tranché', 'Jambon persillé', true],
  ['Steaks hachés 5%', 'Steak haché 5 % 2x125g', true],
  ['Steaks hachés 5%', 'Steaks hachés 15%', false],
  ['Tome des Bauges', 'Tomme de Savoie', false],
  ['Le pur jus', 'Pur jus pomme', false],
  ['Orange sans pulpe', 'Orange avec pulpe', false],
  ['Fromage', 'Fromage râpé', false],
  ['Fromage de chèvre', 'Fromage de brebis', false],
  ['Merguez maison', 'Couscous poulet merguez', false],
  ['Jambon cru', 'Pizza au jambon cru', false],
  ['Saucisse de cerf', 'Saucisses', false],
  ['Filet de poulet thym citron', 'Filet de poulet', false],
  ['Valdorée', 'Valdorée bio 250 g', false],
])('"%s" and "%s" of one brand match: %s', (productName, name, expected) => {
  expect(matches({ productName, brand: 'Valdorée' }, { name, brand: 'Valdorée' })).toBe(expected);
});

test.each([
  ["L'Abeille d'Or", { brand: 'abeille d’or' }, true],
  ['Grand Pré / Valdorée', { brand: 'VALDOREE, Groupe Exemple' }, true],
  ['Sel et Poivre', { brand: 'Sel & Poivre' }, true],
  ['Ferme du Port', { brand: '', makerName: 'La Ferme du Port' }, true],
  ['Ferme du Port', { brand: 'Ferme du Pont' }, false],
  ['U', { brand: 'Lu' }, false],
  ['', { brand: '' }, false],
])('the brands "%s" and %j match: %s', (brand, product, expected) => {
  expect(matches({ productName: 'Miel de tilleul', brand }, { name: 'Miel de tilleul', ...product })).toBe(
    expected,
  );
});
