import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import pLimit from 'p-limit';
import type { Metadata } from 'sharp';

import { PHOTO_CHILD } from '../paths';
import { encodePhoto, inspectPicture, PhotoProblem, refuseAsDamaged } from './photoEncoding';

const MAX_DECODED_MEGABYTES = 100;
/** The app's own uploads are smaller. */
const LARGE_PHOTO_PIXELS = 2_000_000;

const oneAtATime = pLimit(1);

/** What the decoder holds of a picture that it cannot read a few lines at a time. */
function decodedBytes({ width, height, channels, depth, format, isProgressive }: Metadata): number {
  if (format === 'webp') return width * height * 4;
  const bytesPerSample = format === 'png' && depth === 'uchar' ? 1 : 2;
  return isProgressive ? width * height * channels * bytesPerSample : 0;
}

/** A process gives all of its memory back when it ends. The server's own threads would each keep some. */
async function encodeInChild(picture: Buffer): Promise<Buffer> {
  const running = promisify(execFile)(process.execPath, [PHOTO_CHILD], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  // A child that dies early also fails `running`, which is where that is handled.
  running.child.stdin?.on('error', () => undefined).end(picture);
  const { stdout } = await running;
  return stdout.length > 0 ? stdout : refuseAsDamaged();
}

/** As `encodePhoto`, for a stranger's picture: in bounded memory, however many are waiting. */
export async function encodeUpload(picture: Buffer): Promise<Buffer> {
  const metadata = await inspectPicture(picture);
  if (decodedBytes(metadata) > MAX_DECODED_MEGABYTES * 1e6) {
    throw new PhotoProblem(`it unpacks to more than ${MAX_DECODED_MEGABYTES} MB`);
  }
  const isLarge = metadata.width * metadata.height > LARGE_PHOTO_PIXELS;
  return isLarge ? oneAtATime(encodeInChild, picture) : encodePhoto(picture);
}
