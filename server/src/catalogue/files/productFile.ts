import { NUTRIENTS } from '@scanner/domain';

import { OperatorError } from '../../operatorError';
import { hasColumn, type Header, type Row } from './columns';
import { tooManyRows } from './fileTooLarge';
import { isZipFile, type Line, readLines, type ReadOptions } from './lines';
import { PRODUCT_HEADINGS, PRODUCT_LAYOUTS, type ProductField } from './productFields';
import { resolveVariants } from './shopVariants';
import { readSpreadsheet } from './spreadsheet';
import { readExportHeader, readTabExport } from './tabExport';

/** The start of an indented document or of an array of records, or a recall feed on one line. */
const OTHER_JSON = /^\s*(\{\s*$|\[\s*(\{|$))|"numero_fiche"\s*:/;
const HELP_ROW = /^(description|ex[ae]mple)/i;

/** A file that has none of a group's columns gives thin sheets, and the report says so. */
const EXPECTED_COLUMNS: Record<string, readonly ProductField[]> = {
  brand: ['brand', 'brands'],
  ingredients: ['ingredients', 'frenchIngredients'],
  allergens: ['allergens', 'allergenTags'],
  nutrition: [...NUTRIENTS, 'energyKj'],
  nutri_score: ['nutriScore'],
};
const EXPECTED_IN_EXPORT: typeof EXPECTED_COLUMNS = {
  ...EXPECTED_COLUMNS,
  traces: ['traces', 'traceTags'],
  quantity: ['format'],
  packaging: ['packaging', 'packagingParts'],
  categories: ['categories'],
  countries: ['countries'],
  last_modified_t: ['modifiedAt'],
};

export interface ProductFile {
  /** One of Open Food Facts' or Open Beauty Facts' own files, as opposed to a spreadsheet. */
  isExport: boolean;
  /** The dump's lines are left for the cleaning threads to parse. */
  rows: AsyncIterable<Row<ProductField> | Line>;
  /** Known once the first row has been read. The dump has none. */
  header?: Header<ProductField>;
  unusedSheets?: string[];
}

export interface FileOptions extends ReadOptions {
  /** For a spreadsheet. */
  maxRows?: number;
}

export function absentColumns({ header, isExport }: ProductFile): string[] {
  return Object.entries(isExport ? EXPECTED_IN_EXPORT : EXPECTED_COLUMNS)
    .filter(([, fields]) => header && !fields.some((field) => hasColumn(header, field)))
    .map(([name]) => name);
}

/** The first heading of a nutrient that says what its amounts are for, such as "Sucres pour 100 ml". */
export function per100Heading({ header }: ProductFile): string | undefined {
  return header?.columns
    .filter(([field]) => EXPECTED_COLUMNS.nutrition?.includes(field))
    .map(([, index]) => header.titles[index])
    .find((title) => title?.includes('100'));
}

async function firstLineOf(file: string, { maxBytes }: FileOptions): Promise<Line> {
  for await (const line of readLines(file, { maxBytes })) if (line.text.trim()) return line;
  return { number: 0, text: '' };
}

async function* dumpLines(lines: AsyncIterable<Line>): ProductFile['rows'] {
  for await (const line of lines) {
    if (line.fault) yield { line: line.number, fault: line.fault };
    else if (line.text.trim()) yield line;
  }
}

function openSpreadsheet(file: string, { maxRows = Infinity, ...options }: FileOptions): ProductFile {
  async function* productRows(): AsyncGenerator<Row<ProductField>> {
    let count = 0;
    for await (const row of readSpreadsheet<ProductField>(file, {
      ...options,
      headings: PRODUCT_HEADINGS,
      layouts: Object.values(PRODUCT_LAYOUTS),
      required: ['barcode', 'name'],
      onHeader: (header) => (source.header = header),
      onUnusedSheets: (names) => (source.unusedSheets = names),
    })) {
      if (++count > maxRows) throw tooManyRows(maxRows);
      if ('fault' in row || !HELP_ROW.test(row.cells.rowLabel ?? '')) yield row;
    }
  }
  const source: ProductFile = { isExport: false, rows: resolveVariants(productRows()) };
  return source;
}

/** The format is told from the content: the tab-separated export calls itself ".csv". */
export async function openProductFile(file: string, options: FileOptions): Promise<ProductFile> {
  if (await isZipFile(file)) return openSpreadsheet(file, options);
  const first = await firstLineOf(file, options);
  if (OTHER_JSON.test(first.text)) {
    throw new OperatorError(
      'This JSON file does not hold one product a line. Recall notices go to "import recalls". Nothing was imported.',
    );
  }
  if (first.text.trimStart().startsWith('{'))
    return { isExport: true, rows: dumpLines(readLines(file, options)) };

  const header = readExportHeader(first.text);
  if (!header) return openSpreadsheet(file, options);
  return { isExport: true, header, rows: readTabExport(readLines(file, options), header, first.number) };
}
