import {
  closestFirst,
  findLine,
  fromOfflineLine,
  partOf,
  type Product,
  SEARCH_LIMITS,
  searchDistance,
  toBarcodeKey,
} from '@scanner/domain';

import type { OfflineCopy } from '../../types/offline';
import { onceUntilSuccess } from '../../utils/tasks';
import { fileStore } from '../files/fileStore';
import { productsPath } from './files';
import { buildIndex, readIndex } from './indexFile';
import { createWordIndex, type WordIndex } from './wordIndex';

export interface OfflineReader {
  copy: OfflineCopy;
  read: (barcode: string) => Promise<Product | null>;
  search: (query: string) => Promise<Product[]>;
}

/** `onMissingFile` is told when a file of the copy is gone or was damaged. Its products are then not found. */
export function createReader(copy: OfflineCopy, onMissingFile: () => void): OfflineReader {
  const parts = new Map(copy.parts.map((one) => [one.part, one]));

  async function readFile(path: string): Promise<string> {
    const text = await fileStore.readText(path);
    if (text === undefined) onMissingFile();
    return text ?? '';
  }

  async function read(barcode: string): Promise<Product | null> {
    const part = parts.get(partOf(barcode));
    const line = part && findLine(await readFile(productsPath(part)), barcode);
    if (!line) return null;
    try {
      return fromOfflineLine(line);
    } catch {
      await fileStore.remove(productsPath(part));
      onMissingFile();
      return null;
    }
  }

  const rebuildIndex = async (): Promise<WordIndex> =>
    createWordIndex(await buildIndex(copy.parts, onMissingFile));
  let loadIndex = onceUntilSuccess(async () => {
    const saved = await readIndex(copy.parts);
    return saved ? createWordIndex(saved) : rebuildIndex();
  });

  async function find(query: string): Promise<string[]> {
    const index = await loadIndex();
    try {
      return index.find(query, SEARCH_LIMITS.pageSize);
    } catch {
      // A line of the saved index is damaged.
      loadIndex = onceUntilSuccess(rebuildIndex);
      return (await loadIndex()).find(query, SEARCH_LIMITS.pageSize);
    }
  }

  return {
    copy,
    read,
    async search(query) {
      const barcode = toBarcodeKey(query);
      const found = barcode ? [barcode] : await find(query);
      const products = (await Promise.all(found.map(read))).filter((product) => product !== null);
      return closestFirst(products, searchDistance(query));
    },
  };
}
