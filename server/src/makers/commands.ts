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

function reportLines({ makers, skipped, leftOut, unusedColumns }: MakerReport): string[] {
  return [
    ...makerLines(makers),
    countLine('Makers', { enrolled: makers.length, skipped: totalOf(skipped) }),
    ...problemLines('Skipped', skipped),
    ...problemLines('Values left out', leftOut),
    ...unusedColumnLines(unusedColumns),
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
