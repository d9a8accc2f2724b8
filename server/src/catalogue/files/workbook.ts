import { execFile, type ExecFileException } from 'node:child_process';
import { on } from 'node:events';
import { promisify } from 'node:util';

import yauzl, { type Entry, type ZipFile } from 'yauzl';

import { OperatorError } from '../../operatorError';
import { WORKBOOK_CHILD } from '../../paths';
import { hasText, type HeaderReader, MAX_ROWS_ABOVE_HEADER, type Row, rowUnder } from './columns';
import { FileTooLarge, tooManyBytes } from './fileTooLarge';
import { CHILD_EXIT, CHILD_HEAP_MEGABYTES, CHILD_TIMEOUT_MS, MAX_WORKBOOK_BYTES } from './workbookLimits';

interface Sheet {
  sheet: string;
  data: (string | number | boolean | null)[][];
}

export interface WorkbookOptions {
  maxBytes?: number;
  /** Told the names of the sheets that hold something and were not read. */
  onUnusedSheets?(names: string[]): void;
}

function refuseAsUnreadable(): never {
  throw new OperatorError(
    'This is not an Excel workbook, or it is damaged. Save it as .xlsx or "CSV UTF-8" and try again. Nothing was imported.',
  );
}

async function unpackedSize(file: string): Promise<number> {
  const archive = await promisify<string, ZipFile>(yauzl.open)(file);
  let size = 0;
  for await (const [entry] of on(archive, 'entry', { close: ['end'] }))
    size += (entry as Entry).uncompressedSize;
  return size;
}

/** Read in a child process with a memory limit: one far-off cell can expand a sheet to billions of cells. */
async function readSheets(file: string, maxBytes: number): Promise<Sheet[]> {
  if ((await unpackedSize(file).catch(refuseAsUnreadable)) > maxBytes) throw tooManyBytes(maxBytes);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${CHILD_HEAP_MEGABYTES}`, WORKBOOK_CHILD, file],
    { maxBuffer: maxBytes, timeout: CHILD_TIMEOUT_MS },
  ).catch((error: ExecFileException) => {
    if (error.code === CHILD_EXIT.unreadable) refuseAsUnreadable();
    const hitLimit = error.signal || error.code === CHILD_EXIT.tooLarge || error instanceof RangeError;
    throw hitLimit ? new FileTooLarge('its sheets have too many cells') : (error as Error);
  });
  return JSON.parse(stdout) as Sheet[];
}

const textsOf = (cells: Sheet['data'][number]): string[] => cells.map((cell) => String(cell ?? ''));

/** The rows of the first sheet that has a header. None if no sheet has one. */
export async function* readWorkbook<Field extends string>(
  file: string,
  asHeader: HeaderReader<Field>,
  options: WorkbookOptions,
): AsyncGenerator<Row<Field>> {
  const sheets = await readSheets(file, Math.min(options.maxBytes ?? Infinity, MAX_WORKBOOK_BYTES));
  for (const { data } of sheets) {
    let header;
    for (const [index, cells] of data.entries()) {
      const values = textsOf(cells);
      if (!hasText(values)) continue;
      if (header) yield rowUnder(header, index + 1, values);
      else if (index <= MAX_ROWS_ABOVE_HEADER) header = asHeader(values);
    }
    if (!header) continue;
    const unused = sheets.filter((other) => other.data !== data && other.data.length > 0);
    options.onUnusedSheets?.(unused.map(({ sheet }) => sheet));
    return;
  }
}
