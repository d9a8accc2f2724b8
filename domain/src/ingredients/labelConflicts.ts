import { foldText } from '../rules/text';
import { additiveClues, allergenClues, type Clue, type Label, readLabel } from './avoid/clues';
import { groupClues } from './avoid/groups';
import type { IngredientFacts } from './readIngredients';

export interface LabelConflict {
  label: string;
  /** The allergen, group or E number that contradicts the label. */
  key: string;
  /** The ingredient that names it. Null when only the source declares it. */
  word: string | null;
}

/** These can be made gluten-free, and then rightly carry the label. */
const MAY_BE_GLUTEN_FREE =
  /avoine|\boat|avena|aveia|hafer|haver|malt|orge|barley|amidon|starch|starke|glucose|dextr|deglut/;
const COLOUR = /^E1(?!70|01)\d\d[a-h]?$/;
const PRESERVATIVE = /^E2([0-5]\d|8[0-5])$/;

function glutenClues(label: Label): Clue[] {
  const itemOf = (start: number, end: number): string =>
    /[^,;.(]*$/.exec(label.text.slice(Math.max(start - 30, 0), end))?.[0] ?? '';
  return allergenClues(label, 'gluten').filter(
    ({ span }) => !span || !MAY_BE_GLUTEN_FREE.test(foldText(itemOf(span.start, span.end))),
  );
}

function additivesLike(label: Label, codes: RegExp): Record<string, Clue[]> {
  return Object.fromEntries(
    label
      .additives()
      .filter((code) => codes.test(code))
      .map((code) => [code, additiveClues(label, code)]),
  );
}

/** By the label as it is stored: a common label's id, or the English text of an open-data tag. */
const CONTRADICTIONS: Record<string, (label: Label) => Record<string, Clue[]>> = {
  'No milk': (label) => ({ milk: allergenClues(label, 'milk') }),
  'No soy': (label) => ({ soybeans: allergenClues(label, 'soybeans') }),
  'No eggs': (label) => ({ eggs: allergenClues(label, 'eggs') }),
  'no-gluten': (label) => ({ gluten: glutenClues(label) }),
  vegan: (label) => ({
    milk: allergenClues(label, 'milk'),
    eggs: allergenClues(label, 'eggs'),
    animalProducts: groupClues(label, 'animalProducts'),
  }),
  vegetarian: (label) => ({ meatAndFish: groupClues(label, 'meatAndFish') }),
  'no-palm-oil': (label) => ({ palmOil: groupClues(label, 'palmOil') }),
  'no-colorings': (label) => additivesLike(label, COLOUR),
  'no-preservatives': (label) => additivesLike(label, PRESERVATIVE),
};

/** The claims, such as "vegan", that a product's own data contradict. Traces contradict none. */
export function findLabelConflicts(facts: IngredientFacts & { labels: readonly string[] }): LabelConflict[] {
  const claims = Object.keys(CONTRADICTIONS).filter((claim) => facts.labels.includes(claim));
  if (claims.length === 0) return [];
  const label = readLabel(facts);
  return claims.flatMap((claim) =>
    Object.entries(CONTRADICTIONS[claim]?.(label) ?? {})
      .flatMap(([key, clues]) =>
        clues
          .filter(({ evidence }) => evidence === 'declared' || evidence === 'named')
          .map(({ span }) => ({ label: claim, key, word: span?.word ?? null })),
      )
      .slice(0, 1),
  );
}
