import type { Row } from './columns';
import { addNutritionCells } from './dumpNutrition';
import { type Json, objectIn, objectsIn, textIn } from './json';
import type { Line } from './lines';
import type { ProductCells, ProductField } from './productFields';

/** The first key that holds something wins. */
const KEYS = Object.entries({
  barcode: ['code'],
  name: ['product_name', 'product_name_en', 'abbreviated_product_name'],
  frenchName: ['product_name_fr'],
  genericName: ['generic_name_fr', 'generic_name'],
  kind: ['product_type'],
  brands: ['brands'],
  brandOwner: ['brand_owner'],
  packaging: ['packaging'],
  packagingParts: ['packaging_tags'],
  format: ['quantity'],
  ingredients: ['ingredients_text', 'ingredients_text_en'],
  frenchIngredients: ['ingredients_text_fr'],
  allergens: ['allergens'],
  allergenTags: ['allergens_tags'],
  traces: ['traces'],
  traceTags: ['traces_tags'],
  additives: ['additives_tags'],
  labels: ['labels'],
  labelTags: ['labels_tags'],
  categories: ['categories_tags'],
  countries: ['countries_tags'],
  popularity: ['unique_scans_n'],
  serving: ['serving_size'],
  nutriScore: ['nutriscore_grade', 'nutrition_grade_fr'],
  nova: ['nova_group'],
  sourcePage: ['url'],
  frontPhoto: ['image_front_url'],
  modifiedAt: ['last_modified_t'],
} satisfies Partial<Record<ProductField, string[]>>) as [ProductField, string[]][];

/** "en:glass" and "en:jar" make "en:glass-jar". */
function addPackagings(cells: ProductCells, record: Json): void {
  const parts = objectsIn(record.packagings).map(({ material, shape }) =>
    textIn([material, shape].filter((tag) => tag !== 'en:unknown'))?.replace(/,([a-z]{2}:)?/, '-'),
  );
  cells.packagingParts = textIn(parts) ?? cells.packagingParts;
}

/** The newer schema has `selected.front.fr` where the older has `front_fr`. */
function addFrontPhoto(cells: ProductCells, record: Json): void {
  const images = objectIn(record.images);
  const fronts = { ...objectIn(objectIn(images.selected).front) };
  for (const key in images) if (key.startsWith('front')) fronts[key.slice('front_'.length)] = images[key];
  const front = objectIn(fronts.fr ?? fronts[textIn(record.lang) ?? ''] ?? Object.values(fronts)[0]);
  if (!(Number(textIn(front.imgid)) > 0)) return;
  cells.frontPhoto = textIn(front.imgid);
  cells.frontPhotoAngle = textIn(objectIn(front.generation).angle ?? front.angle);
}

/** One line of Open Food Facts' JSONL dump. */
export function readDumpLine({ number: line, text }: Line): Row<ProductField> {
  let record: Json;
  try {
    record = objectIn(JSON.parse(text));
  } catch {
    return { line, fault: 'not valid JSON' };
  }
  const cells: ProductCells = {};
  for (const [field, keys] of KEYS) for (const key of keys) cells[field] ??= textIn(record[key]);
  addPackagings(cells, record);
  addFrontPhoto(cells, record);
  addNutritionCells(cells, record);
  return { line, cells };
}
