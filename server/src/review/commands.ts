import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { printedBarcode, toBarcodeKey } from '@scanner/domain';

import type { Cli } from '../cli/cli';
import { print, tableLines } from '../cli/printing';
import { withDatabase } from '../cli/withDatabase';
import { OperatorError } from '../operatorError';
import { approveSubmission, listSubmissions, rejectSubmission, type Submission } from './decisions';
import { submittedPhotoPath } from './photos';

async function savePhoto(barcode: string, jpeg: Buffer, folder: string): Promise<string> {
  const file = resolve(folder, `${printedBarcode(barcode)}.jpg`);
  try {
    await mkdir(folder, { recursive: true });
    await writeFile(file, jpeg);
  } catch (error) {
    throw new OperatorError(`Cannot save the photos: ${(error as Error).message}`);
  }
  return file;
}

function list({ photos: folder }: { photos?: string }): Promise<void> {
  return withDatabase(async ({ db }, { PUBLIC_URL }) => {
    const whereToLook = async (submission: Submission): Promise<string> => {
      if (!submission.jpeg) return '-';
      if (folder) return savePhoto(submission.barcode, submission.jpeg, folder);
      return PUBLIC_URL
        ? `${PUBLIC_URL}${submittedPhotoPath(submission)}`
        : 'yes: add --photos DIR to see it';
    };

    const rows: string[][] = [];
    for (const submission of await listSubmissions(db)) {
      const { barcode, submittedAt, content } = submission;
      const day = submittedAt.toISOString().slice(0, 10);
      rows.push([
        printedBarcode(barcode),
        day,
        content.name,
        content.maker || '-',
        await whereToLook(submission),
        content.kind,
      ]);
    }
    print(
      rows.length > 0
        ? tableLines([['Barcode', 'Sent', 'Name', 'Maker', 'Photo', 'Kind'], ...rows])
        : ['No submission is waiting.'],
    );
  });
}

function keyOf(typed: string): string {
  const key = toBarcodeKey(typed);
  if (key) return key;
  throw new OperatorError(`"${typed}" is not a barcode of 8, 12, 13 or 14 digits with a valid check digit.`);
}

/** All of the barcodes, or none. */
function decide(verdict: string, apply: typeof approveSubmission, typed: string[]): Promise<void> {
  const barcodes = new Set(typed.map(keyOf));
  return withDatabase(async ({ db }) => {
    const decided: Submission[] = [];
    await db.transaction(async (tx) => {
      for (const barcode of barcodes) decided.push(await apply(tx, barcode));
    });
    print(decided.map(({ barcode, content }) => `${verdict} ${printedBarcode(barcode)}: ${content.name}`));
  });
}

export function pendingCommands({ program }: Cli): void {
  const pending = program.command('pending').description("Review shoppers' submissions");
  pending
    .command('list')
    .description('Show what is waiting, oldest first')
    .option('--photos <dir>', 'save the photos in this folder, to look at them')
    .action(list);
  pending
    .command('approve <barcodes...>')
    .description('Publish submissions, with their photos')
    .action((typed: string[]) => decide('Approved', approveSubmission, typed));
  pending
    .command('reject <barcodes...>')
    .description('Delete submissions, with their photos')
    .action((typed: string[]) => decide('Rejected', rejectSubmission, typed));
}
