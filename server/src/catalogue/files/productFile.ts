import { OperatorError } from '../../operatorError';
import type { Header, Row } from './columns';
import { readJsonDump } from './jsonDump';
import { type Line, type OnProgress, readLines } from './lines';
import { PRODUCT_HEADINGS, type ProductField } from './productFields';
import { readSpreadsheet } from './spreadsheet';
import { readExportHeader, readTabExport } from './tabExport';

/** The start of an indented document, or a recall feed on one line. */
const OTHER_JSON = /^[{[]\s*$|"numero_fiche"\s*:/;

export interface ProductFile {
  /** One of Open Food Facts' or Open Beauty Facts' own files, as opposed to a spreadsheet. */
  isExport: boolean;
  rows: AsyncIterable<Row<ProductField>>;
}

async function firstLineOf(file: string): Promise<Line> {
  for await (const line of readLines(file)) if (line.text.trim()) return line;
  return { number: 0, text: '' };
}

/** The format is told from the content: the tab-separated export calls itself ".csv". */
export async function openProductFile(
  file: string,
  onHeader: (header: Header<ProductField>) => void,
  onProgress?: OnProgress,
): Promise<ProductFile> {
  const first = await firstLineOf(file);
  if (OTHER_JSON.test(first.text)) {
    throw new OperatorError(
      'This JSON file does not hold one product a line. Recall notices go to "import recalls". Nothing was imported.',
    );
  }
  const lines = readLines(file, onProgress);
  if (first.text.trimStart().startsWith('{')) return { isExport: true, rows: readJsonDump(lines) };

  const header = readExportHeader(first.text);
  if (header) return { isExport: true, rows: readTabExport(lines, header, first.number) };

  const layout = { headings: PRODUCT_HEADINGS, required: ['barcode', 'name'] as const, onHeader };
  return { isExport: false, rows: readSpreadsheet(lines, layout) };
}
