import { hasColumn, type Header, readHeader, type Row, rowUnder, TOO_WIDE } from './columns';
import type { Line } from './lines';
import { PRODUCT_HEADINGS, type ProductField, SPREADSHEET_ONLY_FIELDS } from './productFields';

export const CUT_SHORT = 'the file ends in the middle of this row: the download was cut short';

/** The header of Open Food Facts' tab-separated export, if this line is one. */
export function readExportHeader(text: string): Header<ProductField> | undefined {
  const titles = text.split('\t');
  if (text.includes('\r') || !titles.includes('code') || !titles.includes('product_name')) return undefined;
  const header = readHeader(titles, PRODUCT_HEADINGS);
  return SPREADSHEET_ONLY_FIELDS.some((field) => hasColumn(header, field)) ? undefined : header;
}

/** The export has no quoting: a quotation mark is text, and a line is a row. */
export async function* readTabExport(
  lines: AsyncIterable<Line>,
  header: Header<ProductField>,
  headerLine: number,
): AsyncGenerator<Row<ProductField>> {
  for await (const { number, text, fault, isUnended } of lines) {
    const values = text.split('\t');
    if (fault) yield { line: number, fault };
    else if (number <= headerLine || !text.trim()) continue;
    // Its last columns are mostly empty, so even an empty extra cell means that the others have moved.
    else if (values.length > header.titles.length) yield { line: number, fault: TOO_WIDE };
    else if (isUnended && values.length < header.titles.length) yield { line: number, fault: CUT_SHORT };
    else yield rowUnder(header, number, values);
  }
}
