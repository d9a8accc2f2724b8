import { ALLERGENS, foldText } from '@scanner/domain';
import { type DeclaredAllergens, readAllergenCell } from '@scanner/domain/ingredients';

import { memoize } from './memoize';
import { distinct, plainText, shortText, splitList } from './text';

type DeclarationCells = Partial<Record<'allergens' | 'allergenTags' | 'traces' | 'traceTags', string>>;

/** The whole cell must say it: "sans gluten" and "N/A" do not mean that there is no allergen. */
const NONE =
  /^(en:)?(none|aucune?|neant|rien|((ne contient )?(aucune? |pas d'|pas de )|sans |no )(allergene?|trace)s?)\.?$/;

const isAllergen = (name: string): boolean => (ALLERGENS as readonly string[]).includes(name);
const tidyNames = (names: string[]): string[] =>
  names.flatMap((name) => (isAllergen(name) ? name : (shortText(name) ?? [])));

const readCell = memoize((cell): DeclaredAllergens & { saysNone: boolean } => {
  const { allergens, traces } = readAllergenCell(splitList(cell).map(plainText).join(';'));
  return { allergens: tidyNames(allergens), traces: tidyNames(traces), saysNone: NONE.test(foldText(cell)) };
});

/**
 * What the cells declare: one of the 14 allergens where they name one, else their own words. An empty
 * list is a maker's "none". Open data cannot say that, since anyone may have typed it.
 */
export function readDeclarations(cells: DeclarationCells, isOpen: boolean): Partial<DeclaredAllergens> {
  const contained = [readCell(cells.allergens ?? ''), readCell(cells.allergenTags ?? '')];
  const possible = [readCell(cells.traces ?? ''), readCell(cells.traceTags ?? '')];
  const none = (read: typeof contained): [] | undefined =>
    !isOpen && read.some((cell) => cell.saysNone) ? [] : undefined;
  const traces = [
    ...possible.flatMap((cell) => [...cell.allergens, ...cell.traces]),
    ...contained.flatMap((cell) => cell.traces),
  ];
  return {
    allergens: distinct(contained.flatMap((cell) => cell.allergens)) ?? none(contained),
    traces: distinct(traces) ?? none(possible),
  };
}
