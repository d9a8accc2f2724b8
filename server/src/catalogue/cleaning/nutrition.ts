import { type Nutrient, NUTRIENTS } from '@scanner/domain';

import type { ProductCells } from '../files/productFields';

const KJ_PER_KCAL = 4.184;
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

const NUMBER = /^(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const VOLUME = /\d ?([mcd]?l|litres?|liters?|fl\.? ?oz)\b/i;
const MASS = /\d ?(k?g|gr|grammes?|grams?|oz|lbs?)\b/i;

export type Amounts = Partial<Record<Nutrient, number>>;

/** "1,5", "1.5 g" and "1 431,0". NaN for anything else, "< 0,5" included: it is not an amount. */
function readNumber(cell: string, unit: RegExp): number {
  if (NUMBER.test(cell)) return Number(cell);
  const text = cell
    .replace(unit, '')
    .replace(/[\s']|[.,](?=\d{3}[.,])/g, '')
    .replace(',', '.');
  return NUMBER.test(text) ? Number(text) : NaN;
}

function readKcal({ energyKcal, energyKj }: ProductCells): number | undefined {
  if (energyKcal) return readNumber(energyKcal, /kcal$/i);
  if (!energyKj) return undefined;
  // "1,431" is a thousand times more in London than in Paris.
  return /^[1-3][.,]\d{3}(?![\d.,e])/i.test(energyKj) ? NaN : readNumber(energyKj, /kj$/i) / KJ_PER_KCAL;
}

function readAmount(nutrient: Nutrient, cells: ProductCells): number | undefined {
  if (nutrient === 'energyKcal') return readKcal(cells);
  const cell = cells[nutrient];
  return cell ? readNumber(cell, /g$/i) : undefined;
}

function round(nutrient: Nutrient, amount: number): number {
  const scale = nutrient === 'energyKcal' ? 1 : amount < 0.1 ? 1000 : 100;
  return Math.round(amount * scale) / scale;
}

function impossibleAmong(amounts: Amounts): readonly Nutrient[] {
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

/** The amounts in 100 g or ml that can be true. */
export function readAmounts(cells: ProductCells, warn: (cause: string) => void): Amounts {
  const amounts: Amounts = {};
  for (const nutrient of NUTRIENTS) {
    const amount = readAmount(nutrient, cells);
    if (amount === undefined) continue;
    if (Number.isNaN(amount)) warn(`${nutrient === 'energyKcal' ? 'energy' : nutrient}: not a plain number`);
    else amounts[nutrient] = round(nutrient, amount);
  }

  const impossible = impossibleAmong(amounts);
  if (impossible.length > 0) warn('nutrition: amounts that 100 g cannot hold');
  for (const nutrient of impossible) delete amounts[nutrient];
  return amounts;
}

/** Open Food Facts files a liquid's figures per 100 ml under "100g", so the pack's format has to tell. */
export function isSoldByVolume(format = ''): boolean {
  return VOLUME.test(format) && !MASS.test(format);
}
