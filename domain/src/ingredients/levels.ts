import { foldText } from '../rules/text';
import type { Nutrient } from '../rules/vocabulary';

export const LEVEL_NUTRIENTS = ['sugars', 'saturates', 'fat', 'salt'] as const;
export type LevelNutrient = (typeof LEVEL_NUTRIENTS)[number];

export interface NutrientLevel {
  nutrient: LevelNutrient;
  amount: number;
  level: 'low' | 'medium' | 'high';
  lowUpTo: number;
  highAbove: number;
}

type Thresholds = Record<LevelNutrient, [lowUpTo: number, highAbove: number]>;

/** The UK's front-of-pack thresholds of 2016, in grams per 100 g of food or 100 ml of drink. */
const FOOD: Thresholds = { sugars: [5, 22.5], saturates: [1.5, 5], fat: [3, 17.5], salt: [0.3, 1.5] };
const DRINK: Thresholds = {
  sugars: [2.5, 11.25],
  saturates: [0.75, 2.5],
  fat: [1.5, 8.75],
  salt: [0.3, 0.75],
};

const DRINK_CATEGORY =
  /^(beverages|drinks|milks|laits?|waters|eaux|sodas|beers|bieres|wines|vins|cidres|(fruit )?juices|jus( .*)?|boissons?( .*)?|(dairy|carbonated|plant based) (drinks|beverages)|(plant based )?milk (substitutes|alternatives))$/;
/** Open Food Facts files these under beverages, though they are not drunk as sold. */
const UNPREPARED_CATEGORY =
  /^(syrups|sirops|flavoured syrups|(instant|dehydrated) beverages|beverage preparations|.* powders|.* en poudre|(ground|instant) coffees|coffee (beans|capsules|pods)|tea bags|(condensed|evaporated) milks|coconut (milks and )?creams|.* for cooking)$/;
const DRY_OR_BREWED_CATEGORY = /^(teas|herbal teas|coffees|hot beverages)$/;
const READY_TO_DRINK_CATEGORY = /^(iced (teas|coffees)|(dairy|coffee) drinks|tea based beverages)$/;
const DRINK_NAME =
  /\b(boisson|drink|jus|juice|nectar|smoothie|soda|cola|limonade|tonic|eau|water|lait|milk|biere|beer|cidre|vin|wine|kombucha|iced? tea|the glace|a boire)\b/;
const FOOD_NAME =
  /\b(huile|oil|vinaigre|vinaigrette|vinegar|sauce|soupe|soup|veloute|bouillon|sirop|syrup|creme|cream|sorbet|lait (de coco|concentre)|coconut milk)\b|^glace/;

/** Oil, soup and ice cream are measured per 100 ml too, so the category decides. Without one, the name does. */
export function isDrink(categories: readonly string[], per: '100g' | '100ml', name = ''): boolean {
  const names = categories.map((category) =>
    foldText(category)
      .replace(/^[a-z]{2}:/, '')
      .replaceAll('-', ' '),
  );
  const isIn = (pattern: RegExp): boolean => names.some((category) => pattern.test(category));
  if (isIn(UNPREPARED_CATEGORY)) return false;
  if (isIn(DRY_OR_BREWED_CATEGORY)) return per === '100ml' || isIn(READY_TO_DRINK_CATEGORY);
  if (isIn(DRINK_CATEGORY)) return true;
  const description = [foldText(name), ...names].join(' ');
  return per === '100ml' && DRINK_NAME.test(description) && !FOOD_NAME.test(description.replace(/s\b/g, ''));
}

/** The levels of the amounts that are known, sugars first. */
export function nutrientLevels(
  values: Partial<Record<Nutrient, number>>,
  forDrink: boolean,
): NutrientLevel[] {
  return LEVEL_NUTRIENTS.flatMap((nutrient) => {
    const amount = values[nutrient];
    if (amount === undefined) return [];
    const [lowUpTo, highAbove] = (forDrink ? DRINK : FOOD)[nutrient];
    const level = amount <= lowUpTo ? 'low' : amount > highAbove ? 'high' : 'medium';
    return { nutrient, amount, level, lowUpTo, highAbove };
  });
}
