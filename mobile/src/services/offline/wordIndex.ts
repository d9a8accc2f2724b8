import {
  asFirstWord,
  asMistyped,
  asTyped,
  FEW_MATCHES,
  isStopWord,
  searchTerms,
  type Spellings,
} from '@scanner/domain';

import type { IndexContents } from './indexFile';

export interface WordIndex {
  /** Barcodes: first words, then whole words, a completed last word, and typos; each kind by tier. */
  find: (query: string, limit: number) => string[];
}

/** The position of the first of the sorted `lines` that is not before `text`. */
function lowerBound(lines: string[], text: string): number {
  let [low, high] = [0, lines.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((lines[middle] ?? '') < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function createWordIndex({ barcodes, tiers, wordLines }: IndexContents): WordIndex {
  const linesStartingWith = (start: string): string[] =>
    wordLines.slice(lowerBound(wordLines, start), lowerBound(wordLines, `${start}\u{ffff}`));

  function productsWith(terms: Spellings[], limit: number): number[] {
    const termsMet = new Uint8Array(barcodes.length);
    const byTier: number[][] = [];
    for (const [index, { words, prefixes }] of terms.entries()) {
      const lines = [...words.map((word) => `${word} `), ...prefixes].flatMap(linesStartingWith);
      for (const line of new Set(lines)) {
        for (const product of JSON.parse(line.slice(line.indexOf(' '))) as number[]) {
          if (termsMet[product] !== index) continue;
          termsMet[product] = index + 1;
          if (index === terms.length - 1) (byTier[tiers[product] ?? 0] ??= []).push(product);
        }
      }
    }
    return byTier.flatMap((products) => products.slice(0, limit)).slice(0, limit);
  }

  return {
    find(query, limit) {
      const terms = searchTerms(query);
      const matches = productsWith(terms.map(asTyped), limit);
      const whole = terms.map(({ stem, typed }) => ({
        words: isStopWord(typed) ? [] : [stem],
        prefixes: [],
      }));
      const mistyped = matches.length < FEW_MATCHES ? productsWith(terms.map(asMistyped), limit) : [];
      const first = { words: terms.map(({ stem }) => asFirstWord(stem)), prefixes: [] };
      const found = new Set([
        ...productsWith([first, ...whole], limit),
        ...productsWith(whole, limit),
        ...matches,
        ...mistyped,
      ]);
      return [...found].slice(0, limit).flatMap((product) => barcodes[product] ?? []);
    },
  };
}
