import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type catalogueUpload, LIMITS, type UploadReport } from '@scanner/domain';
import pLimit from 'p-limit';
import type { z } from 'zod';

import { FileTooLarge } from '../catalogue/files/fileTooLarge';
import { importProducts, type ProductReport } from '../catalogue/importProducts';
import type { Database } from '../database/database';
import { HttpError } from '../http/httpError';
import { OperatorError } from '../operatorError';
import type { Editor } from '../products/writing';
import { checkRoomForClaim, claimRows } from '../review/claims';

/** Each one that waits its turn holds its file in memory. */
const MAX_WAITING_UPLOADS = 4;
const oneUploadAtATime = pLimit(1);

function explain(error: unknown): never {
  if (error instanceof FileTooLarge) throw new HttpError(413, 'file_too_large', error.message);
  throw error instanceof OperatorError ? new HttpError(400, 'file_invalid', error.message) : error;
}

async function importFile(
  database: Database,
  file: string,
  editor: Editor,
  confirm: boolean,
): Promise<UploadReport> {
  const limits = { rows: LIMITS.uploadRows, bytes: LIMITS.uploadUnpackedBytes };
  const run = (dryRun: boolean): Promise<ProductReport> =>
    importProducts(database, file, { asMaker: { ...editor, fromFile: true }, limits, dryRun }).catch(explain);

  // Tried first, so that a file with too many rows for review changes nothing.
  let report = await run(true);
  await checkRoomForClaim(database.db, editor.makerId, report.held.length);
  if (confirm) {
    report = await run(false);
    await claimRows(database.db, editor, report.held);
  }
  return { ...report, forReview: report.held.length };
}

/** Runs the operator's importer on a maker's file. Rows that are not the maker's go to review. */
export function importUpload(
  database: Database,
  editor: Editor,
  upload: z.output<typeof catalogueUpload>,
): Promise<UploadReport> {
  if (oneUploadAtATime.pendingCount >= MAX_WAITING_UPLOADS) {
    throw new HttpError(429, 'limit_reached', 'Other files are being read. Try again.', { retryAfter: 10 });
  }
  return oneUploadAtATime(async () => {
    const folder = await mkdtemp(join(tmpdir(), 'scanner-upload-'));
    try {
      const file = join(folder, 'upload');
      await writeFile(file, upload.file, 'base64');
      return await importFile(database, file, editor, upload.confirm);
    } finally {
      await rm(folder, { recursive: true });
    }
  });
}
