import { additiveCode, readIngredients } from '../src/ingredients';
import { familyCode } from '../src/ingredients/additives/codes';
import { explainAdditive } from '../src/ingredients/additives/explain';
import { flatten, inherited, readProducts, readTaxonomy, type TaxonomyEntry } from './realData';

/** Something that Open Food Facts' parse of a label implies. */
export interface Implied {
  key: string;
  /** The ingredient that implies it. */
  text: string;
  isFound: boolean;
  isReadable: boolean;
}

export interface Agreement {
  /** Found as an ingredient or as a trace: the parse lists some warnings about traces as ingredients. */
  allergens: Implied[];
  /** Everything that the taxonomy numbers, vitamins and gelatine included. */
  numbered: Implied[];
  /** Those that are additives in the EU. */
  additives: Implied[];
  /** The words that named an allergen which the parse does not imply. */
  extraWords: Set<string>;
}

const VITAMIN = /vitami/i;

function codesOf(entry: TaxonomyEntry | undefined): string[] {
  const name = entry?.names.en?.[0] ?? '';
  if (/^E\d{3}/.test(name)) return [additiveCode(name)];
  return entry?.parents.filter((parent) => parent !== entry).flatMap(codesOf) ?? [];
}

/** Reads 1,000 real labels from their text alone, and compares with Open Food Facts' parse of them. */
export function measureAgreement(): Agreement {
  const { find } = readTaxonomy('off-additives.txt', 'off-ingredients.txt');
  const agreement: Agreement = { allergens: [], numbered: [], additives: [], extraWords: new Set() };

  for (const product of readProducts('off-fr-1000-popular.jsonl')) {
    const label = product.ingredients_text?.replaceAll('_', '') ?? '';
    const { isReadable, allergenWords, additives } = readIngredients(label, 'food');
    const implied = (keysOf: typeof codesOf, found: string[]): Implied[] => {
      const pairs = flatten(product.ingredients).flatMap(({ id, text }) =>
        keysOf(find(id)).map((key) => [key, text] as const),
      );
      return [...new Map(pairs)].map(([key, text]) => ({
        key,
        text,
        isReadable,
        isFound: found.includes(key),
      }));
    };

    const allergens = implied(
      (entry) => inherited(entry, 'allergens'),
      allergenWords.map(({ allergen }) => allergen),
    );
    const numbered = implied(codesOf, [...additives, ...additives.map(familyCode)]);
    agreement.allergens.push(...allergens);
    agreement.numbered.push(...numbered);
    agreement.additives.push(
      ...numbered.filter(({ key, text }) => explainAdditive(key, 'en') && !VITAMIN.test(text)),
    );
    for (const { allergen, isTrace, word } of allergenWords) {
      if (!isTrace && !allergens.some(({ key }) => key === allergen))
        agreement.extraWords.add(word.toLowerCase());
    }
  }
  return agreement;
}
