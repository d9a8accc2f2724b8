import { ALLERGENS, COMMON_LABELS } from '@scanner/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readBarcode } from './barcodes';
import { MAX_CELL_LENGTH, toFacts } from './toFacts';

function read(cells, context = {}) {
  const warnings = [];
  const facts = toFacts(cells, {
    isOpen: true,
    credit: 'maker',
    warn: (cause) => warnings.push(cause),
    ...context,
  });
  return { ...JSON.parse(JSON.stringify(facts)), warnings };
}

const NO_FAT_OR_PROTEIN = { fat: '0', protein: '0' };

const markedWords = ({ ingredients, ingredientMarks }) =>
  ingredientMarks.map((mark) => ingredients.slice(...mark));

test.each([
  ['lécithine de _soja_, &quot;bio&quot;', 'lécithine de soja, "bio"', ['soja']],
  ['Aqua, 1,2-Hexanediol, Parfum (Linalool, Citral)', 'Aqua, 1,2-Hexanediol, Parfum (Linalool, Citral)', []],
  ['🍫 __lait__  entier,\n_œufs_', '🍫 lait entier, œufs', ['lait', 'œufs']],
  ['_Weizen_mehl, sel_, sucre, _lait_', 'Weizenmehl, sel, sucre, lait', ['Weizen', 'lait']],
  ['603700 46 - INGREDIENTS: Aqua, _lait_', 'Aqua, lait', ['lait']],
  ['_ eau, huile_de tournesol _', 'eau, huile de tournesol', []],
  ['farine de <span class="allergen">blé</span><br>sel', 'farine de blé sel', ['blé']],
  ['cacao 33.333333333333 %, sel <0,1 %, M&amp;amp;M', 'cacao 33.33 %, sel <0,1 %, M&M', []],
])('ingredients %j read %j', (ingredients, text, marked) => {
  const facts = read({ ingredients });
  expect(facts.ingredients).toBe(text);
  expect(markedWords(facts)).toEqual(marked);
});

test('any ingredients leave no underscore, and marks inside the text and in order', () => {
  const pieces = fc.constantFrom(
    '_',
    '__',
    ' ',
    ',',
    ')',
    'lait',
    'é',
    '&amp;',
    '🍫',
    '\n',
    '\0',
    '\ud83c',
    '<b>',
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 20 }), (parts) => {
      const { ingredients = '', ingredientMarks = [] } = read({ ingredients: parts.join('') });
      expect(ingredients).not.toMatch(/[_\p{Cc}\p{Cs}]|^ | $/u);
      const bounds = [0, ...ingredientMarks.flat(), ingredients.length];
      expect(bounds).toEqual(bounds.toSorted((a, b) => a - b));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['en:nuts,en:milk', ['nuts', 'milk']],
  ['Lait, fruits à coque ; ŒUFS', ['milk', 'nuts', 'eggs']],
  ['Contient du lait et des oeufs.', ['milk', 'eggs']],
  ['céréales contenant du gluten (blé, orge)', ['gluten']],
  ['anhydride sulfureux et sulfites', ['sulphur-dioxide-and-sulphites']],
  ['sans gluten mais contient du soja', ['soybeans']],
  ['noix de coco, de:Hühnereiweiss, en:benzyl-alcohol', ['Noix de coco', 'eggs', 'Benzyl alcohol']],
  [ALLERGENS.join(), ALLERGENS],
  [ALLERGENS.map((id) => `en:${id}`).join(), ALLERGENS],
  ...['en:none', 'Aucun', 'néant', 'N/A', '-', "Pas d'allergène", 'gluten-free'].map((cell) => [
    cell,
    undefined,
  ]),
])('allergens %j are %j', (allergens, expected) => {
  expect(read({ allergens }).allergens).toEqual(expected);
});

test('allergens are never guessed from the ingredients, and traces stay apart', () => {
  const facts = read({
    ingredients: '_lait_, noisettes',
    traces: "Peut contenir des traces d'arachide et de sésame",
  });
  expect(facts.allergens).toBeUndefined();
  expect(facts.traces).toEqual(['peanuts', 'sesame-seeds']);
});

test.each([
  [{ labelTags: COMMON_LABELS.map((id) => `en:${id}`).join() }, COMMON_LABELS],
  [{ labels: 'Bio,Bio européen,FR-BIO-01,Point Vert,Nutriscore A', labelTags: 'en:organic' }, ['organic']],
  [{ labels: 'Pur beurre', labelTags: 'en:pure-butter,en:no-gluten' }, ['no-gluten', 'Pur beurre']],
  [{ labelTags: 'en:low-or-no-sugar,en:low-sugar,en:tidy-man' }, ['Low sugar']],
  [{ labels: 'Kosher,en:orthodox-union-kosher,Non bio' }, ['Kosher', 'Non bio']],
  [{ labelTags: 'en:100-natural,fr:label-rouge' }, ['100% natural', 'Label rouge']],
])('labels %j are %j', (cells, expected) => {
  expect(read(cells).labels).toEqual(expected);
});

