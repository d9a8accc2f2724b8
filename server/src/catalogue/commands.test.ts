import { readdir } from 'node:fs/promises';

import { api } from '@scanner/domain';
import { afterEach, expect, test, vi } from 'vitest';

import { fileOf, folderOf, operatorOf, picture } from '../../test/catalogue';
import { commandRunner } from '../../test/commands';
import { feedFile, feedRecord } from '../../test/feed';
import { scanOf } from '../../test/fixtures';
import { A, B, C, testServer } from '../../test/server';
import { makerCommands } from '../makers/commands';
import { recallCommands } from '../recalls/commands';
import { pendingCommands } from '../review/commands';
import { catalogueCommands } from './commands';

const server = testServer();

vi.mock('../cli/withDatabase', () => ({
  withDatabase: (work) => work(server.database, server.deps.settings),
}));

afterEach(() => {
  vi.restoreAllMocks();
  process.exitCode = undefined;
});

const run = commandRunner(catalogueCommands, recallCommands, makerCommands, pendingCommands);

test('import products closes with its counts, and fails only when nothing loaded', async () => {
  const file = await fileOf(`ean;nom;sel;\x1b[2Jprix\n${A};Savon;?\n${B};\n${B};`);
  expect((await run('import', 'products', file, '--kind', 'beauty')).split('\n')).toEqual([
    'Products: 1 added, 0 updated, 0 unchanged, 2 skipped.',
    'Of those loaded: brand 0 %, ingredients 0 %, nutrition 0 %, grade 0 %, photo 0 %.',
    'Skipped:',
    '  2 × no name (lines 3, 4)',
    'Cells left out:',
    '  1 × salt: not a plain number (line 2)',
    'No column for: brand, ingredients, allergens, nutri_score',
    'Columns not used: \ufffd[2Jprix',
  ]);
  expect(process.exitCode).toBeUndefined();
  await run('import', 'products', await fileOf('ean;nom\n'));
  expect(process.exitCode).toBe(1);
});

test('a removed product stays out of imports, until it is restored as it was', async () => {
  const { sheetOf } = operatorOf(server);
  const file = await fileOf(`ean;nom;fabricant\n${A};Miel;Kerlan`);
  await run('import', 'products', file);
  await run('import', 'photos', await folderOf({ [`${A}.png`]: await picture().png().toBuffer() }));
  const sheet = await sheetOf(A);

  await expect(run('product', 'remove', A, B)).rejects.toThrow('no product 9521234000020');
  expect(await run('product', 'remove', A)).toBe('Removed 9521234000013.');
  expect(await run('import', 'products', file)).toContain('1 × removed from the catalogue');
  expect(await sheetOf(A)).toMatchObject({ error: 'product_unknown' });
  expect((await server.app.inject(sheet.photoUrl)).statusCode).toBe(404);
  await expect(run('product', 'show', A)).rejects.toThrow('"product restore 9521234000013"');

  await run('product', 'restore', A);
  expect(await sheetOf(A)).toEqual(sheet);
  expect((await server.app.inject(sheet.thumbnailUrl)).statusCode).toBe(200);
});

test('missing products are listed by how many shoppers scanned them, without books', async () => {
  await server.addProduct(A);
  for (const barcode of [A, B, C, C, '9782000000013'])
    await (await server.newShopper()).call(api.addScan, { body: scanOf(barcode, server.now) });
  expect((await run('product', 'missing')).split('\n').slice(1)).toEqual([
    '9521234000037  2         2',
    '9521234000020  1         1',
  ]);
});

test('import recalls closes with its counts', async () => {
  const file = await feedFile([feedRecord('1', [A]), feedRecord('2', ['09521234000014']), {}]);
  expect((await run('import', 'recalls', file)).split('\n')).toEqual([
    'Notices: 2 added, 0 updated, 0 unchanged.',
    'Notices that name no valid barcode, kept: 1',
    'Invalid codes, skipped: 1',
    'Records with no numero_fiche, skipped: 1',
  ]);
});

test('makers are enrolled, listed, revoked and restored', async () => {
  await server.addProduct(A);
  const file = await fileOf('name;emails;prefixes\nKerlan;anne@kerlan.example;9521234');
  expect(await run('import', 'makers', file)).toMatch(/^Kerlan +1 +- +no +anne@kerlan.example$/m);
  await run('maker', 'revoke', 'anne@kerlan.example');
  expect(await run('maker', 'list')).toContain('anne@kerlan.example (revoked)');
  await run('maker', 'restore', 'anne@kerlan.example');
  expect(await run('maker', 'list')).not.toContain('revoked');
  expect(await run('maker', 'reset-key', 'kerlan')).toContain('Kerlan has no chat key');
});

test('submissions are listed inertly with a way to their photos, and decided all or none', async () => {
  const shopper = await server.newShopper();
  const photo = (await picture().jpeg().toBuffer()).toString('base64');
  const { body } = await shopper.call(api.submitProduct, {
    body: { barcode: A, name: 'Miel\u202egpj', photo },
  });

  const listing = await run('pending', 'list');
  expect(listing).toContain('9521234000013  2027-01-06  Miel\ufffdgpj');
  expect(listing).toContain(`https://scanner.example${body.photoUrl}  food`);
  const folder = await folderOf();
  await run('pending', 'list', '--photos', folder);
  expect(await readdir(folder)).toEqual(['9521234000013.jpg']);

  await expect(run('pending', 'reject', A, B)).rejects.toThrow(
    'No submission is waiting under 9521234000020',
  );
  expect(await run('pending', 'approve', '9521234000013')).toBe('Approved 9521234000013: Miel\ufffdgpj');
  expect(await run('pending', 'list')).toBe('No submission is waiting.');
});
