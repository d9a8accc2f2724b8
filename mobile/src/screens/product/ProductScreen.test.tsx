import { setTimeout } from 'node:timers/promises';

import { screen, within } from '@testing-library/react-native';

import { A, aRecall, B, backend, barcodeNumber, C } from '../../../test/backend';
import { settle } from '../../../test/launchApp';
import { phone } from '../../../test/phone';
import { openSheet, openSheetWith } from '../../../test/sheets';
import { fill, launchAt, pass, press } from '../../../test/touch';
import { SHEET_RETRY_MS } from '../../hooks/sheet';

const OTHER = barcodeNumber(1);
const text = (content) => screen.queryByText(content);

test('allergens are bold in the ingredients, and declared on two lines in the app’s language', async () => {
  const ingredients = 'lécithine de soja, "bio"';
  await openSheetWith(
    { ingredients, ingredientMarks: [[13, 17]], allergens: ['nuts'], traces: ['peanuts'] },
    { language: 'it' },
  );
  expect(text(ingredients)).toBeOnTheScreen();
  expect(text('soja')).toHaveStyle({ fontWeight: '700' });
  for (const words of ['Contiene, secondo la fonte', 'Frutta a guscio', 'Può contenere', 'Arachidi'])
    expect(text(words)).toBeOnTheScreen();
});

test('a cosmetic lists its ingredients in order, and has no food card', async () => {
  await openSheet(C);
  for (const [position, name] of [
    ['1', /^Aqua, Water/],
    ['2', /^1,2-Hexanediol/],
    ['3', /^Parfum \(Linalool, Citral\)/],
  ])
    expect(within(screen.getAllByRole('button', { name }).at(-1)).getByText(position)).toBeOnTheScreen();
  expect(text('4')).toBeNull();
  for (const title of ['Nutri-Score', 'Allergens', 'Nutrition']) expect(text(title)).toBeNull();
});

test('what the source leaves out is said to be missing, or has no card', async () => {
  await openSheetWith({});
  expect(screen.getByLabelText('Nutri-Score Not provided')).toBeOnTheScreen();
  expect(text('Not provided: read the pack')).toBeOnTheScreen();
  expect(text('Not provided: photo, maker, size, packaging, ingredients, nutrition')).toBeOnTheScreen();
  expect(text('Not enough votes')).toBeOnTheScreen();
  for (const title of ['At a glance', 'Ingredients', 'Nutrition', 'Additives', 'Labels'])
    expect(text(title)).toBeNull();
  expect(screen.queryByRole('link')).toBeNull();

  await openSheetWith({ nutriScoreApplies: false });
  expect(screen.getByLabelText('Nutri-Score Not applicable')).toBeOnTheScreen();
});

test('a zero is shown, an absent nutrient is not, and numbers follow the language', async () => {
  await openSheetWith(
    { nutrition: { per: '100ml', values: { energyKcal: 44.6, sugars: 10.333333, salt: 0 } } },
    { language: 'fr' },
  );
  const rows = screen.getAllByRole('listitem');
  expect(rows).toHaveLength(3);
  [/45 kcal$/, /^Sucres10,3 g$/, /^Sel0 g$/].forEach((row, index) =>
    expect(rows[index]).toHaveTextContent(row),
  );
  expect(screen.getAllByText('pour 100 ml')).toHaveLength(2);
});

test('a screen reader meets the recalls first, then the name, the grade, the votes and the store', async () => {
  backend.addRecall(aRecall(A));
  backend.addRecall(aRecall(A, { id: 'second', risk: 'Verre' }));
  await openSheet(A);
  const order = [
    'Recalled: check your lot. ',
    'Miel de lavande',
    'Nutri-Score B',
    '4.2 out of 5, 17 votes',
    'Buy from',
  ];
  const spoken = screen.root
    .findAll(({ type }) => typeof type === 'string')
    .map(
      ({ props }) =>
        props['aria-label'] ?? props.accessibilityLabel ?? (props.role === 'heading' ? props.children : ''),
    );
  const positions = order.map((start) => spoken.findLastIndex((words) => String(words).startsWith(start)));

  expect(positions[0]).toBeGreaterThan(-1);
  expect(positions).toEqual([...positions].sort((one, other) => one - other));
  expect(screen.getAllByText('Recalled: check your lot')).toHaveLength(2);
});

test('the banner opens the recall with this product’s lots, and its official sheet', async () => {
  const lot = { dateKind: 'useBy', from: '2027-02-01', to: null };
  backend.addRecall(
    aRecall(A, {
      barcodes: [A, B],
      lots: [
        { ...lot, barcode: A, lot: 'L1' },
        { ...lot, barcode: B, lot: 'L2' },
      ],
    }),
  );
  await openSheet(A);
  await press(/^Recalled/);
  for (const words of [
    'Présence de Listeria',
    'Lot L1 · use by 1 Feb 2027',
    'Stop eating or drinking it',
    'No end date',
  ])
    expect(text(words)).toBeOnTheScreen();
  expect(text(/L2/)).toBeNull();
  await press('Open the official sheet');
  expect(phone.openedPages).toEqual(['https://rappels.example/fiche/1']);
});

