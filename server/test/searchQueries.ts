/** Queries as shoppers type them, for the tests and the benchmark. `random` gives numbers from 0 up to 1. */

export function seededRandom(seed: number): () => number {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647;
}

const plain = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
const wordsOf = (text: string): string[] => plain(text).match(/[\p{L}\d]+/gu) ?? [];

export interface Query {
  whole: string;
  cutShort: string;
  withTypo: string;
  /** A right product has the brand and both words. */
  isRight(product: { name: string; brand: string }): boolean;
}

/** A product's first brand and two words of its name; null if it lacks them. */
export function queryFor(
  { name, brand }: { name: string; brand: string },
  random: () => number,
): Query | null {
  const below = (count: number): number => Math.floor(random() * count);
  const brandWords = wordsOf(brand.split(',')[0] ?? '');
  const nameWords = [...new Set(wordsOf(name))].filter((word) => /^[a-z]{4,}$/.test(word));
  if (brandWords.length === 0 || nameWords.length < 2) return null;
  while (nameWords.length > 2) nameWords.splice(below(nameWords.length), 1);
  const words = [...brandWords, ...nameWords];

  const long = words.filter((word) => /^[a-z]{4,}$/.test(word));
  const word = long[below(long.length)] ?? '';
  const at = below(word.length - 1);
  const [letter, next] = [word.charAt(at), word.charAt(at + 1)];
  const slip = [next, next + letter, String.fromCharCode(97 + below(26)) + next][below(3)];
  const last = words.at(-1) ?? '';
  return {
    whole: words.join(' '),
    cutShort: [...words.slice(0, -1), last.slice(0, Math.max(3, Math.ceil(last.length * 0.6)))].join(' '),
    withTypo: words.with(words.indexOf(word), word.slice(0, at) + slip + word.slice(at + 2)).join(' '),
    isRight: (product) => words.every((one) => wordsOf(`${product.brand} ${product.name}`).includes(one)),
  };
}
