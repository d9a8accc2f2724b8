import { isUtf8 } from 'node:buffer';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { OperatorError } from '../../operatorError';
import { MEGABYTE, tooManyBytes } from './fileTooLarge';

export const MAX_LINE_MEGABYTES = 4;
const MAX_LINE_BYTES = MAX_LINE_MEGABYTES * MEGABYTE;
const CHUNK_BYTES = 256 * 1024;
const GZIP_MAGIC = 0x1f8b;
const ZIP_MAGIC = 'PK\x03\x04';
const NEWLINE = 10;

export const TOO_LONG = `line longer than ${MAX_LINE_MEGABYTES} MB`;
export const NOT_UTF8 = 'text that is not UTF-8';

/** A line that cannot be read has a `fault` and no text. */
export interface Line {
  number: number;
  text: string;
  fault?: typeof TOO_LONG | typeof NOT_UTF8;
  /** The file ends here, with no line break. */
  isUnended?: boolean;
}

/** Told the share of the file that has been read, from 0 to 1. */
export type OnProgress = (share: number) => void;

export interface ReadOptions {
  onProgress?: OnProgress;
  /** Counted once unpacked. */
  maxBytes?: number;
}

async function* readChunks(file: string, onProgress?: OnProgress): AsyncGenerator<Buffer> {
  try {
    const handle = await open(file);
    try {
      const { size } = await handle.stat();
      const { buffer } = await handle.read(Buffer.alloc(2), 0, 2, 0);
      const stored = handle.createReadStream({ highWaterMark: CHUNK_BYTES, autoClose: false });
      const chunks: AsyncIterable<Buffer> =
        buffer.readUInt16BE() === GZIP_MAGIC
          ? pipeline(stored, createGunzip({ chunkSize: CHUNK_BYTES }), () => undefined)
          : stored;
      for await (const chunk of chunks) {
        onProgress?.(stored.bytesRead / size);
        yield chunk;
      }
    } finally {
      await handle.close();
    }
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    const cause = code.startsWith('Z_')
      ? `The gzip file is damaged or cut short (${message})`
      : `Cannot read ${file}: ${message}`;
    throw new OperatorError(`${cause}. Nothing was imported.`);
  }
}

export async function isZipFile(file: string): Promise<boolean> {
  for await (const chunk of readChunks(file))
    return chunk.toString('latin1', 0, ZIP_MAGIC.length) === ZIP_MAGIC;
  return false;
}

function decodeLine(number: number, pieces: Buffer[], length: number): Line {
  if (length > MAX_LINE_BYTES) return { number, text: '', fault: TOO_LONG };
  const bytes = pieces.length === 1 ? (pieces[0] as Buffer) : Buffer.concat(pieces);
  if (!isUtf8(bytes)) return { number, text: '', fault: NOT_UTF8 };
  const text = bytes.toString();
  return {
    number,
    text: text.slice(text.startsWith('\ufeff') ? 1 : 0, text.endsWith('\r') ? -1 : undefined),
  };
}

/** The lines of a file, gzipped or not. Unlike `readline`, it never holds more than the limit in memory. */
export async function* readLines(
  file: string,
  { onProgress, maxBytes = Infinity }: ReadOptions = {},
): AsyncGenerator<Line, void> {
  let bytesRead = 0;
  let number = 0;
  let pieces: Buffer[] = [];
  let length = 0;

  for await (const chunk of readChunks(file, onProgress)) {
    if ((bytesRead += chunk.length) > maxBytes) throw tooManyBytes(maxBytes);
    for (let start = 0; start < chunk.length;) {
      const end = chunk.indexOf(NEWLINE, start);
      const piece = chunk.subarray(start, end === -1 ? undefined : end);
      length += piece.length;
      if (length <= MAX_LINE_BYTES) pieces.push(piece);
      if (end === -1) break;
      yield decodeLine(++number, pieces, length);
      [pieces, length, start] = [[], 0, end + 1];
    }
  }
  if (length > 0) yield { ...decodeLine(number + 1, pieces, length), isUnended: true };
}
