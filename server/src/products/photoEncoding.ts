import sharp, { type Metadata, type Sharp } from 'sharp';

const MAX_PHOTO_PIXELS = 50_000_000;
const MAX_PHOTO_SIDE = 10_000;
const LONG_SIDE = 900;
const THUMBNAIL_SIDE = 200;
const ACCEPTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// No picture is read twice, and each of libvips' own threads keeps the memory that it once needed.
sharp.cache(false);
sharp.concurrency(1);

/** Why a picture cannot be used, as the end of a sentence. */
export class PhotoProblem extends Error {}

export function refuseAsDamaged(): never {
  throw new PhotoProblem('it is damaged or cut short');
}

/** Reads the header alone. Rejects what is no picture, or too large a one. */
export async function inspectPicture(picture: Buffer): Promise<Metadata> {
  // Checked first, so that no other decoder ever sees a stranger's bytes.
  if (!ACCEPTED_SIGNATURE.test(picture.toString('latin1', 0, 12))) {
    throw new PhotoProblem('it is not a JPEG, PNG or WebP picture');
  }
  const metadata = await sharp(picture, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(refuseAsDamaged);
  const { width, height } = metadata;
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new PhotoProblem(`it has more than ${MAX_PHOTO_PIXELS / 1e6} million pixels`);
  }
  if (Math.max(width, height) > MAX_PHOTO_SIDE) {
    throw new PhotoProblem(`it has a side of more than ${MAX_PHOTO_SIDE} pixels`);
  }
  return metadata;
}

const within = (side: number, picture: Buffer): Sharp =>
  sharp(picture, { failOn: 'error', autoOrient: true }).resize(side, side, {
    fit: 'inside',
    withoutEnlargement: true,
  });

/** An inspected picture as a JPEG that is upright, small and without metadata. */
export function encodePhoto(picture: Buffer, degreesClockwise = 0): Promise<Buffer> {
  return within(LONG_SIDE, picture)
    .rotate(degreesClockwise)
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseAsDamaged);
}

export function thumbnailOf(jpeg: Buffer): Promise<Buffer> {
  return within(THUMBNAIL_SIDE, jpeg).jpeg({ quality: 75 }).toBuffer();
}
