import { lazy } from '../../caching';
import type { ProductKind } from '../../schemas/product';
import { EVERYDAY_WORDS } from './everydayWords';
import { cachedByTerm, type Term } from './terms';
import { isNumber, type Span, splitWords, type Word } from './words';

const keysOf = (list: string): Set<string> => new Set(splitWords(list).map(({ key }) => key));
const vocabulary = lazy(() => ({
  food: keysOf(EVERYDAY_WORDS.food),
  beauty: keysOf(`${EVERYDAY_WORDS.food} ${EVERYDAY_WORDS.beauty}`),
  foreign: keysOf(EVERYDAY_WORDS.foreign),
}));

const isLong = (term: Term): boolean => term.key.length > 2 && !isNumber(term);
const everydayTest = (kind: ProductKind): ((term: Term) => boolean) =>
  cachedByTerm((term) => isLong(term) && vocabulary()[kind].has(term.key));
const IS_EVERYDAY = { food: everydayTest('food'), beauty: everydayTest('beauty') };

const MIN_KNOWN_SHARE = 0.2;
/** So many different known words make a list of their own, whatever other languages the pack adds. */
const WORDS_OF_A_LIST = 8;
const FOREIGN_LETTER = /[ąćęłńśźżčďěňřšťůžőűășțşğıåøþð\u0370-\u1fff\u3040-\ud7ff]/;

/** Whether finding nothing in a text means something. `recognised` gives what the tables find in it. */
export function isReadableText(
  text: string,
  words: Word[],
  kind: ProductKind,
  recognised: () => Span[],
): boolean {
  const known = new Set<string>();
  for (const word of words)
    if (IS_EVERYDAY[kind](word) && known.add(word.key).size >= WORDS_OF_A_LIST) return true;

  const { foreign } = vocabulary();
  const long = words.filter(isLong);
  const foreignCount = long.filter(
    ({ key, start, end }) => foreign.has(key) || FOREIGN_LETTER.test(text.slice(start, end).toLowerCase()),
  ).length;
  if (foreignCount * 2 >= Math.max(known.size, 1)) return false;
  if (known.size > 0 && known.size >= long.length * MIN_KNOWN_SHARE) return true;

  const spans = recognised();
  const understood = long.filter(
    ({ key, start }) => known.has(key) || spans.some((span) => span.start <= start && start < span.end),
  );
  return understood.length > 0 && understood.length >= long.length * MIN_KNOWN_SHARE;
}
