import { CsvError, parse } from 'csv-parse/sync';

import { OperatorError } from '../../operatorError';
import { hasColumns, type Header, type Headings, readHeader, type Row, rowUnder } from './columns';
import { type Line, NOT_UTF8 } from './lines';

const DELIMITERS = [';', ',', '\t'];
const MAX_LINES_ABOVE_HEADER = 50;
const MAX_LINES_IN_A_ROW = 100;

export interface SheetLayout<Field extends string> {
  headings: Headings<Field>;
  required: readonly Field[];
  onHeader(header: Header<Field>): void;
}

/** The cells of one row, or undefined while a quoted cell is still open. */
function splitRow(text: string, delimiter: string): string[] | undefined {
  if (!text.includes('"')) return text.split(delimiter);
  // A quotation mark in mid-cell is text. Across lines it would hide rows swallowed by a stray one.
  const lenient = !text.includes('\n');
  try {
    return parse(text, {
      delimiter,
      record_delimiter: '\r',
      relax_quotes: lenient,
      ltrim: delimiter !== '\t',
    })[0];
  } catch (error) {
    if (error instanceof CsvError) return undefined;
    throw error;
  }
}

/** Excel for Mac can end lines with a lone carriage return. */
async function* textLines(lines: AsyncIterable<Line>): AsyncGenerator<Line> {
  let number = 0;
  for await (const line of lines) {
    if (line.fault === NOT_UTF8 || line.text.includes('\0')) {
      throw new OperatorError(
        `Line ${number + 1} is not UTF-8 text. Save the file as "CSV UTF-8" and try again. Nothing was imported.`,
      );
    }
    for (const text of line.text.split('\r')) yield { ...line, number: ++number, text };
  }
}

/** Reads rows one by one, and can step back to the line after a quotation mark that is never closed. */
class RowReader {
  private readonly ahead: Line[] = [];

  constructor(private readonly lines: AsyncIterator<Line, undefined>) {}

  async peek(offset = 0): Promise<Line | undefined> {
    if (offset === this.ahead.length) {
      const { value } = await this.lines.next();
      if (value) this.ahead.push(value);
    }
    return this.ahead[offset];
  }

  async row(delimiter: string): Promise<{ values?: string[]; lineCount: number }> {
    const texts: string[] = [];
    while (texts.length < MAX_LINES_IN_A_ROW) {
      const line = await this.peek(texts.length);
      if (!line) break;
      texts.push(line.text);
      const values = (texts.length === 1 || line.text.includes('"')) && splitRow(texts.join('\n'), delimiter);
      if (values) return { values, lineCount: texts.length };
    }
    return { lineCount: 1 };
  }

  skip(lineCount: number): void {
    this.ahead.splice(0, lineCount);
  }
}

/** The header is the first row that names the required columns, with whichever separator makes it so. */
async function findHeader<Field extends string>(
  reader: RowReader,
  { headings, required }: SheetLayout<Field>,
): Promise<{ header: Header<Field>; delimiter: string }> {
  for (let above = 0; above <= MAX_LINES_ABOVE_HEADER && (await reader.peek()); above++) {
    for (const delimiter of DELIMITERS) {
      const { values = [], lineCount } = await reader.row(delimiter);
      const header = readHeader(values, headings);
      if (!hasColumns(header, required)) continue;
      reader.skip(lineCount);
      return { header, delimiter };
    }
    reader.skip(1);
  }
  const wanted = required
    .map((field) => `"${headings[field][0]}" (or "${headings[field][1]}")`)
    .join(' and ');
  throw new OperatorError(`Found no header row that names ${wanted}. Nothing was imported.`);
}

/** The rows of a CSV file as Excel or LibreOffice saves it, in France or elsewhere. */
export async function* readSpreadsheet<Field extends string>(
  lines: AsyncIterable<Line>,
  layout: SheetLayout<Field>,
): AsyncGenerator<Row<Field>> {
  const source = textLines(lines);
  const reader = new RowReader(source);
  try {
    const { header, delimiter } = await findHeader(reader, layout);
    layout.onHeader(header);
    for (let first = await reader.peek(); first; first = await reader.peek()) {
      const { values, lineCount } = await reader.row(delimiter);
      reader.skip(lineCount);
      if (first.fault) yield { line: first.number, fault: first.fault };
      else if (!values) yield { line: first.number, fault: 'a quotation mark that is never closed' };
      else if (values.some((value) => value.trim())) yield rowUnder(header, first.number, values);
    }
  } finally {
    await source.return(undefined);
  }
}
