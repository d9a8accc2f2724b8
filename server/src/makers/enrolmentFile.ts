import { companyPrefix, emailAddress, foldText } from '@scanner/domain';

import { digitsOf, isScientific } from '../catalogue/cleaning/barcodes';
import { readStoreLink } from '../catalogue/cleaning/storeLink';
import { looseKey, shortText, splitList } from '../catalogue/cleaning/text';
import type { Cells } from '../catalogue/files/columns';
import { PRODUCT_HEADINGS } from '../catalogue/files/productFields';
import { readSpreadsheet } from '../catalogue/files/spreadsheet';
import type { ProblemCounter } from '../catalogue/problemCounter';
import { OperatorError } from '../operatorError';

const HEADINGS = {
  name: ['name', 'nom', 'maker', 'fabricant'],
  storeUrl: ['store_url', 'boutique'],
  emails: ['emails', 'email', 'courriels', 'courriel', 'mails', 'mail', 'adresses e-mail', 'adresse e-mail'],
  brands: ['brands', 'marques', 'brand', 'marque'],
  prefixes: ['prefixes', 'prefix', 'préfixe', 'préfixes gs1', 'préfixe gs1', 'gs1 prefixes'],
  /** Only to recognise a products file, whose every product would otherwise become a maker. */
  barcode: PRODUCT_HEADINGS.barcode,
} as const;

const EMPTY_LIST = /^(none|aucune?)$/i;

/** Each value with the line that gave it. */
export type Listed = Map<string, number>;

/** A list is undefined when the file says nothing of it. */
export interface MakerEntry {
  line: number;
  name: string;
  nameKey: string;
  storeUrl?: string;
  emails?: Listed;
  brands?: Listed;
  prefixes?: Listed;
}

type Warn = (cause: string) => void;

function readEmails(cell: string, warn: Warn): string[] {
  return splitList(cell).flatMap((item) =>
    // Mail programs copy an address as `Name <address>`.
    (/<([^<>]+)>/.exec(item)?.[1] ?? item).split(/[\s/]+/).flatMap((word) => {
      const { data } = emailAddress.safeParse(word.replace(/^mailto:/i, ''));
      if (!data) warn('emails: not an e-mail address');
      return data ?? [];
    }),
  );
}

function readBrands(cell: string): string[] {
  return splitList(cell).flatMap((item) => looseKey(shortText(item) ?? '') || []);
}

function readPrefixes(cell: string, warn: Warn): string[] {
  if (isScientific(cell)) {
    warn('prefixes: scientific notation, which has lost digits: format the column as text and type it again');
    return [];
  }
  // "952 1234" is one prefix, and "9521234 9525678" is two.
  return splitList(cell.replace(/(?<=\d{4})[\s,/]+(?=\d{4})/g, ';')).flatMap((item) => {
    const digits = digitsOf(item);
    if (companyPrefix.safeParse(digits).success) return digits;
    warn('prefixes: not a GS1 company prefix of 4 to 12 digits');
    return [];
  });
}

const LISTS = [
  ['emails', readEmails],
  ['brands', readBrands],
  ['prefixes', readPrefixes],
] as const;

function addRow(entry: MakerEntry, cells: Cells<keyof typeof HEADINGS>, line: number, warn: Warn): void {
  entry.storeUrl = readStoreLink(cells.storeUrl, warn) ?? entry.storeUrl;
  for (const [list, read] of LISTS) {
    const cell = cells[list];
    if (cell === undefined) continue;
    if (EMPTY_LIST.test(cell)) entry[list] ??= new Map();
    else for (const value of read(cell, warn)) (entry[list] ??= new Map()).set(value, line);
  }
}

/** One entry a maker: several rows of the same name add up. */
export async function readMakerFile(
  file: string,
  skipped: ProblemCounter,
  leftOut: ProblemCounter,
): Promise<{ entries: MakerEntry[]; unusedColumns: string[] }> {
  const entries = new Map<string, MakerEntry>();
  let unusedColumns: string[] = [];
  const rows = readSpreadsheet<keyof typeof HEADINGS>(file, {
    headings: HEADINGS,
    required: ['name'],
    onHeader({ columns, unused }) {
      unusedColumns = unused;
      if (columns.some(([field]) => field === 'barcode')) {
        throw new OperatorError(
          'This file has a column of codes, as products do. Load it with "import products", or remove that column. Nothing was imported.',
        );
      }
    },
  });

  for await (const row of rows) {
    const { line } = row;
    const name = 'cells' in row ? shortText(row.cells.name) : undefined;
    if ('fault' in row || !name) {
      skipped.add('fault' in row ? row.fault : 'no name', line);
      continue;
    }
    const nameKey = foldText(name);
    const entry = entries.get(nameKey) ?? { line, name, nameKey };
    entries.set(nameKey, entry);
    addRow(entry, row.cells, line, (cause) => leftOut.add(cause, line));
  }
  return { entries: [...entries.values()], unusedColumns };
}
