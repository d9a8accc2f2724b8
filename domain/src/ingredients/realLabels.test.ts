import { beforeAll, describe, expect, test } from 'vitest';

import { measureAgreement } from '../../test/agreement';
import { hasRealData } from '../../test/realData';
import { entriesOf } from './text/tables';

/** Real allergens that the parse overlooks, often in brackets or in a misspelt item. Model-labelled in context. */
const OVERLOOKED = `
XXX`;

const missed = (implied) => implied.filter(({ isReadable, isFound }) => isReadable && !isFound);

describe.skipIf(!hasRealData)('1,000 real labels of ../shared/data, where it is present', () => {
  let agreement;
  beforeAll(() => void (agreement = measureAgreement()), 60_000);

  test('the only allergens missed in a readable label are those that the parse has wrong', () => {
    expect(missed(agreement.allergens).map(({ key, text }) => `${key}: ${text}`).sort()).toEqual([
      'gluten: farine de teff',
      // The label says "beurre végétal (sal, cacao)".
      'milk: beurre',
      'nuts: châtaignes',
    ]);
  });

  test('few allergens are in labels that cannot be read', () => {
    const unread = agreement.allergens.filter(({ isReadable }) => !isReadable);
    expect(unread.length / agreement.allergens.length).toBeLessThan(0.011);
  });

  test('no look-alike raises an alarm', () => {
    expect([...agreement.extraWords].filter((word) => !entriesOf(OVERLOOKED).includes(word))).toEqual([]);
  });

  test('at least 97 % of the additives are found', () => {
    const found = agreement.additives.filter(({ isFound }) => isFound);
    expect(found.length / agreement.additives.length).toBeGreaterThan(0.97);
  });
});
