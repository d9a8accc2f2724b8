import { readFile } from 'node:fs/promises';

import { api, toBarcodeKey } from '@scanner/domain';
import { expect, test } from 'vitest';

import { caseFile, feedFile } from '../../test/feed';
import { testServer } from '../../test/server';
import { importFeed, importRecallFile } from './importing';
import { recallBarcodes, recalls } from './tables';

const server = testServer();
const importFile = (file) => importRecallFile(server.database, server.deps.clock, file);
const read = (location) => importFeed(server.database, server.deps.clock, { location, samples: false });
const summary = ({ id, lots }) =>
  [id.slice(-4), ...lots.flatMap(({ lot, dateKind, from, to }) => [lot, dateKind, from, to])]
    .filter(Boolean)
    .join(' ');
const recallsOf = async (barcode) =>
  (await server.call(api.getSheet, { params: { barcode } })).body.recalls.map(summary).join();

test.each(
  Object.entries({
    'list-of-whole-products': [
      ['9527001000019', '9001 T41 useBy 2027-02-01'],
      ['9527001000026', '9001 T42 useBy 2027-02-08'],
      ['9527001000033', '9001 T43 useBy 2027-02-10 2027-02-15'],
      ['9527001000040', '9003 R11 useBy 2027-02-03'],
      ['9527001000057', '9003 R12 useBy 2027-02-04'],
    ],
    'comma-joined-products': [
      ['9527001000064', '9004 S1 bestBefore 2027-06-01'],
      ['9527001000071', '9004 S2 bestBefore 2027-06-02 2027-06-09'],
      ['9527001000088', '9004 S3 bestBefore 2027-06-03'],
      ['9527001000095', '9005 C1, C2, C3 bestBefore 2027-07-01'],
    ],
    'weighed-pack': [
      ['2841700042505', '9006 D310 useBy 2027-01-25'],
      ['0241739031204', '9007 F77 useBy 2027-01-18'],
      ['2841852018755', '9008 M5 useBy 2027-02-20'],
      ['2841999042507', ''],
    ],
    'barcode-outside-its-cell': [
      ['9527001000101', '9009 G88 bestBefore 2027-05-01'],
      ['9527001000118', '9010 K19 bestBefore 2028-03-01'],
      ['9527001000125', '9011 95270012 bestBefore 2028-01-01'],
      ['95270012', ''],
    ],
    lots: [['9527001000804', '9014 J204 useBy 2027-02-12']],
  }),
)('recall-%s.json recalls each product with its own lot', async (name, products) => {
  expect(await importFile(caseFile(name))).toMatchObject({ badCodes: 0, unknownShape: 0 });
  for (const [barcode, expected] of products) expect(await recallsOf(barcode), barcode).toBe(expected);
});

test('whole products with no barcode keep their lots', async () => {
  await importFile(caseFile('list-of-whole-products'));
  const { body } = await server.call(api.getRecall, { params: { id: '2026-12-9002' } });
  expect([body.barcodes, summary(body)]).toEqual([[], '9002 Q701 useBy 2027-01-20 Q702 useBy 2027-01-22']);
});

test('a read with no products column is no check, names the column, and takes nothing away', async () => {
  const renamed = caseFile('renamed-column');
  const usual = (await readFile(renamed, 'utf8')).replaceAll('identification_des_', 'identification_');
  await read(await feedFile(JSON.parse(usual)));
  server.advance(60_000);
  await read(renamed);

  expect((await server.call(api.getHealth)).body).toMatchObject({
    recallsAgeSeconds: 60,
    recallsProblem: 'The feed has no identification_produits column in 2 of 2 notices.',
  });
  expect(await recallsOf('9527001000132')).toBe('9012 V1 bestBefore 2027-09-01');
  expect(await recallsOf('9527001000149')).toBe('9013 V2 bestBefore 2027-09-01');
  expect((await server.call(api.getActiveRecalls)).body.barcodes).toHaveLength(2);
});

test('a notice that the first release stored wrong opens, and the next read repairs it at the same version', async () => {
  const [id, barcode] = ['2026-12-9001', toBarcodeKey('9527001000019')];
  const lots = [{ barcode, lot: 'T41 9527001000026 T42', dateKind: 'useBy', from: '2027-02-10', to: null }];
  const texts = {
    title: 'Terrines',
    reason: '',
    risk: '',
    sheetUrl: '',
    advice: [],
    startDate: '2026-12-01',
  };
  const notice = {
    id,
    barcodes: [barcode],
    lots,
    ...texts,
    endDate: null,
    healthAdvice: null,
    compensation: null,
    contact: null,
  };
  await server.db.insert(recalls).values({ id, version: 1, notice });
  await server.db.insert(recallBarcodes).values({ barcode, recallId: id });
  expect(await recallsOf(barcode)).toBe('9001 T41 9527001000026 T42 useBy 2027-02-10');
  expect((await server.call(api.getRecallChanges)).body.items).toMatchObject([{ id, brand: '' }]);

  const identification_produits = '9527001000026$t42$date limite de consommation$2027-02-08$';
  const date_publication = '2026-12-01';
  await read(
    await feedFile([{ numero_fiche: id, numero_version: 1, date_publication, identification_produits }]),
  );
  expect(await recallsOf(barcode)).toMatch(/^9001/);

  await read(caseFile('list-of-whole-products'));
  expect(await recallsOf(barcode)).toBe('9001 T41 useBy 2027-02-01');
  expect(await recallsOf('9527001000026')).toBe('9001 T42 useBy 2027-02-08');
});

test('a file of the older dataset is refused with the name of the right one', async () => {
  const record = { reference_fiche: '2021-07-0001', nom_de_la_marque_du_produit: 'Exemple' };
  for (const content of [[record], { results: [record] }, record])
    await expect(importFile(await feedFile(content))).rejects.toThrow('rappelconso-v2-gtin-espaces');
});
