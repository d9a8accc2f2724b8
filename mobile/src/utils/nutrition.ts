import type { Nutrient, Nutrition, Product } from '@scanner/domain';
import {
  isDrink,
  type LevelNutrient,
  type NutrientLevel,
  nutrientLevels,
} from '@scanner/domain/ingredients/levels';
import type { TFunction } from 'i18next';

import type { Formats } from '../i18n/formats';

export const LEVEL_TONES = { low: 'good', medium: 'caution', high: 'danger' } as const;

/** Labels are rounded, so a smaller difference may be none. */
const MIN_REDUCTION_PERCENT = 10;

/** The text key of a nutrient outside its table, where "of which sugars" would make no sense. */
export const standaloneName = (
  nutrient: Nutrient,
): `nutrient.${Nutrient | 'saturatesAlone' | 'sugarsAlone'}` =>
  nutrient === 'saturates' || nutrient === 'sugars' ? `nutrient.${nutrient}Alone` : `nutrient.${nutrient}`;

export const isDrinkProduct = ({ categories, nutrition, name }: Product): boolean =>
  nutrition !== null && isDrink(categories, nutrition.per, name);

export const levelsOf = (product: Product): NutrientLevel[] =>
  nutrientLevels(product.nutrition?.values ?? {}, isDrinkProduct(product));

/** An amount given as "less than" may in truth be at a lower level. */
export function levelText(
  { nutrient, level }: NutrientLevel,
  nutrition: Nutrition | null,
  t: TFunction,
): string {
  const isUpperLimit = level !== 'low' && nutrition?.lessThan.includes(nutrient);
  return (isUpperLimit ? '≤ ' : '') + t(`glance.${level}`);
}

/** "< 0.5 g" or "45 kcal", in `quantity` grams or millilitres. Null for a nutrient that the source does not give. */
export function amountText(
  nutrition: Nutrition | null,
  nutrient: Nutrient,
  formats: Formats,
  quantity = 100,
): string | null {
  const per100 = nutrition?.values[nutrient];
  if (!nutrition || per100 === undefined) return null;
  const value = per100 * (quantity / 100);
  const text =
    nutrient === 'energyKcal' ? `${formats.amount(Math.round(value))} kcal` : `${formats.amount(value)} g`;
  return nutrition.lessThan.includes(nutrient) && !text.startsWith('<') ? `< ${text}` : text;
}

/** Where an alternative improves most on a product, measured against each nutrient's "high" threshold. */
export function mainReduction(
  product: Product,
  other: Nutrition | null,
): { nutrient: LevelNutrient; percent: number } | null {
  if (!other || other.per !== product.nutrition?.per) return null;
  const { lessThan } = product.nutrition;
  const [best] = levelsOf(product)
    .filter(({ nutrient, level }) => level !== 'low' && !lessThan.includes(nutrient))
    .map(({ nutrient, amount, highAbove }) => {
      const left = other.values[nutrient] ?? amount;
      const percent = Math.min(Math.round((1 - left / amount) * 100), left > 0 ? 99 : 100);
      return { nutrient, percent, weight: (amount - left) / highAbove };
    })
    .filter(({ percent }) => percent >= MIN_REDUCTION_PERCENT)
    .sort((one, another) => another.weight - one.weight);
  return best ? { nutrient: best.nutrient, percent: best.percent } : null;
}
