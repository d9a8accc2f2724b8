import { indexedWords, linesByBarcode, namesInOfflineLine, type OfflinePart } from '@scanner/domain';

import { inBatches } from '../../utils/tasks';
import { fileStore } from '../files/fileStore';
import { INDEX_PATH, wordsPath } from './files';

/** Few enough for a touch to get through between two batches. */
const WORD_FILES_AT_ONCE = 8;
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

/** For each product of a part: its barcode, its tier and its words. Kept, so that an update folds only its own names. */
export function wordsFileOf(text: string): string {
  const products = [...linesByBarcode(text).values()].map(namesInOfflineLine);
  return products
    .map((product) => [product.barcode, product.tier, ...indexedWords(product)].join(' '))
    .join('\n');
}

/** Takes seconds at the full size, which is why a download saves the result. */
export async function buildIndex(parts: OfflinePart[]): Promise<IndexContents> {
  const barcodes: string[] = [];
  const tiers: number[] = [];
  const productsByWord = new Map<string, number[]>();
  for (const paths of inBatches(parts.map(wordsPath), WORD_FILES_AT_ONCE)) {
    const files = await Promise.all(paths.map(fileStore.readText));
    for (const line of files.flatMap((file) => file?.split('\n') ?? [])) {
      const [barcode = '', tier, ...words] = line.split(' ');
      const product = barcodes.push(barcode) - 1;
      tiers.push(Number(tier));
      for (const word of words)
        if (!productsByWord.get(word)?.push(product)) productsByWord.set(word, [product]);
    }
  }
  const wordLines = [...productsByWord].map(([word, products]) => `${word} [${products.join()}]`);
  return { barcodes, tiers, wordLines: wordLines.sort() };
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

export async function updateIndexFile(parts: OfflinePart[]): Promise<void> {
  if (await readIndex(parts)) return;
  const { barcodes, tiers, wordLines } = await buildIndex(parts);
  await fileStore.write(
    INDEX_PATH,
    [barcodes.join(), tiers.join(), ...wordLines, digestsOf(parts)].join('\n'),
  );
}
