import {
  asFirstWord,
  asMistyped,
  asTyped,
  FEW_MATCHES,
  indexedWords,
  isStopWord,
  linesByBarcode,
  namesInOfflineLine,
  searchTerms,
  type Spellings,
} from '@scanner/domain';

/** For each product of a part: its barcode, its tier and its words. Made once, so that no search folds 100,000 names. */
export function wordsFileOf(text: string): string {
  const products = [...linesByBarcode(text).values()].map(namesInOfflineLine);
  return products
    .map((product) => [product.barcode, product.tier, ...indexedWords(product)].join(' '))
    .join('\n');
}

export interface WordIndex {
  add: (wordsFile: string) => void;
  /** Barcodes: first words, then whole words, a completed last word, and typos; each kind by tier. */
  find: (query: string, limit: number) => string[];
}

/** An inverted index in memory. A product is its position in `barcodes`. */
export function createWordIndex(): WordIndex {
  const barcodes: string[] = [];
  const tiers: number[] = [];
  const productsByWord = new Map<string, number[]>();

  function wordsSpelled({ words, prefixes }: Spellings): string[] {
    if (prefixes.length === 0) return words;
    const starts = new Set(prefixes);
    const lengths = [...new Set(prefixes.map(({ length }) => length))];
    const isCompletion = (word: string): boolean =>
      lengths.some((length) => starts.has(word.slice(0, length)));
    return [...words, ...[...productsByWord.keys()].filter(isCompletion)];
  }

  function productsWith(terms: Spellings[], limit: number): number[] {
    const termsMet = new Uint8Array(barcodes.length);
    const byTier: number[][] = [];
    for (const [index, term] of terms.entries()) {
      for (const product of wordsSpelled(term).flatMap((word) => productsByWord.get(word) ?? [])) {
        if (termsMet[product] !== index) continue;
        termsMet[product] = index + 1;
        if (index === terms.length - 1) (byTier[tiers[product] ?? 0] ??= []).push(product);
      }
    }
    return byTier.flat().slice(0, limit);
  }

  return {
    add(wordsFile) {
      for (const line of wordsFile.split('\n')) {
        const [barcode = '', tier, ...words] = line.split(' ');
        const product = barcodes.push(barcode) - 1;
        tiers.push(Number(tier));
        for (const word of words) {
          const products = productsByWord.get(word);
          if (products) products.push(product);
          else productsByWord.set(word, [product]);
        }
      }
    },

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
