import type { Serving } from '@scanner/domain';

import { memoize } from './memoize';

const KJ_PER_KCAL = 4.184;

/** How many of the stored unit each written unit makes. The empty one is a number that has none. */
export type Units = Record<string, number>;
export const GRAMS: Units = { '': 1, g: 1, gr: 1, mg: 1e-3, µg: 1e-6, μg: 1e-6, mcg: 1e-6 };
export const KCAL: Units = { '': 1, kcal: 1, kj: 1 / KJ_PER_KCAL };
export const KJ_AS_KCAL: Units = { ...KCAL, '': 1 / KJ_PER_KCAL };

const NUMBER = /^(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const LESS_THAN = /^(<=?|≤|&lt;|moins de|less than|inf(\.|érieur à)?)/i;
const MAX_AMOUNT_LENGTH = 50;
const QUANTITY = /(?<![\d.,/])(?:(\d+) ?[x×] ?)?(\d+(?:[.,]\d+)?)\s?(g|gr|grm|gram(?:me)?s?|[mcd]?l)\b/i;
const MILLILITRES: Units = { ml: 1, cl: 10, dl: 100, l: 1000 };
const MAX_SERVING = 2000;

export interface Reading {
  /** NaN when the cell is no amount. */
  value: number;
  isUpperLimit: boolean;
}

/** "1,5", "1 431,0 kJ", "99 mg" and "< 0,5 g". */
export function readAmount(cell: string, units: Units): Reading {
  if (cell.length > MAX_AMOUNT_LENGTH) return { value: NaN, isUpperLimit: false };
  if (NUMBER.test(cell)) return { value: Number(cell) * (units[''] ?? NaN), isUpperLimit: false };
  const unit = /\p{L}*$/u.exec(cell)?.[0] ?? '';
  const text = cell
    .slice(0, cell.length - unit.length)
    .replace(LESS_THAN, '')
    .replace(/^~|[\s']|[.,](?=\d{3}[.,])/g, '')
    .replace(',', '.');
  return {
    value: NUMBER.test(text) ? Number(text) * (units[unit.toLowerCase()] ?? NaN) : NaN,
    isUpperLimit: LESS_THAN.test(cell),
  };
}

/** "25 g", "2 biscuits (25 g)", "2 x 12,5 g" and "33 cl". The first measure counts: "30 g + 125 ml de lait". */
export const readQuantity = memoize((cell): Serving | undefined => {
  const [, times = '1', number = '', unit = ''] = QUANTITY.exec(cell) ?? [];
  const millilitres = MILLILITRES[unit.toLowerCase()];
  const amount =
    Math.round(Number(times) * Number(number.replace(',', '.')) * (millilitres ?? 1) * 100) / 100;
  return amount > 0 && amount <= MAX_SERVING ? { amount, unit: millilitres ? 'ml' : 'g' } : undefined;
});
