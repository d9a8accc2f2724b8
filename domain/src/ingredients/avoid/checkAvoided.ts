import { ALLERGENS } from '../../rules/vocabulary';
import type { IngredientFacts } from '../readIngredients';
import type { Span } from '../text/words';
import { type AvoidChoices, hasChoices } from './choices';
import {
  additiveClues,
  allergenClues,
  type Clue,
  cosmeticClues,
  EVIDENCE,
  type Evidence,
  type Label,
  ownWordClues,
  readLabel,
} from './clues';
import { groupClues } from './groups';

export interface AvoidMatch {
  kind: 'allergen' | 'group' | 'additive' | 'cosmetic' | 'word';
  /** The choice, as it is stored. */
  key: string;
  evidence: Evidence;
  /** Where the ingredient text shows it, best evidence first. */
  words: Span[];
}

export interface AvoidCheck {
  /** Strongest evidence first. */
  matches: AvoidMatch[];
  /** The data without which some choice could not be checked. Null never means that the product is suitable. */
  missing: 'allergens' | 'ingredients' | null;
}

const byEvidence = (a: { evidence: Evidence }, b: { evidence: Evidence }): number =>
  EVIDENCE.indexOf(a.evidence) - EVIDENCE.indexOf(b.evidence);

function missingData({ facts, isReadable }: Label, choices: AvoidChoices): AvoidCheck['missing'] {
  if (isReadable()) return null;
  const declaresAllergens = ALLERGENS.some((allergen) => facts.allergens.includes(allergen));
  if (choices.allergens.length > 0 && !declaresAllergens) return 'allergens';
  const applicable =
    facts.kind === 'beauty'
      ? { ...choices, additives: [] }
      : {
          ...choices,
          cosmetics: [],
          groups: choices.groups.filter((group) => group !== 'fragranceAllergens'),
        };
  return hasChoices(applicable) ? 'ingredients' : null;
}

/** Compares a product with "What I avoid". */
export function checkAvoided(facts: IngredientFacts, choices: AvoidChoices): AvoidCheck {
  if (!hasChoices(choices)) return { matches: [], missing: null };
  const label = readLabel(facts);

  function match<Key extends string>(
    kind: AvoidMatch['kind'],
    keys: Key[],
    find: (label: Label, key: Key) => Clue[],
  ): AvoidMatch[] {
    return keys.flatMap((key) => {
      const clues = find(label, key).sort(byEvidence);
      const spans = new Map(clues.flatMap(({ span }) => (span ? [[span.start, span] as const] : [])));
      return clues[0] ? { kind, key, evidence: clues[0].evidence, words: [...spans.values()] } : [];
    });
  }

  const matches = [
    ...match('allergen', choices.allergens, allergenClues),
    ...match('group', choices.groups, groupClues),
    ...match('additive', choices.additives, additiveClues),
    ...match('cosmetic', choices.cosmetics, cosmeticClues),
    ...match('word', choices.words, ownWordClues),
  ];
  return { matches: matches.sort(byEvidence), missing: missingData(label, choices) };
}
