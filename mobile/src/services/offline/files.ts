import { type OfflinePart } from '@scanner/domain';
import { z } from 'zod';

import { type OfflineCopy, offlineCopy, type OfflineStatus } from '../../types/offline';
import { fileStore } from '../files/fileStore';

const FOLDER = 'catalogue';
const PARTS = `${FOLDER}/parts`;
const STATE = `${FOLDER}/state.json`;
export const INDEX_PATH = `${FOLDER}/words.index`;

const savedState = z.object({ v: z.literal(1), copy: offlineCopy.nullable() });

type Named = Pick<OfflinePart, 'digest'>;

/** Files are named by their content, so a new version never overwrites one that is in use. */
export const productsPath = ({ digest }: Named): string => `${PARTS}/${digest}.products`;
export const wordsPath = ({ digest }: Named): string => `${PARTS}/${digest}.words`;

/** The file exists from the moment that the shopper asks for the catalogue. */
export async function readState(): Promise<Pick<OfflineStatus, 'isWanted' | 'copy'>> {
  const text = await fileStore.readText(STATE);
  if (text === undefined) return { isWanted: false, copy: null };
  try {
    return { isWanted: true, copy: savedState.parse(JSON.parse(text)).copy };
  } catch {
    // The next download finds the parts, and writes this again.
    return { isWanted: true, copy: null };
  }
}

/** One atomic write puts a whole copy in the place of the last. */
export const writeState = (copy: OfflineCopy | null): Promise<void> =>
  fileStore.write(STATE, JSON.stringify({ v: 1, copy }));

export async function listPartFiles(): Promise<Set<string>> {
  return new Set((await fileStore.list(PARTS)).map((name) => `${PARTS}/${name}`));
}

export async function removePartsExcept(kept: Named[]): Promise<void> {
  const paths = new Set(kept.flatMap((part) => [productsPath(part), wordsPath(part)]));
  for (const path of await listPartFiles()) if (!paths.has(path)) await fileStore.remove(path);
}

export const removeAllFiles = (): Promise<void> => fileStore.removeFolder(FOLDER);
