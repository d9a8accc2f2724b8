import { OF, type Word, wordAfter, wordBefore, type WordRange } from './words';

const wordSet = (list: string): Set<string> => new Set(list.split(' '));

const WITHOUT = wordSet(
  'sans ni pas aucun aucune exempt exempte exempts without no nor senza privo ohne kein keine weder sin libre sem isento nem zonder geen',
);
/** They negate only with a word in between: "non contiene latte" and "free from milk", but not "non OGM soja". */
const NOT = wordSet('not non nao free frei vrij');
/** What may stand between a negation and its object, as in "sans ajout de sulfites". */
const FILLERS = wordSet(
  'ajout adjonction addition added trace traces from contain contains contiene contem huile graisse viande olio aceite oleo',
);
const OR = wordSet('ou or oder o noch');
const FREE = wordSet('free frei vrij');
const NOT_ABSENCE = wordSet('range run from of von van');
const BEFORE_NO = wordSet('contain contains containing with has have and but');

/** In Portuguese, "no" means "in the": "cozido no leite". */
function isNoNegative(words: Word[], at: number): boolean {
  const before = wordBefore(words, at);
  return !before || BEFORE_NO.has(before.folded) || wordAfter(words, at)?.folded === 'contiene';
}

function followsNegation(words: Word[], first: number): boolean {
  for (let at = first; ; at--) {
    const word = wordBefore(words, at);
    if (!word) return false;
    if (word.folded === 'no') return isNoNegative(words, at - 1);
    if (WITHOUT.has(word.folded) || (at < first && NOT.has(word.folded))) return true;
    if (word.key !== OF && !FILLERS.has(word.folded)) return false;
  }
}

function precedesFree(words: Word[], last: number): boolean {
  return (
    FREE.has(wordAfter(words, last)?.folded ?? '') &&
    !NOT_ABSENCE.has(wordAfter(words, last + 1)?.folded ?? '')
  );
}

/** Drops "sans gluten" and "gluten-free". A negation stops at a comma or an "and", or it could hide an ingredient. */
export function withoutNegated<Found extends WordRange>(words: Word[], hits: Found[]): Found[] {
  let lastNegated = -Infinity;
  return hits.filter(({ first, last }) => {
    const continues = first === lastNegated + 2 && OR.has(wordBefore(words, first)?.folded ?? '');
    const isNegated = continues || followsNegation(words, first) || precedesFree(words, last);
    if (isNegated) lastNegated = last;
    return !isNegated;
  });
}
