import { indexedWords, linesByBarcode, namesInOfflineLine, type OfflinePart } from '@scanner/domain';

import { reportIfUnexpected } from '../../utils/errors';
import { inBatches, sleep } from '../../utils/tasks';
import { fileStore } from '../files/fileStore';
import { INDEX_PATH, wordsPath } from './files';

/** Few enough for a touch to get through between two batches. */
const WORD_FILES_AT_ONCE = 8;
const WORDS_AT_ONCE = 5000;

/** The file's last line. A file that was cut short lacks it. */
const digestsOf = (parts: OfflinePart[]): string =>
  parts
    .map(({ digest }) => digest)
    .sort()
    .join();

/** An inverted index. A product is its position in `barcodes`. */
export interface IndexContents {
  barcodes: string[];
  tiers: number[];
  /** Sorted. Each is a word, a space, and a JSON array of its products, which is parsed only when searched. */
  wordLines: string[];
}

/** For each product of a part: its barcode, its tier and its words. Saved, so that only changed parts are read again. */
export function wordsFileOf(text: string): string {
  const products = [...linesByBarcode(text).values()].map(namesInOfflineLine);
  return products
    .map((product) => [product.barcode, product.tier, ...indexedWords(product)].join(' '))
    .join('\n');
}

async function collectWords(parts: OfflinePart[]): Promise<{ contents: IndexContents; isWhole: boolean }> {
  const contents: IndexContents = { barcodes: [], tiers: [], wordLines: [] };
  const productsByWord = new Map<string, number[]>();
  let isWhole = true;
  for (const paths of inBatches(parts.map(wordsPath), WORD_FILES_AT_ONCE)) {
    const files = await Promise.all(paths.map((path) => fileStore.readText(path)));
    isWhole &&= !files.includes(undefined);
    for (const line of files.flatMap((file) => file?.split('\n') ?? [])) {
      const [barcode = '', tier, ...words] = line.split(' ');
      const product = contents.barcodes.push(barcode) - 1;
      contents.tiers.push(Number(tier));
      for (const word of words)
        if (!productsByWord.get(word)?.push(product)) productsByWord.set(word, [product]);
    }
  }
  for (const [at, words] of inBatches([...productsByWord.keys()].sort(), WORDS_AT_ONCE).entries()) {
    if (at > 0) await sleep(0);
    for (const word of words) contents.wordLines.push(`${word} ${JSON.stringify(productsByWord.get(word))}`);
  }
  return { contents, isWhole };
}

/** Takes seconds at the full size, so the result is saved. On a full phone it is not, and search still works. */
export async function buildIndex(parts: OfflinePart[], onMissingFile?: () => void): Promise<IndexContents> {
  const { contents, isWhole } = await collectWords(parts);
  const { barcodes, tiers, wordLines } = contents;
  const text = [barcodes.join(), tiers.join(), ...wordLines, digestsOf(parts)].join('\n');
  if (isWhole) await fileStore.write(INDEX_PATH, text).catch(reportIfUnexpected);
  else onMissingFile?.();
  return contents;
}

/** Null when the file is missing, cut short, or made from other parts. */
export async function readIndex(parts: OfflinePart[]): Promise<IndexContents | null> {
  const lines = (await fileStore.readText(INDEX_PATH))?.split('\n') ?? [];
  if (lines.at(-1) !== digestsOf(parts)) return null;
  const [barcodes = '', tiers = ''] = lines;
  return {
    barcodes: barcodes.split(','),
    tiers: tiers.split(',').map(Number),
    wordLines: lines.slice(2, -1),
  };
}
