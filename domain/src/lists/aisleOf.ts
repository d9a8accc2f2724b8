import { foldText } from '../rules/text';
import type { Language } from '../rules/vocabulary';
import { BROAD_CATEGORIES, CATEGORIES, OVERRIDING_CATEGORIES } from './aisleCategories';
import { type Aisle, termsOf } from './aisles';
import { findGrocery } from './findGrocery';

const FROZEN = /\b(surgel|congel[ae]d?[aeo]?s?\b|frozen|tiefkuhl|tk\b|diepvries)/;
const TINNED = /\b(en conserve|en boite|tinned|canned|in scatola|e[nm] lata|in blik)\b/;

const overriding = new Map(termsOf(OVERRIDING_CATEGORIES));
const specific = new Map(termsOf(CATEGORIES));
const broad = new Map(termsOf(BROAD_CATEGORIES));

export function aisleOfText(text: string, language: Language): Aisle | null {
  const folded = foldText(text);
  if (FROZEN.test(folded)) return 'frozen';
  if (TINNED.test(folded)) return 'pantry';
  return findGrocery(text, language)?.aisle ?? null;
}

interface Categorised {
  /** Open Food Facts' tags, from the general to the specific, with or without their language. */
  categories: readonly string[];
  name: string;
  kind: string;
}

export function aisleOfProduct({ categories, name, kind }: Categorised): Aisle | null {
  const tags = categories.map((tag) => tag.slice(tag.indexOf(':') + 1)).reverse();
  const lookUp = (table: Map<string, Aisle>): Aisle | undefined =>
    table.get(tags.find((tag) => table.has(tag)) ?? '');

  if (kind === 'beauty') return lookUp(overriding) ?? 'hygiene';
  return lookUp(overriding) ?? lookUp(specific) ?? lookUp(broad) ?? aisleOfText(name, 'fr');
}
