import { NUTRIENTS } from '../rules/vocabulary';
import { product as productSchema, type Nutrition, type Product } from '../schemas/product';
import { parseTolerantly } from '../schemas/tolerant';

/** Values are positional, as field names would double the size. Phones store this order: only append. */
const COLUMNS = [
  ...['name', 'brand', 'makerName', 'format', 'packaging', 'ingredients', 'ingredientMarks', 'allergenWords'],
  ...['namedAllergens', 'namedTraces', 'allergens', 'traces', 'additiveWords', 'additives', 'categories'],
  ...[
    'labels',
    'nutrition',
    'serving',
    'nutriScore',
    'nova',
    'kind',
    'source',
    'credits',
    'nutriScoreApplies',
  ],
  ...['ingredientsReadable', 'declaresNoAllergens', 'declaresNoTraces', 'makerId', 'maker', 'makerKey'],
  ...['storeUrl', 'makerStoreUrl', 'scoreAvg', 'voteCount', 'dataUpdatedOn', 'criterionScores', 'aisle'],
];

type PackedNutrition = [per: string, values: (number | null)[], lessThan: string[]];
type PackedWord = [start: number, length: number, meaning: string, isTrace?: 1];

const packNutrition = ({ per, values, lessThan }: Nutrition): PackedNutrition => [
  per,
  NUTRIENTS.map((name) => values[name] ?? null),
  lessThan,
];

function unpackNutrition([per, amounts, lessThan]: PackedNutrition): object {
  const values = NUTRIENTS.map((name, at) => [name, amounts[at]] as const);
  return {
    per,
    lessThan,
    values: Object.fromEntries(values.filter(([, amount]) => typeof amount === 'number')),
  };
}

/** A product without its photo. `tier` orders search results, from 0 for the likeliest. */
export function toOfflineLine(product: Product, tier: number): string {
  const packed: Record<string, unknown> = {
    ...product,
    nutrition: product.nutrition && packNutrition(product.nutrition),
    allergenWords: product.allergenWords.map(({ start, end, allergen, isTrace }): PackedWord =>
      isTrace ? [start, end - start, allergen, 1] : [start, end - start, allergen],
    ),
    additiveWords: product.additiveWords.map(({ start, end, code }): PackedWord => [
      start,
      end - start,
      code,
    ]),
  };
  return product.barcode + JSON.stringify([tier, ...COLUMNS.map((name) => packed[name])]);
}

function splitLine(line: string): { barcode: string; tier: number; values: unknown[] } {
  const start = line.indexOf('[');
  const [tier, ...values] = JSON.parse(line.slice(start)) as [number, ...unknown[]];
  return { barcode: line.slice(0, start), tier, values };
}

/** What a search needs of a line, without the cost of checking all the rest. */
export function namesInOfflineLine(
  line: string,
): Pick<Product, 'barcode' | 'name' | 'brand' | 'makerName' | 'format'> & { tier: number } {
  const { barcode, tier, values } = splitLine(line);
  const [name, brand, makerName, format] = values as [string, string, string, string];
  return { barcode, tier, name, brand, makerName, format };
}

export function fromOfflineLine(line: string): Product {
  const { barcode, values } = splitLine(line);
  const packed = Object.fromEntries(COLUMNS.map((name, at) => [name, values[at]])) as {
    ingredients: string | null;
    criterionScores: unknown;
    nutrition: PackedNutrition | null;
    allergenWords: PackedWord[];
    additiveWords: PackedWord[];
  };
  const spanOf = ([start, length]: PackedWord): object => ({
    start,
    end: start + length,
    word: packed.ingredients?.slice(start, start + length),
  });
  return parseTolerantly(productSchema, {
    ...packed,
    barcode,
    status: 'verified',
    photoUrl: null,
    criterionScores: packed.criterionScores ?? undefined,
    nutrition: packed.nutrition && unpackNutrition(packed.nutrition),
    allergenWords: packed.allergenWords.map((word) => ({
      ...spanOf(word),
      allergen: word[2],
      isTrace: word[3] === 1,
    })),
    additiveWords: packed.additiveWords.map((word) => ({ ...spanOf(word), code: word[2] })),
  });
}
