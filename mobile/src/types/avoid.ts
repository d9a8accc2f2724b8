import type { Language } from '@scanner/domain';
import type { AvoidCheck, AvoidMatch } from '@scanner/domain/ingredients';
import type { AvoidChoices } from '@scanner/domain/ingredients/choices';

/** One entry of "What I avoid", with the list that holds it. */
export type AvoidChoice = {
  [List in keyof AvoidChoices]: { list: List; key: AvoidChoices[List][number] };
}[keyof AvoidChoices];

/** A product compared with "What I avoid". Having no match never means that it is suitable. */
export interface AvoidVerdict {
  matches: AvoidMatch[];
  /** For a cosmetic, whose Latin names say little: "sweet almond" for Prunus Amygdalus Dulcis. */
  plainNameOf?: (word: string, language: Language) => string | null;
  /** "unchecked": the data may exist, but this phone does not have it. */
  missing: AvoidCheck['missing'] | 'unchecked';
}

export type AvoidOption = AvoidChoice & { name: string };
