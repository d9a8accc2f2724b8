import { foldText } from '../../rules/text';
import { splitWords } from '../text/words';
import { findAllergens } from './findAllergens';
import { markTraces } from './traces';

/** Each is one of the 14 allergens, or else the source's own words. */
export interface DeclaredAllergens {
  allergens: string[];
  traces: string[];
}

const TAG = /\b[a-z]{2}:([^\s,;|]+)/g;
const SEPARATOR = /[;|\n():]|,(?!\d)| (?:et|and|mais|but|ou|or|und|-|\+) |\/|\.(?= |$)/gi;
const NOT_APPLICABLE = /\bn\/[ac]\b/gi;
const NOTHING =
  /^(aucune?|neant|non?|none|rien|ras|na|nc|sans|pas|without|ne contient (pas|aucun)|keine?|geen|nessuno|ninguno|nenhum)($|[ '])|[ -]free$/;
/** The sentence around the names, which is no allergen in the source's own words. */
const LEAD_IN =
  /^(?:.*\b(?:utilise|utilisant|manipule|manipulant|handles|uses)\b\s*)?(?:(?:peut contenir|may contain|contient|contains|allerg[eè]nes?|allergens?|pr[ée]sence|traces?|[ée]ventuelles?|possibles?|[ée]galement|aussi|autres|other|produits d[ée]riv[ée]s|d[ée]riv[ée]s|of|du|des|de la|de)(?:\s+|$)|[dl]['’])*/i;
/** Oats that the maker declares as gluten-free are not a declaration of gluten. */
const GLUTEN_FREE_OATS =
  /\bavoine[\s(]+(?:certifi[ée]e\s+)?sans gluten|(?<=gluten[ -]free )oat|\boats?[\s(]+gluten[ -]free/gi;

function ownWords(clause: string): string[] {
  const name = clause.replace(/[*_]/g, '').trim().replace(LEAD_IN, '');
  if (splitWords(name).every(({ key }) => /^([a-z]|\d+)$/.test(key)) || NOTHING.test(foldText(name)))
    return [];
  return [name.charAt(0).toUpperCase() + name.slice(1)];
}

/** Reads an allergen cell: Open Food Facts' tags, a list of names, or a sentence from the pack. */
export function readAllergenCell(cell: string): DeclaredAllergens {
  const allergens = new Set<string>();
  const traces = new Set<string>();
  const text = cell
    .replace(TAG, (_, tag: string) => tag.replaceAll('-', ' '))
    .replace(NOT_APPLICABLE, '')
    .concat(';');
  const words = splitWords(text);
  const isTrace = markTraces(words);
  const oats = [...text.matchAll(GLUTEN_FREE_OATS)].map(({ index }) => index);
  const found = findAllergens(text, words, isTrace, 'food');

  let start = 0;
  let lastWord = -1;
  for (const { index: end, 0: separator } of text.matchAll(SEPARATOR)) {
    while ((words[lastWord + 1]?.start ?? Infinity) < end) lastWord++;
    const later = found.findIndex((word) => word.start >= end);
    const named = found
      .splice(0, later < 0 ? found.length : later)
      .flatMap((word) => (oats.includes(word.start) ? ownWords(word.word) : word.allergen));
    const list = isTrace[lastWord] ? traces : allergens;
    for (const name of named.length > 0 ? named : ownWords(text.slice(start, end))) list.add(name);
    start = end + separator.length;
  }
  return { allergens: [...allergens], traces: [...traces] };
}
