import { withoutMakerLinks } from '../../products/facts';
import type { Row } from '../files/columns';
import { readDumpLine } from '../files/jsonDump';
import type { Line } from '../files/lines';
import type { ProductCells, ProductField } from '../files/productFields';
import { readBarcode } from './barcodes';
import { readCountries } from './countries';
import type { FileContext } from './rowContext';
import { comesFromOpenData, toFacts } from './toFacts';

export const OPEN_DATA_FROM_MAKER = "Open Food Facts' data, which cannot be credited to a maker";

export interface Batch extends FileContext {
  isExport: boolean;
  isFromMaker: boolean;
  /** Only rows sold in one of these are kept. */
  countries?: string[];
  rows: (Row<ProductField> | Line)[];
}

export interface CleanBatch {
  /** The rows of `staged_products`, in COPY's text format. */
  staged: Uint8Array;
  skipped: [cause: string, line: number][];
  /** Cells that were left out of rows that loaded. */
  leftOut: [cause: string, line: number][];
}

/** A spreadsheet's row that names no country was chosen by whoever made the file. */
function isSoldIn(countries: string[], cells: ProductCells, isOpen: boolean): boolean {
  return readCountries(cells.countries)?.some((code) => countries.includes(code)) ?? !isOpen;
}

export function cleanBatch(batch: Batch): CleanBatch {
  const { isExport, isFromMaker, countries, kind, credit, per100Heading } = batch;
  const skipped: CleanBatch['skipped'] = [];
  const leftOut: CleanBatch['leftOut'] = [];

  function stagedLine(row: Row<ProductField>): string | { fault: string } {
    if ('fault' in row) return row;
    const { line, cells } = row;
    const isOpen = isExport || comesFromOpenData(cells);
    if (isOpen && isFromMaker) return { fault: OPEN_DATA_FROM_MAKER };
    if (countries && !isSoldIn(countries, cells, isOpen))
      return { fault: `not sold in ${countries.join(', ')}` };
    const code = readBarcode(cells.barcode ?? cells.otherBarcode);
    if ('fault' in code) return code;

    const causes = new Set<string>();
    const facts = toFacts(cells, { isOpen, kind, credit, per100Heading, warn: (cause) => causes.add(cause) });
    if (!facts.name && !facts.fallback?.name) return { fault: 'no name' };
    for (const cause of causes) leftOut.push([cause, line]);
    // Only the operator's own column enrols the maker that it names.
    const enrolsMaker = !isFromMaker && cells.maker !== undefined && facts.makerName !== undefined;
    // JSON holds no raw tab or newline, so only its backslashes need escaping.
    const json = JSON.stringify(isFromMaker ? withoutMakerLinks(facts) : facts).replaceAll('\\', '\\\\');
    return `${line}\t${code.barcode}\t${isOpen}\t${enrolsMaker}\t${json}\n`;
  }

  let staged = '';
  for (const entry of batch.rows) {
    const row = 'text' in entry ? readDumpLine(entry) : entry;
    const outcome = stagedLine(row);
    if (typeof outcome === 'string') staged += outcome;
    else skipped.push([outcome.fault, row.line]);
  }
  return { staged: Buffer.from(staged), skipped, leftOut };
}
