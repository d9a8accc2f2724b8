import type { Dirent } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join, parse, posix } from 'node:path';

import { OperatorError } from '../../operatorError';
import type { FrontPhoto } from '../../products/facts';
import { readBarcode } from '../cleaning/barcodes';

const SYSTEM_FILE = /^(\.|thumbs\.db$|desktop\.ini$)/i;
/** Older downloads leave a code of 8 digits whole, and do not pad one of 12. */
const PRODUCT_FOLDER = /(?<=^|\/)(\d{3}\/\d{3}\/\d{3}\/\d{3,5}|\d{8})$/;

/** The files that may be one product's photo. Paths start from the folder that the operator gave. */
export interface PhotoSource {
  /** Undefined when the name is no barcode. */
  barcode: string | undefined;
  /** A file named by barcode, or a product's folder in Open Food Facts' layout. */
  path: string;
  /** What such a folder holds. */
  files?: string[];
}

/** Open Food Facts pads a code to 13 digits, and splits it 3/3/3/rest. */
export function downloadPath(barcode: string, { name }: FrontPhoto): string {
  return `${barcode.replace(/^0?(\d{3})(\d{3})(\d{3})/, '$1/$2/$3/')}/${name}.400.jpg`;
}

/** The largest copy of the front photo among a product folder's files, with the turn that it needs. */
export function chooseFront(
  files: string[],
  front: FrontPhoto | null,
): { file: string; angle?: number } | undefined {
  const file =
    front &&
    ['jpg', 'full.jpg', '400.jpg'].map((end) => `${front.name}.${end}`).find((name) => files.includes(name));
  if (file) return { file, angle: front.angle };
  // Their site has already turned the copies that it names so.
  const edited = files.filter((name) => /^front.*\.(400|full)\.jpg$/.test(name));
  const best = edited.findLast((name) => name.startsWith('front_fr')) ?? edited.at(-1);
  return best === undefined ? undefined : { file: best };
}

async function entriesOf(folder: string): Promise<Dirent[]> {
  const entries = await readdir(folder, { withFileTypes: true }).catch((error: Error) => {
    throw new OperatorError(`Cannot read the photo folder: ${error.message}.`);
  });
  return entries
    .filter(({ name }) => !SYSTEM_FILE.test(name))
    .sort((one, other) => (one.name < other.name ? -1 : 1));
}

export async function checkPhotoFolder(folder: string): Promise<void> {
  await entriesOf(folder);
}

function barcodeIn(digits: string): string | undefined {
  const code = readBarcode(digits);
  return 'barcode' in code ? code.barcode : undefined;
}

/** Files named by barcode count only in the folder itself: a subfolder may hold old or rejected pictures. */
export async function* findPhotos(root: string, path = ''): AsyncGenerator<PhotoSource> {
  const entries = await entriesOf(join(root, path));
  const files = entries.filter((entry) => !entry.isDirectory()).map(({ name }) => name);
  const digits = PRODUCT_FOLDER.exec(path)?.[0].replaceAll('/', '');
  if (path === '') yield* files.map((file) => ({ barcode: barcodeIn(parse(file).name), path: file }));
  else if (files.length > 0) yield { barcode: digits && barcodeIn(digits), path, files };
  for (const entry of entries) if (entry.isDirectory()) yield* findPhotos(root, posix.join(path, entry.name));
}
