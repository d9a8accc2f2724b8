import { CsvError, parse } from 'csv-parse/sync';

import { OperatorError } from '../../operatorError';
import {
  hasText,
  type Header,
  type HeaderReader,
  MAX_ROWS_ABOVE_HEADER,
  type Row,
  rowUnder,
} from './columns';
import { type Line, NOT_UTF8 } from './lines';

const DELIMITERS = [';', ',', '\t'];
const MAX_LINES_IN_A_ROW = 1000;

/** Starting csv-parse costs ten times as much as this, so it is left the rows whose quoting is irregular. */
function splitRegularRow(text: string, delimiter: string): string[] | undefined {
  const values: string[] = [];
  for (let start = 0, end = 0; start <= text.length; start = end + 1) {
    if (text[start] === '"') {
      end = start;
      do end = text.indexOf('"', end + 1) + 1;
      while (end > 0 && text[end] === '"');
      if (end === 0 || (end < text.length && text[end] !== delimiter)) return undefined;
      values.push(text.slice(start + 1, end - 1).replaceAll('""', '"'));
    } else {
      end = text.indexOf(delimiter, start);
      if (end === -1) end = text.length;
      const value = text.slice(start, end);
      if (value.includes('"')) return undefined;
      values.push(value);
    }
  }
  return values;
}

/** The cells of one row, or undefined while a quoted cell is still open. */
function splitRow(text: string, delimiter: string): string[] | undefined {
  try {
    return (
      splitRegularRow(text, delimiter) ??
      parse(text, {
        delimiter,
        record_delimiter: '\r',
        // A quotation mark in mid-cell is text. Across lines it would hide rows swallowed by a stray one.
        relax_quotes: !text.includes('\n'),
        ltrim: delimiter !== '\t',
      })[0]
    );
  } catch (error) {
    if (error instanceof CsvError) return undefined;
    throw error;
  }
}

const hasOddQuotes = (text: string): boolean => text.split('"').length % 2 === 0;

/** Reads rows one by one, and can step back to the line after a quotation mark that is never closed. */
class RowReader {
  private ahead: Line[] = [];
  private position = 0;
  private linesRead = 0;

  constructor(private readonly lines: AsyncIterator<Line, void>) {}

  async peek(offset = 0): Promise<Line | undefined> {
    if (this.position + offset === this.ahead.length) {
      const { value } = await this.lines.next();
      if (value) this.add(value);
    }
    return this.ahead[this.position + offset];
  }

  private add({ text, fault }: Line): void {
    if (fault === NOT_UTF8 || text.includes('\0')) {
      throw new OperatorError(
        `Line ${this.linesRead + 1} is not UTF-8 text. Save the file as "CSV UTF-8" or .xlsx and try again. Nothing was imported.`,
      );
    }
    [this.ahead, this.position] = [this.ahead.slice(this.position), 0];
    // Excel for Mac can end lines with a lone carriage return.
    for (const part of text.split('\r')) this.ahead.push({ number: ++this.linesRead, text: part, fault });
  }

  async row(first: Line, delimiter: string): Promise<{ values?: string[]; lineCount: number }> {
    const texts = [first.text];
    let values = splitRow(first.text, delimiter);
    while (!values && texts.length < MAX_LINES_IN_A_ROW) {
      const line = await this.peek(texts.length);
      if (!line) break;
      texts.push(line.text);
      if (!hasOddQuotes(line.text)) continue;
      values = splitRow(texts.join('\n'), delimiter);
      break;
    }
    return { values, lineCount: values ? texts.length : 1 };
  }

  skip(lineCount: number): void {
    this.position += lineCount;
  }
}

/** The header is the first row that reads as one, with whichever separator makes it so. */
async function findHeader<Field extends string>(
  reader: RowReader,
  asHeader: HeaderReader<Field>,
): Promise<{ header: Header<Field>; delimiter: string } | undefined> {
  for (let above = 0; above <= MAX_ROWS_ABOVE_HEADER; above++) {
    const first = await reader.peek();
    if (!first) break;
    for (const delimiter of DELIMITERS) {
      const { values = [], lineCount } = await reader.row(first, delimiter);
      const header = asHeader(values);
      if (!header) continue;
      reader.skip(lineCount);
      return { header, delimiter };
    }
    reader.skip(1);
  }
  return undefined;
}

/** The rows of a CSV file as Excel or LibreOffice saves it, in France or elsewhere. None without a header. */
export async function* readCsv<Field extends string>(
  lines: AsyncGenerator<Line, void>,
  asHeader: HeaderReader<Field>,
): AsyncGenerator<Row<Field>> {
  const reader = new RowReader(lines);
  try {
    const found = await findHeader(reader, asHeader);
    if (!found) return;
    for (let first = await reader.peek(); first; first = await reader.peek()) {
      const { values, lineCount } = await reader.row(first, found.delimiter);
      reader.skip(lineCount);
      if (first.fault) yield { line: first.number, fault: first.fault };
      else if (!values) yield { line: first.number, fault: 'a quotation mark that is never closed' };
      else if (hasText(values)) yield rowUnder(found.header, first.number, values);
    }
  } finally {
    await lines.return();
  }
}
