import { and, eq } from 'drizzle-orm';

import type { Db } from '../database/database';
import { HttpError } from '../http/httpError';
import { PhotoProblem } from '../products/photoEncoding';
import { type Photo, preparePhoto } from '../products/photos';
import { submissions } from './tables';

/** A file of this size in base64, and room for the text beside it. */
export const bodyLimitFor = (fileBytes: number): number => Math.ceil((fileBytes * 4) / 3) + 64 * 1024;

export function readUploadedPhoto(base64: string): Promise<Photo> {
  return preparePhoto(Buffer.from(base64, 'base64')).catch((error: unknown) => {
    if (!(error instanceof PhotoProblem)) throw error;
    throw new HttpError(400, 'photo_invalid', `The photo cannot be used: ${error.message}.`);
  });
}

/** An image tag sends no token, so the path is the secret: only the sender and the operator are told it. */
export function submittedPhotoPath({
  id,
  photoDigest,
}: {
  id: string;
  photoDigest: string | null;
}): string | null {
  return photoDigest && `/submissions/${id}/${photoDigest}.jpg`;
}

export async function readSubmittedPhoto(db: Db, id: string, digest: string): Promise<Buffer | null> {
  const [row] = await db
    .select({ jpeg: submissions.jpeg })
    .from(submissions)
    .where(and(eq(submissions.id, id), eq(submissions.photoDigest, digest)));
  return row?.jpeg ?? null;
}
