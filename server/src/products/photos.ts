import { createHash } from 'node:crypto';

import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';

import type { Db } from '../database/database';
import { photos, products } from './tables';

const MAX_PHOTO_PIXELS = 50_000_000;
const LONG_SIDE = 900;
const ACCEPTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

export interface Photo {
  jpeg: Buffer;
  digest: string;
}

/** Why a picture cannot be used, as the end of a sentence. */
export class PhotoProblem extends Error {}

/** Upright, small and without metadata. Rejects what is no picture, or too large a one. */
export async function preparePhoto(picture: Buffer): Promise<Photo> {
  // Checked first, so that no other decoder ever sees a stranger's bytes.
  if (!ACCEPTED_SIGNATURE.test(picture.toString('latin1', 0, 12))) {
    throw new PhotoProblem('it is not a JPEG, PNG or WebP picture');
  }
  const jpeg = await sharp(picture, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error' })
    .rotate()
    .resize(LONG_SIDE, LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch((error: Error) => {
      throw new PhotoProblem(
        error.message.includes('pixel limit')
          ? `it has more than ${MAX_PHOTO_PIXELS / 1e6} million pixels`
          : 'it is damaged or cut short',
      );
    });
  return { jpeg, digest: createHash('sha256').update(jpeg).digest('hex').slice(0, 32) };
}

export async function readPhoto(db: Db, barcode: string, digest: string): Promise<Buffer | undefined> {
  const [photo] = await db
    .select({ jpeg: photos.jpeg })
    .from(photos)
    .innerJoin(products, eq(products.barcode, photos.barcode))
    .where(and(eq(photos.barcode, barcode), eq(products.photoDigest, digest)));
  return photo?.jpeg;
}

export async function storePhoto(db: Db, barcode: string, { jpeg, digest }: Photo): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.update(products).set({ photoDigest: digest }).where(eq(products.barcode, barcode));
    await tx
      .insert(photos)
      .values({ barcode, jpeg })
      .onConflictDoUpdate({ target: photos.barcode, set: { jpeg } });
  });
}
