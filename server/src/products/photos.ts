import { createHash } from 'node:crypto';

import { and, eq, inArray, isNull, or } from 'drizzle-orm';

import type { Db } from '../database/database';
import { type Layer, LAYERS } from './facts';
import { thumbnailOf } from './photoEncoding';
import { photos, products } from './tables';
import { encodeUpload } from './uploadEncoding';

export interface Photo {
  jpeg: Buffer;
  digest: string;
  sourceDigest?: string | null;
}

export function photoOf(jpeg: Buffer): Photo {
  return { jpeg, digest: createHash('sha256').update(jpeg).digest('hex').slice(0, 32) };
}

/** An upload, ready to store. Rejects with a `PhotoProblem` what is no picture, or too large a one. */
export async function preparePhoto(picture: Buffer): Promise<Photo> {
  return photoOf(await encodeUpload(picture));
}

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