test('an ended recall leaves a quiet line, and old knowledge of recalls is flagged', async () => {
  backend.addRecall(aRecall(A, { endDate: '2026-03-01' }));
  backend.store.feed.recallsCheckedAt = '2026-03-02T05:00:00.000Z';
  await openSheet(A);
  expect(text('Recalled: check your lot')).toBeNull();
  expect(text('Past recall, ended 1 Mar 2026')).toBeOnTheScreen();
  expect(text('Recalls last loaded 2 Mar 2026, 06:00: newer ones may be missing')).toBeOnTheScreen();
});

test('a seen sheet opens while the server hangs, and offline 40 days later with its age', async () => {
  pass(Date.parse('2026-11-02T10:00:00Z') - Date.now());
  await openSheet(A);
  backend.neverAnswers = true;
  await openSheet(A);
  expect(screen.getByRole('heading', { name: 'Miel de lavande' })).toBeOnTheScreen();

  backend.neverAnswers = false;
  await settle(backend.goOffline);
  pass(40 * 86_400_000);
  await openSheet(A);
  expect(screen.getByRole('heading', { name: 'Miel de lavande' })).toBeOnTheScreen();
  expect(text('Saved copy from 2 Nov 2026')).toBeOnTheScreen();
});

test('a sheet that got no answer loads by itself, though the system saw no change of network', async () => {
  backend.override('getSheet', () => Response.error());
  await openSheet(A);
  expect(text('No connection')).toBeOnTheScreen();
  backend.overrides.delete('getSheet');
  await settle(() => setTimeout(SHEET_RETRY_MS));
  expect(screen.getByRole('heading', { name: 'Miel de lavande' })).toBeOnTheScreen();
});

test('a server error is told apart from no connection, and can be tried again', async () => {
  backend.refuse('getSheet', 500, 'internal', { times: 1 });
  await openSheet(A);
  expect(text('Something went wrong')).toBeOnTheScreen();
  await press('Try again');
  expect(screen.getByRole('heading', { name: 'Miel de lavande' })).toBeOnTheScreen();
});

test('the store opens as it is, and offline its link can be copied', async () => {
  await openSheet(A);
  await press('Buy from Rucher des Collines, miel.example', 'link');
  expect(phone.openedPages).toEqual(['https://miel.example/boutique']);

  await settle(backend.goOffline);
  await press(/^Buy from/, 'link');
  await press('Copy the link');
  expect(phone.clipboard).toBe('https://miel.example/boutique');
  expect(phone.openedPages).toHaveLength(1);
});

test('a store link that breaks the rule has no card, whatever the server says', async () => {
  await openSheetWith({ name: 'Thé', storeUrl: 'javascript:alert(1)' });
  expect(text('Thé')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('the code is copied as printed, and the photo opens full screen', async () => {
  await openSheet(A);
  await press(/^Copy the barcode/);
  expect(phone.clipboard).toBe('9521234000013');
  await press(/^Photo of/);
  expect(screen.getByLabelText('Photo of Miel de lavande')).toBeOnTheScreen();
});

test('a cosmetic is rated on its own criteria first, offline too', async () => {
  await openSheet(C);
  await settle(backend.goOffline);
  await press('Rate');
  expect(screen.getAllByRole('radio')).toHaveLength(35);
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Efficacy: 1 star');
  for (const choice of ['Efficacy: 5 stars', 'Scent: 2 stars', 'Price: 1 star']) await press(choice, 'radio');
  await press('Do not rate Price');
  await press('Save');
  expect(text('Your rating: 3.5')).toBeOnTheScreen();

  await settle(backend.goOnline);
  expect(backend.requestsTo('putRating').at(-1).body.criteria).toEqual({ efficacy: 5, scent: 2 });
});

test('an unknown product shows its recall, asks before losing a draft, and is sent with its photo', async () => {
  backend.addRecall(aRecall(OTHER));
  await openSheet(OTHER);
  expect(text('Recalled: check your lot')).toBeOnTheScreen();
  expect(text('Lot rappelé')).toBeOnTheScreen();
  await fill('Name', ' Tisane ');
  await press('Beauty', 'radio');
  await press('Back');
  await press('Cancel');
  await press('Take a photo');
  await press('Send');

  expect(backend.requestsTo('submitProduct')).toMatchObject([
    { body: { barcode: OTHER, name: 'Tisane', kind: 'beauty', photo: expect.any(String) } },
  ]);
  expect(text('Unverified')).toBeOnTheScreen();
});

test('a sheet that the server failed to give fills in when it is back, and is not called a saved copy', async () => {
  backend.refuse('getSheet', 503, 'database_unavailable', { times: 1 });
  backend.blocksSockets = true;
  const { shopper } = await launchAt(`product/${A}`);
  await settle(() => shopper.sheets.fetchMany([A]));
  expect(screen.getByRole('heading', { name: 'Miel de lavande' })).toBeOnTheScreen();
  expect(text(/^Saved copy/)).toBeNull();
});

test('leaving with stars that are not saved asks first', async () => {
  await openSheet(A);
  await press('Rate');
  await press('Taste: 4 stars', 'radio');
  await press('Back');
  await press('Cancel');
  await press('Save');
  expect(backend.user.ratings.get(A)).toEqual({ taste: 4 });
  expect(screen.getByRole('heading', { name: 'Miel de lavande' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a link that holds no barcode says so, and asks nothing', async () => {
  await openSheet('12345');
  expect(text('Code not readable, try again')).toBeOnTheScreen();
  expect(backend.requestsTo('getSheet')).toEqual([]);
});
