import { nameKey, indexedWords } from '@scanner/domain';

/** What the index is made from. */
export interface IndexedFacts {
  barcode: string;
  name: string;
  brand: string;
  makerName: string;
  format: string;
  countries: string[] | null;
  isOpenData: boolean;
  /** Those who scanned it with the source's app, and our own shoppers in France. */
  scans: number;
  /** How many of its photo, brand, format, ingredients, nutrition and grade it has. */
  completeness: number;
}

/** PostgreSQL refuses an index entry of more than 2,704 bytes. */
const MAX_ENTRY_BYTES = 2000;
const BYTES_PER_WORD = 4;

/** Longer names are shared by too few products to be crowded out of the results. */
const MAX_WORDS_OF_WHOLE_NAME = 3;

/** A short name is also indexed whole, so that "Lait" is found before the thousands of products with milk. */
export function wholeNameWord(name: string): string | null {
  const key = nameKey(name);
  return key !== '' && key.split(' ').length <= MAX_WORDS_OF_WHOLE_NAME ? `=${key}` : null;
}

export const isWholeName = (word: string): boolean => word.startsWith('=');

export function entryWords(facts: IndexedFacts): string[] {
  const whole = wholeNameWord(facts.name);
  let bytes = 0;
  return [...indexedWords(facts), ...(whole ? [whole] : [])].filter(
    (word) => (bytes += Buffer.byteLength(word) + BYTES_PER_WORD) <= MAX_ENTRY_BYTES,
  );
}

/** As tsvector and tsquery spell a word. Words hold no quote or backslash. */
export const quoted = (word: string): string => `'${word}'`;

/** Makers and shoppers are in France, so only open data can leave the market unknown. */
function marketOf({ countries, isOpenData }: IndexedFacts): number {
  if (countries?.length) return countries.includes('fr') ? 2 : 0;
  return isOpenData ? 1 : 2;
}

/** Higher for what is sold in France, then most scanned, then most complete. */
export function rankOf(facts: IndexedFacts): number {
  return (marketOf(facts) << 28) | (Math.min(facts.scans, 2 ** 25 - 1) << 3) | facts.completeness;
}
