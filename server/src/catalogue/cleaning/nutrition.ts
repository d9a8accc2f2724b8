import { type Nutrient, NUTRIENTS, type Serving } from '@scanner/domain';
import { isDrink } from '@scanner/domain/ingredients/levels';

import type { ProductFacts } from '../../products/facts';
import type { ProductCells } from '../files/productFields';
import { GRAMS, KCAL, KJ_AS_KCAL, readAmount, type Reading, readQuantity } from './amounts';
import { memoize } from './memoize';
import { type Amounts, impossibleAmong, isEnergyContradicted, isEstimate } from './plausibility';
import type { RowContext } from './rowContext';

const VOLUME = /\d\s?([mcd]?l|litres?|liters?|fl\.? ?oz)\b/i;
const MASS = /\d\s?(k?g|gr|grammes?|grams?|oz|lbs?)\b/i;
const PER_100 = /^\D*100(?!\d)/;
/** "1,431" is ambiguous: the comma can be a thousands separator or a decimal mark. */
const AMBIGUOUS_KJ = /^[1-3][.,]\d{3}(?![\d.,e])/i;

/** What a row's amounts are for. The unit is absent when the row does not say. */
type Basis = Pick<Serving, 'amount'> & Partial<Serving>;

function unitIn(text = ''): Basis['unit'] {
  const [isVolume, isMass] = [VOLUME.test(text), MASS.test(text)];
  if (isVolume === isMass) return undefined;
  return isVolume ? 'ml' : 'g';
}

const namesDrink = memoize((categories) => isDrink(categories.split(','), '100g'));

function unitOfProduct({ format, categories }: ProductCells): Basis['unit'] {
  if (format) return unitIn(format);
  return categories && namesDrink(categories) ? 'ml' : undefined;
}

/** Undefined for amounts per serving, when the serving's size is unknown. */
function readBasis(cells: ProductCells, context: RowContext, serving?: Serving): Basis | undefined {
  const { nutritionPer } = cells;
  const { per100Heading, isOpen } = context;
  if (nutritionPer && !per100Heading && !PER_100.test(nutritionPer))
    return readQuantity(nutritionPer) ?? (/serving|portion/i.test(nutritionPer) ? serving : undefined);
  // Open Food Facts uses "_100g" for liquids too, so the unit is inferred from the product's format or category.
  const implied = isOpen ? unitOfProduct(cells) : unitIn(per100Heading?.replace('_100g', ''));
  return { amount: 100, unit: unitIn(nutritionPer) ?? implied };
}

function readCell(nutrient: Nutrient, cells: ProductCells): Reading | undefined {
  const { [nutrient]: cell, energyKj } = cells;
  if (cell) return readAmount(cell, nutrient === 'energyKcal' ? KCAL : GRAMS);
  if (nutrient !== 'energyKcal' || !energyKj) return undefined;
  return AMBIGUOUS_KJ.test(energyKj) ? { value: NaN, isUpperLimit: false } : readAmount(energyKj, KJ_AS_KCAL);
}

function round(nutrient: Nutrient, amount: number): number {
  const scale = nutrient === 'energyKcal' ? 1 : amount < 0.1 ? 1000 : 100;
  return Math.round(amount * scale) / scale;
}

/** Adds the serving, and the amounts in 100 g or ml that can be true. */
export function addNutrition(facts: ProductFacts, cells: ProductCells, context: RowContext): void {
  const { warn } = context;
  const serving = (facts.serving = cells.serving ? readQuantity(cells.serving) : undefined);
  const basis = readBasis(cells, context, serving);
  const amounts: Amounts = {};
  const upperLimits: Nutrient[] = [];

  for (const nutrient of NUTRIENTS) {
    const reading = readCell(nutrient, cells);
    if (!reading) continue;
    if (!basis) return warn('nutrition: per serving, with no serving_size in g or ml');
    const name = nutrient === 'energyKcal' ? 'energy' : nutrient;
    if (Number.isNaN(reading.value)) warn(`${name}: not a plain number`);
    else if (isEstimate(nutrient, reading.value, cells, serving)) warn('nutrition: an estimate');
    else amounts[nutrient] = round(nutrient, reading.value * (100 / basis.amount));
    if (reading.isUpperLimit) upperLimits.push(nutrient);
  }

  const impossible = impossibleAmong(amounts);
  if (impossible.length > 0) warn('nutrition: amounts that 100 g cannot hold');
  for (const nutrient of impossible) amounts[nutrient] = undefined;
  if (isEnergyContradicted(amounts, cells)) {
    warn('energy: contradicted by fat, carbohydrate and protein');
    amounts.energyKcal = undefined;
  }

  for (const nutrient of NUTRIENTS) {
    const amount = amounts[nutrient];
    if (amount === undefined) continue;
    facts[nutrient] = upperLimits.includes(nutrient) ? { below: amount } : amount;
    facts.nutritionPer = basis?.unit && `100${basis.unit}`;
  }
}
