import { createHash } from 'node:crypto';

import { eq } from 'drizzle-orm';
import sharp from 'sharp';

import type { Db } from '../database/database';
import { photos, products } from './tables';

export const MAX_PHOTO_PIXELS = 50_000_000;
const LONG_SIDE = 900;

export interface Photo {
  jpeg: Buffer;
  digest: string;
}

/** Upright, small and without metadata. Rejects what is no picture, or too large a one. */
export async function preparePhoto(picture: Buffer): Promise<Photo> {
  const jpeg = await sharp(picture, { limitInputPixels: MAX_PHOTO_PIXELS })
    .rotate()
    .resize(LONG_SIDE, LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 82 })
    .toBuffer();
  return { jpeg, digest: createHash('sha256').update(jpeg).digest('hex').slice(0, 32) };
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
