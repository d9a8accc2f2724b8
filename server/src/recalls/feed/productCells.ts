import { z } from 'zod';

import { barcodesInCell } from './barcodes';

/** One product of `identification_produits`, which is `GTIN$lot$kind of date$date$last date`. */
export type Cells = [
  code?: string,
  lot?: string,
  dateKind?: string,
  from?: string,
  to?: string,
  ...surplus: (string | undefined)[],
];
export const CELLS_PER_PRODUCT = 5;

export const DATE_KIND = /^(date \D+|non concern[eé])$/i;
export const DATE = /^\d{4}-\d\d-\d\d$/;
const CODE = /^(\d{8}|(\d ?){12,14}|\d{7}x{5}[\dx])$/;
const SEVERAL_CODES = /^\d{12,14}(\W+(et |ou )?\d{12,14})+$/;
/** A comma joins two products only after the two date cells: a lot can hold commas of its own. */
const NEXT_PRODUCT = /\||(?<=\$(?:\d{4}-\d\d-\d\d)?\$(?:\d{4}-\d\d-\d\d)?) ?[,;\n]/;

const cell = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) =>
    String(value ?? '')
      .trim()
      .normalize(),
  );
const productsField = z.union([z.array(cell), cell]);

const cellsOf = (product: string): string[] => product.split('$').map((text) => text.trim());

/** Puts cells back in their places when the empty ones were dropped, working from the dates backwards. */
function restorePlaces(given: string[]): Cells {
  const cells = given.filter(Boolean);
  const kindAt = cells.findLastIndex((text) => DATE_KIND.test(text));
  const datesAt = kindAt >= 0 ? kindAt + 1 : cells.findLastIndex((text) => !DATE.test(text)) + 1;
  const dates = cells.splice(Math.max(datesAt, cells.length - 2));
  const dateKind = kindAt === cells.length - 1 ? cells.pop() : undefined;
  const [first = '', ...rest] = cells;
  // With more than a code and a lot, the product keeps too many cells, and so counts as not understood.
  if (rest.length > 0) return [...cells, dateKind, dates[0], dates[1]] as Cells;

  // A lone cell is the code or the lot. Only its check digit can tell.
  const looksLikeCode = CODE.test(first) || SEVERAL_CODES.test(first);
  const isBarcode = looksLikeCode && barcodesInCell(first).length > 0;
  const code = isBarcode || (looksLikeCode && first.length > 8) ? first : '';
  return [code, isBarcode ? '' : first, dateKind, dates[0], dates[1]];
}

/**
 * The products of the field, or null when it is neither text nor a list of texts. It comes as whole products
 * (in a list, or joined by `|` or commas), or as the `|` form split on `$` with its empty cells dropped.
 */
export function splitProducts(field: unknown): Cells[] | null {
  const { data } = productsField.safeParse(field);
  if (data === undefined) return null;

  const keepsEmptyCells = typeof data === 'string' || data.some((item) => item.split('$').length > 2);
  const products = keepsEmptyCells ? [data].flat().join('|').split(NEXT_PRODUCT) : data.join('$').split('|');
  return products
    .map(cellsOf)
    .filter((cells) => cells.some(Boolean))
    .map((cells) => (keepsEmptyCells && cells.length > 1 ? (cells as Cells) : restorePlaces(cells)));
}
