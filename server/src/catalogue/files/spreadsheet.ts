import { OperatorError } from '../../operatorError';
import { hasColumn, type Header, headingKey, type Headings, readHeader, type Row } from './columns';
import { readCsv } from './csv';
import { isZipFile, readLines, type ReadOptions } from './lines';
import { readWorkbook, type WorkbookOptions } from './workbook';

/** How one program's export differs from the usual headings. An empty list leaves a field unread. */
export interface Layout<Field extends string> {
  /** Any one of these headings tells it from the others. */
  recognisedBy: readonly string[];
  headings: Partial<Headings<Field>>;
}

export interface SpreadsheetOptions<Field extends string> extends ReadOptions, WorkbookOptions {
  headings: Headings<Field>;
  layouts?: readonly Layout<Field>[];
  required: readonly Field[];
  onHeader(header: Header<Field>): void;
}

/** The rows of a workbook or a CSV file, under the first row that names the required columns. */
export async function* readSpreadsheet<Field extends string>(
  file: string,
  options: SpreadsheetOptions<Field>,
): AsyncGenerator<Row<Field>> {
  const { headings, layouts = [], required } = options;
  let hasHeader = false;

  function asHeader(titles: string[]): Header<Field> | undefined {
    const keys = new Set(titles.map(headingKey));
    const layout = layouts.find(({ recognisedBy }) =>
      recognisedBy.some((name) => keys.has(headingKey(name))),
    );
    const header = readHeader(titles, { ...headings, ...layout?.headings });
    if (!required.every((field) => hasColumn(header, field))) return undefined;
    hasHeader = true;
    options.onHeader(header);
    return header;
  }

  yield* (await isZipFile(file))
    ? readWorkbook(file, asHeader, options)
    : readCsv(readLines(file, options), asHeader);
  if (hasHeader) return;
  const wanted = required.map((field) => `"${headings[field][0]}" (or "${headings[field][1]}")`);
  throw new OperatorError(`Found no header row that names ${wanted.join(' and ')}. Nothing was imported.`);
}
