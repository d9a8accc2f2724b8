import { createHash } from 'node:crypto';

import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import type { Db } from '../database/database';
import { type Layer, LAYERS } from './facts';
import { photos, products } from './tables';

const MAX_PHOTO_PIXELS = 50_000_000;
/** An interlaced or progressive picture is decoded whole. Others pass through a few lines at a time. */
const MAX_DECODED_MEGABYTES = 150;
const LARGE_PHOTO_PIXELS = 2_000_000;
const LONG_SIDE = 900;
const THUMBNAIL_SIDE = 200;
const ACCEPTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// No picture is read twice, and each of libvips' own threads keeps the memory that it once needed.
sharp.cache(false);
sharp.concurrency(1);
const oneLargePhotoAtATime = pLimit(1);

export interface Photo {
  jpeg: Buffer;
  digest: string;
  sourceDigest?: string | null;
}

/** Why a picture cannot be used, as the end of a sentence. */
export class PhotoProblem extends Error {}

function refuseAsDamaged(): never {
  throw new PhotoProblem('it is damaged or cut short');
}

const within = (side: number, picture: Sharp): Sharp =>
  picture.resize(side, side, { fit: 'inside', withoutEnlargement: true });

/** Upright, small and without metadata. Rejects what is no picture, or too large a one. */
export async function preparePhoto(picture: Buffer, degreesClockwise = 0): Promise<Photo> {
  // Checked first, so that no other decoder ever sees a stranger's bytes.
  if (!ACCEPTED_SIGNATURE.test(picture.toString('latin1', 0, 12))) {
    throw new PhotoProblem('it is not a JPEG, PNG or WebP picture');
  }
  const source = sharp(picture, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const { width, height, channels, depth, format, isProgressive } = await source
    .metadata()
    .catch(refuseAsDamaged);
  const pixels = width * height;
  if (pixels > MAX_PHOTO_PIXELS) {
    throw new PhotoProblem(`it has more than ${MAX_PHOTO_PIXELS / 1e6} million pixels`);
  }
  if (isProgressive && pixels * channels * (depth === 'uchar' ? 1 : 2) > MAX_DECODED_MEGABYTES * 1e6) {
    throw new PhotoProblem(`it unpacks to more than ${MAX_DECODED_MEGABYTES} MB: make it smaller`);
  }

  const encode = (): Promise<Buffer> =>
    within(LONG_SIDE, source)
      .rotate(degreesClockwise)
      .flatten({ background: '#ffffff' })
      .jpeg({ quality: 82 })
      .toBuffer()
      .catch(refuseAsDamaged);
  // A plain JPEG is shrunk as it is decoded, in little memory whatever its size.
  const isLarge = pixels > LARGE_PHOTO_PIXELS && (format !== 'jpeg' || isProgressive);
  const jpeg = await (isLarge ? oneLargePhotoAtATime(encode) : encode());
  return { jpeg, digest: createHash('sha256').update(jpeg).digest('hex').slice(0, 32) };
}

const thumbnailOf = (jpeg: Buffer): Promise<Buffer> =>
  within(THUMBNAIL_SIDE, sharp(jpeg)).jpeg({ quality: 75 }).toBuffer();

async function readStored(
  db: Db,
  column: 'jpeg' | 'thumbnail',
  barcode: string,
  digest: string,
): Promise<Buffer | undefined> {
  const [photo] = await db
    .select({ bytes: photos[column] })
    .from(photos)
    .innerJoin(products, eq(products.barcode, photos.barcode))
    .where(and(eq(photos.barcode, barcode), eq(products.photoDigest, digest)));
  return photo?.bytes ?? undefined;
}

export function readPhoto(db: Db, barcode: string, digest: string): Promise<Buffer | undefined> {
  return readStored(db, 'jpeg', barcode, digest);
}

export async function readThumbnail(db: Db, barcode: string, digest: string): Promise<Buffer | undefined> {
  const stored = await readStored(db, 'thumbnail', barcode, digest);
  const jpeg = stored ? undefined : await readPhoto(db, barcode, digest);
  if (!jpeg) return stored;
  const thumbnail = await thumbnailOf(jpeg);
  await db
    .update(photos)
    .set({ thumbnail })
    .where(and(eq(photos.barcode, barcode), eq(photos.jpeg, jpeg)));
  return thumbnail;
}

/** False when the product is unknown, or keeps a photo from a higher layer. */
export async function storePhoto(
  db: Db,
  barcode: string,
  { jpeg, digest, sourceDigest = null }: Photo,
  layer: Layer = 'shopper',
): Promise<boolean> {
  const thumbnail = await thumbnailOf(jpeg);
  const mayReplace = or(
    isNull(products.photoLayer),
    inArray(products.photoLayer, LAYERS.slice(LAYERS.indexOf(layer))),
  );
  return db.transaction(async (tx) => {
    const [product] = await tx
      .update(products)
      .set({ photoDigest: digest, photoLayer: layer })
      .where(and(eq(products.barcode, barcode), mayReplace))
      .returning({ barcode: products.barcode });
    if (!product) return false;
    await tx
      .insert(photos)
      .values({ barcode, jpeg, thumbnail, sourceDigest })
      .onConflictDoUpdate({ target: photos.barcode, set: { jpeg, thumbnail, sourceDigest } });
    return true;
  });
}
