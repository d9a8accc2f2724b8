import { lazy } from '../caching';
import type { Allergen } from '../rules/vocabulary';
import type { ProductKind } from '../schemas/product';
import { mergeAdditives } from './additives/codes';
import { type AdditiveWord, findAdditives } from './additives/findAdditives';
import { type AllergenWord, findAllergens } from './allergens/findAllergens';
import { markTraces } from './allergens/traces';
import { isReadableText } from './text/readable';
import { splitWords, type Word } from './text/words';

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

/** A text whose parts are read on demand: a list row that asks about milk never builds the additives' index. */
export interface IngredientText {
  text: string;
  words: Word[];
  /** For each word, whether it is in a warning about traces. */
  traces: () => boolean[];
  allergenWords: () => AllergenWord[];
  additiveWords: () => AdditiveWord[];
  isReadable: () => boolean;
}

export function parseIngredientText(ingredients: string | null, kind: ProductKind): IngredientText {
  const text = ingredients ?? '';
  const words = splitWords(text);
  const traces = lazy(() => markTraces(words));
  const allergenWords = lazy(() => findAllergens(text, words, traces(), kind));
  const additiveWords = lazy(() => (kind === 'food' ? findAdditives(text, words) : []));
  const isReadable = (): boolean =>
    isReadableText(text, words, kind, () => [...allergenWords(), ...additiveWords()]);
  return { text, words, traces, allergenWords, additiveWords, isReadable };
}

const NOTHING_READ: IngredientReading = {
  isReadable: false,
  namedAllergens: [],
  namedTraces: [],
  allergenWords: [],
  additives: [],
  additiveWords: [],
};

/** The allergens, traces and additives that an ingredient text names, with the words that name them. */
export function readIngredients(ingredients: string | null, kind: ProductKind): IngredientReading {
  if (!ingredients) return NOTHING_READ;
  const parsed = parseIngredientText(ingredients, kind);
  const allergenWords = parsed.allergenWords();
  const additiveWords = parsed.additiveWords();
  const mentioned = new Set(allergenWords.map(({ allergen }) => allergen));
  const named = new Set(allergenWords.filter(({ isTrace }) => !isTrace).map(({ allergen }) => allergen));
  return {
    isReadable: parsed.isReadable(),
    namedAllergens: [...named],
    namedTraces: [...mentioned].filter((allergen) => !named.has(allergen)),
    allergenWords,
    additives: mergeAdditives(additiveWords.map(({ code }) => code)),
    additiveWords,
  };
}
