import type { Row } from './columns';
import type { Line } from './lines';
import type { ProductCells, ProductField } from './productFields';

/** The first key that holds something wins. */
const KEYS = Object.entries({
  barcode: ['code'],
  name: ['product_name', 'product_name_fr', 'product_name_en'],
  kind: ['product_type'],
  brands: ['brands'],
  brandOwner: ['brand_owner'],
  packaging: ['packaging'],
  format: ['quantity'],
  ingredients: ['ingredients_text', 'ingredients_text_fr', 'ingredients_text_en'],
  allergens: ['allergens'],
  allergenTags: ['allergens_tags'],
  traces: ['traces'],
  traceTags: ['traces_tags'],
  additives: ['additives_tags'],
  labels: ['labels'],
  labelTags: ['labels_tags'],
  nutriScore: ['nutriscore_grade', 'nutrition_grade_fr'],
  nova: ['nova_group'],
  sourcePage: ['url'],
  modifiedAt: ['last_modified_t'],
}) as [ProductField, string[]][];

const NUTRIENT_NAMES = Object.entries({
  energyKcal: 'energy-kcal',
  energyKj: 'energy',
  fat: 'fat',
  saturates: 'saturated-fat',
  carbohydrate: 'carbohydrates',
  sugars: 'sugars',
  fibre: 'fiber',
  protein: 'proteins',
  salt: 'salt',
}) as [ProductField, string][];

type Json = Record<string, unknown>;

const objectIn = (value: unknown): Json =>
  typeof value === 'object' && value !== null ? (value as Json) : {};

/** The dump is loosely typed: a number may be a string, and a list may be either. */
function textIn(value: unknown): string | undefined {
  if (Array.isArray(value)) return value.filter((item) => typeof item === 'string').join() || undefined;
  return typeof value === 'string' || typeof value === 'number'
    ? String(value).trim() || undefined
    : undefined;
}

function addNutrition(cells: ProductCells, record: Json): void {
  const { per, preparation, nutrients } = objectIn(objectIn(record.nutrition).aggregated_set);
  if (nutrients && preparation !== 'prepared' && (per === '100g' || per === '100ml')) {
    cells.nutritionPer = per;
    for (const [field, name] of NUTRIENT_NAMES) {
      const { source, value } = objectIn(objectIn(nutrients)[name]);
      if (source !== 'estimate') cells[field] = textIn(value);
    }
  } else {
    // The older schema says "100g" for liquids too.
    if (record.nutrition_data_per === '100ml') cells.nutritionPer = '100ml';
    for (const [field, name] of NUTRIENT_NAMES)
      cells[field] = textIn(objectIn(record.nutriments)[`${name}_100g`]);
  }
}

function readRecord({ number: line, text }: Line): Row<ProductField> {
  let record: Json;
  try {
    record = objectIn(JSON.parse(text));
  } catch {
    return { line, fault: 'not valid JSON' };
  }
  const cells: ProductCells = {};
  for (const [field, keys] of KEYS) cells[field] = keys.map((key) => textIn(record[key])).find(Boolean);
  addNutrition(cells, record);
  return { line, cells };
}

/** The rows of Open Food Facts' JSONL dump. */
export async function* readJsonDump(lines: AsyncIterable<Line>): AsyncGenerator<Row<ProductField>> {
  for await (const line of lines) {
    if (line.fault) yield { line: line.number, fault: line.fault };
    else if (line.text.trim()) yield readRecord(line);
  }
}
