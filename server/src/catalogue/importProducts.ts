import type { DataCredit, ProductKind } from '@scanner/domain';

import type { Database } from '../database/database';
import type { Batch, CleanBatch } from './cleaning/batch';
import { cleanInParallel } from './cleaning/inParallel';
import type { OnProgress } from './files/lines';
import { openProductFile, type ProductFile } from './files/productFile';
import { importPhotos, listPhotos, type PhotoReport } from './photoFolder';
import { type Problem, ProblemCounter } from './problemCounter';
import { mergeProducts } from './staging';

const ROWS_PER_BATCH = 250;
const CHARACTERS_PER_BATCH = 1_000_000;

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

async function* batchesOf(
  { isExport, rows }: ProductFile,
  { kind, credit = 'maker' }: ImportOptions,
): AsyncGenerator<Batch> {
  const waiting: Batch['rows'] = [];
  let characters = 0;
  for await (const row of rows) {
    if ('cells' in row) for (const cell of Object.values(row.cells)) characters += cell?.length ?? 0;
    if (waiting.push(row) < ROWS_PER_BATCH && characters < CHARACTERS_PER_BATCH) continue;
    yield { isExport, kind, credit, rows: waiting.splice(0) };
    characters = 0;
  }
  if (waiting.length > 0) yield { isExport, kind, credit, rows: waiting };
}

/** Loads a catalogue file whole or, if it cannot be read to its end, not at all. A bad row is only counted. */
export async function importProducts(
  database: Database,
  file: string,
  options: ImportOptions = {},
): Promise<ProductReport> {
  const photoFiles = options.photos === undefined ? undefined : await listPhotos(options.photos);
  const [skipped, leftOut] = [new ProblemCounter(), new ProblemCounter()];
  let unusedColumns: string[] = [];

  const source = await openProductFile(file, (header) => (unusedColumns = header.unused), options.onProgress);

  async function* talliedBatches(): AsyncGenerator<CleanBatch> {
    for await (const batch of cleanInParallel(batchesOf(source, options))) {
      for (const problem of batch.skipped) skipped.add(...problem);
      for (const problem of batch.leftOut) leftOut.add(...problem);
      yield batch;
    }
  }

  const { repeated, ...counts } = await database.withSession((session) =>
    mergeProducts(session, talliedBatches()),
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
