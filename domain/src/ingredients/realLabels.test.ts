import { beforeAll, describe, expect, test } from 'vitest';

import { measureAgreement } from '../../test/agreement';
import { hasRealData } from '../../test/realData';
import { entriesOf } from './text/tables';

/** Allergens' names that the parse overlooks, often in brackets or in a garbled item. Model-labelled. */
const OVERLOOKED = `
  amande, anhydride sulfureux, arachides, arachis, avena, avoine, babeurre, barley, bisulfite, ble, blé,
  bread, butter, buttermilchpulver, butterreinfett, cacahuetees, cacahuetes, cacahuètes, cacahuětes,
  cashewkerne, celeri, celery, ceufs, cream, crustaceans, crustacés, crème, disulfite, dióxido de azufre,
  e220, e223, e224, egg, ei, erdnuss, erdnüsse, espelta, eufs, gesamtmilchbestandteile, gluten, grana, hafer,
  haferbasis, haselnüsse, hazelnut cream, hazelnuts, iait, kase, kefir, käse, lactose, lactosérum, lait,
  laitière, lupin, lysozym, magermilch, magermilchpulver, malt, malté, metabisulphite, milch, milchschokolade,
  milchzucker, milk, molken, molkepulver, mollusques, mustard, noisette, noisettes, noix, nugat-creme, nuss,
  nut, oat, oatmeal, oats, orge, peanut, peanuts, pecorino, rye, sahnepulver, schafsmilch, seigle, soja,
  sojabasis, sojaboh, soy, soya, sulfite, sulfites, sulftes, sulphites, sulphur dioxide, sésame,
  süssmolkenpulver, süßmolke, trigo, vollmilchpulver, vollmilchschokolade, weizencrisp, weizenmehl, yolk,
  yolks, épeautre, œuf, œufs`;

const missed = (implied) => implied.filter(({ isReadable, isFound }) => isReadable && !isFound);

describe.skipIf(!hasRealData)('1,000 real labels of ../shared/data, where it is present', () => {
  let agreement;
  beforeAll(() => void (agreement = measureAgreement()), 60_000);

  test('the only allergens missed in a readable label are those that the parse has wrong', () => {
    expect(
      missed(agreement.allergens)
        .map(({ key, text }) => `${key}: ${text}`)
        .sort(),
    ).toEqual([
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
    expect(
      [...agreement.extraWords].filter((word) => !entriesOf(OVERLOOKED.replace(/\s+/g, ' ')).includes(word)),
    ).toEqual([]);
  });

  test('at least 97 % of the additives are found', () => {
    const found = agreement.additives.filter(({ isFound }) => isFound);
    expect(found.length / agreement.additives.length).toBeGreaterThan(0.97);
  });
});
