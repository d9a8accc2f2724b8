import { type Nutrient, NUTRIENTS, type Serving } from '@scanner/domain';

import type { ProductCells } from '../files/productFields';

export type Amounts = Partial<Record<Nutrient, number>>;

/** Pure fat, with room for rounding. */
const MAX_KCAL = 910;
/** Labels round each line, so parts may exceed their whole by a little. */
const ROUNDING_GRAMS = 1;
const MAX_TOTAL_GRAMS = 110;
const WHOLES = ['fat', 'carbohydrate', 'protein'] as const;
const PARTS = [
  ['saturates', 'fat'],
  ['sugars', 'carbohydrate'],
] as const;

/** Room for rounding, and for the acids of a vinegar or a lemon juice, which no table lists. */
const ENERGY_SLACK = { kcal: 30, share: 0.25 };
const ALCOHOL =
  /alcoh?ol|\b(vins?|wines?|bi[eè]res?|beers?|cidres?|champagnes?|liqueurs?|whisky|vodka|rhum|gin)\b/i;
const POLYOL = /itol|isomalt|polyol|\be ?(42[01]|953|96[4-8])/i;

export function impossibleAmong(amounts: Amounts): readonly Nutrient[] {
  const excessive = NUTRIENTS.filter(
    (name) => (amounts[name] ?? 0) > (name === 'energyKcal' ? MAX_KCAL : 100),
  );
  const total = WHOLES.reduce((sum, name) => sum + (excessive.includes(name) ? 0 : (amounts[name] ?? 0)), 0);
  // One wrong figure is a slip. More mean a table scaled from the wrong serving, where the others are wrong too.
  if (excessive.length > 1 || total > MAX_TOTAL_GRAMS) return NUTRIENTS;
  const oversized = PARTS.filter(
    ([part, whole]) => (amounts[part] ?? 0) > (amounts[whole] ?? 100) + ROUNDING_GRAMS,
  );
  return [...excessive, ...oversized.map(([part]) => part)];
}

function mayHold(amount: string | undefined, words: RegExp, cells: ProductCells): boolean {
  if (amount !== undefined) return /[1-9]/.test(amount);
  return words.test([cells.name, cells.categories, cells.ingredients].join());
}

/** By the factors of Regulation (EU) 1169/2011, Annex XIV. Alcohol adds energy, and polyols take some away. */
export function isEnergyContradicted(amounts: Amounts, cells: ProductCells): boolean {
  const { energyKcal, fat, carbohydrate, protein, sugars = 0, fibre = 0 } = amounts;
  if (energyKcal === undefined || fat === undefined || carbohydrate === undefined || protein === undefined)
    return false;
  const expected = 9 * fat + 4 * (carbohydrate + protein);
  const slack = ENERGY_SLACK.kcal + ENERGY_SLACK.share * expected;
  if (energyKcal > expected + 2 * fibre + slack) return !mayHold(cells.alcohol, ALCOHOL, cells);
  // American labels count fibre as carbohydrate.
  if (energyKcal >= expected - 4 * Math.min(fibre, carbohydrate) - slack) return false;
  return (
    energyKcal < expected - 4 * (carbohydrate - sugars) - slack || !mayHold(cells.polyols, POLYOL, cells)
  );
}

const hasAtMost = (decimals: number, amount: number): boolean =>
  Math.abs(amount - Number(amount.toFixed(decimals))) < 1e-7;

/**
 * The tab-separated export fills a table's gaps with estimates, and does not mark them. In a row that holds
 * some, they are the amounts with more decimals than a label prints, per 100 g or per serving.
 */
export function isEstimate(
  nutrient: Nutrient,
  amount: number,
  cells: ProductCells,
  serving?: Serving,
): boolean {
  if (cells.galactose === undefined && cells.phylloquinone === undefined) return false;
  // Salt is often worked out from milligrams of sodium.
  const decimals = nutrient === 'salt' ? 4 : 3;
  return !hasAtMost(decimals, amount) && !(serving && hasAtMost(decimals, (amount * serving.amount) / 100));
}
