import { screen, within } from '@testing-library/react-native';

import { A, aProduct, backend, barcodeNumber } from '../../../test/backend';
import { settle } from '../../../test/launchApp';
import { phone } from '../../../test/phone';
import { openSheet, openSheetWith } from '../../../test/sheets';
import { press } from '../../../test/touch';

const text = (content) => screen.queryByText(content);
const allergenLines = () =>
  screen.getAllByRole('group').map((line) =>
    within(line)
      .getAllByText(/./)
      .map(({ props }) => props.children),
  );
const per100g = (values, lessThan = []) => ({ per: '100g', values, lessThan });

test('allergens that the source leaves out are read from the ingredients, each under its strongest evidence', async () => {
  await openSheetWith({
    ingredients: 'sucre, NOISETTES, lait, farine de blé. Peut contenir du sésame.',
    allergens: ['milk'],
    traces: ['nuts', 'eggs'],
  });
  expect(allergenLines()).toEqual([
    ['Contains, as declared', 'Milk'],
    ['Also named in the ingredients', 'Nuts', 'Gluten'],
    ['May contain', 'Eggs', 'Sesame'],
  ]);
  expect(text('NOISETTES')).toHaveStyle({ fontWeight: '700' });
});

test.each([
  [{ ingredients: 'sucre, eau, sel' }, /^The app recognised none of the 14/],
  [{ ingredients: 'mąka pszenna, cukier, mleko pełne' }, /^No allergen data/],
  [{ allergens: ['milk'] }, /^This may be incomplete/],
  [{ declaresNoAllergens: true }, /^The maker declares none/],
])('the allergen card says how far its evidence goes: %j', async (fields, words) => {
  await openSheetWith(fields);
  expect(text(words)).toBeOnTheScreen();
});

test('a maker’s "none" gives way to an allergen in the ingredients', async () => {
  await openSheetWith({ declaresNoAllergens: true, ingredients: 'sucre, beurre' });
  expect(allergenLines()).toEqual([['Named in the ingredients', 'Milk']]);
  expect(text(/^The maker declares none/)).toBeNull();
});

test('a label that the data contradict is questioned', async () => {
  await openSheetWith({ labels: ['no-gluten', 'vegan'], allergens: ['gluten'], ingredients: 'avoine, miel' });
  expect(text(/labelled “Gluten-free”, but the source declares “Gluten”/)).toBeOnTheScreen();
  expect(text(/labelled “Vegan”, but the ingredients name “miel”/)).toBeOnTheScreen();
});

test('a label that open data gives in its own words is shown once in the app’s, and checked', async () => {
  const labels = ['High fibres', 'Utz certified', 'Utz certified cocoa', 'No milk', 'Label Rouge'];
  await openSheetWith({ labels, allergens: ['milk'] });
  for (const words of ['High in fibre', 'UTZ', 'Label Rouge', /labelled “No milk”, but/])
    expect(text(words)).toBeOnTheScreen();
});

test.each([
  ['en:sodas', 'High', /for drinks/],
  ['en:olive-oils', 'Medium', /for food/],
])('12 g of sugars per 100 ml in %s is %s', async (category, level, thresholds) => {
  await openSheetWith({
    categories: [category],
    nova: 4,
    nutrition: { per: '100ml', values: { sugars: 12 }, lessThan: [] },
  });
  for (const words of [
    level,
    thresholds,
    'Not provided: Saturates, Fat, Salt',
    /^Ultra-processed \(NOVA 4\): made with/,
  ])
    expect(text(words)).toBeOnTheScreen();
});

test('the table is read per serving, and "less than" stays', async () => {
  const nutrition = per100g({ protein: 20, fibre: 0.5, salt: 0.4 }, ['fibre', 'salt']);
  await openSheetWith({ nutrition, serving: { amount: 30, unit: 'g' } });
  for (const words of ['< 0.5 g', '≤ Medium']) expect(text(words)).toBeOnTheScreen();
  await press('serving of 30 g', 'radio');
  for (const amount of ['6 g', '< 0.15 g']) expect(text(amount)).toBeOnTheScreen();

  await openSheetWith({ nutrition, serving: { amount: 30, unit: 'ml' } });
  expect(screen.queryByRole('radio')).toBeNull();
});

