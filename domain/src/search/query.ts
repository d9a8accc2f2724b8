import { isStopWord, oneEditAway, splitWords, stemOf } from './words';

export const SEARCH_LIMITS = {
  length: 200,
  terms: 12,
  pageSize: 20,
  results: 400,
  /** For one network address: ten keystrokes a second, without a pause. */
  perHour: 36_000,
} as const;

/** One word of a query. */
export interface SearchTerm {
  /** Folded, and otherwise as typed: it may be the start of a word. */
  typed: string;
  stem: string;
  isLast: boolean;
}

/** The indexed words that a term accepts: these, and any that starts with one of the prefixes. */
export interface Spellings {
  words: string[];
  prefixes: string[];
}

/** The words that a match must have. A stop word counts only at the end, where it may be a longer word's start. */
export function searchTerms(query: string): SearchTerm[] {
  return splitWords(query)
    .map((typed, index, all) => ({ typed, stem: stemOf(typed), isLast: index === all.length - 1 }))
    .filter(({ typed, isLast }) => isLast || !isStopWord(typed))
    .slice(0, SEARCH_LIMITS.terms);
}

/** Numbers and very short words are taken as typed: nearly anything is one letter away from them. */
export function correctionsOf({ typed, isLast }: SearchTerm): Spellings {
  const spellings = /^[a-z]{3,}$/.test(typed) ? oneEditAway(typed) : [];
  return {
    words: [...new Set(spellings.filter((word) => word.length >= 3 && !isStopWord(word)).map(stemOf))],
    prefixes: isLast && typed.length >= 5 ? spellings.filter((prefix) => prefix.length >= 5) : [],
  };
}

export function asTyped({ typed, stem, isLast }: SearchTerm): Spellings {
  return { words: [stem], prefixes: isLast ? [typed] : [] };
}

export function asMistyped(term: SearchTerm): Spellings {
  const { words, prefixes } = correctionsOf(term);
  const mayBeShortened = term.isLast || term.typed.length >= 3;
  return { words: [term.stem, ...words], prefixes: mayBeShortened ? [term.typed, ...prefixes] : [] };
}
