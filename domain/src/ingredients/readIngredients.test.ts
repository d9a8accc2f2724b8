import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { ALLERGENS } from '../rules/vocabulary';
import { readIngredients } from './readIngredients';

const SULPHITES = 'sulphur-dioxide-and-sulphites';
const read = (text) => readIngredients(text, 'food');

describe('allergens', () => {
  test.each([
    'blé, crevettes, œufs, saumon, cacahuètes, soja, comté, noisettes, céleri, moutarde, sésame, sulfites, lupin, moules',
    'barley, prawns, egg, cod, peanuts, soya, whey, almonds, celeriac, mustard, tahini, sulphur dioxide, lupin, squid',
    'orzo, gamberi, uova, tonno, arachidi, soia, burro, nocciole, sedano, senape, sesamo, solfiti, lupini, vongole',
    'Roggenmehl, Taschenkrebs, Volleipulver, Räucherlachs, Erdnüsse, Sojasoße, Schlagsahne, Walnüsse, Knollensellerie, Senfsaat, Sesamöl, Schwefeldioxid, Lupinenmehl, Miesmuscheln',
    'trigo, langostinos, huevo, atún, cacahuetes, soja, queso, avellanas, apio, mostaza, ajonjolí, sulfitos, altramuces, mejillones',
    'centeio, camarão, ovos, bacalhau, amendoim, soja, leite, amêndoas, aipo, mostarda, gergelim, sulfitos, tremoço, lulas',
    'tarwebloem, garnalen, eigeel, zalm, pindakaas, sojasaus, geitenkaas, hazelnoten, selderij, mosterdzaad, sesamzaad, sulfiet, lupine, mosselen',
  ])('all 14 are in %j', (text) => {
    expect(read(text).namedAllergens.toSorted()).toEqual(ALLERGENS.toSorted());
    expect(read(text).allergenWords).toHaveLength(14);
  });

  test.each([
    ["lait d'amande", ['nuts']],
    ['beurre de cacahuète', ['peanuts']],
    ['crème de soja', ['soybeans']],
    ['œufs de lump', ['fish']],
    ['beurre noisette', ['milk']],
    ['sans lactose : lait, lactase', ['milk']],
    ['Weizenmehl, Vollmilchpulver, Haselnussmark', ['gluten', 'milk', 'nuts']],
    ['conservateur : E223', [SULPHITES]],
    ['Noix de Saint-Jacques, poireaux, crème fraîche', ['molluscs', 'milk']],
    ['Farine de _blé_, _beurre_, graines de _sésame_', ['gluten', 'milk', 'sesame-seeds']],
    ['Farine de BLE 44% - CEUFS frais - Iait - noisetes', ['gluten', 'eggs', 'milk', 'nuts']],
    ['farinedeblé, poudredelait', ['gluten', 'milk']],
    ['farine de blÃ©, Å“ufs, crÃ¨me', ['gluten', 'eggs', 'milk']],
    ['farine de bl, ufs, crme, ssame', ['gluten', 'eggs', 'milk', 'sesame-seeds']],
    ['protéines sériques, æufs, sabre noir, SO₂', ['milk', 'eggs', 'fish', SULPHITES]],
    ['anydride sulfureux', [SULPHITES]],
    ['farines (riz, blé)', ['gluten']],
    ['farine (France), riz', ['gluten']],
    ['farine (55 %), riz', ['gluten']],
    ['Wheyprotein', ['milk']],
    ['œufs en chocolat blanc', ['milk']],
    ['fromage de Tête de Moine', ['milk']],
    ['farine, 12 % (riz soufflé)', ['gluten']],
    ['lait, coco', ['milk']],
    ['sucre\nbeurre\ncacao', ['milk']],
    ['sucre -beurre -cacao', ['milk']],
    ['sans gluten, lait', ['milk']],
    ['free range eggs, fat free milk', ['eggs', 'milk']],
    ['Milch frei von Gentechnik', ['milk']],
    ['soja vrij van ggo', ['soybeans']],
    ['milk free of lactose', ['milk']],
    ['arroz cozido no leite', ['milk']],
    ['batata frita no óleo de amendoim', ['peanuts']],
    ['lécithine non OGM soja', ['soybeans']],
  ])('%j names %j', (text, allergens) => {
    expect(read(text)).toMatchObject({ namedAllergens: allergens, namedTraces: [] });
  });

  test.each([
    'laitue, acide lactique, maltodextrine, farine de riz, courge butternut, châtaigne',
    'Lait de coco, noix de coco râpée, noix de muscade, beurre de cacao, crème de cassis',
    'Farine de sarrasin (blé noir), eau, sel. Sans gluten.',
    'farine complète de riz, ferments de yaourt, miel de Franche-Comté, groseilles à maquereau',
    'sucre, beurre de\ncacao, bœuf, noix de jambon, boisson, sulfate de calcium, moulé à la louche',
    "caramel au sulfite d'ammonium",
    'Farines 57,5 % (riz, maïs), semoule (maïs)',
    'crème de céréales, fromage de tête, œufs en sucre. Fabriqué dans le Cantal.',
    'No eggs. Contains no milk. Este producto no contiene soja.',
    'Sans lait ni œufs. Ne contient pas de soja.',
    'cocoa butter, nutmeg, buckwheat, eggplant, cream of tartar. Gluten-free.',
    'Kakaobutter, Milchsäure, Buchweizenmehl, Muskatnuss, Schmalz, Kümmelkörner, glutenfrei',
  ])('%j names none', (text) => {
    expect(read(text).allergenWords).toEqual([]);
  });

  test.each([
    ['Fabriqué dans un atelier qui utilise du sésame', [], ['sesame-seeds']],
    [
      'Farine de BLÉ, ŒUFS, beurre (LAIT), sucre. Peut contenir des traces de noisettes et de soja.',
      ['gluten', 'eggs', 'milk'],
      ['nuts', 'soybeans'],
    ],
    ['chocolat (peut contenir du lait), œufs', ['eggs'], ['milk']],
    ['Traces de soja. Garniture : crème', ['milk'], ['soybeans']],
    ['olives pouvant contenir des noyaux, anchois', ['fish'], []],
    ["amandes. Traces d'autres fruits à coque", ['nuts'], []],
    ['Kann noch Milch enthalten', [], ['milk']],
    ['trace minerals, milk. May contain nuts', ['milk'], ['nuts']],
  ])('%j names %j, and traces of %j', (text, namedAllergens, namedTraces) => {
    expect(read(text)).toMatchObject({ namedAllergens, namedTraces });
  });

  test('a cosmetic names them in Latin, and its butter is no milk', () => {
    const text = 'Butyrospermum Parkii Butter, Prunus Amygdalus Dulcis Oil, Triticum Vulgare Germ Oil';
    expect(readIngredients(text, 'beauty').namedAllergens).toEqual(['nuts', 'gluten']);
  });
});

