import { hasColumn, type Header, readHeader, type Row, rowUnder, TOO_WIDE } from './columns';
import type { Line } from './lines';
import { PRODUCT_HEADINGS, type ProductField, SPREADSHEET_ONLY_FIELDS } from './productFields';

export const CUT_SHORT = 'the file ends in the middle of this row: the download was cut short';
export const BROKEN = 'a line break in the middle of this row';

const TAB = 9;

const hasCode = (row: Row<ProductField>): boolean =>
  'cells' in row && /^\W*\d[\d\W]*$/.test(row.cells.barcode ?? '');

/** The header of Open Food Facts' tab-separated export, if this line is one. */
export function readExportHeader(text: string): Header<ProductField> | undefined {
  const titles = text.split('\t');
  if (text.includes('\r') || !titles.includes('code') || !titles.includes('product_name')) return undefined;
  const header = readHeader(titles, PRODUCT_HEADINGS);
  return SPREADSHEET_ONLY_FIELDS.some((field) => hasColumn(header, field)) ? undefined : header;
}

/** Four columns in five are not read, and making strings of them was a third of the reader's time. */
function splitLine(text: string, isRead: boolean[]): string[] {
  const values = new Array<string>(isRead.length);
  let count = 0;
  for (let start = 0, end = 0; start <= text.length; start = end + 1) {
    end = text.charCodeAt(start) === TAB ? start : text.indexOf('\t', start);
    if (end === -1) end = text.length;
    values[count] = isRead[count] ? text.slice(start, end) : '';
    count++;
  }
  values.length = count;
  return values;
}

/** The export has no quoting: a quotation mark is text, and a line is a row. */
export async function* readTabExport(
  lines: AsyncIterable<Line>,
  header: Header<ProductField>,
  headerLine: number,
): AsyncGenerator<Row<ProductField>> {
  const width = header.titles.length;
  const isRead = header.titles.map((_, at) => header.columns.some(([, index]) => index === at));
  // A short row has lost either its empty last cells, or its second half to the next line.
  let shortRow: Row<ProductField> | undefined;
  for await (const { number, text, fault, isUnended } of lines) {
    if (!fault && (number <= headerLine || !text.trim())) continue;
    const values = splitLine(text, isRead);
    const row = rowUnder(header, number, values);
    const isShort = values.length < width;
    if (shortRow) yield isShort && !hasCode(row) ? { line: shortRow.line, fault: BROKEN } : shortRow;
    shortRow = undefined;

    if (fault) yield { line: number, fault };
    // Its last columns are mostly empty, so even an empty extra cell means that the others have moved.
    else if (values.length > width) yield { line: number, fault: TOO_WIDE };
    else if (!isShort) yield row;
    else if (isUnended) yield { line: number, fault: CUT_SHORT };
    else shortRow = row;
  }
  if (shortRow) yield shortRow;
}
