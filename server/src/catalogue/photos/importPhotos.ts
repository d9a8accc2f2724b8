import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { pMapIterable } from 'p-map';

import { type Db, rowsOf } from '../../database/database';
import type { FrontPhoto, Layer } from '../../products/facts';
import { encodePhoto, inspectPicture, PhotoProblem } from '../../products/photoEncoding';
import { photoOf, storePhoto } from '../../products/photos';
import { MEGABYTE } from '../files/fileTooLarge';
import { type Problem, ProblemCounter } from '../problemCounter';
import { chooseFront, findPhotos, type PhotoSource } from './folder';

const MAX_FILE_MEGABYTES = 50;

export interface PhotoReport {
  stored: number;
  unchanged: number;
  skipped: Problem<string>[];
}

export interface PhotoOptions {
  /** Files named by barcode are never credited to open data. */
  own?: boolean;
  onProgress?: (done: number) => void;
}

type Outcome = 'stored' | 'unchanged' | PhotoProblem;

interface Target {
  front: FrontPhoto | null;
  isOpenOnly: boolean;
  photoLayer: Layer | null;
  sourceDigest: string | null;
}

async function targetOf(db: Db, barcode: string): Promise<Target> {
  const [target] = await rowsOf<Target>(
    db,
    sql`select open_facts -> 'frontPhoto' as front, photo_layer as "photoLayer", source_digest as "sourceDigest",
        open_facts is not null and supplied_facts is null as "isOpenOnly"
      from products left join photos using (barcode) where barcode = ${barcode}`,
  );
  if (!target) throw new PhotoProblem('no product has this barcode');
  return target;
}

async function readPicture(file: string): Promise<Buffer> {
  try {
    if ((await stat(file)).size <= MAX_FILE_MEGABYTES * MEGABYTE) return await readFile(file);
  } catch (error) {
    throw new PhotoProblem(`the file cannot be read (${(error as NodeJS.ErrnoException).code})`);
  }
  throw new PhotoProblem(`the file is larger than ${MAX_FILE_MEGABYTES} MB`);
}

async function importPhoto(
  db: Db,
  folder: string,
  source: PhotoSource,
  { own }: PhotoOptions,
): Promise<Outcome> {
  const { barcode, path, files } = source;
  if (!barcode) throw new PhotoProblem('its name is not a barcode');
  const target = await targetOf(db, barcode);
  const front = files ? chooseFront(files, target.front) : { file: '', angle: 0 };
  if (!front) throw new PhotoProblem("none of its files is the front photo that the product's record names");

  const picture = await readPicture(join(folder, path, front.file));
  const layer = files || (target.isOpenOnly && !own) ? 'open' : 'supplied';
  const sourceDigest = createHash('sha256').update(picture).update(`${front.angle}`).digest('base64url');
  if (sourceDigest === target.sourceDigest && layer === target.photoLayer) return 'unchanged';
  await inspectPicture(picture);
  const photo = photoOf(await encodePhoto(picture, front.angle));
  if (await storePhoto(db, barcode, { ...photo, sourceDigest }, layer)) return 'stored';
  throw new PhotoProblem("the product keeps its maker's photo");
}

/** Each photo is saved on its own, and one that is stored already is not decoded, so a second run resumes. */
export async function importPhotos(db: Db, folder: string, options: PhotoOptions = {}): Promise<PhotoReport> {
  const counts = { stored: 0, unchanged: 0 };
  const skipped = new ProblemCounter<string>();
  const isPictured = new Map<string | undefined, Promise<boolean>>();

  async function attempt(source: PhotoSource, earlier?: Promise<boolean>): Promise<Outcome> {
    if (await earlier) return new PhotoProblem('another file has the same barcode');
    return importPhoto(db, folder, source, options).catch((error: unknown) => {
      if (error instanceof PhotoProblem) return error;
      throw error;
    });
  }

  // Files of one barcode take turns, so that the first usable one wins on every run.
  async function inTurn(source: PhotoSource): Promise<[Outcome, string]> {
    const earlier = isPictured.get(source.barcode);
    const outcome = attempt(source, earlier);
    isPictured.set(
      source.barcode,
      outcome.then(
        (result) => typeof result === 'string' || (earlier ?? false),
        () => false,
      ),
    );
    return [await outcome, source.path];
  }

  let done = 0;
  // Twice the cores, since each photo also waits for the disk and the database.
  const concurrency = 2 * availableParallelism();
  for await (const [outcome, path] of pMapIterable(findPhotos(folder), inTurn, { concurrency })) {
    if (outcome instanceof PhotoProblem) skipped.add(outcome.message, path);
    else counts[outcome]++;
    options.onProgress?.(++done);
  }
  return { ...counts, skipped: skipped.problems };
}
