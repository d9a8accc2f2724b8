import { productKind } from '@scanner/domain';
import { Option } from 'commander';

import type { Cli } from '../cli/cli';
import { formatCount, print } from '../cli/printing';
import { withDatabase } from '../cli/withDatabase';
import { indexForSearch } from '../search/commands';
import { parseCount, parseCountries } from './arguments';
import { type ImportOptions, importProducts } from './importProducts';
import { importPhotos, type PhotoOptions } from './photos/importPhotos';
import { type WantedOptions, wantedPhotos } from './photos/wanted';
import { productCommands } from './productCommands';
import { progressBar, withStatusLine } from './progressBar';
import { photoLines, reportLines } from './reportLines';

function loadProducts(
  file: string,
  { country, ...options }: ImportOptions & { country?: string[] },
): Promise<void> {
  return withDatabase(async (database) => {
    const report = await withStatusLine((show) =>
      importProducts(database, file, {
        ...options,
        countries: country,
        onProgress: (share) => show(progressBar(share)),
      }),
    );
    print([...reportLines(report), ...(options.dryRun ? ['This was a dry run: nothing was changed.'] : [])]);
    if (report.coverage.products === 0) process.exitCode = 1;
    if (!options.dryRun) await indexForSearch(database.db);
  });
}

function loadPhotos(folder: string, { own }: PhotoOptions): Promise<void> {
  return withDatabase(async ({ db }) => {
    const report = await withStatusLine((show) =>
      importPhotos(db, folder, { own, onProgress: (done) => show(`Photos: ${formatCount(done)}`) }),
    );
    print(photoLines(report));
    if (report.stored + report.unchanged === 0) process.exitCode = 1;
  });
}

function listWanted(options: WantedOptions): Promise<void> {
  return withDatabase(async (database) => {
    const paths = await database.withSession(({ db }) => wantedPhotos(db, options));
    // Standard output holds only paths, for a download tool to read.
    if (paths.length > 0) print(paths);
    else console.error('No photo is wanted: no product without one has a record that names one.');
  });
}

export function catalogueCommands(cli: Cli): void {
  const kindOption = (description: string): Option =>
    new Option('--kind <kind>', description).choices(productKind.options);
  cli.importCommand
    .command('products')
    .description("Load an Open Food Facts or Open Beauty Facts export, a spreadsheet or a shop's export")
    .argument('<file>', 'tab-separated, JSONL or CSV, gzipped or not, or .xlsx')
    .addOption(kindOption('for rows that do not say; beauty for an Open Beauty Facts file'))
    .option('--country <codes>', 'load only what is sold there, such as fr or fr,be', parseCountries)
    .option('--photos <dir>', 'then load this folder, as "import photos" does')
    .option('--dry-run', 'print the report and change nothing')
    .action(loadProducts);
  cli.importCommand
    .command('photos')
    .description("Load pictures named by barcode, or in the layout of Open Food Facts' photo download")
    .argument('<dir>', 'a folder of JPEG, PNG or WebP pictures')
    .option('--own', "the files named by barcode are yours or the makers': never credit them to open data")
    .action(loadPhotos);
  cli.program
    .command('photos')
    .description('Find the photos that the catalogue lacks')
    .command('wanted')
    .description("Print their paths in Open Food Facts' photo download, most scanned and listed first")
    .option('--limit <count>', 'print only so many', parseCount)
    .addOption(kindOption('only those of Open Food Facts, or of Open Beauty Facts'))
    .action(listWanted);
  productCommands(cli);
}
