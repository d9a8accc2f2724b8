import type { Allergen } from '../../rules/vocabulary';
import type { ProductKind } from '../../schemas/product';
import { lexiconSearch } from '../text/lexicon';
import { type Span, spanOf, type Word } from '../text/words';
import { ANIMAL_WORDS } from './animalWords';
import { INCI_ALLERGEN_STEMS, INCI_ALLERGEN_WORDS, INCI_PLANT_MILKS } from './inciWords';
import { ACCENTED_LOOK_ALIKES, LOOK_ALIKE_WORDS } from './lookAlikeWords';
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

export function findAllergens(
  text: string,
  words: Word[],
  traces: boolean[],
  kind: ProductKind,
): AllergenWord[] {
  return SEARCHES[kind](words)
    .map((hit) => ({
      allergen: hit.meaning,
      isTrace: traces[hit.first] ?? false,
      ...spanOf(text, words, hit),
    }))
    .filter(({ word }) => !ACCENTED_LOOK_ALIKES.has(word.toLowerCase()));
}
