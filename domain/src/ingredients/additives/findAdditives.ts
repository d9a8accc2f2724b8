import { lazy } from '../../caching';
import { withoutNegated } from '../text/negations';
import { findPhrases, type Hit, indexPhrases, type PhraseIndex, wordsUnder } from '../text/phrases';
import { spellingCorrector } from '../text/spelling';
import {
  type Span,
  spanOf,
  splitWords,
  type Word,
  wordAfter,
  wordBefore,
  type WordRange,
} from '../text/words';
import { anions, namesByCode } from './catalogue';
import { toChemicalWords } from './chemicalWords';
import { additiveCode } from './codes';
import {
  ADDITIVE_SYNONYMS,
  AMERICAN_DYES,
  FUNCTION_WORDS,
  NEEDS_FUNCTION,
  SYNONYMS_BY_FUNCTION,
} from './synonyms';

export interface AdditiveWord extends Span {
  code: string;
}

/** Not "vitamine E 100 mg", the "e" of "250 g e", or the Italian and Portuguese for "and 100 %". */
const E_NUMBER =
  /(vitamin[ea]?s?\s+)?(?<![a-zà-ÿ])(?:[eé£]|ins|sin)[\s.-]{0,2}((?:1[0-5]|[1-9])[\do]{2})(?!\d)(?:([a-h])|\s([a-f])(?=\s*(?:[,;.)]|$)))?(?:\s?\((?:i{1,3}|iv|vi{0,3})\)|i{1,3}|iv|vi{0,3})?(?![a-zà-ÿ])/gi;
/** Part of every E number, and far quicker to look for. */
const THREE_DIGITS = /\d[\do]{2}/i;
const QUANTITY = /^(?:[.,]\d+)?\s*(?:%|(?:[mµk]?g|[mc]?l|kcal|kj|ui|iu)\b)/i;
/** How many words a function such as "colorants :" reaches. */
const FUNCTION_REACH = 6;

const indexNames = (tables: Record<string, string>[]): PhraseIndex<string> =>
  indexPhrases(tables, (phrase) => toChemicalWords(splitWords(phrase)));

function toPhrases(name: string): string {
  // The French for gold must be a whole item, or "annatto or paprika" would name it.
  if (name === 'or') return '=or';
  // No phrase runs across a comma, so a name that holds one is also known by its end.
  return name.includes(',') ? `${name.replaceAll(',', '')},${name.replace(/.*,/, '')}` : name;
}

function ownNames(neededFunction?: string): Record<string, string> {
  const rows = [...namesByCode()].filter(([code]) => NEEDS_FUNCTION[code] === neededFunction);
  return Object.fromEntries(rows.map(([code, names]) => [code, names.map(toPhrases).join()]));
}

const indexes = lazy(() => ({
  names: indexNames([
    ownNames(),
    ADDITIVE_SYNONYMS,
    Object.fromEntries([...anions()].map(([key, { names, synonyms }]) => [key, [...names, synonyms].join()])),
  ]),
  dyes: indexPhrases<string>([AMERICAN_DYES]),
  functions: indexNames([FUNCTION_WORDS]),
  afterFunction: new Map(
    Object.entries(SYNONYMS_BY_FUNCTION).map(([name, synonyms]) => [
      name,
      indexNames([ownNames(name), synonyms]),
    ]),
  ),
}));

const corrector = lazy(() => spellingCorrector(new Set(wordsUnder(indexes().names.root))));

const isQuantity = (text: string, numberEnd: number): boolean =>
  QUANTITY.test(text.slice(numberEnd, numberEnd + 10));

