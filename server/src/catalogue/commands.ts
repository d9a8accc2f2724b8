import { productKind } from '@scanner/domain';
import { Option } from 'commander';

import type { Cli } from '../cli/cli';
import { countLine, print } from '../cli/printing';
import { withDatabase } from '../cli/withDatabase';
import { indexForSearch } from '../search/commands';
import { type ImportOptions, importProducts, type ProductReport } from './importProducts';
import type { PhotoReport } from './photoFolder';
import { problemLines, totalOf, unusedColumnLines } from './problemLines';
import { withProgressBar } from './progressBar';

/** Nobody corrects an export line by line, so a few examples do. */
const EXPORT_LINES_SHOWN = 3;

function photoLines({ stored, unchanged, skipped }: PhotoReport): string[] {
  return [
    countLine('Photos', { stored, unchanged, skipped: totalOf(skipped) }),
    ...problemLines('Skipped', skipped),
  ];
}

function reportLines(report: ProductReport): string[] {
  const { added, updated, unchanged, skipped, photos } = report;
  const shown = report.isExport ? EXPORT_LINES_SHOWN : undefined;
  return [
    countLine('Products', { added, updated, unchanged, skipped: totalOf(skipped) }),
    ...problemLines('Skipped', skipped, shown),
    ...problemLines('Cells left out', report.leftOut, shown),
    ...unusedColumnLines(report.unusedColumns),
    ...(photos ? photoLines(photos) : []),
  ];
}

export function catalogueCommands({ importCommand }: Cli): void {
  importCommand
    .command('products')
    .description('Load an Open Food Facts or Open Beauty Facts export, or a spreadsheet')
    .argument('<file>', 'tab-separated, JSONL or CSV, gzipped or not')
    .addOption(new Option('--kind <kind>', 'for rows that do not say').choices(productKind.options))
    .option('--photos <dir>', 'a folder of JPEG, PNG or WebP pictures named by barcode')
    .action((file: string, options: ImportOptions) =>
      withDatabase(async (database) => {
        const report = await withProgressBar((onProgress) =>
          importProducts(database, file, { ...options, onProgress }),
        );
        print(reportLines(report));
        if (report.added + report.updated + report.unchanged === 0) process.exitCode = 1;
        await indexForSearch(database.db);
      }),
    );
}
