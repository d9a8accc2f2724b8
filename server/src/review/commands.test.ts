import { api } from '@scanner/domain';
import { expect, test, vi } from 'vitest';

import { fileOf, jsonLines, operatorOf } from '../../test/catalogue';
import { commandRunner } from '../../test/commands';
import { numberedBarcode, scanOf, times } from '../../test/fixtures';
import { apply } from '../../test/review';
import { A, testServer } from '../../test/server';
import { makerCommands } from '../makers/commands';
import { pendingCommands } from './commands';

const server = testServer();
const { loadProducts, loadMakers, sheetOf } = operatorOf(server);
const run = commandRunner(makerCommands, pendingCommands);
const idsIn = (listing) => listing.match(/\b[\da-f]{8}-[\da-f]{4}$/gm);

vi.mock('../cli/withDatabase', () => ({
  withDatabase: (work) => work(server.database, server.deps.settings),
}));

const loadBrands = (...names) =>
  loadProducts(
    jsonLines(
      ...names.map((brands, index) => ({ code: numberedBarcode(index), product_name: 'Sablés', brands })),
    ),
  );

test('an application is shown, corrected and approved, and the operator is told if no mail left', async () => {
  await loadBrands('Ruche');
  await apply(server, 'anne@rucher.example', { brands: ['Ruche'], storeUrl: 'meil.example' });
  const [id] = idsIn(await run('pending', 'list'));
  expect(await run('pending', 'show', id)).toMatch(/anne@rucher.example.*Ruche +1 +-/s);

  await expect(run('pending', 'approve', id, '--set', 'email=x@y.example')).rejects.toThrow(
    'takes name, storeUrl',
  );
  await expect(run('pending', 'approve', id, '--set', 'prefixes=12')).rejects.toThrow(
    '--set prefixes: not a GS1',
  );
  expect(await run('pending', 'approve', id, '--set', 'storeUrl=miel.example')).toContain(
    'Could not mail anne@rucher.example: SMTP_URL is not set',
  );
  expect((await sheetOf(numberedBarcode(0))).storeUrl).toBe('https://miel.example/');
});

test('a barcode that several shoppers submitted must be decided by id', async () => {
  for (const name of ['Miel', 'Rappel annulé']) {
    server.advance(1);
    await (await server.newShopper()).call(api.submitProduct, { body: { barcode: A, name } });
  }
  await expect(run('pending', 'approve', A)).rejects.toThrow('Several items');
  await run('pending', 'approve', idsIn(await run('pending', 'list'))[0]);
  expect(await run('pending', 'show', A)).toMatch(/Rappel annulé.*In the catalogue:\n +name +Miel/s);
});

test('maker suggest writes the most scanned brands without a store, as a file that import makers reads', async () => {
  await loadBrands('=1+1', 'Ruche', 'Kerlan', 'Ty Breiz', 'Jamais scanné');
  await loadMakers('name;store_url;brands\nKerlan;kerlan.example;Kerlan\nBreiz SA;;"Ty Breiz, Autre"');
  for (const [index, shopper] of (await Promise.all(times(4, server.newShopper))).entries()) {
    for (let product = index; product < 4; product++)
      await shopper.call(api.addScan, { body: scanOf(numberedBarcode(product), server.now) });
  }

  const file = await run('maker', 'suggest');
  expect(file.split('\r\n').slice(1)).toEqual([
    '"Breiz SA";"";"";"";"";"4";"1"',
    '"Ruche";"";"";"Ruche";"";"2";"1"',
    `"'=1+1";"";"";"'=1+1";"";"1";"1"`,
  ]);
  await loadMakers(
    file.replace('"Ruche";""', '"Ruche";"ruche.example"').replace('SA";""', 'SA";"breiz.example"'),
  );
  expect((await sheetOf(numberedBarcode(1))).storeUrl).toBe('https://ruche.example/');
  expect((await sheetOf(numberedBarcode(3))).storeUrl).toBe('https://breiz.example/');
});

test('import makers names the brands that nearly match', async () => {
  await loadBrands(
    'Kervélan',
    'Kervelan SAS',
    'Biscuiterie Kervélan',
    'Kervellan',
    'Kerlan',
    'Ker',
    'Danone',
  );
  const report = await run('import', 'makers', await fileOf('name;brands\nLes Biscuits K;Kervélan'));
  expect(report.match(/(?<=Les Biscuits K +")[^"]+/g).sort()).toEqual([
    'Biscuiterie Kervélan',
    'Kervelan SAS',
    'Kervellan',
  ]);
});
