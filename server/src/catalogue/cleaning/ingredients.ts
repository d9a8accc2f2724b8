import type { ProductKind } from '@scanner/domain';

import type { ProductFacts } from '../../products/facts';
import { plainText } from './text';

const HTML_MARK = /<span class="allergen">([^<]*)<\/span>/g;
// Copied from the pack, at times with the formula's number.
const HEADING = /^[\d -]*((liste des )?ingr[ée]dients?( ?\/ ?ingr[ée]dients?| ?\(?inci\)?)?|inci)\s?:\s*/i;
// Pasted from Open Food Facts' own page.
const TAG_PREFIX = /(?<=^|[ ,:])(en|fr):(?=[a-z])/g;
// A marker hugs its words and spans one ingredient, so a stray underscore cannot pair with a distant one.
const MARKED = /_([^_\s,;](?:[^_,;]*[^_\s,;])?)_/;

/** A cosmetic's list may have one ingredient a line. Beside other separators, a line break is only wrapping. */
function withLinesAsItems(cell: string): string {
  const list = cell
    .replace(HEADING, '')
    .replace(/^ingr[ée]dients\s/i, '')
    .trim();
  if (/[;•·]|,(?!(?<=\d,)\d|(?<=\bN,)N)/.test(list)) return list;
  return list
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(', ');
}

/** The text without its `_allergen_` markers, and where they were. */
export function readIngredients(
  cell: string | undefined,
  kind: ProductKind | undefined,
): Pick<ProductFacts, 'ingredients' | 'ingredientMarks'> | undefined {
  const list = cell && kind === 'beauty' ? withLinesAsItems(cell) : cell;
  const source = plainText(list?.replace(HTML_MARK, '_$1_').replace(/__+/g, '_'))
    ?.replace(HEADING, '')
    .replace(TAG_PREFIX, '');
  if (!source) return undefined;

  let ingredients = '';
  const ingredientMarks: [number, number][] = [];
  source.split(MARKED).forEach((part, index) => {
    if (index % 2 === 1) ingredientMarks.push([ingredients.length, ingredients.length + part.length]);
    ingredients += part.includes('_') ? part.replace(/[ _]*_[ _]*/g, ' ').replace(/ (?=[,.)])/g, '') : part;
    if (index === 0) ingredients = ingredients.trimStart();
  });
  return { ingredients: ingredients.trimEnd(), ingredientMarks };
}
