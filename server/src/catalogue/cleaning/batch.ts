import type { Row } from '../files/columns';
import type { ProductField } from '../files/productFields';
import { readBarcode } from './barcodes';
import { comesFromOpenData, type RowContext, toFacts } from './toFacts';

export interface Batch extends Pick<RowContext, 'kind' | 'credit'> {
  isExport: boolean;
  rows: Row<ProductField>[];
}

export interface CleanBatch {
  /** The rows of `staged_products`, in COPY's text format. */
  staged: Uint8Array;
  count: number;
  skipped: [cause: string, line: number][];
  /** Cells that were left out of rows that loaded. */
  leftOut: [cause: string, line: number][];
}

export function cleanBatch({ isExport, rows, kind, credit }: Batch): CleanBatch {
  const skipped: CleanBatch['skipped'] = [];
  const leftOut: CleanBatch['leftOut'] = [];

  function stagedLine(row: Row<ProductField>): string | { fault: string } {
    if ('fault' in row) return row;
    const { line, cells } = row;
    const code = readBarcode(cells.barcode);
    if ('fault' in code) return code;

    const isOpen = isExport || comesFromOpenData(cells);
    const facts = toFacts(cells, { isOpen, kind, credit, warn: (cause) => leftOut.push([cause, line]) });
    if (!facts.name) return { fault: 'no name' };
    // Only a spreadsheet's own column enrols the maker that it names.
    const enrolsMaker = cells.maker !== undefined && facts.makerName !== undefined;
    // JSON holds no raw tab or newline, so only its backslashes need escaping.
    const json = JSON.stringify(facts).replaceAll('\\', '\\\\');
    return `${line}\t${code.barcode}\t${isOpen}\t${enrolsMaker}\t${json}\n`;
  }

  let staged = '';
  for (const row of rows) {
    const outcome = stagedLine(row);
    if (typeof outcome === 'string') staged += outcome;
    else skipped.push([outcome.fault, row.line]);
  }
  return { staged: Buffer.from(staged), count: rows.length - skipped.length, skipped, leftOut };
}
