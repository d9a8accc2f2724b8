import { cachedByWord } from '../../caching';
import { foldText } from '../../rules/text';
import { createTerm, type Term } from './terms';

/** A piece of a label as written, with its place in UTF-16 units. */
export interface Span {
  word: string;
  start: number;
  end: number;
}

export interface Word extends Term {
  start: number;
  end: number;
  /** The characters between the previous word and this one. */
  gap: string;
  /** No phrase runs across the start of an item: "lait, coco" is not coconut milk. */
  startsItem: boolean;
}

/** The key of every word for "of", so that "lait d'amande" and "lait de amande" are one phrase. */
export const OF = 'de';
const OF_WORDS = new Set(['d', 'de', 'du', 'des', 'of', 'di', 'del', 'della', 'da', 'do', 'van', 'von']);

const WORD =
  /(?:Ã[©¨ª‰ˆ®]|Å[“’]|[A-Za-zÀ-ÖØ-öø-ɏ]|[\u0300-\u036f]|\u00ad)+|[\d₂]+|[\u0370-\u1fff\u3040-\ud7ff]+/g;
const ITEM_BREAK = /[,;:.()[\]{}/|•·●+&!]|\s[-–—]/;
/** After a dash, these go on with a compound: "Essig- und Weinsäure". */
const CONJUNCTION = /^(?:und|oder|en|of|et|and|[ey])$/;

/** Some sources read UTF-8 as Windows-1252, which turns "blé" into "blÃ©". */
const repairEncoding = (word: string): string =>
  word
    .replace(/Ã[©¨ª‰ˆ]/g, 'e')
    .replace(/Ã®/g, 'i')
    .replace(/Å[“’]/g, 'oe');

function keyOf(folded: string): string {
  if (OF_WORDS.has(folded)) return OF;
  return folded.length > 3 && folded.endsWith('s') && !folded.endsWith('ss') ? folded.slice(0, -1) : folded;
}

const termOf = cachedByWord((word) => {
  const folded = foldText(repairEncoding(word).normalize('NFKC')).replace(/\u00ad/g, '');
  return createTerm(folded, keyOf(folded));
});

function separatesItems(gap: string, nextWord: string, hasItemPerLine: boolean): boolean {
  if (gap === ', ') return true;
  if (gap === '- ') return !CONJUNCTION.test(nextWord);
  return ITEM_BREAK.test(gap) || (hasItemPerLine && gap.includes('\n'));
}

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  // Among commas, a line break is only where the pack wrapped its text.
  const hasItemPerLine = !text.includes(',');
  let end = 0;
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const gap = text.slice(end, match.index);
    const { folded, key, cache } = termOf(match[0]);
    const startsItem = end === 0 || (gap !== ' ' && separatesItems(gap, folded, hasItemPerLine));
    end = match.index + match[0].length;
    words.push({ folded, key, cache, start: match.index, end, gap, startsItem });
  }
  return words;
}

export const isNumber = (term: Term): boolean => term.key.charAt(0) <= '9';

/** The word after the one at `at`, if it is in the same item. */
export function wordAfter(words: Word[], at: number): Word | undefined {
  const next = words[at + 1];
  return next?.startsItem ? undefined : next;
}

/** The word before the one at `at`, if it is in the same item. */
export function wordBefore(words: Word[], at: number): Word | undefined {
  return words[at]?.startsItem ? undefined : words[at - 1];
}

/** The indexes of a phrase's first and last words. */
export interface WordRange {
  first: number;
  last: number;
}

export function spanOf(text: string, words: Word[], { first, last }: WordRange): Span {
  const start = words[first]?.start ?? 0;
  const end = words[last]?.end ?? start;
  return { word: text.slice(start, end), start, end };
}