test('an additive named in words is explained once, with its sources', async () => {
  await openSheetWith({ ingredients: 'porc, sel, conservateur : nitrite de sodium (E 250)' });
  expect(text('1 additive')).toBeOnTheScreen();
  await press(/^E250 · Sodium nitrite, Preservative/);
  expect(text('ANSES · 2022')).toBeOnTheScreen();
  await press(/EFSA · 2017$/, 'link');
  expect(phone.openedPages).toEqual(['https://doi.org/10.2903/j.efsa.2017.4786']);
});

test('a cosmetic sums up its EU rules, calls nothing banned, and shows its allergens', async () => {
  await openSheetWith({
    kind: 'beauty',
    allergens: ['milk'],
    ingredients:
      'Aqua, Petrolatum, Prunus Amygdalus Dulcis Oil, Phenoxyethanol, Linalool*, CI 19140/Yellow 5',
  });
  expect(text('4 of 6 ingredients have EU rules')).toBeOnTheScreen();
  expect(
    text('1 fragrance allergen · 1 restricted substance · 1 preservative · 1 colourant'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('CI 19140/Yellow 5')).toHaveLength(1);
  await press('Show all 4');
  expect(screen.getAllByText('CI 19140/Yellow 5')).toHaveLength(2);
  for (const words of [/^Sweet almond/, 'Descriptions are written by an AI model.', 'Milk', 'Nuts'])
    expect(text(words)).toBeOnTheScreen();
  expect(text(/banned|Annex II\b/i)).toBeNull();
});

test('the community score opens to each criterion’s average', async () => {
  const criterionScores = { taste: { average: 4.6, voteCount: 5 }, price: { average: 2, voteCount: 3 } };
  await openSheetWith({ scoreAvg: 3.7, voteCount: 6, criterionScores });
  await press(/^3.7 out of 5, 6 votes/);
  for (const words of ['Taste', '4.6', '5 votes', 'Price', '2.0']) expect(text(words)).toBeOnTheScreen();
  expect(text('Scent')).toBeNull();
  await press('Rate this product');
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Taste: 1 star');
});

test('"Message" says beforehand that the maker has not joined', async () => {
  await openSheet(A);
  expect(
    screen.getByRole('button', { name: 'Message maker, This maker has not joined yet' }),
  ).toBeOnTheScreen();
});

describe('alternatives', () => {
  const biscuit = (name, nutriScore, sugars, ingredients) => ({
    ...{ name, nutriScore, ingredients },
    categories: ['en:biscuits'],
    nutrition: per100g({ sugars }),
  });
  const heading = (name) => screen.queryByRole('heading', { name });

  beforeEach(() => {
    backend.addProducts(
      aProduct(barcodeNumber(2), biscuit('Sablé épeautre', 'B', 18, 'épeautre, sucre')),
      aProduct(barcodeNumber(3), biscuit('Sablé noisette', 'B', 29, 'farine, noisettes')),
      aProduct(barcodeNumber(4), biscuit('Sablé sans liste', 'C', 20, null)),
    );
  });
  const openWorst = () => openSheetWith(biscuit('Sablé sucré', 'E', 30, 'farine, sucre'));

  test('never delay the sheet, give their reason, and open over it', async () => {
    const slow = backend.hold('getAlternatives');
    await openWorst();
    expect(text('High')).toBeOnTheScreen();
    expect(heading('Better graded')).toBeNull();
    await settle(slow.release);
    expect(screen.getByRole('button', { name: /^Sablé noisette, better Nutri-Score/ })).toBeOnTheScreen();
    await press(/^Sablé épeautre, 40 % less sugar/);
    expect(heading('Sablé épeautre')).toBeOnTheScreen();
    await press('Back');
    expect(heading('Sablé sucré')).toBeOnTheScreen();
  });

  test('leave out what is avoided, and what cannot be checked', async () => {
    const { shopper } = await openWorst();
    expect(text('Sablé sans liste')).toBeOnTheScreen();
    await settle(() => shopper.avoid.set({ list: 'allergens', key: 'nuts' }, true));
    expect(text('Sablé épeautre')).toBeOnTheScreen();
    expect([text('Sablé noisette'), text('Sablé sans liste')]).toEqual([null, null]);
  });
});
