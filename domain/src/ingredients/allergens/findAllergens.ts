import type { Allergen } from '../../rules/vocabulary';
import type { ProductKind } from '../../schemas/product';
import { lexiconSearch } from '../text/lexicon';
import { isNumber, type Span, spanOf, type Word, type WordRange } from '../text/words';
import { ANIMAL_WORDS } from './animalWords';
import { INCI_ALLERGEN_STEMS, INCI_ALLERGEN_WORDS, INCI_PLANT_MILKS } from './inciWords';
import { ACCENTED_LOOK_ALIKES, FLOURS, LOOK_ALIKE_WORDS, OTHER_FLOUR_SOURCES } from './lookAlikeWords';
import { PLANT_WORDS } from './plantWords';
import { ALLERGEN_STEMS, OFTEN_MISSPELT } from './wordParts';

export interface AllergenWord extends Span {
  allergen: Allergen;
  isTrace: boolean;
}

const SEARCHES = {
  food: lexiconSearch<Allergen>({
    phrases: [PLANT_WORDS, ANIMAL_WORDS, LOOK_ALIKE_WORDS],
    stems: ALLERGEN_STEMS,
    misspelt: OFTEN_MISSPELT,
  }),
  beauty: lexiconSearch<Allergen>({
    phrases: [INCI_ALLERGEN_WORDS, INCI_PLANT_MILKS],
    stems: INCI_ALLERGEN_STEMS,
  }),
};

/** Plain "farine" is wheat, but "farines (riz, maïs)" is not. Wheat in the bracket is found by its own name. */
function isOtherFlour(words: Word[], { first, last }: WordRange): boolean {
  if (first !== last || !FLOURS.has(words[first]?.key ?? '')) return false;
  if (/^[^(:]*[,;.]/.test(words[last + 1]?.gap ?? '')) return false;
  const next = words.slice(last + 1).find((word) => !isNumber(word));
  return next !== undefined && /^[^,;.]*[(:]/.test(next.gap) && OTHER_FLOUR_SOURCES.has(next.folded);
}

export function findAllergens(
  text: string,
  words: Word[],
  traces: boolean[],
  kind: ProductKind,
): AllergenWord[] {
  return SEARCHES[kind](words)
    .filter((hit) => !isOtherFlour(words, hit))
    .map((hit) => ({
      allergen: hit.meaning,
      isTrace: traces[hit.first] ?? false,
      ...spanOf(text, words, hit),
    }))
    .filter(({ word }) => !ACCENTED_LOOK_ALIKES.has(word.toLowerCase()));
}
