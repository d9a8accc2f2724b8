import type { ProductFacts } from '../../products/facts';
import { plainText } from './text';

const HTML_MARK = /<span class="allergen">([^<]*)<\/span>/g;
// Copied from the pack, at times with the formula's number.
const HEADING = /^[\d -]*ingr[ée]dients? ?: */i;
// A marker hugs its words and spans one ingredient, so a stray underscore cannot pair with a distant one.
const MARKED = /_([^_\s,;](?:[^_,;]*[^_\s,;])?)_/;

/** The text without its `_allergen_` markers, and where they were. */
export function readIngredients(
  cell: string | undefined,
): Pick<ProductFacts, 'ingredients' | 'ingredientMarks'> {
  const source = plainText(cell?.replace(HTML_MARK, '_$1_').replace(/__+/g, '_'))?.replace(HEADING, '');
  if (!source) return {};

  let ingredients = '';
  const ingredientMarks: [number, number][] = [];
  source.split(MARKED).forEach((part, index) => {
    if (index % 2 === 1) ingredientMarks.push([ingredients.length, ingredients.length + part.length]);
    ingredients += part.includes('_') ? part.replace(/[ _]*_[ _]*/g, ' ').replace(/ (?=[,.)])/g, '') : part;
    if (index === 0) ingredients = ingredients.trimStart();
  });
  return { ingredients: ingredients.trimEnd(), ingredientMarks };
}