test.each([
  [{ additives: 'en:e322,en:e322i,en:e160aii,E 150D' }, { additives: ['E322', 'E160a', 'E150d'] }],
  [{ brands: 'Null,Dupont&Fils,Dupont & Fils' }, { brand: 'Dupont&Fils', brandKeys: ['dupontfils'] }],
  [{ brand: 'Dupont, Père & Fils' }, { brand: 'Dupont, Père & Fils' }],
  [{ packaging: 'en:Bucket,bucket,fr:pot-en-verre,Unknown' }, { packaging: 'Bucket, Pot en verre' }],
  [{ name: "\x1b[32mJus_d\\'orange\x1b[0m\u202e" }, { name: "Jus d'orange" }],
  [{ format: '28.349523125 g e' }, { format: '28.35 g' }],
  [
    { nutriScore: 'b', nova: '4.0' },
    { nutriScore: 'B', nova: 4 },
  ],
  [{ nutriScore: 'not-applicable' }, { nutriScore: 'notApplicable' }],
  [{ modifiedAt: '1,508,487,983' }, { updatedOn: '2017-10-20' }],
  [
    { salt: '0', fat: '3.5714285714286', energyKj: '1431.0' },
    { salt: 0, fat: 3.57, energyKcal: 342 },
  ],
  [
    { salt: '0,005 g', energyKj: '1 431,0 kJ', sugars: '1e-05' },
    { salt: 0.005, energyKcal: 342, sugars: 0 },
  ],
  [{ sugars: '10', categories: 'en:beverages,en:sodas' }, { nutritionPer: '100ml' }],
  [{ kind: 'beauty', ingredients: 'INGREDIENTS AQUA, TALC' }, { ingredients: 'AQUA, TALC' }],
  [{ sugars: '10', format: '33cl' }, { nutritionPer: '100ml' }],
  [
    { fat: '< 0,5 g', salt: '99 mg', energyKcal: '418,4 kJ' },
    { fat: { below: 0.5 }, salt: 0.099, energyKcal: 100 },
  ],
  [
    { sugars: '33', nutritionPer: 'par portion', serving: '33 cl' },
    { sugars: 10, nutritionPer: '100ml' },
  ],
  [{ fat: '3', nutritionPer: '2 x 12,5 g' }, { fat: 12 }],
  [{ fibre: '6.66666666666667', galactose: '0', serving: '30 g' }, { fibre: 6.67 }],
  [{ ...NO_FAT_OR_PROTEIN, energyKcal: '80', carbohydrate: '2', categories: 'en:wines' }, { energyKcal: 80 }],
  [{ ...NO_FAT_OR_PROTEIN, energyKcal: '1', carbohydrate: '99', polyols: '99' }, { energyKcal: 1 }],
  [
    { kind: 'beauty', ingredients: 'INCI :\nAqua\r\n1,2-Hexanediol' },
    { ingredients: 'Aqua, 1,2-Hexanediol' },
  ],
  [{ kind: 'beauty', ingredients: 'Aqua, Citric\nAcid' }, { ingredients: 'Aqua, Citric Acid' }],
  [{ sugars: '10', format: '33cl', nutritionPer: '100g' }, { nutritionPer: '100g' }],
])('%j gives %j', (cells, facts) => {
  expect(read(cells)).toMatchObject({ ...facts, warnings: [] });
});

test.each([
  [{ name: 'undefined', format: '2', nutriScore: 'unknown', nova: '7', modifiedAt: '1e99' }, {}, 1],
  [{ fat: '250', salt: '1' }, { salt: 1 }, 1],
  [{ fat: '2', saturates: '20' }, { fat: 2 }, 1],
  [
    { ...NO_FAT_OR_PROTEIN, energyKcal: '180', carbohydrate: '10' },
    { fat: 0, carbohydrate: 10, protein: 0 },
    1,
  ],
  [
    { ...NO_FAT_OR_PROTEIN, energyKcal: '95', carbohydrate: '99' },
    { fat: 0, carbohydrate: 99, protein: 0 },
    1,
  ],
  [{ fat: '14', fibre: '1.25326666', phylloquinone: '0.000001' }, { fat: 14 }, 1],
  [{ fat: '3', salt: '1', nutritionPer: 'serving' }, {}, 1],
  [{ fat: '510', energyKcal: '4590', salt: '12.7' }, {}, 1],
  [{ fat: '60', carbohydrate: '60', salt: '1' }, {}, 1],
  [{ fat: '-1', salt: '>0,5', energyKj: '1,431' }, {}, 3],
  [{ nutriScore: 'F', kind: 'jouet', storeUrl: 'javascript:alert(1)' }, {}, 3],
  [{ ingredients: 'a'.repeat(MAX_CELL_LENGTH + 1) }, {}, 1],
])('what cannot be true is left out: case %#', (cells, kept, warningCount) => {
  const { warnings, ...facts } = read(cells);
  expect(facts).toEqual({ ...kept, credit: 'openFoodFacts' });
  expect(warnings).toHaveLength(warningCount);
});

test("a spreadsheet's figures take no unit from the format, and its packaging stays as written", () => {
  const cells = { sugars: '10', format: '1 l', packaging: 'Demi-bouteille, verre consigné' };
  const { nutritionPer, packaging } = read(cells, { isOpen: false });
  expect([nutritionPer, packaging]).toEqual([undefined, cells.packaging]);
});

test('amounts under a heading that says 100 g are not scaled, and a weight beside a volume is no liquid', () => {
  const cells = { sugars: '10', nutritionPer: 'serving', serving: '25 g', format: '1 L (520 g)' };
  const { sugars, nutritionPer } = read(cells, { per100Heading: 'sugars_100g' });
  expect([sugars, nutritionPer]).toEqual([10, undefined]);
});

test.each([
  ['952 1234 00001 3', '09521234000013'],
  ['="9521234000013"', '09521234000013'],
  ["'9521234000013", '09521234000013'],
  ['9521234000013,00', '09521234000013'],
  ['12345006784', '00012345006784'],
])('the cell %j is the barcode %s', (cell, barcode) => {
  expect(readBarcode(cell)).toEqual({ barcode });
});

test.each([
  ['9,52123E+12', 'scientific'],
  ['9521234000014', 'check digit'],
  ['17', 'not 8, 12, 13 or 14 digits'],
  ['12345006785', 'not 8, 12, 13 or 14 digits'],
])('the cell %j is no barcode', (cell, cause) => {
  expect(readBarcode(cell).fault).toContain(cause);
});
