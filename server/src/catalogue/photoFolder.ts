import { readdir, readFile } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { eq } from 'drizzle-orm';

import type { Db } from '../database/database';
import { OperatorError } from '../operatorError';
import { PhotoProblem, preparePhoto, storePhoto } from '../products/photos';
import { products } from '../products/tables';
import { readBarcode } from './cleaning/barcodes';
import { type Problem, ProblemCounter } from './problemCounter';

export interface PhotoReport {
  stored: number;
  unchanged: number;
  skipped: Problem<string>[];
}

/** The folder's files in order, without those that the system keeps there. */
export async function listPhotos(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true }).catch((error: Error) => {
    throw new OperatorError(`Cannot read the photo folder: ${error.message}. Nothing was imported.`);
  });
  return entries
    .filter((entry) => !entry.isDirectory() && !/^(\.|thumbs\.db$|desktop\.ini$)/i.test(entry.name))
    .map((entry) => join(folder, entry.name))
    .sort();
}

async function importPhoto(db: Db, barcode: string, file: string): Promise<'stored' | 'unchanged'> {
  const [product] = await db
    .select({ photoDigest: products.photoDigest })
    .from(products)
    .where(eq(products.barcode, barcode));
  if (!product) throw new PhotoProblem('no product has this barcode');

  const picture = await readFile(file).catch((error: NodeJS.ErrnoException) => {
    throw new PhotoProblem(`the file cannot be read (${error.code})`);
  });
  const photo = await preparePhoto(picture);
  if (photo.digest === product.photoDigest) return 'unchanged';
  await storePhoto(db, barcode, photo, 'supplied');
  return 'stored';
}

/** Gives each file to the product whose barcode is its name. */
export async function importPhotos(db: Db, files: string[]): Promise<PhotoReport> {
  const counts = { stored: 0, unchanged: 0 };
  const skipped = new ProblemCounter<string>();
  const pictured = new Set<string>();

  for (const file of files) {
    const { name, base } = parse(file);
    const code = readBarcode(name);
    try {
      if ('fault' in code) throw new PhotoProblem('its name is not a barcode');
      if (pictured.has(code.barcode)) throw new PhotoProblem('another file has the same barcode');
      counts[await importPhoto(db, code.barcode, file)]++;
      pictured.add(code.barcode);
    } catch (error) {
      if (!(error instanceof PhotoProblem)) throw error;
      skipped.add(error.message, base);
    }
  }
  return { ...counts, skipped: skipped.problems };
}
