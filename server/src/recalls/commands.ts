import type { Cli } from '../cli/cli';
import { withDatabase } from '../cli/withDatabase';
import { OperatorError } from '../operatorError';
import { importFeed, importRecallFile } from './importing';
import type { RecallCounts } from './storing';

const clock = (): Date => new Date();

function printCounts(counts: RecallCounts): void {
  const { notices, added, updated, withoutBarcode, badCodes, badDates, unreadable } = counts;
  console.log(`Notices: ${added} added, ${updated} updated, ${notices - added - updated} unchanged.`);
  if (withoutBarcode > 0) console.log(`Notices that name no valid barcode, kept: ${withoutBarcode}`);
  if (badCodes > 0) console.log(`Invalid codes, skipped: ${badCodes}`);
  if (badDates > 0)
    console.log(`Dates that are not YYYY-MM-DD, skipped (such a recall stays active): ${badDates}`);
  if (unreadable > 0) console.log(`Records with no numero_fiche, skipped: ${unreadable}`);
}

export function recallCommands({ importCommand }: Cli): void {
  importCommand
    .command('recalls')
    .description('load the recall feed now, or add the notices of a file')
    .argument('[file]', 'RappelConso JSON; without it, RECALL_FEED is read (default: the official feed)')
    .option('--accept-shorter', 'count this read of RECALL_FEED as a check even if the feed has shrunk')
    .action((file: string | undefined, options: { acceptShorter?: boolean }) =>
      withDatabase(async (database, settings) => {
        if (file !== undefined) return printCounts(await importRecallFile(database, clock, file));

        const feed = { location: settings.RECALL_FEED ?? 'official', samples: false };
        const { counts, problem } = await importFeed(database, clock, feed, options);
        if (counts) printCounts(counts);
        if (problem === null) return;
        const advice = counts ? 'If it has truly shrunk, add --accept-shorter.' : 'Nothing was changed.';
        throw new OperatorError(`${problem} This read does not count as a check. ${advice}`);
      }),
    );
}
