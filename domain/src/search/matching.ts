import type { ProductSummary } from '../schemas/product';
import { correctionsOf, type SearchTerm, searchTerms } from './query';
import { isStopWord, searchWords, splitWords, stemOf } from './words';

/** A product, or anything else that has a name, such as a list's text line or a recall. */
export type Searchable = Partial<Pick<ProductSummary, 'name' | 'brand' | 'makerName' | 'format'>> & {
  barcode?: string | null;
};

/** A match this far or farther needed a letter corrected. */
export const TYPO_DISTANCE = 50;
const DISTANCE = {
  otherNumber: 1,
  longerName: 2,
  otherFirstWord: 2,
  completed: 6,
  shortened: 12,
  typo: TYPO_DISTANCE,
};

/** So many words are likely copied from a pack, where singular or plural settles a tie. Fewer name a kind of product. */
export const TERMS_OF_A_LABEL = 3;

/** Fewer digits are more likely a format or a name, such as "1664". */
const BARCODE_PART = /^\d{5,14}$/;

/** With fewer matches than this, a query is also read as mistyped. A catalogue has its own typos, so one is not enough. */
export const FEW_MATCHES = 5;

export function wordsOfItem({ name = '', brand = '', makerName = '', format = '' }: Searchable): string[] {
  return searchWords(`${brand} ${name} ${makerName} ${format}`);
}

/** Equal for two texts that have the same words, in any order. */
export function nameKey(text: string): string {
  const words = splitWords(text).filter((word) => !isStopWord(word));
  return [...new Set(words.map(stemOf))].sort().join(' ');
}

/** How an index marks the first word of a name. It says what the product is: "Lait entier", not "Chocolat au lait". */
export const asFirstWord = (stem: string): string => `^${stem}`;

/** What an index of many products keeps of one. */
export function indexedWords(item: Searchable): string[] {
  const first = splitWords(item.name ?? '').find((word) => !isStopWord(word));
  return first ? [...wordsOfItem(item), asFirstWord(stemOf(first))] : wordsOfItem(item);
}

function barcodeMatcher(query: string): (item: Searchable) => boolean {
  const digits = query.replace(/[\s-]/g, '');
  return BARCODE_PART.test(digits) ? ({ barcode }) => barcode?.includes(digits) ?? false : () => false;
}

/** Filters rows: each word typed starts one of the item's words, or the digits typed are in its barcode. */
export function searchMatcher(query: string): (item: Searchable) => boolean {
  const terms = searchTerms(query);
  if (terms.length === 0) return ({ name = '' }) => name.includes(query.trim());
  const hasBarcode = barcodeMatcher(query);
  return (item) => {
    const words = wordsOfItem(item);
    return (
      hasBarcode(item) ||
      terms.every(({ typed, stem }) => words.some((word) => word === stem || word.startsWith(typed)))
    );
  };
}

function termDistance(
  term: SearchTerm,
  all: SearchTerm[],
): (words: string[], mayCorrect?: boolean) => number {
  const { typed, stem, isLast } = term;
  let corrections: { words: Set<string>; prefixes: Set<string> } | undefined;
  return (words, mayCorrect = true) => {
    if (words.includes(stem) && !isStopWord(typed)) return 0;
    const completions = words.filter((word) => word.startsWith(typed));
    if (completions.length > 0) {
      // In "gerblé biscuits ger", the brand is not what is being typed again.
      const isNewWord = completions.some((word) =>
        all.every((other) => other === term || other.stem !== word),
      );
      return isLast && isNewWord ? DISTANCE.completed : DISTANCE.shortened;
    }

    if (!mayCorrect) return Infinity;
    if (!corrections) {
      const all = correctionsOf(term);
      corrections = { words: new Set(all.words), prefixes: new Set(all.prefixes) };
    }
    const { words: meant, prefixes } = corrections;
    if (words.some((word) => meant.has(word))) return DISTANCE.typo;
    const startsAsMeant = (word: string): boolean =>
      [-1, 0, 1].some((more) => prefixes.has(word.slice(0, typed.length + more)));
    return words.some(startsAsMeant) ? DISTANCE.typo + DISTANCE.completed : Infinity;
  };
}

/** How far an item is from a query: 0 when its whole name was typed, Infinity when it does not match. */
export function searchDistance(query: string): (item: Searchable, words?: string[]) => number {
  const terms = searchTerms(query);
  const distances = terms.map((term) => termDistance(term, terms));
  const hasBarcode = barcodeMatcher(query);

  return (item, words = wordsOfItem(item)) => {
    if (hasBarcode(item)) return 0;
    const total = distances.reduce((sum, distanceTo) => sum + distanceTo(words), 0);
    if (terms.length === 0 || total === Infinity) return Infinity;

    const name = splitWords(item.name ?? '').filter((word) => !isStopWord(word));
    const wasTyped = (word: string): boolean =>
      distances.some((distanceTo) => distanceTo([stemOf(word)], total >= DISTANCE.typo) <= total);
    const hasOtherNumber = ({ typed, stem }: SearchTerm): boolean =>
      !name.includes(typed) && name.some((word) => stemOf(word) === stem);
    return (
      total +
      (name.every(wasTyped) ? 0 : DISTANCE.longerName) +
      (terms.length >= TERMS_OF_A_LABEL || name.slice(0, 1).every(wasTyped) ? 0 : DISTANCE.otherFirstWord) +
      (terms.length >= TERMS_OF_A_LABEL && terms.some(hasOtherNumber) ? DISTANCE.otherNumber : 0)
    );
  };
}

/** The matches among `items`, closest first. Equally close ones keep their order. */
export function closestFirst<Item>(items: Item[], distanceOf: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, distance: distanceOf(item) }))
    .filter(({ distance }) => distance < Infinity)
    .sort((one, other) => one.distance - other.distance)
    .map(({ item }) => item);
}
