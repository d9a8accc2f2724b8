import type { DataCredit, ProductKind } from '@scanner/domain';

import type { Database } from '../database/database';
import { readBarcode } from './cleaning/barcodes';
import { comesFromOpenData, toFacts } from './cleaning/toFacts';
import type { OnProgress } from './files/lines';
import { openProductFile, type ProductFile } from './files/productFile';
import { importPhotos, listPhotos, type PhotoReport } from './photoFolder';
import { mergeProducts, type StagedProduct } from './staging';
import { type Problem, Tally } from './tally';

export interface ImportOptions {
  /** For rows that do not say. */
  kind?: ProductKind;
  /** A folder of pictures named by barcode. */
  photos?: string;
  /** For a spreadsheet's rows; `maker` unless set. */
  credit?: DataCredit;
  onProgress?: OnProgress;
}

export interface ProductReport {
  isExport: boolean;
  added: number;
  updated: number;
  unchanged: number;
  skipped: Problem[];
  /** Cells that were left out of rows that loaded. */
  leftOut: Problem[];
  unusedColumns: string[];
  photos?: PhotoReport;
}

async function* cleanRows(
  { isExport, rows }: ProductFile,
  { kind, credit = 'maker' }: ImportOptions,
  skipped: Tally,
  leftOut: Tally,
): AsyncGenerator<StagedProduct> {
  let line = 0;
  const warn = (cause: string): void => leftOut.add(cause, line);
  for await (const row of rows) {
    line = row.line;
    if ('fault' in row) {
      skipped.add(row.fault, line);
      continue;
    }
    const { cells } = row;
    const code = readBarcode(cells.barcode);
    if ('fault' in code) {
      skipped.add(code.fault, line);
      continue;
    }
    const isOpen = isExport || comesFromOpenData(cells);
    const facts = toFacts(cells, { isOpen, kind, credit, warn });
    const enrolsMaker = cells.maker !== undefined && facts.makerName !== undefined;
    if (facts.name) yield { line, barcode: code.barcode, isOpen, enrolsMaker, facts };
    else skipped.add('no name', line);
  }
}

/** Loads a catalogue file whole or, if it cannot be read to its end, not at all. A bad row is only counted. */
export async function importProducts(
  database: Database,
  file: string,
  options: ImportOptions = {},
): Promise<ProductReport> {
  const photoFiles = options.photos === undefined ? undefined : await listPhotos(options.photos);
  const [skipped, leftOut] = [new Tally(), new Tally()];
  let unusedColumns: string[] = [];

  const source = await openProductFile(file, (header) => (unusedColumns = header.unused), options.onProgress);
  const { repeated, ...counts } = await database.withSession((session) =>
    mergeProducts(session, cleanRows(source, options, skipped, leftOut)),
  );
  return {
    isExport: source.isExport,
    ...counts,
    skipped: [...skipped.problems, repeated].filter(({ count }) => count > 0),
    leftOut: leftOut.problems,
    unusedColumns,
    photos: photoFiles && (await importPhotos(database.db, photoFiles)),
  };
}
