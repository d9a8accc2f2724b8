import { entriesOf, expandChoices } from './tables';
import { cachedByTerm, type Term } from './terms';
import { isNumber, splitWords, type Word, wordAfter, wordBefore, type WordRange } from './words';

export interface Hit<Meaning> extends WordRange {
  meaning: Meaning;
}

/** A trie of words. */
interface PhraseNode<Meaning> {
  next?: Map<string, PhraseNode<Meaning>>;
  meanings?: Meaning[];
  /** What the phrase means only when it is a whole item: "bar" is a fish, "chocolate bar" is not. */
  meaningsAlone?: Meaning[];
}

export interface PhraseIndex<Meaning> {
  root: PhraseNode<Meaning>;
  /** False when no phrase starts with this word. */
  startingWith: (term: Term) => PhraseNode<Meaning> | false;
}

/** Indexes comma-separated phrases by their meaning. "{a|b}" offers choices; a leading "=" asks for a whole item. */
export function indexPhrases<Meaning extends string>(
  tables: Partial<Record<Meaning, string>>[],
  toWords = splitWords,
): PhraseIndex<Meaning> {
  const root: PhraseNode<Meaning> = {};
  for (const [meaning, list] of tables.flatMap((table) => Object.entries(table) as [Meaning, string][])) {
    for (const phrase of entriesOf(list).flatMap(expandChoices)) {
      let node = root;
      for (const { key } of toWords(phrase)) {
        node.next ??= new Map();
        const child = node.next.get(key) ?? {};
        node.next.set(key, child);
        node = child;
      }
      const meanings = phrase.startsWith('=') ? (node.meaningsAlone ??= []) : (node.meanings ??= []);
      if (!meanings.includes(meaning)) meanings.push(meaning);
    }
  }
  return { root, startingWith: cachedByTerm(({ key }) => root.next?.get(key) ?? false) };
}

export function wordsUnder({ next }: PhraseNode<unknown>): string[] {
  return [...(next ?? [])].flatMap(([key, child]) => [key, ...wordsUnder(child)]);
}

const ITEM_EDGES = new Set(['et', 'and', 'bio', 'biologique', 'organic', 'ingredient']);
const isItemEdge = (word: Word | undefined): boolean => !word || isNumber(word) || ITEM_EDGES.has(word.key);

function longestAt<Meaning>(
  start: PhraseNode<Meaning>,
  words: Word[],
  first: number,
): { meanings: Meaning[]; last: number } | undefined {
  let longest;
  let node: PhraseNode<Meaning> | undefined = start;
  for (let last = first; node; last++) {
    const next = wordAfter(words, last);
    const isAlone = node.meaningsAlone && isItemEdge(wordBefore(words, first)) && isItemEdge(next);
    const meanings = isAlone ? node.meaningsAlone : node.meanings;
    if (meanings) longest = { meanings, last };
    node = next && node.next?.get(next.key);
  }
  return longest;
}

/**
 * The phrases in a text, left to right. The longest wins, which is how "noix de coco" hides "noix".
 * `guess` is asked about each word that starts no phrase.
 */
export function findPhrases<Meaning>(
  index: PhraseIndex<Meaning>,
  words: Word[],
  guess?: (term: Term) => Meaning[],
): Hit<Meaning>[] {
  const found: Hit<Meaning>[] = [];
  for (let first = 0, word = words[0]; word; word = words[first]) {
    const start = index.startingWith(word);
    const phrase = start ? longestAt(start, words, first) : undefined;
    const last = phrase?.last ?? first;
    const meanings = phrase?.meanings ?? guess?.(word);
    if (meanings?.length) for (const meaning of meanings) found.push({ meaning, first, last });
    first = last + 1;
  }
  return found;
}
