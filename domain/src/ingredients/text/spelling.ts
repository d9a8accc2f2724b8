import { cachedByTerm, createTerm, type Term } from './terms';

/** Whether one letter added, dropped or changed, or two swapped, is all that separates two words. */
export function isOneEditApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  if (a.length > b.length) return a.slice(at + 1) === b.slice(at);
  if (a.length < b.length) return a.slice(at) === b.slice(at + 1);
  const rest = a[at] === b[at + 1] && a[at + 1] === b[at] ? at + 2 : at + 1;
  return a.slice(rest) === b.slice(rest);
}

/** Among shorter words, one letter too often makes another real word. */
const MIN_CORRECTED_LENGTH = 8;

/** Corrects one wrong letter, unless two of the known words are that close. */
export function spellingCorrector(known: Set<string>): (term: Term) => Term {
  const long = [...known].filter((word) => word.length >= MIN_CORRECTED_LENGTH);
  function correct(word: string): string {
    if (word.length < MIN_CORRECTED_LENGTH - 1 || known.has(word)) return word;
    const [only = word, ...others] = long.filter(
      (other) => other[0] === word[0] && isOneEditApart(word, other),
    );
    return others.length === 0 ? only : word;
  }
  return cachedByTerm(({ folded, key }) => createTerm(folded, correct(key)));
}
