import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import {
  CELL_FIELDS,
  type Corrections,
  corrections,
  printedBarcode,
  type ReviewKind,
  toBarcodeKey,
} from '@scanner/domain';
import { eq, sql } from 'drizzle-orm';

import type { Cli } from '../cli/cli';
import { print, tableLines } from '../cli/printing';
import { withDatabase } from '../cli/withDatabase';
import type { Db } from '../database/database';
import type { Mail } from '../dependencies';
import { HttpError } from '../http/httpError';
import { smtpMailer } from '../makers/mailer';
import { OperatorError } from '../operatorError';
import { approve, reject } from './decisions';
import { itemLines } from './itemLines';
import { readSubmittedPhoto } from './photos';
import { listWaiting, readWaiting, type WaitingItem } from './queue';
import { submissions } from './tables';

/** It keeps a hyphen, so that it cannot be taken for a barcode. */
const shortId = ({ id }: WaitingItem): string => id.slice(0, 13);

const CORRECTABLE: Record<ReviewKind, readonly string[]> = {
  product: ['name', 'maker', 'kind', 'photo'],
  photo: [],
  report: CELL_FIELDS,
  application: ['name', 'storeUrl', 'brands', 'prefixes'],
  claim: ['leaveOut'],
};
const LIST_FIELDS = ['brands', 'prefixes', 'leaveOut'];

async function savePhoto(db: Db, item: WaitingItem, file: string): Promise<string> {
  const jpeg = await readSubmittedPhoto(db, item.id, item.photoDigest ?? '');
  if (!jpeg) return '-';
  try {
    await mkdir(resolve(file, '..'), { recursive: true });
    await writeFile(file, jpeg);
  } catch (error) {
    throw new OperatorError(`Cannot save the photos: ${(error as Error).message}`);
  }
  return file;
}

function list({ photos: folder }: { photos?: string }): Promise<void> {
  return withDatabase(async ({ db }, { PUBLIC_URL }) => {
    const fileNames = new Set<string>();
    function photoLocation(item: WaitingItem, code: string): string | Promise<string> {
      if (!item.photoUrl) return '-';
      if (!folder) return PUBLIC_URL ? PUBLIC_URL + item.photoUrl : 'yes: add --photos DIR to see it';
      const name = fileNames.has(code) ? `${code}-${shortId(item)}` : code;
      fileNames.add(name);
      return savePhoto(db, item, resolve(folder, `${name}.jpg`));
    }

    const rows: string[][] = [];
    for (const item of await listWaiting(db)) {
      const code = item.barcode ? printedBarcode(item.barcode) : '-';
      const photo = await photoLocation(item, code);
      rows.push([
        code,
        item.submittedAt.slice(0, 10),
        item.title,
        item.maker || '-',
        photo,
        item.productKind ?? item.kind,
        shortId(item),
      ]);
    }
    const headings = ['Barcode', 'Sent', 'Name', 'Maker', 'Photo', 'Kind', 'Id'];
    print(rows.length > 0 ? tableLines([headings, ...rows]) : ['No submission is waiting.']);
  });
}

async function find(db: Db, typed: string): Promise<WaitingItem> {
  const barcode = toBarcodeKey(typed);
  const isId = /^[\da-f]{8}-[\da-f-]{4,}$/.test(typed);
  if (!isId && !barcode) {
    throw new OperatorError(
      `"${typed}" is not a barcode of 8, 12, 13 or 14 digits with a valid check digit, nor an id of "pending list".`,
    );
  }
  const which = isId
    ? sql`starts_with(${submissions.id}::text, ${typed})`
    : eq(submissions.barcode, barcode ?? '');
  const items = await listWaiting(db, which);
  if (items[0] && items.length === 1) return items[0];
  throw new OperatorError(
    items.length === 0
      ? `No submission is waiting under ${isId ? typed : printedBarcode(barcode ?? '')}. Nothing was changed.`
      : `Several items wait under ${typed}. Name one: ${items.map(shortId).join(', ')}. Nothing was changed.`,
  );
}

function readCorrections(kind: ReviewKind, assignments: string[]): Corrections {
  const fields: Record<string, string | string[]> = {};
  for (const assignment of assignments) {
    const [, field = assignment, value] = /^(\w+)=(.*)$/s.exec(assignment) ?? [];
    if (value === undefined || !CORRECTABLE[kind].includes(field)) {
      throw new OperatorError(
        `--set ${field}: for this item, --set FIELD=VALUE takes ${CORRECTABLE[kind].join(', ') || 'no field'}.`,
      );
    }
    fields[field] = LIST_FIELDS.includes(field) ? value.split(/\s*,\s*/).filter(Boolean) : value;
  }
  const { data, error } = corrections.safeParse(assignments.length > 0 ? { [kind]: fields } : {});
  if (!error) return data;
  throw new OperatorError(
    error.issues.map(({ path, message }) => `--set ${String(path[1])}: ${message}`).join('\n'),
  );
}

/** All of the items, or none. */
function decide(
  verdict: 'Approved' | 'Rejected',
  typed: string[],
  assignments: string[] = [],
): Promise<void> {
  return withDatabase(async ({ db }, settings) => {
    const mailer = smtpMailer(settings);
    const reviewer = { author: 'the operator', at: new Date(), settings };
    const items = new Map<string, WaitingItem>();
    for (const one of typed) await find(db, one).then((item) => items.set(item.id, item));

    const mails: (Mail | undefined)[] = [];
    await db
      .transaction(async (tx) => {
        for (const { id, kind } of items.values()) {
          mails.push(
            await (verdict === 'Approved'
              ? approve(tx, id, reviewer, readCorrections(kind, assignments))
              : reject(tx, id, reviewer)),
          );
        }
      })
      .catch((error: unknown) => {
        throw error instanceof HttpError ? new OperatorError(error.message) : error;
      });

    const lines = [...items.values()].map(
      (item) => `${verdict} ${item.barcode ? printedBarcode(item.barcode) : shortId(item)}: ${item.title}`,
    );
    for (const mail of mails.filter((one) => one !== undefined)) {
      const cause = mailer
        ? await mailer(mail).catch((error: Error) => error.message)
        : 'SMTP_URL is not set';
      lines.push(cause ? `Could not mail ${mail.to}: ${cause}. Tell them yourself.` : `Mailed ${mail.to}.`);
    }
    print(lines);
  });
}

export function pendingCommands({ program }: Cli): void {
  const pending = program
    .command('pending')
    .description("Review shoppers' products, photos and reports, and makers' applications and claims");
  pending
    .command('list')
    .description('Show what is waiting, oldest first')
    .option('--photos <dir>', 'save the photos in this folder, to look at them')
    .action(list);
  pending
    .command('show <item>')
    .description('Show an item, named by its id or barcode, beside what the catalogue holds')
    .action((typed: string) =>
      withDatabase(async ({ db }) => print(itemLines(await readWaiting(db, (await find(db, typed)).id)))),
    );
  pending
    .command('approve <items...>')
    .description('Publish items, named by id or barcode')
    .option('--set <field=value...>', 'correct fields first; "pending show" names them')
    .action((typed: string[], { set }: { set?: string[] }) => decide('Approved', typed, set));
  pending
    .command('reject <items...>')
    .description('Delete items, with their photos')
    .action((typed: string[]) => decide('Rejected', typed));
}