describe('additives', () => {
  test.each([
    ['conservateur : E223', ['E223']],
    ['conservateur : nitrite de sodium', ['E250']],
    ['E 250', ['E250']],
    ['nitrite de sodium (e250), E-250', ['E250']],
    ['E450(iii), E322i, E150d, E 160 a', ['E450', 'E322', 'E150d', 'E160a']],
    ["carbonates de sodium et d'ammonium", ['E500', 'E503']],
    ['carbonates et citrates de sodium', ['E500', 'E331']],
    ['acides citrique et ascorbique, di - et triphosphates', ['E330', 'E300', 'E450', 'E451']],
    ['bisulfite de sodium ou de potassium', ['E222', 'E228']],
    ['potassium sorbate, sodium citrate', ['E202', 'E331']],
    ['Dinatriumphosphat, citroenzuur, gomma di guar', ['E339', 'E330', 'E412']],
    ["mono - et diglycérides d'acides gras, lécithine de tournesol", ['E471', 'E322']],
    ['colorant : caramel', ['E150']],
    ['colorant : caramel E150d', ['E150d']],
    ['carraghénanse, diphosphqtes', ['E407', 'E450']],
    ['FD&C Yellow No 5, Red 40', ['E102', 'E129']],
    ['caramel (sucre, eau), riche en calcium', []],
    ["carottes, carrots, Karotten, fibra de cítricos, graines d'amarante, diphosphate ferrique", []],
    ['vitamine E 100 mg, sale e 100 % olio, peppers red 3,5 %', []],
    ['colour: annatto or lutein', ['E160b', 'E161b']],
    ['sans aspartame', []],
  ])('%j names %j', (text, additives) => {
    expect(read(text).additives).toEqual(additives);
  });

  test('a cosmetic has none', () => {
    expect(readIngredients('Aqua, Glycerin, Citric Acid', 'beauty').additives).toEqual([]);
  });
});

test.each([
  ['Lentilles vertes', true],
  ['café soluble, fibres de chicorée', true],
  ['Hartweizengrieß', true],
  ['Peppermint.', true],
  ['Cukier, mąka pszenna, mleko w proszku, olej palmowy, sól', false],
  ['socker, vetemjöl, salt, mjölk', false],
  ['захар, сухо мляко', false],
  ['voir emballage', false],
  [null, false],
])('%j is readable: %j', (text, isReadable) => {
  expect(read(text).isReadable).toBe(isReadable);
});

describe('any label', () => {
  const RUNS = { seed: 1, numRuns: 1000 };
  const item = fc.constantFrom(
    ...'sucre|noix de coco|sans gluten|sans|cacao|coco|de|free|12,5 %|E330|farine de blé|œufs|acide citrique'.split(
      '|',
    ),
  );
  const items = fc.array(item, { maxLength: 6 });

  test('keeps an allergen, whatever its neighbours', () => {
    const allergen = fc.constantFrom(
      ['beurre', 'milk'],
      ['lait', 'milk'],
      ['noix', 'nuts'],
      ['soja', 'soybeans'],
    );
    const separator = fc.constantFrom(', ', ',', ' ; ', ' - ', '. ', ' • ');
    fc.assert(
      fc.property(items, allergen, items, separator, (before, [word, key], after, between) => {
        expect(read([...before, word, ...after].join(between)).namedAllergens).toContain(key);
      }),
      RUNS,
    );
  });

  test('reads the same in capitals, decomposed or without accents', () => {
    fc.assert(
      fc.property(items, (list) => {
        const text = list.join(', ');
        const { namedAllergens, additives } = read(text);
        const decomposed = text.normalize('NFD');
        for (const variant of [text.toUpperCase(), decomposed, decomposed.replace(/\p{M}/gu, '')])
          expect(read(variant)).toMatchObject({ namedAllergens, additives });
      }),
      RUNS,
    );
  });

  test('highlights the very words that it found', () => {
    fc.assert(
      fc.property(fc.array(fc.oneof(item, fc.string({ unit: 'grapheme' }))), (pieces) => {
        const text = pieces.join(' ');
        const { allergenWords, additiveWords } = read(text);
        for (const { word, start, end } of [...allergenWords, ...additiveWords]) {
          expect(text.slice(start, end)).toBe(word);
          expect(word).toMatch(/^\S(.*\S)?$/s);
        }
      }),
      RUNS,
    );
  });
});
