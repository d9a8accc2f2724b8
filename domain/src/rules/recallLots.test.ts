import { expect, test } from 'vitest';

import { checkLot } from './recallLots';

test.each([
  ['J204', 'j204', 'named'],
  ['J204', 'Lot J 204', 'named'],
  ['L 69026025', '69026025', 'named'],
  ['6177', 'L6177', 'named'],
  ['Lot N°39', '39', 'named'],
  ['C1, C2, C3', 'C2', 'named'],
  ['00997528 et 00997557', '00997557', 'named'],
  ['26285-8749', '262858749', 'named'],
  ['LC5 BD149T', 'LC5BD149T', 'named'],
  ['Lot: 218B - l’horodatage de 07H10 à 08H11', '218B', 'named'],
  ['1530/1539766 (numéro de lot du thon)', '1539766', 'named'],
  ['Lots commençant par : L PL0029 et L PL0030', 'LPL0030A12', 'named'],
  ['1530/1539766 (numéro de lot du thon)', '1530/1539766', 'named'],
  ['ABCD', 'abcd', 'named'],
  ['Tous les lots', 'J204', 'everyLot'],
  ['Tous les lots sauf J204', 'J205', 'everyLot'],
  ['J204', 'J205', 'notListed'],
  ['J204', 'J20', 'notListed'],
  ['J204', 'J2045', 'notListed'],
  ['J204', '204', 'notListed'],
  ['046/26', '26', 'notListed'],
  ['12, 34', '1234', 'notListed'],
  ['00997528 et 00997557', 'et', 'notListed'],
  ['Tous les lots sauf J204', 'J204', 'notListed'],
  [null, '-', 'notListed'],
])('the notice says "%s" and the pack "%s": %s', (lot, packLot, verdict) => {
  expect(checkLot([{ lot }], packLot)).toBe(verdict);
});
