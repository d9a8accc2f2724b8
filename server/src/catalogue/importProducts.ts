import type { DataCredit, ProductKind } from '@scanner/domain';
import pLimit from 'p-limit';

import type { Database, Db } from '../database/database';
import { OperatorError } from '../operatorError';
import type { Editor } from '../products/writing';
import { type Batch, OPEN_DATA_FROM_MAKER } from './cleaning/batch';
import { cleanInParallel } from './cleaning/inParallel';
import type { OnProgress } from './files/lines';
import { absentColumns, openProductFile, per100Heading, type ProductFile } from './files/productFile';
import { type Changes, mergeStaged, previewMerge } from './merging';
import { checkPhotoFolder } from './photos/folder';
import { importPhotos, type PhotoReport } from './photos/importPhotos';
import { type Problem, ProblemCounter } from './problemCounter';
import { findReplacedEdits } from './replacedEdits';
import {
  type Coverage,
  dropRemoved,
  dropRepeats,
  type HeldRow,
  holdOthersRows,
  measureCoverage,
  withStagedRows,
} from './staging';

const ROWS_PER_BATCH = 250;
const CHARACTERS_PER_BATCH = 1_000_000;

// Bounds a server's memory. The embedded database also has one connection, and so one staging table.
const oneImportAtATime = pLimit(1);

export interface ImportOptions {
  /** For rows that do not say. */
  kind?: ProductKind;
  /** ISO codes in lower case. Only what is sold in one of them is loaded. */
  countries?: string[];
  /** A folder of pictures. */
  photos?: string;
  /** For a spreadsheet's rows; `maker` unless set. */
  credit?: DataCredit;
  /** Gives the same report, without reading the photos, and changes nothing. */
  dryRun?: boolean;
  /** Past either, a `FileTooLarge` is thrown. Bytes are counted unpacked. */
  limits?: { rows: number; bytes: number };
  /** A maker's upload: it ranks as their console edits, enrols nobody, and touches only their own barcodes. */
  asMaker?: Editor;
  onProgress?: OnProgress;
}

export interface ProductReport extends Changes {
  isExport: boolean;
  unchanged: number;
  skipped: Problem[];
  /** Cells that were left out of rows that loaded. */
  leftOut: Problem[];
  coverage: Coverage;
  absentColumns: string[];
  unusedColumns: string[];
  unusedSheets: string[];
  /** The rows of a maker's upload that are not theirs. They are not loaded, nor counted above. */
  held: HeldRow[];
  replacedEdits: Problem[];
  photos?: PhotoReport;
}

function lengthOf(row: Batch['rows'][number]): number {
  if ('text' in row) return row.text.length;
  let length = 0;
  if ('cells' in row) for (const cell of Object.values(row.cells)) length += cell?.length ?? 0;
  return length;
}

async function* batchesOf(
  source: ProductFile,
  { kind, countries, asMaker, credit = 'maker' }: ImportOptions,
): AsyncGenerator<Batch> {
  const settings = { isExport: source.isExport, isFromMaker: asMaker !== undefined, kind, countries, credit };
  const waiting: Batch['rows'] = [];
  const takeBatch = (): Batch => ({
    ...settings,
    per100Heading: per100Heading(source),
    rows: waiting.splice(0),
  });
  let characters = 0;
  for await (const row of source.rows) {
    characters += lengthOf(row);
    if (waiting.push(row) < ROWS_PER_BATCH && characters < CHARACTERS_PER_BATCH) continue;
    yield takeBatch();
    characters = 0;
  }
  if (waiting.length > 0) yield takeBatch();
}

/** Loads a catalogue file whole or, if it cannot be read to its end, not at all. A bad row is only counted. */
export async function importProducts(
  database: Database,
  file: string,
  options: ImportOptions = {},
): Promise<ProductReport> {
  const { photos: folder, dryRun, limits, asMaker, onProgress } = options;
  if (folder !== undefined) await checkPhotoFolder(folder);
  const source = await openProductFile(file, { onProgress, maxRows: limits?.rows, maxBytes: limits?.bytes });
  if (asMaker && source.isExport)
    throw new OperatorError(`This file is ${OPEN_DATA_FROM_MAKER}. Nothing was imported.`);
  const [skipped, leftOut] = [new ProblemCounter(), new ProblemCounter()];

  async function* cleanRows(): AsyncGenerator<Uint8Array> {
    for await (const batch of cleanInParallel(batchesOf(source, options))) {
      for (const problem of batch.skipped) skipped.add(...problem);
      for (const problem of batch.leftOut) leftOut.add(...problem);
      yield batch.staged;
    }
  }

  async function load(db: Db): Promise<ProductReport> {
    const dropped = [...(await dropRepeats(db)), ...(await dropRemoved(db))];
    const held = asMaker ? await holdOthersRows(db, asMaker.makerId) : [];
    const replacedEdits = asMaker ? await findReplacedEdits(db) : [];
    const { added, updated } = await (dryRun ? previewMerge : mergeStaged)(db, asMaker);
    const photos = folder === undefined || dryRun ? undefined : await importPhotos(database.db, folder);
    const coverage = await measureCoverage(db);
    return {
      isExport: source.isExport,
      added,
      updated,
      unchanged: coverage.products - added - updated,
      skipped: [...skipped.problems, ...dropped],
      leftOut: leftOut.problems,
      coverage,
      absentColumns: absentColumns(source),
      unusedColumns: source.isExport ? [] : (source.header?.unused ?? []),
      unusedSheets: source.unusedSheets ?? [],
      held,
      replacedEdits,
      photos,
    };
  }

  return oneImportAtATime(() =>
    database.withSession((session) => withStagedRows(session, cleanRows(), () => load(session.db))),
  );
}
