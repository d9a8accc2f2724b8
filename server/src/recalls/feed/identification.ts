import { barcodeInsideCase, type RecallLot, toBarcodeKey } from '@scanner/domain';
import { z } from 'zod';

import { lotWording } from './wording';

/** One product of `identification_produits`, which is `GTIN$lot$kind of date$date$last date`. */
type Cells = [code?: string, lot?: string, dateKind?: string, from?: string, to?: string];

export interface Identification {
  barcodes: string[];
  lots: RecallLot[];
  /** Products whose code is given but is no barcode. */
  badCodes: number;
}

const DATE = /^\d{4}-\d\d-\d\d$/;
const DATE_KIND = /^(date \D+|non concern[eé])$/i;
const CODE = /^(\d{8}|(\d ?){12,14})$/;

const calendarDay = z.iso.date().regex(/^[12]/);

export function dayOrNull(text: string | undefined): string | null {
  return calendarDay.safeParse(text?.slice(0, 10)).data ?? null;
}

/** Puts cells back in their places when the empty ones were dropped, working from the dates backwards. */
function restorePlaces(given: string[]): Cells {
  const cells = given.filter(Boolean);
  const takeLast = (shape: RegExp): string | undefined =>
    shape.test(cells.at(-1) ?? '') ? cells.pop() : undefined;
  const dates = [takeLast(DATE), takeLast(DATE)].filter(Boolean).reverse();
  const dateKind = takeLast(DATE_KIND);
  const [first = '', ...rest] = cells;
  if (rest.length > 0) return [first, rest.join(' '), dateKind, dates[0], dates[1]];

  // A lone cell is the code or the lot. Only its check digit can tell.
  const looksLikeCode = CODE.test(first);
  const isBarcode = looksLikeCode && toBarcodeKey(first) !== null;
  const code = isBarcode || (looksLikeCode && first.length > 8) ? first : '';
  return [code, isBarcode ? '' : first, dateKind, dates[0], dates[1]];
}

/** A cell may list several codes. An outer case brings the product inside it, which is what shoppers scan. */
function barcodesIn(cell: string): string[] {
  const spellings = toBarcodeKey(cell) === null ? (cell.match(/\d+/g) ?? []) : [cell];
  return spellings
    .flatMap((spelling) => toBarcodeKey(spelling) ?? [])
    .flatMap((key) => [key, barcodeInsideCase(key) ?? []].flat());
}

function dateKindOf(label: string): RecallLot['dateKind'] {
  if (/limite de consommation/i.test(label)) return 'useBy';
  return /durabilit|recommand|optimale/i.test(label) ? 'bestBefore' : 'other';
}

function lotOf([, lot = '', dateKind = '', first, last]: Cells): Omit<RecallLot, 'barcode'> | null {
  const [from, to] = [dayOrNull(first), dayOrNull(last)];
  const details = {
    lot: lotWording(lot) || null,
    dateKind: (from ?? to) ? dateKindOf(dateKind) : null,
    from,
    to,
  };
  return (details.lot ?? details.dateKind) ? details : null;
}

/** The field comes as one string, or as that string split on `$` with its empty cells dropped. */
export function readIdentification(field: string | string[]): Identification {
  const barcodes = new Set<string>();
  const lots = new Map<string, RecallLot>();
  let badCodes = 0;

  for (const product of [field].flat().join('$').split('|')) {
    const given = product.split('$').map((cell) => cell.trim());
    const cells = typeof field === 'string' && given.length > 1 ? (given as Cells) : restorePlaces(given);
    const [code = ''] = cells;
    const named = barcodesIn(code);
    if (named.length === 0 && /\d/.test(code)) badCodes++;
    for (const barcode of named) barcodes.add(barcode);

    const details = lotOf(cells);
    if (details === null) continue;
    for (const barcode of named.length > 0 ? named : [null]) {
      const lot = { barcode, ...details };
      lots.set(JSON.stringify(lot), lot);
    }
  }
  return { barcodes: [...barcodes], lots: [...lots.values()], badCodes };
}
