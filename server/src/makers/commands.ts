import { toCsv } from '@scanner/domain';
import { InvalidArgumentError } from 'commander';

import { problemLines, totalOf, unusedColumnLines } from '../catalogue/problemLines';
import type { Cli } from '../cli/cli';
import { countLine, formatCount, print, tableLines } from '../cli/printing';
import { withDatabase } from '../cli/withDatabase';
import {
  listMakers,
  type MakerListing,
  resetMakerKey,
  restoreRepresentative,
  revokeRepresentative,
} from './administration';
import { importMakers, type MakerReport } from './enrolment';
import { type NearBrand, suggestMakers } from './suggestions';

const MAX_NEAR_BRANDS = 50;
const SUGGESTED_MAKERS = 100;

function makerLines(makers: MakerListing[]): string[] {
  if (makers.length === 0) return [];
  const rows = makers.map(({ name, productCount, storeUrl, hasKey, representatives }) => [
    name,
    formatCount(productCount),
    storeUrl ?? '-',
    hasKey ? 'yes' : 'no',
    representatives.map(({ email, revoked }) => (revoked ? `${email} (revoked)` : email)).join(', ') || '-',
  ]);
  return tableLines([['Maker', 'Products', 'Store', 'Chat key', 'Representatives'], ...rows]);
}

function nearBrandLines(nearBrands: NearBrand[]): string[] {
  if (nearBrands.length === 0) return [];
  const rows = nearBrands
    .slice(0, MAX_NEAR_BRANDS)
    .map(({ makerName, brand, products }) => [`  ${makerName}`, `"${brand}"`, formatCount(products)]);
  return [
    'These brands nearly match, and are not linked. Add the right ones to the brands column:',
    ...tableLines([['  Maker', 'Brand', 'Products'], ...rows]),
  ];
}

function readCount(typed: string): number {
  if (/^[1-9]\d{0,8}$/.test(typed)) return Number(typed);
  throw new InvalidArgumentError('It must be a whole number from 1.');
}

function suggest({ limit }: { limit: number }): Promise<void> {
  return withDatabase(async ({ db }) => {
    const suggested = await suggestMakers(db, limit);
    // A list of brands in the file would replace an enrolled maker's own.
    const rows = suggested.map(({ name, isEnrolled, scans, products }) => [
      name,
      '',
      '',
      isEnrolled ? '' : name,
      '',
      scans,
      products,
    ]);
    const headings = ['name', 'store_url', 'emails', 'brands', 'prefixes', 'scans', 'scanned_products'];
    console.log(toCsv([headings, ...rows], ';').trimEnd());
  });
}

function reportLines({ makers, skipped, leftOut, unusedColumns, nearBrands }: MakerReport): string[] {
  return [
    ...makerLines(makers),
    countLine('Makers', { enrolled: makers.length, skipped: totalOf(skipped) }),
    ...problemLines('Skipped', skipped),
    ...problemLines('Values left out', leftOut),
    ...unusedColumnLines(unusedColumns),
    ...nearBrandLines(nearBrands),
  ];
}

export function makerCommands({ program, importCommand }: Cli): void {
  importCommand
    .command('makers')
    .description('Enrol makers from a spreadsheet, and link products to them')
    .argument('<file>', 'CSV with the columns name, store_url, emails, brands and prefixes')
    .action((file: string) =>
      withDatabase(async (database) => {
        const report = await importMakers(database, file);
        print(reportLines(report));
        if (report.makers.length === 0) process.exitCode = 1;
      }),
    );

  const maker = program.command('maker').description('Manage makers and their representatives');

  maker
    .command('list')
    .description('Show each maker with its products, store and representatives')
    .action(() =>
      withDatabase(async ({ db }) => {
        const makers = await listMakers(db);
        print(makers.length > 0 ? makerLines(makers) : ['No maker yet. "import makers FILE" enrols some.']);
      }),
    );

  maker
    .command('suggest')
    .description('Print the most scanned brands that have no store, as a makers spreadsheet to complete')
    .option('--limit <count>', 'how many', readCount, SUGGESTED_MAKERS)
    .action(suggest);

  maker
    .command('revoke <email>')
    .description("End a representative's access at once")
    .action((email: string) =>
      withDatabase(async ({ db }) => {
        const name = await revokeRepresentative(db, email, new Date());
        print([
          `${email} no longer represents ${name}. No import undoes this; "maker restore ${email}" does.`,
        ]);
      }),
    );

  maker
    .command('restore <email>')
    .description('Let a revoked representative sign in again')
    .action((email: string) =>
      withDatabase(async ({ db }) =>
        print([`${email} can sign in for ${await restoreRepresentative(db, email)}.`]),
      ),
    );

  maker
    .command('reset-key <maker>')
    .description("Drop a maker's chat key, when its recovery code is lost or has leaked")
    .action((typed: string) =>
      withDatabase(async ({ db }) => {
        const name = await resetMakerKey(db, typed);
        print([
          `${name} has no chat key until a representative makes a new one, which cannot read earlier threads.`,
        ]);
      }),
    );
}
