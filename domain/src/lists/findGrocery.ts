import { cachedByWord } from '../caching';
import { foldText } from '../rules/text';
import { type Language, LANGUAGES } from '../rules/vocabulary';
import { type Aisle, termsOf } from './aisles';
import { GROCERIES } from './groceries';

export interface Grocery {
  term: string;
  aisle: Aisle;
}

const LONGEST_TERM = 4;
const SHORTEST_COMPOUND_PART = 4;
/** "Apple juice" is a juice, and so is "jus de pomme". */
const NOUN_COMES_LAST: Language[] = ['en', 'de', 'nl'];
/** In those languages the noun comes before one of these. The French ones are for visitors who copy a French name. */
const LINKING_WORDS = ['for', 'with', 'in', 'für', 'mit', 'voor', 'met', 'de', 'd', 'à', 'au', 'aux'];
const JOINS_WORDS: Language[] = ['de', 'nl'];
/** What tells a plural from its singular. */
const ENDINGS: Record<Language, RegExp> = {
  fr: /[sx]$/,
  en: /(ies|ie|y|es|e|s)$/,
  it: /[aeio]$/,
  de: /(en|e|n)$/,
  es: /(es|e|s)$/,
  pt: /(es|e|s)$/,
  nl: /(en)+$|s$/,
};

const wordsOf = (text: string): string[] => text.toLowerCase().match(/\p{L}+/gu) ?? [];
const foldWord = cachedByWord(foldText);
const stemOf = (word: string, language: Language): string =>
  word.length > 3 ? foldWord(word).replace(ENDINGS[language], '') : foldWord(word);

const indexes: Partial<Record<Language, Map<string, Grocery>>> = {};

/** By spelling, and by stems after a "~". The spelling keeps "pâtes", "pâte" and "pâté" apart. */
function buildIndex(language: Language): Map<string, Grocery> {
  const index = new Map<string, Grocery>();
  for (const [term, aisle] of termsOf(GROCERIES[language])) {
    const [words, grocery] = [wordsOf(term), { term, aisle }];
    index.set(words.join(' '), grocery);
    index.set(`~${words.map((word) => stemOf(word, language)).join(' ')}`, grocery);
  }
  return index;
}

function findIn(language: Language, words: string[], splitsCompounds: boolean): Grocery | undefined {
  const index = (indexes[language] ??= buildIndex(language));
  const stems = words.map((word) => stemOf(word, language));
  const isFromEnd = NOUN_COMES_LAST.includes(language);

  for (let skipped = 0; skipped < words.length; skipped++) {
    const left = words.length - skipped;
    for (let length = Math.min(LONGEST_TERM, left); length > 0; length--) {
      const start = isFromEnd ? left - length : skipped;
      const phrase = (parts: string[]): string => parts.slice(start, start + length).join(' ');
      const grocery = index.get(phrase(words)) ?? index.get(`~${phrase(stems)}`);
      if (grocery) return grocery;
    }
    const compound = splitsCompounds ? (stems[left - 1] ?? '') : '';
    for (let cut = 2; cut <= compound.length - SHORTEST_COMPOUND_PART; cut++) {
      const grocery = index.get(`~${compound.slice(cut)}`);
      if (grocery) return grocery;
    }
  }
  return undefined;
}

/** The everyday grocery that a text is about, looked for in `language` first, then in the others. */
export function findGrocery(text: string, language: Language): Grocery | undefined {
  const words = wordsOf(text.normalize('NFC'));
  const linkAt = words.findIndex((word, at) => at > 0 && LINKING_WORDS.includes(word));
  for (const candidate of new Set([language, ...LANGUAGES])) {
    const subject = linkAt > 0 && NOUN_COMES_LAST.includes(candidate) ? words.slice(0, linkAt) : words;
    const grocery = findIn(candidate, subject, candidate === language && JOINS_WORDS.includes(language));
    if (grocery) return grocery;
  }
  return undefined;
}
