import type { Allergen } from '../rules/vocabulary';
import type { ProductKind } from '../schemas/product';
import { mergeAdditives } from './additives/codes';
import { type AdditiveWord, findAdditives } from './additives/findAdditives';
import { type AllergenWord, findAllergens } from './allergens/findAllergens';
import { isReadableText } from './text/readable';
import { splitWords } from './text/words';

/** What a product's source says of its contents. */
export interface IngredientFacts {
  kind: ProductKind;
  ingredients: string | null;
  allergens: readonly string[];
  traces: readonly string[];
  additives: readonly string[];
}

export interface IngredientReading {
  /** False without a text, or in a language that the tables do not cover: finding nothing then means nothing. */
  isReadable: boolean;
  namedAllergens: Allergen[];
  /** Named only in a warning about traces. */
  namedTraces: Allergen[];
  allergenWords: AllergenWord[];
  additives: string[];
  additiveWords: AdditiveWord[];
}

export function readIngredients(ingredients: string | null, kind: ProductKind): IngredientReading {
  const text = ingredients ?? '';
  const words = splitWords(text);
  const allergenWords = findAllergens(text, words, kind);
  const additiveWords = kind === 'food' ? findAdditives(text, words) : [];
  const mentioned = new Set(allergenWords.map(({ allergen }) => allergen));
  const named = new Set(allergenWords.filter(({ isTrace }) => !isTrace).map(({ allergen }) => allergen));
  return {
    isReadable: isReadableText(text, words, kind, [...allergenWords, ...additiveWords]),
    namedAllergens: [...named],
    namedTraces: [...mentioned].filter((allergen) => !named.has(allergen)),
    allergenWords,
    additives: mergeAdditives(additiveWords.map(({ code }) => code)),
    additiveWords,
  };
}
