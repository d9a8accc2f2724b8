import { expect, test } from 'vitest';

import { jsonLines, operatorOf } from '../../test/catalogue';
import { enrol } from '../../test/fixtures';
import { A, testServer } from '../../test/server';
import { addApprovedSubmission, saveConsoleFacts } from '../products/writing';
import { cellsOf, readConsoleEdit } from './consoleEdit';
import { provenanceLines } from './provenance';

const server = testServer();
const { loadProducts, sheetOf } = operatorOf(server);

const FACTS = {
  name: 'Sablés',
  brand: 'Ty',
  ingredients: 'farine de blé, lait',
  ingredientMarks: [
    [10, 13],
    [15, 19],
  ],
  allergens: ['gluten', 'sesame-seeds'],
  traces: [],
  labels: ['no-palm-oil', 'Label rouge'],
  nutriScore: 'notApplicable',
  nova: 3,
  nutritionPer: '100ml',
  serving: { amount: 25, unit: 'g' },
  fat: { below: 0.5 },
  salt: 0,
  pageUrl: 'https://ty.example/sables',
};

test('facts come back whole from their cells, and unchanged cells are no edit', () => {
  expect(readConsoleEdit(undefined, cellsOf(FACTS))).toEqual({ facts: FACTS, problems: [] });
  expect(readConsoleEdit(FACTS, cellsOf(FACTS))).toEqual({ facts: {}, problems: [] });
});

test('an empty cell clears its fact, and a bad one is refused by name', () => {
  const { facts, problems } = readConsoleEdit(FACTS, { name: ' ', brand: '', saturates: '30', salt: 'peu' });
  expect(facts).toEqual({ brand: null });
  expect(problems.map(({ field }) => field)).toEqual(['name', 'saturates', 'salt']);
});

test('the console outranks spreadsheets, then open data, then a submission, and each fact names its source', async () => {
  const editor = {
    makerId: await enrol(server, 'Kerlan', 'anne@ty.example'),
    author: 'anne@ty.example',
    at: server.now,
  };
  await addApprovedSubmission(server.db, A, { name: 'Proposé', makerName: 'Ferme' });
  expect(await sheetOf(A)).toMatchObject({ name: 'Proposé', source: 'user' });
  await loadProducts(
    jsonLines({ code: A, product_name: 'Ouvert', brands: 'Un', quantity: '1 kg', allergens: 'en:milk' }),
  );
  await saveConsoleFacts(server.db, A, { format: '3 kg', allergens: null }, editor);
  await loadProducts(`ean;nom;marque;format;sel\n${A};;Deux;2 kg;1`);

  expect(await sheetOf(A)).toMatchObject({
    name: 'Ouvert',
    brand: 'Deux',
    format: '3 kg',
    allergens: [],
    declaresNoAllergens: false,
    makerId: editor.makerId,
    source: 'provider',
  });
  const shown = (await provenanceLines(server.db, A)).join('\n');
  expect(shown).toMatch(/^name +Open Food Facts .* Ouvert$/m);
  expect(shown).toMatch(/^brand +spreadsheet .* Deux$/m);
  expect(shown).toMatch(/^allergens +console, anne@ty.example +2027-01-06 +\(cleared\)$/m);
  expect(shown).toMatch(/^makerName +shopper .* Ferme$/m);
});