function findNumbers(text: string): AdditiveWord[] {
  if (!THREE_DIGITS.test(text)) return [];
  return [...text.matchAll(E_NUMBER)].flatMap((match) => {
    const [word, vitamin, digits = '', letter, spacedLetter] = match;
    const end = match.index + word.length;
    const afterDigits = match.index + word.indexOf(digits) + digits.length;
    const isSpaced = !/^.\d/.test(word);
    if (isSpaced && isQuantity(text, afterDigits)) return [];
    if (vitamin && /e\s/i.test(word.slice(vitamin.length))) return [];
    const code = additiveCode(`E${digits.replace(/o/gi, '0')}${letter ?? spacedLetter ?? ''}`);
    return { code, word, start: match.index, end };
  });
}

function findDyes(text: string, words: Word[]): AdditiveWord[] {
  return withoutNegated(words, findPhrases(indexes().dyes, words))
    .map((hit) => ({ code: hit.meaning, ...spanOf(text, words, hit) }))
    .filter(({ end }) => !isQuantity(text, end));
}

/** The salts named around an anion: "sodium nitrite", or both of "carbonates de sodium et d'ammonium". */
function saltsAround(words: Word[], { first, last }: WordRange, codes: Map<string, string>): Hit<string>[] {
  const salts: Hit<string>[] = [];
  for (let at = last; ; at++) {
    const next = words[at + 1];
    // After a comma, "de sodium" goes on with the same anion, but "sodium citrate" starts another salt.
    const continues =
      !next?.startsItem || (at > last && /^,? +['’ ]/.test(next.gap) && !wordAfter(words, at + 1));
    const code = continues && codes.get(next?.key ?? '');
    if (!code) break;
    salts.push({ meaning: code, first: at === last ? first : at + 1, last: at + 1 });
  }
  const code = codes.get(wordBefore(words, first)?.key ?? '');
  const isEnglishOrder = salts.length === 0 || wordBefore(words, first - 1) === undefined;
  return code && isEnglishOrder ? [{ meaning: code, first: first - 1, last }] : salts;
}

function findAfterFunctions(words: Word[]): Hit<string>[] {
  const functions = findPhrases(indexes().functions, words);
  return withoutNegated(words, functions).flatMap(({ meaning, last }) => {
    const index = indexes().afterFunction.get(meaning);
    const from = last + 1;
    if (!index || /[,;.)]/.test(words[from]?.gap ?? '')) return [];
    const reach = words.slice(from, from + FUNCTION_REACH);
    const stop = reach.findIndex(
      ({ gap }, at) => /[;.)\]]/.test(gap) || functions.some(({ first }) => first === from + at),
    );
    return findPhrases(index, stop < 0 ? reach : reach.slice(0, stop)).map((hit) => ({
      meaning: hit.meaning,
      first: from + hit.first,
      last: from + hit.last,
    }));
  });
}

/** The additives that a text gives by number or by name, in its order. */
export function findAdditives(text: string, labelWords: Word[]): AdditiveWord[] {
  const words = toChemicalWords(labelWords, corrector());
  const named = findPhrases(indexes().names, words).flatMap((hit, at, hits) => {
    const codes = anions().get(hit.meaning)?.codeByCation;
    if (!codes) return hit;
    const salts = saltsAround(words, hit, codes);
    const next = hits[at + 1];
    // "Carbonates et citrates de sodium" share their metal.
    const sharesMetal = salts.length === 0 && next?.first === hit.last + 1 && wordAfter(words, hit.last);
    return sharesMetal
      ? saltsAround(words, { first: hit.first, last: next.last }, codes).map((salt) => ({
          ...hit,
          meaning: salt.meaning,
        }))
      : salts;
  });
  const implied = findAfterFunctions(words).filter(
    ({ first }) => !named.some((hit) => hit.first <= first && first <= hit.last),
  );
  return [...withoutNegated(words, named), ...implied]
    .filter(({ meaning }) => meaning !== 'lookAlike')
    .map((hit) => ({ code: hit.meaning, ...spanOf(text, words, hit) }))
    .concat(findNumbers(text), findDyes(text, labelWords))
    .sort((a, b) => a.start - b.start);
}
