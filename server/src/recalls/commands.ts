import type { Cli } from '../cli/cli';
import { countLine, formatCount, print } from '../cli/printing';
import { withDatabase } from '../cli/withDatabase';
import { OperatorError } from '../operatorError';
import { PRODUCTS_COLUMN } from './feed/notice';
import { importFeed, importRecallFile } from './importing';
import type { RecallCounts } from './storing';

const clock = (): Date => new Date();

const REMARKS = [
  ['withoutBarcode', 'Notices that name no valid barcode, kept'],
  ['withoutProductsColumn', `Notices with no ${PRODUCTS_COLUMN} column`],
  ['unknownShape', `Notices whose ${PRODUCTS_COLUMN} has an unknown shape`],
  ['keptBarcodes', 'Barcodes that this read lacks, kept until a newer version withdraws them'],
  ['badCodes', 'Invalid codes, skipped'],
  ['badDates', 'Dates that are not YYYY-MM-DD, skipped (such a recall stays active)'],
  ['unreadable', 'Records with no numero_fiche, skipped'],
] as const;

function printCounts(counts: RecallCounts): void {
  const { notices, added, updated } = counts;
  print([
    countLine('Notices', { added, updated, unchanged: notices - added - updated }),
    ...REMARKS.filter(([name]) => counts[name] > 0).map(
      ([name, remark]) => `${remark}: ${formatCount(counts[name])}`,
    ),
  ]);
}

export function recallCommands({ importCommand }: Cli): void {
  importCommand
    .command('recalls')
    .description('Load the recall feed now, or add the notices of a file')
    .argument('[file]', 'RappelConso JSON; without it, RECALL_FEED is read (default: the official feed)')
    .option('--accept-shorter', 'count this read of RECALL_FEED as a check even if the feed has shrunk')
    .action((file: string | undefined, options: { acceptShorter?: boolean }) =>
      withDatabase(async (database, settings) => {
        if (file !== undefined) return printCounts(await importRecallFile(database, clock, file));

        const feed = { location: settings.RECALL_FEED ?? 'official', samples: false };
        const { counts, problem, isShorter } = await importFeed(database, clock, feed, options);
        if (counts) printCounts(counts);
        if (problem === null) return;
        const advice = counts ? 'No barcode was taken away.' : 'Nothing was changed.';
        const remedy = isShorter ? ' If the feed has truly shrunk, add --accept-shorter.' : '';
        throw new OperatorError(`${problem} This read does not count as a check. ${advice}${remedy}`);
      }),
    );
}
