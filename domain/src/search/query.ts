import { isStopWord, oneEditAway, splitWords, stemOf } from './words';

const MAX_TERMS = 10;

/** One word of a query. */
export interface SearchTerm {
  /** Folded, and otherwise as typed: it may be the start of a word. */
  typed: string;
  stem: string;
  isLast: boolean;
}

/** What a term may have been meant as. */
export interface Corrections {
  words: string[];
  prefixes: string[];
}

/** The words that a match must have. A stop word counts only at the end, where it may be a longer word's start. */
export function searchTerms(query: string): SearchTerm[] {
  return splitWords(query)
    .map((typed, index, all) => ({ typed, stem: stemOf(typed), isLast: index === all.length - 1 }))
    .filter(({ typed, isLast }) => isLast || !isStopWord(typed))
    .slice(0, MAX_TERMS);
}

/** Numbers and very short words are taken as typed: nearly anything is one letter away from them. */
export function correctionsOf({ typed, isLast }: SearchTerm): Corrections {
  const spellings = /^[a-z]{3,}$/.test(typed) ? oneEditAway(typed) : [];
  return {
    words: [...new Set(spellings.filter((word) => word.length >= 3 && !isStopWord(word)).map(stemOf))],
    prefixes: isLast && typed.length >= 5 ? spellings.filter((prefix) => prefix.length >= 5) : [],
  };
}
