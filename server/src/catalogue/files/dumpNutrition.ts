import { type Json, objectIn, objectsIn, textIn } from './json';
import type { ProductCells, ProductField } from './productFields';

const NUTRIENT_NAMES: [ProductField, string][] = [
  ['energyKcal', 'energy-kcal'],
  ['energyKj', 'energy'],
  ['energyKj', 'energy-kj'],
  ['fat', 'fat'],
  ['saturates', 'saturated-fat'],
  ['carbohydrate', 'carbohydrates'],
  ['sugars', 'sugars'],
  ['fibre', 'fiber'],
  ['protein', 'proteins'],
  ['salt', 'salt'],
  ['alcohol', 'alcohol'],
  ['polyols', 'polyols'],
];

/** As a spreadsheet would write it: "<0.5g". */
function amountCell(modifier: unknown, value: unknown, unit?: unknown): string | undefined {
  const amount = textIn(value);
  return amount && `${textIn(modifier) ?? ''}${amount}${textIn(unit) ?? ''}`;
}

const isPer100 = ({ per }: Json): boolean => per === '100g' || per === '100ml';

/** The aggregated set is for the prepared product whenever the pack gives both tables. */
function setAsSold(nutrition: Json): Json | undefined {
  const sets = [objectIn(nutrition.aggregated_set), ...objectsIn(nutrition.input_sets)].filter(
    ({ nutrients, preparation, source }) => nutrients && preparation !== 'prepared' && source !== 'estimate',
  );
  return sets.find(isPer100) ?? sets.find(({ per }) => per === 'serving');
}

/** Adds the table of the product as sold, from either of the dump's two schemas, without estimates. */
export function addNutritionCells(cells: ProductCells, record: Json): void {
  const set = setAsSold(objectIn(record.nutrition));
  if (set) {
    const quantity = isPer100(set) ? undefined : amountCell('', set.per_quantity, set.per_unit);
    cells.nutritionPer = quantity ?? textIn(set.per);
    for (const [field, name] of NUTRIENT_NAMES) {
      const { source, modifier, value, unit } = objectIn(objectIn(set.nutrients)[name]);
      if (source !== 'estimate') cells[field] ??= amountCell(modifier, value, unit);
    }
    return;
  }
  // The older schema says "100g" for liquids too.
  if (record.nutrition_data_per === '100ml') cells.nutritionPer = '100ml';
  const amounts = objectIn(record.nutriments);
  for (const [field, name] of NUTRIENT_NAMES)
    cells[field] ??= amountCell(amounts[`${name}_modifier`], amounts[`${name}_100g`]);
}
