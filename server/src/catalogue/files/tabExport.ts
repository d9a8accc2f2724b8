import { hasColumns, type Header, readHeader, type Row, rowUnder } from './columns';
import type { Line } from './lines';
import { PRODUCT_HEADINGS, type ProductField, SPREADSHEET_ONLY_FIELDS } from './productFields';

/** The header of Open Food Facts' tab-separated export, if this line is one. */
export function readExportHeader(text: string): Header<ProductField> | undefined {
  const titles = text.split('\t');
  if (!titles.includes('code') || !titles.includes('product_name')) return undefined;
  const header = readHeader(titles, PRODUCT_HEADINGS);
  return SPREADSHEET_ONLY_FIELDS.some((field) => hasColumns(header, [field])) ? undefined : header;
}

/** The export has no quoting: a quotation mark is text, and a line is a row. */
export async function* readTabExport(
  lines: AsyncIterable<Line>,
  header: Header<ProductField>,
  headerLine: number,
): AsyncGenerator<Row<ProductField>> {
  for await (const { number, text, fault } of lines) {
    if (fault) yield { line: number, fault };
    else if (number > headerLine && text.trim()) yield rowUnder(header, number, text.split('\t'));
  }
}
