import { screen } from '@testing-library/react-native';

import { A, aProduct, B, backend, HttpError } from '../../../test/backend';
import { settle } from '../../../test/launchApp';
import { enrolMaker, signInAt } from '../../../test/maker';
import { phone } from '../../../test/phone';
import { fill, press } from '../../../test/touch';

let edits;
const bodiesSentTo = (name) => backend.requestsTo(name).map(({ body }) => body);

beforeEach(() => {
  enrolMaker({
    key: { version: 1, publicKey: btoa('k'.repeat(32)), wrappedPrivateKey: btoa('k'.repeat(72)) },
  });
  const cells = {
    name: 'Miel',
    kind: 'food',
    nutritionPer: '100g',
    allergens: 'none',
    labels: 'Label Rouge',
  };
  backend.override('getMakerProduct', () => ({ product: aProduct(A), cells, needsReview: false }));
  edits = [];
  backend.override('editMakerProduct', ({ body }) => {
    const problems = [{ field: 'salt', cause: 'salt: not a number' }];
    if (body.cells.salt === 'peu') throw new HttpError(400, 'cells_invalid', { details: { problems } });
    edits.push(body);
    return { outcome: 'saved' };
  });
});

test('an edit sends only what changed, and a refused value is marked and kept', async () => {
  await signInAt(`maker/products/${A}`);
  await press('Organic', 'checkbox');
  await press('Choose a photo');
  await fill('Salt (g)', 'peu');
  await press('Save');
  expect(screen.getByText(/^Give a number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Salt (g)')).toHaveDisplayValue('peu');

  await fill('Salt (g)', '0,1');
  await press('Save');
  expect(edits).toEqual([{ cells: { labels: 'organic, Label Rouge', salt: '0,1' }, photo: btoa('a photo') }]);
  expect(screen.getByLabelText('Store address')).toBeOnTheScreen();
});

test('an edit outlasts a session that expires', async () => {
  await signInAt(`maker/products/${A}`);
  await fill('Brand', 'Ruche');
  backend.makerTokens.clear();
  await press('Save');
  backend.makerTokens.add('maker-token');
  await signInAt();
  await press('Save');
  expect(edits).toEqual([{ cells: { brand: 'Ruche' } }]);
});

test('a file is reported before it is imported, and one past the limit is not sent', async () => {
  const skipped = [{ cause: 'no name', count: 2, places: [3, 8] }];
  backend.override('uploadMakerProducts', () => ({
    added: 12,
    updated: 0,
    unchanged: 0,
    forReview: 0,
    skipped,
    leftOut: [],
    unusedColumns: [],
    unusedSheets: [],
    replacedEdits: [],
    coverage: { products: 12, brand: 12, ingredients: 3, nutrition: 0 },
  }));
  await signInAt('maker/upload');
  phone.pickedDocument = 'x'.repeat(6_000_000);
  await press('Choose a file');
  expect(screen.getByText(/The limit is 5 MB/)).toBeOnTheScreen();

  phone.pickedDocument = 'rows';
  await press('Choose a file');
  expect(screen.getByText('Lines: 3, 8')).toBeOnTheScreen();
  await press('Confirm');
  expect(bodiesSentTo('uploadMakerProducts')).toEqual(
    [false, true].map((confirm) => ({ file: btoa('rows'), confirm })),
  );
});

test("feedback shows shoppers' reports, and its CSV holds every page as text", async () => {
  const row = {
    format: '',
    scoreAvg: 4.2,
    voteCount: 17,
    criteria: { taste: 4.6 },
    scannedBy: 40,
    listedBy: null,
  };
  backend.override('getMakerReports', () => ({
    items: [{ barcode: A, productName: 'Miel', text: 'Pot de 500 g', day: '2027-01-06' }],
  }));
  backend.override('getMakerFeedback', ({ query: { cursor } }) => ({
    items: [cursor ? { ...row, barcode: B, name: '=1+1' } : { ...row, barcode: A, name: 'Miel' }],
    next: cursor ? null : 'more',
  }));
  await signInAt('maker');
  await press('Feedback', 'tab');
  expect(screen.getByText(/Pot de 500 g/)).toBeOnTheScreen();
  await press('Save as CSV');
  await settle();
  expect(phone.sharedFiles[0].text).toContain(`"'=1+1","","4.2","17","4.6","","","","","","","40",""`);
});
