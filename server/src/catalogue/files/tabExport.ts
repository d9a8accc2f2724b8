import { hasColumns, type Header, readHeader, type Row, rowUnder } from './columns';
import type { Line } from './lines';
import { PRODUCT_HEADINGS, type ProductField, SPREADSHEET_ONLY_FIELDS } from './productFields';

const TAB = 9;

/** The header of Open Food Facts' tab-separated export, if this line is one. */
export function readExportHeader(text: string): Header<ProductField> | undefined {
  const titles = text.split('\t');
  if (!titles.includes('code') || !titles.includes('product_name')) return undefined;
  const header = readHeader(titles, PRODUCT_HEADINGS);
  return SPREADSHEET_ONLY_FIELDS.some((field) => hasColumns(header, [field])) ? undefined : header;
}

/** Cuts out only the cells in use, and those past the header's width: the export has 210, and we read 25. */
function splitWanted(text: string, wanted: boolean[]): string[] {
  const values = new Array<string>(wanted.length);
  for (let index = 0, start = 0; start <= text.length; index++) {
    let end = text.charCodeAt(start) === TAB ? start : text.indexOf('\t', start);
    if (end === -1) end = text.length;
    if (wanted[index] ?? true) values[index] = text.slice(start, end);
    start = end + 1;
  }
  return values;
}

/** The export has no quoting: a quotation mark is text, and a line is a row. */
export async function* readTabExport(
  lines: AsyncIterable<Line>,
  header: Header<ProductField>,
  headerLine: number,
): AsyncGenerator<Row<ProductField>> {
  const wanted = Array.from({ length: header.width }, (_, at) =>
    header.columns.some(([, index]) => index === at),
  );
  for await (const { number, text, fault } of lines) {
    if (fault) yield { line: number, fault };
    else if (number > headerLine && text.trim()) yield rowUnder(header, number, splitWanted(text, wanted));
  }
}
